import type { SqliteConnection, SqliteDriver } from '../../io/sqlite.ts';

/** Converting or storing a batch of this weight takes a few tens of milliseconds on Hermes. */
const MAX_BATCH_WEIGHT = 2500;

/** Bounds memory when many sequences grow at once. */
const MAX_PENDING_WEIGHT = 40 * MAX_BATCH_WEIGHT;

/** The records of one layer or track, in order. */
export interface Sequence<Item> {
  /** `weight` stands for the memory and the work that the item will take. */
  append(item: Item, weight: number): void;
  /** Available once the spool is finished. */
  readBatches(): AsyncGenerator<Item[]>;
}

interface OpenBatch {
  items: unknown[];
  weight: number;
  /** Where the sequence lists its closed batches. */
  batchIds: number[];
}

/**
 * A temporary database of parsed records. Types and counts are known only after the last record,
 * and layers can interleave, so a file is parsed once and its records are read back from here.
 */
export class Spool {
  private readonly sqlite: SqliteDriver;
  private readonly path: string;
  private readonly connection: SqliteConnection;
  private readonly openBatches: OpenBatch[] = [];
  private readonly closedBatches: [id: number, json: string][] = [];
  private batchCount = 0;
  private pendingWeight = 0;

  static async create(sqlite: SqliteDriver, path: string): Promise<Spool> {
    return new Spool(sqlite, path, await sqlite.open(path));
  }

  private constructor(sqlite: SqliteDriver, path: string, connection: SqliteConnection) {
    this.sqlite = sqlite;
    this.path = path;
    this.connection = connection;
  }

  /** Runs `appendRecords`, writes what remains and closes the connection. */
  async fill<Result>(appendRecords: () => Promise<Result>): Promise<Result> {
    try {
      await this.connection.execute(
        `PRAGMA journal_mode = OFF; PRAGMA synchronous = OFF;
         CREATE TABLE batches (id INTEGER PRIMARY KEY, items TEXT NOT NULL)`,
      );
      const result = await appendRecords();
      this.openBatches.forEach((batch) => this.closeBatch(batch));
      await this.flush();
      return result;
    } finally {
      await this.connection.close();
    }
  }

  createSequence<Item>(): Sequence<Item> {
    const batch: OpenBatch = { items: [], weight: 0, batchIds: [] };
    this.openBatches.push(batch);
    return {
      append: (item, weight) => {
        batch.items.push(item);
        batch.weight += weight;
        this.pendingWeight += weight;
        if (batch.weight >= MAX_BATCH_WEIGHT) this.closeBatch(batch);
      },
      readBatches: () => this.readBatches(batch.batchIds),
    };
  }

  async flush(): Promise<void> {
    if (this.pendingWeight > MAX_PENDING_WEIGHT) {
      this.openBatches.forEach((batch) => this.closeBatch(batch));
    }
    for (const row of this.closedBatches.splice(0)) {
      await this.connection.query('INSERT INTO batches VALUES (?, ?)', row);
    }
  }

  private closeBatch(batch: OpenBatch): void {
    if (batch.items.length === 0) return;
    batch.batchIds.push(++this.batchCount);
    this.closedBatches.push([this.batchCount, JSON.stringify(batch.items.splice(0))]);
    this.pendingWeight -= batch.weight;
    batch.weight = 0;
  }

  private async *readBatches<Item>(batchIds: readonly number[]): AsyncGenerator<Item[]> {
    const connection = await this.sqlite.open(this.path);
    try {
      for (const id of batchIds) {
        const [row] = await connection.query<{ items: string }>(
          'SELECT items FROM batches WHERE id = ?',
          [id],
        );
        if (row === undefined) throw new RangeError(`spool ${this.path} has no batch ${id}`);
        yield JSON.parse(row.items);
      }
    } finally {
      await connection.close();
    }
  }
}
