import assert from 'node:assert/strict';
import { getFailure, type Failure } from '@offline-mapper/core/model/errors.ts';
import type { Storage } from '@offline-mapper/core/storage/context.ts';
import { listEntities } from '@offline-mapper/core/storage/entity-store.ts';
import { assertRelaunch, withDevice, withDirectoryCopy, type Baseline } from './baseline.ts';
import { describeDifference, readContent } from './content.ts';
import type { Device } from './device.ts';
import type { Write, WriteInterceptor } from './intercept-writes.ts';
import type { Step } from './operation.ts';

export interface Fault {
  name: string;
  /** The code from which the app takes its message. */
  expectedCode: Failure['code'];
  /** The library's error text for each kind of write that fails. */
  messages: Partial<Record<Write<unknown>['kind'], string>>;
  /** True when later writes fail too, which includes those that clean up after the first. */
  isPersistent: boolean;
  /** True when the failing call does part of its work. SQLite may or may not roll back itself. */
  isPartial: boolean;
}

const FULL_DISK = {
  expectedCode: 'storageFull',
  messages: { sql: 'database or disk is full', file: 'ENOSPC: no space left on device' },
} as const;

const IO_ERROR = {
  expectedCode: 'ioError',
  messages: { sql: 'disk I/O error', file: 'EIO: i/o error', deletion: 'EIO: i/o error' },
} as const;

export const FAULTS: readonly Fault[] = [
  { name: 'a full disk', ...FULL_DISK, isPersistent: true, isPartial: false },
  { name: 'one I/O error', ...IO_ERROR, isPersistent: false, isPartial: true },
  { name: 'lasting I/O errors', ...IO_ERROR, isPersistent: true, isPartial: true },
];

interface Injector {
  interceptor: WriteInterceptor;
  /** Ends a fault that has begun. */
  repairDisk(): void;
  describeFailedWrite(): string;
}

function createInjector(fault: Fault, failingIndex: number): Injector {
  let writeIndex = 0;
  let isFailing = false;
  let description = 'no write';
  return {
    async interceptor(write) {
      if (writeIndex++ === failingIndex) [isFailing, description] = [true, write.description];
      const message = isFailing ? fault.messages[write.kind] : undefined;
      if (message === undefined) return write.perform();
      isFailing = fault.isPersistent;
      if (fault.isPartial) await write.performPartly?.();
      throw new Error(message);
    },
    repairDisk() {
      isFailing = false;
    },
    describeFailedWrite: () => description,
  };
}

/** Screens show the store, so it must not get ahead of the database. */
function countStoredEntities({ store }: Storage): Record<string, number> {
  const sumCounts = (counts: number[]): number => counts.reduce((sum, count) => sum + count, 0);
  return {
    maps: listEntities(store, 'maps').length,
    projects: listEntities(store, 'projects').length,
    features: sumCounts(listEntities(store, 'layers').map((row) => row.statistics.featureCount)),
    trackPoints: sumCounts(listEntities(store, 'tracks').map((row) => row.pointCount)),
  };
}

async function assertContent(baseline: Baseline, device: Device, stepCount: number): Promise<void> {
  const expected = baseline.contents[stepCount];
  assert.ok(expected);
  assert.equal(describeDifference(await readContent(device.platform), expected), null);
  assert.deepEqual(countStoredEntities(await device.getStorage()), {
    maps: expected.maps.length,
    projects: expected.projects.length,
    features: expected.features.length,
    trackPoints: expected.trackPoints.length,
  });
}

/** The failed step must have changed nothing, also for a user who closes the app and gives up. */
async function assertUnchanged(
  baseline: Baseline,
  device: Device,
  { isFinishedAtLaunch }: Step,
  stepIndex: number,
): Promise<void> {
  const stepCounts = isFinishedAtLaunch ? [stepIndex, stepIndex + 1] : [stepIndex];
  await withDirectoryCopy(baseline, device.directory, (directory) =>
    assertRelaunch(baseline, directory, stepCounts),
  );
  if (!isFinishedAtLaunch) await assertContent(baseline, device, stepIndex);
}

async function runSteps(
  baseline: Baseline,
  device: Device,
  { fault, injector }: { fault: Fault; injector: Injector },
): Promise<void> {
  const steps = baseline.operation.createSteps(device);
  for (const [stepIndex, step] of steps.entries()) {
    try {
      await step.run();
    } catch (error) {
      injector.repairDisk();
      const code = getFailure(error)?.code;
      assert.equal(code, fault.expectedCode, `"${step.name}" failed as ${code}: ${String(error)}`);
      await assertUnchanged(baseline, device, step, stepIndex);
      await step.run();
      await assertContent(baseline, device, stepIndex + 1);
    }
  }
  injector.repairDisk();
  await assertContent(baseline, device, steps.length);
}

/**
 * Runs the operation with `fault` beginning at the write with `writeIndex`. A step must either
 * succeed regardless, or fail with the fault's code, change nothing, and succeed when it is retried.
 */
export async function checkWriteFailure(
  baseline: Baseline,
  fault: Fault,
  writeIndex: number,
): Promise<void> {
  const injector = createInjector(fault, writeIndex);
  const options = { migrations: baseline.operation.migrations, interceptor: injector.interceptor };
  try {
    await withDirectoryCopy(baseline, baseline.templateDirectory, async (directory) => {
      await withDevice(directory, options, (device) =>
        runSteps(baseline, device, { fault, injector }),
      );
      await assertRelaunch(baseline, directory, [baseline.contents.length - 1]);
    });
  } catch (error) {
    throw new Error(`at "${injector.describeFailedWrite()}": ${String(error)}`, { cause: error });
  }
}
