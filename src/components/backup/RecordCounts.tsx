import { memo } from 'react';
import { View } from 'react-native';
import type { RecordKind } from '../../types/records';
import Figures from '../common/Figures';
import { Caption, Panel } from '../ui';

/** The kinds that people think in; the others are parts of these. */
const SHOWN: [RecordKind, string][] = [
  ['translations', 'Translations'],
  ['cards', 'Cards'],
  ['reviews', 'Study days'],
  ['conversations', 'Chats'],
  ['passages', 'Passages'],
  ['phrases', 'Trip phrases'],
];

interface Props {
  caption: string;
  countOf: (kind: RecordKind) => number | undefined;
}

export default memo(function RecordCounts({ caption, countOf }: Props) {
  return (
    <View>
      <Caption>{caption}</Caption>
      <Panel>
        <Figures
          figures={SHOWN.map(([kind, label]) => ({
            label,
            value: countOf(kind) ?? 0,
          }))}
        />
      </Panel>
    </View>
  );
});
