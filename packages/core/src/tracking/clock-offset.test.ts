import { createClockOffset, observeFixArrival } from './clock-offset.ts';

function measureOffsetMs(timestampsMs, arrivalTimesMs) {
  const state = createClockOffset();
  timestampsMs.forEach((timeMs, index) => observeFixArrival(state, timeMs, arrivalTimesMs[index]));
  return state.offsetMs;
}

test('measures a device clock that is ahead', () => {
  expect(measureOffsetMs([0, 1000], [60_100, 61_000])).toBe(60_000);
});

test('measures a device clock that is behind', () => {
  expect(measureOffsetMs([60_000, 61_000], [0, 1000])).toBe(-60_000);
});

test('takes no offset from a cached fix that is reported twice', () => {
  expect(measureOffsetMs([0, 0], [60_000, 60_000])).toBeNull();
});

test('takes no offset from a backlog', () => {
  expect(measureOffsetMs([0, 1000, 2000], [60_000, 60_010, 60_020])).toBeNull();
});
