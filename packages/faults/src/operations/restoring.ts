import { prepareRestore } from '@offline-mapper/core/recovery/restore-snapshot.ts';
import { findUsableSnapshot, takeDailySnapshot } from '@offline-mapper/core/storage/snapshots.ts';
import { closeStorage } from '@offline-mapper/core/storage/storage.ts';
import type { Device } from '../device.ts';
import type { Operation, Step } from '../operation.ts';
import { importMapFile, writeMapFile } from './importing-map.ts';
import { addCameraPoint, createSurvey, memoize } from './survey.ts';

/** After the snapshot come a point with a photo, and a map. */
async function prepare(device: Device): Promise<void> {
  await createSurvey(device);
  await addCameraPoint(device, 0);
  await takeDailySnapshot(await device.getStorage());
  await addCameraPoint(device, 1);
  writeMapFile(device);
  await importMapFile(device);
}

function createSteps(device: Device): Step[] {
  const prepareReplacement = memoize(async () => {
    const storage = await device.getStorage();
    await prepareRestore(device.platform, await findUsableSnapshot(device.platform));
    await closeStorage(storage);
  });
  return [
    {
      name: 'restore the snapshot',
      run: () => prepareReplacement().then(device.getStorage),
      isFinishedAtLaunch: true,
    },
    {
      name: "take the next day's snapshot",
      async run() {
        device.advanceClock(2 * 24 * 60 * 60 * 1000);
        await takeDailySnapshot(await device.getStorage());
      },
    },
  ];
}

export const RESTORING: Operation = {
  name: 'restoring',
  prepare,
  createSteps,
  expectedCounts: { features: 1, attachments: 1, maps: 1 },
};
