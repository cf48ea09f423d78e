import { createNativeStackNavigator } from '@react-navigation/native-stack';
import ScanScreen from '../../screens/ScanScreen';
import { useStackOptions } from '../stackOptions';

const Stack = createNativeStackNavigator<{ Scan: undefined }>();

export default function ScanStack() {
  return (
    <Stack.Navigator screenOptions={useStackOptions()}>
      <Stack.Screen name="Scan" component={ScanScreen} />
    </Stack.Navigator>
  );
}
