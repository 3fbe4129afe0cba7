import type { SqlExecutor } from '../io/sqlite.ts';
import { AppError } from '../model/errors.ts';
import { createValueTokenizer } from '../model/search-index.ts';
import type { Transaction } from './database.ts';
import type { Columns } from './sql.ts';
import { withoutTriggers } from './triggers.ts';

/*
 * A merge can update every feature in its one transaction. Each update is therefore staged as the
 * columns that differ, which leaves most indexes untouched, with its search tokens already built.
 */

/** A merge stores the `next` state of its writes, and undoing it stores the `previous` one. */
export type WriteState = 'previous' | 'next';

export interface FeatureUpdate {
  featureKey: number;
  /** Separated by commas. */
  changedNames: string;
  columns: Record<WriteState, Columns>;
  /** Null in a state that is deleted, and in both if the search index stays as it is. */
  tokens: Record<WriteState, string | null>;
}

/** The updates of merge `?1` that change the columns `?2`. */
const IS_IN_GROUP = `merge_key = ?1 AND table_name = 'features' AND changed_names = ?2`;

function buildTokens(layerKey: number, columns: Columns): string | null {
  if (columns.deleted_at_ms !== null) return null;
  const texts: Record<string, string> = JSON.parse(String(columns.search_texts));
  let tokens = '';
  for (const fieldId in texts) {
    tokens += createValueTokenizer(layerKey, fieldId)(texts[fieldId] ?? '');
  }
  return tokens;
}

/** `stored` is the feature's whole row. `next` may lack the columns of an unchanged geometry. */
export function toFeatureUpdate(stored: Columns, next: Columns): FeatureUpdate {
  const columns: FeatureUpdate['columns'] = { previous: {}, next: {} };
  for (const name in next) {
    // An update has at least one column.
    if (next[name] === stored[name] && name !== 'field_revisions') continue;
    columns.previous[name] = stored[name] ?? null;
    columns.next[name] = next[name] ?? null;
  }
  const layerKey = Number(stored.layer_key);
  const isReindexed = 'search_texts' in columns.next || 'deleted_at_ms' in columns.next;
  return {
    featureKey: Number(stored.key),
    changedNames: Object.keys(columns.next).join(),
    columns,
    tokens: {
      previous: isReindexed ? buildTokens(layerKey, stored) : null,
      next: isReindexed ? buildTokens(layerKey, next) : null,
    },
  };
}

/** A purge takes no revision, and the key of a purged feature can go to another. */
async function assertFeaturesStored(sql: SqlExecutor, mergeKey: number): Promise<void> {
  const [write] = await sql.query<{ id: string }>(
    `SELECT merge_writes.id FROM merge_writes LEFT JOIN features ON features.key = feature_key
     WHERE merge_key = ? AND feature_key IS NOT NULL AND features.id IS NOT merge_writes.id LIMIT 1`,
    [mergeKey],
  );
  if (write === undefined) return;
  throw new AppError({ code: 'projectChanged' }, `feature ${write.id} was purged`);
}

function buildUpdateStatement(changedNames: string, state: WriteState): string {
  const assignments = changedNames
    .split(',')
    .map((name) => `${name} = ${state}_columns ->> '$.${name}'`);
  return `
    UPDATE features SET ${assignments.join()}
    FROM merge_writes WHERE ${IS_IN_GROUP} AND features.key = feature_key`;
}

/**
 * Does the work of `search_feature_updated`. FTS5 is fastest when the keys ascend and each row is
 * inserted right after its deletion. CROSS JOIN keeps the two steps in that order.
 */
function buildIndexStatement(state: WriteState): string {
  const replacedState: WriteState = state === 'next' ? 'previous' : 'next';
  return `
    WITH steps (command) AS (VALUES ('delete'), (NULL))
    INSERT INTO feature_search (feature_search, rowid, tokens)
    SELECT command, feature_key, iif(command IS NULL, ${state}_tokens, ${replacedState}_tokens) AS tokens
    FROM merge_writes CROSS JOIN steps
    WHERE ${IS_IN_GROUP} AND tokens IS NOT NULL ORDER BY feature_key`;
}

/** Brings the updated features into `state`. Throws `projectChanged` if one of them is gone. */
export async function storeFeatureUpdates(
  transaction: Transaction,
  mergeKey: number,
  state: WriteState,
): Promise<void> {
  const groups = await transaction.query<{ changedNames: string }>(
    `SELECT DISTINCT changed_names AS changedNames FROM merge_writes
     WHERE merge_key = ? AND table_name = 'features' AND changed_names IS NOT NULL`,
    [mergeKey],
  );
  if (groups.length === 0) return;
  await assertFeaturesStored(transaction, mergeKey);
  await withoutTriggers(transaction, ['search_feature_updated'], async () => {
    for (const { changedNames } of groups) {
      await transaction.query(buildUpdateStatement(changedNames, state), [mergeKey, changedNames]);
      await transaction.query(buildIndexStatement(state), [mergeKey, changedNames]);
    }
  });
}
