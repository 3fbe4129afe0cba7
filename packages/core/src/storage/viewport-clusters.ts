import type { Bounds } from '../geo/types.ts';
import type { SqlExecutor } from '../io/sqlite.ts';
import type { FeatureSource } from './feature-sources.ts';
import { buildSpatialFilter, type SpatialFilter } from './spatial-filter.ts';
import type { Cluster } from './viewport.ts';

const CLUSTER_SIZE_PX = 72;

const MIN_CLUSTER_SPACING_PX = 50;

export interface SizeDeg {
  width: number;
  height: number;
}

interface CellRow {
  cell: string;
  longitudeSum: number;
  latitudeSum: number;
  featureCount: number;
}

function selectCells(
  sql: SqlExecutor,
  { clause, parameters }: SpatialFilter,
  pixelSizeDeg: SizeDeg,
): Promise<CellRow[]> {
  // Sorting takes most of the time, and is quickest on one integer. It can exceed 2^53.
  const cellKey = `(CAST((longitude + 180) / ? AS INTEGER) << 32) + CAST((latitude + 90) / ? AS INTEGER)`;
  // LIMIT keeps SQLite from flattening the subquery, which would sort all four bounds of each row.
  return sql.query(
    `SELECT CAST(cell_key AS TEXT) AS cell, longitudeSum, latitudeSum, featureCount FROM (
       SELECT ${cellKey} AS cell_key, total(longitude) AS longitudeSum,
         total(latitude) AS latitudeSum, count(*) AS featureCount
       FROM (SELECT (west + east) / 2 AS longitude, (south + north) / 2 AS latitude ${clause} LIMIT -1)
       GROUP BY cell_key)`,
    [CLUSTER_SIZE_PX * pixelSizeDeg.width, CLUSTER_SIZE_PX * pixelSizeDeg.height, ...parameters],
  );
}

/** Adds each cluster's count to a larger one that would cover it, as happens at a cell's edge. */
function mergeOverlappingClusters(clusters: Cluster[], pixelSizeDeg: SizeDeg): Cluster[] {
  const keptClusters: Cluster[] = [];
  for (const cluster of clusters.sort(
    (first, second) => second.featureCount - first.featureCount,
  )) {
    const coveringCluster = keptClusters.find(({ position }) => {
      const x = (position[0] - cluster.position[0]) / pixelSizeDeg.width;
      const y = (position[1] - cluster.position[1]) / pixelSizeDeg.height;
      return Math.hypot(x, y) < MIN_CLUSTER_SPACING_PX;
    });
    if (coveringCluster) coveringCluster.featureCount += cluster.featureCount;
    else keptClusters.push(cluster);
  }
  return keptClusters;
}

/** Returns one cluster for each grid cell, over all of `sources`. */
export async function loadClusters(
  sources: readonly FeatureSource[],
  bounds: Bounds,
  pixelSizeDeg: SizeDeg,
): Promise<Cluster[]> {
  const totalsByCell = new Map<string, CellRow>();
  for (const { database, layerIds } of sources) {
    const filter = buildSpatialFilter(layerIds, bounds);
    for (const row of await database.read((sql) => selectCells(sql, filter, pixelSizeDeg))) {
      const total = totalsByCell.get(row.cell);
      totalsByCell.set(row.cell, {
        cell: row.cell,
        longitudeSum: row.longitudeSum + (total?.longitudeSum ?? 0),
        latitudeSum: row.latitudeSum + (total?.latitudeSum ?? 0),
        featureCount: row.featureCount + (total?.featureCount ?? 0),
      });
    }
  }
  const clusters = [...totalsByCell.values()].map(
    ({ longitudeSum, latitudeSum, featureCount }): Cluster => ({
      position: [longitudeSum / featureCount, latitudeSum / featureCount],
      featureCount,
    }),
  );
  return mergeOverlappingClusters(clusters, pixelSizeDeg);
}
