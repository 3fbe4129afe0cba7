import { assertWithinLimit } from './limits.ts';
import type { SourceTable } from './source.ts';

/** The first column of our merged exports, which names the layer of each record. */
export const LAYER_COLUMN_NAME = 'layer';

/** Returns a function that creates the table for each name once. */
export function memoizeTables(
  createTable: (name: string) => SourceTable,
): (name: string) => SourceTable {
  const tables = new Map<string, SourceTable>();
  return (name) => {
    let table = tables.get(name);
    if (table === undefined) {
      table = createTable(name);
      assertWithinLimit('layerCount', tables.set(name, table).size);
    }
    return table;
  };
}
