import ListChecks from 'lucide-react-native/icons/list-checks';
import { memo } from 'react';
import { AppText, StateView } from '../ui';

interface Props {
  onBack: () => void;
}

export default memo(function QuizMinimum({ onBack }: Props) {
  return (
    <>
      <StateView
        glyph={ListChecks}
        message="Add at least 4 cards to quiz"
        action={{ label: 'Back to cards', onPress: onBack }}
      />
      <AppText variant="small" tone="secondary" centred>
        The choices are the backs of other cards, so the four need the same
        language pair and different backs.
      </AppText>
    </>
  );
});
