import ListChecks from 'lucide-react-native/icons/list-checks';
import Play from 'lucide-react-native/icons/play';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { dueCards, isNew } from '../../cards/schedule';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { modeChosen } from '../../store/slices/study';
import { space } from '../../theme';
import type { Card } from '../../types/card';
import Figures from '../common/Figures';
import { Button, ButtonRow, Panel, Segments } from '../ui';

const MODES = [
  { value: 'flip', label: 'Flip' },
  { value: 'reversed', label: 'Reverse' },
  { value: 'typing', label: 'Type' },
  { value: 'listening', label: 'Listen' },
] as const;

interface Props {
  cards: Card[];
  now: Date;
  onStudy: () => void;
  onQuiz: () => void;
}

/** What is waiting in a deck, and the ways to go through it. */
export default memo(function StudyLauncher({
  cards,
  now,
  onStudy,
  onQuiz,
}: Props) {
  const dispatch = useAppDispatch();
  const mode = useAppSelector(state => state.study.mode);
  const due = dueCards(cards, now);
  const unseen = due.filter(isNew).length;
  return (
    <Panel style={styles.panel}>
      <Figures
        figures={[
          { label: 'To review', value: due.length - unseen, tone: 'accent' },
          { label: 'New', value: unseen },
          { label: 'Later', value: cards.length - due.length },
        ]}
      />
      <Segments
        label="Way to study"
        options={MODES}
        value={mode}
        onChange={next => dispatch(modeChosen(next))}
      />
      <ButtonRow>
        <Button
          glyph={Play}
          label={due.length > 0 ? 'Study' : 'Free practice'}
          onPress={onStudy}
        />
        <Button
          glyph={ListChecks}
          kind="tinted"
          label="Quiz"
          onPress={onQuiz}
        />
      </ButtonRow>
    </Panel>
  );
});

const styles = StyleSheet.create({
  panel: { gap: space.md },
});
