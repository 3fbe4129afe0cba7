import type { DatabaseSync } from 'node:sqlite';
import {
  DISTANCE_TABLE,
  MANIFEST_TABLE,
  RECORD_TABLE,
} from '@offline-mapper/core/formats/project-file/schema.ts';
import { quoteIdentifier } from '@offline-mapper/core/io/sqlite.ts';
import type { Random } from '../random.ts';
import type { Mutation } from './bytes.ts';
import { editDatabase, listColumns } from './database.ts';
import { EDGE_WORDS } from './text.ts';

const JSON_COLUMNS = [
  [MANIFEST_TABLE, 'manifest'],
  [RECORD_TABLE, 'extra_values'],
  [RECORD_TABLE, 'extra_values'],
  [RECORD_TABLE, 'field_revisions'],
  [DISTANCE_TABLE, 'distances_m'],
] as const;

/** Keys that have a meaning in some kind of row. */
const VALUE_KEYS = [
  ...['geometry', 'isMulti', 'accuracyM', 'headingDeg', 'isFormSaved', 'isDeleted', 'attribute:a'],
  ...['name', 'text', 'kind', 'color', 'widthPx', 'points', 'line', 'replica:a', '__proto__'],
];

const EDGE_JSON_TEXTS = [
  ...['null', 'true', 'false', '0', '-1', '0.5', '1e15', '1e300', '[]', '{}', '[null]'],
  ...['"\\ud800"', '"a:1"', '"external:1"', '{"type":"Point","coordinates":[1,2]}'],
  '{"type":"MultiLineString","coordinates":[[[1,2],[3,4]]]}',
];

/** Returns 0, which no row has, for an empty table. */
function pickRowId(database: DatabaseSync, table: string, random: Random): number {
  const rows = database.prepare(`SELECT rowid AS id FROM ${table}`).all();
  return rows.length === 0 ? 0 : Number(random.pickItem(rows).id);
}

/** Replaces, removes or adds one value in a JSON cell, which stays valid JSON. */
export const mutateJsonCell: Mutation = (bytes, random) =>
  editDatabase(bytes, (database) => {
    const [table, column] = random.pickItem(JSON_COLUMNS);
    const rowId = pickRowId(database, table, random);
    const nodes = database
      .prepare(
        `SELECT fullkey AS path, ${column} -> fullkey AS json FROM ${table}, json_tree(${column})
         WHERE fid = ${rowId}`,
      )
      .all();
    const existingPath = String(random.pickItem(nodes).path);
    const path = random.pickItem([existingPath, existingPath, `$.${random.pickItem(VALUE_KEYS)}`]);
    const json = random.pickItem([
      random.pickItem(EDGE_JSON_TEXTS),
      JSON.stringify(random.pickItem(EDGE_WORDS)),
      String(random.pickItem(nodes).json),
    ]);
    const replacement = `json_set(${column}, ?1, json(?2))`;
    const removal = `coalesce(json_remove(${column}, ?1), ?2)`;
    const value = random.pickItem([replacement, replacement, replacement, removal]);
    database
      .prepare(`UPDATE ${table} SET ${column} = ${value} WHERE fid = ${rowId}`)
      .run(path, json);
  });

/** Deletes a row, or gives a cell a value that is valid elsewhere, such as an id or a revision. */
export const mutateRow: Mutation = (bytes, random) =>
  editDatabase(bytes, (database) => {
    const columns = listColumns(database);
    const recordColumns = columns.filter(({ table }) => table === quoteIdentifier(RECORD_TABLE));
    const { table, column } = random.pickItem(random.pickItem([columns, recordColumns]));
    const source = random.pickItem([
      { table, column },
      { table: RECORD_TABLE, column: 'id' },
    ]);
    const update = `UPDATE OR REPLACE ${table} SET ${column} = (
      SELECT ${source.column} FROM ${source.table}
      WHERE rowid = ${pickRowId(database, source.table, random)})`;
    const statement = random.pickItem([`DELETE FROM ${table}`, update, update]);
    try {
      database.exec(`${statement} WHERE rowid = ${pickRowId(database, table, random)}`);
    } catch {
      // A constraint refused the change.
    }
  });
