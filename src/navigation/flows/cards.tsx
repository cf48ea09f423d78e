import { createNativeStackNavigator } from '@react-navigation/native-stack';
import CardEditorScreen from '../../screens/CardEditorScreen';
import type { RootRoutes } from '../routes';

const Stack = createNativeStackNavigator<RootRoutes>();

export const cardFlow = (
  <Stack.Group>
    <Stack.Screen name="CardEditor">
      {({ navigation, route }) => (
        <CardEditorScreen {...route.params} onBack={navigation.goBack} />
      )}
    </Stack.Screen>
  </Stack.Group>
);
