import SearchX from 'lucide-react-native/icons/search-x';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import LanguagePill from '../components/common/LanguagePill';
import SaveForOffline from '../components/phrasebook/SaveForOffline';
import Situations from '../components/phrasebook/Situations';
import {
  GroupedList,
  IconButton,
  Inline,
  Page,
  Row,
  RowContent,
  SearchBox,
  StateView,
} from '../components/ui';
import { PHRASES } from '../phrasebook/situations';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import {
  deletePhrasebook,
  selectLikelyDestination,
  selectPhrasebook,
} from '../store/phrasebook';
import { search, searchIndexer } from '../text/search';
import { space } from '../theme';
import type { SavedPhrase } from '../types/phrasebook';

interface Props {
  onPhrase: (phrase: SavedPhrase) => void;
  onBack: () => void;
}

const indexEntries = searchIndexer<{
  situation: string;
  english: string;
  saved?: SavedPhrase;
}>(({ situation, english, saved }) => [
  situation,
  english,
  saved?.sourceText,
  saved?.translatedText,
  saved?.reading,
]);

export default function PhrasebookScreen({ onPhrase, onBack }: Props) {
  const dispatch = useAppDispatch();
  const [target, setTarget] = useState(useAppSelector(selectLikelyDestination));
  const [query, setQuery] = useState('');
  const book = useAppSelector(state => selectPhrasebook(state, target));
  const index = useMemo(
    () =>
      indexEntries(
        PHRASES.map(entry => ({ ...entry, saved: book.get(entry.english) })),
      ),
    [book],
  );

  return (
    <Page
      fixed
      title="Trip phrasebook"
      onBack={onBack}
      trailing={
        book.size > 0 && (
          <IconButton
            glyph={Trash2}
            label="Delete phrasebook"
            onPress={() => dispatch(deletePhrasebook(target))}
          />
        )
      }
      toolbar={
        <>
          <Inline>
            <LanguagePill
              title="Phrasebook language"
              selected={target}
              canDetect={false}
              onPick={setTarget}
            />
          </Inline>
          <SearchBox label="Search phrases" value={query} onChange={setQuery} />
        </>
      }
    >
      <GroupedList
        key={query}
        items={search(index, query)}
        keyOf={entry => entry.english}
        captionOf={entry => entry.situation}
        header={
          query ? undefined : (
            <View style={styles.header}>
              <SaveForOffline
                target={target}
                saved={index.filter(({ item }) => item.saved).length}
              />
              <Situations onChoose={setQuery} />
            </View>
          )
        }
        renderRow={({ english, saved }) =>
          saved ? (
            <Row
              label={saved.sourceText}
              description={saved.translatedText}
              onPress={() => onPhrase(saved)}
            />
          ) : (
            <RowContent label={english} />
          )
        }
        empty={
          <StateView
            glyph={SearchX}
            message="No phrase matches that search."
            action={{ label: 'Show all', onPress: () => setQuery('') }}
          />
        }
      />
    </Page>
  );
}

const styles = StyleSheet.create({
  header: { gap: space.sm, paddingTop: space.sm },
});
