import {
  createTeam,
  mergeFile,
  reviewFile,
  runOnFile,
  sendFile,
  transferProject,
} from '../../testing/merge.ts';
import { reopenStorage } from '../../testing/storage.ts';
import {
  createRecording,
  createTrackPoint,
  getTrack,
  importTrack,
  readPoints,
  recordPoints,
} from '../../testing/tracks.ts';
import { renameTrack, setTrackDeleted, setTrackVisible } from '../storage/tracks.ts';
import { continueTrack, recoverTrack, stopTrack } from '../tracking/track-recorder.ts';
import { undoMerge } from './undo-merge.ts';

async function sendTrack() {
  const { lead, projectId } = await createTeam();
  const points = [47, 47.1, 47.2].map((latitude) =>
    createTrackPoint({ latitude, timeMs: lead.clock.now() }),
  );
  const { id: trackId } = await importTrack(lead, projectId, points);
  return { lead, trackId, path: await sendFile(lead, projectId) };
}

/** Returns a team in which the lead has just merged a track from the colleague. */
async function createMergedTrack() {
  const team = await createTeam();
  const points = [47, 47.1].map((latitude) => createTrackPoint({ latitude }));
  const { id: trackId } = await importTrack(team.colleague, team.projectId, points);
  await team.mergeAtLead();
  return { ...team, trackId };
}

const TRACK_RECORDING = { failure: { code: 'trackRecording' } };

test('a track that is still recording arrives saved, and grows with the next file', async () => {
  const { storage, projectId, trackId } = await createRecording(5);
  const device = await transferProject(storage, projectId);
  storage.clock.advance(3000);
  await recordPoints(storage, 5, [10.001, 47.5]);

  await mergeFile(device, await sendFile(storage, projectId));

  const { pointCount } = getTrack(storage, trackId);
  expect(pointCount).toBeGreaterThan(5);
  expect(getTrack(device, trackId)).toMatchObject({ status: 'saved', pointCount });
});

test('a track that was sent while empty arrives once it has points', async () => {
  const { storage, projectId, trackId } = await createRecording();
  const device = await transferProject(storage, projectId);
  await recordPoints(storage, 5);
  await stopTrack(storage);

  await mergeFile(device, await sendFile(storage, projectId));

  expect(await readPoints(device, trackId)).toEqual(await readPoints(storage, trackId));
});

test('a track that a kill interrupted arrives with the points since the last file', async () => {
  const { storage, projectId, trackId } = await createRecording(5);
  const device = await transferProject(storage, projectId);
  await recordPoints(storage, 5, [10.001, 47.5]);
  const restarted = await reopenStorage(storage);
  await recoverTrack(restarted, { hasBackgroundUpdates: false });

  await mergeFile(device, await sendFile(restarted, projectId));

  expect(await readPoints(device, trackId)).toEqual(await readPoints(restarted, trackId));
});

test('a track keeps recording when a merge renames it', async () => {
  const { lead, colleague, trackId, mergeAtLead } = await createMergedTrack();
  await renameTrack(colleague, trackId, 'Ridge');
  await continueTrack(lead, trackId);

  await mergeAtLead();

  expect(getTrack(lead, trackId)).toMatchObject({ name: 'Ridge', status: 'recording' });
});

test('a merge does not delete a track that is recording', async () => {
  const { lead, colleague, trackId, mergeAtLead } = await createMergedTrack();
  await setTrackDeleted(colleague, trackId, true);
  await continueTrack(lead, trackId);

  await expect(mergeAtLead()).rejects.toMatchObject(TRACK_RECORDING);
});

test('undoing a merge does not remove a track that has been continued', async () => {
  const { lead, projectId, trackId } = await createMergedTrack();
  await continueTrack(lead, trackId);

  await expect(undoMerge(lead, projectId)).rejects.toMatchObject(TRACK_RECORDING);
});

test('a hidden track stays hidden when it gets new points', async () => {
  const { lead, trackId, path } = await sendTrack();
  await setTrackVisible(lead, trackId, false);
  runOnFile(path, 'DELETE FROM track_points WHERE fid = 3');

  await mergeFile(lead, path);

  expect(getTrack(lead, trackId).isVisible).toBe(false);
});

test('a deleted track point merges', async () => {
  const { lead, trackId, path } = await sendTrack();
  runOnFile(path, 'DELETE FROM track_points WHERE fid = 3');

  await mergeFile(lead, path);

  expect(getTrack(lead, trackId).pointCount).toBe(2);
});

test("an edit of a track's line is reported as not merged", async () => {
  const { lead, path } = await sendTrack();
  runOnFile(path, 'UPDATE tracks SET geom = NULL');

  expect((await reviewFile(lead, path)).review.skippedTableNames).toEqual(['tracks']);
});

test('a time that GDAL rewrote without its milliseconds is no edit', async () => {
  const { lead, path } = await sendTrack();
  runOnFile(path, `UPDATE track_points SET time = replace(time, '.000Z', 'Z')`);

  expect((await reviewFile(lead, path)).review.isEditedExternally).toBe(false);
});

test('a time that is no time is refused with its row', async () => {
  const { lead, path } = await sendTrack();
  runOnFile(path, `UPDATE track_points SET time = 'noon' WHERE fid = 2`);

  await expect(mergeFile(lead, path)).rejects.toMatchObject({
    failure: { code: 'invalidExternalEdit', fid: 2, columnName: 'time' },
  });
});

test('a dropped column of the points empties their values', async () => {
  const { lead, trackId, path } = await sendTrack();
  runOnFile(path, 'ALTER TABLE track_points DROP COLUMN time');

  await mergeFile(lead, path);

  expect((await readPoints(lead, trackId))[0].timeMs).toBeNull();
});
