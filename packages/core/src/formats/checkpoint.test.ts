import { createCheckpoint } from './checkpoint.ts';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** Returns whether the checkpoint passes without a timer firing. */
async function passesAtOnce(checkpoint) {
  let hasPassed = false;
  void checkpoint().then(() => (hasPassed = true));
  await Promise.resolve();
  return hasPassed;
}

test('yields after a long run of JavaScript', async () => {
  const checkpoint = createCheckpoint(1, {});
  await checkpoint();

  jest.setSystemTime(Date.now() + 50);

  expect(await passesAtOnce(checkpoint)).toBe(false);
});

test('does not yield again after the task waited for something else', async () => {
  const checkpoint = createCheckpoint(1, {});
  await checkpoint();

  jest.setSystemTime(Date.now() + 15);
  await jest.runOnlyPendingTimersAsync();
  jest.setSystemTime(Date.now() + 15);

  expect(await passesAtOnce(checkpoint)).toBe(true);
});
