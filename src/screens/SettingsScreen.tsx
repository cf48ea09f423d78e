import ALargeSmall from 'lucide-react-native/icons/a-large-small';
import Archive from 'lucide-react-native/icons/archive';
import ArrowRightFromLine from 'lucide-react-native/icons/arrow-right-from-line';
import ArrowRightToLine from 'lucide-react-native/icons/arrow-right-to-line';
import Clock from 'lucide-react-native/icons/clock';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import Info from 'lucide-react-native/icons/info';
import Server from 'lucide-react-native/icons/server';
import Trash2 from 'lucide-react-native/icons/trash-2';
import User from 'lucide-react-native/icons/user';
import Volume2 from 'lucide-react-native/icons/volume-2';
import { View } from 'react-native';
import LanguageRow from '../components/common/LanguageRow';
import SpeechRateRow from '../components/settings/SpeechRateRow';
import {
  Caption,
  Group,
  Page,
  Row,
  Segments,
  ToggleRow,
  useSheets,
} from '../components/ui';
import { changeDefaults } from '../store/composer';
import { deleteAllData } from '../store/erase';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { changeSettings } from '../store/settings';
import type { Settings } from '../types/settings';

const APPEARANCES = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
] as const;

const DELETE_ALL = {
  title: 'Delete all data?',
  message:
    'History, favourites, cards, chats, passages and phrasebooks will be deleted from this phone for good. Your settings stay.',
  action: 'Delete everything',
  danger: true,
};

interface Props {
  onBack: () => void;
  onServer: () => void;
  onData: () => void;
  onAbout: () => void;
}

export default function SettingsScreen({
  onBack,
  onServer,
  onData,
  onAbout,
}: Props) {
  const dispatch = useAppDispatch();
  const sheets = useSheets();
  const settings = useAppSelector(state => state.settings);
  const set =
    <Name extends keyof Settings>(name: Name) =>
    (value: Settings[Name]) =>
      dispatch(changeSettings({ [name]: value }));
  const deleteAll = async () =>
    (await sheets.confirm(DELETE_ALL)) && dispatch(deleteAllData());

  return (
    <Page title="Settings" onBack={onBack}>
      <Group
        caption="My languages"
        footnote="The tutor, the reader and Scan follow these."
      >
        <LanguageRow
          glyph={User}
          title="I speak"
          selected={settings.nativeLang}
          onPick={set('nativeLang')}
        />
        <LanguageRow
          glyph={GraduationCap}
          title="I'm learning"
          selected={settings.learningLang}
          onPick={set('learningLang')}
        />
      </Group>
      <Group caption="Translating">
        <LanguageRow
          glyph={ArrowRightFromLine}
          title="Default source"
          canDetect
          selected={settings.defaultSource}
          onPick={defaultSource => dispatch(changeDefaults({ defaultSource }))}
        />
        <LanguageRow
          glyph={ArrowRightToLine}
          title="Default target"
          canDetect={false}
          selected={settings.defaultTarget}
          onPick={defaultTarget => dispatch(changeDefaults({ defaultTarget }))}
        />
        <ToggleRow
          glyph={ALargeSmall}
          label="Readings"
          description="Pinyin, romaji and more"
          value={settings.showReadings}
          onChange={set('showReadings')}
        />
        <ToggleRow
          glyph={Clock}
          label="History"
          description="Keep what you translate"
          value={settings.historyEnabled}
          onChange={set('historyEnabled')}
        />
      </Group>
      <Group caption="Speech">
        <SpeechRateRow
          rate={settings.speechRate}
          onChange={set('speechRate')}
        />
        <ToggleRow
          glyph={Volume2}
          label="Auto-speak"
          description="Read each result aloud"
          value={settings.autoSpeak}
          onChange={set('autoSpeak')}
        />
      </Group>
      <View>
        <Caption>Appearance</Caption>
        <Segments
          label="Appearance"
          options={APPEARANCES}
          value={settings.appearance}
          onChange={set('appearance')}
        />
      </View>
      <Group caption="Your data">
        <Row
          glyph={Server}
          label="Server"
          description="Address and access token"
          onPress={onServer}
        />
        <Row
          glyph={Archive}
          label="Backup and restore"
          description="Everything in one file"
          onPress={onData}
        />
        <Row
          glyph={Trash2}
          label="Delete all data"
          danger
          onPress={deleteAll}
        />
      </Group>
      <Group>
        <Row
          glyph={Info}
          label="About Wayword"
          description="Privacy and licences"
          onPress={onAbout}
        />
      </Group>
    </Page>
  );
}
