import { mkdtempDisposableSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test as baseTest } from '../support/fixtures.ts';
import { generateInputs, type Inputs } from './inputs.ts';
import { measureStep } from './measure-step.ts';

const FEATURE_COUNT = Number(process.env.FEATURE_COUNT ?? 100_000);
const GENERATION_TIMEOUT_MS = 600_000;

interface TestFixtures {
  measure: (name: string, action: () => Promise<unknown>) => Promise<void>;
}

interface WorkerFixtures {
  directory: string;
  inputs: Inputs;
}

/** The tests share one phone, whose profile is on disk because its files would not fit in memory. */
export const test = baseTest.extend<TestFixtures, WorkerFixtures>({
  directory: [
    async ({ browserName }, provide) => {
      using directory = mkdtempDisposableSync(join(tmpdir(), `offline-mapper-${browserName}-`));
      await provide(directory.path);
    },
    { scope: 'worker' },
  ],
  inputs: [
    async ({ directory }, provide) => provide(await generateInputs(directory, FEATURE_COUNT)),
    { scope: 'worker', timeout: GENERATION_TIMEOUT_MS },
  ],
  context: async ({ playwright, directory, launchOptions }, provide) => {
    const profileDirectory = join(directory, 'profile');
    await using context = await playwright.chromium.launchPersistentContext(
      profileDirectory,
      launchOptions,
    );
    await provide(context);
  },
  measure: ({ page }, provide) => provide((name, action) => measureStep(page, name, action)),
});
