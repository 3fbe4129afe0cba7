import { LOCKED_STATE, type BaseMap, type MapContent } from '../model/base-map.ts';
import { AppError } from '../model/errors.ts';
import { parseName } from '../model/name.ts';
import { linkMissingMaps } from './base-map-links.ts';
import type { Storage } from './context.ts';
import { getEntity, setEntities } from './entity-store.ts';
import { publishRow, type Mirror } from './mirror.ts';
import { PROJECT_MIRROR } from './project-rows.ts';
import { insertRow, updateRow } from './sql.ts';

interface MapRow {
  id: string;
  name: string;
  format: BaseMap['format'];
  file_path: string;
  size_bytes: number;
  content: string | null;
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
    addedAtMs: row.added_at_ms,
    isProtected: row.content === null,
    ...(row.content === null
      ? LOCKED_STATE
      : { ...(JSON.parse(row.content) as MapContent), isLocked: false, unlockedFile: null }),
  }),
};

function serializeContent(content: MapContent): string {
  const { hasTiles, minZoom, maxZoom, tileSize, bounds, attribution } = content;
  return JSON.stringify({ hasTiles, minZoom, maxZoom, tileSize, bounds, attribution });
}

/** Throws `notFound` unless the map is in the catalog. */
export function getMap({ store }: Storage, mapId: string): BaseMap {
  const map = getEntity(store, 'maps', mapId);
  if (!map) throw new AppError({ code: 'notFound' }, `no map has the id ${mapId}`);
  return map;
}

/** Changes the map in TinyBase alone, which is the only place where a map is ever unlocked. */
export function updateMapEntity(storage: Storage, mapId: string, changes: Partial<BaseMap>): void {
  setEntities(storage.store, 'maps', [{ ...getMap(storage, mapId), ...changes }]);
}

/** Adds a map to the catalog. Its file must already be complete at `map.filePath`. */
export function insertMap(storage: Storage, map: BaseMap): Promise<void> {
  return storage.database.write(async (transaction) => {
    await insertRow(transaction, 'maps', {
      id: map.id,
      name: parseName(map.name),
      format: map.format,
      file_path: map.filePath,
      size_bytes: map.sizeBytes,
      content: map.isProtected ? null : serializeContent(map),
      added_at_ms: map.addedAtMs,
    });
    await publishRow(storage, transaction, MAP_MIRROR, map.id);
    await linkMissingMaps(storage, transaction);
  });
}

export function renameMap(storage: Storage, mapId: string, name: string): Promise<void> {
  return storage.database.write(async (transaction) => {
    const changes = { name: parseName(name) };
    await updateRow(transaction, 'maps', mapId, changes);
    // Publishing the row would lock an unlocked map.
    transaction.afterCommit(() => updateMapEntity(storage, mapId, changes));
  });
}

/** Points the map at its encrypted file, which must be complete, and forgets its content. */
export function setMapProtected(
  storage: Storage,
  mapId: string,
  file: Pick<BaseMap, 'filePath' | 'sizeBytes'>,
): Promise<void> {
  return storage.database.write(async (transaction) => {
    await updateRow(transaction, 'maps', mapId, {
      format: 'packaged',
      file_path: file.filePath,
      size_bytes: file.sizeBytes,
      content: null,
    });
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
