import { memo } from 'react';
import { ActivityIndicator } from 'react-native';
import { useColors, type Tone } from '../../theme';

interface Props {
  label?: string;
  tone?: Tone;
  large?: boolean;
}

export default memo(function Spinner({
  label = 'Loading',
  tone = 'accent',
  large,
}: Props) {
  return (
    <ActivityIndicator
      aria-label={label}
      color={useColors()[tone]}
      size={large ? 'large' : 'small'}
    />
  );
});
