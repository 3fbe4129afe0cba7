import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useLayers } from '../../hooks/use-entities.ts';
import { useFormatter } from '../../hooks/use-formatter.ts';
import { describeLayerContent } from '../../text/layers.ts';
import { LayerTile } from '../../ui/LayerTile.tsx';
import { RadioRow } from '../../ui/RadioRow.tsx';

interface LayerOptionsProps {
  /** Names the group for screen readers. */
  label: string;
  projectId: string;
  selectedLayerId: string | undefined;
  onSelect: (layerId: string) => void;
}

/** A project's layers as radio rows in a sheet. */
export function LayerOptions({
  label,
  projectId,
  selectedLayerId,
  onSelect,
}: LayerOptionsProps): ReactNode {
  const formatter = useFormatter();
  const layers = useLayers(projectId);
  return (
    <View role="radiogroup" aria-label={label}>
      {layers.map((layer) => (
        <RadioRow
          key={layer.id}
          isFlush
          title={layer.name}
          subtitle={describeLayerContent(layer, formatter) + (layer.isVisible ? '' : ' · Hidden')}
          leading={<LayerTile layer={layer} />}
          isSelected={layer.id === selectedLayerId}
          onPress={() => onSelect(layer.id)}
        />
      ))}
    </View>
  );
}
