import CameraOff from 'lucide-react-native/icons/camera-off';
import Images from 'lucide-react-native/icons/images';
import { memo } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useAppDispatch } from '../../store/hooks';
import { openPhoneSettings } from '../../store/permissions';
import { checkCamera, scanFromGallery } from '../../store/scanPhoto';
import { space } from '../../theme';
import ServerNotice from '../common/ServerNotice';
import { Button, StateView } from '../ui';
import ScanPair from './ScanPair';

const REASONS = {
  denied: {
    message:
      'Wayword needs the camera to read signs, menus and labels. It keeps no photo.',
    label: 'Open settings',
    wayOut: openPhoneSettings,
  },
  unavailable: {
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
  const { message, label, wayOut } = REASONS[reason];
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <ScanPair />
      <ServerNotice engine="ocr" />
      <StateView
        glyph={CameraOff}
        message={message}
        action={{ label, onPress: () => dispatch(wayOut()) }}
      />
      <Button
        kind="neutral"
        glyph={Images}
        label="Choose a photo"
        disabled={!isOnline}
        onPress={() => dispatch(scanFromGallery())}
      />
    </ScrollView>
  );
});

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
});
