import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { frontOf } from '../cards/sides';
import CardSide from '../components/study/CardSide';
import QuizChoices from '../components/study/QuizChoices';
import QuizMinimum from '../components/study/QuizMinimum';
import QuizSummary from '../components/study/QuizSummary';
import StepMeter from '../components/study/StepMeter';
import { Button, Page, Panel, useAnnouncement } from '../components/ui';
import { useAppDispatch } from '../store/hooks';
import { drawQuiz } from '../store/study';

interface Props {
  deckId: string | undefined;
  onBack: () => void;
}

export default function QuizScreen({ deckId, onBack }: Props) {
  const dispatch = useAppDispatch();
  const newQuiz = () => ({
    questions: dispatch(drawQuiz(deckId)),
    answers: [] as number[],
    position: 0,
  });
  const [quiz, setQuiz] = useState(newQuiz);
  const { questions, answers, position } = quiz;
  const question = questions[position];
  useAnnouncement(question?.card.front);

  if (questions.length === 0) {
    return (
      <Page title="Quiz" onBack={onBack}>
        <QuizMinimum onBack={onBack} />
      </Page>
    );
  }
  return (
    <Page
      // Each question starts scrolled to its top.
      key={position}
      title="Quiz"
      onBack={onBack}
      toolbar={<StepMeter done={answers.length} total={questions.length} />}
      footer={
        question ? (
          <Button
            label={position + 1 < questions.length ? 'Next' : 'See score'}
            disabled={answers.length === position}
            onPress={() => setQuiz({ ...quiz, position: position + 1 })}
          />
        ) : (
          <>
            <Button
              kind="tinted"
              label="New quiz"
              onPress={() => setQuiz(newQuiz())}
            />
            <Button label="Done" onPress={onBack} />
          </>
        )
      }
    >
      {question ? (
        <>
          <Panel style={styles.prompt}>
            <CardSide side={frontOf(question.card)} />
          </Panel>
          <QuizChoices
            choices={question.choices}
            correctIndex={question.correctIndex}
            chosenIndex={answers[position]}
            onChoose={index =>
              setQuiz({ ...quiz, answers: [...answers, index] })
            }
          />
        </>
      ) : (
        <QuizSummary questions={questions} answers={answers} />
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  prompt: { flexGrow: 1, justifyContent: 'center' },
});
