import { cutAtAntimeridian } from './antimeridian.ts';
import { listDerivedColumns, type Column } from './columns.ts';
import type { DataField, DataValue } from './dataset.ts';
import type { TableBatch, TableLayer } from './tables.ts';

/** Its geometries are cut at the antimeridian, and its columns are the merged table's. */
export type MergedBatch = Pick<TableBatch, 'length' | 'geometries' | 'columns'>;

/** Several layers as one table, for formats that hold only one. */
export interface MergedTable {
  /** `layer`, then `fields`, then the derived columns. Names can repeat. */
  columns: DataField[];
  /** The layers' own fields. Those with the same type and name, in any case, share a column. */
  fields: DataField[];
  readBatches(): AsyncIterable<MergedBatch>;
}

/** Returns the index in `columns` of each of `fields`, after appending those that are missing. */
function mergeColumns(columns: DataField[], fields: readonly DataField[]): number[] {
  const indexes: number[] = [];
  for (const field of fields) {
    const index = columns.findIndex(
      ({ name, type }, candidateIndex) =>
        name.toLowerCase() === field.name.toLowerCase() &&
        type === field.type &&
        !indexes.includes(candidateIndex),
    );
    indexes.push(index < 0 ? columns.push(field) - 1 : index);
  }
  return indexes;
}

export function mergeLayers(layers: readonly TableLayer[]): MergedTable {
  const fields: DataField[] = [];
  const derivedColumns: DataField[] = [];
  const sources = layers.map((layer) => ({
    layer,
    fieldIndexes: mergeColumns(fields, layer.fields),
    derivedIndexes: mergeColumns(derivedColumns, listDerivedColumns(layer)),
  }));
  const columns: DataField[] = [{ name: 'layer', type: 'text' }, ...fields, ...derivedColumns];

  async function* readBatches(): AsyncGenerator<MergedBatch> {
    for (const { layer, fieldIndexes, derivedIndexes } of sources) {
      const columnIndexes = [
        ...fieldIndexes.map((index) => 1 + index),
        ...derivedIndexes.map((index) => 1 + fields.length + index),
      ];
      const sourceIndexes = columns.map((_, index) => columnIndexes.indexOf(index)).slice(1);
      for await (const { length, geometries, columns: sourceColumns } of layer.readBatches()) {
        const repeatValue = (value: DataValue): Column => new Array<DataValue>(length).fill(value);
        const emptyColumn = repeatValue(null);
        yield {
          length,
          geometries: geometries.map(cutAtAntimeridian),
          columns: [
            repeatValue(layer.name),
            ...sourceIndexes.map((index) => sourceColumns[index] ?? emptyColumn),
          ],
        };
      }
    }
  }

  return { columns, fields, readBatches };
}
