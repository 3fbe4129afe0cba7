import type { Storage } from './context.ts';
import { setEntities } from './entity-store.ts';
import { TRACK_MIRROR, type TrackRow } from './track-rows.ts';

/** Shows or hides all of a project's tracks in one statement. */
export function setProjectTracksVisible(
  { database, store }: Storage,
  projectId: string,
  isVisible: boolean,
): Promise<void> {
  return database.write(async (transaction) => {
    const rows = await transaction.query<TrackRow>(
      `UPDATE tracks SET is_visible = ? WHERE project_id = ? AND ${TRACK_MIRROR.condition}
       RETURNING *`,
      [Number(isVisible), projectId],
    );
    transaction.afterCommit(() => setEntities(store, 'tracks', rows.map(TRACK_MIRROR.toEntity)));
  });
}
