export type SqlValue = string | number | null | Uint8Array;

/**
 * Runs SQL with positional `?` parameters, at most 32,766 in a statement. Each call crosses into
 * native code on the phone, so callers batch. Failures reject with the error of the SQLite library,
 * whose message contains SQLite's own text.
 */
export interface SqlExecutor {
  /** Runs one or more statements that take no parameters. */
  execute(sql: string): Promise<void>;
  /** Runs one statement and returns its rows, which are empty for a write without RETURNING. */
  query<Row>(sql: string, parameters?: readonly SqlValue[]): Promise<Row[]>;
}

export interface SqliteConnection extends SqlExecutor {
  close(): Promise<void>;
}

export interface SqliteDriver {
  /** Opens a new connection to the file at the absolute `path`, creating the file if missing. */
  open(path: string): Promise<SqliteConnection>;
}

export function quoteIdentifier(name: string): string {
  return `"${name.replaceAll('"', '""')}"`;
}
