import { createNativeStackNavigator } from '@react-navigation/native-stack';
import FaceToFaceScreen from '../../screens/FaceToFaceScreen';

const Stack = createNativeStackNavigator<{ FaceToFace: undefined }>();

export const faceToFaceFlow = (
  <Stack.Screen name="FaceToFace">
    {({ navigation }) => <FaceToFaceScreen onBack={navigation.goBack} />}
  </Stack.Screen>
);
