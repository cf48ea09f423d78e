import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { corner, useColors } from '../../theme';
import RowContent, { type RowContentProps } from './RowContent';
import Tappable from './Tappable';

interface Props extends Omit<RowContentProps, 'children'> {
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the switch: the platform's own is smaller than a thumb, and can't nest in it. */
export default memo(function ToggleRow({ value, onChange, ...content }: Props) {
  const colors = useColors();
  return (
    <Tappable
      role="switch"
      aria-label={content.label}
      accessibilityHint={content.description}
      aria-checked={value}
      onPress={() => onChange(!value)}
    >
      <RowContent {...content}>
        <View
          style={[
            styles.track,
            { backgroundColor: value ? colors.accent : colors.track },
          ]}
        >
          <View
            style={[
              styles.thumb,
              value && styles.on,
              { backgroundColor: colors.onBubble },
            ]}
          />
        </View>
      </RowContent>
    </Tappable>
  );
});

const styles = StyleSheet.create({
  track: { width: 48, padding: 3, borderRadius: corner.pill },
  thumb: { width: 22, height: 22, borderRadius: corner.pill },
  on: { alignSelf: 'flex-end' },
});
