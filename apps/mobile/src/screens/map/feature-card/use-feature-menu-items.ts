import { startDraft } from '@offline-mapper/core/collection/drafts.ts';
import type { Feature } from '@offline-mapper/core/model/feature.ts';
import type { Layer } from '@offline-mapper/core/model/layer.ts';
import { setFeatureDeleted } from '@offline-mapper/core/storage/features.ts';
import Move from 'lucide-react-native/icons/move';
import Trash from 'lucide-react-native/icons/trash';
import { useFeatureEditor } from '../../../hooks/use-feature-editor.ts';
import { useUndoableDeletion } from '../../../hooks/use-undoable-deletion.ts';
import { useAppContext, useToasts } from '../../../state/app-context.ts';
import { formatFeatureName } from '../../../text/features.ts';
import type { MenuItem } from '../../../ui/MenuSheet.tsx';
import { useAnalysisItems } from '../../analysis/use-analysis-items.tsx';
import { useLandmarkItem } from '../landmarks/use-landmark-item.ts';
import { getGeometryActionLabel } from './feature-text.ts';

/** Returns the entries of the Feature Card's menu. */
export function useFeatureMenuItems(feature: Feature, layer: Layer): MenuItem[] {
  const { storage, draftStore } = useAppContext();
  const { showError } = useToasts();
  const { showGeometry } = useFeatureEditor();
  const deleteWithUndo = useUndoableDeletion();
  const landmarkItem = useLandmarkItem(feature.id);
  const analysisItems = useAnalysisItems(feature, layer);

  async function editShape(): Promise<void> {
    draftStore.getState().openDraft(await startDraft(storage, { featureId: feature.id }));
    showGeometry();
  }

  function deleteFeature(): Promise<void> {
    return deleteWithUndo(`${formatFeatureName(layer, feature.attributes)} deleted`, (isDeleted) =>
      setFeatureDeleted(storage, feature.id, isDeleted),
    );
  }

  return [
    {
      icon: Move,
      label: getGeometryActionLabel(layer),
      detail: 'Corrects it on the map or by GPS',
      onPress: () => void editShape().catch(showError),
    },
    landmarkItem,
    ...analysisItems,
    {
      icon: Trash,
      label: 'Delete',
      detail: 'Stays in Recently deleted for 30 days',
      isDestructive: true,
      onPress: () => void deleteFeature().catch(showError),
    },
  ];
}
