import type { BaseMap } from '@offline-mapper/core/model/base-map.ts';
import type { MergeReview } from '@offline-mapper/core/model/merge.ts';
import { useEntity } from '../../hooks/use-entities.ts';

/** Returns the project's base map, or else the one that the file names. */
export function useReviewMap({
  projectId,
  file,
}: Pick<MergeReview, 'projectId' | 'file'>): BaseMap | undefined {
  return useEntity('maps', useEntity('projects', projectId)?.mapId ?? file.mapId);
}
