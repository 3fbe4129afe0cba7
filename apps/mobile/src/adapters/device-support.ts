import { requireNativeModule } from 'expo';

interface DeviceSupport {
  /** Resolves once the file or directory at the absolute `path` would survive a power cut. */
  flushToDisk(path: string): Promise<void>;
  /**
   * Returns the clockwise angle from the top edge of the device in its natural orientation to the
   * top edge of the interface: 0, 90, 180 or 270.
   */
  getScreenRotationDeg(): Promise<number>;
}

/** Returns the module in `modules/device-support`. */
export function getDeviceSupport(): DeviceSupport {
  return requireNativeModule<DeviceSupport>('DeviceSupport');
}
