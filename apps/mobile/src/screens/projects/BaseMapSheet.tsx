import type { Project } from '@offline-mapper/core/model/project.ts';
import { setProjectMap } from '@offline-mapper/core/storage/projects.ts';
import FileInput from 'lucide-react-native/icons/file-input';
import type { ReactNode } from 'react';
import { useSheetAction } from '../../hooks/use-action.ts';
import { useSheets, useStorage } from '../../state/app-context.ts';
import { describeMissingMap } from '../../text/projects.ts';
import { Button } from '../../ui/Button.tsx';
import { ErrorNotice } from '../../ui/ErrorNotice.tsx';
import { Labeled } from '../../ui/Labeled.tsx';
import { Notice } from '../../ui/Notice.tsx';
import { Sheet } from '../../ui/Sheet.tsx';
import { useMapImport } from '../catalog/use-map-import.tsx';
import { BaseMapOptions } from './BaseMapOptions.tsx';

export function BaseMapSheet({ project }: { project: Project }): ReactNode {
  const storage = useStorage();
  const { hideSheet } = useSheets();
  const { pickMap } = useMapImport();
  const missingMapText = describeMissingMap(project);
  // Nothing is selected while the map is missing, so that "No base map" can end the wait.
  const selectedMapId = missingMapText === undefined ? project.mapId : undefined;
  const change = useSheetAction(async (mapId: string | null) => {
    if (mapId !== selectedMapId) await setProjectMap(storage, project.id, mapId);
  });
  const options = <BaseMapOptions selectedMapId={selectedMapId} onSelect={change.run} />;

  function importMap(): void {
    hideSheet();
    pickMap();
  }

  return (
    <Sheet
      title="Base map"
      subtitle="Your features stay where they are."
      footer={
        missingMapText && (
          <Button label="Import map" icon={FileInput} variant="primary" onPress={importMap} />
        )
      }
    >
      <ErrorNotice error={change.error} />
      {missingMapText === undefined ? (
        options
      ) : (
        <>
          <Notice
            tone="warning"
            title={missingMapText}
            detail="A project’s file doesn’t contain its base map. Ask the sender to share the map, then import it. The project picks it up by itself."
          />
          <Labeled label="Or use another">{options}</Labeled>
        </>
      )}
    </Sheet>
  );
}
