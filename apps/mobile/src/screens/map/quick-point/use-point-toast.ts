import { calculateBounds } from '@offline-mapper/core/geo/bounds.ts';
import { getFixPosition, isAccuracyPoor, type Fix } from '@offline-mapper/core/model/fix.ts';
import type { Layer } from '@offline-mapper/core/model/layer.ts';
import { useNavigation } from '@react-navigation/native';
import { useFeatureEditor } from '../../../hooks/use-feature-editor.ts';
import { useFormatter } from '../../../hooks/use-formatter.ts';
import { useMapStore } from '../../../map/map-context.ts';
import { useServices } from '../../../services/context.ts';
import { useToasts } from '../../../state/app-context.ts';

interface SavedPoint {
  /** Shown unless the accuracy is poor. */
  title: string;
  featureId: string;
  fix: Fix;
  layer: Layer;
}

/** Returns a function that confirms a Quick Point or a Camera Point, and offers to describe it. */
export function usePointToast(): (point: SavedPoint) => void {
  const { device } = useServices();
  const formatter = useFormatter();
  const mapStore = useMapStore();
  const navigation = useNavigation();
  const { editFeature } = useFeatureEditor();
  const { showToast, showError } = useToasts();

  return ({ title, featureId, fix, layer }) => {
    const isPoor = isAccuracyPoor(fix.accuracyM);
    const tone = isPoor ? 'warning' : 'success';
    const accuracy =
      fix.accuracyM === null ? 'Accuracy unknown' : formatter.formatAccuracy(fix.accuracyM);
    const action = { label: 'Edit', onPress: () => void editFeature(featureId).catch(showError) };
    device.playHaptic(tone);
    showToast({
      tone,
      title: isPoor ? 'Saved with poor accuracy' : title,
      detail: `${accuracy} · ${layer.name}${layer.isVisible ? '' : ' (hidden)'}`,
      // The user can leave the map before the save has finished.
      action: navigation.isFocused() ? action : undefined,
      needsMap: true,
    });
    mapStore.getState().revealBounds(calculateBounds([getFixPosition(fix)]));
  };
}
