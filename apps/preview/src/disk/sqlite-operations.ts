import type { SqlValue } from '@offline-mapper/core/io/sqlite.ts';
import type { Database, Sqlite3Static } from '@sqlite.org/sqlite-wasm';
import { DescriptorTable } from './descriptor-table.ts';
import { acquireFile, findOpenFile, releaseFile } from './open-files.ts';
import type { OpenFile } from './open-files.ts';
import { deleteEntry } from './opfs.ts';
import { installVfs, VFS_NAME } from './sqlite-vfs.ts';

/** Each page read or written is a call into the browser, so new databases get few, large pages. */
const PAGE_SIZE_BYTES = 32_768;

interface Connection {
  database: Database;
  databaseFile: OpenFile;
  journalFile: OpenFile;
}

/** Loads the library unbundled, because it finds its WebAssembly file through its own URL. */
async function loadSqlite(): Promise<Sqlite3Static> {
  const url = `${location.origin}/generated/sqlite/index.mjs`;
  const disable = { vfs: { opfs: true, 'opfs-vfs': true, 'opfs-wl': true, 'opfs-sahpool': true } };
  Object.assign(globalThis, { sqlite3ApiConfig: { disable } });
  const library: { default: () => Promise<Sqlite3Static> } = await import(/* @metro-ignore */ url);
  const sqlite3 = await library.default();
  installVfs(sqlite3);
  return sqlite3;
}

const sqlitePromise = loadSqlite();
const connections = new DescriptorTable<Connection>();

export async function openDatabase(path: string): Promise<number> {
  const { oo1 } = await sqlitePromise;
  const databaseFile = await acquireFile(path, { create: true });
  const journalFile = await acquireFile(`${path}-journal`, { create: true });
  const database = new oo1.DB({ filename: path, flags: 'c', vfs: VFS_NAME });
  if (databaseFile.content.sizeBytes === 0) database.exec(`PRAGMA page_size = ${PAGE_SIZE_BYTES}`);
  return connections.add({ database, databaseFile, journalFile });
}

export function executeSql(descriptor: number, sql: string): void {
  connections.get(descriptor).database.exec(sql);
}

export function querySql(
  descriptor: number,
  sql: string,
  parameters: readonly SqlValue[],
): unknown[] {
  const { database } = connections.get(descriptor);
  return database.selectObjects(sql, parameters.length > 0 ? parameters : undefined);
}

export async function closeDatabase(descriptor: number): Promise<void> {
  const { database, databaseFile, journalFile } = connections.remove(descriptor);
  database.close();
  const isJournalUnused =
    findOpenFile(journalFile.path) === journalFile &&
    journalFile.referenceCount === 1 &&
    journalFile.content.sizeBytes === 0;
  releaseFile(databaseFile);
  releaseFile(journalFile);
  if (isJournalUnused) await deleteEntry(journalFile.path);
}
