import { useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import Lifecycle from './src/components/common/Lifecycle';
import PaletteProvider from './src/components/common/PaletteProvider';
import { ServicesContext } from './src/hooks/useServices';
import AppNavigator from './src/navigation/AppNavigator';
import CrashScreen from './src/screens/CrashScreen';
import type { Services } from './src/services/types';
import { createStore } from './src/store/createStore';

interface Props {
  services: Services;
}

export default function App({ services }: Props) {
  const [store] = useState(() => createStore(services));
  return (
    <ServicesContext value={services}>
      <Provider store={store}>
        <GestureHandlerRootView>
          <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <PaletteProvider>
              <Lifecycle>
                <ErrorBoundary FallbackComponent={CrashScreen}>
                  <AppNavigator />
                </ErrorBoundary>
              </Lifecycle>
            </PaletteProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </Provider>
    </ServicesContext>
  );
}
