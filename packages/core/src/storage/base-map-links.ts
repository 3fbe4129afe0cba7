import type { SqlExecutor } from '../io/sqlite.ts';
import type { Storage } from './context.ts';
import type { Transaction } from './database.ts';
import { publishRow } from './mirror.ts';
import { PROJECT_MIRROR } from './project-rows.ts';

/** How a project file names its base map. */
export interface MapReference {
  name: string;
  sizeBytes: number;
}

/** Above this size, two files of equal size are taken to be one map under two names. */
const MIN_DISTINCTIVE_SIZE_BYTES = 10_000_000;

/** Returns the id of the map in the catalog that fits `reference` best. */
export async function findMapId(sql: SqlExecutor, reference: MapReference): Promise<string | null> {
  const [map] = await sql.query<{ id: string }>(
    `SELECT id FROM maps
     WHERE name = ?1 OR (size_bytes = ?2 AND size_bytes > ${MIN_DISTINCTIVE_SIZE_BYTES})
     ORDER BY size_bytes = ?2 DESC, name = ?1 DESC, added_at_ms DESC LIMIT 1`,
    [reference.name, reference.sizeBytes],
  );
  return map?.id ?? null;
}

export async function selectMapReference(
  sql: SqlExecutor,
  projectId: string,
): Promise<MapReference | null> {
  const [reference] = await sql.query<MapReference>(
    `SELECT coalesce(maps.name, missing_map_name) AS name,
       coalesce(size_bytes, missing_map_size_bytes) AS sizeBytes
     FROM projects LEFT JOIN maps ON maps.id = map_id WHERE projects.id = ? AND sizeBytes IS NOT NULL`,
    [projectId],
  );
  return reference ?? null;
}

/** Gives each project whose base map was missing that map, if the catalog now has it. */
export async function linkMissingMaps(storage: Storage, transaction: Transaction): Promise<void> {
  const projects = await transaction.query<MapReference & { id: string }>(
    `SELECT id, missing_map_name AS name, missing_map_size_bytes AS sizeBytes FROM projects
     WHERE missing_map_name IS NOT NULL`,
  );
  for (const project of projects) {
    const mapId = await findMapId(transaction, project);
    if (mapId === null) continue;
    await transaction.query(
      `UPDATE projects SET map_id = ?, missing_map_name = NULL, missing_map_size_bytes = NULL
       WHERE id = ?`,
      [mapId, project.id],
    );
    await publishRow(storage, transaction, PROJECT_MIRROR, project.id);
  }
}
