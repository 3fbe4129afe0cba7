import * as fc from 'fast-check';
import { pickItem } from '../../testing/merge-edits.ts';
import {
  createWorld,
  EDIT_NAMES,
  listTokens,
  receiveFile,
  REPLICA_COUNT,
  runStep,
  synchronizeReplicas,
} from '../../testing/merge-simulation.ts';
import { readVisibleValues } from '../../testing/merge.ts';

const RUN_COUNT = Number(process.env.CONVERGENCE_RUNS ?? 3);
const SEED = Number(process.env.CONVERGENCE_SEED ?? 1);
const STEP_COUNT = 100;

/** An action is as likely as it is frequent here. */
const ACTIONS = [
  ...EDIT_NAMES,
  ...Array(8).fill('setText'),
  ...['addFeature', 'addFeature', 'deleteFeature', 'setMarkText'],
  ...Array(11).fill('exchange'),
  ...['receiveAnyFile', 'receiveAnyFile', 'undoMerge', 'undoMerge'],
  ...['backUp', 'backUp', 'restoreBackup', 'restoreBackup'],
];

const stepArbitrary = fc.noBias(
  fc.record({
    replica: fc.nat(REPLICA_COUNT - 1),
    action: fc.constantFrom(...ACTIONS),
    target: fc.nat(59),
    choice: fc.nat(255),
  }),
);

async function expectConvergence(steps) {
  const world = await createWorld();
  for (const step of steps) await runStep(world, step);
  const [{ target, choice }] = steps;
  await synchronizeReplicas(world, choice);

  const [expected, ...others] = await Promise.all(
    world.replicas.map(({ storage }) => readVisibleValues(storage, world.projectId)),
  );
  for (const values of others) expect(values).toEqual(expected);
  const keptTokens = listTokens(expected);
  const isLost = (token) => !keptTokens.includes(token) && !world.discardedTokens.has(token);
  expect(world.writtenTokens.filter(isLost)).toEqual([]);
  expect(world.resurrectedRows).toEqual([]);
  expect(await receiveFile(world, world.replicas[0], pickItem(world.files, target), choice)).toBe(
    0,
  );
  for (const { storage } of world.replicas) await storage.database.close();
}

test(
  'five replicas converge, and nothing goes or comes back unless a user chose so',
  async () => {
    const stepsArbitrary = fc.array(stepArbitrary, {
      minLength: STEP_COUNT,
      maxLength: STEP_COUNT,
    });

    await fc.assert(fc.asyncProperty(stepsArbitrary, expectConvergence), {
      seed: SEED,
      numRuns: RUN_COUNT,
      endOnFailure: true,
    });
  },
  RUN_COUNT * 60_000,
);
