import type { Unsubscribe } from './subscription.ts';

export type HapticKind = 'success' | 'warning' | 'selection';

export type ColorScheme = 'system' | 'light' | 'dark';

export interface DeviceService {
  /** Never fails: a device without haptics ignores the call. */
  playHaptic(kind: HapticKind): void;
  /** Sets the appearance of the system's dialogs and keyboard in this app, until it exits. */
  setColorScheme(scheme: ColorScheme): void;
  /** Opens this app's page in the system settings. */
  openAppSettings(): Promise<void>;
  /** Keeps the screen on until the returned function is called. */
  keepScreenAwake(): Unsubscribe;
  /** Reports when the app enters or leaves the foreground. */
  watchForeground(onChange: (isForeground: boolean) => void): Unsubscribe;
  /** Receives each uncaught error that would end the process, which then keeps running. */
  watchFatalErrors(onError: (error: unknown) => void): Unsubscribe;
  /** Handles Android's back button. The newest handler runs first; true consumes the press. */
  watchBackButton(onPress: () => boolean): Unsubscribe;
}

/** Shows the system's calendar while mounted. Dates are `YYYY-MM-DD`, without a time zone. */
export interface DatePickerProps {
  initialDate: string;
  onSelect: (date: string) => void;
  onDismiss: () => void;
}
