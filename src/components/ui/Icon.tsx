import type { LucideIcon } from 'lucide-react-native';
import { memo } from 'react';
import { View } from 'react-native';
import { useColors, type Tone } from '../../theme';

export type Glyph = LucideIcon;

interface Props {
  glyph: Glyph;
  size?: number;
  tone?: Tone;
  filled?: boolean;
}

export default memo(function Icon({
  glyph: Drawing,
  size = 20,
  tone = 'text',
  filled,
}: Props) {
  const color = useColors()[tone];
  return (
    <View aria-hidden>
      <Drawing size={size} color={color} fill={filled ? color : 'none'} />
    </View>
  );
});
