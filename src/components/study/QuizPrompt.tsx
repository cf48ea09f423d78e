import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { frontOf } from '../../cards/sides';
import type { Card } from '../../types/card';
import { Panel, useAnnouncement } from '../ui';
import CardSide from './CardSide';

interface Props {
  card: Card;
}

export default memo(function QuizPrompt({ card }: Props) {
  useAnnouncement(card.front);
  return (
    <Panel style={styles.prompt}>
      <CardSide side={frontOf(card)} />
    </Panel>
  );
});

const styles = StyleSheet.create({
  prompt: { flexGrow: 1, justifyContent: 'center' },
});
