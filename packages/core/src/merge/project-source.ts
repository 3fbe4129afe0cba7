import type { Manifest } from '../formats/project-file/schema.ts';
import type { ProjectSource, TableSource } from '../formats/project-file/writer.ts';
import type { ExportSelection } from '../import-export/export-dataset.ts';
import type { SqlExecutor } from '../io/sqlite.ts';
import { groupBy } from '../model/group-by.ts';
import {
  DELETION_FIELD,
  SHARED_TABLES,
  type Deletion,
  type ProjectVersions,
  type SharedRow,
  type SharedTable,
} from '../model/shared-row.ts';
import { selectMapReference } from '../storage/base-map-links.ts';
import type { Storage } from '../storage/context.ts';
import { getEntity } from '../storage/entity-store.ts';
import { selectSentFeatures } from '../storage/export-sent-features.ts';
import { listLayers } from '../storage/layers.ts';
import { listMarks } from '../storage/marks.ts';
import { getAuthor } from '../storage/settings.ts';
import { selectSharedRows } from '../storage/shared-rows.ts';
import { PROJECT_ID_BY_TABLE } from '../storage/shared-tables.ts';
import { readTrackPointBatches } from '../storage/track-points.ts';
import { listTracks } from '../storage/tracks.ts';
import { getTableVector } from './revisions.ts';
import { selectStoredPages } from './staging.ts';

const IS_LISTED = 'IN (SELECT value FROM json_each(?))';

export interface SendScope {
  selection: ExportSelection;
  isTemplate: boolean;
  versions: ProjectVersions;
}

/** Follows the order of `openProjectDataset`'s layers, which the tracks come after. */
function listTableSources(
  storage: Storage,
  { projectId, hasMarks, trackIds }: ExportSelection,
): TableSource[] {
  const marks = hasMarks ? listMarks(storage, projectId) : [];
  const textIds = marks.filter(({ kind }) => kind === 'text').map(({ id }) => id);
  const lineIds = marks.filter(({ kind }) => kind !== 'text').map(({ id }) => id);
  const inProject = { parentId: projectId, fields: [] };
  const sources: TableSource[] = [
    ...listLayers(storage, projectId).map(({ id, geometryType, fields }): TableSource => {
      return { kind: 'features', parentId: id, geometryType, fields, ids: null };
    }),
    { ...inProject, kind: 'marks', geometryType: 'point', ids: textIds },
    { ...inProject, kind: 'marks', geometryType: 'line', ids: lineIds },
    { ...inProject, kind: 'tracks', geometryType: 'line', ids: trackIds },
  ];
  return sources.filter(({ ids }) => ids?.length !== 0);
}

async function* readDeletions(
  storage: Storage,
  projectId: string,
  tables: readonly SharedTable[],
): AsyncGenerator<Deletion[]> {
  for (const table of tables) {
    yield* selectStoredPages<Deletion>(storage, {
      columns: `id, '${table}' AS "table", field_revisions ->> '${DELETION_FIELD}' AS revision`,
      from: table,
      condition: `deleted_at_ms IS NOT NULL AND ${PROJECT_ID_BY_TABLE[table]} = ?2`,
      parameters: [projectId],
      key: 'key',
    });
  }
  let lastId = '';
  for (;;) {
    const tombstones = await storage.database.read((sql) =>
      sql.query<Deletion>(
        `SELECT id, table_name AS "table", revision FROM tombstones
         WHERE project_id = ? AND id > ? AND table_name ${IS_LISTED} ORDER BY id LIMIT 1000`,
        [projectId, lastId, JSON.stringify(tables)],
      ),
    );
    if (tombstones.length === 0) return;
    yield tombstones;
    lastId = tombstones.at(-1)?.id ?? '';
  }
}

async function selectHiddenRows(
  sql: SqlExecutor,
  { selection, isTemplate }: SendScope,
): Promise<SharedRow[]> {
  const { projectId, layerIds } = selection;
  return [
    ...(await selectSharedRows(sql, 'projects', 'id = ?', [projectId])),
    ...(await selectSharedRows(sql, 'layers', `id ${IS_LISTED}`, [JSON.stringify(layerIds)])),
    ...(isTemplate ? [] : await selectSharedRows(sql, 'bookmarks', 'project_id = ?', [projectId])),
  ];
}

async function selectView(
  storage: Storage,
  sql: SqlExecutor,
  scope: SendScope,
): Promise<Manifest['view']> {
  const { projectId } = scope.selection;
  const landmarks = await sql.query<{ id: string }>(
    `SELECT id FROM landmarks JOIN features ON features.key = feature_key
     WHERE deleted_at_ms IS NULL AND ${PROJECT_ID_BY_TABLE.features} = ?`,
    [projectId],
  );
  const tracks = scope.isTemplate ? [] : listTracks(storage, projectId);
  return {
    activeLayerId: getEntity(storage.store, 'projects', projectId)?.activeLayerId ?? null,
    hiddenIds: [...listLayers(storage, projectId), ...tracks]
      .filter(({ isVisible }) => !isVisible)
      .map(({ id }) => id),
    landmarkIds: scope.isTemplate ? [] : landmarks.map(({ id }) => id),
  };
}

/** Returns what a project file holds besides the GeoPackage of `scope.selection`. */
export async function openProjectSource(
  storage: Storage,
  scope: SendScope,
): Promise<ProjectSource> {
  const { database, crypto, clock } = storage;
  const { selection, isTemplate, versions } = scope;
  const { projectId } = selection;
  const selectRows = (
    table: SharedTable,
    column: string,
    ids: readonly string[],
  ): Promise<SharedRow[]> =>
    database.read((sql) =>
      selectSharedRows(sql, table, `${column} ${IS_LISTED}`, [JSON.stringify(ids)]),
    );
  const deletedTables = SHARED_TABLES.filter((table) =>
    isTemplate ? table === 'layers' : table !== 'projects',
  );
  return {
    manifest: {
      fileId: crypto.createUuid(),
      projectId,
      isTemplate,
      sentAtMs: Math.round(clock.now()),
      sentBy: getAuthor(storage),
      baseMap: await database.read((sql) => selectMapReference(sql, projectId)),
      versions: isTemplate ? { data: {}, forms: getTableVector(versions, 'layers') } : versions,
      view: await database.read((sql) => selectView(storage, sql, scope)),
    },
    hiddenRows: await database.read((sql) => selectHiddenRows(sql, scope)),
    tables: listTableSources(storage, selection),
    async readRows(table, ids) {
      return new Map((await selectRows(table, 'id', ids)).map((row) => [row.id, row]));
    },
    readFeatures: (ids) => database.read((sql) => selectSentFeatures(sql, ids)),
    async readAttachments(featureIds) {
      const rows = await selectRows('attachments', 'feature_id', featureIds);
      const rowsByFeature = groupBy(rows, ({ parentId }) => parentId);
      return featureIds.flatMap((id) => rowsByFeature.get(id) ?? []);
    },
    readDeletions: () => readDeletions(storage, projectId, deletedTables),
    async *readTrackDistances(trackId) {
      for await (const points of readTrackPointBatches(storage, trackId)) {
        yield points.map(({ distanceM }) => distanceM);
      }
    },
  };
}
