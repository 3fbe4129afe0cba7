import { quoteIdentifier, type SqlExecutor } from '../../io/sqlite.ts';
import { throwIfCancelled } from '../../io/task.ts';
import { createCorruptFileError } from '../../model/errors.ts';
import { BATCH_SQL, FIRST_KEY } from './tile-batches.ts';
import { createLookupSql } from './tiles.ts';

const COORDINATE_COLUMNS = ['zoom_level', 'tile_column', 'tile_row'];

/** The coordinates, then the join columns of TileMill's, Planetiler's and Martin's views. */
const INDEX_CANDIDATES = [COORDINATE_COLUMNS, ['tile_id'], ['tile_data_id'], ['tile_hash']];

/** A view can repeat an image any number of times, and its copy would then fill the disk. */
const MAX_VIEW_SIZE_RATIO = 100;

/** The coordinates, in the table and in its index. */
const ROW_OVERHEAD_BYTES = 32;

const OVERSIZED_VIEW_SQL = `
  SELECT 1 FROM pragma_page_count, pragma_page_size
  WHERE (SELECT total(octet_length(tile_data)) + ${ROW_OVERHEAD_BYTES} * count(*) FROM tiles)
    > ${MAX_VIEW_SIZE_RATIO} * page_count * page_size`;

const MATERIALIZE_VIEW_SQL = `
  CREATE TABLE materialized_tiles AS
    SELECT zoom_level, tile_column, tile_row, tile_data FROM tiles;
  CREATE INDEX materialized_tiles_index ON materialized_tiles (zoom_level, tile_column, tile_row);
  DROP VIEW tiles;
  CREATE VIEW tiles AS SELECT * FROM materialized_tiles;`;

/** Whether SQLite plans both a tile lookup and a batch without a scan, a sort or a new index. */
async function isIndexed(sql: SqlExecutor): Promise<boolean> {
  const lookupSql = createLookupSql({ zoom: 1, x: 1, y: 0 }, 'tile_data');
  const steps = [
    ...(await sql.query<{ detail: string }>(`EXPLAIN QUERY PLAN ${lookupSql}`)),
    ...(await sql.query<{ detail: string }>(`EXPLAIN QUERY PLAN ${BATCH_SQL}`, FIRST_KEY)),
  ];
  if (steps.some(({ detail }) => detail === 'RECURSIVE STEP')) {
    throw createCorruptFileError('tiles is a recursive view, which may never terminate');
  }
  return !steps.some(({ detail }) => /^SCAN |USING AUTOMATIC|^USE TEMP B-TREE/.test(detail));
}

async function findTablesWithColumns(sql: SqlExecutor, columns: string[]): Promise<string[]> {
  const tables = await sql.query<{ name: string }>(
    `SELECT name FROM pragma_table_list AS list
     WHERE schema = 'main' AND type = 'table' AND ? = (
       SELECT count(*) FROM pragma_table_info(list.name)
       WHERE lower(name) IN (${columns.map(() => '?').join(', ')}))`,
    [columns.length, ...columns],
  );
  return tables.map(({ name }) => name);
}

/**
 * Makes tile lookups logarithmic. Where `tiles` is a view, the indexes go on its tables. A view
 * that no index serves, such as one with computed coordinates, is copied into a table.
 */
export async function ensureTileIndex(sql: SqlExecutor, signal?: AbortSignal): Promise<void> {
  if (await isIndexed(sql)) return;
  for (const columns of INDEX_CANDIDATES) {
    for (const table of await findTablesWithColumns(sql, columns)) {
      throwIfCancelled(signal);
      const index = quoteIdentifier(`offline_mapper_${table}_${columns.join('_')}`);
      await sql.execute(
        `CREATE INDEX IF NOT EXISTS ${index} ON ${quoteIdentifier(table)} (${columns.join(', ')})`,
      );
      if (await isIndexed(sql)) return;
    }
  }
  // For a table the index now exists, even if stale statistics make SQLite plan a scan.
  const views = await sql.query(
    "SELECT 1 FROM sqlite_schema WHERE type = 'view' AND lower(name) = 'tiles'",
  );
  if (views.length === 0) return;
  if ((await sql.query(OVERSIZED_VIEW_SQL)).length > 0) {
    throw createCorruptFileError(
      `tiles is a view of over ${MAX_VIEW_SIZE_RATIO} times the file size`,
    );
  }
  await sql.execute(MATERIALIZE_VIEW_SQL);
}
