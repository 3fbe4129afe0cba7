import { createBoundaryLayer } from '@offline-mapper/core/tracking/boundary-feature.ts';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useLayers } from '../../../hooks/use-entities.ts';
import { useSheets, useStorage } from '../../../state/app-context.ts';
import { formatCount } from '../../../text/numbers.ts';
import { IconDisc } from '../../../ui/IconDisc.tsx';
import { LayerTile } from '../../../ui/LayerTile.tsx';
import { ListRow } from '../../../ui/ListRow.tsx';
import { NameSheet } from '../../../ui/NameSheet.tsx';
import { RadioRow } from '../../../ui/RadioRow.tsx';
import { Sheet } from '../../../ui/Sheet.tsx';

interface PolygonLayerSheetProps {
  projectId: string;
  selectedLayerId: string | undefined;
  onSelect: (layerId: string) => void;
}

export function PolygonLayerSheet({
  projectId,
  selectedLayerId,
  onSelect,
}: PolygonLayerSheetProps): ReactNode {
  const storage = useStorage();
  const { showSheet, hideSheet } = useSheets();
  const layers = useLayers(projectId).filter(({ geometryType }) => geometryType === 'polygon');

  function askForLayerName(): void {
    showSheet(
      <NameSheet
        title="New polygon layer"
        initialName="Boundaries"
        onSave={async (name) => onSelect(await createBoundaryLayer(storage, projectId, name))}
      />,
    );
  }

  return (
    <Sheet title="Save into">
      <View>
        {layers.map((layer) => (
          <RadioRow
            key={layer.id}
            isFlush
            title={layer.name}
            subtitle={formatCount(layer.statistics.featureCount, 'polygon')}
            leading={<LayerTile layer={layer} />}
            isSelected={layer.id === selectedLayerId}
            onPress={() => {
              onSelect(layer.id);
              hideSheet();
            }}
          />
        ))}
        <ListRow
          isFlush
          title="New layer"
          leading={<IconDisc icon={Plus} />}
          onPress={askForLayerName}
        />
      </View>
    </Sheet>
  );
}
