import { createNativeStackNavigator } from '@react-navigation/native-stack';
import PracticeScreen from '../../screens/PracticeScreen';
import { passageFlow } from '../flows/passages';
import { useStackOptions } from '../stackOptions';

type PracticeRoutes = {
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
      {passageFlow}
    </Stack.Navigator>
  );
}
