import { languageName } from '@wayword/contract/languages';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { isDifficult } from '../../cards/schedule';
import { sidesOf } from '../../cards/sides';
import { useCardMenu } from '../../hooks/useCardMenu';
import { useSpeech } from '../../hooks/useSpeech';
import { startAfresh } from '../../store/cards';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { space } from '../../theme';
import type { Card } from '../../types/card';
import NoVoiceHint from '../common/NoVoiceHint';
import SpeakButton from '../common/SpeakButton';
import {
  Button,
  Field,
  IconButton,
  Inline,
  Notice,
  Tappable,
  useAnnouncement,
} from '../ui';
import AnswerFace from './AnswerFace';
import CardSide from './CardSide';
import FlipCard from './FlipCard';
import HeardFace from './HeardFace';
import RatingButtons, { RATING_HEIGHT } from './RatingButtons';
import StudyPage from './StudyPage';

interface Props {
  card: Card;
  onBack: () => void;
}

/** One card's turn in a round: prompt, answer, rating. */
export default memo(function CardReview({ card, onBack }: Props) {
  const dispatch = useAppDispatch();
  const openMenu = useCardMenu(card);
  const mode = useAppSelector(state => state.study.mode);
  const settings = useAppSelector(state => state.settings);
  const [isFlipped, setIsFlipped] = useState(false);
  const [typed, setTyped] = useState('');
  const sides = sidesOf(card, mode, settings);
  const { prompt, answer, foreign } = sides;
  const { hasVoice } = useSpeech(foreign.text, foreign.lang);
  const isHeard = mode === 'listening' && hasVoice;
  const isTyped = mode === 'typing';
  const flip = () => setIsFlipped(true);
  useAnnouncement(isHeard ? undefined : prompt.text);

  return (
    <StudyPage
      onBack={onBack}
      footer={
        isFlipped ? (
          <RatingButtons card={card} />
        ) : (
          <>
            {isTyped && (
              <Field
                label={`Your answer in ${languageName(answer.lang)}`}
                value={typed}
                onChangeText={setTyped}
                onSubmitEditing={flip}
                enterKeyHint="done"
                autoCapitalize="none"
                autoCorrect={false}
                autoFocus
              />
            )}
            <Button
              label={typed.trim() ? 'Check' : 'Show answer'}
              onPress={flip}
              style={!isTyped && styles.reveal}
            />
          </>
        )
      }
    >
      <FlipCard isFlipped={isFlipped}>
        <Inline style={styles.tools}>
          <Inline style={styles.fill}>
            {/* Speak must not give the answer away. */}
            {(isFlipped || foreign === prompt) && (
              <>
                <SpeakButton text={foreign.text} lang={foreign.lang} />
                <View style={styles.fill}>
                  <NoVoiceHint lang={foreign.lang} />
                </View>
              </>
            )}
          </Inline>
          <IconButton
            glyph={Ellipsis}
            tone="secondary"
            label="More for this card"
            onPress={openMenu}
          />
        </Inline>
        {isFlipped ? (
          <View style={styles.face}>
            <AnswerFace sides={sides} typed={typed.trim()} />
          </View>
        ) : (
          <Tappable
            accessibilityHint="Flips the card"
            onPress={flip}
            onLongPress={openMenu}
            style={styles.face}
          >
            {isHeard ? <HeardFace {...prompt} /> : <CardSide side={prompt} />}
          </Tappable>
        )}
      </FlipCard>
      {isFlipped && isDifficult(card) && (
        <Notice message="This card is difficult: even rated Good, it will be back every day.">
          <Button
            kind="neutral"
            label="Start afresh"
            onPress={() => dispatch(startAfresh(card))}
          />
        </Notice>
      )}
    </StudyPage>
  );
});

const styles = StyleSheet.create({
  fill: { flex: 1 },
  tools: { marginHorizontal: -space.sm },
  face: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: space.xl,
    paddingBottom: space.xxl,
  },
  reveal: { minHeight: RATING_HEIGHT },
});
