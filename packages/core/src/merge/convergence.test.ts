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

const RUN_COUNT = Number(process.env.CONVERGENCE_RUNS ?? 2);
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

/** A few rows that are edited, deleted and restored again and again. */
const RESTORING_ACTIONS = [
  ...Array(5).fill('setText'),
  ...['deleteFeature', 'deleteLayer', 'renameLayer'],
  ...Array(3).fill('restoreFeature'),
  ...Array(3).fill('restoreLayer'),
  ...Array(6).fill('exchange'),
];

function createStepsArbitrary(actions) {
  const stepArbitrary = fc.record({
    replica: fc.nat(REPLICA_COUNT - 1),
    action: fc.constantFrom(...actions),
    target: fc.nat(59),
    choice: fc.nat(255),
  });
  return fc.array(fc.noBias(stepArbitrary), { minLength: STEP_COUNT, maxLength: STEP_COUNT });
}

async function expectConvergence(steps) {
  const world = await createWorld();
  for (const step of steps) await runStep(world, step);
  const [{ target, choice }] = steps;
  await synchronizeReplicas(world, choice);

  const [expected, ...others] = await Promise.all(
    world.replicas.map(({ storage }) => readVisibleValues(storage, world.projectId)),
  );
  for (const values of others) expect(values).toEqual(expected);
  const knownTokens = [...listTokens(expected), ...world.replacedTokens, ...world.discardedTokens];
  expect(world.writtenTokens.filter((token) => !knownTokens.includes(token))).toEqual([]);
  expect([...world.overwrittenTokens]).toEqual([]);
  expect(world.resurrectedRows).toEqual([]);
  expect(await receiveFile(world, world.replicas[0], pickItem(world.files, target), choice)).toBe(
    0,
  );
  for (const { storage } of world.replicas) await storage.database.close();
}

test.each([
  ['every kind of edit', ACTIONS],
  ['deletions and restorations', RESTORING_ACTIONS],
])(
  'five replicas converge after %s, and nothing goes or comes back unless a user chose so',
  async (_, actions) => {
    await fc.assert(fc.asyncProperty(createStepsArbitrary(actions), expectConvergence), {
      seed: SEED,
      numRuns: RUN_COUNT,
      endOnFailure: true,
    });
  },
  RUN_COUNT * 60_000,
);
