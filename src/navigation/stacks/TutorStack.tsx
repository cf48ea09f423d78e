import { createNativeStackNavigator } from '@react-navigation/native-stack';
import ChatsScreen from '../../screens/ChatsScreen';
import { useStackOptions } from '../stackOptions';

const Stack = createNativeStackNavigator<{ Chats: undefined }>();

export default function TutorStack() {
  return (
    <Stack.Navigator screenOptions={useStackOptions()}>
      <Stack.Screen name="Chats" component={ChatsScreen} />
    </Stack.Navigator>
  );
}
