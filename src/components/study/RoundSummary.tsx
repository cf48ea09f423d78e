import { memo } from 'react';
import { inDeck } from '../../cards/decks';
import { streakOf } from '../../cards/progress';
import { AGAIN_MINUTES, dueCards, type Rating } from '../../cards/schedule';
import { useNow } from '../../hooks/useNow';
import { useRecordsInView } from '../../hooks/useRecordsInView';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { roundStarted } from '../../store/slices/study';
import { startRound } from '../../store/study';
import { countLabel } from '../../text/labels';
import Figures from '../common/Figures';
import Scorecard from '../quiz/Scorecard';
import { Button, ButtonRow } from '../ui';
import StudyPage from './StudyPage';

function whatIsNext(due: number, missed: number, isPractice: boolean) {
  if (due > 0) {
    return `${countLabel(due, 'card')} still due.`;
  }
  if (isPractice) {
    return 'Free practice leaves your schedule as it was.';
  }
  return missed > 0
    ? `${countLabel(missed, 'card')} will be back within ${AGAIN_MINUTES} minutes.`
    : 'Nothing more is due for now.';
}

interface Props {
  onBack: () => void;
}

export default memo(function RoundSummary({ onBack }: Props) {
  const dispatch = useAppDispatch();
  const now = useNow();
  const { deckId, reviews, isPractice } = useAppSelector(
    state => state.study.round,
  );
  const due = dueCards(inDeck(useRecordsInView('cards'), deckId), now).length;
  const streak = streakOf(useRecordsInView('reviews'), now);
  const rated = (rating: Rating) =>
    reviews.filter(review => review.rating === rating);
  const missed = rated('Again').map(review => review.cardId);
  const practiseMissed = () =>
    dispatch(roundStarted({ deckId, cardIds: missed, isPractice: true }));

  return (
    <StudyPage
      onBack={onBack}
      footer={
        <ButtonRow>
          {missed.length > 0 && (
            <Button
              kind="neutral"
              label="Practise missed cards"
              onPress={practiseMissed}
            />
          )}
          <Button
            kind={due > 0 ? 'neutral' : 'primary'}
            label="Done"
            onPress={onBack}
          />
          {due > 0 && (
            <Button
              label="Next round"
              onPress={() => dispatch(startRound(deckId))}
            />
          )}
        </ButtonRow>
      }
    >
      <Scorecard
        share={reviews.length && 1 - missed.length / reviews.length}
        title="Round complete"
        message={`${whatIsNext(due, missed.length, isPractice)}\nYour streak is ${countLabel(streak, 'day')}.`}
      >
        <Figures
          figures={[
            { label: 'Again', value: missed.length, tone: 'danger' },
            { label: 'Hard', value: rated('Hard').length, tone: 'warning' },
            { label: 'Good', value: rated('Good').length, tone: 'accent' },
          ]}
        />
      </Scorecard>
    </StudyPage>
  );
});
