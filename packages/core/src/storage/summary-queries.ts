import type { AttributeValue, Field } from '../model/field.ts';
import type { Storage } from './context.ts';
import { aggregateFeatures } from './feature-list.ts';
import { getValuePath } from './field-values.ts';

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

/** Reads the layer once for all of `fields`. */
export async function readNumberTotals(
  storage: Storage,
  layerId: string,
  fields: readonly Field[],
): Promise<(NumberTotals & { field: Field })[]> {
  if (fields.length === 0) return [];
  const totals = await aggregateFeatures<NumberTotals[]>(storage, { layerId }, (bind) => {
    const objects = fields.map(({ id }) => {
      const value = `attributes ->> ${bind(getValuePath(id))}`;
      return `json_object('valueCount', count(${value}), 'min', min(${value}), 'mean', avg(${value}), 'max', max(${value}))`;
    });
    return `json_array(${objects.join(', ')})`;
  });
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
       FROM features INDEXED BY features_by_layer
       WHERE layer_key = (SELECT key FROM layers WHERE id = ?) AND deleted_at_ms IS NULL
       GROUP BY value`,
      [getValuePath(fieldId), layerId],
    ),
  );
}
