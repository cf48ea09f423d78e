import { createNativeStackNavigator } from '@react-navigation/native-stack';
import ChatsScreen from '../../screens/ChatsScreen';
import type { ChatRoutes } from '../flows/chat';
import { useStackOptions } from '../stackOptions';

const Stack = createNativeStackNavigator<ChatRoutes & { Chats: undefined }>();

export default function TutorStack() {
  return (
    <Stack.Navigator screenOptions={useStackOptions()}>
      <Stack.Screen name="Chats">
        {({ navigation }) => (
          <ChatsScreen
            onChat={conversationId =>
              navigation.navigate('Chat', { conversationId })
            }
            onNewChat={starter => navigation.navigate('Chat', { starter })}
          />
        )}
      </Stack.Screen>
    </Stack.Navigator>
  );
}
