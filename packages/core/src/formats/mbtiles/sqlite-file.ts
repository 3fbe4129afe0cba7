import type { SqlExecutor } from '../../io/sqlite.ts';
import { createCorruptFileError } from './errors.ts';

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
