import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { MARK } from '../../assets/mark';
import { corner, light } from '../../theme';

const SIZE = 88;

/** The app's icon, as on the home screen in either theme. */
export default memo(function AppMark() {
  return (
    <View aria-hidden style={styles.tile}>
      <Svg width={SIZE} height={SIZE} viewBox={MARK.viewBox}>
        <Path d={MARK.path} fill={light.onAccent} fillRule="evenodd" />
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  tile: { borderRadius: corner.xl, backgroundColor: light.accent },
});
