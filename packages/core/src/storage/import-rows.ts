import type { EncodedRows } from './import-encoding.ts';
import type { Edit } from './revisions.ts';
import { ADD_STATISTICS_AFTER_KEY } from './schema/features.ts';
import { queryOne } from './sql.ts';
import { withoutTriggers } from './triggers.ts';

/* Stores what `toFeatureColumns` and the insert triggers would, for many features at once. */

interface Column {
  name: string;
  /** The SQL for a value that is null, or that the row ends before. `?3` is the edit's time. */
  fallback?: string;
}

/** Extracting a value costs about as much as storing it, so the ones that rows often lack are last. */
const COLUMNS: readonly Column[] = [
  { name: 'west' },
  { name: 'south' },
  { name: 'grid_cell' },
  { name: 'id' },
  { name: 'attributes' },
  { name: 'search_texts' },
  { name: 'geometry' },
  { name: 'east', fallback: `value ->> '$[0]'` },
  { name: 'north', fallback: `value ->> '$[1]'` },
  { name: 'vertex_count', fallback: '1' },
  { name: 'length_m', fallback: '0' },
  { name: 'area_m2', fallback: '0' },
  { name: 'is_form_saved', fallback: '1' },
  { name: 'status', fallback: `'complete'` },
  { name: 'accuracy_m' },
  { name: 'heading_deg' },
  { name: 'created_at_ms', fallback: '?3' },
  { name: 'updated_at_ms', fallback: '?3' },
];

const INSERT_TRIGGER_NAMES = ['feature_inserted', 'search_feature_inserted'];

/** The new features have consecutive keys after `?1`, and `json_each.key` counts from 0. */
const INDEX_TOKENS_AFTER_KEY = `
  INSERT INTO feature_search (rowid, tokens) SELECT ?1 + 1 + key, value FROM json_each(?2)`;

function buildInsertStatement(valueCount: number): string {
  const expressions = COLUMNS.map(({ fallback }, index) => {
    if (index >= valueCount) return fallback ?? 'NULL';
    // An object becomes its JSON.
    const value = `value ->> '$[${index}]'`;
    return fallback ? `coalesce(${value}, ${fallback})` : value;
  });
  return `
    INSERT INTO features (
      layer_key, created_revision, created_by, updated_by, ${COLUMNS.map(({ name }) => name).join()}
    )
    SELECT ?1, ?2, ?4, ?4, ${expressions.join()} FROM jsonb_each(?5)`;
}

/** Inserts the rows, and does the work of the insert triggers for all of them at once. */
export async function insertEncodedRows(
  { transaction, revision, timeMs, author }: Edit,
  layerKey: number,
  batches: readonly EncodedRows[],
): Promise<void> {
  const statement = buildInsertStatement(Math.max(...batches.map((batch) => batch.valueCount)));
  const json = `[${batches.map((batch) => batch.json).join()}]`;
  const tokensJson = `[${batches.map((batch) => batch.tokensJson).join()}]`;
  const { lastKey } = await queryOne<{ lastKey: number }>(
    transaction,
    'SELECT coalesce(max(key), 0) AS lastKey FROM features',
  );
  await withoutTriggers(transaction, INSERT_TRIGGER_NAMES, () =>
    transaction.query(statement, [layerKey, revision, Math.round(timeMs), author, json]),
  );
  await transaction.query(ADD_STATISTICS_AFTER_KEY, [lastKey, layerKey]);
  await transaction.query(INDEX_TOKENS_AFTER_KEY, [lastKey, tokensJson]);
}
