import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import { useState } from 'react';
import { backupFormat, type Backup } from '../backup/backupFile';
import RecordCounts from '../components/backup/RecordCounts';
import RestorePreview from '../components/backup/RestorePreview';
import { Group, Notice, Page, Row, Spinner } from '../components/ui';
import { useOpenedFile } from '../hooks/useOpenedFile';
import { backUp } from '../store/backup';
import { openFile } from '../store/files';
import { useAppDispatch, useAppSelector } from '../store/hooks';

interface Props {
  onBack: () => void;
}

export default function DataScreen({ onBack }: Props) {
  const dispatch = useAppDispatch();
  const records = useAppSelector(state => state.records);
  const { file, refusal, isOpening, open, close } = useOpenedFile<Backup>();
  const [isSaving, setIsSaving] = useState(false);
  const isIdle = !isSaving && !isOpening;
  const save = async () => {
    setIsSaving(true);
    await dispatch(backUp());
    setIsSaving(false);
  };

  return file ? (
    <RestorePreview file={file} onClose={close} />
  ) : (
    <Page title="Backup and restore" onBack={onBack}>
      {refusal && <Notice tone="danger" message={refusal} />}
      <RecordCounts
        caption="On this phone"
        countOf={kind => records[kind]?.size}
      />
      <Group
        caption="Your backup file"
        footnote="Wayword has no account and stays out of cloud backups, so this file is how you move to a new phone. Anyone who has it can read it. It never holds your access token."
      >
        <Row
          glyph={Archive}
          label="Back up everything"
          description="All of this, with your settings"
          onPress={() => isIdle && save()}
        >
          {isSaving ? <Spinner /> : undefined}
        </Row>
        <Row
          glyph={ArchiveRestore}
          label="Restore a backup"
          description="Adds to what is here"
          onPress={() => isIdle && open(openFile(backupFormat))}
        >
          {isOpening ? <Spinner /> : undefined}
        </Row>
      </Group>
    </Page>
  );
}
