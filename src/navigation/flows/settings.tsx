import { createNativeStackNavigator } from '@react-navigation/native-stack';
import AboutScreen from '../../screens/AboutScreen';
import DataScreen from '../../screens/DataScreen';
import LicencesScreen from '../../screens/LicencesScreen';
import ServerScreen from '../../screens/ServerScreen';
import SettingsScreen from '../../screens/SettingsScreen';

export type SettingsRoutes = {
  Settings: undefined;
  Server: undefined;
  Data: undefined;
  About: undefined;
  Licences: undefined;
};

const Stack = createNativeStackNavigator<SettingsRoutes>();

export const settingsFlow = (
  <Stack.Group>
    <Stack.Screen name="Settings">
      {({ navigation }) => (
        <SettingsScreen
          onBack={navigation.goBack}
          onServer={() => navigation.navigate('Server')}
          onData={() => navigation.navigate('Data')}
          onAbout={() => navigation.navigate('About')}
        />
      )}
    </Stack.Screen>
    <Stack.Screen name="Server">
      {({ navigation }) => <ServerScreen onBack={navigation.goBack} />}
    </Stack.Screen>
    <Stack.Screen name="Data">
      {({ navigation }) => <DataScreen onBack={navigation.goBack} />}
    </Stack.Screen>
    <Stack.Screen name="About">
      {({ navigation }) => (
        <AboutScreen
          onBack={navigation.goBack}
          onLicences={() => navigation.navigate('Licences')}
        />
      )}
    </Stack.Screen>
    <Stack.Screen name="Licences">
      {({ navigation }) => <LicencesScreen onBack={navigation.goBack} />}
    </Stack.Screen>
  </Stack.Group>
);
