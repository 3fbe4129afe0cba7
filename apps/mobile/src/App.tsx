import { StatusBar } from 'expo-status-bar';
import { useCallback, useEffect, useState, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useAsyncValue } from './hooks/use-async-value.ts';
import { launchApp } from './launch.ts';
import { Navigator } from './navigation/Navigator.tsx';
import { LaunchFailureScreen } from './screens/launch/LaunchFailureScreen.tsx';
import { ServicesContext } from './services/context.ts';
import type { Services } from './services/services.ts';
import { AppContext } from './state/app-context.ts';
import { useAreFontsSettled } from './ui/fonts.ts';
import { useColors } from './ui/theme.ts';

interface AppProps {
  services: Services;
  /** Called when the first screen can be shown, so that the splash screen can go. */
  onReady?: () => void;
}

function Launcher({ services, onReady, onRetry }: AppProps & { onRetry: () => void }): ReactNode {
  const areFontsSettled = useAreFontsSettled();
  const { value: context, error } = useAsyncValue(
    useCallback(() => launchApp(services), [services]),
  );
  const isReady = areFontsSettled && (context !== undefined || error !== null);

  useEffect(() => {
    if (isReady) onReady?.();
  }, [isReady, onReady]);

  if (!isReady) return null;
  if (context === undefined) return <LaunchFailureScreen error={error} onRetry={onRetry} />;
  return (
    <AppContext value={context}>
      <Navigator />
    </AppContext>
  );
}

export function App({ services, onReady }: AppProps): ReactNode {
  const [attemptCount, setAttemptCount] = useState(0);
  return (
    <ServicesContext value={services}>
      <GestureHandlerRootView style={{ flex: 1, backgroundColor: useColors().background }}>
        <StatusBar style="auto" />
        <Launcher
          key={attemptCount}
          services={services}
          onReady={onReady}
          onRetry={() => setAttemptCount(attemptCount + 1)}
        />
      </GestureHandlerRootView>
    </ServicesContext>
  );
}
