import { memo } from 'react';
import { ScrollView } from 'react-native';
import type { Deck } from '../../cards/decks';
import { dueCards } from '../../cards/schedule';
import { countLabel, numberLabel, pairLabel } from '../../text/labels';
import { corner, space, themedStyles } from '../../theme';
import type { Card } from '../../types/card';
import { AppText, Tappable } from '../ui';

interface Props {
  cards: Card[];
  decks: Deck[];
  /** Undefined for every deck. */
  chosenId: string | undefined;
  now: Date;
  onChoose: (id: string | undefined) => void;
}

/** The decks, one for each language pair. Choosing one filters the screen. */
export default memo(function DeckFilter({
  cards,
  decks,
  chosenId,
  now,
  onChoose,
}: Props) {
  const styles = useStyles();
  const options = [
    ...(decks.length > 1 ? [{ id: undefined, name: 'All decks', cards }] : []),
    ...decks.map(deck => ({ ...deck, name: pairLabel(deck) })),
  ];
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label="Decks"
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.decks}
    >
      {options.map(option => {
        const isChosen = option.id === chosenId;
        const due = numberLabel(dueCards(option.cards, now).length);
        return (
          <Tappable
            key={option.name}
            role="radio"
            aria-checked={isChosen}
            onPress={() => onChoose(option.id)}
            style={[styles.deck, isChosen && styles.chosen]}
          >
            <AppText variant="strong" tone={isChosen ? 'accent' : 'text'}>
              {option.name}
            </AppText>
            <AppText variant="small" tone="secondary">
              {`${countLabel(option.cards.length, 'card')} · ${due} due`}
            </AppText>
          </Tappable>
        );
      })}
    </ScrollView>
  );
});

const useStyles = themedStyles(colors => ({
  strip: { marginHorizontal: -space.lg },
  decks: { flexGrow: 1, gap: space.sm, paddingHorizontal: space.lg },
  deck: {
    flexGrow: 1,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: corner.md,
    borderWidth: 1,
    borderColor: colors.card,
    backgroundColor: colors.card,
  },
  chosen: { borderColor: colors.accent, backgroundColor: colors.accentTint },
}));
