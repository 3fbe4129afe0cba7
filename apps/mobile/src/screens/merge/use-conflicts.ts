import {
  countUnresolvedConflicts,
  listMergeConflicts,
  resolveAllConflicts,
  resolveConflict,
} from '@offline-mapper/core/merge/review.ts';
import type { MergeConflict, MergeReview, MergeSide } from '@offline-mapper/core/model/merge.ts';
import { useState } from 'react';
import { useStorage } from '../../state/app-context.ts';
import { usePages, type Pages } from './use-pages.ts';

export interface Conflicts {
  pages: Pages<MergeConflict>;
  unresolvedCount: number;
  resolveOne: (conflictKey: number, side: MergeSide) => Promise<void>;
  /** Replaces earlier decisions. */
  resolveAll: (side: MergeSide) => Promise<void>;
}

/** Lists the conflicts of a freshly staged merge. A decision shows once it is stored. */
export function useConflicts(review: MergeReview): Conflicts {
  const storage = useStorage();
  const pages = usePages(review.conflictCount, (range) =>
    listMergeConflicts(storage, review, range),
  );
  const [unresolvedCount, setUnresolvedCount] = useState(
    review.conflictCount - review.keptDecisionCount,
  );
  return {
    pages,
    unresolvedCount,
    async resolveOne(conflictKey, resolution) {
      await resolveConflict(storage, review, conflictKey, resolution);
      pages.updateItems((item) => (item.key === conflictKey ? { ...item, resolution } : item));
      setUnresolvedCount(await countUnresolvedConflicts(storage, review));
    },
    async resolveAll(resolution) {
      await resolveAllConflicts(storage, review, resolution);
      pages.updateItems((item) => ({ ...item, resolution }));
      setUnresolvedCount(0);
    },
  };
}
