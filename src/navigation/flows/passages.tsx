import { createNativeStackNavigator } from '@react-navigation/native-stack';
import PassagesScreen from '../../screens/PassagesScreen';
import type { ReadingRoutes } from './reading';

const Stack = createNativeStackNavigator<
  ReadingRoutes & { Passages: undefined }
>();

export const passageFlow = (
  <Stack.Screen name="Passages">
    {({ navigation }) => (
      <PassagesScreen
        onPassage={passageId => navigation.navigate('Passage', { passageId })}
        onNewPassage={() => navigation.navigate('NewPassage')}
        onOwnText={() => navigation.navigate('PasteText')}
        onBack={navigation.goBack}
      />
    )}
  </Stack.Screen>
);
