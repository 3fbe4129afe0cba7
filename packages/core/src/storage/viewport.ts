import { toRadians } from '../geo/angles.ts';
import { getBoundsCenter } from '../geo/bounds.ts';
import { generalizeForViewInSteps } from '../geo/generalize-view.ts';
import { serializeGeometryInSteps } from '../geo/geometry-json.ts';
import { countPathVertices, listPaths } from '../geo/geometry.ts';
import { getDegreesPerPixel, MAX_LATITUDE } from '../geo/mercator.ts';
import { runStepsAsync, type Steps } from '../geo/steps.ts';
import type { Bounds, Geometry, Position } from '../geo/types.ts';
import type { SqlExecutor } from '../io/sqlite.ts';
import type { FeatureStatus } from '../model/feature.ts';
import type { AttributeValue } from '../model/field.ts';
import type { Storage } from './context.ts';
import { listFeatureSources, type FeatureSource } from './feature-sources.ts';
import { buildSpatialFilter, type SpatialFilter } from './spatial-filter.ts';
import { queryOne } from './sql.ts';
import { loadClusters, type SizeDeg } from './viewport-clusters.ts';

/** The most that the map receives. MapLibre Native needs 1.7 GB for 100,000 points. */
export const FEATURE_BUDGET = 5000;
export const VERTEX_BUDGET = 100_000;

/** Shapes with up to this many vertices in total are read and generalized to fit the budget. */
const MAX_READ_VERTEX_COUNT = 1_000_000;

/** MapLibre drops a smaller shape, so it is drawn as a point. */
const MIN_SHAPE_SIZE_PX = 2;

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

/** An amount that is drawn, or that can still be drawn. */
interface RenderCost {
  featureCount: number;
  vertexCount: number;
}

interface LoadedFeatures {
  features: ViewportFeature[];
  vertexCount: number;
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

function* generalizeFeatures(
  features: readonly ViewportFeature[],
  bounds: Bounds,
  toleranceDeg: number,
): Steps<LoadedFeatures> {
  const generalized: LoadedFeatures = { features: [], vertexCount: 0 };
  for (const feature of features) {
    const stored: Geometry = JSON.parse(feature.geometryJson);
    const geometry = yield* generalizeForViewInSteps(stored, bounds, toleranceDeg);
    generalized.features.push({
      ...feature,
      geometryJson: yield* serializeGeometryInSteps(geometry),
    });
    generalized.vertexCount += countPathVertices(listPaths(geometry));
  }
  return generalized;
}

/** Returns null when the source's features exceed `budget`, even with fewer vertices. */
async function loadFeatures(
  { database, layerIds }: FeatureSource,
  bounds: Bounds,
  pixelSizeDeg: SizeDeg,
  budget: RenderCost,
): Promise<LoadedFeatures | null> {
  const filter = buildSpatialFilter(layerIds, bounds);
  const stored = await database.read(async (sql) => {
    const { featureCount, vertexCount } = await queryOne<RenderCost>(
      sql,
      `SELECT count(*) AS featureCount, total(vertex_count) AS vertexCount
       FROM (SELECT vertex_count ${filter.clause} LIMIT ${FEATURE_BUDGET + 1})`,
      filter.parameters,
    );
    if (featureCount > budget.featureCount || vertexCount > MAX_READ_VERTEX_COUNT) return null;
    const features = await selectFeatures(sql, filter, MIN_SHAPE_SIZE_PX * pixelSizeDeg.width);
    return { features, vertexCount };
  });
  if (stored === null || stored.vertexCount <= budget.vertexCount) return stored;
  const generalized = await runStepsAsync(
    generalizeFeatures(stored.features, bounds, pixelSizeDeg.height),
  );
  return generalized.vertexCount <= budget.vertexCount ? generalized : null;
}

/**
 * Returns what the map draws inside `query.bounds`, within the feature and vertex budgets. A
 * package gets what the project leaves, so a dense one never turns the user's features into counts.
 */
export async function loadViewport(
  storage: Storage,
  { layerIds, bounds, zoom }: ViewportQuery,
): Promise<ViewportContent> {
  const latitude = Math.min(MAX_LATITUDE, Math.abs(getBoundsCenter(bounds)[1]));
  const width = getDegreesPerPixel(zoom);
  const pixelSizeDeg = { width, height: width * Math.cos(toRadians(latitude)) };
  const sources = listFeatureSources(storage, layerIds);
  const budget = { featureCount: FEATURE_BUDGET, vertexCount: VERTEX_BUDGET };
  const features: ViewportFeature[] = [];
  for (const [index, source] of sources.entries()) {
    const loaded = await loadFeatures(source, bounds, pixelSizeDeg, budget);
    if (loaded === null) {
      return { features, clusters: await loadClusters(sources.slice(index), bounds, pixelSizeDeg) };
    }
    features.push(...loaded.features);
    budget.featureCount -= loaded.features.length;
    budget.vertexCount -= loaded.vertexCount;
  }
  return { features, clusters: [] };
}
