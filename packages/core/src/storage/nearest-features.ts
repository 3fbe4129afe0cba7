import { toRadians, wrapLongitude } from '../geo/angles.ts';
import type { Bounds, Position } from '../geo/types.ts';
import type { Feature } from '../model/feature.ts';
import type { Storage } from './context.ts';
import { FEATURE_COLUMNS, toFeature, type FeatureRow } from './feature-rows.ts';
import { buildSpatialFilter } from './spatial-filter.ts';

export interface NearestQuery {
  layerId: string;
  position: Position;
  excludedIds: readonly string[];
}

export interface NearbyFeature {
  feature: Feature;
  /** From the position to the feature's bounding box, in degrees of latitude. */
  boxDistanceDeg: number;
}

/** Returns one page of the features in `bounds` that need a description, nearest box first. */
export async function listUndescribedFeatures(
  { database }: Storage,
  { layerId, position: [longitude, latitude], excludedIds }: NearestQuery,
  page: { bounds: Bounds; offset: number; limit: number },
): Promise<NearbyFeature[]> {
  const { clause, parameters } = buildSpatialFilter([layerId], page.bounds);
  const rows = await database.read((sql) =>
    sql.query<FeatureRow & { squared_distance: number }>(
      `WITH origin (x, y, x_scale) AS (VALUES (?, ?, ?)),
       offsets AS (
         SELECT features.key, abs((west + east) / 2 - (SELECT x FROM origin)) AS center_dx,
           (east - west) / 2 AS half_width, south, north
         ${clause} AND features.status = 'needs_description'
           AND features.id NOT IN (SELECT value FROM json_each(?))),
       gaps AS (
         SELECT key, max(0, min(center_dx, abs(center_dx - 360)) - half_width) * x_scale AS dx,
           max(0, south - y, y - north) AS dy
         FROM origin CROSS JOIN offsets),
       nearest AS (
         SELECT key, dx * dx + dy * dy AS squared_distance FROM gaps
         ORDER BY squared_distance, key LIMIT ? OFFSET ?)
       SELECT ${FEATURE_COLUMNS}, squared_distance
       FROM nearest CROSS JOIN features ON features.key = nearest.key
         CROSS JOIN layers ON layers.key = features.layer_key
       ORDER BY squared_distance`,
      [
        wrapLongitude(longitude),
        latitude,
        Math.cos(toRadians(latitude)),
        ...parameters,
        JSON.stringify(excludedIds),
        page.limit,
        page.offset,
      ],
    ),
  );
  return rows.map((row) => ({
    feature: toFeature(row),
    boxDistanceDeg: Math.sqrt(row.squared_distance),
  }));
}
