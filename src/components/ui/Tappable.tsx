import { memo } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { TAP_TARGET } from '../../theme';

interface Props extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** Under every control: a role, a thumb-sized target, and pressed and disabled looks. */
export default memo(function Tappable({ style, ...pressable }: Props) {
  return (
    <Pressable
      role="button"
      {...pressable}
      style={({ pressed }) => [
        styles.target,
        pressable.disabled && styles.disabled,
        style,
        pressed && styles.pressed,
      ]}
    />
  );
});

const styles = StyleSheet.create({
  target: { minWidth: TAP_TARGET, minHeight: TAP_TARGET },
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.4 },
});
