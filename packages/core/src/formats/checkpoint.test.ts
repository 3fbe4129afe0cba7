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

  jest.setSystemTime(Date.now() + 20);

  expect(await passesAtOnce(checkpoint)).toBe(false);
});

test('does not yield again after the task waited for something else', async () => {
  const checkpoint = createCheckpoint(1, {});
  await checkpoint();

  jest.setSystemTime(Date.now() + 10);
  await jest.runOnlyPendingTimersAsync();
  jest.setSystemTime(Date.now() + 10);

  expect(await passesAtOnce(checkpoint)).toBe(true);
});

test('lets the events that arrived during a very long run go first', async () => {
  const checkpoint = createCheckpoint(1, {});
  await checkpoint();
  const order = [];
  setTimeout(() => order.push('event'));
  jest.setSystemTime(Date.now() + 60);

  void checkpoint().then(() => order.push('task'));
  await jest.runAllTimersAsync();

  expect(order).toEqual(['event', 'task']);
});
