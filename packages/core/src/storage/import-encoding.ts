import {
  measureGeometry,
  measureGeometryInSteps,
  type GeometryMeasures,
} from '../geo/geometry-columns.ts';
import { serializeGeometryInSteps } from '../geo/geometry-json.ts';
import { getGeometryType } from '../geo/geometry.ts';
import type { Steps } from '../geo/steps.ts';
import type { Geometry } from '../geo/types.ts';
import type { FeatureStatus } from '../model/feature.ts';
import type { Attributes, AttributeValue } from '../model/field.ts';
import { createValueTokenizer } from '../model/search-index.ts';
import { normalizeText } from '../model/search-text.ts';
import type { StagedLayer } from './import-staging.ts';

/* Derives the columns and search tokens of imported features, before their transaction starts. */

/** A field with more distinct values than this repeats too few of them for a cache to pay. */
const MAX_CACHED_VALUE_COUNT = 2000;
const MAX_CACHED_LENGTH = 100;

/** A feature of a layer that has no required fields. */
interface ImportedFeature {
  geometry: Geometry;
  /** In the order of the layer's fields, and null where a field is empty. */
  values: readonly (AttributeValue | null)[];
  /** Null is `complete`. */
  status: FeatureStatus | null;
  accuracyM: number | null;
  headingDeg: number | null;
  createdAtMs: number | null;
  updatedAtMs: number | null;
}

/** Features as JSON, because one large parameter crosses into native code faster than many. */
export interface EncodedRows {
  /** Arrays in the order of `COLUMNS` in import-rows.ts, separated by commas. */
  json: string;
  /** One string of search tokens for each row, separated by commas. */
  tokensJson: string;
  rowCount: number;
  /** Of the longest row. */
  valueCount: number;
}

interface SearchTerms {
  text: string;
  tokens: string;
}

interface FieldEncoder {
  id: string;
  tokenize(words: string): string;
  termsByValue: Map<AttributeValue, SearchTerms>;
}

function createFieldEncoder(layerKey: number, id: string): FieldEncoder {
  return { id, tokenize: createValueTokenizer(layerKey, id), termsByValue: new Map() };
}

function computeTerms(
  { tokenize, termsByValue }: FieldEncoder,
  value: AttributeValue,
): SearchTerms {
  const valueText = `${value}`;
  const text = normalizeText(valueText);
  const terms = { text, tokens: tokenize(text) };
  if (termsByValue.size < MAX_CACHED_VALUE_COUNT && valueText.length <= MAX_CACHED_LENGTH) {
    termsByValue.set(value, terms);
  }
  return terms;
}

interface EncodedValues {
  attributes: Attributes;
  texts: Record<string, string>;
  tokens: string;
}

function encodeValues(fields: readonly FieldEncoder[], { values }: ImportedFeature): EncodedValues {
  const attributes: Attributes = {};
  const texts: Record<string, string> = {};
  let tokens = '';
  let index = 0;
  for (const field of fields) {
    const value = values[index++] ?? null;
    if (value === null) continue;
    const terms = field.termsByValue.get(value) ?? computeTerms(field, value);
    attributes[field.id] = value;
    texts[field.id] = terms.text;
    tokens += terms.tokens;
  }
  return { attributes, texts, tokens };
}

function toRow(
  id: string | undefined,
  feature: ImportedFeature,
  { attributes, texts }: EncodedValues,
  geometry: Geometry | string,
  measures: GeometryMeasures,
): unknown[] {
  const { accuracyM, headingDeg, createdAtMs } = feature;
  const row: unknown[] = [
    measures.west,
    measures.south,
    measures.grid_cell,
    id,
    attributes,
    texts,
    geometry,
  ];
  const status = feature.status ?? 'complete';
  const isComplete = status === 'complete';
  const updatedAtMs = feature.updatedAtMs ?? createdAtMs;
  const hasMetadata = !isComplete || (accuracyM ?? headingDeg ?? updatedAtMs) !== null;
  if (hasMetadata || measures.vertex_count > 1) {
    row.push(
      measures.east,
      measures.north,
      measures.vertex_count,
      measures.length_m,
      measures.area_m2,
    );
  }
  if (hasMetadata) {
    row.push(Number(isComplete), status, accuracyM, headingDeg, createdAtMs, updatedAtMs);
  }
  return row;
}

/** Returns a function that encodes a batch of the layer's features, given one id for each. */
export function createRowEncoder(
  layer: StagedLayer,
): (features: readonly ImportedFeature[], ids: readonly string[]) => Steps<EncodedRows> {
  const fields = layer.fields.map(({ id }) => createFieldEncoder(layer.key, id));
  return function* encodeRows(features, ids) {
    const rows: unknown[][] = [];
    const rowTokens: string[] = [];
    for (const feature of features) {
      const { geometry } = feature;
      if (getGeometryType(geometry) !== layer.geometryType) {
        throw new TypeError(`geometry must be a ${layer.geometryType}, received ${geometry.type}`);
      }
      const isPoint = geometry.type === 'Point';
      const measures = isPoint
        ? measureGeometry(geometry)
        : yield* measureGeometryInSteps(geometry);
      // The spool usually has this JSON already, and a large shape must not be serialized at once.
      const shape = isPoint ? geometry : yield* serializeGeometryInSteps(geometry);
      const values = encodeValues(fields, feature);
      rows.push(toRow(ids[rows.length], feature, values, shape, measures));
      rowTokens.push(values.tokens);
    }
    yield;
    return {
      json: JSON.stringify(rows).slice(1, -1),
      tokensJson: JSON.stringify(rowTokens).slice(1, -1),
      rowCount: rows.length,
      valueCount: rows.reduce((count, row) => Math.max(count, row.length), 0),
    };
  };
}
