import ListChecks from 'lucide-react-native/icons/list-checks';
import { useState } from 'react';
import QuestionRun from '../components/quiz/QuestionRun';
import QuizPrompt from '../components/study/QuizPrompt';
import { Page, StateView } from '../components/ui';
import { useAppDispatch } from '../store/hooks';
import { drawQuiz } from '../store/study';

interface Props {
  deckId: string | undefined;
  onBack: () => void;
}

export default function QuizScreen({ deckId, onBack }: Props) {
  const dispatch = useAppDispatch();
  const draw = () => dispatch(drawQuiz(deckId));
  const [questions, setQuestions] = useState(draw);

  if (questions.length === 0) {
    return (
      <Page title="Quiz" onBack={onBack}>
        <StateView
          glyph={ListChecks}
          title="Add at least 4 cards to quiz"
          message="The choices are the backs of other cards, so the four need the same language pair and different backs."
          action={{ label: 'Back to cards', onPress: onBack }}
        />
      </Page>
    );
  }
  return (
    <QuestionRun
      title="Quiz"
      questions={questions}
      renderPrompt={({ card }) => <QuizPrompt card={card} />}
      labelOf={({ card }) => card.front}
      describeScore={({ score, total }) => ({
        title: `${score}/${total} correct`,
        message: 'A quiz leaves your schedule as it was.',
      })}
      againLabel="New quiz"
      onAgain={() => setQuestions(draw())}
      onBack={onBack}
    />
  );
}
