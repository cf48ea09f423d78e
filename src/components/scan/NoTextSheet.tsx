import Camera from 'lucide-react-native/icons/camera';
import { memo } from 'react';
import { useAppDispatch } from '../../store/hooks';
import { retake } from '../../store/scanReview';
import { AppText, Button, useAnnouncement } from '../ui';
import ScanSheet from './ScanSheet';
import UnreadNotice from './UnreadNotice';

const NO_TEXT = 'No text found — try closer or better light';

interface Props {
  hasUnreadLines: boolean;
}

export default memo(function NoTextSheet({ hasUnreadLines }: Props) {
  const dispatch = useAppDispatch();
  const close = () => dispatch(retake());
  useAnnouncement(NO_TEXT);
  return (
    <ScanSheet title={NO_TEXT} onClose={close}>
      {hasUnreadLines && <UnreadNotice />}
      <AppText tone="secondary">
        Print reads best from straight on. Choosing its language helps too.
      </AppText>
      <Button glyph={Camera} label="Retake" onPress={close} />
    </ScanSheet>
  );
});
