import type { SqlExecutor } from '../io/sqlite.ts';
import type { Storage } from './context.ts';
import type { EntityStore } from './entity-store.ts';
import { FEATURES_WITH_LAYERS } from './feature-rows.ts';

/** The TinyBase table of pinned features, keyed by feature id. Each row has a `projectId` cell. */
export const LANDMARK_TABLE = 'landmarks';

interface LandmarkRow {
  id: string;
  projectId: string;
}

function selectLandmarks(sql: SqlExecutor): Promise<LandmarkRow[]> {
  // CROSS JOIN keeps the few pins as the outer loop.
  return sql.query(
    `SELECT features.id, project_id AS projectId
     FROM landmarks CROSS JOIN ${FEATURES_WITH_LAYERS} WHERE features.key = feature_key`,
  );
}

function mirrorLandmarks(store: EntityStore, rows: readonly LandmarkRow[]): void {
  store.transaction(() => {
    store.delTable(LANDMARK_TABLE);
    for (const { id, projectId } of rows) store.setRow(LANDMARK_TABLE, id, { projectId });
  });
}

/** Fills `LANDMARK_TABLE`. A feature in "Recently deleted" keeps its pin, for when it is restored. */
export async function loadLandmarks({ database, store }: Storage): Promise<void> {
  mirrorLandmarks(store, await database.read(selectLandmarks));
}

export function setLandmarkPinned(
  { database, store }: Storage,
  featureId: string,
  isPinned: boolean,
): Promise<void> {
  return database.write(async (transaction) => {
    await transaction.query(
      isPinned
        ? 'INSERT OR IGNORE INTO landmarks SELECT key FROM features WHERE id = ?'
        : 'DELETE FROM landmarks WHERE feature_key = (SELECT key FROM features WHERE id = ?)',
      [featureId],
    );
    const rows = await selectLandmarks(transaction);
    transaction.afterCommit(() => mirrorLandmarks(store, rows));
  });
}
