// A seeded sample of `npm run test:fuzz`.
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { createTemporaryDirectory } from '@offline-mapper/core/testing/platform.ts';
import { listCases, TARGET_NAMES } from './job.ts';
import { runJob } from './run-job.ts';

const OPTIONS = { childPath: join(__dirname, 'child.ts'), timeoutMs: 50_000 };

function runDefectiveChild(source, timeoutMs) {
  const childPath = join(createTemporaryDirectory(), 'child.cjs');
  writeFileSync(childPath, `process.on('message', () => { ${source} });`);
  const job = { seed: 1, cases: listCases(['csv'], 1), samplePaths: [] };
  return runJob(job, { childPath, timeoutMs });
}

test('ends each mutated input with usable data or a typed error', async () => {
  const job = { seed: 1, cases: listCases(TARGET_NAMES, 10), samplePaths: [] };

  const { findings } = await runJob(job, OPTIONS);

  expect(findings.map(({ target, index, message }) => ({ target, index, message }))).toEqual([]);
});

test('reports a case that never ends', async () => {
  const { findings } = await runDefectiveChild('', 50);

  expect(findings).toMatchObject([{ target: 'csv', index: 0, message: 'no result in 50 ms' }]);
});

test('reports a case that ends the process', async () => {
  const { findings } = await runDefectiveChild(`throw new Error('defect')`, OPTIONS.timeoutMs);

  expect(findings).toMatchObject([{ message: expect.stringMatching(/^crash: .*defect/s) }]);
});
