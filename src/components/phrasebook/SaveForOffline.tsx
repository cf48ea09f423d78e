import { languageName, type LanguageCode } from '@wayword/contract/languages';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Download from 'lucide-react-native/icons/download';
import Luggage from 'lucide-react-native/icons/luggage';
import VolumeX from 'lucide-react-native/icons/volume-x';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { useIsOnline } from '../../hooks/useIsOnline';
import { PHRASES } from '../../phrasebook/situations';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { pausePhrasebook, savePhrasebook } from '../../store/phrasebook';
import { selectHasVoice } from '../../store/speech';
import ServerNotice from '../common/ServerNotice';
import { AppText, Button, IconTile, Inline, Meter, Notice, Panel } from '../ui';

interface Props {
  target: LanguageCode;
  saved: number;
}

/** How much of a phrasebook is on the phone, and the way to get the rest. */
export default memo(function SaveForOffline({ target, saved }: Props) {
  const dispatch = useAppDispatch();
  const isOnline = useIsOnline();
  const hasVoice = useAppSelector(state => selectHasVoice(state, target));
  const isSaving = useAppSelector(
    ({ phrasebook }) => phrasebook?.target === target && !phrasebook.isCutOff,
  );
  const isStarted = isSaving || saved > 0;
  const isComplete = saved === PHRASES.length;
  const progress = isStarted
    ? `${saved} of ${PHRASES.length} phrases saved`
    : `${PHRASES.length} phrases for your trip`;
  return (
    <Panel>
      <Inline>
        <IconTile glyph={isComplete ? CircleCheck : Luggage} />
        <AppText variant="strong" style={styles.title}>
          {isComplete ? 'Ready with no connection' : progress}
        </AppText>
      </Inline>
      <AppText variant="small" tone="secondary">
        These phrases are machine-translated. Have vital ones, such as
        allergies, checked by a speaker.
      </AppText>
      {!hasVoice && (
        <Notice
          glyph={VolumeX}
          message={`This phone has no offline ${languageName(target)} voice. Install one in its settings to hear the phrases.`}
        />
      )}
      {!isComplete && (
        <>
          {isStarted && (
            <Meter label="Phrases saved" value={saved / PHRASES.length} />
          )}
          <ServerNotice engine="translate" />
          {isSaving ? (
            <Button
              kind="neutral"
              label="Pause"
              onPress={() => dispatch(pausePhrasebook())}
            />
          ) : (
            <Button
              glyph={Download}
              label={isStarted ? 'Save the rest' : 'Save for offline'}
              disabled={!isOnline}
              onPress={() => dispatch(savePhrasebook(target))}
            />
          )}
        </>
      )}
    </Panel>
  );
});

const styles = StyleSheet.create({
  title: { flex: 1 },
});
