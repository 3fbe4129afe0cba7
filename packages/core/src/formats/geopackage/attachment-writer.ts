import { quoteIdentifier, type SqlExecutor } from '../../io/sqlite.ts';
import type { DataAttachment } from '../dataset.ts';
import { insertRows } from '../insert-rows.ts';
import { concatenateBytes } from '../output.ts';
import {
  ATTACHMENT_CHUNK_TABLE,
  ATTACHMENT_CHUNK_TABLES,
  ATTACHMENT_TABLE,
  ATTACHMENT_TABLES,
  RELATED_TABLES_EXTENSION,
} from './schema.ts';

/** A BLOB is bound whole and copied twice on its way to SQLite, so a larger one is chunked. */
export const MAX_INLINE_SIZE_BYTES = 16 * 1024 * 1024;

/** Stores the attachments of each of the rows of `tableName` from `firstFid` on. */
export type WriteAttachments = (
  tableName: string,
  firstFid: number,
  attachmentLists: readonly (readonly DataAttachment[])[],
) => Promise<void>;

async function readAllBytes(attachment: DataAttachment): Promise<Uint8Array> {
  const chunks: Uint8Array[] = [];
  for await (const chunk of attachment.readBytes()) chunks.push(chunk);
  return concatenateBytes(chunks);
}

async function insertAttachment(
  sql: SqlExecutor,
  id: number,
  attachment: DataAttachment,
): Promise<void> {
  const { name, mime, sizeBytes } = attachment;
  const isChunked = sizeBytes > MAX_INLINE_SIZE_BYTES;
  const data = isChunked ? null : await readAllBytes(attachment);
  // Drivers also bind an empty array as NULL.
  await sql.query(`INSERT INTO ${ATTACHMENT_TABLE} VALUES (?, ?, ?, ?, ?, coalesce(?, x''))`, [
    id,
    name,
    mime,
    sizeBytes,
    Number(isChunked),
    data,
  ]);
  if (!isChunked) return;
  await sql.execute(ATTACHMENT_CHUNK_TABLES);
  let chunkIndex = 0;
  for await (const chunk of attachment.readBytes()) {
    await sql.query(`INSERT INTO ${ATTACHMENT_CHUNK_TABLE} VALUES (NULL, ?, ?, ?)`, [
      id,
      chunkIndex++,
      chunk,
    ]);
  }
}

async function createRelation(
  sql: SqlExecutor,
  tableName: string,
  mappingName: string,
): Promise<void> {
  await sql.execute(
    `CREATE TABLE ${quoteIdentifier(mappingName)} (base_id INTEGER NOT NULL, related_id INTEGER NOT NULL)`,
  );
  await sql.query(`INSERT INTO gpkg_extensions VALUES (?, NULL, ${RELATED_TABLES_EXTENSION})`, [
    mappingName,
  ]);
  await sql.query(
    `INSERT INTO gpkgext_relations VALUES (NULL, ?, 'fid', '${ATTACHMENT_TABLE}', 'id', 'media', ?)`,
    [tableName, mappingName],
  );
}

/** Tables are created on first use, because the extension forbids having no relations. */
export function createAttachmentWriter(
  sql: SqlExecutor,
  allocateTableName: (name: string) => string,
): WriteAttachments {
  const mappingNames = new Map<string, string>();
  let attachmentId = 0;
  return async (tableName, firstFid, attachmentLists) => {
    if (!attachmentLists.some((attachments) => attachments.length > 0)) return;
    if (attachmentId === 0) await sql.execute(ATTACHMENT_TABLES);
    let mappingName = mappingNames.get(tableName);
    if (mappingName === undefined) {
      mappingName = allocateTableName(`${tableName}_${ATTACHMENT_TABLE}`);
      mappingNames.set(tableName, mappingName);
      await createRelation(sql, tableName, mappingName);
    }
    const mappingRows: number[][] = [];
    for (const [index, attachments] of attachmentLists.entries()) {
      for (const attachment of attachments) {
        await insertAttachment(sql, ++attachmentId, attachment);
        mappingRows.push([firstFid + index, attachmentId]);
      }
    }
    await insertRows(sql, quoteIdentifier(mappingName), mappingRows);
  };
}
