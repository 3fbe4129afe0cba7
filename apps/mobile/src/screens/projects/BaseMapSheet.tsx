import type { Project } from '@offline-mapper/core/model/project.ts';
import { setProjectMap } from '@offline-mapper/core/storage/projects.ts';
import type { ReactNode } from 'react';
import { useSheetAction } from '../../hooks/use-action.ts';
import { useStorage } from '../../state/app-context.ts';
import { ErrorNotice } from '../../ui/ErrorNotice.tsx';
import { Sheet } from '../../ui/Sheet.tsx';
import { BaseMapOptions } from './BaseMapOptions.tsx';

export function BaseMapSheet({ project }: { project: Project }): ReactNode {
  const storage = useStorage();
  const change = useSheetAction(async (mapId: string | null) => {
    if (mapId !== project.mapId) await setProjectMap(storage, project.id, mapId);
  });
  return (
    <Sheet title="Base map" subtitle="Your features stay where they are.">
      <ErrorNotice error={change.error} />
      <BaseMapOptions selectedMapId={project.mapId} onSelect={change.run} />
    </Sheet>
  );
}
