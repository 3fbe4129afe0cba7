import { calculateAreaM2, calculateLengthM } from '../geo/geometry.ts';
import type { FeatureStatus } from '../model/feature.ts';
import type { DataFeature, DataField, DataLayer, DataValue } from './dataset.ts';
import { formatTimestamp } from './timestamps.ts';

const SQUARE_METERS_PER_HECTARE = 10_000;

export const CREATION_TIME_COLUMN: DataField = { name: 'created_at', type: 'dateTime' };

export const METADATA_COLUMNS: readonly DataField[] = [
  { name: 'status', type: 'text' },
  { name: 'accuracy_m', type: 'number' },
  { name: 'heading_deg', type: 'number' },
  CREATION_TIME_COLUMN,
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

/** One value for each feature of a batch. */
export type Column = readonly DataValue[];

/** What a batch's columns are made of, with one array for each property. */
export interface FeatureProperties {
  /** One for each of the layer's fields. */
  fieldColumns: readonly Column[];
  statuses: readonly (FeatureStatus | null)[];
  accuraciesM: readonly (number | null)[];
  headingsDeg: readonly (number | null)[];
  creationTimesMs: readonly (number | null)[];
  updateTimesMs: readonly (number | null)[];
  /** Empty for points. */
  lengthsM: readonly number[];
  /** Empty for points and lines. */
  areasM2: readonly number[];
}

export function listProperties(
  { fields, geometryType }: LayerSchema,
  features: readonly MeasuredFeature[],
): FeatureProperties {
  const shapes = geometryType === 'point' ? [] : features;
  const polygons = geometryType === 'polygon' ? features : [];
  return {
    fieldColumns: fields.map((_, index) => features.map(({ values }) => values[index] ?? null)),
    statuses: features.map(({ status }) => status),
    accuraciesM: features.map(({ accuracyM }) => accuracyM),
    headingsDeg: features.map(({ headingDeg }) => headingDeg),
    creationTimesMs: features.map(({ createdAtMs }) => createdAtMs),
    updateTimesMs: features.map(({ updatedAtMs }) => updatedAtMs),
    lengthsM: shapes.map(({ lengthM, geometry }) => lengthM ?? calculateLengthM(geometry)),
    areasM2: polygons.map(({ areaM2, geometry }) => areaM2 ?? calculateAreaM2(geometry)),
  };
}

function buildMetadataColumns(properties: FeatureProperties): Column[] {
  const { statuses, accuraciesM, headingsDeg, creationTimesMs, updateTimesMs } = properties;
  const creationTimes = creationTimesMs.map(formatTimestamp);
  const updateTimes = updateTimesMs.map((timeMs, index) =>
    timeMs === creationTimesMs[index] ? (creationTimes[index] ?? null) : formatTimestamp(timeMs),
  );
  return [statuses, accuraciesM, headingsDeg, creationTimes, updateTimes];
}

/** Returns the values of `listColumns`. Lengths are rounded to 1 mm and areas to 0.01 m². */
export function buildColumns(
  { geometryType, hasMetadata }: LayerSchema,
  properties: FeatureProperties,
): Column[] {
  const lengthsM = properties.lengthsM.map((lengthM) => Math.round(lengthM * 1000) / 1000);
  const areasHa = properties.areasM2.map(
    (areaM2) => Math.round(areaM2 * 100) / (100 * SQUARE_METERS_PER_HECTARE),
  );
  return [
    ...properties.fieldColumns,
    ...(hasMetadata ? buildMetadataColumns(properties) : []),
    ...(geometryType === 'point' ? [] : [lengthsM]),
    ...(geometryType === 'polygon' ? [areasHa] : []),
  ];
}

export function getRow(columns: readonly Column[], index: number): DataValue[] {
  return columns.map((column) => column[index] as DataValue);
}

/** Returns one feature's values of `listColumns`. */
export function buildRow(layer: LayerSchema, feature: MeasuredFeature): DataValue[] {
  return getRow(buildColumns(layer, listProperties(layer, [feature])), 0);
}

/** True for the layer's name, and often for the status or an empty field. */
export function isConstantColumn(column: Column): boolean {
  const [firstValue] = column;
  return column.every((value) => value === firstValue);
}
