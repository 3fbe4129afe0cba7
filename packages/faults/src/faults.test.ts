// A seeded sample of `npm run test:faults`.
import { join } from 'node:path';
import { createTemporaryDirectory } from '@offline-mapper/core/testing/platform.ts';
import { recordBaseline } from './baseline.ts';
import { checkKill } from './kill.ts';
import { OPERATIONS } from './operations/catalog.ts';
import { sampleKillMoments, sampleWriteIndexes } from './sampling.ts';
import { checkWriteFailure, FAULTS } from './write-failure.ts';

const CHILD_PATH = join(__dirname, 'child.ts');

const workDirectory = createTemporaryDirectory();

describe.each(OPERATIONS.map((operation, seed) => ({ ...operation, seed })))(
  '$name',
  ({ seed, ...operation }) => {
    let baseline;

    beforeAll(async () => {
      baseline = await recordBaseline(operation, workDirectory);
    });

    test('keeps every acknowledged step after SIGKILL', async () => {
      const [moment] = sampleKillMoments(baseline.writeCount, 1, seed);

      await expect(checkKill(baseline, CHILD_PATH, moment)).resolves.toBeUndefined();
    });

    test.each(FAULTS)('changes nothing on $name, and succeeds when retried', async (fault) => {
      const writeIndexes = sampleWriteIndexes(baseline.writeCount, FAULTS.length, seed);
      const writeIndex = writeIndexes[(seed + FAULTS.indexOf(fault)) % FAULTS.length];

      await expect(checkWriteFailure(baseline, fault, writeIndex)).resolves.toBeUndefined();
    });
  },
);
