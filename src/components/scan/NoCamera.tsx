import CameraOff from 'lucide-react-native/icons/camera-off';
import Images from 'lucide-react-native/icons/images';
import { memo } from 'react';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useAppDispatch } from '../../store/hooks';
import { checkCamera, openPhoneSettings } from '../../store/permissions';
import { scanFromGallery } from '../../store/scanPhoto';
import ServerNotice from '../common/ServerNotice';
import { Button, Scroller, StateView } from '../ui';
import ScanPair from './ScanPair';

const REASONS = {
  denied: {
    title: 'Camera access is off',
    message:
      'Wayword needs the camera to read signs, menus and labels. It keeps no photo.',
    label: 'Open settings',
    wayOut: openPhoneSettings,
  },
  unavailable: {
    title: "Can't start the camera",
    message:
      'No camera is available. You can still scan a photo that you already have.',
    label: 'Try again',
    wayOut: checkCamera,
  },
};

interface Props {
  reason: keyof typeof REASONS;
}

export default memo(function NoCamera({ reason }: Props) {
  const dispatch = useAppDispatch();
  const isOnline = useIsOnline();
  const { label, wayOut, ...texts } = REASONS[reason];
  return (
    <Scroller>
      <ScanPair />
      <ServerNotice engine="ocr" />
      <StateView
        glyph={CameraOff}
        {...texts}
        action={{ label, onPress: () => dispatch(wayOut()) }}
      />
      <Button
        kind="neutral"
        glyph={Images}
        label="Choose a photo"
        disabled={!isOnline}
        onPress={() => dispatch(scanFromGallery())}
      />
    </Scroller>
  );
});
