import type { SqlExecutor } from '../../io/sqlite.ts';
import { getAttachmentKind } from '../../model/attachment.ts';
import { groupBy } from '../../model/group-by.ts';
import type { SharedRow } from '../../model/shared-row.ts';
import {
  listAttachments,
  listColumns,
  listMediaRelations,
} from '../geopackage/attachment-reader.ts';
import { ATTACHMENT_TABLE } from '../geopackage/schema.ts';
import type { SourceAttachment } from '../reading/source.ts';
import {
  createExternalRow,
  deriveId,
  stampExternalEdits,
  toExternalDeletion,
  toRowEntry,
  type FileEntry,
} from './entries.ts';
import { RECORD_TABLE, toSharedRow, type RowRecord } from './schema.ts';
import type { FileContext } from './table-layout.ts';
import type { TableEntry } from './table-reader.ts';

/** Returns the entries for the attachments of some features of one table. */
export type AttachmentLister = (features: readonly TableEntry[]) => FileEntry[];

/** Returns the records of all attachments by feature id. */
export async function readAttachmentRecords({
  sql,
}: FileContext): Promise<Map<string, RowRecord[]>> {
  const records = await sql.query<RowRecord>(
    `SELECT * FROM ${RECORD_TABLE} WHERE kind = 'attachments' ORDER BY rowid`,
  );
  return groupBy(records, (record) => record.parent_id);
}

/** Returns the rows of the app's own media table by id, with the size that their content has now. */
async function readOwnMedia(sql: SqlExecutor): Promise<Map<number | null, SourceAttachment>> {
  if ((await listColumns(sql, ATTACHMENT_TABLE)).length === 0) return new Map();
  const rows = await sql.query<Omit<SourceAttachment, 'key'> & Record<'id' | 'isChunked', number>>(
    `SELECT id, name, content_type AS mime, is_chunked AS isChunked,
       iif(is_chunked, size_bytes, length(data)) AS sizeBytes
     FROM ${ATTACHMENT_TABLE}`,
  );
  return new Map(
    rows.map(({ id, isChunked, ...description }) => {
      const key = { table: ATTACHMENT_TABLE, rowId: id, isChunked: isChunked === 1 };
      return [id, { ...description, key: JSON.stringify(key) }];
    }),
  );
}

/** Content of another size was replaced, which makes it a new attachment. */
function isRecordOf(record: RowRecord, { key, sizeBytes }: SourceAttachment): boolean {
  const { table, rowId } = JSON.parse(key);
  const isSameRow = record.table_name === table && record.row_id === rowId;
  return isSameRow && JSON.parse(record.extra_values).sizeBytes === sizeBytes;
}

function toSentRow(record: RowRecord, { name }: SourceAttachment): SharedRow {
  const values = JSON.parse(record.extra_values);
  const isRenamed = values.name !== '' && values.name !== name;
  const row = toSharedRow(record, isRenamed ? { ...values, name } : values);
  return stampExternalEdits(row, isRenamed ? ['name'] : []);
}

function toAddedRow(context: FileContext, parentId: string, source: SourceAttachment): SharedRow {
  const { key, name, mime, sizeBytes } = source;
  const id = deriveId(context.crypto, context.manifest, parentId, key, sizeBytes);
  const values = { kind: getAttachmentKind(mime), name, mime, sizeBytes };
  return createExternalRow(
    context.manifest,
    { table: 'attachments', id, parentId },
    { ...values, durationS: null, sha256: null, levels: null },
  );
}

export async function createAttachmentLister(
  context: FileContext,
  tableName: string,
  recordsByFeature: ReadonlyMap<string, RowRecord[]>,
): Promise<AttachmentLister> {
  const { sql } = context;
  const relations = (await listMediaRelations(sql)).filter(
    (relation) => relation.base_table_name === tableName,
  );
  const sourcesByFid = await listAttachments(sql, relations);
  const ownMedia = await readOwnMedia(sql);

  function listSources(fid: number, records: readonly RowRecord[]): SourceAttachment[] {
    // GDAL drops the relation when it overwrites a layer, which removes no attachment.
    if (relations.length === 0) return records.flatMap(({ row_id }) => ownMedia.get(row_id) ?? []);
    const sourcesByKey = new Map<string, SourceAttachment>();
    for (const source of sourcesByFid.get(fid) ?? []) {
      const { table, rowId } = JSON.parse(source.key);
      const { sizeBytes } = (table === ATTACHMENT_TABLE && ownMedia.get(rowId)) || source;
      sourcesByKey.set(source.key, { ...source, sizeBytes });
    }
    return [...sourcesByKey.values()];
  }

  return (features) =>
    features.flatMap(({ id, fid }) => {
      const records = recordsByFeature.get(id) ?? [];
      const sources = listSources(fid, records);
      const entries = sources.map((source) => {
        const record = records.find((candidate) => isRecordOf(candidate, source));
        const row = record ? toSentRow(record, source) : toAddedRow(context, id, source);
        return toRowEntry(row, source.key);
      });
      const removed = records.filter((record) => !entries.some((entry) => entry.id === record.id));
      return [...entries, ...removed.map((record) => toExternalDeletion('attachments', record.id))];
    });
}
