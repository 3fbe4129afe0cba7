import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { parseArgs } from 'node:util';
import { recordBaseline, type Baseline } from './baseline.ts';
import { checkKill } from './kill.ts';
import { getOperation, OPERATIONS } from './operations/catalog.ts';
import { sampleKillMoments } from './sampling.ts';
import { checkWriteFailure, FAULTS } from './write-failure.ts';

const CHILD_PATH = join(import.meta.dirname, 'child.ts');

interface Check {
  name: string;
  run(): Promise<void>;
}

function parseCount(name: string, text: string): number {
  if (/^\d+$/.test(text)) return Number(text);
  throw new RangeError(`--${name} must be a whole number, received ${text}`);
}

function listKillChecks(baseline: Baseline, count: number, seed: number): Check[] {
  return sampleKillMoments(baseline.writeCount, count, seed).map((moment) => ({
    name: `SIGKILL ${moment.timing} write ${moment.writeIndex}`,
    run: () => checkKill(baseline, CHILD_PATH, moment),
  }));
}

function listWriteFailureChecks(baseline: Baseline): Check[] {
  return FAULTS.flatMap((fault) =>
    Array.from({ length: baseline.writeCount }, (_, writeIndex) => ({
      name: `${fault.name} at write ${writeIndex}`,
      run: () => checkWriteFailure(baseline, fault, writeIndex),
    })),
  );
}

async function runChecks(title: string, checks: readonly Check[]): Promise<void> {
  let passedCount = 0;
  for (const { name, run } of checks) {
    try {
      await run();
      passedCount++;
    } catch (error) {
      console.error(`  FAILED ${name}: ${String(error)}`);
      process.exitCode = 1;
    }
  }
  console.log(`${title}: ${passedCount} of ${checks.length} passed`);
}

const { values } = parseArgs({
  options: {
    seed: { type: 'string', default: '1' },
    kills: { type: 'string', default: '200' },
    operation: { type: 'string', multiple: true },
  },
});
const seed = parseCount('seed', values.seed);
const killCount = parseCount('kills', values.kills);
const operations = values.operation?.map(getOperation) ?? OPERATIONS;

const workDirectory = mkdtempSync(join(tmpdir(), 'offline-mapper-faults-'));
try {
  for (const [index, operation] of operations.entries()) {
    const baseline = await recordBaseline(operation, workDirectory);
    const count = Math.floor((killCount + index) / operations.length);
    await runChecks(`${operation.name}, kills`, listKillChecks(baseline, count, seed));
    await runChecks(`${operation.name}, failed writes`, listWriteFailureChecks(baseline));
  }
} finally {
  rmSync(workDirectory, { recursive: true });
}
