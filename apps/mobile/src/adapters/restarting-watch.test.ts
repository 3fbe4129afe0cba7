import { RESTART_DELAY_MS, startRestartingWatch } from './restarting-watch.ts';

let activeWatches;
const startWatch = jest.fn();

const failWatch = () => startWatch.mock.lastCall[0]();

beforeEach(() => {
  jest.useFakeTimers();
  activeWatches = new Set();
  startWatch.mockReset().mockImplementation(async () => {
    const watchNumber = startWatch.mock.calls.length;
    activeWatches.add(watchNumber);
    return { remove: () => activeWatches.delete(watchNumber) };
  });
});

afterEach(() => jest.useRealTimers());

test('replaces a watch that failed', async () => {
  await startRestartingWatch(startWatch);

  failWatch();
  await jest.advanceTimersByTimeAsync(RESTART_DELAY_MS);

  expect([...activeWatches]).toEqual([2]);
});

test('tries again when the replacement fails to start', async () => {
  await startRestartingWatch(startWatch);
  startWatch.mockRejectedValueOnce(new Error('location is switched off'));

  failWatch();
  await jest.advanceTimersByTimeAsync(2 * RESTART_DELAY_MS);

  expect([...activeWatches]).toEqual([3]);
});

test('starts no replacement after unsubscribing', async () => {
  const unsubscribe = await startRestartingWatch(startWatch);
  failWatch();

  unsubscribe();
  await jest.advanceTimersByTimeAsync(RESTART_DELAY_MS);

  expect(startWatch).toHaveBeenCalledTimes(1);
});

test('removes a replacement that was starting while unsubscribing', async () => {
  const unsubscribe = await startRestartingWatch(startWatch);
  failWatch();
  jest.advanceTimersByTime(RESTART_DELAY_MS);

  unsubscribe();
  await jest.runAllTimersAsync();

  expect([...activeWatches]).toEqual([]);
});
