import type { Position } from '@offline-mapper/core/geo/types.ts';
import type { LocationAccess } from '@offline-mapper/mobile/services/location.ts';
import type { PermissionStatus, VisualMedia } from '@offline-mapper/mobile/services/media.ts';

/** The localStorage entry that holds a `Partial<DeviceState>` as JSON. */
export const DEVICE_STATE_KEY = 'simulated-device';

/** An effect of the app that a browser cannot show. */
export interface DeviceEvent {
  kind:
    | 'haptic'
    | 'share'
    | 'save'
    | 'open'
    | 'clipboard'
    | 'notification'
    | 'screen'
    | 'agent'
    | 'diagnostics';
  detail: string;
}

/** A `pending` read waits until the mode changes, so that a loading state stays on the screen. */
export type ReadMode = 'normal' | 'pending' | 'failing';

/** Everything about the simulated phone that outlives the app's process, except its files. */
export interface DeviceState {
  position: Position;
  accuracyM: number | null;
  speedMps: number | null;
  courseDeg: number | null;
  /** While true, the receiver reports `position` about once a second. */
  hasSignal: boolean;
  headingDeg: number | null;
  hasCompass: boolean;
  locationAccess: LocationAccess;
  isBackgroundLocationAllowed: boolean;
  hasBackgroundUpdates: boolean;
  cameraPermission: PermissionStatus;
  microphonePermission: PermissionStatus;
  pendingCameraResults: VisualMedia[];
  /** Selects the next scene that the camera draws. */
  captureCount: number;
  freeBytes: number;
  areWritesFailing: boolean;
  /** Applies to SQL queries that only read. Later tasks wait behind a pending one. */
  databaseReads: ReadMode;
  /** Applies to each chunk that a `FileReader` reads, and so to every copy and import. */
  fileReads: ReadMode;
  isForeground: boolean;
  /** The system's text size: 1 is the default, and 2 is 200%. */
  fontScale: number;
  /** Android's "Time to take action": the shortest time for which a toast stays. */
  minActionTimeoutMs: number;
  /** Only diagnostics use the network. */
  isOnline: boolean;
  /** Added to the browser's time to give the device's time. */
  clockOffsetMs: number;
  /** Oldest first. */
  events: DeviceEvent[];
}

export const DEFAULT_DEVICE_STATE: DeviceState = {
  position: [10, 47.5],
  accuracyM: 3,
  speedMps: 0,
  courseDeg: null,
  hasSignal: true,
  headingDeg: 45,
  hasCompass: true,
  locationAccess: 'undetermined',
  isBackgroundLocationAllowed: true,
  hasBackgroundUpdates: false,
  cameraPermission: 'undetermined',
  microphonePermission: 'undetermined',
  pendingCameraResults: [],
  captureCount: 0,
  freeBytes: 32e9,
  areWritesFailing: false,
  databaseReads: 'normal',
  fileReads: 'normal',
  isForeground: true,
  fontScale: 1,
  minActionTimeoutMs: 0,
  isOnline: false,
  clockOffsetMs: 0,
  events: [],
};
