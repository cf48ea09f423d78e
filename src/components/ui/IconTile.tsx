import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { corner, useColors } from '../../theme';
import Icon, { type Glyph } from './Icon';

export type TintedTone = 'accent' | 'danger' | 'warning';

interface Props {
  glyph: Glyph;
  tone?: TintedTone;
  large?: boolean;
}

export default memo(function IconTile({
  glyph,
  tone = 'accent',
  large,
}: Props) {
  const colors = useColors();
  return (
    <View
      style={[
        styles.tile,
        large && styles.large,
        { backgroundColor: colors[`${tone}Tint`] },
      ]}
    >
      <Icon glyph={glyph} tone={tone} size={large ? 28 : 19} />
    </View>
  );
});

const styles = StyleSheet.create({
  tile: {
    width: 36,
    height: 36,
    borderRadius: corner.sm,
    alignItems: 'center',
    justifyContent: 'center',
  },
  large: { width: 60, height: 60, borderRadius: corner.lg },
});
