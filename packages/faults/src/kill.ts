import assert from 'node:assert/strict';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { assertRelaunch, withDirectoryCopy, type Baseline } from './baseline.ts';

export interface KillMoment {
  writeIndex: number;
  /**
   * `before` kills the process exactly between two writes. With `during` it starts the write, and
   * the parent's signal arrives wherever it then is, which can be inside SQLite or a system call.
   */
  timing: 'before' | 'during';
}

export interface ChildRequest {
  operationName: string;
  directory: string;
  moment: KillMoment;
}

export type ChildEvent = 'stepAcknowledged' | 'killRequested';

/** Returns the number of steps that the process had acknowledged when it died. */
async function runUntilKilled(
  { workDirectory }: Baseline,
  childPath: string,
  request: ChildRequest,
): Promise<number> {
  const child = spawn(process.execPath, [childPath, JSON.stringify(request)], {
    stdio: ['pipe', 'pipe', 'inherit'],
    env: { ...process.env, NODE_COMPILE_CACHE: join(workDirectory, 'compile-cache') },
  });
  let stepCount = 0;
  createInterface(child.stdout).on('line', (event: ChildEvent) => {
    if (event === 'stepAcknowledged') stepCount++;
    else child.kill('SIGKILL');
  });
  const [exitCode, signal] = await once(child, 'close');
  assert.equal(signal, 'SIGKILL', `expected SIGKILL, received exit code ${exitCode}`);
  return stepCount;
}

/**
 * Kills the program at `childPath` at `moment`. The next launch must then have every acknowledged
 * step, and all or nothing of the step that was running.
 */
export function checkKill(
  baseline: Baseline,
  childPath: string,
  moment: KillMoment,
): Promise<void> {
  return withDirectoryCopy(baseline, baseline.templateDirectory, async (directory) => {
    const request = { operationName: baseline.operation.name, directory, moment };
    const stepCount = await runUntilKilled(baseline, childPath, request);
    await assertRelaunch(baseline, directory, [stepCount, stepCount + 1]);
  });
}
