import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { corner, useColors, type Tone } from '../../theme';
import Icon, { type Glyph } from './Icon';
import Tappable from './Tappable';

interface Props {
  glyph: Glyph;
  label: string;
  onPress: () => void;
  tone?: Tone;
  /** Draws a disc of this colour behind the icon. */
  ground?: Tone;
  filled?: boolean;
  disabled?: boolean;
  hint?: string;
}

export default memo(function IconButton({
  glyph,
  label,
  onPress,
  tone,
  ground,
  filled,
  disabled,
  hint,
}: Props) {
  const colors = useColors();
  return (
    <Tappable
      aria-label={label}
      accessibilityHint={hint}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.button, ground && { backgroundColor: colors[ground] }]}
    >
      <Icon glyph={glyph} tone={tone} filled={filled} size={22} />
    </Tappable>
  );
});

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corner.pill,
  },
});
