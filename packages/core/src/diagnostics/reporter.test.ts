import { createFakeDiagnosticsService } from '../../testing/diagnostics.ts';
import { START_TIME_MS } from '../../testing/platform.ts';
import { createTestStorage, reopenStorage } from '../../testing/storage.ts';
import { AppError } from '../model/errors.ts';
import { listQueuedEvents } from '../storage/diagnostics.ts';
import { updateSettings } from '../storage/settings.ts';
import { createReporter } from './reporter.ts';

const EXPORT = { format: 'gpx', featureCount: 3 };

async function startReporter({ storage, isOnline = true, ...overrides } = {}) {
  storage ??= (await createTestStorage()).storage;
  const service = createFakeDiagnosticsService(overrides);
  service.setOnline(isOnline);
  const reporter = createReporter(storage, service, '1.2.3');
  await reporter.waitUntilIdle();
  return { storage, service, reporter };
}

async function setEnabled({ storage, reporter }, diagnosticsEnabled) {
  await updateSettings(storage, { diagnosticsEnabled });
  await reporter.waitUntilIdle();
}

async function recordExports({ reporter }, count = 1) {
  for (let featureCount = 1; featureCount <= count; featureCount++)
    reporter.recordExport({ ...EXPORT, featureCount });
  await reporter.waitUntilIdle();
}

const relaunch = async ({ storage }) => startReporter({ storage: await reopenStorage(storage) });
const getInstallId = ({ service }) => service.startAgent.mock.lastCall[0].installId;
const getSentCounts = ({ service }) => service.sentEvents.map((event) => event.featureCount);

describe('events', () => {
  test('sends only the format and count of an export', async () => {
    const { reporter, service } = await startReporter();

    reporter.recordExport({ ...EXPORT, path: '/cache/Line 4.gpx' });
    await reporter.waitUntilIdle();

    expect(service.sentEvents).toEqual([
      { kind: 'export', ...EXPORT, occurredAtMs: START_TIME_MS, appVersion: '1.2.3' },
    ]);
  });

  test('sends the launch time once', async () => {
    const { reporter, service } = await startReporter({ getUptimeMs: () => 840.4 });

    reporter.recordLaunch();
    reporter.recordLaunch();
    await reporter.waitUntilIdle();

    expect(service.sentEvents).toMatchObject([{ kind: 'launch', durationMs: 840 }]);
  });

  test('sends no launch time for a process that ran without a UI first', async () => {
    const { reporter, service } = await startReporter({ getUptimeMs: () => 3_600_000 });

    reporter.recordLaunch();
    await reporter.waitUntilIdle();

    expect(service.sentEvents).toEqual([]);
  });

  test('sends an unhandled error', async () => {
    const { reporter, service } = await startReporter();

    service.emitUnhandledError(new TypeError('x is undefined'));
    await reporter.waitUntilIdle();

    expect(service.sentEvents).toMatchObject([{ error: { errorClass: 'TypeError' } }]);
  });

  test('ignores a cancellation', async () => {
    const { reporter, service } = await startReporter();

    reporter.recordError(new AppError({ code: 'cancelled' }, 'cancelled'));
    await reporter.waitUntilIdle();

    expect(service.sentEvents).toEqual([]);
  });

  test('sends at most 50 errors in a process', async () => {
    const { reporter, service } = await startReporter();

    for (let index = 0; index < 60; index++) reporter.recordError(new Error('in a loop'));
    await reporter.waitUntilIdle();

    expect(service.sentEvents).toHaveLength(50);
  });
});

describe('the queue', () => {
  test('holds events while offline', async () => {
    const app = await startReporter({ isOnline: false });

    await recordExports(app);

    expect(getSentCounts(app)).toEqual([]);
  });

  test('sends each event once, in order, when the device comes online', async () => {
    const app = await startReporter({ isOnline: false });
    await recordExports(app, 2);

    app.service.setOnline(true);
    app.service.setOnline(true);
    await app.reporter.waitUntilIdle();

    expect(getSentCounts(app)).toEqual([1, 2]);
  });

  test('keeps the newest 200 events for the next launch', async () => {
    const app = await startReporter({ isOnline: false });
    await recordExports(app, 205);

    const sentCounts = getSentCounts(await relaunch(app));

    expect([sentCounts.length, sentCounts[0]]).toEqual([200, 6]);
  });

  test('resumes at the event that the service refused', async () => {
    const app = await startReporter({ isOnline: false });
    await recordExports(app, 3);
    app.service.sendEvent.mockResolvedValueOnce().mockRejectedValueOnce(new Error('refused'));
    app.service.setOnline(true);
    await app.reporter.waitUntilIdle();

    expect(getSentCounts(await relaunch(app))).toEqual([2, 3]);
  });
});

describe('the install id', () => {
  test('stays the same between launches', async () => {
    const app = await startReporter();

    expect(getInstallId(await relaunch(app))).toBe(getInstallId(app));
  });

  test('changes after opting out', async () => {
    const app = await startReporter();
    await setEnabled(app, false);
    await setEnabled(app, true);

    expect(getInstallId(await relaunch(app))).not.toBe(getInstallId(app));
  });
});

describe('when off', () => {
  test('neither starts the agent nor queues events without a token', async () => {
    const app = await startReporter({ isConfigured: false });

    await recordExports(app);

    expect(app.service.startAgent).not.toHaveBeenCalled();
    expect(await listQueuedEvents(app.storage)).toEqual([]);
  });

  test('neither starts the agent nor queues events after opting out', async () => {
    const firstApp = await startReporter();
    await setEnabled(firstApp, false);
    const app = await relaunch(firstApp);

    await recordExports(app);

    expect(app.service.startAgent).not.toHaveBeenCalled();
    expect(await listQueuedEvents(app.storage)).toEqual([]);
  });

  test('opting out stops the agent', async () => {
    const app = await startReporter();

    await setEnabled(app, false);

    expect(app.service.stopAgent).toHaveBeenCalledTimes(1);
  });

  test('opting out clears the queue, even when the agent fails to stop', async () => {
    const app = await startReporter({ isOnline: false });
    app.service.stopAgent.mockImplementation(() => {
      throw new Error('agent failure');
    });
    await recordExports(app);

    await setEnabled(app, false);

    expect(await listQueuedEvents(app.storage)).toEqual([]);
  });

  test('opting in starts an agent that has not run', async () => {
    const firstApp = await startReporter();
    await setEnabled(firstApp, false);
    const app = await relaunch(firstApp);

    await setEnabled(app, true);

    expect(app.service.startAgent).toHaveBeenCalledTimes(1);
  });

  test('opting in after a stop holds events for the next launch', async () => {
    const app = await startReporter();
    await setEnabled(app, false);
    await setEnabled(app, true);

    await recordExports(app);

    expect([getSentCounts(app), getSentCounts(await relaunch(app))]).toEqual([[], [1]]);
  });
});

describe('failures', () => {
  test('keeps working when every member of the service throws', async () => {
    const throwError = () => {
      throw new Error('agent failure');
    };
    const app = await startReporter({
      startAgent: throwError,
      sendEvent: throwError,
      getUptimeMs: throwError,
    });

    app.reporter.recordLaunch();
    await recordExports(app);

    expect(await listQueuedEvents(app.storage)).toHaveLength(1);
  });

  test('drops an event when the disk is full', async () => {
    const { storage, platform } = await createTestStorage();
    const app = await startReporter({ storage });
    platform.faults.isDiskFull = true;

    await recordExports(app);

    expect(getSentCounts(app)).toEqual([]);
  });
});
