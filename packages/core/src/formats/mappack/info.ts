import type { Bounds } from '../../geo/types.ts';
import type { SqlExecutor } from '../../io/sqlite.ts';
import { AppError, createCorruptFileError } from '../../model/errors.ts';
import { FEATURE_ID_SEPARATOR } from '../../model/packaged-layer.ts';
import { readMetadata } from '../mbtiles/metadata.ts';
import { readPackageLayers, type PackageLayer } from './layers.ts';
import { CONTRACT_PROBE_SQL, FORMAT_VERSION, VERSION_KEY } from './schema.ts';

export interface MapPackageInfo {
  name: string;
  bounds: Bounds;
  /** Plain text. */
  attribution: string | null;
  /** Null in a package without tiles. */
  minZoom: number | null;
  maxZoom: number | null;
  tileCount: number;
  layers: PackageLayer[];
}

type TileTotals = Pick<MapPackageInfo, 'minZoom' | 'maxZoom' | 'tileCount'>;

/** How many levels of arrays lie below a `json_tree` node: 0 for a number, 1 for a position. */
const NODE_HEIGHT_SQL = `
  CASE geometry ->> 'type'
    WHEN 'Point' THEN 1 WHEN 'MultiPoint' THEN 2 WHEN 'LineString' THEN 2
    WHEN 'MultiPolygon' THEN 4 ELSE 3 END
  - (length(node.fullkey) - length(replace(node.fullkey, '[', '')))`;

/** Geometries reach MapLibre Native unparsed. Only `json_valid` rejects JSON5, as JSON.parse does. */
const INVALID_FEATURE_SQL = `
  SELECT features.key FROM features LEFT JOIN layers ON layers.key = layer_key
  WHERE (
    features.id = layers.id || '${FEATURE_ID_SEPARATOR}' || features.key
    AND (status, is_form_saved, accuracy_m, heading_deg, created_at_ms, updated_at_ms,
      features.deleted_at_ms) IS ('complete', 1, NULL, NULL, 0, 0, NULL)
    AND json_valid(attributes) AND json_type(attributes) = 'object'
    AND json_valid(geometry) AND json_type(geometry, '$.coordinates') = 'array'
    AND geometry_type = CASE replace(geometry ->> 'type', 'Multi', '')
      WHEN 'Point' THEN 'point' WHEN 'LineString' THEN 'line' WHEN 'Polygon' THEN 'polygon' END
    AND NOT EXISTS (
      SELECT 1 FROM json_tree(geometry, '$.coordinates') AS node
      WHERE CASE ${NODE_HEIGHT_SQL}
        WHEN 0 THEN node.type NOT IN ('integer', 'real')
        WHEN 1 THEN node.type != 'array' OR json_array_length(node.value) < 2
        ELSE node.type != 'array' OR json_array_length(node.value) = 0 END)
  ) IS NOT TRUE
  LIMIT 1`;

const MISCOUNTED_LAYER_SQL = `
  SELECT key FROM layers
  WHERE feature_count != (SELECT count(*) FROM features WHERE layer_key = layers.key)
  LIMIT 1`;

/** Returns false for plain MBTiles. Throws unless this version can read the package. */
export async function isMapPackage(sql: SqlExecutor): Promise<boolean> {
  const columns = await sql.query(
    "SELECT 1 FROM pragma_table_info('metadata') WHERE name IN ('name', 'value')",
  );
  if (columns.length < 2) return false;
  const [row] = await sql.query<{ value: unknown }>(
    'SELECT value FROM metadata WHERE name = ? LIMIT 1',
    [VERSION_KEY],
  );
  if (row === undefined) return false;
  const version = Number(row.value);
  if (version === FORMAT_VERSION) return true;
  const message = `${VERSION_KEY} must be ${FORMAT_VERSION}, received ${String(row.value)}`;
  throw new AppError({ code: version > FORMAT_VERSION ? 'packageTooNew' : 'corruptFile' }, message);
}

async function checkVectorTables(sql: SqlExecutor): Promise<void> {
  // A view in place of a table may never terminate.
  const [view] = await sql.query<{ name: string }>(
    "SELECT name FROM sqlite_schema WHERE type = 'view'",
  );
  if (view) throw createCorruptFileError(`a package has no views, received ${view.name}`);
  await sql.query(CONTRACT_PROBE_SQL);
  const [feature] = await sql.query<{ key: number }>(INVALID_FEATURE_SQL);
  if (feature) throw createCorruptFileError(`feature ${feature.key} is invalid`);
  const [layer] = await sql.query<{ key: number }>(MISCOUNTED_LAYER_SQL);
  if (layer) throw createCorruptFileError(`layer ${layer.key} has the wrong feature_count`);
}

async function readInfo(sql: SqlExecutor): Promise<MapPackageInfo | null> {
  if (!(await isMapPackage(sql))) return null;
  await checkVectorTables(sql);
  const { name, bounds, attribution } = await readMetadata(sql);
  const [tiles] = await sql.query<TileTotals>(
    `SELECT min(zoom_level) AS minZoom, max(zoom_level) AS maxZoom, count(*) AS tileCount
     FROM tiles`,
  );
  if (!tiles || name === null || bounds === null) {
    throw createCorruptFileError('metadata must have a name and bounds');
  }
  return { name, bounds, attribution, ...tiles, layers: await readPackageLayers(sql) };
}

/**
 * Describes a map package, or returns null for plain MBTiles. Reads every feature once, and throws
 * `packageTooNew` or `corruptFile`. The tile images are checked by `prepareMbtiles`.
 */
export async function readMapPackageInfo(sql: SqlExecutor): Promise<MapPackageInfo | null> {
  try {
    return await readInfo(sql);
  } catch (error) {
    if (error instanceof AppError) throw error;
    throw createCorruptFileError('SQLite cannot read the package', { cause: error });
  }
}
