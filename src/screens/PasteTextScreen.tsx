import { AUTO, type SourceCode } from '@wayword/contract/languages';
import { LIMITS } from '@wayword/contract/limits';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import Languages from 'lucide-react-native/icons/languages';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import Counter from '../components/common/Counter';
import LanguageRow from '../components/common/LanguageRow';
import { Button, Field, Group, Page, Panel } from '../components/ui';
import { useDiscardGuard } from '../hooks/useDiscardGuard';
import { useLimitedText } from '../hooks/useLimitedText';
import { useLinks } from '../hooks/useLinks';
import { readClipboard } from '../store/clipboard';
import { useAppDispatch } from '../store/hooks';

interface Props {
  onBack: () => void;
}

export default function PasteTextScreen({ onBack }: Props) {
  const dispatch = useAppDispatch();
  const { readText } = useLinks();
  const [source, setSource] = useState<SourceCode>(AUTO);
  const [text, setText] = useLimitedText(LIMITS.text);
  const [opened, setOpened] = useState('');
  useDiscardGuard(!!text.trim() && text !== opened);

  const paste = async () =>
    setText(`${text} ${await dispatch(readClipboard())}`.trim());
  const open = () => {
    setOpened(text);
    readText(text.trim(), source);
  };

  return (
    <Page
      title="My text"
      onBack={onBack}
      footer={
        <Button label="Open in reader" disabled={!text.trim()} onPress={open} />
      }
    >
      <Panel>
        <Field
          multiline
          label="Text to read"
          placeholder="An article, a message or a song"
          value={text}
          onChangeText={setText}
          style={styles.text}
        />
        <Counter length={text.length} max={LIMITS.text} />
        <Button
          kind="neutral"
          glyph={ClipboardPaste}
          label="Paste"
          onPress={paste}
        />
      </Panel>
      <Group>
        <LanguageRow
          glyph={Languages}
          title="Language"
          selected={source}
          canDetect
          onPick={setSource}
        />
      </Group>
    </Page>
  );
}

const styles = StyleSheet.create({
  text: { minHeight: 180, maxHeight: 280 },
});
