import type { Storage } from './context.ts';

/** An author is null where that device had no `authorName` at the time. */
export interface FeatureAuthors {
  createdBy: string | null;
  updatedBy: string | null;
}

export interface AuthorCount {
  author: string | null;
  /** The features that the author created or last updated. */
  featureCount: number;
}

/** Returns undefined for a feature that is purged, or belongs to a map package. */
export async function findFeatureAuthors(
  { database }: Storage,
  featureId: string,
): Promise<FeatureAuthors | undefined> {
  const [authors] = await database.read((sql) =>
    sql.query<FeatureAuthors>(
      'SELECT created_by AS createdBy, updated_by AS updatedBy FROM features WHERE id = ?',
      [featureId],
    ),
  );
  return authors;
}

/** Returns the layer's authors in alphabetical order, with null last. Reads the whole layer once. */
export function listLayerAuthors({ database }: Storage, layerId: string): Promise<AuthorCount[]> {
  return database.read((sql) =>
    sql.query<AuthorCount>(
      `WITH pairs AS MATERIALIZED (
         SELECT created_by, updated_by, count(*) AS row_count
         FROM features INDEXED BY features_by_layer
         WHERE layer_key = (SELECT key FROM layers WHERE id = ?) AND deleted_at_ms IS NULL
         GROUP BY created_by, updated_by
       )
       SELECT author, sum(row_count) AS featureCount FROM (
         SELECT created_by AS author, row_count FROM pairs
         UNION ALL
         SELECT updated_by, row_count FROM pairs WHERE updated_by IS NOT created_by
       )
       GROUP BY author ORDER BY author COLLATE NOCASE NULLS LAST`,
      [layerId],
    ),
  );
}
