import BookOpenText from 'lucide-react-native/icons/book-open-text';
import Layers from 'lucide-react-native/icons/layers';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { dueCards } from '../cards/schedule';
import TabPage from '../components/common/TabPage';
import PracticeTile from '../components/practice/PracticeTile';
import Progress from '../components/practice/Progress';
import { StateView } from '../components/ui';
import { useNow } from '../hooks/useNow';
import { useRecordsInView } from '../hooks/useRecordsInView';
import { useAppSelector } from '../store/hooks';
import { selectIsLoaded } from '../store/records';
import { space } from '../theme';

interface Props {
  onCards: () => void;
  onPassages: () => void;
}

export default function PracticeScreen({ onCards, onPassages }: Props) {
  const now = useNow();
  const cards = useRecordsInView('cards');
  const passages = useAppSelector(state => state.records.passages?.size);
  const isLoaded = useAppSelector(state =>
    selectIsLoaded(state, 'cards', 'reviews'),
  );
  const hasLargeText = useWindowDimensions().fontScale > 1.3;
  const due = dueCards(cards, now).length;

  return (
    <TabPage title="Practice">
      <View style={[styles.tiles, !hasLargeText && styles.sideBySide]}>
        <PracticeTile
          glyph={Layers}
          title="Word Cards"
          count={isLoaded ? due : undefined}
          unit="due"
          onPress={onCards}
        />
        <PracticeTile
          glyph={BookOpenText}
          title="Read & Respond"
          count={passages}
          unit={passages === 1 ? 'passage' : 'passages'}
          onPress={onPassages}
        />
      </View>
      {isLoaded ? (
        <Progress cards={cards} now={now} onCards={onCards} />
      ) : (
        <StateView message="Opening your cards…" />
      )}
    </TabPage>
  );
}

const styles = StyleSheet.create({
  tiles: { gap: space.md },
  sideBySide: { flexDirection: 'row' },
});
