import { memo } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { space } from '../../theme';

interface Props extends ViewProps {
  wrap?: boolean;
}

/** Lays its children side by side. */
export default memo(function Inline({ wrap, style, ...view }: Props) {
  return <View {...view} style={[styles.inline, wrap && styles.wrap, style]} />;
});

const styles = StyleSheet.create({
  inline: { flexDirection: 'row', alignItems: 'center', columnGap: space.sm },
  wrap: { flexWrap: 'wrap' },
});
