import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { memo } from 'react';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { statusChanged } from '../../store/slices/status';
import Button from './Button';
import Notice from './Notice';

const STORAGE_MESSAGES = {
  newer:
    'Your data is from a newer Wayword and is left untouched. Update the app; until then nothing is saved.',
  unreadable:
    "Your data couldn't be read and is left untouched. Restart Wayword; until then nothing is saved.",
  damaged:
    "Some saved items couldn't be read and were set aside. The rest are here.",
};

/** What holds for the whole app, under every header. */
export default memo(function Banners() {
  const dispatch = useAppDispatch();
  const isOnline = useAppSelector(state => state.status.isOnline);
  const problem = useAppSelector(state => state.status.storageProblem);
  return (
    <>
      {!isOnline && (
        <Notice
          flush
          glyph={WifiOff}
          message="You're offline. Saved items still work."
        />
      )}
      {problem && (
        <Notice
          flush
          tone="danger"
          glyph={TriangleAlert}
          message={STORAGE_MESSAGES[problem]}
        >
          {problem === 'damaged' && (
            <Button
              kind="neutral"
              label="Dismiss"
              onPress={() =>
                dispatch(statusChanged({ storageProblem: undefined }))
              }
            />
          )}
        </Notice>
      )}
    </>
  );
});
