import type { LanguageCode } from '@wayword/contract/languages';
import Mic from 'lucide-react-native/icons/mic';
import { memo, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { invitationIn } from '../../speech/invitation';
import { useAppSelector } from '../../store/hooks';
import type { Turn } from '../../store/slices/faceToFace';
import { space } from '../../theme';
import { AppText, IconTile } from '../ui';
import RetryTurn from './RetryTurn';
import TurnView from './TurnView';

const hasWordsIn = (turn: Turn, lang: LanguageCode) =>
  turn.sourceLang === lang ||
  (turn.targetLang === lang && turn.status !== 'failed');

interface Props {
  lang: LanguageCode;
  /** What this person is saying, or nothing unless they are talking. */
  heard: string | undefined;
}

/** The whole conversation, in one person's language. */
export default memo(function Transcript({ lang, heard }: Props) {
  const all = useAppSelector(state => state.faceToFace.turns);
  const turns = all.filter(turn => hasWordsIn(turn, lang));
  const isEmpty = turns.length === 0 && !heard;
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const latest = useRef<View>(null);

  // A long turn is read from its start, and one still being spoken at its end.
  const follow = () =>
    heard
      ? scroller.current?.scrollToEnd({ animated: false })
      : latest.current?.measureLayout(content.current!, (_, y) =>
          scroller.current?.scrollTo({ y, animated: false }),
        );

  return (
    <View style={styles.window}>
      <ScrollView
        ref={scroller}
        tabIndex={0}
        nestedScrollEnabled
        onLayout={follow}
        onContentSizeChange={follow}
        style={StyleSheet.absoluteFill}
        contentContainerStyle={[styles.content, isEmpty && styles.centred]}
      >
        <View ref={content} collapsable={false} style={styles.turns}>
          {turns.map(turn => {
            const isLatest = turn === turns.at(-1);
            return (
              <View
                key={turn.id}
                collapsable={false}
                ref={isLatest ? latest : undefined}
              >
                <TurnView turn={turn} lang={lang} isLatest={isLatest} />
                {turn.status === 'failed' && <RetryTurn turn={turn} />}
              </View>
            );
          })}
          {!!heard && (
            <AppText variant="lead" tone="accent">
              {heard}
            </AppText>
          )}
        </View>
        {isEmpty &&
          (heard === undefined ? (
            <AppText variant="heading" tone="secondary" centred tight>
              {invitationIn(lang)}
            </AppText>
          ) : (
            <IconTile glyph={Mic} large />
          ))}
      </ScrollView>
    </View>
  );
});

const styles = StyleSheet.create({
  window: { flexGrow: 1, minHeight: 56 },
  content: { flexGrow: 1, justifyContent: 'flex-end' },
  centred: { alignItems: 'center', justifyContent: 'center' },
  turns: { gap: space.md, padding: space.xs },
});
