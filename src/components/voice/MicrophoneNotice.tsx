import MicOff from 'lucide-react-native/icons/mic-off';
import { memo } from 'react';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { openPhoneSettings } from '../../store/permissions';
import { Button, Notice, Revealed, useAnnouncement } from '../ui';

const EXPLANATION =
  'Wayword needs the microphone to hear you, and keeps no recording. You can still type.';

/** Shows once the microphone has been refused. */
export default memo(function MicrophoneNotice() {
  const dispatch = useAppDispatch();
  const isDenied = useAppSelector(state => state.dictation.isDenied);
  useAnnouncement(isDenied ? EXPLANATION : undefined);
  return isDenied ? (
    <Revealed>
      <Notice glyph={MicOff} message={EXPLANATION}>
        <Button
          label="Open settings"
          onPress={() => dispatch(openPhoneSettings())}
        />
      </Notice>
    </Revealed>
  ) : null;
});
