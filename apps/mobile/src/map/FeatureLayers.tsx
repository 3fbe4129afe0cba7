import { projectToScreen } from '@offline-mapper/core/geo/mercator.ts';
import { loadViewport } from '@offline-mapper/core/storage/viewport.ts';
import { useCallback, useEffect, useMemo } from 'react';
import { useAsyncValue } from '../hooks/use-async-value.ts';
import { useLayers } from '../hooks/use-entities.ts';
import { useStorage, useToasts } from '../state/app-context.ts';
import { useMapLayerGroup, useMapPress, useMapState, useMapStore } from './map-context.ts';
import { buildClusterGroup, MAX_CLUSTER_RADIUS_PX } from './style/clusters.ts';
import { buildFeatureGroup, type DrawnFeature } from './style/features.ts';
import { buildLabelGroup } from './style/labels.ts';
import { useViewportArea } from './viewport-area.ts';

const CLUSTER_ZOOM_STEP = 2;

/** Draws the visible layers' features in the viewport, or their counts where there are too many. */
export function FeatureLayers({ projectId }: { projectId: string }): null {
  const storage = useStorage();
  const mapStore = useMapStore();
  const { showError } = useToasts();
  const area = useViewportArea();
  const hiddenFeatureId = useMapState((state) => state.hiddenFeatureId);
  // A layer's entity changes with its contentVersion, so every edit of a feature reloads the view.
  const layers = useLayers(projectId);

  const { value: content, error } = useAsyncValue(
    useCallback(async () => {
      const layersById = new Map(
        layers.filter((layer) => layer.isVisible).map((layer) => [layer.id, layer]),
      );
      const { features, clusters } = await loadViewport(storage, {
        ...area,
        layerIds: [...layersById.keys()],
      });
      const drawnFeatures = features.flatMap((feature): DrawnFeature[] => {
        const layer = layersById.get(feature.layerId);
        return layer ? [{ ...feature, layer }] : [];
      });
      return { features: drawnFeatures, clusters };
    }, [storage, area, layers]),
  );

  useEffect(() => {
    if (error !== null) showError(error);
  }, [error, showError]);

  const features = useMemo(
    () => content?.features.filter(({ id }) => id !== hiddenFeatureId) ?? [],
    [content, hiddenFeatureId],
  );
  useMapLayerGroup(
    'features',
    useMemo(() => buildFeatureGroup(features), [features]),
  );
  useMapLayerGroup(
    'labels',
    useMemo(() => buildLabelGroup(features), [features]),
  );
  useMapLayerGroup(
    'labels',
    useMemo(() => buildClusterGroup(content?.clusters ?? []), [content]),
  );

  useMapPress('tap', (position) => {
    const { camera, size, showPosition } = mapStore.getState();
    const tap = projectToScreen(position, camera, size);
    const cluster = content?.clusters.find((candidate) => {
      const center = projectToScreen(candidate.position, camera, size);
      return Math.hypot(center.x - tap.x, center.y - tap.y) <= MAX_CLUSTER_RADIUS_PX;
    });
    if (cluster) showPosition(cluster.position, camera.zoom + CLUSTER_ZOOM_STEP);
    return cluster !== undefined;
  });

  return null;
}
