import { getAttachmentKind } from '../../model/attachment.ts';
import { groupBy } from '../../model/group-by.ts';
import type { SharedRow } from '../../model/shared-row.ts';
import { listAttachments, listMediaRelations } from '../geopackage/attachment-reader.ts';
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

function isRecordOf(record: RowRecord, { key }: SourceAttachment): boolean {
  const { table, rowId } = JSON.parse(key);
  return record.table_name === table && record.row_id === rowId;
}

function toSentRow(record: RowRecord, { name }: SourceAttachment): SharedRow {
  const values = JSON.parse(record.extra_values);
  const isRenamed = values.name !== '' && values.name !== name;
  const row = toSharedRow(record, isRenamed ? { ...values, name } : values);
  return stampExternalEdits(row, isRenamed ? ['name'] : []);
}

function toAddedRow(context: FileContext, parentId: string, source: SourceAttachment): SharedRow {
  const { key, name, mime, sizeBytes } = source;
  const id = deriveId(context.crypto, context.manifest, parentId, key);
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
  const relations = await listMediaRelations(context.sql);
  const sourcesByFid = await listAttachments(
    context.sql,
    relations.filter((relation) => relation.base_table_name === tableName),
  );
  return (features) =>
    features.flatMap(({ id, fid }) => {
      const sources = sourcesByFid.get(fid) ?? [];
      const records = recordsByFeature.get(id) ?? [];
      const entries = sources.map((source) => {
        const record = records.find((candidate) => isRecordOf(candidate, source));
        const row = record ? toSentRow(record, source) : toAddedRow(context, id, source);
        return toRowEntry(row, source.key);
      });
      const removed = records.filter((record) => !entries.some((entry) => entry.id === record.id));
      return [...entries, ...removed.map((record) => toExternalDeletion('attachments', record.id))];
    });
}
