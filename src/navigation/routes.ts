import type { NavigatorScreenParams } from '@react-navigation/native';
import type { SourceCode } from '@wayword/contract/languages';
import type { CardContent } from '../types/card';
import type { Phrase } from '../types/translation';
import type { SettingsRoutes } from './flows/settings';
import type { TabRoutes } from './Tabs';

/** The root stack's routes that are opened from outside their own flow. */
export type RootRoutes = SettingsRoutes & {
  Tabs: NavigatorScreenParams<TabRoutes>;
  LanguagePicker: { title: string; selected: SourceCode; canDetect?: boolean };
  Show: { phrase: Phrase };
  CardEditor: { card: CardContent & { id?: string } };
  Chat: { about: string };
  OwnText: { text: string; source: SourceCode };
};
