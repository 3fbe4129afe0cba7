import { createTestProject } from '../../testing/storage.ts';
import {
  createRecording,
  createTrackPoint,
  getTrack,
  importTrack,
  recordPoints,
} from '../../testing/tracks.ts';
import { calculatePathLengthM } from '../geo/distance.ts';
import { continueTrack, stopTrack } from '../tracking/track-recorder.ts';
import {
  getChunkVersion,
  loadTrackChunks,
  loadTrackTail,
  TRACK_VERTEX_BUDGET,
} from './track-viewport.ts';

const WORLD = [-180, -85, 180, 85];

async function loadPaths(storage, trackId, bounds = WORLD, zoom = 18) {
  const chunks = await loadTrackChunks(storage, { trackIds: [trackId], bounds, zoom });
  return chunks.flatMap(({ geometryJson }) => JSON.parse(geometryJson).coordinates);
}

function sumLengthsM(paths) {
  return paths.reduce((lengthM, path) => lengthM + calculatePathLengthM(path), 0);
}

/** Runs east in steps of 0.0001°, with points up to 3 m to the north. */
async function createZigzag(pointCount, startLongitude = 10) {
  const { storage, projectId } = await createTestProject();
  const points = Array.from({ length: pointCount }, (_, index) =>
    createTrackPoint({
      longitude: startLongitude + index / 10_000,
      latitude: ((index % 2) * (2 + Math.sin(index / 9))) / 110_000,
    }),
  );
  return { storage, track: await importTrack(storage, projectId, points) };
}

test('draws a recording from its chunks and its tail without a gap', async () => {
  const { storage, trackId } = await createRecording(600);

  const paths = [
    ...(await loadPaths(storage, trackId)),
    ...(await loadTrackTail(storage, trackId)),
  ];

  expect(sumLengthsM(paths)).toBeCloseTo(5990, 0);
});

test('keeps the tail short on a long recording', async () => {
  const { storage, trackId } = await createRecording(20 * 256 + 100);

  expect((await loadTrackTail(storage, trackId)).flat()).toHaveLength(101);
});

test('keeps a chunk in the tail just after it becomes full', async () => {
  const { storage, trackId } = await createRecording(257);

  expect((await loadTrackTail(storage, trackId)).flat()).toHaveLength(257);
});

test('keeps the chunk version while only the tail grows', async () => {
  const { storage, trackId } = await createRecording(300);
  const track = getTrack(storage, trackId);

  expect(getChunkVersion({ ...track, pointCount: 511 })).toBe(getChunkVersion(track));
});

test('has another chunk version when a saved track keeps its count of points but not its length', async () => {
  const { storage, trackId } = await createRecording(5);
  await stopTrack(storage);
  const track = getTrack(storage, trackId);

  expect(getChunkVersion({ ...track, distanceM: 60 })).not.toBe(getChunkVersion(track));
});

test('draws a continued track once, with no line between its segments', async () => {
  const { storage, trackId } = await createRecording(100);
  await stopTrack(storage);
  await continueTrack(storage, trackId);
  await recordPoints(storage, 200, [11, 47.5]);
  await stopTrack(storage);

  expect(sumLengthsM(await loadPaths(storage, trackId))).toBeCloseTo(990 + 1990, 0);
});

test('loads only the chunks in the viewport', async () => {
  const { storage, track } = await createZigzag(2000);

  const paths = await loadPaths(storage, track.id, [10.03, -0.001, 10.04, 0.001]);

  expect(paths.map((path) => path.length)).toEqual([257]);
});

test('simplifies for a low zoom', async () => {
  const { storage, track } = await createZigzag(256);

  expect((await loadPaths(storage, track.id, WORLD, 10)).flat()).toHaveLength(2);
});

test('simplifies further to meet the vertex budget', async () => {
  const { storage, track } = await createZigzag(TRACK_VERTEX_BUDGET + 1);

  const paths = await loadPaths(storage, track.id);

  expect(paths.flat().length).toBeLessThanOrEqual(TRACK_VERTEX_BUDGET);
  expect(sumLengthsM(paths) / track.distanceM).toBeGreaterThan(0.95);
});

test('finds a continuous chunk from the other side of 180°', async () => {
  const { storage, track } = await createZigzag(201, 179.99);

  const paths = await loadPaths(storage, track.id, [-179.999, -1, -179, 1], 10);

  expect(paths).toEqual([
    [
      [179.99, 0],
      [expect.closeTo(180.01, 6), 0],
    ],
  ]);
});
