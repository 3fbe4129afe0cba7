import { reopenStorage } from '../../testing/storage.ts';
import { createRecording, getTrack, recordPoints } from '../../testing/tracks.ts';
import { getElapsedMs } from '../model/track.ts';
import { dismissInterruption } from '../storage/tracks.ts';
import { continueTrack, pauseTrack, recoverTrack, startTrack } from './track-recorder.ts';

async function relaunchApp(hasBackgroundUpdates, delayMs) {
  const recording = await createRecording(25);
  recording.storage.clock.advance(delayMs);
  const storage = await reopenStorage(recording.storage);
  return { storage, ...(await recoverTrack(storage, { hasBackgroundUpdates })) };
}

test.each([
  ['active', true, 2000],
  ['interrupted', true, 600_000],
  ['interrupted', false, 2000],
])('is %s with registration %s after %i ms', async (expected, hasBackgroundUpdates, delayMs) => {
  expect((await relaunchApp(hasBackgroundUpdates, delayMs)).outcome).toBe(expected);
});

test('keeps a track without signal active when only the UI was destroyed', async () => {
  const { storage } = await createRecording(25);
  storage.clock.advance(600_000);

  const { outcome } = await recoverTrack(storage, { hasBackgroundUpdates: true });

  expect(outcome).toBe('active');
});

test('keeps a track paused when only the UI was destroyed', async () => {
  const { storage, trackId } = await createRecording(25);
  await pauseTrack(storage);

  await recoverTrack(storage, { hasBackgroundUpdates: false });

  expect(getTrack(storage, trackId).status).toBe('paused');
});

test('leaves out the time before the system restarted the task in a new process', async () => {
  const recording = await createRecording(25);
  recording.storage.clock.advance(600_000);
  const storage = await reopenStorage(recording.storage);

  await recordPoints(storage, 11);

  // 24 intervals of 3 s before the restart, and 10 after it.
  expect(getElapsedMs(getTrack(storage, recording.trackId), storage.clock.now())).toBe(102_000);
});

test('stops offering an interrupted track once another one starts', async () => {
  const { storage, trackId } = await relaunchApp(false, 600_000);

  await startTrack(storage, getTrack(storage, trackId).projectId, 'Afternoon');

  expect(getTrack(storage, trackId).isInterrupted).toBe(false);
});

test('saves an interrupted track as of its last fix', async () => {
  const { storage, trackId } = await relaunchApp(false, 600_000);

  expect(getTrack(storage, trackId)).toMatchObject({
    status: 'saved',
    pointCount: 25,
    recordedMs: 72_000,
  });
});

test('keeps the offer to continue over another restart', async () => {
  const { storage, trackId } = await relaunchApp(false, 0);

  expect(getTrack(await reopenStorage(storage), trackId).isInterrupted).toBe(true);
});

test.each([continueTrack, dismissInterruption])('ends the offer with %p', async (answer) => {
  const { storage, trackId } = await relaunchApp(false, 0);

  await answer(storage, trackId);

  expect(getTrack(storage, trackId).isInterrupted).toBe(false);
});
