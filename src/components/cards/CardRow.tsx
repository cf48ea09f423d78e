import { memo } from 'react';
import { standingOf } from '../../cards/labels';
import { useCardMenu } from '../../hooks/useCardMenu';
import { useLinks } from '../../hooks/useLinks';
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
      <AppText variant="caption" tone={tone} tight>
        {label}
      </AppText>
    </Row>
  );
});
