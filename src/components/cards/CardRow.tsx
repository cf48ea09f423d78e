import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { standingOf } from '../../cards/labels';
import { useCardMenu } from '../../hooks/useCardMenu';
import { useLinks } from '../../hooks/useLinks';
import { space } from '../../theme';
import type { Card } from '../../types/card';
import { AppText, Row } from '../ui';

interface Props {
  card: Card;
  now: Date;
}

export default memo(function CardRow({ card, now }: Props) {
  const { editCard } = useLinks();
  const { label, tone } = standingOf(card, now);
  return (
    <Row
      label={card.front}
      description={card.back}
      lines={2}
      onPress={() => editCard(card)}
      onMenu={useCardMenu(card)}
    >
      <AppText
        variant="caption"
        tone={tone}
        maxFontSizeMultiplier={1.3}
        style={styles.standing}
      >
        {label}
      </AppText>
    </Row>
  );
});

const styles = StyleSheet.create({
  // The menu button beside it brings its own margin.
  standing: { marginRight: -space.lg },
});
