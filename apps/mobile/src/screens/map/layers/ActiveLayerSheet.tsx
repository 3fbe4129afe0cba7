import { activateLayer } from '@offline-mapper/core/storage/layer-edits.ts';
import type { ReactNode } from 'react';
import { useSheetAction } from '../../../hooks/use-action.ts';
import { useActiveLayer } from '../../../hooks/use-active-layer.ts';
import { useStorage } from '../../../state/app-context.ts';
import { ErrorNotice } from '../../../ui/ErrorNotice.tsx';
import { Sheet } from '../../../ui/Sheet.tsx';
import { LayerOptions } from '../../layer/LayerOptions.tsx';

export function ActiveLayerSheet({ projectId }: { projectId: string }): ReactNode {
  const storage = useStorage();
  const activeLayer = useActiveLayer(projectId);
  const activation = useSheetAction((layerId: string) => activateLayer(storage, layerId));
  return (
    <Sheet title="Active layer" subtitle="New features of its kind go into this layer.">
      <ErrorNotice error={activation.error} />
      <LayerOptions
        label="Active layer"
        projectId={projectId}
        selectedLayerId={activeLayer?.id}
        onSelect={activation.run}
      />
    </Sheet>
  );
}
