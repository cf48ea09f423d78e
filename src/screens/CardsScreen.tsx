import FolderSync from 'lucide-react-native/icons/folder-sync';
import Layers from 'lucide-react-native/icons/layers';
import Plus from 'lucide-react-native/icons/plus';
import { useDeferredValue, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { decksOf } from '../cards/decks';
import CardList from '../components/cards/CardList';
import DeckFilter from '../components/cards/DeckFilter';
import StudyLauncher from '../components/cards/StudyLauncher';
import {
  Button,
  IconButton,
  Inline,
  Page,
  SearchBox,
  StateView,
} from '../components/ui';
import { useLinks } from '../hooks/useLinks';
import { useNow } from '../hooks/useNow';
import { useRecordsInView } from '../hooks/useRecordsInView';
import { useTransferMenu } from '../hooks/useTransferMenu';
import { useUsualPair } from '../hooks/useUsualPair';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { selectIsLoaded } from '../store/records';
import { startRound } from '../store/study';

interface Props {
  onBack: () => void;
  onStudy: () => void;
  onQuiz: (deckId: string | undefined) => void;
  onImport: () => void;
}

export default function CardsScreen({
  onBack,
  onStudy,
  onQuiz,
  onImport,
}: Props) {
  const dispatch = useAppDispatch();
  const { editCard } = useLinks();
  const now = useNow();
  const usualPair = useUsualPair();
  const isLoaded = useAppSelector(state => selectIsLoaded(state, 'cards'));
  const all = useRecordsInView('cards');
  const decks = useMemo(() => decksOf(all), [all]);
  const [chosenId, setChosenId] = useState<string>();
  const [typed, setTyped] = useState('');
  const query = useDeferredValue(typed.trim());
  const deck = decks.find(({ id }) => id === chosenId || decks.length === 1);
  const cards = deck?.cards ?? all;
  const openMenu = useTransferMenu(cards, onImport);
  // The search box goes with the last card, and must not filter out the next.
  if (typed && all.length === 0) {
    setTyped('');
  }

  const { sourceLang, targetLang } = deck ?? usualPair;
  const add = () => editCard({ front: '', back: '', sourceLang, targetLang });
  const frame = {
    title: 'Word Cards',
    onBack,
    trailing: (
      <IconButton
        glyph={FolderSync}
        label="Import and export"
        onPress={openMenu}
      />
    ),
  };

  if (!isLoaded) {
    return (
      <Page {...frame}>
        <StateView message="Opening your cards…" />
      </Page>
    );
  }
  if (all.length === 0) {
    return (
      <Page
        {...frame}
        footer={
          <Button kind="neutral" label="Import cards" onPress={onImport} />
        }
      >
        <StateView
          glyph={Layers}
          title="No cards yet"
          message="Write one, or tap “Add to cards” on any translation."
          action={{ label: 'Add card', onPress: add }}
        />
      </Page>
    );
  }
  return (
    <Page
      {...frame}
      fixed
      toolbar={
        <Inline>
          <View style={styles.search}>
            <SearchBox label="Search cards" value={typed} onChange={setTyped} />
          </View>
          <IconButton
            glyph={Plus}
            tone="onAccent"
            ground="accent"
            label="Add card"
            onPress={add}
          />
        </Inline>
      }
    >
      <CardList
        cards={cards}
        query={query}
        now={now}
        onClearSearch={() => setTyped('')}
      >
        <DeckFilter
          cards={all}
          decks={decks}
          chosenId={deck?.id}
          now={now}
          onChoose={setChosenId}
        />
        <StudyLauncher
          cards={cards}
          now={now}
          onStudy={() => dispatch(startRound(deck?.id)).then(onStudy)}
          onQuiz={() => onQuiz(deck?.id)}
        />
      </CardList>
    </Page>
  );
}

const styles = StyleSheet.create({ search: { flex: 1 } });
