import { deleteMap } from '@offline-mapper/core/map-catalog/delete-map.ts';
import type { BaseMap } from '@offline-mapper/core/model/base-map.ts';
import type { Project } from '@offline-mapper/core/model/project.ts';
import { reassignProjects } from '@offline-mapper/core/storage/maps.ts';
import { useState, type ReactNode } from 'react';
import { useAction } from '../../hooks/use-action.ts';
import { useEntities } from '../../hooks/use-entities.ts';
import { useSheets, useStorage, useToasts } from '../../state/app-context.ts';
import { formatCount, formatFileSize } from '../../text/numbers.ts';
import { quoteName } from '../../text/phrases.ts';
import { Button } from '../../ui/Button.tsx';
import { ButtonRow } from '../../ui/ButtonRow.tsx';
import { ConfirmSheet } from '../../ui/ConfirmSheet.tsx';
import { ErrorNotice } from '../../ui/ErrorNotice.tsx';
import { Labeled } from '../../ui/Labeled.tsx';
import { Notice } from '../../ui/Notice.tsx';
import { Sheet } from '../../ui/Sheet.tsx';
import { BaseMapOptions } from '../projects/BaseMapOptions.tsx';

function ReassignSheet({
  map,
  projects,
}: {
  map: BaseMap;
  projects: readonly Project[];
}): ReactNode {
  const storage = useStorage();
  const { hideSheet } = useSheets();
  const [newMapId, setNewMapId] = useState<string | null>(null);
  const reassign = useAction(() => reassignProjects(storage, map.id, newMapId));
  const projectCountText = formatCount(projects.length, 'project');
  return (
    <Sheet
      title="This map is in use"
      subtitle={map.name}
      footer={
        <ButtonRow>
          <Button label="Cancel" onPress={hideSheet} />
          <Button
            label={`Move ${projectCountText}`}
            variant="primary"
            isBusy={reassign.isRunning}
            onPress={() => reassign.run()}
          />
        </ButtonRow>
      }
    >
      <Notice
        tone="warning"
        title={`Move or delete ${projectCountText} first`}
        detail={projects.map(({ name }) => `• ${name}`).join('\n')}
      />
      <ErrorNotice error={reassign.error} />
      <Labeled label="Move to">
        <BaseMapOptions selectedMapId={newMapId} excludedMapId={map.id} onSelect={setNewMapId} />
      </Labeled>
    </Sheet>
  );
}

/** Offers to reassign the map's projects while it has some, and then asks for confirmation. */
export function DeleteMapSheet({ map }: { map: BaseMap }): ReactNode {
  const storage = useStorage();
  const { showToast } = useToasts();
  const projects = useEntities('projects').filter(({ mapId }) => mapId === map.id);
  if (projects.length > 0) return <ReassignSheet map={map} projects={projects} />;

  async function confirmDeletion(): Promise<void> {
    await deleteMap(storage, map.id);
    showToast({ tone: 'success', title: 'Map deleted' });
  }

  return (
    <ConfirmSheet
      title={`Delete ${quoteName(map.name)}?`}
      message={`This frees ${formatFileSize(map.sizeBytes)}. To use the map again, you’ll need to import its file.`}
      confirmLabel="Delete map"
      isDestructive
      onConfirm={confirmDeletion}
    />
  );
}
