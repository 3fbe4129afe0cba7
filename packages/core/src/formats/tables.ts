import type { Geometry } from '../geo/types.ts';
import type { MarkStyle } from '../model/mark.ts';
import { buildColumns, listProperties, type Column } from './columns.ts';
import type { DataAttachment, DataFeature, DataLayer, Dataset } from './dataset.ts';

/**
 * Features as writers take them, with one array for each property. The app's database yields them
 * so, which saves building an object and a row for each.
 */
export interface TableBatch {
  /** The number of features. */
  length: number;
  ids: readonly (string | null)[];
  geometries: readonly Geometry[];
  /** The values of each of `listColumns`. */
  columns: readonly Column[];
  /** These two may be empty if no feature has any. */
  attachments: readonly (readonly DataAttachment[])[];
  markStyles: readonly (MarkStyle | undefined)[];
}

export interface TableLayer extends DataLayer {
  /** Yields the same features as `readFeatures`. */
  readBatches(): AsyncIterable<TableBatch>;
}

export interface TableDataset extends Dataset {
  layers: readonly TableLayer[];
}

function toTableBatch(layer: DataLayer, features: readonly DataFeature[]): TableBatch {
  return {
    length: features.length,
    ids: features.map(({ id }) => id),
    geometries: features.map(({ geometry }) => geometry),
    columns: buildColumns(layer, listProperties(layer, features)),
    attachments: features.map(({ attachments }) => attachments),
    markStyles: features.map(({ markStyle }) => markStyle),
  };
}

export function toTableLayer(layer: DataLayer): TableLayer {
  return {
    ...layer,
    async *readBatches() {
      for await (const features of layer.readFeatures()) yield toTableBatch(layer, features);
    },
  };
}

export function toTableDataset(dataset: Dataset): TableDataset {
  return { ...dataset, layers: dataset.layers.map(toTableLayer) };
}
