import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { intervalLabel } from '../../cards/labels';
import { nextInterval, RATINGS } from '../../cards/schedule';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { rateCard } from '../../store/study';
import { corner, space, useColors } from '../../theme';
import type { Card } from '../../types/card';
import { AppText, Tappable } from '../ui';

/** "Show answer" is as tall, so that the card keeps its size as it flips. */
export const RATING_HEIGHT = 58;

const LOOKS = {
  Again: { ground: 'dangerTint', ink: 'danger' },
  Hard: { ground: 'warningTint', ink: 'warning' },
  Good: { ground: 'accent', ink: 'onAccent' },
} as const;

interface Props {
  card: Card;
}

/** Each button says when the card would return, unless this is free practice. */
export default memo(function RatingButtons({ card }: Props) {
  const colors = useColors();
  const dispatch = useAppDispatch();
  const isPractice = useAppSelector(state => state.study.round.isPractice);
  return (
    <View style={styles.row}>
      {RATINGS.map(rating => {
        const { ground, ink } = LOOKS[rating];
        const interval = intervalLabel(nextInterval(card, rating));
        return (
          <Tappable
            key={rating}
            aria-label={isPractice ? rating : `${rating}, ${interval}`}
            onPress={() => dispatch(rateCard(card.id, rating))}
            style={[styles.button, { backgroundColor: colors[ground] }]}
          >
            <AppText variant="strong" tone={ink} centred tight>
              {rating}
            </AppText>
            {!isPractice && (
              <AppText variant="small" tone={ink} centred tight>
                {interval}
              </AppText>
            )}
          </Tappable>
        );
      })}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.sm },
  button: {
    flex: 1,
    minHeight: RATING_HEIGHT,
    justifyContent: 'center',
    paddingVertical: space.sm,
    borderRadius: corner.md,
  },
});
