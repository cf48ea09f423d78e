import { createNativeStackNavigator } from '@react-navigation/native-stack';
import ConversationScreen from '../../screens/ConversationScreen';

export type ChatRoutes = {
  Chat: { conversationId?: string; about?: string; starter?: string };
};

const Stack = createNativeStackNavigator<ChatRoutes>();

export const chatFlow = (
  <Stack.Screen name="Chat">
    {({ navigation, route }) => (
      <ConversationScreen {...route.params} onBack={navigation.goBack} />
    )}
  </Stack.Screen>
);
