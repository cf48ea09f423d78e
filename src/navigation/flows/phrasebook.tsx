import { createNativeStackNavigator } from '@react-navigation/native-stack';
import PhrasebookScreen from '../../screens/PhrasebookScreen';
import PhraseScreen from '../../screens/PhraseScreen';
import type { SavedPhrase } from '../../types/phrasebook';

const Stack = createNativeStackNavigator<{
  Phrasebook: undefined;
  Phrase: { phrase: SavedPhrase };
}>();

export const phrasebookFlow = (
  <Stack.Group>
    <Stack.Screen name="Phrasebook">
      {({ navigation }) => (
        <PhrasebookScreen
          onPhrase={phrase => navigation.navigate('Phrase', { phrase })}
          onBack={navigation.goBack}
        />
      )}
    </Stack.Screen>
    <Stack.Screen name="Phrase">
      {({ navigation, route }) => (
        <PhraseScreen {...route.params} onBack={navigation.goBack} />
      )}
    </Stack.Screen>
  </Stack.Group>
);
