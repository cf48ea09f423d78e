import type { Token } from '@wayword/contract/fields';
import { memo, useMemo, useState } from 'react';
import {
  Text,
  type GestureResponderEvent,
  type StyleProp,
  type TextStyle,
} from 'react-native';
import { overlaps, withSpans, type Span } from '../../text/selection';
import { themedStyles, type TypeVariant } from '../../theme';
import { AppText, directionOf, useSheets } from '../ui';
import WordPopover, { type LookUpProps } from './WordPopover';

interface Props extends LookUpProps {
  tokens: Token[];
  variant: TypeVariant;
  style?: StyleProp<TextStyle>;
  /** Extra styles for single tokens, by position. */
  marks?: ReadonlyMap<number, StyleProp<TextStyle>>;
}

/** A text whose words can each be tapped, looked up in their sentence and saved. */
export default memo(function TappableText({
  tokens,
  variant,
  style,
  marks,
  ...lookUp
}: Props) {
  const styles = useStyles();
  const sheets = useSheets();
  const [selected, setSelected] = useState<Span>();
  const pieces = useMemo(() => withSpans(tokens), [tokens]);
  const text = useMemo(
    () => tokens.map(token => token.text).join(''),
    [tokens],
  );

  const open = (word: Span & Token, event?: GestureResponderEvent) => {
    sheets.open({
      title: word.text,
      // A keyboard or a screen reader gives no position, and gets a sheet.
      anchorY: event?.nativeEvent.pageY || undefined,
      onClose: () => setSelected(undefined),
      render: close => (
        <WordPopover
          {...lookUp}
          text={text}
          tokens={tokens}
          tapped={word}
          onSelect={setSelected}
          onClose={close}
        />
      ),
    });
    setSelected(word);
  };

  return (
    <AppText variant={variant} style={[directionOf(text), style]}>
      {pieces.map((piece, index) => (
        <Text
          key={index}
          onPress={piece.isWord ? event => open(piece, event) : undefined}
          style={[
            marks?.get(index),
            selected && overlaps(piece, selected) && styles.selected,
          ]}
        >
          {piece.text}
        </Text>
      ))}
    </AppText>
  );
});

const useStyles = themedStyles(colors => ({
  selected: { color: colors.onAccent, backgroundColor: colors.accent },
}));
