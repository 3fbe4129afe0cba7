import { mapInSteps, runSteps, runStepsAsync } from './steps.ts';

/** Takes `stepCount` steps of 15 ms each on a fake clock, and records them in `events`. */
function* runSlowSteps(stepCount, events = []) {
  let nowMs = Date.now();
  jest.spyOn(Date, 'now').mockImplementation(() => nowMs);
  for (let index = 0; index < stepCount; index++) {
    nowMs += 15;
    events.push('step');
    yield;
  }
}

afterEach(() => jest.restoreAllMocks());

test('maps every item with its index', () => {
  const results = runSteps(mapInSteps(Array(600).fill(2), (item, index) => item * index));

  expect(results).toEqual(Array.from({ length: 600 }, (_, index) => 2 * index));
});

test('lets a timer run before a long calculation ends', async () => {
  const events = [];
  setTimeout(() => events.push('timer'), 0);

  await runStepsAsync(runSlowSteps(4, events));

  expect(events.slice(0, -1)).toContain('timer');
});

test('stops when the signal is aborted midway', async () => {
  const controller = new AbortController();
  setTimeout(() => controller.abort(), 0);

  await expect(runStepsAsync(runSlowSteps(4), controller.signal)).rejects.toMatchObject({
    failure: { code: 'cancelled' },
  });
});
