import { isRightToLeft } from '@wayword/contract/scripts';
import type { MarkedToken, Token } from 'marked';
import { memo, type ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { space, type TypeVariant } from '../../theme';
import { parseMarkdown, textOf } from '../../tutor/replyText';
import { AppText, directionOf } from '../ui';

/** Links, images and HTML come out as their text, so a reply can neither load nor open anything. */
const renderSpans = (tokens: Token[]): ReactNode =>
  (tokens as MarkedToken[]).map((token, index) =>
    token.type === 'strong' || token.type === 'em' || token.type === 'del' ? (
      <Text key={index} style={styles[token.type]}>
        {renderSpans(token.tokens)}
      </Text>
    ) : (
      textOf([token])
    ),
  );

const renderLine = (tokens: Token[], variant?: TypeVariant) => (
  <AppText variant={variant} style={directionOf(textOf(tokens))}>
    {renderSpans(tokens)}
  </AppText>
);

const renderBlocks = (tokens: Token[]) =>
  (tokens as MarkedToken[]).map((token, index) => (
    <Block key={index} token={token} />
  ));

function Block({ token }: { token: MarkedToken }): ReactNode {
  switch (token.type) {
    case 'heading':
      return renderLine(token.tokens, 'strong');
    case 'paragraph':
    case 'text':
      return renderLine(token.tokens ?? [token]);
    case 'code':
    case 'html':
      return renderLine([token]);
    case 'blockquote':
      return <View style={styles.quote}>{renderBlocks(token.tokens)}</View>;
    case 'list':
      return token.items.map((item, index) => (
        <View
          key={index}
          style={[styles.row, isRightToLeft(item.text) && styles.reversed]}
        >
          <AppText tone="secondary">
            {token.ordered ? `${Number(token.start) + index}.` : '•'}
          </AppText>
          <View style={styles.item}>{renderBlocks(item.tokens)}</View>
        </View>
      ));
    case 'table':
      return [token.header, ...token.rows].map((cells, row) => (
        <View key={row} style={styles.row}>
          {cells.map((cell, column) => (
            <View key={column} style={styles.cell}>
              {renderLine(cell.tokens, cell.header ? 'strong' : 'body')}
            </View>
          ))}
        </View>
      ));
    default:
      return null;
  }
}

export default memo(function Markdown({ text }: { text: string }) {
  return <View style={styles.blocks}>{renderBlocks(parseMarkdown(text))}</View>;
});

const styles = StyleSheet.create({
  blocks: { gap: space.sm },
  strong: { fontWeight: '700' },
  em: { fontStyle: 'italic' },
  del: { textDecorationLine: 'line-through' },
  quote: { gap: space.sm, paddingLeft: space.md },
  row: { flexDirection: 'row', gap: space.sm },
  reversed: { flexDirection: 'row-reverse' },
  item: { flexShrink: 1, gap: space.xs },
  cell: { width: 120, flexShrink: 1 },
});
