import type { AttributeValue, Field } from '../model/field.ts';
import type { Storage } from './context.ts';
import { getValuePath } from './field-values.ts';
import { queryJson } from './sql.ts';

/** Over the features that have a value. Without any, the other members are null. */
export interface NumberTotals {
  valueCount: number;
  min: number | null;
  mean: number | null;
  max: number | null;
}

export interface ValueTotals {
  value: AttributeValue | null;
  featureCount: number;
  lengthM: number;
  areaM2: number;
}

/** Follows `SELECT` with the features of the layer with an id. */
const FROM_LAYER_FEATURES = `
  FROM features INDEXED BY features_by_layer
  WHERE layer_key = (SELECT key FROM layers WHERE id = ?) AND deleted_at_ms IS NULL`;

/** Reads the layer once for all of `fields`. */
export async function readNumberTotals(
  { database }: Storage,
  layerId: string,
  fields: readonly Field[],
): Promise<(NumberTotals & { field: Field })[]> {
  if (fields.length === 0) return [];
  const columns = fields.map((_, index) => `value_${index}`);
  const objects = columns.map(
    (column) =>
      `json_object('valueCount', count(${column}), 'min', min(${column}), 'mean', avg(${column}), 'max', max(${column}))`,
  );
  // Materialized, because each of the four aggregates would otherwise extract the value again.
  const totals = await database.read((sql) =>
    queryJson<NumberTotals[]>(
      sql,
      `WITH numbers (${columns.join(', ')}) AS MATERIALIZED (
         SELECT ${fields.map(() => 'attributes ->> ?').join(', ')} ${FROM_LAYER_FEATURES})
       SELECT json_array(${objects.join(', ')}) AS json FROM numbers`,
      [...fields.map(({ id }) => getValuePath(id)), layerId],
    ),
  );
  return fields.map((field, index) => ({ field, ...(totals[index] as NumberTotals) }));
}

/** Groups the layer's features by their value in one field. */
export function readValueTotals(
  { database }: Storage,
  layerId: string,
  fieldId: string,
): Promise<ValueTotals[]> {
  return database.read((sql) =>
    sql.query(
      `SELECT attributes ->> ? AS value, count(*) AS featureCount, total(length_m) AS lengthM,
         total(area_m2) AS areaM2
       ${FROM_LAYER_FEATURES} GROUP BY value`,
      [getValuePath(fieldId), layerId],
    ),
  );
}
