import pLimit from 'p-limit';
import { FILE_FORMATS } from '../formats/file-format.ts';
import type { DiagnosticEventContent } from '../model/diagnostic-event.ts';
import type { Storage } from '../storage/context.ts';
import {
  clearDiagnostics,
  dequeueEvents,
  enqueueEvent,
  ensureInstallId,
  listQueuedEvents,
} from '../storage/diagnostics.ts';
import { getSettings, SETTINGS_VALUE } from '../storage/settings.ts';
import { summarizeError } from './error-summary.ts';
import type { DiagnosticsService } from './service.ts';

/** Each event costs a commit, so an error in a loop must not keep the database busy. */
const MAX_ERRORS_PER_PROCESS = 50;

/** A longer uptime means that Android started the process earlier, without a UI. */
const MAX_LAUNCH_DURATION_MS = 60_000;

/** No member throws or rejects, and none needs awaiting. */
export interface Diagnostics {
  /** Reports the error's class, failure code and stack positions. Ignores a cancellation. */
  recordError(error: unknown): void;
  /** Reports the time until now as the launch time, once in a process. */
  recordLaunch(): void;
  recordExport(result: { format: string; featureCount: number }): void;
  /** Resolves when everything recorded so far has been sent, queued or dropped. */
  waitUntilIdle(): Promise<void>;
}

/** Runs the agent and the queue for as long as `diagnosticsEnabled` is set. */
export function createReporter(
  storage: Storage,
  service: DiagnosticsService,
  appVersion: string,
): Diagnostics {
  const enqueueTask = pLimit(1);
  /** The agent cannot start twice in a process. After a stop, events wait for the next launch. */
  let agentState: 'initial' | 'running' | 'stopped' = 'initial';
  let errorCount = 0;
  let hasRecordedLaunch = false;

  const isEnabled = (): boolean => service.isConfigured && getSettings(storage).diagnosticsEnabled;
  const canSend = (): boolean => isEnabled() && agentState === 'running';

  /** Runs tasks in order and discards their failures, which must never affect the app. */
  function runTask(task: () => void | Promise<void>): Promise<void> {
    return enqueueTask(task).catch(() => undefined);
  }

  async function flushQueue(): Promise<void> {
    if (!canSend() || !(await service.isOnline())) return;
    let lastSentKey: number | null = null;
    try {
      for (const { key, event } of await listQueuedEvents(storage)) {
        if (!canSend()) return;
        await service.sendEvent(event);
        lastSentKey = key;
      }
    } finally {
      if (lastSentKey !== null) await dequeueEvents(storage, lastSentKey);
    }
  }

  async function startAgent(): Promise<void> {
    if (agentState !== 'initial') return;
    const installId = await ensureInstallId(storage);
    if (!isEnabled()) return;
    // Set first, so that an agent that fails halfway through its start is still stopped.
    agentState = 'running';
    await service.startAgent({
      installId,
      onUnhandledError: recordError,
      onNetworkChange: () => void runTask(flushQueue),
    });
    await flushQueue();
  }

  function stopAgent(): void {
    if (agentState !== 'running') return;
    agentState = 'stopped';
    service.stopAgent();
  }

  function applySetting(): void {
    if (isEnabled()) {
      void runTask(startAgent);
    } else {
      void runTask(stopAgent);
      void runTask(() => clearDiagnostics(storage));
    }
  }

  /** `createContent` runs at once. It returns null for an event that is not worth sending. */
  function recordEvent(createContent: () => DiagnosticEventContent | null): void {
    try {
      const content = isEnabled() ? createContent() : null;
      if (content === null) return;
      const event = { ...content, occurredAtMs: storage.clock.now(), appVersion };
      void runTask(() => enqueueEvent(storage, event));
      void runTask(flushQueue);
    } catch {
      // The caller is often an error handler, which must not fail in turn.
    }
  }

  function recordError(error: unknown): void {
    recordEvent(() => {
      const summary = summarizeError(error);
      if (summary.failureCode === 'cancelled' || errorCount >= MAX_ERRORS_PER_PROCESS) return null;
      errorCount += 1;
      return { kind: 'error', error: summary };
    });
  }

  applySetting();
  storage.store.addValueListener(SETTINGS_VALUE, applySetting);

  return {
    recordError,
    recordLaunch() {
      if (hasRecordedLaunch) return;
      hasRecordedLaunch = true;
      recordEvent(() => {
        const durationMs = Math.round(service.getUptimeMs());
        return durationMs > MAX_LAUNCH_DURATION_MS ? null : { kind: 'launch', durationMs };
      });
    },
    recordExport({ format, featureCount }) {
      const knownFormat = Object.hasOwn(FILE_FORMATS, format) ? format : 'other';
      recordEvent(() => ({ kind: 'export', format: knownFormat, featureCount }));
    },
    waitUntilIdle: () => runTask(() => undefined),
  };
}
