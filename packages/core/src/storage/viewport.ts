import { toRadians } from '../geo/angles.ts';
import { calculateBounds, getBoundsCenter, unwrapBounds } from '../geo/bounds.ts';
import { generalizeGeometry } from '../geo/generalize.ts';
import { listPositions } from '../geo/geometry.ts';
import { getDegreesPerPixel, MAX_LATITUDE } from '../geo/mercator.ts';
import type { Bounds, Geometry, Position } from '../geo/types.ts';
import type { SqlExecutor } from '../io/sqlite.ts';
import type { FeatureStatus } from '../model/feature.ts';
import type { AttributeValue } from '../model/field.ts';
import type { Storage } from './context.ts';
import { buildSpatialFilter, type SpatialFilter } from './spatial-filter.ts';
import { queryOne } from './sql.ts';

/** The most that the map receives. MapLibre Native needs 1.7 GB for 100,000 points. */
export const FEATURE_BUDGET = 5000;
export const VERTEX_BUDGET = 100_000;

/** Shapes with up to this many vertices in total are read and generalized to fit the budget. */
const MAX_READ_VERTEX_COUNT = 1_000_000;

/** MapLibre drops a smaller shape, so it is drawn as a point. */
const MIN_SHAPE_SIZE_PX = 2;

const CLUSTER_SIZE_PX = 72;

export interface ViewportQuery {
  layerIds: readonly string[];
  bounds: Bounds;
  zoom: number;
}

export interface ViewportFeature {
  id: string;
  layerId: string;
  /** Serialized GeoJSON, which usually reaches the map without being parsed. */
  geometryJson: string;
  status: FeatureStatus;
  titleValue: AttributeValue | null;
  colorValue: AttributeValue | null;
}

export interface Cluster {
  position: Position;
  featureCount: number;
}

/** Each feature in the viewport is either in `features` or counted in one of `clusters`. */
export interface ViewportContent {
  features: ViewportFeature[];
  clusters: Cluster[];
}

async function selectFeatures(
  sql: SqlExecutor,
  { clause, parameters }: SpatialFilter,
  minShapeSizeDeg: number,
): Promise<ViewportFeature[]> {
  return sql.query(
    `SELECT features.id, layers.id AS layerId, status,
       attributes ->> ('$."' || title_field_id || '"') AS titleValue,
       attributes ->> ('$."' || color_field_id || '"') AS colorValue,
       iif(vertex_count > 1 AND max(east - west, north - south) < ?,
         json_object('type', 'Point', 'coordinates', json_array(west, south)),
         geometry) AS geometryJson
     ${clause}`,
    [minShapeSizeDeg, ...parameters],
  );
}

async function selectClusters(
  sql: SqlExecutor,
  { clause, parameters }: SpatialFilter,
  cellSizeDeg: { width: number; height: number },
): Promise<Cluster[]> {
  const rows = await sql.query<{ longitude: number; latitude: number; featureCount: number }>(
    `SELECT avg(west + east) / 2 AS longitude, avg(south + north) / 2 AS latitude,
       count(*) AS featureCount
     ${clause}
     GROUP BY CAST(((west + east) / 2 + 180) / ? AS INTEGER),
       CAST(((south + north) / 2 + 90) / ? AS INTEGER)`,
    [...parameters, cellSizeDeg.width, cellSizeDeg.height],
  );
  return rows.map((row) => ({
    position: [row.longitude, row.latitude],
    featureCount: row.featureCount,
  }));
}

/** Returns the features with fewer vertices, or null when they still exceed the budget. */
function generalizeFeatures(
  features: readonly ViewportFeature[],
  bounds: Bounds,
  toleranceDeg: number,
): ViewportFeature[] | null {
  let vertexCount = 0;
  const generalizedFeatures = features.map((feature) => {
    const original: Geometry = JSON.parse(feature.geometryJson);
    const nearestBounds = unwrapBounds(bounds, calculateBounds(listPositions(original)));
    const geometry = generalizeGeometry(original, nearestBounds, toleranceDeg);
    vertexCount += listPositions(geometry).length;
    return { ...feature, geometryJson: JSON.stringify(geometry) };
  });
  return vertexCount <= VERTEX_BUDGET ? generalizedFeatures : null;
}

/** Returns what the map draws inside `query.bounds`, within the feature and vertex budgets. */
export async function loadViewport(
  { database }: Storage,
  { layerIds, bounds, zoom }: ViewportQuery,
): Promise<ViewportContent> {
  const filter = buildSpatialFilter(layerIds, bounds);
  const latitude = Math.min(MAX_LATITUDE, Math.abs(getBoundsCenter(bounds)[1]));
  const pixelWidthDeg = getDegreesPerPixel(zoom);
  const pixelHeightDeg = pixelWidthDeg * Math.cos(toRadians(latitude));

  const { vertexCount, storedFeatures } = await database.read(async (sql) => {
    const totals = await queryOne<{ featureCount: number; vertexCount: number }>(
      sql,
      `SELECT count(*) AS featureCount, total(vertex_count) AS vertexCount
       FROM (SELECT vertex_count ${filter.clause} LIMIT ${FEATURE_BUDGET + 1})`,
      filter.parameters,
    );
    const isReadable =
      totals.featureCount <= FEATURE_BUDGET && totals.vertexCount <= MAX_READ_VERTEX_COUNT;
    return {
      vertexCount: totals.vertexCount,
      storedFeatures: isReadable
        ? await selectFeatures(sql, filter, MIN_SHAPE_SIZE_PX * pixelWidthDeg)
        : null,
    };
  });

  const features =
    storedFeatures && vertexCount > VERTEX_BUDGET
      ? generalizeFeatures(storedFeatures, bounds, pixelHeightDeg)
      : storedFeatures;
  if (features) return { features, clusters: [] };

  const clusters = await database.read((sql) =>
    selectClusters(sql, filter, {
      width: CLUSTER_SIZE_PX * pixelWidthDeg,
      height: CLUSTER_SIZE_PX * pixelHeightDeg,
    }),
  );
  return { features: [], clusters };
}
