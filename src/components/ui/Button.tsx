import { memo } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { corner, space, useColors } from '../../theme';
import AppText from './AppText';
import Icon, { type Glyph } from './Icon';
import Spinner from './Spinner';
import Tappable from './Tappable';

const KINDS = {
  primary: { ground: 'accent', ink: 'onAccent' },
  tinted: { ground: 'accentTint', ink: 'accent' },
  neutral: { ground: 'field', ink: 'text' },
  danger: { ground: 'dangerTint', ink: 'danger' },
} as const;

const DISABLED = { ground: 'field', ink: 'track' } as const;

interface Props {
  label: string;
  onPress: () => void;
  kind?: keyof typeof KINDS;
  glyph?: Glyph;
  busy?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export default memo(function Button({
  label,
  onPress,
  kind = 'primary',
  glyph,
  busy,
  disabled,
  style,
}: Props) {
  const colors = useColors();
  const { ground, ink } = disabled ? DISABLED : KINDS[kind];
  return (
    <Tappable
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => onPress()}
      style={[styles.button, { backgroundColor: colors[ground] }, style]}
    >
      {busy ? (
        <Spinner tone={ink} />
      ) : (
        glyph && <Icon glyph={glyph} tone={ink} size={18} />
      )}
      <AppText variant="strong" tone={ink} centred style={styles.label}>
        {label}
      </AppText>
    </Tappable>
  );
});

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: corner.md,
    // Its colours show that it is disabled, and its spinner that it is busy.
    opacity: 1,
  },
  label: { flexShrink: 1 },
});
