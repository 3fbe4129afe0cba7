import { createFix } from '../../testing/factories.ts';
import { START_TIME_MS } from '../../testing/platform.ts';
import {
  addSpikes,
  CORRELATED_ERROR,
  createPointFixes,
  simulateRoute,
} from '../../testing/simulated-route.ts';
import { createTestProject, reopenStorage } from '../../testing/storage.ts';
import {
  createRecording,
  deliverFixes,
  getTrack,
  readPoints,
  recordPoints,
} from '../../testing/tracks.ts';
import { getElapsedMs, getTrackSignal } from '../model/track.ts';
import { updateSettings } from '../storage/settings.ts';
import { setProjectDeleted } from '../storage/projects.ts';
import { setTrackDeleted } from '../storage/tracks.ts';
import {
  continueTrack,
  pauseTrack,
  recordFixes,
  resumeTrack,
  startTrack,
  stopTrack,
} from './track-recorder.ts';

const FIXES = createPointFixes(10, { startTimeMs: START_TIME_MS });
const TRACK_RECORDING = { failure: { code: 'trackRecording' } };

describe('recording', () => {
  test('reports that nothing is recording without a track', async () => {
    const { storage } = await createTestProject();

    expect(await recordFixes(storage, FIXES)).toEqual({ isRecording: false });
  });

  test('keeps running totals', async () => {
    const { storage, trackId } = await createRecording(25);

    expect(getTrack(storage, trackId)).toMatchObject({
      pointCount: 25,
      distanceM: expect.closeTo(240, 2),
      startPosition: [10, 47.5],
      altitudeReference: 'ellipsoid',
    });
  });

  test('applies the interval from the settings', async () => {
    const { storage, trackId } = await createRecording();
    await updateSettings(storage, { trackIntervalS: 9 });

    await recordFixes(storage, FIXES);

    // At 0, 9, 18 and 27 s.
    expect(getTrack(storage, trackId).pointCount).toBe(4);
  });

  test('stores no fix twice when concurrent batches overlap', async () => {
    const { storage, trackId } = await createRecording();

    await Promise.all(
      [FIXES.slice(0, 6), FIXES.slice(3), FIXES].map((batch) => recordFixes(storage, batch)),
    );

    expect(getTrack(storage, trackId).pointCount).toBe(10);
  });

  test('records the same track from batches and restarts as from one batch', async () => {
    const route = simulateRoute([{ durationS: 600 }], {
      error: CORRELATED_ERROR,
      startTimeMs: START_TIME_MS,
    });
    const fixes = addSpikes(route.fixes, 1);
    const expected = await createRecording();
    await deliverFixes(expected.storage, fixes);
    let { storage, trackId } = await createRecording();

    for (let index = 0; index < fixes.length; index += 37) {
      await deliverFixes(storage, fixes.slice(Math.max(0, index - 5), index + 37));
      storage = await reopenStorage(storage);
    }

    expect(await readPoints(storage, trackId)).toEqual(
      await readPoints(expected.storage, expected.trackId),
    );
  });

  test('keeps the bounds narrow across 180°', async () => {
    const { storage, trackId } = await createRecording();

    await recordPoints(storage, 20, [179.999, 0.5]);

    expect(getTrack(storage, trackId).bounds).toEqual([
      179.999,
      0.5,
      expect.closeTo(180.0007, 4),
      0.5,
    ]);
  });

  test('refuses a second track', async () => {
    const { storage, projectId } = await createRecording();

    await expect(startTrack(storage, projectId, 'Second')).rejects.toMatchObject(TRACK_RECORDING);
  });

  test('refuses to delete the project of an active track', async () => {
    const { storage, projectId } = await createRecording();

    await expect(setProjectDeleted(storage, projectId, true)).rejects.toMatchObject(
      TRACK_RECORDING,
    );
  });

  test('refuses to delete an active track', async () => {
    const { storage, trackId } = await createRecording();

    await expect(setTrackDeleted(storage, trackId, true)).rejects.toMatchObject(TRACK_RECORDING);
  });
});

describe('pause and stop', () => {
  test('stores nothing while paused, and keeps the location task', async () => {
    const { storage, trackId } = await createRecording();
    await pauseTrack(storage);

    expect(await recordFixes(storage, FIXES)).toEqual({ isRecording: true });
    expect(getTrack(storage, trackId).pointCount).toBe(0);
  });

  test.each([
    ['a pause', pauseTrack, resumeTrack],
    ['a stop', stopTrack, continueTrack],
  ])('counts neither distance nor time across %s', async (_, suspend, resume) => {
    const { storage, trackId } = await createRecording(5);
    await suspend(storage);
    storage.clock.advance(600_000);

    await resume(storage, trackId);
    await recordPoints(storage, 5, [10.01, 47.5]);

    const track = getTrack(storage, trackId);
    expect(track).toMatchObject({ segmentCount: 2, distanceM: expect.closeTo(80, 2) });
    expect(getElapsedMs(track, storage.clock.now())).toBe(24_000);
  });

  test('saves the track when it stops', async () => {
    const { storage, trackId } = await createRecording(5);

    await stopTrack(storage);

    expect(getTrack(storage, trackId)).toMatchObject({
      status: 'saved',
      endedAtMs: START_TIME_MS + 12_000,
    });
  });

  test('refuses to continue a deleted track', async () => {
    const { storage, trackId } = await createRecording(5);
    await stopTrack(storage);
    await setTrackDeleted(storage, trackId, true);

    await expect(continueTrack(storage, trackId)).rejects.toMatchObject({
      failure: { code: 'notFound' },
    });
  });
});

describe('signal', () => {
  test.each([
    ['searching', 0, 5000],
    ['good', 5, 5000],
    ['lost', 5, 20_000],
  ])('is %s after %i points and %i ms', async (expected, pointCount, delayMs) => {
    const { storage, trackId } = await createRecording(pointCount);

    expect(getTrackSignal(getTrack(storage, trackId), storage.clock.now() + delayMs)).toBe(
      expected,
    );
  });

  test('is poor while only inaccurate fixes arrive', async () => {
    const { storage, trackId } = await createRecording(5);

    await deliverFixes(storage, [
      createFix({ accuracyM: 80, timestampMs: START_TIME_MS + 60_000 }),
    ]);

    expect(getTrackSignal(getTrack(storage, trackId), storage.clock.now())).toBe('poor');
  });
});

describe('a failed commit', () => {
  async function failBatch(fixes) {
    const recording = await createRecording();
    recording.platform.faults.isDiskFull = true;
    await expect(deliverFixes(recording.storage, fixes)).rejects.toThrow('disk is full');
    recording.platform.faults.isDiskFull = false;
    return recording;
  }

  test('is shown on the track', async () => {
    const { storage, trackId } = await failBatch(FIXES);

    expect(getTrack(storage, trackId)).toMatchObject({ pointCount: 0, saveFailure: 'storageFull' });
  });

  test('leaves its fixes for the next batch', async () => {
    const { storage, trackId } = await failBatch(FIXES.slice(0, 6));

    await recordFixes(storage, FIXES.slice(6));

    expect(getTrack(storage, trackId)).toMatchObject({ pointCount: 10, saveFailure: null });
  });

  test('of a long backlog is not retried at once', async () => {
    const { storage } = await failBatch(createPointFixes(1000, { startTimeMs: START_TIME_MS }));

    await expect(recordFixes(storage, [])).rejects.toThrow('disk is full');
  });

  test('of a long backlog is retried when the track stops', async () => {
    const { storage, trackId } = await failBatch(
      createPointFixes(1000, { startTimeMs: START_TIME_MS }),
    );

    await stopTrack(storage);

    expect(getTrack(storage, trackId).pointCount).toBe(1000);
  });
});

test('records when the device clock is an hour ahead of GPS time', async () => {
  const { storage, trackId } = await createRecording();

  for (const fix of createPointFixes(10, { startTimeMs: START_TIME_MS - 3_600_000 })) {
    await recordFixes(storage, [fix]);
    storage.clock.advance(3000);
  }

  // The first fix cannot be told from a cached one.
  expect(getTrack(storage, trackId).pointCount).toBe(9);
});
