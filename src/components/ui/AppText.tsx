import { isRightToLeft } from '@wayword/contract/scripts';
import { memo } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import { typeScale, useColors, type Tone, type TypeVariant } from '../../theme';

interface Props extends TextProps {
  variant?: TypeVariant;
  tone?: Tone;
  centred?: boolean;
}

/** The style that makes a text follow its own direction. */
export const directionOf = (text: string) =>
  isRightToLeft(text) ? styles.rightToLeft : undefined;

export default memo(function AppText({
  variant = 'body',
  tone = 'text',
  centred,
  style,
  ...text
}: Props) {
  const colors = useColors();
  return (
    <Text
      {...text}
      style={[
        styles[variant],
        { color: colors[tone] },
        typeof text.children === 'string' && directionOf(text.children),
        centred && styles.centred,
        style,
      ]}
    />
  );
});

const styles = StyleSheet.create({
  ...typeScale,
  rightToLeft: { writingDirection: 'rtl', textAlign: 'right' },
  centred: { textAlign: 'center' },
});
