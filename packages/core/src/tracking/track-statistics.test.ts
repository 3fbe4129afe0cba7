import { START_TIME_MS } from '../../testing/platform.ts';
import { CORRELATED_ERROR, simulateRoute, WHITE_ERROR } from '../../testing/simulated-route.ts';
import { createTestProject } from '../../testing/storage.ts';
import {
  createRecording,
  createTrackPoint,
  deliverFixes,
  getTrack,
  importTrack,
} from '../../testing/tracks.ts';
import { findProfileSample, MAX_PROFILE_SAMPLE_COUNT } from '../model/elevation-profile.ts';
import { CHUNK_POINT_COUNT } from '../storage/track-chunks.ts';
import { readTrackPath } from './track-path.ts';
import { calculateTrackStatistics } from './track-statistics.ts';

async function measureRoute(legs, options = {}) {
  const { storage, trackId } = await createRecording();
  const { fixes } = simulateRoute(legs, { startTimeMs: START_TIME_MS, ...options });
  await deliverFixes(storage, fixes);
  return calculateTrackStatistics(storage, getTrack(storage, trackId));
}

const calculateError = (actual, expected) => Math.abs(actual / expected - 1);

test('leaves a stop out of the moving time and the speed', async () => {
  const legs = [{ durationS: 900 }, { durationS: 600, speedMps: 0 }, { durationS: 900 }];

  const statistics = await measureRoute(legs, { error: CORRELATED_ERROR });

  expect(statistics.durationMs).toBe(2_399_000);
  expect(calculateError(statistics.movingMs, 1_800_000)).toBeLessThan(0.03);
  expect(calculateError(statistics.movingSpeedMps, 1.4)).toBeLessThan(0.03);
});

test('counts a tunnel as moving time', async () => {
  const legs = [{ durationS: 300 }, { durationS: 300, hasSignal: false }, { durationS: 300 }];

  expect(calculateError((await measureRoute(legs)).movingMs, 900_000)).toBeLessThan(0.01);
});

test.each([
  ['correlated', CORRELATED_ERROR],
  ['white', WHITE_ERROR],
])('adds under 5 m of ascent a kilometre on flat ground with %s error', async (_, error) => {
  const { ascentM, distanceM } = await measureRoute([{ durationS: 4 * 3600 }], { error });

  expect(ascentM / (distanceM / 1000)).toBeLessThan(5);
});

test('measures the ascent and descent of a hill within 10%', async () => {
  const legs = [
    { durationS: 2000, climbMps: 0.15 },
    { durationS: 1000, climbMps: -0.2 },
  ];

  const { ascentM, descentM } = await measureRoute(legs, { error: CORRELATED_ERROR });

  expect(calculateError(ascentM, 300)).toBeLessThan(0.1);
  expect(calculateError(descentM, 200)).toBeLessThan(0.1);
});

test('bounds the profile of a long track', async () => {
  const { profile } = await measureRoute([{ durationS: 4 * 3600 }]);

  expect(profile.length).toBeGreaterThan(MAX_PROFILE_SAMPLE_COUNT - 3);
  expect(profile.length).toBeLessThanOrEqual(MAX_PROFILE_SAMPLE_COUNT);
});

test('finds the position and height at a distance along the profile', async () => {
  const { profile } = await measureRoute([{ durationS: 1000, bearingDeg: 0, climbMps: 0.14 }]);

  // 0.009° of latitude is 1,000.8 m, on a slope of 10%.
  expect(findProfileSample(profile, 1000)).toMatchObject({
    position: [10, expect.closeTo(47.509, 4)],
    altitudeM: expect.closeTo(600, -0.5),
  });
});

test('reports only the distance of a track without times and altitudes', async () => {
  const { storage, projectId } = await createTestProject();
  const points = [47, 48].map((latitude) => createTrackPoint({ latitude }));

  const statistics = await calculateTrackStatistics(
    storage,
    await importTrack(storage, projectId, points),
  );

  expect(statistics).toEqual({
    distanceM: expect.closeTo(111_195, 0),
    durationMs: null,
    movingMs: null,
    movingSpeedMps: null,
    ascentM: null,
    descentM: null,
    profile: [],
  });
});

test('gives the same statistics for points that arrive in small batches', async () => {
  const legs = [{ durationS: 3000, climbMps: 0.1 }];
  const { storage, trackId } = await createRecording();
  const { fixes } = simulateRoute(legs, { startTimeMs: START_TIME_MS });
  for (let index = 0; index < fixes.length; index += 170) {
    await deliverFixes(storage, fixes.slice(index, index + 170));
  }

  const statistics = await calculateTrackStatistics(storage, getTrack(storage, trackId));

  expect(statistics).toEqual(await measureRoute(legs));
});

test('reads none of the points in full chunks', async () => {
  const { storage, projectId } = await createTestProject();
  const points = Array.from({ length: 2 * CHUNK_POINT_COUNT }, (_, index) =>
    createTrackPoint({ latitude: 47 + index * 0.0001, timeMs: index * 1000 }),
  );
  const track = await importTrack(storage, projectId, points);
  await storage.database.write((sql) => sql.query('DELETE FROM track_points'));

  expect((await calculateTrackStatistics(storage, track)).movingMs).toBe(511_000);
});

test('stops reading a path when cancelled', async () => {
  const { storage, trackId } = await createRecording(5);

  const result = readTrackPath(storage, getTrack(storage, trackId), {
    signal: AbortSignal.abort(),
  });

  await expect(result).rejects.toMatchObject({ failure: { code: 'cancelled' } });
});

test('joins the segments into one path', async () => {
  const { storage, projectId } = await createTestProject();
  const points = [0, 0, 1].map((segment, index) => createTrackPoint({ segment, latitude: index }));

  const path = await readTrackPath(storage, await importTrack(storage, projectId, points));

  expect(path).toEqual([
    [10, 0],
    [10, 1],
    [10, 2],
  ]);
});
