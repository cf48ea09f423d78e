import { format } from 'date-fns/format';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import { memo } from 'react';
import {
  COMING_DAYS,
  comingCards,
  PAST_WEEKS,
  pastReviews,
  streakOf,
} from '../../cards/progress';
import { useRecordsInView } from '../../hooks/useRecordsInView';
import type { Card } from '../../types/card';
import { Panel, StateView } from '../ui';
import DayChart from './DayChart';
import Figures from '../common/Figures';

interface Props {
  cards: Card[];
  now: Date;
  onCards: () => void;
}

export default memo(function Progress({ cards, now, onCards }: Props) {
  const tallies = useRecordsInView('reviews');
  if (cards.length === 0 && tallies.length === 0) {
    return (
      <StateView
        glyph={ChartColumn}
        title="Your progress"
        message="Study a few cards, and your streak and reviews will show here."
        action={{ label: 'Start a deck', onPress: onCards }}
      />
    );
  }
  const past = pastReviews(tallies, now);
  const coming = comingCards(cards, now);
  return (
    <>
      <Panel>
        <Figures
          figures={[
            {
              label: 'Day streak',
              value: streakOf(tallies, now),
              tone: 'accent',
            },
            { label: 'Done today', value: past.at(-1)?.count ?? 0 },
            { label: 'Cards', value: cards.length },
          ]}
        />
      </Panel>
      <DayChart
        title={`Last ${PAST_WEEKS} weeks`}
        noun="review"
        days={past}
        ticks={[`${PAST_WEEKS} weeks ago`, 'Today']}
      />
      <DayChart
        title={`Due in the next ${COMING_DAYS} days`}
        noun="card"
        days={coming}
        ticks={coming.map(({ day }, index) =>
          index === 0 ? 'Today' : format(day, 'EEE'),
        )}
      />
    </>
  );
});
