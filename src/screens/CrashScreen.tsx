import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { FallbackProps } from 'react-error-boundary';
import { SafeAreaView } from 'react-native-safe-area-context';
import { AppText, StateView } from '../components/ui';
import { space, themedStyles } from '../theme';

export default function CrashScreen({
  error,
  resetErrorBoundary,
}: FallbackProps) {
  return (
    <SafeAreaView style={useStyles().screen}>
      <StateView
        glyph={TriangleAlert}
        tone="danger"
        message="Something went wrong on this screen. What you saved is safe."
        action={{ label: 'Start again', onPress: resetErrorBoundary }}
      />
      <AppText
        variant="small"
        tone="secondary"
        centred
        selectable
        numberOfLines={4}
      >
        {String(error)}
      </AppText>
    </SafeAreaView>
  );
}

const useStyles = themedStyles(colors => ({
  screen: { flex: 1, padding: space.lg, backgroundColor: colors.ground },
}));
