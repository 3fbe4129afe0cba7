import { type } from 'arktype';
import { parseMarkContent, type MarkContent } from '../../model/mark.ts';
import { parseName } from '../../model/name.ts';
import { fromLayerValues, parseAttributeKey } from '../../model/row-values.ts';
import type { RowValues, SharedRow, SharedTable } from '../../model/shared-row.ts';
import { parseGeometry } from './cells.ts';
import { idSchema } from './schema.ts';

/* A file can hold anything. These checks throw for what the app could not store or show. */

const optionalNumber = type('number | null');

export const revisionSchema = type(/^[\w-]+:\d{1,15}( [\w-]+:\d{1,15})*$/);

const rowSchema = type({
  id: idSchema,
  parentId: idSchema,
  createdRevision: revisionSchema,
  fieldRevisions: { '[string]': revisionSchema },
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

const featureSchema = type({
  geometry: { accuracyM: optionalNumber },
  isFormSaved: 'boolean',
  'headingDeg?': optionalNumber,
});

const attachmentSchema = type({
  kind: "'photo' | 'video' | 'document' | 'voice'",
  name: 'string',
  mime: 'string',
  sizeBytes: 'number.integer >= 0',
  durationS: optionalNumber,
  // Null for an attachment that another program added.
  sha256: 'string | null',
  levels: 'number[] | null',
});

const trackSchema = type({
  name: 'string',
  points: {
    pointCount: 'number.integer',
    altitudeReference: "'seaLevel' | 'ellipsoid' | null",
    totals: type({
      startedAtMs: 'number.epoch | null',
      endedAtMs: 'number.epoch | null',
      recordedMs: 'number.integer',
      distanceM: 'number',
    }).or('null'),
  },
});

const bookmarkSchema = type({
  name: 'string',
  bounds: ['number', 'number', 'number', 'number'],
  zoom: 'number',
});

function assertValidFeature(values: RowValues): void {
  featureSchema.assert(values);
  for (const [key, value] of Object.entries(values)) {
    if (parseAttributeKey(key) === null || typeof value === 'string') continue;
    if (!Number.isFinite(value)) throw new TypeError(`${key} must be text or a finite number`);
  }
}

function assertValidMark(values: RowValues): void {
  const { kind, geometry } = parseMarkContent(values as unknown as MarkContent);
  if (parseGeometry(geometry, kind === 'text' ? 'point' : 'line') === null) {
    throw new TypeError(`geometry is invalid for a mark of kind ${kind}`);
  }
}

const VALUE_CHECKS: Record<SharedTable, (values: RowValues) => unknown> = {
  projects: (values) => parseName(projectSchema.assert(values).name),
  layers(values) {
    type('number.integer').assert(values.order);
    parseName(layerSchema.assert(fromLayerValues(values)).name);
  },
  features: assertValidFeature,
  attachments: (values) => attachmentSchema.assert(values),
  tracks: (values) => parseName(trackSchema.assert(values).name),
  marks: assertValidMark,
  bookmarks: (values) => parseName(bookmarkSchema.assert(values).name),
};

export function assertValidRow(row: SharedRow): void {
  rowSchema.assert(row);
  VALUE_CHECKS[row.table](row.values);
}
