import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { themedStyles } from '../../theme';

export default memo(function Hairline() {
  return <View style={useStyles().line} />;
});

const useStyles = themedStyles(colors => ({
  line: { height: StyleSheet.hairlineWidth, backgroundColor: colors.hairline },
}));
