import { memo } from 'react';
import { Keyboard } from 'react-native';
import { reopenTranslation } from '../../store/composer';
import { useAppDispatch } from '../../store/hooks';
import { asTranslation } from '../../translate/phrases';
import type { SavedPhrase } from '../../types/phrasebook';
import type { Translation } from '../../types/translation';
import { Group, Row } from '../ui';

interface Props {
  caption: string;
  phrases: (SavedPhrase | Translation)[];
}

/** Known translations, each of which opens with no call. */
export default memo(function PhraseGroup({ caption, phrases }: Props) {
  const dispatch = useAppDispatch();
  const open = (phrase: SavedPhrase | Translation) => {
    Keyboard.dismiss();
    dispatch(reopenTranslation(asTranslation(phrase)));
  };
  return phrases.length === 0 ? null : (
    <Group caption={caption}>
      {phrases.map(phrase => (
        <Row
          key={phrase.id}
          label={phrase.sourceText}
          description={phrase.translatedText}
          lines={1}
          onPress={() => open(phrase)}
        />
      ))}
    </Group>
  );
});
