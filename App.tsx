import { useEffect, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { AppState } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import PaletteProvider from './src/components/common/PaletteProvider';
import { ServicesContext } from './src/hooks/useServices';
import AppNavigator from './src/navigation/AppNavigator';
import CrashScreen from './src/screens/CrashScreen';
import type { Services } from './src/services/types';
import { createStore } from './src/store/createStore';
import { useAppDispatch, useAppSelector } from './src/store/hooks';
import { foregroundChanged, startApp } from './src/store/lifecycle';

interface Props {
  services: Services;
}

function RunningApp() {
  const dispatch = useAppDispatch();
  const isStarted = useAppSelector(state => state.status.isStarted);

  useEffect(() => dispatch(startApp()), [dispatch]);
  useEffect(() => {
    // iOS is "inactive" under its own permission prompts, which is not leaving.
    const subscription = AppState.addEventListener('change', state =>
      dispatch(foregroundChanged(state !== 'background')),
    );
    return () => subscription.remove();
  }, [dispatch]);

  return (
    <ErrorBoundary FallbackComponent={CrashScreen}>
      {isStarted && <AppNavigator />}
    </ErrorBoundary>
  );
}

export default function App({ services }: Props) {
  const [store] = useState(() => createStore(services));
  return (
    <ServicesContext value={services}>
      <Provider store={store}>
        <GestureHandlerRootView>
          <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <PaletteProvider>
              <RunningApp />
            </PaletteProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </Provider>
    </ServicesContext>
  );
}
