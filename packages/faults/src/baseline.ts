import assert from 'node:assert/strict';
import { cpSync, mkdtempSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { recoverCapture } from '@offline-mapper/core/collection/capture.ts';
import {
  runBackgroundCleanup,
  runLaunchCleanup,
} from '@offline-mapper/core/recovery/launch-cleanup.ts';
import { finishInterruptedBulkEdit } from '@offline-mapper/core/storage/bulk-edits.ts';
import { recoverTrack } from '@offline-mapper/core/tracking/track-recorder.ts';
import { describeDifference, readContent, type Content } from './content.ts';
import { createDevice, type Device, type DeviceOptions } from './device.ts';
import { assertInvariants } from './invariants.ts';
import type { Operation } from './operation.ts';

/** An operation's run without faults, to which each faulty run is compared. */
export interface Baseline {
  operation: Operation;
  /** Holds the temporary directories of every run. */
  workDirectory: string;
  /** The device before the first step. */
  templateDirectory: string;
  /** The entry at index N is the content after N steps. */
  contents: Content[];
  writeCount: number;
}

/** Runs `task` on a temporary copy of the device directory `sourceDirectory`. */
export async function withDirectoryCopy<Result>(
  { workDirectory }: Pick<Baseline, 'workDirectory'>,
  sourceDirectory: string,
  task: (directory: string) => Promise<Result>,
): Promise<Result> {
  const directory = mkdtempSync(join(workDirectory, 'device-'));
  try {
    cpSync(sourceDirectory, directory, { recursive: true });
    return await task(directory);
  } finally {
    rmSync(directory, { recursive: true });
  }
}

export async function withDevice<Result>(
  directory: string,
  options: DeviceOptions,
  task: (device: Device) => Promise<Result>,
): Promise<Result> {
  const device = createDevice(directory, options);
  try {
    return await task(device);
  } finally {
    await device.shutDown();
  }
}

/** Launches the app in `directory`, and checks that it has the content after one of `stepCounts`. */
export function assertRelaunch(
  { operation, contents }: Baseline,
  directory: string,
  stepCounts: readonly number[],
): Promise<void> {
  return withDevice(directory, { migrations: operation.migrations }, async (device) => {
    const storage = await device.getStorage();
    await runLaunchCleanup(storage);
    await Promise.all([runBackgroundCleanup(storage), finishInterruptedBulkEdit(storage)]);
    const content = await readContent(storage);
    const differences = contents
      .filter((_, stepCount) => stepCounts.includes(stepCount))
      .map((expected) => describeDifference(content, expected));
    assert.ok(differences.includes(null), `content after relaunch: ${differences.join(' | ')}`);
    await recoverTrack(storage, { hasBackgroundUpdates: false });
    await recoverCapture(storage, null);
    await assertInvariants(storage);
  });
}

function assertExpectedCounts({ name, expectedCounts }: Operation, content: Content): void {
  for (const [kind, count] of Object.entries(expectedCounts)) {
    const { length } = content[kind as keyof Content];
    assert.equal(length, count, `${name} left ${length} ${kind}, expected ${count}`);
  }
}

export async function recordBaseline(
  operation: Operation,
  workDirectory: string,
): Promise<Baseline> {
  const templateDirectory = mkdtempSync(join(workDirectory, 'template-'));
  await withDevice(templateDirectory, {}, operation.prepare);
  const baseline: Baseline = {
    operation,
    workDirectory,
    templateDirectory,
    contents: [],
    writeCount: 0,
  };
  const options: DeviceOptions = {
    migrations: operation.migrations,
    interceptor(write) {
      baseline.writeCount++;
      return write.perform();
    },
  };
  await withDirectoryCopy(baseline, templateDirectory, (directory) =>
    withDevice(directory, options, async (device) => {
      baseline.contents.push(await readContent(device.platform));
      for (const step of operation.createSteps(device)) {
        await step.run();
        baseline.contents.push(await readContent(device.platform));
      }
      assertExpectedCounts(operation, await readContent(device.platform));
    }),
  );
  return baseline;
}
