import { NotificationFeedbackType, notificationAsync, selectionAsync } from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { Appearance, AppState, BackHandler, Linking } from 'react-native';
import type { DeviceService, HapticKind } from '../services/device.ts';
import { watchFatalErrors } from './unhandled-errors.ts';

const HAPTIC_PLAYERS: Record<HapticKind, () => Promise<void>> = {
  success: () => notificationAsync(NotificationFeedbackType.Success),
  warning: () => notificationAsync(NotificationFeedbackType.Warning),
  selection: () => selectionAsync(),
};

let keepAwakeRequestCount = 0;

function ignoreError(): void {}

export const device: DeviceService = {
  playHaptic(kind) {
    HAPTIC_PLAYERS[kind]().catch(ignoreError);
  },

  setColorScheme: (scheme) => Appearance.setColorScheme(scheme === 'system' ? 'auto' : scheme),

  openAppSettings: () => Linking.openSettings(),

  keepScreenAwake() {
    // The screen stays on while any tag is active. Both calls reject when Android has destroyed
    // the activity, and then there is no screen to keep on.
    keepAwakeRequestCount += 1;
    const tag = `request-${keepAwakeRequestCount}`;
    activateKeepAwakeAsync(tag).catch(ignoreError);
    return () => {
      deactivateKeepAwake(tag).catch(ignoreError);
    };
  },

  watchForeground(onChange) {
    const subscription = AppState.addEventListener('change', (state) => {
      // iOS is `inactive` but still visible under a system prompt or the Control Center.
      if (state === 'active' || state === 'background') onChange(state === 'active');
    });
    return () => subscription.remove();
  },

  watchFatalErrors,

  watchBackButton(onPress) {
    const subscription = BackHandler.addEventListener('hardwareBackPress', onPress);
    return () => subscription.remove();
  },
};
