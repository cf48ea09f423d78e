import type { WordReply, WordRequest } from '@wayword/contract/api';
import type { Token } from '@wayword/contract/fields';
import BookPlus from 'lucide-react-native/icons/book-plus';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { memo, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAddCard } from '../../hooks/useAddCard';
import { useRequest, type Request } from '../../hooks/useRequest';
import { callBackend } from '../../store/backend';
import { adjustmentsOf, sentenceAt, type Span } from '../../text/selection';
import type { LanguagePair } from '../../types/fields';
import FailureNotice from '../common/FailureNotice';
import Reading from '../common/Reading';
import SpeakButton from '../common/SpeakButton';
import {
  AppText,
  Button,
  ButtonRow,
  Chip,
  Inline,
  Spinner,
  useAnnouncement,
} from '../ui';

export interface LookUpProps extends LanguagePair {
  /** For a text that keeps its look-ups. By default each one asks the server. */
  lookUp?: (request: WordRequest) => Request<WordReply>;
}

interface Props extends LookUpProps {
  text: string;
  tokens: Token[];
  tapped: Span;
  onSelect: (span: Span) => void;
  onClose: () => void;
}

const askServer = (request: WordRequest) => (signal: AbortSignal) =>
  callBackend('word', request, { signal });

export default memo(function WordPopover({
  text,
  tokens,
  tapped,
  sourceLang,
  targetLang,
  lookUp = askServer,
  onSelect,
  onClose,
}: Props) {
  const addCard = useAddCard();
  const [span, setSpan] = useState(tapped);
  const around = useMemo(
    () => sentenceAt(text, tapped, sourceLang),
    [text, tapped, sourceLang],
  );
  const word = text.slice(span.start, span.end);
  const sentence = around.text.trim();
  const { data, failure, isLoading, retry } = useRequest(
    useMemo(
      () => lookUp({ word, sentence, source: sourceLang, target: targetLang }),
      [lookUp, word, sentence, sourceLang, targetLang],
    ),
  );
  useAnnouncement(data?.translation);

  const save = ({
    translation,
    romanization,
    sourceRomanization,
  }: WordReply) => {
    onClose();
    addCard({
      front: word,
      back: translation,
      frontReading: sourceRomanization,
      backReading: romanization,
      sentence,
      sourceLang,
      targetLang,
    });
  };

  return (
    <>
      <Inline>
        <View style={styles.fill}>
          <AppText variant="heading">{word}</AppText>
          <Reading text={data?.sourceRomanization} />
        </View>
        <SpeakButton text={word} lang={sourceLang} label="Speak the word" />
      </Inline>
      {isLoading && <Spinner label="Looking up" />}
      {failure && <FailureNotice failure={failure} onRetry={retry} />}
      {data && (
        <View>
          <AppText variant="heading" tone="accent">
            {data.translation}
          </AppText>
          <Reading text={data.romanization} />
        </View>
      )}
      <Inline wrap>
        {adjustmentsOf(tokens, around, span, sourceLang).map(next => (
          <Chip
            key={`${next.span.start}-${next.span.end}`}
            glyph={next.kind === 'add' ? Plus : Minus}
            label={next.word}
            spokenLabel={`${next.kind === 'add' ? 'Include' : 'Leave out'} ${next.word}`}
            onPress={() => {
              setSpan(next.span);
              onSelect(next.span);
            }}
          />
        ))}
      </Inline>
      <ButtonRow>
        <Button
          label="Add to cards"
          glyph={BookPlus}
          disabled={!data}
          onPress={() => data && save(data)}
        />
        <Button label="Done" kind="neutral" onPress={onClose} />
      </ButtonRow>
    </>
  );
});

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
