import { cardFileFormat, type CardFile } from '../cards/files/cardFile';
import ImportPreview from '../components/cards/ImportPreview';
import ImportSources from '../components/cards/ImportSources';
import { Button, ButtonRow, Notice, Page } from '../components/ui';
import { useOpenedFile } from '../hooks/useOpenedFile';
import { useUsualPair } from '../hooks/useUsualPair';
import { openClipboard, openFile } from '../store/files';
import { useAppSelector } from '../store/hooks';
import { selectIsLoaded } from '../store/records';

interface Props {
  onBack: () => void;
}

export default function ImportScreen({ onBack }: Props) {
  const { file, refusal, isOpening, open, close } = useOpenedFile<CardFile>();
  const format = cardFileFormat(useUsualPair());
  // The preview can't tell duplicates without them.
  const hasCards = useAppSelector(state => selectIsLoaded(state, 'cards'));
  const isBusy = isOpening || !hasCards;

  return file ? (
    <ImportPreview file={file} onOtherFile={close} onBack={onBack} />
  ) : (
    <Page
      title="Import cards"
      onBack={onBack}
      footer={
        <ButtonRow>
          <Button
            kind="neutral"
            label="Paste"
            disabled={isBusy}
            onPress={() => open(openClipboard(format))}
          />
          <Button
            label="Choose a file"
            busy={isBusy}
            onPress={() => open(openFile(format))}
          />
        </ButtonRow>
      }
    >
      {refusal && <Notice tone="danger" message={refusal} />}
      <ImportSources />
    </Page>
  );
}
