import { basename } from 'node:path';
import type { FileSystem } from '@offline-mapper/core/io/file-system.ts';
import type { Platform } from '@offline-mapper/core/io/platform.ts';
import type { SqliteConnection, SqlValue } from '@offline-mapper/core/io/sqlite.ts';

/** ROLLBACK is left out: it needs no space, and in WAL mode it writes nothing. */
const WRITE_STATEMENT_PATTERN =
  /\b(BEGIN|COMMIT|INSERT|REPLACE|UPDATE|DELETE|CREATE|ALTER|DROP|VACUUM|journal_mode)\b/;

/** One call that changes the disk. */
export interface Write<Result> {
  kind: 'sql' | 'file' | 'deletion';
  description: string;
  perform(): Promise<Result>;
  /** Does what a failing call can do first: write half of the bytes, or end the transaction. */
  performPartly?(): Promise<unknown>;
}

export type WriteInterceptor = <Result>(write: Write<Result>) => Promise<Result>;

function interceptConnection(
  connection: SqliteConnection,
  intercept: WriteInterceptor,
): Omit<SqliteConnection, 'close'> {
  function runStatement<Result>(sql: string, perform: () => Promise<Result>): Promise<Result> {
    if (!WRITE_STATEMENT_PATTERN.test(sql)) return perform();
    return intercept({
      kind: 'sql',
      description: sql.replace(/\s+/g, ' ').trim().slice(0, 60),
      perform,
      performPartly: () => connection.execute('ROLLBACK').catch(() => undefined),
    });
  }
  return {
    execute: (sql) => runStatement(sql, () => connection.execute(sql)),
    query: <Row>(sql: string, parameters?: readonly SqlValue[]) =>
      runStatement(sql, () => connection.query<Row>(sql, parameters)),
  };
}

function interceptFileSystem(fileSystem: FileSystem, intercept: WriteInterceptor): FileSystem {
  function runCall<Result>(
    name: string,
    path: string,
    perform: () => Promise<Result>,
    performPartly?: () => Promise<unknown>,
  ): Promise<Result> {
    const kind = name === 'delete' ? 'deletion' : 'file';
    return intercept({ kind, description: `${name} ${basename(path)}`, perform, performPartly });
  }
  return {
    ...fileSystem,
    createDirectory: (path) => runCall('mkdir', path, () => fileSystem.createDirectory(path)),
    move: (path, destination) => runCall('move', path, () => fileSystem.move(path, destination)),
    delete: (path) => runCall('delete', path, () => fileSystem.delete(path)),
    async openWriter(path) {
      const writer = await runCall('open', path, () => fileSystem.openWriter(path));
      return {
        write: (bytes) =>
          runCall(
            'write',
            path,
            () => writer.write(bytes),
            () => writer.write(bytes.subarray(0, bytes.length >> 1)),
          ),
        // A file system can report a delayed write's failure here, and closes the file anyway.
        close: () => runCall('close', path, async () => undefined).finally(() => writer.close()),
      };
    },
  };
}

/** Returns a platform that passes each SQL and file write through `intercept`. */
export function interceptWrites(
  platform: Platform,
  intercept: WriteInterceptor,
): { platform: Platform; closeConnections: () => Promise<void> } {
  const openConnections = new Set<SqliteConnection>();

  function closeConnection(connection: SqliteConnection): Promise<void> {
    openConnections.delete(connection);
    return connection.close();
  }

  async function openConnection(path: string): Promise<SqliteConnection> {
    const connection = await platform.sqlite.open(path);
    openConnections.add(connection);
    return {
      ...interceptConnection(connection, intercept),
      close: () => closeConnection(connection),
    };
  }

  return {
    platform: {
      ...platform,
      sqlite: { open: openConnection },
      fileSystem: interceptFileSystem(platform.fileSystem, intercept),
    },
    async closeConnections() {
      for (const connection of openConnections) await closeConnection(connection);
    },
  };
}
