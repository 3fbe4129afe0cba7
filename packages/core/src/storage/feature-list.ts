import { toRadians } from '../geo/angles.ts';
import type { Bounds, Geometry, Position } from '../geo/types.ts';
import type { SqlValue } from '../io/sqlite.ts';
import type { FeatureStatus } from '../model/feature.ts';
import type { AttributeValue, Field } from '../model/field.ts';
import { normalizeText } from '../model/search-text.ts';
import type { Storage } from './context.ts';
import {
  PREVIEW_COLUMNS,
  toFeaturePreview,
  type FeaturePreview,
  type PreviewRow,
} from './feature-previews.ts';
import { getValuePath } from './field-values.ts';
import { selectLayerRow } from './layer-rows.ts';
import { queryJson, queryOne } from './sql.ts';

/** The `fieldId` of a condition on the author, a value that every feature has beside its fields. */
export const AUTHOR_FIELD_ID = 'author';

export type ValueCondition =
  /** `value` is null for an empty field, and an id for a choice. */
  | { kind: 'equals'; fieldId: string; value: AttributeValue | null }
  /** For a text field. Ignores case, accents and punctuation. */
  | { kind: 'contains'; fieldId: string; text: string }
  /** For a number or date field. Both limits are inclusive, and null is no limit. */
  | { kind: 'range'; fieldId: string; min: AttributeValue | null; max: AttributeValue | null }
  /** Created or last updated by `author`, which is null for changes without a name. */
  | { kind: 'author'; fieldId: typeof AUTHOR_FIELD_ID; author: string | null };

/** Selects the features of a layer that meet every given condition. */
export interface FeatureFilter {
  layerId: string;
  status?: FeatureStatus;
  values?: readonly ValueCondition[];
  /** The result of `findSpatialMatches`. */
  featureKeys?: readonly number[];
}

export type FeatureSort = { isDescending: boolean } &
  /** The order of arrival on this device, which needs no sorting. */
  (
    | { by: 'added' }
    | { by: 'created' | 'updated' }
    /** Empty values come last in both directions. Choices follow the order of their list. */
    | { by: 'field'; field: Field }
    /** To each feature's `position`. */
    | { by: 'distance'; origin: Position }
  );

export const NEWEST_FIRST: FeatureSort = { by: 'added', isDescending: true };

/** Adds a parameter to a statement, and returns its numbered placeholder. */
type Bind = (value: SqlValue) => string;

/** Collects the parameters of one statement. */
function createBinder(): { parameters: SqlValue[]; bind: Bind } {
  const parameters: SqlValue[] = [];
  return { parameters, bind: (value) => `?${parameters.push(value)}` };
}

function buildValueCondition(condition: ValueCondition, bind: Bind): string {
  if (condition.kind === 'author') {
    const author = bind(condition.author);
    return `(created_by IS ${author} OR updated_by IS ${author})`;
  }
  const path = bind(getValuePath(condition.fieldId));
  const value = `attributes ->> ${path}`;
  switch (condition.kind) {
    case 'equals':
      return `${value} IS ${bind(condition.value)}`;
    case 'contains':
      return `instr(search_texts ->> ${path}, ${bind(normalizeText(condition.text))})`;
    case 'range':
      return `${value} BETWEEN coalesce(${bind(condition.min)}, ${value}) AND coalesce(${bind(condition.max)}, ${value})`;
  }
}

function buildFilterClause(
  { layerId, status, values = [], featureKeys }: FeatureFilter,
  bind: Bind,
): string {
  const conditions = [
    `layer_key = (SELECT key FROM layers WHERE id = ${bind(layerId)})`,
    'deleted_at_ms IS NULL',
    ...values.map((condition) => buildValueCondition(condition, bind)),
  ];
  if (status) conditions.push(`status = ${bind(status)}`);
  if (featureKeys) {
    conditions.push(`key IN (SELECT value FROM json_each(${bind(JSON.stringify(featureKeys))}))`);
  }
  // In key order the table is read page by page. The spatial index would visit it at random.
  return `FROM features INDEXED BY features_by_layer WHERE ${conditions.join(' AND ')}`;
}

function listFieldSortKeys({ id, type, choices }: Field, bind: Bind): string[] {
  const path = bind(getValuePath(id));
  if (type === 'text') {
    // Apart from a final number first, so that "Pole 2" precedes "Pole 10".
    const text = `search_texts ->> ${path}`;
    return [`rtrim(${text}, '0123456789')`, `length(${text})`, text];
  }
  if (type !== 'choice' || choices.length === 0) return [`attributes ->> ${path}`];
  const cases = choices.map((choice, index) => `WHEN ${bind(choice.id)} THEN ${index}`);
  return [`CASE attributes ->> ${path} ${cases.join(' ')} END`];
}

/** The haversine, which grows with the distance. */
function buildDistanceSortKey([longitude, latitude]: Position, bind: Bind): string {
  return `pow(sin(radians((south + north) / 2 - ${bind(latitude)}) / 2), 2)
    + ${bind(Math.cos(toRadians(latitude)))} * cos(radians(south + north) / 2)
    * pow(sin(radians((west + east) / 2 - ${bind(longitude)}) / 2), 2)`;
}

function listSortKeys(sort: FeatureSort, bind: Bind): string[] {
  switch (sort.by) {
    case 'added':
      return [];
    case 'created':
      return ['created_at_ms'];
    case 'updated':
      return ['updated_at_ms'];
    case 'field':
      return listFieldSortKeys(sort.field, bind);
    case 'distance':
      return [buildDistanceSortKey(sort.origin, bind)];
  }
}

/** Evaluates an SQL aggregate that yields JSON over the filtered features. */
function aggregateFeatures<Result>(
  { database }: Storage,
  filter: FeatureFilter,
  aggregate: string,
): Promise<Result> {
  const { parameters, bind } = createBinder();
  const statement = `SELECT ${aggregate} AS json ${buildFilterClause(filter, bind)}`;
  return database.read((sql) => queryJson(sql, statement, parameters));
}

/**
 * Returns the keys of the filtered features in order, or only the first `limit`. It reads the whole
 * layer, unless the order is that of arrival and there is a limit.
 */
export function listSortedKeys(
  { database }: Storage,
  filter: FeatureFilter,
  sort: FeatureSort,
  limit?: number,
): Promise<number[]> {
  const { parameters, bind } = createBinder();
  const direction = sort.isDescending ? 'DESC' : 'ASC';
  const terms = listSortKeys(sort, bind).map((sortKey) => `${sortKey} ${direction} NULLS LAST`);
  // A subquery sorts faster than an ORDER BY inside the aggregate.
  const statement = `SELECT json_group_array(key) AS json FROM (
    SELECT key ${buildFilterClause(filter, bind)}
    ORDER BY ${[...terms, `key ${direction}`].join(', ')}
    ${limit === undefined ? '' : `LIMIT ${bind(limit)}`})`;
  return database.read((sql) => queryJson(sql, statement, parameters));
}

/** Returns the features of `keys` in that order, also those that have been deleted since. */
export async function readFeaturePreviews(
  { database }: Storage,
  keys: readonly number[],
): Promise<FeaturePreview[]> {
  const rows = await database.read((sql) =>
    sql.query<PreviewRow>(
      `SELECT ${PREVIEW_COLUMNS}
       FROM (SELECT key AS row_index, value AS feature_key FROM json_each(?))
       CROSS JOIN features ON features.key = feature_key ORDER BY row_index`,
      [JSON.stringify(keys)],
    ),
  );
  return rows.map(toFeaturePreview);
}

/** Reads no feature when the layer's statistics have the answer. */
export async function countFeatures(storage: Storage, filter: FeatureFilter): Promise<number> {
  const { layerId, status, values = [], featureKeys } = filter;
  if (values.length > 0 || featureKeys) {
    return aggregateFeatures(storage, filter, 'json_quote(count(*))');
  }
  const layer = await storage.database.read((sql) => selectLayerRow(sql, layerId));
  if (status === undefined) return layer.feature_count;
  return status === 'complete' ? layer.complete_count : layer.feature_count - layer.complete_count;
}

export function listFeatureIds(storage: Storage, filter: FeatureFilter): Promise<string[]> {
  return aggregateFeatures(storage, filter, 'json_group_array(id)');
}

/** Returns null when the filtered features have more than `maxVertexCount` vertices in all. */
export async function readFeatureGeometries(
  storage: Storage,
  filter: FeatureFilter,
  maxVertexCount: number,
): Promise<Geometry[] | null> {
  const { parameters, bind } = createBinder();
  // Each feature has a vertex, so the scan can stop at the first feature too many.
  const statement = `SELECT total(vertex_count) AS vertexCount
    FROM (SELECT vertex_count ${buildFilterClause(filter, bind)} LIMIT ${bind(maxVertexCount + 1)})`;
  const { vertexCount } = await storage.database.read((sql) =>
    queryOne<{ vertexCount: number }>(sql, statement, parameters),
  );
  if (vertexCount > maxVertexCount) return null;
  return aggregateFeatures(storage, filter, 'json_group_array(json(geometry))');
}

/** Returns the box around the filtered features, across the antimeridian where that is narrower. */
export async function readFeatureBounds(
  storage: Storage,
  filter: FeatureFilter,
): Promise<Bounds | null> {
  const buildBox = (offset: string): string =>
    `json_array(min(west + ${offset}), min(south), max(east + ${offset}), max(north))`;
  const boxes = await aggregateFeatures<[Bounds, Bounds] | null>(
    storage,
    filter,
    `iif(count(*) = 0, 'null', json_array(${buildBox('0')}, ${buildBox('360 * (west < 0)')}))`,
  );
  if (boxes === null) return null;
  const [box, shiftedBox] = boxes;
  const isShiftedNarrower =
    box[2] - box[0] > 180 && shiftedBox[2] - shiftedBox[0] < box[2] - box[0];
  return isShiftedNarrower ? shiftedBox : box;
}
