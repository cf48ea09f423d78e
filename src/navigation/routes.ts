import type { NavigatorScreenParams } from '@react-navigation/native';
import type { SourceCode } from '@wayword/contract/languages';
import type { CardContent } from '../types/card';
import type { Phrase } from '../types/translation';
import type { ChatRoutes } from './flows/chat';
import type { ReadingRoutes } from './flows/reading';
import type { SettingsRoutes } from './flows/settings';
import type { TabRoutes } from './Tabs';

/** The root stack's routes that are opened from outside their own flow. */
export type RootRoutes = ChatRoutes &
  ReadingRoutes &
  SettingsRoutes & {
    Tabs: NavigatorScreenParams<TabRoutes>;
    LanguagePicker: {
      title: string;
      selected: SourceCode;
      canDetect?: boolean;
    };
    Show: { phrase: Phrase };
    CardEditor: { card: CardContent & { id?: string } };
  };
