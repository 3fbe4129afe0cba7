import type { Choice, Field } from '../model/field.ts';
import type { LayerStatistics } from '../model/layer.ts';
import type { Storage } from '../storage/context.ts';
import { selectLayerRow, toLayer } from '../storage/layer-rows.ts';
import {
  readNumberTotals,
  readValueTotals,
  type NumberTotals,
} from '../storage/summary-queries.ts';

export interface NumberSummary extends NumberTotals {
  field: Field;
}

export interface LayerSummary extends LayerStatistics {
  /** One for each number field, in the order of the form. */
  numbers: NumberSummary[];
}

export interface ChoiceTotals {
  /** Null for the features without a choice. */
  choice: Choice | null;
  featureCount: number;
  lengthM: number;
  areaM2: number;
}

export async function summarizeLayer(storage: Storage, layerId: string): Promise<LayerSummary> {
  const { fields, statistics } = toLayer(
    await storage.database.read((sql) => selectLayerRow(sql, layerId)),
  );
  const numberFields = fields.filter(({ type }) => type === 'number');
  return { ...statistics, numbers: await readNumberTotals(storage, layerId, numberFields) };
}

/** Returns each choice of `field` in list order, then the features without one if there are any. */
export async function summarizeChoices(
  storage: Storage,
  layerId: string,
  field: Field,
): Promise<ChoiceTotals[]> {
  const totalsByValue = new Map<unknown, ChoiceTotals>(
    field.choices.map((choice) => [choice.id, { choice, featureCount: 0, lengthM: 0, areaM2: 0 }]),
  );
  const emptyTotals: ChoiceTotals = { choice: null, featureCount: 0, lengthM: 0, areaM2: 0 };
  for (const row of await readValueTotals(storage, layerId, field.id)) {
    const totals = totalsByValue.get(row.value) ?? emptyTotals;
    totals.featureCount += row.featureCount;
    totals.lengthM += row.lengthM;
    totals.areaM2 += row.areaM2;
  }
  return [...totalsByValue.values(), ...(emptyTotals.featureCount > 0 ? [emptyTotals] : [])];
}
