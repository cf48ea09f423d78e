import { useState, type ReactNode } from 'react';
import StepMeter from '../common/StepMeter';
import { Button, ButtonRow, Page } from '../ui';
import AnswerList from './AnswerList';
import Choices from './Choices';
import Scorecard from './Scorecard';

interface Props<Question> {
  title: string;
  trailing?: ReactNode;
  questions: Question[];
  renderPrompt: (question: Question) => ReactNode;
  /** What the list under the score calls a question. */
  labelOf: (question: Question) => string;
  describeScore: (result: { score: number; total: number }) => {
    title: string;
    message: string;
  };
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
  labelOf,
  describeScore,
  onAnswered,
  againLabel,
  onAgain,
  ...titleBar
}: Props<Question>) {
  const [answers, setAnswers] = useState<number[]>([]);
  const [position, setPosition] = useState(0);
  const question = questions[position];
  const total = questions.length;

  const choose = (index: number) => {
    const all = [...answers, index];
    setAnswers(all);
    if (all.length === total) {
      onAnswered?.(all);
    }
  };
  const again = () => {
    setAnswers([]);
    setPosition(0);
    onAgain?.();
  };
  const answered = (rightly: boolean) =>
    questions
      .filter(
        (each, index) => (each.correctIndex === answers[index]) === rightly,
      )
      .map(each => ({
        label: labelOf(each),
        description: each.choices[each.correctIndex],
      }));
  const right = answered(true);

  return (
    <Page
      // Each question starts scrolled to its top.
      key={position}
      {...titleBar}
      toolbar={<StepMeter done={answers.length} total={total} />}
      footer={
        question ? (
          <Button
            label={position + 1 < total ? 'Next' : 'See score'}
            disabled={answers.length === position}
            onPress={() => setPosition(position + 1)}
          />
        ) : (
          <ButtonRow>
            <Button kind="neutral" label={againLabel} onPress={again} />
            <Button label="Done" onPress={titleBar.onBack} />
          </ButtonRow>
        )
      }
    >
      {question ? (
        <>
          {renderPrompt(question)}
          <Choices
            choices={question.choices}
            correctIndex={question.correctIndex}
            chosenIndex={answers[position]}
            onChoose={choose}
          />
        </>
      ) : (
        <>
          <Scorecard
            share={right.length / total}
            {...describeScore({ score: right.length, total })}
          />
          <AnswerList rows={answered(false)} wereMissed />
          <AnswerList rows={right} />
        </>
      )}
    </Page>
  );
}
