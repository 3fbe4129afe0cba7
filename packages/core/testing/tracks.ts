import { getEntity } from '../src/storage/entity-store.ts';
import { beginEdit } from '../src/storage/revisions.ts';
import {
  appendImportedPoints,
  insertStagedTrack,
  publishStagedTrack,
} from '../src/storage/track-import.ts';
import { readTrackPointBatches } from '../src/storage/track-points.ts';
import { recordFixes, startTrack } from '../src/tracking/track-recorder.ts';
import { createPointFixes } from './simulated-route.ts';
import { createTestProject } from './storage.ts';

export function getTrack(storage, trackId) {
  return getEntity(storage.store, 'tracks', trackId);
}

export async function readPoints(storage, trackId) {
  const points = [];
  for await (const batch of readTrackPointBatches(storage, trackId)) points.push(...batch);
  return points;
}

/** Advances the fake clock to the last of `fixes` and records them as one batch. */
export function deliverFixes(storage, fixes) {
  storage.clock.advance(Math.max(0, fixes.at(-1).timestampMs - storage.clock.now()));
  return recordFixes(storage, fixes);
}

/** Records `pointCount` points, 10 m and 3 s apart, starting now. */
export function recordPoints(storage, pointCount, origin = [10, 47.5]) {
  const startTimeMs = storage.clock.now();
  return deliverFixes(storage, createPointFixes(pointCount, { startTimeMs, origin }));
}

/** Opens a new project with a track that is recording and has `pointCount` points. */
export async function createRecording(pointCount = 0) {
  const project = await createTestProject();
  const trackId = await startTrack(project.storage, project.projectId, 'Morning');
  if (pointCount > 0) await recordPoints(project.storage, pointCount);
  return { ...project, trackId };
}

export function createTrackPoint(overrides = {}) {
  return {
    segment: 0,
    longitude: 10,
    latitude: 47.5,
    altitudeM: null,
    timeMs: null,
    accuracyM: null,
    ...overrides,
  };
}

/** Stores a saved track with one append for each of `batches`, and returns its entity. */
export async function importTrack(storage, projectId, ...batches) {
  const trackId = await storage.database.write(async (transaction) => {
    const track = { projectId, name: 'Imported', altitudeReference: null };
    const id = await insertStagedTrack(storage, transaction, track);
    for (const points of batches) await appendImportedPoints(transaction, id, points);
    await publishStagedTrack(await beginEdit(storage, transaction, projectId), id);
    return id;
  });
  return getTrack(storage, trackId);
}
