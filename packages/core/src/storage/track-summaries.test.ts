import { mergeFile, sendFile, transferProject } from '../../testing/merge.ts';
import { simulateRoute } from '../../testing/simulated-route.ts';
import { reopenStorage } from '../../testing/storage.ts';
import { createRecording, deliverFixes, getTrack } from '../../testing/tracks.ts';
import { undoMerge } from '../merge/undo-merge.ts';
import {
  continueTrack,
  pauseTrack,
  recoverTrack,
  resumeTrack,
  startTrack,
  stopTrack,
} from '../tracking/track-recorder.ts';
import { calculateTrackStatistics } from '../tracking/track-statistics.ts';
import { purgeDeletedItems } from './purge.ts';
import { setTrackDeleted } from './tracks.ts';

/** Records over one chunk of points, and returns where they end. */
async function recordClimb(storage, origin = [10, 47.5]) {
  const startTimeMs = storage.clock.now();
  const { fixes } = simulateRoute([{ durationS: 1500, climbMps: 0.1 }], { startTimeMs, origin });
  await deliverFixes(storage, fixes);
  return [fixes.at(-1).longitude, fixes.at(-1).latitude];
}

async function createClimb() {
  const recording = await createRecording();
  return { ...recording, end: await recordClimb(recording.storage) };
}

/** Returns a device whose copy of a track a merge has extended. */
async function createExtendedCopy() {
  const { storage, projectId, trackId, end } = await createClimb();
  const device = await transferProject(storage, projectId);
  await recordClimb(storage, end);
  await mergeFile(device, await sendFile(storage, projectId));
  return { storage: device, projectId, trackId };
}

const CHANGES = {
  async 'a pause'() {
    const { storage, trackId, end } = await createClimb();
    await pauseTrack(storage);
    storage.clock.advance(60_000);
    await resumeTrack(storage);
    await recordClimb(storage, end);
    return { storage, trackId };
  },
  async 'a deletion that is undone before the track is continued'() {
    const { storage, trackId, end } = await createClimb();
    await stopTrack(storage);
    await setTrackDeleted(storage, trackId, true);
    await setTrackDeleted(storage, trackId, false);
    await continueTrack(storage, trackId);
    await recordClimb(storage, end);
    return { storage, trackId };
  },
  async 'a kill'() {
    const { storage: killed, trackId, end } = await createClimb();
    const storage = await reopenStorage(killed);
    await recoverTrack(storage, { hasBackgroundUpdates: true });
    await recordClimb(storage, end);
    return { storage, trackId };
  },
  'a merge that extends the track': createExtendedCopy,
  async 'undoing that merge'() {
    const copy = await createExtendedCopy();
    await undoMerge(copy.storage, copy.projectId);
    return copy;
  },
  async 'the purge of a track whose key is used again'() {
    const { storage, projectId, trackId: purgedId } = await createClimb();
    await stopTrack(storage);
    await setTrackDeleted(storage, purgedId, true);
    await purgeDeletedItems(storage, projectId);
    const trackId = await startTrack(storage, projectId, 'Afternoon');
    await recordClimb(storage, [11, 48]);
    return { storage, trackId };
  },
};

test.each(Object.entries(CHANGES))('stored totals match the points after %s', async (_, change) => {
  const { storage, trackId } = await change();
  const track = getTrack(storage, trackId);

  const statistics = await calculateTrackStatistics(storage, track);

  const deletedRows = await storage.database.write((sql) =>
    sql.query('DELETE FROM track_summaries RETURNING track_key'),
  );
  expect(deletedRows).not.toEqual([]);
  expect(statistics).toEqual(await calculateTrackStatistics(storage, track));
});
