import { useDeviceState, watchDeviceState } from './device-store.ts';

type ReadModeKey = 'databaseReads' | 'fileReads';

/** The messages of SQLite and of the operating system. */
const ERROR_MESSAGES = { databaseReads: 'disk I/O error', fileReads: 'EIO: i/o error, read' };

function waitForChange(key: ReadModeKey): Promise<void> {
  return new Promise((resolve) => {
    const unsubscribe = watchDeviceState([key], () => {
      unsubscribe();
      resolve();
    });
  });
}

/** Waits while the device's reads of this kind are `pending`, and rejects if they are `failing`. */
export async function waitUntilReadable(key: ReadModeKey): Promise<void> {
  if (useDeviceState.getState()[key] === 'pending') await waitForChange(key);
  if (useDeviceState.getState()[key] === 'failing') throw new Error(ERROR_MESSAGES[key]);
}
