import { memo, type Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import {
  dark,
  maxScaleOf,
  TAP_TARGET,
  typeScale,
  useColors,
  type TypeVariant,
} from '../../theme';
import { directionOf } from './AppText';

export interface TextBoxProps extends TextInputProps {
  label: string;
  value: string;
  variant?: TypeVariant;
  ref?: Ref<TextInput>;
}

/** A bare input in the app's type and colours, which follows its text's direction. */
export default memo(function TextBox({
  label,
  variant = 'body',
  style,
  ...input
}: TextBoxProps) {
  const colors = useColors();
  // A line height pushes single-line text off centre on iOS.
  const { lineHeight, ...face } = typeScale[variant];
  return (
    <TextInput
      aria-label={label}
      maxFontSizeMultiplier={maxScaleOf(variant)}
      placeholderTextColor={colors.secondary}
      cursorColor={colors.accent}
      keyboardAppearance={colors === dark ? 'dark' : 'light'}
      {...input}
      style={[
        styles.input,
        face,
        { color: colors.text },
        input.multiline && [styles.multiline, { lineHeight }],
        directionOf(input.value),
        style,
      ]}
    />
  );
});

const styles = StyleSheet.create({
  // The caret shows the focus.
  input: {
    minHeight: TAP_TARGET,
    minWidth: TAP_TARGET,
    padding: 0,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: { verticalAlign: 'top' },
});
