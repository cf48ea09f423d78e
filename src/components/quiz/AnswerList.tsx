import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import { memo } from 'react';
import { Group, RowContent } from '../ui';

interface Props {
  /** Each question with its right answer. */
  rows: { label: string; description?: string }[];
  wereMissed?: boolean;
}

export default memo(function AnswerList({ rows, wereMissed }: Props) {
  return rows.length === 0 ? null : (
    <Group caption={wereMissed ? 'Worth another look' : 'You got these right'}>
      {rows.map((row, index) => (
        <RowContent
          key={index}
          {...row}
          glyph={wereMissed ? X : Check}
          tone={wereMissed ? 'danger' : 'accent'}
        />
      ))}
    </Group>
  );
});
