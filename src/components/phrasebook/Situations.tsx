import { memo } from 'react';
import { SITUATIONS } from '../../phrasebook/situations';
import { Chip, Inline } from '../ui';

interface Props {
  onChoose: (situation: string) => void;
}

/** The quick way to a situation's phrases: Emergency is a hundred rows down. */
export default memo(function Situations({ onChoose }: Props) {
  return (
    <Inline wrap>
      {Object.keys(SITUATIONS).map(name => (
        <Chip key={name} label={name} onPress={() => onChoose(name)} />
      ))}
    </Inline>
  );
});
