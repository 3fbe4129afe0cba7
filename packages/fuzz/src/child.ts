// Runs the cases of one request. The parent limits the heap and ends a case that hangs.
import assert from 'node:assert/strict';
import { once } from 'node:events';
import { mkdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';
import { inspect } from 'node:util';
import { openStorage } from '@offline-mapper/core/storage/storage.ts';
import { createNodePlatform } from '@offline-mapper/node-adapters/platform.ts';
import { getInputPath, type CaseResult, type ChildRequest, type FuzzCase } from './job.ts';
import { Random } from './random.ts';
import { SAMPLE_TIME_MS } from './samples/dataset.ts';
import { TARGETS, type Target } from './targets.ts';

/** Far above what an input of a megabyte takes in linear time. */
const MAX_CPU_TIME_MS = 8000;

/** Counts what the heap limit does not: buffers and SQLite. */
const MAX_RESIDENT_SIZE_KIB = 1024 * 1024;

const [request]: ChildRequest[] = await once(process, 'message');
assert.ok(request);
const { seed, cases, samplePaths, directory } = request;
const platform = { ...createNodePlatform(directory), clock: { now: () => SAMPLE_TIME_MS } };
const storage = await openStorage(platform);
await storage.database.read((sql) => sql.execute('PRAGMA synchronous = OFF'));

const samplesByTarget = new Map<Target, Buffer[]>();

async function loadSamples(target: Target): Promise<Buffer[]> {
  if (samplePaths.length > 0) return samplePaths.map((path) => readFileSync(path));
  const samples = samplesByTarget.get(target) ?? (await target.createSamples(platform));
  samplesByTarget.set(target, samples);
  return samples;
}

async function writeInput(target: Target, mutationCount: number, random: Random): Promise<string> {
  let input = random.pickItem(await loadSamples(target));
  const mutate = random.pickItem(target.mutations);
  for (let count = 0; count < mutationCount; count++) input = mutate(input, random);
  const path = getInputPath(directory);
  rmSync(dirname(path), { recursive: true, force: true });
  mkdirSync(dirname(path));
  writeFileSync(path, input);
  return path;
}

async function runCase({ target: name, index }: FuzzCase): Promise<CaseResult> {
  const target = TARGETS[name];
  const random = new Random(`${seed}:${name}:${index}`);
  const path = await writeInput(target, index === 0 ? 0 : random.pickItem([1, 1, 2, 3]), random);
  const startUsage = process.threadCpuUsage();
  const outcome = await target.check(path, storage, random);
  const { user, system } = process.threadCpuUsage(startUsage);
  const cpuTimeMs = Math.round((user + system) / 1000);
  assert.ok(cpuTimeMs <= MAX_CPU_TIME_MS, `took ${cpuTimeMs} ms of CPU time`);
  const { maxRSS } = process.resourceUsage();
  assert.ok(maxRSS <= MAX_RESIDENT_SIZE_KIB, `took ${maxRSS} KiB of memory`);
  assert.ok(index > 0 || outcome === 'accepted', 'the sample is refused without a mutation');
  return { outcome };
}

for (const fuzzCase of cases) {
  const result = await runCase(fuzzCase).catch((error: unknown): CaseResult => ({
    outcome: 'failed',
    message: inspect(error),
  }));
  await new Promise((resolve) => process.send?.(result, resolve));
  // A failure can leave the storage in any state, so the parent starts a new process.
  if (result.outcome === 'failed') break;
}
process.exit();
