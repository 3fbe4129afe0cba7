import { assertWithinLimit } from './limits.ts';
import type { SourceTable } from './source.ts';

/** The first column of our merged exports, which names the layer of each record. */
export const LAYER_COLUMN_NAME = 'layer';

/** Returns a function that creates one table for each `key`, which by default is its name. */
export function memoizeTables(
  createTable: (name: string) => SourceTable,
): (name: string, key?: string) => SourceTable {
  const tables = new Map<string, SourceTable>();
  return (name, key = name) => {
    let table = tables.get(key);
    if (table === undefined) {
      table = createTable(name);
      assertWithinLimit('layerCount', tables.set(key, table).size);
    }
    return table;
  };
}
