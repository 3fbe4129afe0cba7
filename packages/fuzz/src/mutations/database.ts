import { quoteIdentifier } from '@offline-mapper/core/io/sqlite.ts';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { DatabaseSync, type SQLInputValue } from 'node:sqlite';
import type { Random } from '../random.ts';
import { mutateBytes, type Mutation } from './bytes.ts';
import { EDGE_WORDS, mutateText } from './text.ts';

/** Quoted identifiers. */
interface Column {
  table: string;
  column: string;
}

type DatabaseMutation = (database: DatabaseSync, column: Column, random: Random) => void;

const EDGE_NUMBERS = [0, -1, 0.5, 31, 64, 1e300, Infinity, 2n ** 53n + 1n, -(2n ** 63n)];

const ENDLESS_ROWS =
  '(WITH RECURSIVE n (i) AS (SELECT 1 UNION ALL SELECT i + 1 FROM n) SELECT i FROM n)';

/** Without recursion, and over 10¹⁰ rows. */
const CROSS_JOIN = Array(10)
  .fill('sqlite_schema')
  .map((name, index) => `${name} AS s${index}`);

/** Gives the callback a database, and returns the file as the callback leaves it. */
export function editDatabase(bytes: Buffer, applyEdit: (database: DatabaseSync) => void): Buffer {
  const directory = mkdtempSync(join(tmpdir(), 'offline-mapper-fuzz-'));
  const path = join(directory, 'database');
  writeFileSync(path, bytes);
  const database = new DatabaseSync(path, { enableForeignKeyConstraints: false });
  try {
    database.exec('PRAGMA journal_mode = MEMORY; PRAGMA synchronous = OFF');
    applyEdit(database);
    return readFileSync(path);
  } finally {
    database.close();
    rmSync(directory, { recursive: true });
  }
}

function mutateValue(value: unknown, random: Random): SQLInputValue {
  if (value instanceof Uint8Array) return mutateBytes(Buffer.from(value), random);
  if (typeof value === 'string') return mutateText(Buffer.from(value), random).toString();
  return random.pickItem(EDGE_NUMBERS);
}

const updateCell: DatabaseMutation = (database, { table, column }, random) => {
  const query = database.prepare(`SELECT rowid AS id, ${column} AS value FROM ${table} LIMIT 50`);
  query.setReadBigInts(true);
  const { id = null, value } = random.pickItem(query.all());
  const edgeValue = random.pickItem([null, Buffer.of(0), ...EDGE_NUMBERS, ...EDGE_WORDS]);
  database
    .prepare(`UPDATE ${table} SET ${column} = ? WHERE rowid = ?`)
    .run(random.pickItem([mutateValue(value, random), edgeValue]), id);
};

/** Replaces the table with a copy that has no constraints, or with a view of it. */
const replaceTable: DatabaseMutation = (database, { table, column }, random) => {
  const definition = random.pickItem([
    `TABLE ${table} AS SELECT * FROM original UNION ALL SELECT * FROM original`,
    `TABLE ${table} AS SELECT * FROM original; UPDATE ${table} SET ${column} = NULL`,
    `TABLE ${table} AS SELECT * FROM original; UPDATE ${table} SET ${column} = x'00'`,
    `VIEW ${table} AS SELECT * FROM original`,
    `VIEW ${table} AS SELECT original.* FROM original, ${ENDLESS_ROWS}`,
    `VIEW ${table} AS SELECT original.* FROM original, ${CROSS_JOIN.join()}`,
  ]);
  database.exec(
    `CREATE TABLE original AS SELECT * FROM ${table}; DROP TABLE ${table}; CREATE ${definition}`,
  );
};

const alterTable: DatabaseMutation = (database, { table, column }, random) =>
  database.exec(
    random.pickItem([
      `DROP TABLE ${table}`,
      `DELETE FROM ${table}`,
      `ALTER TABLE ${table} DROP COLUMN ${column}`,
      `ALTER TABLE ${table} RENAME ${column} TO ${quoteIdentifier(random.pickItem(EDGE_WORDS))}`,
    ]),
  );

/** A BLOB column is listed several times, since geometries and tiles have parsers of their own. */
export function listColumns(database: DatabaseSync): Column[] {
  const rows = database
    .prepare(
      `SELECT list.name AS tableName, info.name, info.type
       FROM pragma_table_list AS list, pragma_table_info(list.name) AS info
       WHERE list.type = 'table' AND list.name NOT LIKE 'sqlite%' ORDER BY 1, 2`,
    )
    .all();
  return rows.flatMap(({ tableName, name, type }) =>
    Array(/BLOB|GEOMETRY|POINT|LINE|POLYGON/i.test(String(type)) ? 6 : 1).fill({
      table: quoteIdentifier(String(tableName)),
      column: quoteIdentifier(String(name)),
    }),
  );
}

const MAX_ATTEMPT_COUNT = 10;

/** Changes the content or the schema with SQL, so that the file stays a valid database. */
export const mutateDatabase: Mutation = (bytes, random) =>
  editDatabase(bytes, (database) => {
    const columns = listColumns(database);
    for (let attempt = 0; attempt < MAX_ATTEMPT_COUNT && columns.length > 0; attempt++) {
      const mutate = random.pickItem([
        updateCell,
        updateCell,
        updateCell,
        replaceTable,
        alterTable,
      ]);
      try {
        return mutate(database, random.pickItem(columns), random);
      } catch {
        // A constraint refused the change, or the table is empty.
      }
    }
  });
