import { LANDMARK_TABLE } from '@offline-mapper/core/storage/landmarks.ts';
import { useTable } from 'tinybase/ui-react';
import { useStorage } from '../../../state/app-context.ts';
import { useOpenProject } from '../project-context.ts';

/** Returns the ids of the open project's pinned features, deleted ones included. */
export function useLandmarkIds(): string[] {
  const { projectId } = useOpenProject();
  const rows = useTable(LANDMARK_TABLE, useStorage().store);
  return Object.keys(rows).filter((featureId) => rows[featureId]?.projectId === projectId);
}
