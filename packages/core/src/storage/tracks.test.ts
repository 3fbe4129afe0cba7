import { createTestProject, queryRows, reopenStorage } from '../../testing/storage.ts';
import { createTrackPoint, getTrack, importTrack, readPoints } from '../../testing/tracks.ts';
import { appendImportedPoints, deleteStagedTracks, insertStagedTrack } from './track-import.ts';
import { listTracks, renameTrack, setTrackDeleted, setTrackVisible } from './tracks.ts';

async function createSavedTrack(...batches) {
  const { storage, projectId } = await createTestProject();
  return { storage, projectId, track: await importTrack(storage, projectId, ...batches) };
}

async function createStagedTrack() {
  const { storage, projectId } = await createTestProject();
  await storage.database.write(async (transaction) => {
    const track = { projectId, name: 'Staged', altitudeReference: null };
    const id = await insertStagedTrack(storage, transaction, track);
    await appendImportedPoints(transaction, id, [createTrackPoint()]);
  });
  return { storage, projectId };
}

test('renames a track', async () => {
  const { storage, track } = await createSavedTrack();

  await renameTrack(storage, track.id, ' East fence ');

  expect(getTrack(storage, track.id).name).toBe('East fence');
});

test('keeps a track hidden after a restart', async () => {
  const { storage, track } = await createSavedTrack();

  await setTrackVisible(storage, track.id, false);

  expect(getTrack(await reopenStorage(storage), track.id).isVisible).toBe(false);
});

test('leaves a deleted track out of the list', async () => {
  const { storage, projectId, track } = await createSavedTrack();

  await setTrackDeleted(storage, track.id, true);

  expect(listTracks(storage, projectId)).toEqual([]);
});

test('restores a deleted track', async () => {
  const { storage, projectId, track } = await createSavedTrack([createTrackPoint()]);
  await setTrackDeleted(storage, track.id, true);

  await setTrackDeleted(storage, track.id, false);

  expect(listTracks(storage, projectId)).toEqual([track]);
});

test('lists the newest track first', async () => {
  const { storage, projectId } = await createSavedTrack([createTrackPoint({ timeMs: 1000 })]);
  await importTrack(storage, projectId, [createTrackPoint({ timeMs: 2000 })]);

  expect(listTracks(storage, projectId).map((track) => track.startedAtMs)).toEqual([2000, 1000]);
});

test('totals an import across batches, and not across segments', async () => {
  const { track } = await createSavedTrack(
    [createTrackPoint({ latitude: 0, timeMs: 1000 })],
    [
      createTrackPoint({ latitude: 1, timeMs: 3000 }),
      createTrackPoint({ latitude: 5, timeMs: 9000, segment: 1 }),
    ],
  );

  expect(track).toMatchObject({
    pointCount: 3,
    segmentCount: 2,
    distanceM: expect.closeTo(111_195, 0),
    bounds: [10, 0, 10, 5],
    startedAtMs: 1000,
    endedAtMs: 9000,
    recordedMs: 2000,
  });
});

test('reads back every point exactly and in order', async () => {
  const points = Array.from({ length: 4500 }, (_, index) =>
    createTrackPoint({
      longitude: 10 + index / 70_000,
      altitudeM: index / 3,
      timeMs: 1.8e12 + index,
    }),
  );

  const { storage, track } = await createSavedTrack(points);

  expect(await readPoints(storage, track.id)).toMatchObject(points);
});

test('hides a staged track, also after a restart', async () => {
  const { storage, projectId } = await createStagedTrack();

  expect(listTracks(await reopenStorage(storage), projectId)).toEqual([]);
});

test('deletes a staged track with its points', async () => {
  const { storage } = await createStagedTrack();

  await storage.database.write(deleteStagedTracks);

  expect(await queryRows(storage, 'SELECT * FROM track_points')).toEqual([]);
});
