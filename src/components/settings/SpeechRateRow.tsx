import Gauge from 'lucide-react-native/icons/gauge';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { memo } from 'react';
import { SPEECH_RATE } from '../../types/settings';
import { IconButton, Inline, RowContent } from '../ui';

interface Props {
  rate: number;
  onChange: (rate: number) => void;
}

export default memo(function SpeechRateRow({ rate, onChange }: Props) {
  const { min, max, step } = SPEECH_RATE;
  const nudge = (by: number) => onChange(Number((rate + by).toFixed(1)));
  return (
    <RowContent
      glyph={Gauge}
      label="Speech rate"
      description={`${rate.toFixed(1)}×`}
    >
      <Inline>
        <IconButton
          glyph={Minus}
          ground="field"
          label="Slower"
          disabled={rate <= min}
          onPress={() => nudge(-step)}
        />
        <IconButton
          glyph={Plus}
          ground="field"
          label="Faster"
          disabled={rate >= max}
          onPress={() => nudge(step)}
        />
      </Inline>
    </RowContent>
  );
});
