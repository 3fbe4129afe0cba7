import { mkdirSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { parseArgs } from 'node:util';
import { listCases, TARGET_NAMES, type TargetName } from './job.ts';
import { runJob, type Finding } from './run-job.ts';

const CHILD_PATH = join(import.meta.dirname, 'child.ts');
const FINDINGS_DIRECTORY = join(tmpdir(), 'offline-mapper-findings');
const MAX_MESSAGE_LENGTH = 1000;

function parseCount(name: string, text: string): number {
  if (/^\d+$/.test(text)) return Number(text);
  throw new RangeError(`--${name} must be a whole number, received ${text}`);
}

function parseTargetName(text: string): TargetName {
  const name = TARGET_NAMES.find((candidate) => candidate === text);
  if (name) return name;
  throw new RangeError(`--target must be one of ${TARGET_NAMES.join(', ')}, received ${text}`);
}

function reportFinding({ target, index, message, input }: Finding, seed: number): void {
  console.error(`  FAILED ${target} case ${index}: ${message.slice(0, MAX_MESSAGE_LENGTH)}`);
  process.exitCode = 1;
  if (input === null) return;
  const path = join(FINDINGS_DIRECTORY, `${target}-${seed}-${index}`);
  mkdirSync(FINDINGS_DIRECTORY, { recursive: true });
  writeFileSync(path, input);
  console.error(`  The input is in ${path}`);
}

const { values } = parseArgs({
  options: {
    seed: { type: 'string', default: '1' },
    iterations: { type: 'string', default: '1000' },
    case: { type: 'string' },
    timeout: { type: 'string', default: '30' },
    target: { type: 'string', multiple: true },
    sample: { type: 'string', multiple: true, default: [] },
  },
});
if (values.sample.length > 0 && values.target?.length !== 1) {
  throw new RangeError('--sample requires exactly one --target');
}
const seed = parseCount('seed', values.seed);
const options = { childPath: CHILD_PATH, timeoutMs: 1000 * parseCount('timeout', values.timeout) };

for (const target of values.target?.map(parseTargetName) ?? TARGET_NAMES) {
  const cases =
    values.case === undefined
      ? listCases([target], parseCount('iterations', values.iterations))
      : [{ target, index: parseCount('case', values.case) }];
  const report = await runJob({ seed, cases, samplePaths: values.sample }, options);
  const { acceptedCount, refusedCount, findings } = report;
  console.log(
    `${target}: ${acceptedCount} accepted, ${refusedCount} refused, ${findings.length} failed`,
  );
  for (const finding of findings) reportFinding(finding, seed);
}
