import type { Layer } from '@offline-mapper/core/model/layer.ts';
import { activateLayer, updateLayer } from '@offline-mapper/core/storage/layer-edits.ts';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { useActiveLayer } from '../../hooks/use-active-layer.ts';
import { useFormatter } from '../../hooks/use-formatter.ts';
import { useSheets, useStorage, useToasts } from '../../state/app-context.ts';
import { GEOMETRY_LABELS } from '../../text/features.ts';
import { describeLayerContent } from '../../text/layers.ts';
import { Badge } from '../../ui/Badge.tsx';
import { IconButton } from '../../ui/IconButton.tsx';
import { LayerTile } from '../../ui/LayerTile.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { NameSheet } from '../../ui/NameSheet.tsx';
import { RadioRow } from '../../ui/RadioRow.tsx';
import { RowGroup } from '../../ui/RowGroup.tsx';

/** The layer's name and totals, and whether it is the active one. */
export function LayerOverview({ layer }: { layer: Layer }): ReactNode {
  const storage = useStorage();
  const formatter = useFormatter();
  const { showSheet } = useSheets();
  const { showError } = useToasts();
  const isActive = useActiveLayer(layer.projectId)?.id === layer.id;
  const noun = GEOMETRY_LABELS[layer.geometryType].toLowerCase();

  function showRenameSheet(): void {
    showSheet(
      <NameSheet
        title="Rename layer"
        initialName={layer.name}
        onSave={(name) => updateLayer(storage, layer.id, { name })}
      />,
    );
  }

  return (
    <RowGroup>
      <ListRow
        title={layer.name}
        subtitle={describeLayerContent(layer, formatter)}
        leading={<LayerTile layer={layer} />}
        trailing={
          <IconButton
            icon={Pencil}
            label="Rename layer"
            variant="muted"
            onPress={showRenameSheet}
          />
        }
      />
      {isActive ? (
        <ListRow title={`New ${noun}s go here`} trailing={<Badge label="Active" />} />
      ) : (
        <RadioRow
          title="Make this the active layer"
          isSelected={false}
          onPress={() => void activateLayer(storage, layer.id).catch(showError)}
        />
      )}
    </RowGroup>
  );
}
