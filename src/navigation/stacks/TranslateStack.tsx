import { createNativeStackNavigator } from '@react-navigation/native-stack';
import HistoryScreen from '../../screens/HistoryScreen';
import TranslateScreen from '../../screens/TranslateScreen';
import { phrasebookFlow } from '../flows/phrasebook';
import { useStackOptions } from '../stackOptions';

export type TranslateRoutes = {
  Translate: undefined;
  History: undefined;
  Phrasebook: undefined;
  FaceToFace: undefined;
};

const Stack = createNativeStackNavigator<TranslateRoutes>();

export default function TranslateStack() {
  return (
    <Stack.Navigator screenOptions={useStackOptions()}>
      <Stack.Screen name="Translate">
        {({ navigation }) => (
          <TranslateScreen
            onHistory={() => navigation.navigate('History')}
            onFaceToFace={() => navigation.navigate('FaceToFace')}
            onPhrasebook={() => navigation.navigate('Phrasebook')}
          />
        )}
      </Stack.Screen>
      <Stack.Screen name="History">
        {({ navigation }) => <HistoryScreen onBack={navigation.goBack} />}
      </Stack.Screen>
      {phrasebookFlow}
    </Stack.Navigator>
  );
}
