import { loadSnapTargets } from '@offline-mapper/core/collection/snap-targets.ts';
import { buildSnapIndex, type SnapIndex } from '@offline-mapper/core/geo/snap.ts';
import { getVisibleLayerIds } from '@offline-mapper/core/storage/packaged-layers.ts';
import { useCallback, useEffect } from 'react';
import { useAsyncValue } from '../../hooks/use-async-value.ts';
import { useMapLayers } from '../../hooks/use-packaged-layers.ts';
import { useDraft, useStorage, useToasts } from '../../state/app-context.ts';
import { useMapState } from '../map-context.ts';
import { useViewportArea } from '../viewport-area.ts';

/** Indexes the features that the map draws around the view. Null while snapping is off. */
export function useSnapIndex(projectId: string): SnapIndex {
  const storage = useStorage();
  const { showError } = useToasts();
  const { bounds } = useViewportArea();
  const layers = useMapLayers(projectId);
  const excludedFeatureId = useMapState((state) => state.hiddenFeatureId);
  const isEnabled = useDraft((state) => state.isSnapEnabled);
  const { value: index = null, error } = useAsyncValue(
    useCallback(async () => {
      if (!isEnabled) return null;
      const layerIds = getVisibleLayerIds(layers);
      const targets = await loadSnapTargets(storage, { layerIds, bounds, excludedFeatureId });
      return buildSnapIndex(targets);
    }, [storage, isEnabled, layers, bounds, excludedFeatureId]),
  );
  useEffect(() => {
    if (error !== null) showError(error);
  }, [error, showError]);
  return isEnabled ? index : null;
}
