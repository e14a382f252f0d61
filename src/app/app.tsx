import { useFonts } from 'expo-font';
import { useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';

import { ErrorBoundary } from './error-boundary';
import { FailureScreen } from './failure-screen';
import { RunningApp } from './running-app';
import { useStartup } from './use-startup';
import { ServicesContext } from '../common/services-context';
import type { DatabaseFiles } from '../db/open-database';
import type { Services } from '../services/services';
import { FONT_ASSETS } from '../ui/font-assets';

export interface AppProps {
  services: Services;
  databaseFiles: DatabaseFiles;
}

function AppContent(props: AppProps) {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const { startup, restart, continueWithRecoveryFile } = useStartup(props);
  const isReady = startup !== null && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    if (isReady) props.services.device.hideSplashScreen();
  }, [isReady, props.services]);

  if (!isReady) return null;
  if ('failure' in startup) {
    return (
      <FailureScreen
        failure={startup.failure}
        onRetry={restart}
        onContinue={continueWithRecoveryFile}
      />
    );
  }
  return (
    <ErrorBoundary fallback={<FailureScreen failure="crash" onRetry={restart} />}>
      <Provider store={startup.store}>
        <RunningApp />
      </Provider>
    </ErrorBoundary>
  );
}

/** The whole app. The entry points and the tests differ only in what they pass in. */
export function App(props: AppProps) {
  return (
    <GestureHandlerRootView style={{ flex: 1 }}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ServicesContext value={props.services}>
          <AppContent {...props} />
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
