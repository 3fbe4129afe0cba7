import type { MergeSide } from '../model/merge.ts';
import type {
  ProjectVersions,
  SharedRow,
  SharedTable,
  VersionVector,
} from '../model/shared-row.ts';
import { isReplicaKey } from '../storage/revisions.ts';

/** What each side has seen. */
export type Vectors = Record<MergeSide, VersionVector>;

export interface RevisionMerge {
  /**
   * The side whose write replaced the other's. With `both` the writes were independent, and with
   * `neither` each side claims to have replaced the other's, which only a restored deletion causes.
   */
  winner: MergeSide | 'same' | 'both' | 'neither';
  /** Of the writes that nothing has replaced. */
  revision: string;
}

export function getOtherSide(side: MergeSide): MergeSide {
  return side === 'local' ? 'incoming' : 'local';
}

/** `revision` may be several, separated by spaces. */
export function hasSeen(vector: VersionVector, revision: string): boolean {
  return revision.split(' ').every((part) => {
    const [replicaId = '', counter] = part.split(':');
    return (vector[replicaId] ?? 0) >= Number(counter);
  });
}

/** Returns the vector that has seen one revision's replica up to that revision. */
export function toVector(revision: string): VersionVector {
  const [replicaId = '', counter] = revision.split(':');
  return { [replicaId]: Number(counter) };
}

/** A write stays until a side that has seen it holds something else. */
export function mergeRevisions(local: string, incoming: string, vectors: Vectors): RevisionMerge {
  if (local === incoming) return { winner: 'same', revision: local };
  const [localParts, incomingParts] = [local.split(' '), incoming.split(' ')];
  const keptLocal = localParts.filter(
    (part) => incomingParts.includes(part) || !hasSeen(vectors.incoming, part),
  );
  const keptIncoming = incomingParts.filter(
    (part) => localParts.includes(part) || !hasSeen(vectors.local, part),
  );
  const revision = [...new Set([...keptLocal, ...keptIncoming])].sort().join(' ');
  if (revision === '') return { winner: 'neither', revision: local };
  if (keptIncoming.length === 0) return { winner: 'local', revision };
  return { winner: keptLocal.length === 0 ? 'incoming' : 'both', revision };
}

/** Returns whether the row was created, or one of the keys that count was changed, unseen. */
export function hasUnseenEdit(
  row: SharedRow,
  vector: VersionVector,
  isCounted: (key: string) => boolean = () => true,
): boolean {
  return (
    !hasSeen(vector, row.createdRevision) ||
    Object.entries(row.fieldRevisions).some(
      ([key, revision]) => !isReplicaKey(key) && isCounted(key) && !hasSeen(vector, revision),
    )
  );
}

export function joinVectors(first: VersionVector, second: VersionVector): VersionVector {
  const replicaIds = Object.keys({ ...first, ...second });
  return Object.fromEntries(
    replicaIds.map((id) => [id, Math.max(first[id] ?? 0, second[id] ?? 0)]),
  );
}

/** Returns whether `first` has seen everything that `second` has. */
export function coversVector(first: VersionVector, second: VersionVector): boolean {
  return Object.entries(second).every(([id, counter]) => (first[id] ?? 0) >= counter);
}

/** Returns the vector that holds for the rows of `table`. */
export function getTableVector(
  { data, forms }: ProjectVersions,
  table: SharedTable,
): VersionVector {
  return table === 'projects' || table === 'layers' ? joinVectors(data, forms) : data;
}
