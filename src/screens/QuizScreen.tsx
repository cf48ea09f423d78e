import { useState } from 'react';
import QuestionRun from '../components/quiz/QuestionRun';
import QuizMinimum from '../components/study/QuizMinimum';
import QuizPrompt from '../components/study/QuizPrompt';
import QuizSummary from '../components/study/QuizSummary';
import { Page } from '../components/ui';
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
        <QuizMinimum onBack={onBack} />
      </Page>
    );
  }
  return (
    <QuestionRun
      title="Quiz"
      questions={questions}
      renderPrompt={({ card }) => <QuizPrompt card={card} />}
      renderSummary={answers => (
        <QuizSummary questions={questions} answers={answers} />
      )}
      againLabel="New quiz"
      onAgain={() => setQuestions(draw())}
      onBack={onBack}
    />
  );
}
