import { quoteIdentifier, type SqlExecutor, type SqliteConnection } from '../../io/sqlite.ts';
import type { Source, SourceAttachment } from '../reading/source.ts';
import { ATTACHMENT_CHUNK_TABLE } from './schema.ts';

const SLICE_SIZE_BYTES = 16 * 1024 * 1024;

/** A row of `gpkgext_relations`, from the Related Tables extension. */
export interface MediaRelation {
  base_table_name: string;
  related_table_name: string;
  related_primary_column: string;
  mapping_table_name: string;
}

interface AttachmentKey {
  table: string;
  rowId: number;
  isChunked: boolean;
}

/** Opens a file from elsewhere, whose views and triggers must neither write nor call functions. */
export async function openGeoPackage({ platform, path }: Source): Promise<SqliteConnection> {
  const connection = await platform.sqlite.open(path);
  await connection.execute('PRAGMA query_only = ON; PRAGMA trusted_schema = OFF');
  return connection;
}

export function listColumns(
  sql: SqlExecutor,
  table: string,
): Promise<{ name: string; type: string; pk: number }[]> {
  return sql.query('SELECT name, upper(type) AS type, pk FROM pragma_table_info(?)', [table]);
}

export async function listMediaRelations(sql: SqlExecutor): Promise<MediaRelation[]> {
  if ((await listColumns(sql, 'gpkgext_relations')).length === 0) return [];
  return sql.query(`SELECT * FROM gpkgext_relations WHERE relation_name = 'media'`);
}

/** Returns the descriptions of the attachments by feature id, without their content. */
export async function listAttachments(
  sql: SqlExecutor,
  relations: readonly MediaRelation[],
): Promise<Map<unknown, SourceAttachment[]>> {
  const attachmentsById = new Map<unknown, SourceAttachment[]>();
  for (const relation of relations) {
    const table = relation.related_table_name;
    const names = (await listColumns(sql, table)).map(({ name }) => name);
    const isOwnTable = names.includes('is_chunked');
    const rows = await sql.query<
      Omit<SourceAttachment, 'key'> & Record<'baseId' | 'rowId' | 'isChunked', number>
    >(
      `SELECT base_id AS baseId, media.rowid AS rowId, CAST(content_type AS TEXT) AS mime,
         ${names.includes('name') ? 'CAST(media.name AS TEXT)' : 'NULL'} AS name,
         ${isOwnTable ? 'size_bytes' : 'octet_length(data)'} AS sizeBytes,
         ${isOwnTable ? 'is_chunked' : '0'} AS isChunked
       FROM ${quoteIdentifier(relation.mapping_table_name)} AS mapping
       JOIN ${quoteIdentifier(table)} AS media
         ON media.${quoteIdentifier(relation.related_primary_column)} = mapping.related_id
       ORDER BY media.rowid`,
    );
    for (const { baseId, rowId, isChunked, name, mime, sizeBytes } of rows) {
      const key: AttachmentKey = { table, rowId, isChunked: isChunked === 1 };
      const attachments = attachmentsById.get(baseId) ?? [];
      attachments.push({
        key: JSON.stringify(key),
        name: name || `${rowId}.${/\w{1,10}$/.exec(mime)?.[0]}`,
        mime: mime || 'application/octet-stream',
        sizeBytes: Number(sizeBytes),
      });
      attachmentsById.set(baseId, attachments);
    }
  }
  return attachmentsById;
}

export async function* readAttachment(source: Source, key: string): AsyncGenerator<Uint8Array> {
  const { table, rowId, isChunked }: AttachmentKey = JSON.parse(key);
  const statement = isChunked
    ? `SELECT CAST(data AS BLOB) AS data FROM ${ATTACHMENT_CHUNK_TABLE} WHERE chunk_index = ? AND attachment_id = ?`
    : `SELECT substr(CAST(data AS BLOB), 1 + CAST(? AS INTEGER) * ${SLICE_SIZE_BYTES}, ${SLICE_SIZE_BYTES}) AS data
       FROM ${quoteIdentifier(table)} WHERE rowid = ?`;
  const sql = await openGeoPackage(source);
  try {
    for (let index = 0; ; index++) {
      const [row] = await sql.query<{ data: Uint8Array | null }>(statement, [index, rowId]);
      if (!row?.data?.length) return;
      yield row.data;
    }
  } finally {
    await sql.close();
  }
}
