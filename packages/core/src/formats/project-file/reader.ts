import { createCorruptFileError } from '../../model/errors.ts';
import type { TrackPointsValue } from '../../model/row-values.ts';
import { SHARED_TABLES, type SharedRow, type SharedTable } from '../../model/shared-row.ts';
import type { Checkpoint } from '../checkpoint.ts';
import { selectPages } from '../select-pages.ts';
import { createAttachmentLister, readAttachmentRecords } from './attachment-entries.ts';
import { TRACK_LINE_KEY } from './cells.ts';
import {
  stampExternalEdits,
  toEntry,
  toExternalDeletion,
  toRowEntry,
  type FileEntry,
} from './entries.ts';
import { assertValidRow, revisionSchema } from './row-schemas.ts';
import {
  DELETION_TABLE,
  idSchema,
  RECORD_TABLE,
  toSharedRow,
  type RowRecord,
  type VisibleTable,
} from './schema.ts';
import {
  assertWgs84,
  listActualTables,
  listAddedColumns,
  resolveAddedLayout,
  resolveLayout,
  type ActualTable,
  type FileContext,
  type TableLayout,
} from './table-layout.ts';
import { readTableEntries, type TableEntry } from './table-reader.ts';
import { scanTrackPoints, type TrackPointRange, type TrackSource } from './track-points.ts';

export interface ProjectReader extends FileContext {
  checkpoint: Checkpoint;
  /** Receives the tables that another program added or edited in a way that no entry expresses. */
  skippedTableNames: Set<string>;
}

/** Returns the project's own row, its layers and its bookmarks. */
export async function readHiddenRows({ sql, manifest }: FileContext): Promise<SharedRow[]> {
  const records = await sql.query<RowRecord>(
    `SELECT * FROM ${RECORD_TABLE}
     WHERE table_name IS NULL AND kind IN ('projects', 'layers', 'bookmarks') AND parent_id = ?
       AND (kind = 'projects') = (id = parent_id)
     ORDER BY kind <> 'projects', rowid`,
    [manifest.projectId],
  );
  const rows = records.map((record) => toSharedRow(record, JSON.parse(record.extra_values)));
  if (rows[0]?.table !== 'projects') throw createCorruptFileError('the project has no row');
  rows.forEach(assertValidRow);
  return rows;
}

async function* readDeletions({ sql }: FileContext): AsyncGenerator<FileEntry[]> {
  const pages = selectPages<{ id: string; kind: SharedTable; revision: string }>(sql, {
    columns: 'id, kind, revision',
    from: DELETION_TABLE,
    condition: `id NOT IN (SELECT id FROM ${RECORD_TABLE})`,
    key: 'rowid',
    sizeBytes: 'octet_length(revision)',
  });
  for await (const rows of pages) {
    yield rows.map(({ id, kind, revision }) => {
      if (!SHARED_TABLES.includes(kind) || kind === 'projects') {
        throw createCorruptFileError(`kind ${kind} is invalid for a deletion`);
      }
      const state = { row: null, deletionRevision: revisionSchema.assert(revision) };
      return toEntry(kind, idSchema.assert(id), state);
    });
  }
}

/** Yields a deletion for each row of the table that was sent and is no longer there. */
async function* readMissingRows(
  { sql }: FileContext,
  table: VisibleTable,
  matchedIds: ReadonlySet<string>,
): AsyncGenerator<FileEntry[]> {
  const records = `FROM ${RECORD_TABLE} WHERE table_name = ? AND kind = ?`;
  const parameters = [table.name, table.kind];
  const [sent] = await sql.query<{ count: number }>(
    `SELECT count(*) AS count ${records}`,
    parameters,
  );
  if (sent?.count === matchedIds.size) return;
  const pages = selectPages<{ id: string }>(sql, {
    columns: 'id',
    from: RECORD_TABLE,
    condition: 'table_name = ?2 AND kind = ?3',
    parameters,
    key: 'rowid',
    sizeBytes: 'octet_length(id)',
  });
  for await (const rows of pages) {
    const missingRows = rows.filter(({ id }) => !matchedIds.has(id));
    yield missingRows.map(({ id }) => toExternalDeletion(table.kind, id));
  }
}

function toTrackEntry(
  reader: ProjectReader,
  entry: TableEntry,
  range?: TrackPointRange,
): FileEntry {
  const { row } = entry.load();
  if (row === null || range === undefined) return toExternalDeletion('tracks', entry.id);
  delete row.fieldRevisions[TRACK_LINE_KEY];
  const isEdited = range.hash !== reader.manifest.trackPoints?.hashes[range.trackNumber - 1];
  const source: TrackSource = { ...range, distanceTrackId: isEdited ? null : row.id };
  if (!isEdited) return toRowEntry(row, source);
  const { pointCount } = range;
  const points = { ...(row.values.points as TrackPointsValue), pointCount, totals: null };
  const editedRow = { ...row, values: { ...row.values, points } };
  return toRowEntry(stampExternalEdits(editedRow, ['points']), source);
}

/** A track is its points. An edit of its line, or a line without points, cannot be merged. */
async function* readTracks(
  reader: ProjectReader,
  layout: TableLayout,
  pointTable: ActualTable | undefined,
  matchedIds: Set<string>,
): AsyncGenerator<FileEntry[]> {
  if (pointTable) assertWgs84(pointTable);
  const ranges = pointTable
    ? await scanTrackPoints(reader.sql, pointTable.name, reader.checkpoint)
    : new Map<number, TrackPointRange>();
  const trackNumbers = (reader.manifest.trackPoints?.hashes ?? []).map((_, index) => index + 1);
  if (pointTable && [...ranges.keys()].some((number) => !trackNumbers.includes(number))) {
    reader.skippedTableNames.add(pointTable.name);
  }
  for await (const entries of readTableEntries(reader, layout, matchedIds)) {
    if (entries.some(({ editedKeys }) => editedKeys?.includes(TRACK_LINE_KEY) ?? true)) {
      reader.skippedTableNames.add(layout.table.name);
    }
    yield entries
      .filter(({ editedKeys }) => editedKeys !== null)
      .map((entry) => toTrackEntry(reader, entry, ranges.get(entry.fid)));
  }
}

async function* readFeatures(
  reader: ProjectReader,
  layout: TableLayout,
  attachmentRecords: ReadonlyMap<string, RowRecord[]>,
  matchedIds: Set<string>,
): AsyncGenerator<FileEntry[]> {
  if (layout.layer) yield [toRowEntry(layout.layer)];
  const listAttachments = await createAttachmentLister(
    reader,
    layout.table.name,
    attachmentRecords,
  );
  for await (const entries of readTableEntries(reader, layout, matchedIds)) {
    yield [...entries, ...listAttachments(entries)];
  }
}

/** Yields everything in the file. A feature and its attachments are in the same batch. */
export async function* readProjectEntries(reader: ProjectReader): AsyncGenerator<FileEntry[]> {
  const { manifest, skippedTableNames } = reader;
  const hiddenRows = await readHiddenRows(reader);
  yield hiddenRows.filter(({ table }) => table !== 'layers').map((row) => toRowEntry(row));
  const actualTables = await listActualTables(reader.sql);
  const pointTable = actualTables.get(manifest.trackPoints?.tableName ?? '');
  const attachmentRecords = await readAttachmentRecords(reader);

  for (const table of manifest.tables) {
    const actual = actualTables.get(table.name);
    const matchedIds = new Set<string>();
    if (table.kind === 'features') {
      const layer = hiddenRows.find((row) => row.table === 'layers' && row.id === table.parentId);
      if (layer?.values.geometryType !== table.geometryType) {
        throw createCorruptFileError(`table ${table.name} has no layer`);
      }
      if (actual === undefined) {
        yield [toExternalDeletion('layers', layer.id)];
        continue;
      }
      const layout = resolveLayout(reader, table, actual, layer);
      yield* readFeatures(reader, layout, attachmentRecords, matchedIds);
    } else if (actual !== undefined) {
      if (listAddedColumns(table, actual).length > 0) skippedTableNames.add(table.name);
      const layout = resolveLayout(
        reader,
        { ...table, parentId: manifest.projectId },
        actual,
        null,
      );
      yield* table.kind === 'tracks'
        ? readTracks(reader, layout, pointTable, matchedIds)
        : readTableEntries(reader, layout, matchedIds);
    }
    yield* readMissingRows(reader, table, matchedIds);
  }

  for (const actual of actualTables.values()) {
    if (actual === pointTable || manifest.tables.some(({ name }) => name === actual.name)) continue;
    const layout = resolveAddedLayout(reader, actual);
    if (layout === null) skippedTableNames.add(actual.name);
    else yield* readFeatures(reader, layout, attachmentRecords, new Set());
  }
  yield* readDeletions(reader);
}
