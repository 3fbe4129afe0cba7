import { JSON_ROWS, listJsonCells } from '../formats/json-rows.ts';
import { yieldToEventLoop } from '../io/task.ts';
import type { Storage } from '../storage/context.ts';

/** A commit of this size spreads its cost well, and holds the database for about 100 ms. */
const COMMIT_JSON_LENGTH = 1_500_000;

/** An object is stored as its JSON text. */
export type BufferedRow = readonly (string | number | object | null)[];

/** Collects rows and inserts them in few commits. */
export interface CommitBuffer {
  add(rows: readonly BufferedRow[]): Promise<void>;
  /** Inserts what is left. */
  flush(): Promise<void>;
}

export function createCommitBuffer(
  { database }: Storage,
  table: string,
  columnNames: readonly string[],
): CommitBuffer {
  const statement = `
    INSERT INTO ${table} (${columnNames.join()})
    SELECT ${listJsonCells(columnNames.length).join()} FROM ${JSON_ROWS}`;
  const batches: string[] = [];

  async function flush(): Promise<void> {
    if (batches.length === 0) return;
    const json = `[${batches.splice(0).join()}]`;
    await database.write((sql) => sql.query(statement, [json]));
  }

  async function add(rows: readonly BufferedRow[]): Promise<void> {
    if (rows.length > 0) batches.push(JSON.stringify(rows).slice(1, -1));
    if (batches.reduce((length, batch) => length + batch.length, 0) < COMMIT_JSON_LENGTH) return;
    await yieldToEventLoop();
    await flush();
  }

  return { add, flush };
}
