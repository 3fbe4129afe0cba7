import { MIGRATIONS } from '@offline-mapper/core/storage/migrations.ts';
import type { Operation } from '../operation.ts';
import { addCameraPoint, createSurvey } from './survey.ts';

/** Two future versions. Applying a part of either, or one of them twice, fails or shows in a name. */
const FUTURE_MIGRATIONS = [
  `ALTER TABLE features ADD COLUMN note TEXT;
   UPDATE features SET note = hex(zeroblob(500000));
   UPDATE layers SET name = name || ' (migrated)';`,
  `CREATE TABLE notes AS SELECT key, note FROM features;
   UPDATE projects SET name = name || ' (migrated)';`,
];

export const MIGRATING: Operation = {
  name: 'migrating',
  migrations: [...MIGRATIONS, ...FUTURE_MIGRATIONS],
  async prepare(device) {
    await createSurvey(device);
    await addCameraPoint(device, 0);
    await addCameraPoint(device, 1);
  },
  createSteps: (device) => [
    { name: 'launch a newer version', run: device.getStorage, isFinishedAtLaunch: true },
  ],
  expectedCounts: { features: 2, attachments: 2 },
};
