import type { FeatureList } from '@offline-mapper/core/analysis/feature-query.ts';
import type { Layer } from '@offline-mapper/core/model/layer.ts';
import { createBulkEdit } from '@offline-mapper/core/storage/bulk-edits.ts';
import { listFeatureIds } from '@offline-mapper/core/storage/feature-list.ts';
import { useNavigation } from '@react-navigation/native';
import ListChecks from 'lucide-react-native/icons/list-checks';
import ListX from 'lucide-react-native/icons/list-x';
import Pencil from 'lucide-react-native/icons/pencil';
import Radius from 'lucide-react-native/icons/radius';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useAction } from '../../hooks/use-action.ts';
import { useBackButton } from '../../hooks/use-back-button.ts';
import { Toolbar, ToolbarItem } from '../../map/controls/Toolbar.tsx';
import { useSheets, useStorage, useToasts } from '../../state/app-context.ts';
import { useBuffer } from '../analysis/use-buffer.tsx';
import { SetValueSheet } from './SetValueSheet.tsx';
import { useBulkEdit } from './use-bulk-edit.tsx';

interface SelectionToolbarProps {
  layer: Layer;
  list: FeatureList;
  selectedIds: ReadonlySet<string>;
  /** Null ends selection mode. */
  onChange: (selectedIds: ReadonlySet<string> | null) => void;
}

export function SelectionToolbar({
  layer,
  list,
  selectedIds,
  onChange,
}: SelectionToolbarProps): ReactNode {
  const storage = useStorage();
  const navigation = useNavigation();
  const { showSheet } = useSheets();
  const { showError } = useToasts();
  const { applyEdit } = useBulkEdit();
  const startBuffer = useBuffer();
  const getSelection = (): { layerId: string; featureIds: string[] } => ({
    layerId: layer.id,
    featureIds: [...selectedIds],
  });
  const endSelection = (): void => onChange(null);
  useBackButton(endSelection);

  async function selectAll(): Promise<void> {
    onChange(new Set(await listFeatureIds(storage, list.filter)));
  }

  async function deleteSelection(): Promise<void> {
    await applyEdit(createBulkEdit(storage, getSelection(), { kind: 'delete' }));
    endSelection();
  }

  const selecting = useAction(() => selectAll().catch(showError));
  const deletion = useAction(() => deleteSelection().catch(showError));
  const isAllSelected = selectedIds.size >= list.totalCount;
  const isDisabled = selectedIds.size === 0 || selecting.isRunning || deletion.isRunning;
  return (
    <Toolbar>
      <ToolbarItem
        icon={isAllSelected ? ListX : ListChecks}
        label={isAllSelected ? 'None' : 'All'}
        isBusy={selecting.isRunning}
        isDisabled={deletion.isRunning}
        onPress={() => (isAllSelected ? onChange(new Set()) : selecting.run())}
      />
      <ToolbarItem
        icon={Share}
        label="Export"
        isDisabled={isDisabled}
        onPress={() =>
          navigation.navigate('Export', { projectId: layer.projectId, features: getSelection() })
        }
      />
      <ToolbarItem
        icon={Pencil}
        label="Set value"
        variant="primary"
        isDisabled={isDisabled}
        onPress={() =>
          showSheet(
            <SetValueSheet layer={layer} featureIds={[...selectedIds]} onSaved={endSelection} />,
          )
        }
      />
      <ToolbarItem
        icon={Radius}
        label="Buffer"
        isDisabled={isDisabled}
        onPress={() => startBuffer({ layer, featureIds: [...selectedIds], name: layer.name })}
      />
      <ToolbarItem
        icon={Trash}
        label="Delete"
        variant="danger"
        isBusy={deletion.isRunning}
        isDisabled={isDisabled}
        onPress={() => deletion.run()}
      />
    </Toolbar>
  );
}
