import { reorderLayers } from '@offline-mapper/core/storage/layer-edits.ts';
import { setActiveLayer } from '@offline-mapper/core/storage/projects.ts';
import { useNavigation } from '@react-navigation/native';
import Layers from 'lucide-react-native/icons/layers';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useActiveLayer } from '../../../hooks/use-active-layer.ts';
import { useLayers } from '../../../hooks/use-entities.ts';
import { useSheets, useStorage } from '../../../state/app-context.ts';
import { IconDisc } from '../../../ui/IconDisc.tsx';
import { ListRow } from '../../../ui/ListRow.tsx';
import { DragScrollView } from '../../../ui/reorder/DragScrollView.tsx';
import { ReorderableList } from '../../../ui/ReorderableList.tsx';
import { Sheet } from '../../../ui/Sheet.tsx';
import { useIsScreenLow } from '../../../ui/use-is-screen-low.ts';
import { MarksLayerRow } from '../marks/MarksLayerRow.tsx';
import { LayerManagerFooter } from './LayerManagerFooter.tsx';
import { LayerRow } from './LayerRow.tsx';
import { PackagedLayerRows } from './PackagedLayerRows.tsx';
import { TracksRow } from './TracksRow.tsx';

/** A long list scrolls within this share of the window, so that part of the map stays in view. */
const MAX_LIST_HEIGHT_FRACTION = 0.5;

export function LayerManagerSheet({ projectId }: { projectId: string }): ReactNode {
  const storage = useStorage();
  const navigation = useNavigation();
  const { hideSheet } = useSheets();
  const layers = useLayers(projectId);
  const activeLayer = useActiveLayer(projectId);
  const isScreenLow = useIsScreenLow();
  const maxHeight = useWindowDimensions().height * MAX_LIST_HEIGHT_FRACTION;

  function openLayer(layerId: string): void {
    hideSheet();
    navigation.navigate('Layer', { layerId });
  }

  async function saveOrder(layerIds: string[]): Promise<void> {
    // Until one is chosen, the active layer follows from the order. A drag must not change it.
    if (activeLayer) await setActiveLayer(storage, projectId, activeLayer.id);
    await reorderLayers(storage, projectId, layerIds);
  }

  return (
    <Sheet
      title="Layers"
      // On a low screen the sheet hides the map anyway, and half of each control.
      isDimmed={isScreenLow}
      isScrollable={false}
      footer={<LayerManagerFooter projectId={projectId} />}
    >
      <DragScrollView style={[styles.list, { maxHeight }]}>
        {layers.length === 0 && (
          <ListRow
            title="No layers yet"
            subtitle="A layer holds one kind of thing, such as poles, paths or fields. Create one to start collecting."
            leading={<IconDisc icon={Layers} />}
          />
        )}
        <ReorderableList
          items={layers}
          getLabel={(layer) => layer.name}
          onReorder={saveOrder}
          renderItem={(layer) => (
            <LayerRow
              layer={layer}
              isActive={layer.id === activeLayer?.id}
              onPress={() => openLayer(layer.id)}
            />
          )}
        />
        <TracksRow projectId={projectId} />
        <MarksLayerRow projectId={projectId} />
        <PackagedLayerRows projectId={projectId} />
      </DragScrollView>
    </Sheet>
  );
}

const styles = StyleSheet.create({ list: { flexGrow: 0 } });
