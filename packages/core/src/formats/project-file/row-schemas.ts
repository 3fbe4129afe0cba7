import { type } from 'arktype';
import { parseMarkContent, type MarkContent } from '../../model/mark.ts';
import { parseName } from '../../model/name.ts';
import { fromLayerValues } from '../../model/row-values.ts';
import type { RowValues, SharedRow, SharedTable } from '../../model/shared-row.ts';
import { parseGeometry } from './cells.ts';
import { hasPlainKeys, idSchema, integerSchema } from './schema.ts';

/* A file can hold anything. These checks throw for what the app could not store or show. */

const optionalNumber = type('number.safe | null');

export const revisionSchema = type(/^[\w-]+:\d{1,15}( [\w-]+:\d{1,15})*$/);

const rowSchema = type({
  id: idSchema,
  parentId: idSchema,
  createdRevision: revisionSchema,
  fieldRevisions: type({ '[string]': revisionSchema }).narrow(hasPlainKeys),
  createdAtMs: 'number.epoch',
  updatedAtMs: 'number.epoch',
  createdBy: 'string | null',
  updatedBy: 'string | null',
});

const projectSchema = type({ name: 'string', description: 'string' });

const prefillSchema = type.or(
  { kind: "'none' | 'today' | 'lastValue' | 'autoNumber'" },
  { kind: "'value'", value: 'string | number' },
);

const layerSchema = type({
  name: 'string',
  geometryType: "'point' | 'line' | 'polygon'",
  color: /^#[\dA-Fa-f]{6}$/,
  titleFieldId: 'string | null',
  hasLabels: 'boolean',
  colorFieldId: 'string | null',
  fields: type({
    // It is part of JSON paths and search tokens.
    id: /^[\da-z]{1,32}$/,
    label: 'string',
    type: "'text' | 'number' | 'date' | 'choice'",
    choices: type({ id: 'string', label: 'string' }).array(),
    isRequired: 'boolean',
    prefill: prefillSchema,
  }).array(),
});

const positionSchema = type('2 <= number[] <= 3').narrow((values) => values.every(Number.isFinite));
const pathsSchema = positionSchema.array().atLeastLength(2).array().atLeastLength(1);

/** For a geometry that is stored as the file has it. `parseGeometry` also accepts what it repairs. */
export const geometrySchema = type.or(
  { type: "'Point'", coordinates: positionSchema },
  { type: "'MultiPoint' | 'LineString'", coordinates: positionSchema.array() },
  { type: "'MultiLineString' | 'Polygon'", coordinates: pathsSchema },
  { type: "'MultiPolygon'", coordinates: pathsSchema.array() },
);

const featureSchema = type({
  geometry: { accuracyM: optionalNumber },
  isFormSaved: 'boolean',
  'headingDeg?': optionalNumber,
});

const attachmentSchema = type({
  kind: "'photo' | 'video' | 'document' | 'voice'",
  name: 'string',
  mime: 'string',
  sizeBytes: integerSchema.atLeast(0),
  durationS: optionalNumber,
  // Null for an attachment that another program added.
  sha256: 'string | null',
  levels: 'number[] | null',
});

const trackSchema = type({
  name: 'string',
  points: {
    pointCount: integerSchema,
    altitudeReference: "'seaLevel' | 'ellipsoid' | null",
    totals: type({
      startedAtMs: 'number.epoch | null',
      endedAtMs: 'number.epoch | null',
      recordedMs: integerSchema,
      distanceM: 'number.safe',
    }).or('null'),
  },
});

const latitudeSchema = type('-90 <= number <= 90');

const bookmarkSchema = type({
  name: 'string',
  bounds: ['number.safe', latitudeSchema, 'number.safe', latitudeSchema],
  zoom: 'number.safe',
});

function assertDistinctIds(items: readonly { id: string }[]): void {
  const ids = items.map(({ id }) => id);
  if (new Set(ids).size < ids.length) throw new TypeError(`ids must be distinct, received ${ids}`);
}

function assertValidLayer(values: RowValues): void {
  integerSchema.assert(values.order);
  const { name, fields } = layerSchema.assert(fromLayerValues(values));
  parseName(name);
  assertDistinctIds(fields);
  for (const { choices } of fields) assertDistinctIds(choices);
}

function assertValidMark(values: RowValues): void {
  const { kind, geometry } = parseMarkContent(values as unknown as MarkContent);
  if (parseGeometry(geometry, kind === 'text' ? 'point' : 'line') === null) {
    throw new TypeError(`geometry is invalid for a mark of kind ${kind}`);
  }
}

const VALUE_CHECKS: Record<SharedTable, (values: RowValues) => unknown> = {
  projects: (values) => parseName(projectSchema.assert(values).name),
  layers: assertValidLayer,
  // Attributes are checked against their fields as they are decoded.
  features: (values) => featureSchema.assert(values),
  attachments: (values) => attachmentSchema.assert(values),
  tracks: (values) => parseName(trackSchema.assert(values).name),
  marks: assertValidMark,
  bookmarks: (values) => parseName(bookmarkSchema.assert(values).name),
};

/** Besides the keys of fields, choices and attributes, which have a colon. */
const VALUE_KEYS: Record<SharedTable, readonly string[]> = {
  projects: ['name', 'description'],
  layers: [
    ...['name', 'geometryType', 'color', 'order'],
    ...['titleFieldId', 'hasLabels', 'colorFieldId', 'fieldOrder'],
  ],
  features: ['geometry', 'isFormSaved', 'headingDeg'],
  attachments: ['kind', 'name', 'mime', 'sizeBytes', 'durationS', 'sha256', 'levels'],
  tracks: ['name', 'points'],
  marks: ['kind', 'text', 'color', 'widthPx', 'geometry'],
  bookmarks: ['name', 'bounds', 'zoom'],
};

/** The review shows any row's `geometry`, `name` or `color`, so an unchecked one must not pass. */
function assertKnownKeys({ table, values }: SharedRow): void {
  for (const key in values) {
    if (key.includes(':') || VALUE_KEYS[table].includes(key)) continue;
    throw new TypeError(`key ${key} is invalid for a row of ${table}`);
  }
}

export function assertValidRow(row: SharedRow): void {
  rowSchema.assert(row);
  assertKnownKeys(row);
  VALUE_CHECKS[row.table](row.values);
}
