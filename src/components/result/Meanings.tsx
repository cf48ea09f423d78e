import Plus from 'lucide-react-native/icons/plus';
import { memo } from 'react';
import { useAddCard } from '../../hooks/useAddCard';
import { cardOf } from '../../translate/phrases';
import type { Phrase } from '../../types/translation';
import { AppText, Chip, Inline, Panel } from '../ui';

interface Props {
  phrase: Phrase;
}

/** A single word's other meanings, each of which can become a card. */
export default memo(function Meanings({ phrase }: Props) {
  const addCard = useAddCard();
  return phrase.meanings?.length ? (
    <Panel>
      <AppText variant="smallStrong" tone="secondary">
        Other meanings
      </AppText>
      <Inline wrap>
        {phrase.meanings.map(meaning => (
          <Chip
            key={meaning}
            glyph={Plus}
            label={meaning}
            spokenLabel={`Add ${meaning} to cards`}
            onPress={() =>
              addCard({
                ...cardOf(phrase),
                back: meaning,
                backReading: undefined,
              })
            }
          />
        ))}
      </Inline>
    </Panel>
  ) : null;
});
