import { setFeatureDeleted } from '../src/storage/features.ts';
import { setTrackDeleted } from '../src/storage/tracks.ts';
import { createFeatureWithPhoto, createFormProject } from './collection.ts';
import { createTrackPoint, importTrack } from './tracks.ts';

export const DAY_MS = 86_400_000;

export async function createDeletedFeature() {
  const project = await createFormProject();
  const id = await createFeatureWithPhoto(project.storage, project.layerId);
  await setFeatureDeleted(project.storage, id, true);
  return { ...project, item: { kind: 'feature', id } };
}

export async function createDeletedTrack(storage, projectId, pointCount = 1) {
  const { id } = await importTrack(storage, projectId, Array(pointCount).fill(createTrackPoint()));
  await setTrackDeleted(storage, id, true);
  return { kind: 'track', id };
}
