import { getFailure } from '@offline-mapper/core/model/errors.ts';
import { useCallback, useEffect, useState, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useAsyncValue } from './hooks/use-async-value.ts';
import { useSettings } from './hooks/use-settings.ts';
import { launchApp } from './launch.ts';
import { Navigator } from './navigation/Navigator.tsx';
import { LaunchFailureScreen } from './screens/launch/LaunchFailureScreen.tsx';
import { useDailySnapshot } from './screens/launch/use-daily-snapshot.ts';
import { useInterruptedEdit } from './screens/launch/use-interrupted-edit.ts';
import { DamagedDataScreen } from './screens/recovery/DamagedDataScreen.tsx';
import { DamageGuard } from './screens/recovery/DamageGuard.tsx';
import { ServicesContext, useServices } from './services/context.ts';
import type { Services } from './services/services.ts';
import { AppContext } from './state/app-context.ts';
import type { ToastContent } from './state/toast-store.ts';
import { useAreFontsSettled } from './ui/fonts.ts';
import { ThemeProvider } from './ui/ThemeProvider.tsx';

interface AppProps {
  services: Services;
  /** Called when the first screen can be shown, so that the splash screen can go. */
  onReady?: () => void;
}

interface LauncherProps extends AppProps {
  /** Shown once the app has launched. */
  toast: ToastContent | undefined;
  onRelaunch: (toast?: ToastContent) => void;
}

function ThemedApp({ onRelaunch }: Pick<LauncherProps, 'onRelaunch'>): ReactNode {
  const { device } = useServices();
  const { theme } = useSettings();
  useEffect(() => device.setColorScheme(theme), [device, theme]);
  useDailySnapshot();
  useInterruptedEdit();
  return (
    <ThemeProvider theme={theme}>
      <DamageGuard onRestored={onRelaunch}>
        <Navigator />
      </DamageGuard>
    </ThemeProvider>
  );
}

function Launcher({ services, onReady, toast, onRelaunch }: LauncherProps): ReactNode {
  const areFontsSettled = useAreFontsSettled();
  const { value: context, error } = useAsyncValue(
    useCallback(() => launchApp(services), [services]),
  );
  const isReady = areFontsSettled && (context !== undefined || error !== null);

  useEffect(() => {
    if (isReady) onReady?.();
  }, [isReady, onReady]);

  useEffect(() => {
    if (toast) context?.toastStore.getState().showToast(toast);
  }, [context, toast]);

  if (!isReady) return null;
  if (context === undefined) {
    return (
      <ThemeProvider theme="system">
        {getFailure(error)?.code === 'databaseDamaged' ? (
          <DamagedDataScreen
            storage={null}
            onRestored={onRelaunch}
            onDecline={() => onRelaunch()}
          />
        ) : (
          <LaunchFailureScreen error={error} onRetry={() => onRelaunch()} />
        )}
      </ThemeProvider>
    );
  }
  return (
    <AppContext value={context}>
      <ThemedApp onRelaunch={onRelaunch} />
    </AppContext>
  );
}

export function App({ services, onReady }: AppProps): ReactNode {
  const [launch, setLaunch] = useState<{ index: number; toast?: ToastContent }>({ index: 0 });
  return (
    <ServicesContext value={services}>
      <GestureHandlerRootView style={{ flex: 1 }}>
        <Launcher
          key={launch.index}
          services={services}
          onReady={onReady}
          toast={launch.toast}
          onRelaunch={(toast) => setLaunch({ index: launch.index + 1, toast })}
        />
      </GestureHandlerRootView>
    </ServicesContext>
  );
}
