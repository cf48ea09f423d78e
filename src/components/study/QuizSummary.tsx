import Trophy from 'lucide-react-native/icons/trophy';
import { memo } from 'react';
import type { QuizQuestion } from '../../cards/quiz';
import { Group, RowContent } from '../ui';
import Outcome from './Outcome';

interface Props {
  questions: QuizQuestion[];
  answers: number[];
}

export default memo(function QuizSummary({ questions, answers }: Props) {
  const missed = questions.filter(
    (question, index) => answers[index] !== question.correctIndex,
  );
  return (
    <>
      <Outcome
        glyph={Trophy}
        title={`${questions.length - missed.length}/${questions.length} correct`}
        message="A quiz leaves your schedule as it was."
      />
      {missed.length > 0 && (
        <Group caption="Worth another look">
          {missed.map(({ card }) => (
            <RowContent
              key={card.id}
              label={card.front}
              description={card.back}
            />
          ))}
        </Group>
      )}
    </>
  );
});
