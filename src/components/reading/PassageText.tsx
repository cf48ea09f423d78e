import type { WordRequest } from '@wayword/contract/api';
import { memo, useCallback, useMemo } from 'react';
import type { TextStyle } from 'react-native';
import { useRecordsInView } from '../../hooks/useRecordsInView';
import { findMarks, termsIn } from '../../reading/ownWords';
import { useAppSelector } from '../../store/hooks';
import { lookUpInPassage } from '../../store/lookUps';
import { selectOtherLanguage } from '../../store/settings';
import { themedStyles } from '../../theme';
import type { Passage } from '../../types/passage';
import { Panel } from '../ui';
import TappableText from '../words/TappableText';
import OwnWordList from './OwnWordList';

interface Props {
  passage: Passage;
}

/** A passage with the learner's words marked in it, and listed under it. */
export default memo(function PassageText({ passage }: Props) {
  const { id, tokens, lang, ownWords } = passage;
  const styles = useStyles();
  const cards = useRecordsInView('cards');
  const ownLang = useAppSelector(state => selectOtherLanguage(state, lang));
  const lookUp = useCallback(
    (request: WordRequest) => (signal: AbortSignal) =>
      lookUpInPassage(id, request, signal),
    [id],
  );

  const meanings = useMemo(
    () => new Map(termsIn(cards, lang).map(term => [term.word, term.meaning])),
    [cards, lang],
  );
  const found = useMemo(
    () => findMarks({ tokens, lang, ownWords }, [...meanings.keys()]),
    [tokens, lang, ownWords, meanings],
  );
  const marks = new Map<number, TextStyle[]>();
  for (const { from, to, isWorkedIn } of found) {
    for (let index = from; index <= to; index++) {
      marks.set(
        index,
        isWorkedIn
          ? [styles.saved, styles.workedIn]
          : (marks.get(index) ?? [styles.saved]),
      );
    }
  }

  return (
    <>
      <Panel>
        <TappableText
          tokens={tokens}
          variant="lead"
          style={styles.body}
          marks={marks}
          sourceLang={lang}
          targetLang={ownLang}
          lookUp={lookUp}
        />
      </Panel>
      <OwnWordList
        words={[...new Set(found.map(mark => mark.word))].filter(word =>
          meanings.has(word),
        )}
        meanings={meanings}
      />
    </>
  );
});

const useStyles = themedStyles(colors => ({
  body: { lineHeight: 36 },
  saved: {
    textDecorationLine: 'underline',
    textDecorationColor: colors.accent,
  },
  workedIn: { color: colors.accent, backgroundColor: colors.accentTint },
}));
