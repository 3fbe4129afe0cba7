import type { BaseMap } from '../model/base-map.ts';
import { AppError } from '../model/errors.ts';
import { parseName } from '../model/name.ts';
import type { Storage } from './context.ts';
import { publishRow, type Mirror } from './mirror.ts';
import { PROJECT_MIRROR } from './project-rows.ts';
import { insertRow, updateRow } from './sql.ts';

interface MapRow {
  id: string;
  name: string;
  format: BaseMap['format'];
  file_path: string;
  size_bytes: number;
  min_zoom: number;
  max_zoom: number;
  tile_size: number;
  bounds: string;
  attribution: string | null;
  added_at_ms: number;
}

export const MAP_MIRROR: Mirror<'maps', MapRow> = {
  table: 'maps',
  condition: 'TRUE',
  toEntity: (row): BaseMap => ({
    id: row.id,
    name: row.name,
    format: row.format,
    filePath: row.file_path,
    sizeBytes: row.size_bytes,
    minZoom: row.min_zoom,
    maxZoom: row.max_zoom,
    tileSize: row.tile_size,
    bounds: JSON.parse(row.bounds),
    attribution: row.attribution,
    addedAtMs: row.added_at_ms,
  }),
};

/** Adds a map to the catalog. Its file must already be complete at `map.filePath`. */
export function insertMap(storage: Storage, map: BaseMap): Promise<void> {
  return storage.database.write(async (transaction) => {
    await insertRow(transaction, 'maps', {
      id: map.id,
      name: parseName(map.name),
      format: map.format,
      file_path: map.filePath,
      size_bytes: map.sizeBytes,
      min_zoom: map.minZoom,
      max_zoom: map.maxZoom,
      tile_size: map.tileSize,
      bounds: JSON.stringify(map.bounds),
      attribution: map.attribution,
      added_at_ms: map.addedAtMs,
    });
    await publishRow(storage, transaction, MAP_MIRROR, map.id);
  });
}

export function renameMap(storage: Storage, mapId: string, name: string): Promise<void> {
  return storage.database.write(async (transaction) => {
    await updateRow(transaction, 'maps', mapId, { name: parseName(name) });
    await publishRow(storage, transaction, MAP_MIRROR, mapId);
  });
}

/** Moves every project on `mapId` to `newMapId`, or to no base map. */
export function reassignProjects(
  storage: Storage,
  mapId: string,
  newMapId: string | null,
): Promise<void> {
  return storage.database.write(async (transaction) => {
    const projects = await transaction.query<{ id: string }>(
      'UPDATE projects SET map_id = ?, last_camera = NULL WHERE map_id = ? RETURNING id',
      [newMapId, mapId],
    );
    for (const { id } of projects) await publishRow(storage, transaction, PROJECT_MIRROR, id);
  });
}

/** Removes the map's row, leaving its file to the caller. Throws `mapInUse` while projects use it. */
export function deleteMapRow(storage: Storage, mapId: string): Promise<void> {
  return storage.database.write(async (transaction) => {
    const { length: projectCount } = await transaction.query(
      'SELECT id FROM projects WHERE map_id = ? AND deleted_at_ms IS NULL',
      [mapId],
    );
    if (projectCount > 0) {
      throw new AppError(
        { code: 'mapInUse', projectCount },
        `map ${mapId} is referenced by ${projectCount} projects`,
      );
    }
    await transaction.query('DELETE FROM maps WHERE id = ?', [mapId]);
    await publishRow(storage, transaction, MAP_MIRROR, mapId);
  });
}
