import { createNativeStackNavigator } from '@react-navigation/native-stack';
import SavedScreen from '../../screens/SavedScreen';
import { useStackOptions } from '../stackOptions';

const Stack = createNativeStackNavigator<{ Saved: undefined }>();

export default function SavedStack() {
  return (
    <Stack.Navigator screenOptions={useStackOptions()}>
      <Stack.Screen name="Saved" component={SavedScreen} />
    </Stack.Navigator>
  );
}
