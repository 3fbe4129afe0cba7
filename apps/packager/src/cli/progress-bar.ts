import { describeRemainingTime } from '../remaining-time.ts';
import type { CliContext } from './context.ts';

const BAR_WIDTH = 24;
const CLEAR_LINE = '\r\x1b[K';
const TERMINAL_INTERVAL_MS = 100;
/** A log gets a line of its own for each update. */
const LOG_INTERVAL_MS = 5000;

export type ReportProgress = (label: string, fraction: number) => void;

/** Shows the progress that `task` reports on standard error, until `task` ends. */
export async function withProgressBar<Result>(
  { writeError, terminalColumnCount }: CliContext,
  task: (reportProgress: ReportProgress) => Promise<Result>,
): Promise<Result> {
  const startedAtMs = performance.now();
  const intervalMs = terminalColumnCount === null ? LOG_INTERVAL_MS : TERMINAL_INTERVAL_MS;
  let drawnAtMs = startedAtMs;
  try {
    return await task((label, fraction) => {
      if (performance.now() - drawnAtMs < intervalMs) return;
      drawnAtMs = performance.now();
      const bar = '█'.repeat(Math.round(BAR_WIDTH * fraction)).padEnd(BAR_WIDTH, '░');
      const percent = `${Math.floor(100 * fraction)}%`.padStart(4);
      const remainingTime = describeRemainingTime(drawnAtMs - startedAtMs, fraction);
      const line = `${bar} ${percent}  ${label}${remainingTime ? `, ${remainingTime}` : ''}`;
      // A line that wraps cannot be cleared.
      writeError(
        terminalColumnCount === null
          ? `${line}\n`
          : CLEAR_LINE + line.slice(0, terminalColumnCount - 1),
      );
    });
  } finally {
    if (terminalColumnCount !== null) writeError(CLEAR_LINE);
  }
}
