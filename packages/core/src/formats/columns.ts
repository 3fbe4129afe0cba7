import { calculateAreaM2, calculateLengthM } from '../geo/geometry.ts';
import type { DataFeature, DataField, DataLayer, DataValue } from './dataset.ts';
import { formatTimestamp } from './timestamps.ts';

const SQUARE_METERS_PER_HECTARE = 10_000;

export const METADATA_COLUMNS: readonly DataField[] = [
  { name: 'status', type: 'text' },
  { name: 'accuracy_m', type: 'number' },
  { name: 'heading_deg', type: 'number' },
  { name: 'created_at', type: 'dateTime' },
  { name: 'updated_at', type: 'dateTime' },
];

const LENGTH_COLUMN: DataField = { name: 'length_m', type: 'number' };
const AREA_COLUMN: DataField = { name: 'area_ha', type: 'number' };

/** The part of a layer that decides its columns. */
export type LayerSchema = Pick<DataLayer, 'fields' | 'geometryType' | 'hasMetadata'>;

/** Returns the columns that follow the layer's own fields: the metadata, then the measurements. */
export function listDerivedColumns({ geometryType, hasMetadata }: LayerSchema): DataField[] {
  return [
    ...(hasMetadata ? METADATA_COLUMNS : []),
    ...(geometryType === 'point' ? [] : [LENGTH_COLUMN]),
    ...(geometryType === 'polygon' ? [AREA_COLUMN] : []),
  ];
}

/** Names can repeat. Writers number the later column, so a field keeps its name. */
export function listColumns(layer: LayerSchema): DataField[] {
  return [...layer.fields, ...listDerivedColumns(layer)];
}

/** Measuring a shape takes longer than the rest of its export, so known values are reused. */
export interface MeasuredFeature extends DataFeature {
  lengthM?: number;
  areaM2?: number;
}

/** Returns the values of `listColumns`. Lengths are rounded to 1 mm and areas to 0.01 m². */
export function buildRow(layer: LayerSchema, feature: MeasuredFeature): DataValue[] {
  const row = feature.values.slice();
  if (layer.hasMetadata) {
    const { createdAtMs, updatedAtMs } = feature;
    const createdAt = formatTimestamp(createdAtMs);
    const updatedAt = updatedAtMs === createdAtMs ? createdAt : formatTimestamp(updatedAtMs);
    row.push(feature.status, feature.accuracyM, feature.headingDeg, createdAt, updatedAt);
  }
  if (layer.geometryType !== 'point') {
    const lengthM = feature.lengthM ?? calculateLengthM(feature.geometry);
    row.push(Math.round(lengthM * 1000) / 1000);
  }
  if (layer.geometryType === 'polygon') {
    const areaM2 = feature.areaM2 ?? calculateAreaM2(feature.geometry);
    row.push(Math.round(areaM2 * 100) / (100 * SQUARE_METERS_PER_HECTARE));
  }
  return row;
}
