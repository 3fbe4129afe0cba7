import { useCallback, useEffect, useState, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useAsyncValue } from './hooks/use-async-value.ts';
import { useSettings } from './hooks/use-settings.ts';
import { launchApp } from './launch.ts';
import { Navigator } from './navigation/Navigator.tsx';
import { LaunchFailureScreen } from './screens/launch/LaunchFailureScreen.tsx';
import { ServicesContext, useServices } from './services/context.ts';
import type { Services } from './services/services.ts';
import { AppContext } from './state/app-context.ts';
import { useAreFontsSettled } from './ui/fonts.ts';
import { ThemeProvider } from './ui/ThemeProvider.tsx';

interface AppProps {
  services: Services;
  /** Called when the first screen can be shown, so that the splash screen can go. */
  onReady?: () => void;
}

function ThemedApp(): ReactNode {
  const { device } = useServices();
  const { theme } = useSettings();
  useEffect(() => device.setColorScheme(theme), [device, theme]);
  return (
    <ThemeProvider theme={theme}>
      <Navigator />
    </ThemeProvider>
  );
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
  if (context === undefined) {
    return (
      <ThemeProvider theme="system">
        <LaunchFailureScreen error={error} onRetry={onRetry} />
      </ThemeProvider>
    );
  }
  return (
    <AppContext value={context}>
      <ThemedApp />
    </AppContext>
  );
}

export function App({ services, onReady }: AppProps): ReactNode {
  const [attemptCount, setAttemptCount] = useState(0);
  return (
    <ServicesContext value={services}>
      <GestureHandlerRootView style={{ flex: 1 }}>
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
