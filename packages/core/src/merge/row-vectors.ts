import { DELETION_FIELD, type SharedRow, type VersionVector } from '../model/shared-row.ts';
import { getReplicaKey, isReplicaKey } from '../storage/revisions.ts';

/*
 * A deletion travels without content, so a project's vector can cover edits that a restored row
 * never received. Values are therefore compared by the row's own vector.
 */

function collectVersions(row: SharedRow, isCounted: (key: string) => boolean): VersionVector {
  const keys = Object.keys(row.fieldRevisions).filter(isCounted);
  const revisions = [row.createdRevision, ...keys.map((key) => row.fieldRevisions[key])];
  const vector: VersionVector = {};
  for (const revision of revisions.join(' ').split(' ')) {
    const [replicaId = '', counter] = revision.split(':');
    vector[replicaId] = Math.max(vector[replicaId] ?? 0, Number(counter));
  }
  return vector;
}

/** Returns the edits that the row's values hold or have replaced. */
export function getRowVector(row: SharedRow): VersionVector {
  return collectVersions(row, (key) => key !== DELETION_FIELD);
}

/** Returns the row with replica keys that cover `vector`, so that no later edit erases it. */
export function recordRowVector(row: SharedRow, vector: VersionVector): SharedRow {
  const recorded = collectVersions(row, isReplicaKey);
  const stamps = Object.entries(vector)
    .filter(([replicaId, counter]) => counter > (recorded[replicaId] ?? 0))
    .map(([replicaId, counter]) => [getReplicaKey(replicaId), `${replicaId}:${counter}`]);
  if (stamps.length === 0) return row;
  return { ...row, fieldRevisions: { ...row.fieldRevisions, ...Object.fromEntries(stamps) } };
}

/** Records the revisions that a merge or another program has stamped, before the row is stored. */
export function recordOwnVector(row: SharedRow): SharedRow {
  const isEdited = Object.keys(row.fieldRevisions).length > 0;
  return isEdited ? recordRowVector(row, getRowVector(row)) : row;
}
