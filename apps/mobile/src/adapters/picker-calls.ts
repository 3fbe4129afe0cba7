import { reloadAppAsync } from 'expo';
import { preserveUnclaimedOutput } from './camera-output.ts';

/*
 * When Android destroys the activity behind the camera or the photo library but keeps the process,
 * as it does during a track recording, expo-image-picker's call never settles. The module then
 * answers every later call with "cancelled", until a reload of the app creates it again.
 */

let pendingCallCount = 0;

export async function trackPickerCall<Result>(openPicker: () => Promise<Result>): Promise<Result> {
  pendingCallCount += 1;
  try {
    return await openPicker();
  } finally {
    pendingCallCount -= 1;
  }
}

/**
 * Call this when the UI mounts: a call that is pending then belongs to a destroyed activity. Once a
 * reload has started the promise never settles, which leaves the recovery to the reloaded app.
 */
export async function reloadIfPickerIsBlocked(): Promise<void> {
  if (pendingCallCount === 0) return;
  try {
    await preserveUnclaimedOutput();
    await reloadAppAsync('expo-image-picker lost its activity');
  } catch (error) {
    // The camera's file can be recovered without a reload.
    console.warn('reloadAppAsync failed', error);
    return;
  }
  await new Promise<never>(() => {});
}
