import type { Geometry } from '../geo/types.ts';
import { cutAtAntimeridian } from './antimeridian.ts';
import { buildRow, listDerivedColumns } from './columns.ts';
import type { DataField, DataLayer, DataValue } from './dataset.ts';

export interface TableRecord {
  /** Cut at the antimeridian. */
  geometry: Geometry;
  /** One value for each of the table's columns. */
  row: DataValue[];
}

/** Several layers as one table, for formats that hold only one. */
export interface MergedTable {
  /** `layer`, then `fields`, then the derived columns. Names can repeat. */
  columns: DataField[];
  /** The layers' own fields. Those with the same type and name, in any case, share a column. */
  fields: DataField[];
  readRecords(): AsyncIterable<TableRecord[]>;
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

export function mergeLayers(layers: readonly DataLayer[]): MergedTable {
  const fields: DataField[] = [];
  const derivedColumns: DataField[] = [];
  const sources = layers.map((layer) => ({
    layer,
    fieldIndexes: mergeColumns(fields, layer.fields),
    derivedIndexes: mergeColumns(derivedColumns, listDerivedColumns(layer)),
  }));
  const columns: DataField[] = [{ name: 'layer', type: 'text' }, ...fields, ...derivedColumns];

  async function* readRecords(): AsyncGenerator<TableRecord[]> {
    for (const { layer, fieldIndexes, derivedIndexes } of sources) {
      const layerCell: DataValue[] = [layer.name];
      const emptyRow = columns.map((_, index) => layerCell[index] ?? null);
      const columnIndexes = [
        ...fieldIndexes.map((index) => 1 + index),
        ...derivedIndexes.map((index) => 1 + fields.length + index),
      ];
      const toRow = (values: DataValue[]): DataValue[] => {
        // The columns of a single layer are in the table's order already.
        if (layers.length === 1) return layerCell.concat(values);
        const row = emptyRow.slice();
        columnIndexes.forEach((columnIndex, index) => (row[columnIndex] = values[index] ?? null));
        return row;
      };
      for await (const features of layer.readFeatures()) {
        yield features.map((feature) => ({
          geometry: cutAtAntimeridian(feature.geometry),
          row: toRow(buildRow(layer, feature)),
        }));
      }
    }
  }

  return { columns, fields, readRecords };
}
