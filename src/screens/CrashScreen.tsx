import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { FallbackProps } from 'react-error-boundary';
import { AppText, Page, StateView } from '../components/ui';

export default function CrashScreen({
  error,
  resetErrorBoundary,
}: FallbackProps) {
  return (
    <Page title="Wayword">
      <StateView
        glyph={TriangleAlert}
        tone="danger"
        message="Something went wrong on this screen. What you saved is safe."
        action={{ label: 'Start again', onPress: resetErrorBoundary }}
      />
      <AppText variant="small" tone="secondary" centred selectable>
        {String(error)}
      </AppText>
    </Page>
  );
}
