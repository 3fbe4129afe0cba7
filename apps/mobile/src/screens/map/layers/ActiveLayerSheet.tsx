import { activateLayer } from '@offline-mapper/core/storage/layer-edits.ts';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSheetAction } from '../../../hooks/use-action.ts';
import { useActiveLayer } from '../../../hooks/use-active-layer.ts';
import { useLayers } from '../../../hooks/use-entities.ts';
import { useFormatter } from '../../../hooks/use-formatter.ts';
import { useStorage } from '../../../state/app-context.ts';
import { describeLayerContent } from '../../../text/layers.ts';
import { ErrorNotice } from '../../../ui/ErrorNotice.tsx';
import { LayerTile } from '../../../ui/LayerTile.tsx';
import { RadioRow } from '../../../ui/RadioRow.tsx';
import { Sheet } from '../../../ui/Sheet.tsx';

export function ActiveLayerSheet({ projectId }: { projectId: string }): ReactNode {
  const storage = useStorage();
  const formatter = useFormatter();
  const layers = useLayers(projectId);
  const activeLayer = useActiveLayer(projectId);
  const activation = useSheetAction((layerId: string) => activateLayer(storage, layerId));
  return (
    <Sheet title="Active layer" subtitle="New features of its kind go into this layer.">
      <ErrorNotice error={activation.error} />
      <View role="radiogroup" aria-label="Active layer">
        {layers.map((layer) => (
          <RadioRow
            key={layer.id}
            isFlush
            title={layer.name}
            subtitle={describeLayerContent(layer, formatter) + (layer.isVisible ? '' : ' · Hidden')}
            leading={<LayerTile layer={layer} />}
            isSelected={layer.id === activeLayer?.id}
            onPress={() => activation.run(layer.id)}
          />
        ))}
      </View>
    </Sheet>
  );
}
