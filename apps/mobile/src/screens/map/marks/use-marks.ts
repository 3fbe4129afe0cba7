import type { Mark } from '@offline-mapper/core/model/mark.ts';
import { filterProjectMarks } from '@offline-mapper/core/storage/marks.ts';
import { useMemo } from 'react';
import { useEntities, useEntity } from '../../../hooks/use-entities.ts';

/** Returns the project's marks in drawing order. */
export function useMarks(projectId: string): Mark[] {
  const marks = useEntities('marks');
  return useMemo(() => filterProjectMarks(marks, projectId), [marks, projectId]);
}

export function useMarksVisibility(projectId: string): boolean {
  return useEntity('mark_layers', projectId)?.isVisible ?? true;
}
