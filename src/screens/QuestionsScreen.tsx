import BookOpen from 'lucide-react-native/icons/book-open';
import { StyleSheet } from 'react-native';
import QuestionRun from '../components/quiz/QuestionRun';
import { AppText, IconButton, Panel, useSheets } from '../components/ui';
import { scoreLabel } from '../reading/score';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { saveAttempt, selectPassage, selectQuestions } from '../store/passages';

interface Props {
  passageId: string;
  onBack: () => void;
}

export default function QuestionsScreen({ passageId, onBack }: Props) {
  const dispatch = useAppDispatch();
  const sheets = useSheets();
  const body = useAppSelector(state => selectPassage(state, passageId)?.body);
  const questions = useAppSelector(state => selectQuestions(state, passageId));
  const showPassage = () =>
    sheets.open({
      title: 'The passage',
      render: () => <AppText variant="large">{body}</AppText>,
    });

  return (
    <QuestionRun
      title="Questions"
      trailing={
        <IconButton
          glyph={BookOpen}
          label="Show the passage"
          onPress={showPassage}
        />
      }
      questions={questions}
      renderPrompt={({ prompt }) => (
        <Panel style={styles.prompt}>
          <AppText role="heading" variant="heading" centred>
            {prompt}
          </AppText>
        </Panel>
      )}
      labelOf={({ prompt }) => prompt}
      describeScore={result => ({
        title: scoreLabel(result),
        message:
          result.score === result.total
            ? 'Every answer was right.'
            : 'Read the passage once more, then try again.',
      })}
      onAnswered={answers => dispatch(saveAttempt(passageId, answers))}
      againLabel="Retry"
      onBack={onBack}
    />
  );
}

const styles = StyleSheet.create({
  prompt: { flexGrow: 1, justifyContent: 'center' },
});
