import { languageName } from '@wayword/contract/languages';
import BedDouble from 'lucide-react-native/icons/bed-double';
import Coffee from 'lucide-react-native/icons/coffee';
import Signpost from 'lucide-react-native/icons/signpost';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSetting } from '../../hooks/useSetting';
import { space } from '../../theme';
import { rolePlayStarters } from '../../tutor/starters';
import { Caption, Shortcuts, type Glyph } from '../ui';

const PLACES: Record<string, Glyph> = {
  'At a café': Coffee,
  'At a hotel': BedDouble,
};

interface Props {
  onStart: (draft: string) => void;
}

/** Scenes to rehearse, each of which opens a new chat with its first message typed. */
export default memo(function RolePlays({ onStart }: Props) {
  const lang = useSetting('learningLang');
  return (
    <View style={styles.section}>
      <Caption>{`Rehearse in ${languageName(lang)}`}</Caption>
      <Shortcuts
        items={rolePlayStarters(lang).map(({ label, text }) => ({
          label,
          glyph: PLACES[label] ?? Signpost,
          onPress: () => onStart(text),
        }))}
      />
    </View>
  );
});

const styles = StyleSheet.create({ section: { paddingTop: space.md } });
