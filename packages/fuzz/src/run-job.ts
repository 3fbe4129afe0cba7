import { fork } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { getInputPath, type CaseResult, type FuzzCase, type Job } from './job.ts';

const MAX_HEAP_SIZE_MIB = 384;

/** A child's database grows with each import, so it is replaced after this many cases. */
const MAX_CASES_PER_CHILD = 300;

export interface RunOptions {
  childPath: string;
  /** For one case. The first one includes the start of the process. */
  timeoutMs: number;
}

export interface Finding extends FuzzCase {
  message: string;
  /** Null when the process ended before it wrote an input. */
  input: Buffer | null;
}

export interface JobReport {
  acceptedCount: number;
  refusedCount: number;
  findings: Finding[];
}

/** Returns the results up to and including the first failure, hang or crash. */
async function runChild(job: Job, directory: string, options: RunOptions): Promise<CaseResult[]> {
  const child = fork(options.childPath, {
    execArgv: [`--max-old-space-size=${MAX_HEAP_SIZE_MIB}`],
    env: { ...process.env, TMPDIR: directory },
    stdio: ['ignore', 'ignore', 'pipe', 'ipc'],
  });
  const results: CaseResult[] = [];
  let errorOutput = '';
  const killChild = (): boolean => child.kill('SIGKILL');
  let timer = setTimeout(killChild, options.timeoutMs);
  child.stderr?.on('data', (text) => (errorOutput += text));
  child.on('message', (result: CaseResult) => {
    results.push(result);
    clearTimeout(timer);
    timer = setTimeout(killChild, options.timeoutMs);
  });
  child.send({ ...job, directory });
  await once(child, 'close');
  clearTimeout(timer);
  if (results.length === job.cases.length || results.at(-1)?.outcome === 'failed') return results;
  const message = child.killed ? `no result in ${options.timeoutMs} ms` : `crash: ${errorOutput}`;
  return [...results, { outcome: 'failed', message }];
}

/** Runs the cases in child processes, and continues in a new one after each finding. */
export async function runJob(job: Job, options: RunOptions): Promise<JobReport> {
  const report: JobReport = { acceptedCount: 0, refusedCount: 0, findings: [] };
  const remainingCases = [...job.cases];
  while (remainingCases.length > 0) {
    const directory = mkdtempSync(join(tmpdir(), 'offline-mapper-fuzz-'));
    const cases = remainingCases.slice(0, MAX_CASES_PER_CHILD);
    for (const result of await runChild({ ...job, cases }, directory, options)) {
      const fuzzCase = remainingCases.shift();
      if (result.outcome === 'accepted') report.acceptedCount++;
      if (result.outcome === 'refused') report.refusedCount++;
      if (result.outcome !== 'failed' || fuzzCase === undefined) continue;
      const path = getInputPath(directory);
      const input = existsSync(path) ? readFileSync(path) : null;
      report.findings.push({ ...fuzzCase, message: result.message, input });
    }
    rmSync(directory, { recursive: true });
  }
  return report;
}
