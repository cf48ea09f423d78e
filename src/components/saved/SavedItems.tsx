import Clock from 'lucide-react-native/icons/clock';
import SearchX from 'lucide-react-native/icons/search-x';
import Star from 'lucide-react-native/icons/star';
import { memo, useDeferredValue, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLinks } from '../../hooks/useLinks';
import { useSetting } from '../../hooks/useSetting';
import { clearHistory, selectTranslationIndex } from '../../store/history';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectIsLoaded } from '../../store/records';
import { dayLabel } from '../../text/labels';
import { search } from '../../text/search';
import { space } from '../../theme';
import type { SavedList } from '../../translate/history';
import {
  Button,
  GroupedList,
  Inline,
  SearchBox,
  StateView,
  useSheets,
} from '../ui';
import SavedRow from './SavedRow';

interface Props {
  list: SavedList;
}

function NothingSaved({ list }: Props) {
  const { openTranslate, openSettings } = useLinks();
  const isLoaded = useAppSelector(state =>
    selectIsLoaded(state, 'translations'),
  );
  const historyEnabled = useSetting('historyEnabled');
  const action = { label: 'Translate something', onPress: openTranslate };
  if (!isLoaded) {
    return <StateView message="Opening your translations…" />;
  }
  if (list === 'isFavourite') {
    return (
      <StateView
        glyph={Star}
        title="No favourites yet"
        message="Star a translation to keep it here."
        action={action}
      />
    );
  }
  return historyEnabled ? (
    <StateView
      glyph={Clock}
      title="Nothing here yet"
      message="What you translate will appear here."
      action={action}
    />
  ) : (
    <StateView
      glyph={Clock}
      message="History is off, so nothing is kept here."
      action={{ label: 'Change in Settings', onPress: openSettings }}
    />
  );
}

/** Favourites or History, with its search box. */
export default memo(function SavedItems({ list }: Props) {
  const dispatch = useAppDispatch();
  const sheets = useSheets();
  const [typed, setTyped] = useState('');
  const query = useDeferredValue(typed);
  const index = useAppSelector(selectTranslationIndex);
  const listed = useMemo(
    () => index.filter(({ item }) => item[list]),
    [index, list],
  );
  const found = useMemo(() => search(listed, query), [listed, query]);
  const isHistory = list === 'inHistory';
  // The search box goes with the last item, and must not filter out the next.
  if (typed && listed.length === 0) {
    setTyped('');
  }

  const clearAll = async () => {
    const message = 'Favourites and cards stay. This cannot be undone.';
    if (
      await sheets.confirm({
        title: 'Clear all history?',
        message,
        action: 'Clear history',
        danger: true,
      })
    ) {
      dispatch(clearHistory());
    }
  };

  return (
    <>
      {listed.length > 0 && (
        <Inline wrap style={styles.tools}>
          <View style={styles.search}>
            <SearchBox
              label={isHistory ? 'Search history' : 'Search favourites'}
              value={typed}
              onChange={setTyped}
            />
          </View>
          {isHistory && (
            <Button label="Clear all" kind="neutral" onPress={clearAll} />
          )}
        </Inline>
      )}
      <GroupedList
        items={found}
        keyOf={record => record.id}
        captionOf={record => dayLabel(record.createdAt)}
        renderRow={record => <SavedRow record={record} list={list} />}
        empty={
          listed.length > 0 ? (
            <StateView
              glyph={SearchX}
              message="Nothing matches that search."
              action={{ label: 'Show all', onPress: () => setTyped('') }}
            />
          ) : (
            <NothingSaved list={list} />
          )
        }
      />
    </>
  );
});

const styles = StyleSheet.create({
  tools: {
    rowGap: space.sm,
    paddingHorizontal: space.lg,
    paddingTop: space.sm,
    paddingBottom: space.xs,
  },
  search: { flexGrow: 1, flexBasis: 160 },
});
