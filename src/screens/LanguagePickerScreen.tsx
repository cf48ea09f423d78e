import {
  AUTO,
  languageOf,
  type Language,
  type SourceCode,
} from '@wayword/contract/languages';
import Check from 'lucide-react-native/icons/check';
import SearchX from 'lucide-react-native/icons/search-x';
import { useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import {
  AppText,
  GroupedList,
  Icon,
  Page,
  RowContent,
  SearchBox,
  StateView,
  Tappable,
} from '../components/ui';
import { useSetting } from '../hooks/useSetting';
import { findLanguages } from '../settings/findLanguages';
import { useAppDispatch } from '../store/hooks';
import { noteLanguagesUsed } from '../store/settings';
import { sourceLabel } from '../text/labels';

interface Props {
  title: string;
  selected: SourceCode;
  canDetect?: boolean;
  onPick: (code: SourceCode) => void;
  onBack: () => void;
}

interface Choice {
  code: SourceCode;
  group: string;
  description?: string;
}

const DETECT: Choice = {
  code: AUTO,
  group: '',
  description: 'From the text',
};

const inGroup =
  (group: string) =>
  ({ code, name, nativeName }: Language): Choice => ({
    code,
    group,
    description: nativeName === name ? undefined : nativeName,
  });

export default function LanguagePickerScreen({
  title,
  selected,
  canDetect,
  onPick,
  onBack,
}: Props) {
  const dispatch = useAppDispatch();
  const [query, setQuery] = useState('');
  const recent = useSetting('recentLanguages');
  const choices = useMemo(
    () =>
      query.trim()
        ? findLanguages(query).map(inGroup(''))
        : [
            ...(canDetect ? [DETECT] : []),
            ...recent.map(languageOf).map(inGroup('Recent')),
            ...findLanguages('').map(inGroup('All languages')),
          ],
    [query, canDetect, recent],
  );
  const pick = (code: SourceCode) => {
    if (code !== AUTO) {
      dispatch(noteLanguagesUsed(code));
    }
    onPick(code);
  };

  return (
    <Page
      fixed
      title={title}
      onBack={onBack}
      toolbar={
        <SearchBox label="Search languages" value={query} onChange={setQuery} />
      }
    >
      <GroupedList
        key={query}
        items={choices}
        keyOf={({ group, code }) => group + code}
        captionOf={({ group }) => group}
        renderRow={({ code, description }) => (
          <Tappable
            role="radio"
            aria-label={sourceLabel(code)}
            aria-checked={code === selected}
            onPress={() => pick(code)}
          >
            <RowContent label={sourceLabel(code)}>
              <AppText tone="secondary" tight style={styles.description}>
                {description}
              </AppText>
              {code === selected && <Icon glyph={Check} tone="accent" />}
            </RowContent>
          </Tappable>
        )}
        empty={
          <StateView
            glyph={SearchX}
            message="No language has that name."
            action={{ label: 'Show all', onPress: () => setQuery('') }}
          />
        }
      />
    </Page>
  );
}

const styles = StyleSheet.create({
  description: { maxWidth: '45%' },
});
