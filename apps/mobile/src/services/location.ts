import type { Fix } from '@offline-mapper/core/model/fix.ts';
import type { Unsubscribe } from './subscription.ts';

export type LocationAccess =
  | 'granted'
  /** The system has not asked the user yet. */
  | 'undetermined'
  | 'denied'
  /** The user allowed only an approximate position. */
  | 'approximate'
  /** Location is switched off for the whole device. */
  | 'switchedOff';

export interface BackgroundUpdateOptions {
  /** Texts of the notification that Android shows while updates run. */
  notificationTitle: string;
  notificationBody: string;
}

export interface LocationService {
  getAccess(): Promise<LocationAccess>;
  /** Shows the system prompt where the system still allows one. */
  requestAccess(): Promise<LocationAccess>;
  /** Opens the system settings that resolve `access`. */
  openSettings(access: LocationAccess): Promise<void>;
  /** Reports about one fix a second while the app is in the foreground. */
  watchFixes(onFix: (fix: Fix) => void): Promise<Unsubscribe>;
  /**
   * Starts delivering fixes, about one a second and with the screen off too, to the location task
   * that the entry point defines. Resolves to false when the system refuses.
   */
  startBackgroundUpdates(options: BackgroundUpdateOptions): Promise<boolean>;
  /** Succeeds when updates are not running. */
  stopBackgroundUpdates(): Promise<void>;
  /** Whether the task is registered. A registration outlives the process that made it. */
  hasBackgroundUpdates(): Promise<boolean>;
}

export interface HeadingService {
  /**
   * Reports the direction of the screen's top edge in [0, 360) degrees from true north, or null
   * while it is unknown. Never reports on a device without a compass.
   */
  watchHeading(onHeading: (headingDeg: number | null) => void): Promise<Unsubscribe>;
}
