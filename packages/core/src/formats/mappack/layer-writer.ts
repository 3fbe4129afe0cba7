import { unionBounds } from '../../geo/bounds.ts';
import { toGeometryColumns } from '../../geo/geometry-columns.ts';
import type { Bounds } from '../../geo/types.ts';
import type { SqlExecutor } from '../../io/sqlite.ts';
import type { Attributes } from '../../model/field.ts';
import { FEATURE_ID_SEPARATOR } from '../../model/packaged-layer.ts';
import { delimitValue, formatTokens } from '../../model/search-index.ts';
import { normalizeAttributes } from '../../model/search-text.ts';
import type { DataFeature, DataLayer } from '../dataset.ts';
import { insertRows } from '../insert-rows.ts';
import type { PackageField } from './layers.ts';

export interface LayerIdentity {
  key: number;
  id: string;
  /** The key of the layer's first feature. The others follow without gaps. */
  firstFeatureKey: number;
}

export interface WrittenLayer {
  featureCount: number;
  /** Null for a layer without features. */
  bounds: Bounds | null;
}

function toAttributes(fields: readonly PackageField[], { values }: DataFeature): Attributes {
  const attributes: Attributes = {};
  fields.forEach(({ id }, index) => {
    const value = values[index] ?? null;
    if (value !== null) attributes[id] = value;
  });
  return attributes;
}

function formatDocument(layerKey: number, attributes: Attributes): string {
  return Object.entries(normalizeAttributes(attributes))
    .map(([fieldId, words]) => formatTokens(layerKey, fieldId, delimitValue(words)))
    .join(' ');
}

/** Returns the bounds of each feature. */
async function writeFeatures(
  sql: SqlExecutor,
  layer: LayerIdentity & { fields: readonly PackageField[] },
  features: readonly DataFeature[],
  firstKey: number,
): Promise<Bounds[]> {
  const records = features.map((feature, index) => {
    const key = firstKey + index;
    const attributes = toAttributes(layer.fields, feature);
    const row = {
      key,
      id: `${layer.id}${FEATURE_ID_SEPARATOR}${key}`,
      layer_key: layer.key,
      attributes: JSON.stringify(attributes),
      ...toGeometryColumns(feature.geometry),
    };
    return { row, tokens: formatDocument(layer.key, attributes) };
  });
  const columnNames = Object.keys(records[0]?.row ?? {}).join(', ');
  const featureRows = records.map(({ row }) => Object.values(row));
  await insertRows(sql, `features (${columnNames})`, featureRows);
  const searchRows = records.map(({ row, tokens }) => [row.key, tokens]);
  await insertRows(sql, 'feature_search (rowid, tokens)', searchRows);
  return records.map(({ row }) => [row.west, row.south, row.east, row.north]);
}

/** Writes the geometries and values. A package holds no attachments or collection metadata. */
export async function writeLayer(
  sql: SqlExecutor,
  layer: DataLayer & LayerIdentity & { color: string },
): Promise<WrittenLayer> {
  const fields = layer.fields.map(({ name, type }, index) => ({
    id: `f${index}`,
    label: name,
    type,
  }));
  const titleFieldId = fields[layer.titleFieldIndex ?? 0]?.id ?? null;
  await sql.query(
    `INSERT INTO layers (key, id, name, geometry_type, color, fields, title_field_id,
       feature_count, length_m, area_m2, bounds)
     VALUES (?, ?, ?, ?, ?, ?, ?, 0, 0, 0, 'null')`,
    [
      layer.key,
      layer.id,
      layer.name,
      layer.geometryType,
      layer.color,
      JSON.stringify(fields),
      titleFieldId,
    ],
  );
  let featureCount = 0;
  let bounds: Bounds | null = null;
  for await (const features of layer.readFeatures()) {
    const firstKey = layer.firstFeatureKey + featureCount;
    const boxes = await writeFeatures(sql, { ...layer, fields }, features, firstKey);
    bounds = unionBounds(bounds ? [bounds, ...boxes] : boxes);
    featureCount += features.length;
  }
  await sql.query(
    `UPDATE layers SET bounds = ?, (feature_count, length_m, area_m2) = (
       SELECT count(*), total(length_m), total(area_m2) FROM features WHERE layer_key = layers.key)
     WHERE key = ?`,
    [JSON.stringify(bounds), layer.key],
  );
  return { featureCount, bounds };
}
