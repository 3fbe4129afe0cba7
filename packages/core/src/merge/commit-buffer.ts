import type { SqlValue } from '../io/sqlite.ts';
import { yieldToEventLoop } from '../io/task.ts';
import type { Storage } from '../storage/context.ts';
import type { Transaction } from '../storage/database.ts';

/** A commit of this size spreads its cost well, and holds the database for under 100 ms. */
const COMMIT_SIZE_BYTES = 1_500_000;

/** Collects rows and stores them in few commits. */
export interface CommitBuffer {
  add(rows: readonly SqlValue[][]): Promise<void>;
  /** Stores what is left. */
  flush(): Promise<void>;
}

function estimateSizeBytes(row: readonly SqlValue[]): number {
  let sizeBytes = 0;
  for (const value of row) sizeBytes += typeof value === 'string' ? value.length : 8;
  return sizeBytes;
}

export function createCommitBuffer(
  { database }: Storage,
  storeRows: (transaction: Transaction, rows: SqlValue[][]) => Promise<void>,
): CommitBuffer {
  const pendingRows: SqlValue[][] = [];
  let sizeBytes = 0;

  async function flush(): Promise<void> {
    const rows = pendingRows.splice(0);
    sizeBytes = 0;
    if (rows.length > 0) await database.write((transaction) => storeRows(transaction, rows));
  }

  async function add(rows: readonly SqlValue[][]): Promise<void> {
    for (const row of rows) {
      pendingRows.push(row);
      sizeBytes += estimateSizeBytes(row);
    }
    if (sizeBytes < COMMIT_SIZE_BYTES) return;
    await yieldToEventLoop();
    await flush();
  }

  return { add, flush };
}
