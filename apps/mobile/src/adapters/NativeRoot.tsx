import * as SplashScreen from 'expo-splash-screen';
import type { ReactElement } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { App } from '../App.tsx';
import type { Services } from '../services/services.ts';

function hideSplashScreen(): void {
  SplashScreen.hide();
}

export function NativeRoot({ services }: { services: Services }): ReactElement {
  // The splash screen hides itself when the first view mounts, so an effect would be too late, and
  // module scope also runs without a UI. The call only sets a flag.
  void SplashScreen.preventAutoHideAsync();

  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <App services={services} onReady={hideSplashScreen} />
    </SafeAreaProvider>
  );
}
