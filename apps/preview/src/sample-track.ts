import type { Position } from '@offline-mapper/core/geo/types.ts';
import type { Storage } from '@offline-mapper/core/storage/context.ts';
import { beginEdit } from '@offline-mapper/core/storage/revisions.ts';
import {
  appendImportedPoints,
  insertStagedTrack,
  publishStagedTrack,
} from '@offline-mapper/core/storage/track-import.ts';

const START_TIME_MS = new Date('2027-01-08T09:12').getTime();

/** The route's positions are 10 m apart, so this is 4.5 km/h. */
const POINT_INTERVAL_MS = 8000;

/** Stores `route` as a saved track. */
export function addSampleTrack(
  storage: Storage,
  projectId: string,
  route: readonly Position[],
): Promise<void> {
  const points = route.map(([longitude, latitude, altitudeM = null], index) => ({
    segment: 0,
    longitude,
    latitude,
    altitudeM,
    timeMs: START_TIME_MS + index * POINT_INTERVAL_MS,
    accuracyM: 4,
  }));
  return storage.database.write(async (transaction) => {
    const trackId = await insertStagedTrack(storage, transaction, {
      projectId,
      name: 'North pasture loop',
      altitudeReference: 'ellipsoid',
    });
    await appendImportedPoints(transaction, trackId, points);
    await publishStagedTrack(await beginEdit(storage, transaction, projectId), trackId);
  });
}
