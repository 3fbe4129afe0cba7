import { listPaths } from '../../geo/geometry.ts';
import type { Geometry } from '../../geo/types.ts';
import { createCorruptFileError } from '../../model/errors.ts';
import type { Field } from '../../model/field.ts';
import { MARK_COLORS, MARK_WIDTHS_PX } from '../../model/mark.ts';
import { fromLayerValues, parseAttributeKey } from '../../model/row-values.ts';
import type { RowValues, SharedRow } from '../../model/shared-row.ts';
import { createCellDecoders, parseGeometry } from './cells.ts';
import {
  createExternalRow,
  createInvalidEditError,
  deriveId,
  stampExternalEdits,
  type FileEntry,
} from './entries.ts';
import { decodeRowValues, type TableCodec } from './extra-values.ts';
import { readHashedRows, type HashedRow } from './hashed-rows.ts';
import { selectTableRecords } from './records.ts';
import { assertValidRow, geometrySchema } from './row-schemas.ts';
import { toSharedRow, type RowRecord } from './schema.ts';
import type { FileContext, TableLayout } from './table-layout.ts';

/** A row of a visible table. */
export interface TableEntry extends FileEntry {
  fid: number;
  /** The keys of the cells that another program changed. Null for a row that it added. */
  editedKeys: string[] | null;
}

interface TableReader extends FileContext, TableLayout, TableCodec {
  fields: readonly Field[];
  /** True unless another program added, dropped or moved a hashed column. */
  isLayoutUnchanged: boolean;
}

/** Returns each row's record, if it has one, by fid. A repeated uuid belongs to its first row. */
async function matchRecords(
  { sql, table }: TableReader,
  rows: readonly HashedRow[],
  matchedIds: Set<string>,
): Promise<Map<number, RowRecord>> {
  const hasUuids = table.uuidColumn !== null;
  const identities = rows.map(({ fid, uuid }) => (hasUuids ? String(uuid) : fid));
  const records = await selectTableRecords(sql, table, identities);
  const recordsByIdentity = new Map<string | number | null, RowRecord>();
  for (const record of records) recordsByIdentity.set(hasUuids ? record.id : record.row_id, record);
  const recordsByFid = new Map<number, RowRecord>();
  rows.forEach(({ fid }, index) => {
    const record = recordsByIdentity.get(identities[index] ?? null);
    if (record === undefined || matchedIds.has(record.id)) return;
    matchedIds.add(record.id);
    recordsByFid.set(fid, record);
  });
  return recordsByFid;
}

function listEditedKeys(reader: TableReader, { hashes }: HashedRow, record: RowRecord): string[] {
  if (reader.isLayoutUnchanged && hashes === record.hashes) return [];
  const [actualHashes, sentHashes] = [hashes.split(','), record.hashes.split(',')];
  return reader.table.columns
    .filter(
      (_, index) => actualHashes[index] !== (sentHashes[reader.hashIndexes[index] ?? -1] ?? ''),
    )
    .map(({ key }) => key);
}

/** An arrow's head is drawn from its shaft, which is the first part of its line. */
function completeMark(values: RowValues): RowValues {
  const geometry = values.geometry as Geometry;
  const isText = geometry.type === 'Point';
  return {
    kind: isText ? 'text' : 'freehand',
    color: MARK_COLORS[0],
    widthPx: MARK_WIDTHS_PX[1],
    ...values,
    text: isText ? values.text : null,
    geometry: isText ? geometry : { type: 'LineString', coordinates: listPaths(geometry)[0] },
  };
}

/** Cells are checked by their decoders, and extra values here. */
function isExtraValueValid({ table, fields }: TableReader, key: string, value: unknown): boolean {
  if (key === 'geometry') {
    return geometrySchema.allows(value) && parseGeometry(value, table.geometryType) !== null;
  }
  const field = fields.find(({ id }) => id === parseAttributeKey(key));
  if (field === undefined) return true;
  return field.type === 'number' ? Number.isFinite(value) : typeof value === 'string';
}

function decodeValues(
  reader: TableReader,
  { fid, cells }: HashedRow,
  extraValues: RowValues,
  editedKeys: readonly string[],
): RowValues {
  const { name, kind } = reader.table;
  for (const [key, value] of Object.entries(extraValues)) {
    if (isExtraValueValid(reader, key, value)) continue;
    throw createCorruptFileError(`extra value ${key} of ${name} is invalid at fid ${fid}`);
  }
  const values = decodeRowValues(reader, cells, extraValues, editedKeys);
  if (typeof values === 'string') throw createInvalidEditError(name, fid, values);
  return kind === 'marks' ? completeMark(values) : values;
}

function loadSentRow(
  reader: TableReader,
  visibleRow: HashedRow,
  record: RowRecord,
  editedKeys: readonly string[],
): SharedRow {
  const values = decodeValues(reader, visibleRow, JSON.parse(record.extra_values), editedKeys);
  const keys = editedKeys.map((key) => (key === 'accuracyM' ? 'geometry' : key));
  // Filling in a Quick Point at the desk counts as saving its form.
  if (values.isFormSaved === false && keys.some((key) => parseAttributeKey(key) !== null)) {
    values.isFormSaved = true;
    keys.push('isFormSaved');
  }
  return stampExternalEdits(toSharedRow(record, values), keys);
}

/** Names the edited column when an edit breaks a rule of its row, as an empty name does. */
function assertValidEdit({ table }: TableReader, row: SharedRow, entry: TableEntry): void {
  const column = table.columns.find(({ key }) => entry.editedKeys?.includes(key) ?? true);
  try {
    if (column !== undefined && table.kind !== 'features') assertValidRow(row);
  } catch {
    throw createInvalidEditError(table.name, entry.fid, column?.name ?? '');
  }
}

function toTableEntry(reader: TableReader, visibleRow: HashedRow, record?: RowRecord): TableEntry {
  const { crypto, manifest, table } = reader;
  const id = record?.id ?? deriveId(crypto, manifest, table.parentId, table.name, visibleRow.fid);
  const editedKeys = record ? listEditedKeys(reader, visibleRow, record) : null;
  const isEditedExternally = editedKeys?.length !== 0;
  const entry: TableEntry = {
    table: table.kind,
    id,
    fid: visibleRow.fid,
    editedKeys,
    isEditedExternally,
    revisions:
      record && !isEditedExternally ? [record.created_revision, record.field_revisions] : null,
    load() {
      const identity = { table: table.kind, id, parentId: table.parentId };
      const row = record
        ? loadSentRow(reader, visibleRow, record, editedKeys ?? [])
        : createExternalRow(manifest, identity, decodeValues(reader, visibleRow, {}, []));
      assertValidEdit(reader, row, entry);
      return { row, deletionRevision: null };
    },
  };
  return entry;
}

/** Yields the table's rows, and adds the ids of those that were sent to `matchedIds`. */
export async function* readTableEntries(
  context: FileContext,
  layout: TableLayout,
  matchedIds: Set<string>,
): AsyncGenerator<TableEntry[]> {
  const { table, layer } = layout;
  const fields = layer === null ? [] : fromLayerValues(layer.values).fields;
  const decoders = createCellDecoders(table, fields);
  const isLayoutUnchanged = layout.hashIndexes.every((hashIndex, index) => hashIndex === index);
  const reader = { ...context, ...layout, fields, decoders, isLayoutUnchanged };
  for await (const rows of readHashedRows(context.sql, table)) {
    const records = await matchRecords(reader, rows, matchedIds);
    yield rows.map((row) => toTableEntry(reader, row, records.get(row.fid)));
  }
}
