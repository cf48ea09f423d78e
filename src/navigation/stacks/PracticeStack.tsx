import { createNativeStackNavigator } from '@react-navigation/native-stack';
import PracticeScreen from '../../screens/PracticeScreen';
import { useStackOptions } from '../stackOptions';

const Stack = createNativeStackNavigator<{ Practice: undefined }>();

export default function PracticeStack() {
  return (
    <Stack.Navigator screenOptions={useStackOptions()}>
      <Stack.Screen name="Practice" component={PracticeScreen} />
    </Stack.Navigator>
  );
}
