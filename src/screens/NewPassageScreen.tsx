import type { PassageRequest } from '@wayword/contract/api';
import { LEVELS } from '@wayword/contract/fields';
import { languageName } from '@wayword/contract/languages';
import { LIMITS } from '@wayword/contract/limits';
import Languages from 'lucide-react-native/icons/languages';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useMemo, useState } from 'react';
import { Keyboard } from 'react-native';
import LanguageRow from '../components/common/LanguageRow';
import ServerNotice from '../components/common/ServerNotice';
import PassageWriting from '../components/reading/PassageWriting';
import {
  AppText,
  Button,
  Field,
  Group,
  Page,
  Panel,
  Segments,
  ToggleRow,
} from '../components/ui';
import { useIsOnline } from '../hooks/useIsOnline';
import { useLimitedText } from '../hooks/useLimitedText';
import { useRecordsInView } from '../hooks/useRecordsInView';
import { useSetting } from '../hooks/useSetting';
import { LEVEL_NAMES } from '../reading/labels';
import { wordsToPractise } from '../reading/ownWords';
import { useAppSelector } from '../store/hooks';
import { selectLatestLevel } from '../store/passages';

const LEVEL_OPTIONS = LEVELS.map(value => ({ value, label: value }));

interface Props {
  onWritten: (passageId: string) => void;
  onBack: () => void;
}

export default function NewPassageScreen({ onWritten, onBack }: Props) {
  const isOnline = useIsOnline();
  const cards = useRecordsInView('cards');
  const [lang, setLang] = useState(useSetting('learningLang'));
  const [level, setLevel] = useState(useAppSelector(selectLatestLevel));
  const [topic, setTopic] = useLimitedText(LIMITS.topic);
  const [usesMyWords, setUsesMyWords] = useState(true);
  const [request, setRequest] = useState<PassageRequest>();
  const words = useMemo(
    () => wordsToPractise(cards, lang, new Date()),
    [cards, lang],
  );

  const write = () => {
    Keyboard.dismiss();
    setRequest({
      lang,
      level,
      topic: topic.trim() || undefined,
      words: usesMyWords ? words : [],
    });
  };

  return (
    <Page
      title="New passage"
      onBack={onBack}
      footer={
        request ? (
          <PassageWriting
            request={request}
            onWritten={onWritten}
            onRetry={write}
            onCancel={() => setRequest(undefined)}
          />
        ) : (
          <Button label="Write passage" disabled={!isOnline} onPress={write} />
        )
      }
    >
      <ServerNotice engine="tutor" />
      <Group>
        <LanguageRow
          glyph={Languages}
          title="Language"
          selected={lang}
          canDetect={false}
          onPick={setLang}
        />
      </Group>
      <Panel>
        <AppText variant="smallStrong" tone="secondary">
          Level
        </AppText>
        <Segments
          label="Level"
          options={LEVEL_OPTIONS}
          value={level}
          onChange={setLevel}
        />
        <AppText variant="small" tone="secondary">
          {LEVEL_NAMES[level]}
        </AppText>
      </Panel>
      <Panel>
        <Field
          label="Topic (optional)"
          placeholder="A day at the market"
          value={topic}
          onChangeText={setTopic}
        />
      </Panel>
      <Group footnote="The passage is written round your due and newest cards, and the reader marks them.">
        <ToggleRow
          glyph={Sparkles}
          label="Use my words"
          description={
            words.join(', ') ||
            `No ${languageName(lang)} words in your cards yet`
          }
          value={usesMyWords}
          onChange={setUsesMyWords}
        />
      </Group>
    </Page>
  );
}
