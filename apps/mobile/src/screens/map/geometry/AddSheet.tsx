import { resolveTargetLayer } from '@offline-mapper/core/collection/target-layer.ts';
import type { GeometryType } from '@offline-mapper/core/geo/types.ts';
import { findTargetLayer, NO_CHOICE_COLOR, type Layer } from '@offline-mapper/core/model/layer.ts';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSheetAction } from '../../../hooks/use-action.ts';
import { useEntity, useLayers } from '../../../hooks/use-entities.ts';
import { useStorage } from '../../../state/app-context.ts';
import { GEOMETRY_LABELS } from '../../../text/features.ts';
import { formatCount } from '../../../text/numbers.ts';
import { Button } from '../../../ui/Button.tsx';
import { ErrorNotice } from '../../../ui/ErrorNotice.tsx';
import { Icon } from '../../../ui/Icon.tsx';
import { LayerTile } from '../../../ui/LayerTile.tsx';
import { ListRow } from '../../../ui/ListRow.tsx';
import { Sheet } from '../../../ui/Sheet.tsx';
import { RADIUS, SIZE, SPACE } from '../../../ui/tokens.ts';

const GEOMETRY_TYPES: readonly GeometryType[] = ['point', 'line', 'polygon'];

function formatLayerName({ name, isVisible }: Layer): string {
  return isVisible ? name : `${name} (hidden)`;
}

interface AddSheetProps {
  projectId: string;
  onAdd: (layer: Layer) => Promise<void>;
}

/** Offers each geometry type in its target layer, and the other layers of a type on request. */
export function AddSheet({ projectId, onAdd }: AddSheetProps): ReactNode {
  const storage = useStorage();
  const layers = useLayers(projectId);
  const activeLayerId = useEntity('projects', projectId)?.activeLayerId ?? null;
  const [listedType, setListedType] = useState<GeometryType | null>(null);
  const add = useSheetAction(async (geometryType: GeometryType, layer?: Layer) =>
    onAdd(layer ?? (await resolveTargetLayer(storage, projectId, geometryType))),
  );
  const listLayersOfType = (type: GeometryType): Layer[] =>
    layers.filter(({ geometryType }) => geometryType === type);

  function renderTypeRow(geometryType: GeometryType): ReactNode {
    const layer = findTargetLayer(layers, activeLayerId, geometryType);
    return (
      <View key={geometryType} style={styles.row}>
        <View style={styles.typeRow}>
          <ListRow
            isFlush
            title={GEOMETRY_LABELS[geometryType]}
            subtitle={layer ? `In ${formatLayerName(layer)}` : 'In a new layer'}
            leading={<LayerTile layer={layer ?? { geometryType, color: NO_CHOICE_COLOR }} />}
            onPress={() => add.run(geometryType)}
          />
        </View>
        {listLayersOfType(geometryType).length > 1 && (
          <Button
            label="Other layer"
            style={styles.otherButton}
            onPress={() => setListedType(geometryType)}
          />
        )}
      </View>
    );
  }

  function renderLayerRow(layer: Layer): ReactNode {
    return (
      <ListRow
        key={layer.id}
        isFlush
        title={formatLayerName(layer)}
        subtitle={formatCount(layer.statistics.featureCount, layer.geometryType)}
        leading={<LayerTile layer={layer} />}
        trailing={<Icon icon={ChevronRight} color="textSecondary" />}
        onPress={() => add.run(layer.geometryType, layer)}
      />
    );
  }

  return (
    <Sheet
      title={listedType ? `Add a ${listedType} to` : 'Add to the map'}
      footer={listedType && <Button label="Back" onPress={() => setListedType(null)} />}
    >
      <View>
        {listedType
          ? listLayersOfType(listedType).map(renderLayerRow)
          : GEOMETRY_TYPES.map(renderTypeRow)}
      </View>
      <ErrorNotice error={add.error} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  typeRow: { flex: 1 },
  otherButton: { maxWidth: '45%', minHeight: SIZE.touchTarget, borderRadius: RADIUS.pill },
});
