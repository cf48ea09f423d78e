import { createNativeStackNavigator } from '@react-navigation/native-stack';
import CardsScreen from '../../screens/CardsScreen';
import PracticeScreen from '../../screens/PracticeScreen';
import type { CardRoutes } from '../flows/cards';
import { passageFlow } from '../flows/passages';
import { useStackOptions } from '../stackOptions';

type PracticeRoutes = CardRoutes & {
  Practice: undefined;
  Cards: undefined;
  Passages: undefined;
};

const Stack = createNativeStackNavigator<PracticeRoutes>();

export default function PracticeStack() {
  return (
    <Stack.Navigator screenOptions={useStackOptions()}>
      <Stack.Screen name="Practice">
        {({ navigation }) => (
          <PracticeScreen
            onCards={() => navigation.navigate('Cards')}
            onPassages={() => navigation.navigate('Passages')}
          />
        )}
      </Stack.Screen>
      <Stack.Screen name="Cards">
        {({ navigation }) => (
          <CardsScreen
            onBack={navigation.goBack}
            onStudy={() => navigation.navigate('Study')}
            onQuiz={deckId => navigation.navigate('Quiz', { deckId })}
            onImport={() => navigation.navigate('Import')}
          />
        )}
      </Stack.Screen>
      {passageFlow}
    </Stack.Navigator>
  );
}
