import { createNativeStackNavigator } from '@react-navigation/native-stack';
import CardEditorScreen from '../../screens/CardEditorScreen';
import ImportScreen from '../../screens/ImportScreen';
import QuizScreen from '../../screens/QuizScreen';
import StudyScreen from '../../screens/StudyScreen';
import type { RootRoutes } from '../routes';

export type CardRoutes = Pick<RootRoutes, 'CardEditor'> & {
  Study: undefined;
  Quiz: { deckId: string | undefined };
  Import: undefined;
};

const Stack = createNativeStackNavigator<CardRoutes>();

export const cardFlow = (
  <Stack.Group>
    <Stack.Screen name="CardEditor">
      {({ navigation, route }) => (
        <CardEditorScreen {...route.params} onBack={navigation.goBack} />
      )}
    </Stack.Screen>
    <Stack.Screen name="Study">
      {({ navigation }) => <StudyScreen onBack={navigation.goBack} />}
    </Stack.Screen>
    <Stack.Screen name="Quiz">
      {({ navigation, route }) => (
        <QuizScreen {...route.params} onBack={navigation.goBack} />
      )}
    </Stack.Screen>
    <Stack.Screen name="Import">
      {({ navigation }) => (
        <ImportScreen
          // An import that ends after the user has left must not close another screen.
          onBack={() => navigation.isFocused() && navigation.goBack()}
        />
      )}
    </Stack.Screen>
  </Stack.Group>
);
