import { memo } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { corner, useColors } from '../../theme';
import { useGlide } from './motion';
import RowContent, { type RowContentProps } from './RowContent';
import Tappable from './Tappable';

const TRAVEL = 20;

interface Props extends Omit<RowContentProps, 'children'> {
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the switch: the platform's own is smaller than a thumb, and can't nest in it. */
export default memo(function ToggleRow({ value, onChange, ...content }: Props) {
  const colors = useColors();
  const translateX = useGlide(value ? TRAVEL : 0);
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
          <Animated.View
            style={[
              styles.thumb,
              { backgroundColor: colors.onBubble, transform: [{ translateX }] },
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
});
