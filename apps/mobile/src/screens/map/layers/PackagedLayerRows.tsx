import type { PackagedLayer } from '@offline-mapper/core/model/packaged-layer.ts';
import { setPackagedLayerVisible } from '@offline-mapper/core/storage/packaged-layers.ts';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useEntity } from '../../../hooks/use-entities.ts';
import { useFormatter } from '../../../hooks/use-formatter.ts';
import { usePackagedLayers } from '../../../hooks/use-packaged-layers.ts';
import { useSheets, useStorage, useToasts } from '../../../state/app-context.ts';
import { describeLayerContent } from '../../../text/layers.ts';
import { LayerTile } from '../../../ui/LayerTile.tsx';
import { Text } from '../../../ui/Text.tsx';
import { SPACE } from '../../../ui/tokens.ts';
import { ReadOnlyBadge } from '../feature-card/ReadOnlyBadge.tsx';
import { FixedRow } from './FixedRow.tsx';
import { PackagedLayerSheet } from './PackagedLayerSheet.tsx';

/** The vector layers of the project's base map. Renders nothing when it has none or is locked. */
export function PackagedLayerRows({ projectId }: { projectId: string }): ReactNode {
  const storage = useStorage();
  const formatter = useFormatter();
  const { showSheet } = useSheets();
  const { showError } = useToasts();
  const layers = usePackagedLayers(projectId);
  const map = useEntity('maps', layers[0]?.mapId ?? null);
  if (map === undefined) return null;

  function setVisible(layer: PackagedLayer, isVisible: boolean): void {
    setPackagedLayerVisible(storage, layer, isVisible).catch(showError);
  }

  return (
    <>
      <View style={styles.heading}>
        <Text
          role="heading"
          variant="captionStrong"
          color="textSecondary"
          numberOfLines={2}
          style={styles.name}
        >
          {`From the map “${map.name}”`}
        </Text>
        <ReadOnlyBadge />
      </View>
      {layers.map((layer) => (
        <FixedRow
          key={layer.id}
          title={layer.name}
          subtitle={describeLayerContent(layer, formatter)}
          tile={<LayerTile layer={layer} />}
          isVisible={layer.isVisible}
          onChange={(isVisible) => setVisible(layer, isVisible)}
          onPress={() => showSheet(<PackagedLayerSheet layerId={layer.id} projectId={projectId} />)}
        />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingHorizontal: SPACE.lg,
    paddingTop: SPACE.lg,
    paddingBottom: SPACE.sm,
  },
  name: { flex: 1 },
});
