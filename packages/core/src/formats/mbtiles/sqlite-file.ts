import { quoteIdentifier, type SqlExecutor } from '../../io/sqlite.ts';
import { createCorruptFileError } from '../../model/errors.ts';

const SQLITE_SIGNATURE = 'SQLite format 3\0';

/**
 * Returns a function that takes a file's chunks in order and throws `corruptFile` as soon as they
 * differ from the SQLite signature. A pipe can deliver the signature in several chunks.
 */
export function createSignatureCheck(): (chunk: Uint8Array) => void {
  let prefix = '';
  return (chunk) => {
    prefix += String.fromCharCode(...chunk.subarray(0, SQLITE_SIGNATURE.length - prefix.length));
    if (!SQLITE_SIGNATURE.startsWith(prefix)) {
      throw createCorruptFileError('file does not start with the SQLite signature');
    }
  };
}

/** Throws `corruptFile` unless the database is complete and structurally sound. */
export async function checkIntegrity(sql: SqlExecutor, fileSizeBytes: number): Promise<void> {
  // SQLite pads a truncated last page with zeros, which quick_check does not detect in a blob.
  const [pages] = await sql.query<{ sizeBytes: number }>(
    'SELECT page_count * page_size AS sizeBytes FROM pragma_page_count, pragma_page_size',
  );
  if (pages && fileSizeBytes < pages.sizeBytes) {
    throw createCorruptFileError(`file has ${fileSizeBytes} bytes, expected ${pages.sizeBytes}`);
  }
  const [result] = await sql.query<{ quick_check: string }>('PRAGMA quick_check(1)');
  if (result?.quick_check !== 'ok') {
    throw createCorruptFileError(`quick_check failed: ${result?.quick_check}`);
  }
}

/**
 * Throws `corruptFile` for a view that is recursive or has more rows than the file has bytes. The
 * phone cannot interrupt a query, so one on such a view would never end.
 */
export async function checkViews(sql: SqlExecutor, fileSizeBytes: number): Promise<void> {
  const views = await sql.query<{ name: string }>(
    "SELECT name FROM sqlite_schema WHERE type = 'view'",
  );
  for (const { name } of views) {
    const statement = `SELECT 1 FROM ${quoteIdentifier(name)} LIMIT 1 OFFSET ${fileSizeBytes}`;
    const steps = await sql
      .query<{ detail: string }>(`EXPLAIN QUERY PLAN SELECT * FROM ${quoteIdentifier(name)}`)
      .catch(() => null);
    // A view that does not compile, as with another program's functions, cannot run either.
    if (steps === null) continue;
    const isRecursive = steps.some(({ detail }) => detail === 'RECURSIVE STEP');
    if (isRecursive || (await sql.query(statement)).length > 0) {
      throw createCorruptFileError(`view ${name} is recursive or has over ${fileSizeBytes} rows`);
    }
  }
}
