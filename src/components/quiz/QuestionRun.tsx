import { useState, type ReactNode } from 'react';
import QuizChoices from '../study/QuizChoices';
import StepMeter from '../study/StepMeter';
import { Button, Page } from '../ui';

interface Props<Question> {
  title: string;
  trailing?: ReactNode;
  questions: Question[];
  renderPrompt: (question: Question) => ReactNode;
  renderSummary: (answers: number[]) => ReactNode;
  /** Called with the last answer, before the score is asked for. */
  onAnswered?: (answers: number[]) => void;
  againLabel: string;
  onAgain?: () => void;
  onBack: () => void;
}

/** Multiple-choice questions one by one, each with its feedback, and then the score. */
export default function QuestionRun<
  Question extends { choices: string[]; correctIndex: number },
>({
  questions,
  renderPrompt,
  renderSummary,
  onAnswered,
  againLabel,
  onAgain,
  ...titleBar
}: Props<Question>) {
  const [answers, setAnswers] = useState<number[]>([]);
  const [position, setPosition] = useState(0);
  const question = questions[position];

  const choose = (index: number) => {
    const all = [...answers, index];
    setAnswers(all);
    if (all.length === questions.length) {
      onAnswered?.(all);
    }
  };
  const again = () => {
    setAnswers([]);
    setPosition(0);
    onAgain?.();
  };

  return (
    <Page
      // Each question starts scrolled to its top.
      key={position}
      {...titleBar}
      toolbar={<StepMeter done={answers.length} total={questions.length} />}
      footer={
        question ? (
          <Button
            label={position + 1 < questions.length ? 'Next' : 'See score'}
            disabled={answers.length === position}
            onPress={() => setPosition(position + 1)}
          />
        ) : (
          <>
            <Button kind="tinted" label={againLabel} onPress={again} />
            <Button label="Done" onPress={titleBar.onBack} />
          </>
        )
      }
    >
      {question ? (
        <>
          {renderPrompt(question)}
          <QuizChoices
            choices={question.choices}
            correctIndex={question.correctIndex}
            chosenIndex={answers[position]}
            onChoose={choose}
          />
        </>
      ) : (
        renderSummary(answers)
      )}
    </Page>
  );
}
