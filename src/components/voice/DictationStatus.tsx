import { LIMITS } from '@wayword/contract/limits';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import type { Dictation } from '../../store/slices/dictation';
import { AppText, Inline, Spinner, useAnnouncement } from '../ui';
import LevelBars from './LevelBars';

const LABELS = {
  starting: 'Starting',
  listening: 'Listening',
  transcribing: 'Transcribing',
};
const LAST_SECONDS = 10;

const clock = (seconds: number) =>
  `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;

/** What the microphone is doing, and for how long. */
export default memo(function DictationStatus({
  phase,
  seconds,
  level,
}: Dictation) {
  const label = LABELS[phase];
  const isRunningOut = LIMITS.audioSeconds - seconds <= LAST_SECONDS;
  // The microphone would hear anything that a screen reader said before this.
  useAnnouncement(phase === 'transcribing' ? label : undefined);
  return (
    <Inline wrap>
      {phase === 'listening' ? (
        <LevelBars level={level} />
      ) : (
        <Spinner label={label} />
      )}
      <AppText variant="strong" tight tone="accent" style={styles.label}>
        {`${label}…`}
      </AppText>
      {phase === 'listening' && (
        <AppText
          role="timer"
          variant="small"
          tight
          tone={isRunningOut ? 'danger' : 'secondary'}
          style={styles.timer}
        >
          {`${clock(seconds)} / ${clock(LIMITS.audioSeconds)}`}
        </AppText>
      )}
    </Inline>
  );
});

const styles = StyleSheet.create({
  label: { flexGrow: 1 },
  timer: { fontVariant: ['tabular-nums'] },
});
