import { StackActions } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { SourceCode } from '@wayword/contract/languages';
import NewPassageScreen from '../../screens/NewPassageScreen';
import OwnTextScreen from '../../screens/OwnTextScreen';
import PassageScreen from '../../screens/PassageScreen';
import PasteTextScreen from '../../screens/PasteTextScreen';
import QuestionsScreen from '../../screens/QuestionsScreen';

export type ReadingRoutes = {
  NewPassage: undefined;
  Passage: { passageId: string };
  Questions: { passageId: string };
  PasteText: undefined;
  OwnText: { text: string; source: SourceCode };
};

const Stack = createNativeStackNavigator<ReadingRoutes>();

export const readingFlow = (
  <Stack.Group>
    <Stack.Screen name="NewPassage">
      {({ navigation }) => (
        <NewPassageScreen
          onWritten={passageId =>
            // With no target this would replace the top screen, which may be the language picker.
            navigation.dispatch({
              ...StackActions.replace('Passage', { passageId }),
              target: navigation.getState().key,
            })
          }
          onBack={navigation.goBack}
        />
      )}
    </Stack.Screen>
    <Stack.Screen name="Passage">
      {({ navigation, route }) => (
        <PassageScreen
          {...route.params}
          onQuestions={() => navigation.navigate('Questions', route.params)}
          onBack={navigation.goBack}
        />
      )}
    </Stack.Screen>
    <Stack.Screen name="Questions">
      {({ navigation, route }) => (
        <QuestionsScreen {...route.params} onBack={navigation.goBack} />
      )}
    </Stack.Screen>
    <Stack.Screen name="PasteText">
      {({ navigation }) => <PasteTextScreen onBack={navigation.goBack} />}
    </Stack.Screen>
    <Stack.Screen name="OwnText">
      {({ navigation, route }) => (
        <OwnTextScreen {...route.params} onBack={navigation.goBack} />
      )}
    </Stack.Screen>
  </Stack.Group>
);
