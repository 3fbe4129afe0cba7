import type { Page } from '@playwright/test';

/** `waitUntilIdle` resolves after this long without activity. */
const IDLE_DURATION_MS = 200;
const NAME_WIDTH = 36;

/** Only tasks. With Chromium's default categories, the trace of an export exceeds 500 MB. */
const TRACE_CATEGORIES = ['-*', 'disabled-by-default-devtools.timeline'];

interface TraceEvent {
  name: string;
  pid: number;
  tid: number;
  /** CPU time in microseconds. Unlike wall time, it does not depend on other processes. */
  tdur?: number;
  args: { name?: string };
}

function findLongestTaskMs(events: TraceEvent[]): number {
  const mainThreadKeys = events
    .filter(({ name, args }) => name === 'thread_name' && args.name === 'CrRendererMain')
    .map(({ pid, tid }) => `${pid}:${tid}`);
  return events
    .filter(({ name, pid, tid }) => name === 'RunTask' && mainThreadKeys.includes(`${pid}:${tid}`))
    .reduce((longestMs, { tdur = 0 }) => Math.max(longestMs, tdur / 1000), 0);
}

function formatDuration(durationMs: number): string {
  return `${durationMs.toFixed(0).padStart(6)} ms`;
}

/** Prints the time from `action` until the app is idle, and its longest task on the main thread. */
export async function measureStep(
  page: Page,
  name: string,
  action: () => Promise<unknown>,
): Promise<void> {
  const browser = page.context().browser();
  await browser.startTracing(page, { categories: TRACE_CATEGORIES });
  const startTimeMs = performance.now();
  await action();
  await page.evaluate(() => window.previewControl.waitUntilIdle());
  const durationMs = performance.now() - startTimeMs - IDLE_DURATION_MS;
  const { traceEvents } = JSON.parse((await browser.stopTracing()).toString());
  const longestTask = formatDuration(findLongestTaskMs(traceEvents));
  console.log(
    `${name.padEnd(NAME_WIDTH)}${formatDuration(durationMs)}, longest task${longestTask}`,
  );
}
