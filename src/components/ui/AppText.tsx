import { isRightToLeft } from '@wayword/contract/scripts';
import { memo } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import {
  maxScaleOf,
  typeScale,
  useColors,
  type Tone,
  type TypeVariant,
} from '../../theme';

const TIGHT_SCALE = 1.3;

interface Props extends TextProps {
  variant?: TypeVariant;
  tone?: Tone;
  centred?: boolean;
  /** For text with little room to grow, which follows the system's text size only in part. */
  tight?: boolean;
}

/** The style that makes a text follow its own direction. */
export const directionOf = (text: string) =>
  isRightToLeft(text) ? styles.rightToLeft : undefined;

/** The largest type in which each text stays short and none of its words breaks. */
export function variantFor(...texts: string[]) {
  const fits = (length: number, longWord: RegExp) =>
    texts.every(text => text.length <= length && !longWord.test(text));
  if (fits(40, /\p{Ll}{14}/u)) {
    return 'display';
  }
  return fits(160, /\p{Ll}{22}/u) ? 'heading' : 'large';
}

export default memo(function AppText({
  variant = 'body',
  tone = 'text',
  centred,
  tight,
  style,
  ...text
}: Props) {
  const colors = useColors();
  return (
    <Text
      maxFontSizeMultiplier={tight ? TIGHT_SCALE : maxScaleOf(variant)}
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
