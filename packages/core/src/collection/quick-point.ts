import type { Position } from '../geo/types.ts';
import type { FeatureContent } from '../model/feature.ts';
import { getFixPosition, type Fix } from '../model/fix.ts';
import type { Storage } from '../storage/context.ts';
import { createFeature } from '../storage/features.ts';

/**
 * A geometry cannot say what its Z refers to, so Z is always height above sea level, as in GPX and
 * KML. An ellipsoidal height differs from that by up to 100 m and is left out.
 */
export function getFeaturePosition(fix: Fix): Position {
  if (fix.altitude?.reference !== 'seaLevel') return getFixPosition(fix);
  return [fix.longitude, fix.latitude, fix.altitude.heightM];
}

/** Returns a point at `fix` whose form is still to be filled in. */
export function buildFixContent(fix: Fix, headingDeg: number | null): FeatureContent {
  return {
    geometry: { type: 'Point', coordinates: getFeaturePosition(fix) },
    attributes: {},
    isFormSaved: false,
    accuracyM: fix.accuracyM,
    headingDeg,
  };
}

/** Returns the new feature's id. */
export function createQuickPoint(storage: Storage, layerId: string, fix: Fix): Promise<string> {
  return createFeature(storage, layerId, buildFixContent(fix, null));
}
