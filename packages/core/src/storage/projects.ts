import type { Camera } from '../geo/types.ts';
import { BASIC_LAYERS, instantiateLayer, type LayerTemplate } from '../model/layer-template.ts';
import { parseName } from '../model/name.ts';
import { listChangedKeys } from '../model/row-values.ts';
import type { Storage } from './context.ts';
import { insertLayer } from './layers.ts';
import { publishRow } from './mirror.ts';
import { PROJECT_MIRROR, type ProjectRow } from './project-rows.ts';
import { beginEdit, insertVersionedRow, setRowDeleted, updateVersionedRow } from './revisions.ts';
import { queryOne, updateRow, type Columns } from './sql.ts';
import { assertNoActiveTrack } from './track-rows.ts';

export interface ProjectDetails {
  name: string;
  description: string;
}

export interface NewProject extends ProjectDetails {
  mapId: string | null;
  layers?: readonly LayerTemplate[];
}

function toDetailColumns({ name, description }: ProjectDetails): Columns {
  return { name: parseName(name), description: description.trim() };
}

/** Returns the new project's id. */
export function createProject(storage: Storage, project: NewProject): Promise<string> {
  const id = storage.crypto.createUuid();
  return storage.database.write(async (transaction) => {
    const edit = await beginEdit(storage, transaction, id);
    await insertVersionedRow(edit, 'projects', {
      id,
      map_id: project.mapId,
      ...toDetailColumns(project),
    });
    for (const [order, template] of (project.layers ?? BASIC_LAYERS).entries()) {
      await insertLayer(edit, instantiateLayer(template, storage.crypto), order);
    }
    await publishRow(storage, transaction, PROJECT_MIRROR, id);
    return id;
  });
}

export function updateProjectDetails(
  storage: Storage,
  projectId: string,
  details: ProjectDetails,
): Promise<void> {
  return storage.database.write(async (transaction) => {
    const columns = toDetailColumns(details);
    const previous = await queryOne<Pick<ProjectRow, 'name' | 'description'>>(
      transaction,
      'SELECT name, description FROM projects WHERE id = ?',
      [projectId],
    );
    const changedFields = listChangedKeys(previous, columns);
    if (changedFields.length === 0) return;
    const edit = await beginEdit(storage, transaction, projectId);
    await updateVersionedRow(edit, { table: 'projects', id: projectId, columns, changedFields });
    await publishRow(storage, transaction, PROJECT_MIRROR, projectId);
  });
}

/** Writes columns that belong to this device, which take no revision. */
function updateLocalColumns(storage: Storage, projectId: string, columns: Columns): Promise<void> {
  return storage.database.write(async (transaction) => {
    await updateRow(transaction, 'projects', projectId, columns);
    await publishRow(storage, transaction, PROJECT_MIRROR, projectId);
  });
}

/** Also forgets the last view, which may lie outside the new map. */
export function setProjectMap(
  storage: Storage,
  projectId: string,
  mapId: string | null,
): Promise<void> {
  return updateLocalColumns(storage, projectId, {
    map_id: mapId,
    missing_map_name: null,
    missing_map_size_bytes: null,
    last_camera: null,
  });
}

export function setActiveLayer(
  storage: Storage,
  projectId: string,
  layerId: string,
): Promise<void> {
  return updateLocalColumns(storage, projectId, { active_layer_id: layerId });
}

export function saveLastCamera(storage: Storage, projectId: string, camera: Camera): Promise<void> {
  return updateLocalColumns(storage, projectId, { last_camera: JSON.stringify(camera) });
}

/**
 * Moves the project, with everything in it, into or out of "Recently deleted". Throws
 * `trackRecording` while one of its tracks is recording or paused.
 */
export function setProjectDeleted(
  storage: Storage,
  projectId: string,
  isDeleted: boolean,
): Promise<void> {
  return storage.database.write(async (transaction) => {
    // Throws `notFound` once a purge of the project has begun.
    await queryOne(transaction, 'SELECT 1 FROM projects WHERE id = ? AND is_staged = 0', [
      projectId,
    ]);
    if (isDeleted) await assertNoActiveTrack(transaction, (row) => row.project_id === projectId);
    const edit = await beginEdit(storage, transaction, projectId);
    await setRowDeleted(edit, 'projects', projectId, isDeleted);
    await publishRow(storage, transaction, PROJECT_MIRROR, projectId);
  });
}
