import { useFocusEffect } from '@react-navigation/native';
import { memo, useCallback, type ComponentProps } from 'react';
import { BackHandler, Platform, View } from 'react-native';
import { themedStyles } from '../../theme';
import { SheetFrame } from '../ui';

/** A sheet within the page, not a modal, so that pickers and popovers can open over it. */
export default memo(function ScanSheet(
  sheet: ComponentProps<typeof SheetFrame>,
) {
  const { onClose } = sheet;
  useFocusEffect(
    useCallback(() => {
      if (Platform.OS === 'android') {
        const back = BackHandler.addEventListener('hardwareBackPress', () => {
          onClose();
          return true;
        });
        return () => back.remove();
      }
    }, [onClose]),
  );
  return (
    <View style={useStyles().layer} onAccessibilityEscape={onClose}>
      <SheetFrame {...sheet} />
    </View>
  );
});

const useStyles = themedStyles(colors => ({
  layer: {
    position: 'absolute',
    inset: 0,
    overflow: 'hidden',
    backgroundColor: colors.scrim,
  },
}));
