import type { MergeReview } from '../model/merge.ts';
import type { Storage } from '../storage/context.ts';
import { queryOne } from '../storage/sql.ts';

export interface NewItemCounts {
  featureCount: number;
  trackCount: number;
}

/** Counts the features and tracks among a review's new items, which also include its layers. */
export function countNewItems(
  { database }: Storage,
  { mergeKey }: Pick<MergeReview, 'mergeKey'>,
): Promise<NewItemCounts> {
  return database.read((sql) =>
    queryOne<NewItemCounts>(
      sql,
      `SELECT count(*) FILTER (WHERE description ->> 'table' = 'features') AS featureCount,
              count(*) FILTER (WHERE description ->> 'table' = 'tracks') AS trackCount
       FROM merge_items WHERE merge_key = ? AND type = 'new'`,
      [mergeKey],
    ),
  );
}
