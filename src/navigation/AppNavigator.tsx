import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  StackActions,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { SourceCode } from '@wayword/contract/languages';
import { useMemo, useRef } from 'react';
import { SheetProvider } from '../components/ui';
import { LinksContext, type Links } from '../hooks/useLinks';
import LanguagePickerScreen from '../screens/LanguagePickerScreen';
import ShowScreen from '../screens/ShowScreen';
import { dark, useColors } from '../theme';
import { cardFlow } from './flows/cards';
import { chatFlow } from './flows/chat';
import { faceToFaceFlow } from './flows/faceToFace';
import { readingFlow } from './flows/reading';
import { settingsFlow } from './flows/settings';
import type { RootRoutes } from './routes';
import { useStackOptions } from './stackOptions';
import Tabs from './Tabs';

const Stack = createNativeStackNavigator<RootRoutes>();

/** The tabs, and above them the flows that any tab may open or that need the whole screen. */
export default function AppNavigator() {
  const root = useNavigationContainerRef<RootRoutes>();
  // Route params must be plain data, so the picker's callback waits here.
  const onLanguagePicked = useRef<(code: SourceCode) => void>(undefined);

  const links = useMemo((): Links => {
    const push = <Name extends keyof RootRoutes>(
      name: Name,
      params: RootRoutes[Name],
    ) => {
      // A double tap opens one screen.
      if (root.getCurrentRoute()?.name !== name) {
        root.dispatch(StackActions.push(name, params));
      }
    };
    return {
      pickLanguage({ onPick, ...params }) {
        onLanguagePicked.current = onPick as (code: SourceCode) => void;
        push('LanguagePicker', params);
      },
      editCard: card => push('CardEditor', { card }),
      askTutor: about => push('Chat', { about }),
      readText: (text, source) => push('OwnText', { text, source }),
      show: phrase => push('Show', { phrase }),
      openTranslate: () =>
        root.navigate(
          'Tabs',
          {
            screen: 'TranslateTab',
            params: { screen: 'Translate', pop: true },
          },
          { pop: true },
        ),
      openSettings: () => root.navigate('Settings'),
      openServerSettings: () => root.navigate('Server'),
    };
  }, [root]);

  return (
    <LinksContext value={links}>
      <SheetProvider>
        <NavigationContainer
          ref={root}
          theme={useColors() === dark ? DarkTheme : DefaultTheme}
          documentTitle={{ enabled: false }}
        >
          <Stack.Navigator screenOptions={useStackOptions()}>
            <Stack.Screen name="Tabs" component={Tabs} />
            <Stack.Screen name="LanguagePicker">
              {({ navigation, route }) => (
                <LanguagePickerScreen
                  {...route.params}
                  onBack={navigation.goBack}
                  onPick={code => {
                    if (navigation.isFocused()) {
                      navigation.goBack();
                      onLanguagePicked.current?.(code);
                    }
                  }}
                />
              )}
            </Stack.Screen>
            <Stack.Screen name="Show">
              {({ navigation, route }) => (
                <ShowScreen {...route.params} onBack={navigation.goBack} />
              )}
            </Stack.Screen>
            {cardFlow}
            {chatFlow}
            {faceToFaceFlow}
            {readingFlow}
            {settingsFlow}
          </Stack.Navigator>
        </NavigationContainer>
      </SheetProvider>
    </LinksContext>
  );
}
