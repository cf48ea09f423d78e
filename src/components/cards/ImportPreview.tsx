import FileText from 'lucide-react-native/icons/file-text';
import { memo, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { frontKey } from '../../cards/content';
import {
  previewImport,
  type CardFile,
  type SkippedRow,
} from '../../cards/files/cardFile';
import { weeksToSpread } from '../../cards/schedule';
import { useRecordsInView } from '../../hooks/useRecordsInView';
import { importCards } from '../../store/cardFiles';
import type { OpenedFile } from '../../store/files';
import { useAppDispatch } from '../../store/hooks';
import { excerpt } from '../../text/fit';
import { countLabel, numberLabel, pairLabel } from '../../text/labels';
import { space } from '../../theme';
import type { CardContent } from '../../types/card';
import StepMeter from '../common/StepMeter';
import {
  Button,
  Group,
  GroupedList,
  Page,
  Row,
  RowContent,
  Segments,
  ToggleRow,
  useAnnouncement,
} from '../ui';
import ImportLayout from './ImportLayout';

interface Props {
  file: OpenedFile<CardFile>;
  onOtherFile: () => void;
  onBack: () => void;
}

const renderRow = (item: CardContent | SkippedRow) =>
  'reason' in item ? (
    <RowContent
      label={`Row ${item.row}: ${excerpt(item.text, 40)}`}
      description={item.reason}
    />
  ) : (
    <RowContent label={item.front} description={item.back} lines={2} />
  );

/** What a file would add and skip, until the user agrees to it. */
export default memo(function ImportPreview({
  file,
  onOtherFile,
  onBack,
}: Props) {
  const dispatch = useAppDispatch();
  const { table } = file.content;
  const [layout, setLayout] = useState(file.content.layout);
  const [areKnown, setAreKnown] = useState(false);
  const [wantsSkipped, setWantsSkipped] = useState(false);
  const [done, setDone] = useState<number>();
  const isImporting = done !== undefined;
  const existing = useRecordsInView('cards', isImporting);
  const { cards, skipped } = useMemo(
    () => previewImport({ table, layout }, existing),
    [table, layout, existing],
  );
  const count = countLabel(cards.length, 'card');
  const skippedCount = `${numberLabel(skipped.length)} skipped`;
  const showsSkipped = skipped.length > 0 && (wantsSkipped || !cards.length);
  useAnnouncement(`${count}, ${skippedCount}`);

  const start = async () =>
    (await dispatch(importCards(cards, areKnown, setDone)))
      ? onBack()
      : setDone(undefined);

  return (
    <Page
      fixed
      title="Import cards"
      onBack={onBack}
      footer={
        <>
          {isImporting && <StepMeter done={done} total={cards.length} />}
          <Button
            label={cards.length > 0 ? `Import ${count}` : 'Nothing to import'}
            busy={isImporting}
            disabled={cards.length === 0}
            onPress={start}
          />
        </>
      }
    >
      <GroupedList<CardContent | SkippedRow>
        items={showsSkipped ? skipped : cards}
        keyOf={item => ('reason' in item ? `${item.row}` : frontKey(item))}
        captionOf={item =>
          'reason' in item ? 'Skipped rows' : pairLabel(item)
        }
        renderRow={renderRow}
        header={
          <View style={[styles.header, isImporting && styles.locked]}>
            <Group>
              <Row
                glyph={FileText}
                label={file.name}
                description={`${count} · ${skippedCount}`}
                lines={2}
                onPress={onOtherFile}
              />
              <ToggleRow
                label="I know these"
                description={`Spread them over the next ${weeksToSpread(cards.length)} weeks`}
                value={areKnown}
                onChange={setAreKnown}
              />
            </Group>
            <ImportLayout table={table} layout={layout} onChange={setLayout} />
            {cards.length > 0 && skipped.length > 0 && (
              <Segments
                label="Rows to show"
                options={[
                  { value: false, label: count },
                  { value: true, label: skippedCount },
                ]}
                value={showsSkipped}
                onChange={setWantsSkipped}
              />
            )}
          </View>
        }
      />
    </Page>
  );
});

const styles = StyleSheet.create({
  header: { gap: space.md, paddingTop: space.md },
  locked: { pointerEvents: 'none' },
});
