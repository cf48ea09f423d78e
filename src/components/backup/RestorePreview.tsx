import { format } from 'date-fns/format';
import FileText from 'lucide-react-native/icons/file-text';
import { memo, useState } from 'react';
import type { Backup } from '../../backup/backupFile';
import { restore } from '../../store/backup';
import type { OpenedFile } from '../../store/files';
import { useAppDispatch } from '../../store/hooks';
import { Button, Group, Page, RowContent, ToggleRow } from '../ui';
import RecordCounts from './RecordCounts';

interface Props {
  file: OpenedFile<Backup>;
  onClose: () => void;
}

/** What a backup holds, until the user agrees to restore it. */
export default memo(function RestorePreview({ file, onClose }: Props) {
  const dispatch = useAppDispatch();
  const backup = file.content;
  const [withSettings, setWithSettings] = useState(true);
  const [isRestoring, setIsRestoring] = useState(false);
  const start = async () => {
    setIsRestoring(true);
    if (await dispatch(restore(backup, withSettings))) {
      onClose();
    }
    setIsRestoring(false);
  };

  return (
    <Page
      title="Restore"
      onBack={onClose}
      footer={<Button label="Restore" busy={isRestoring} onPress={start} />}
    >
      <RecordCounts
        caption="In this backup"
        countOf={kind => backup.records[kind]?.length}
      />
      <Group footnote="This is merged with what is on the phone. Nothing is deleted, and each card keeps its latest progress.">
        <RowContent
          glyph={FileText}
          label={file.name}
          description={`Made ${format(backup.createdAt, "d MMMM yyyy 'at' HH:mm")}`}
        />
        <ToggleRow
          label="Restore settings too"
          description="Your server and its token stay as they are"
          value={withSettings}
          onChange={setWithSettings}
        />
      </Group>
    </Page>
  );
});
