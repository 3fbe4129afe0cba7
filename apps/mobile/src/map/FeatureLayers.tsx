import { projectToScreen } from '@offline-mapper/core/geo/mercator.ts';
import { isPackagedLayer } from '@offline-mapper/core/model/packaged-layer.ts';
import { loadViewport } from '@offline-mapper/core/storage/viewport.ts';
import { useCallback, useEffect, useMemo } from 'react';
import { useAsyncValue } from '../hooks/use-async-value.ts';
import { useMapLayers, useOpenPackagedLayers } from '../hooks/use-packaged-layers.ts';
import { useStorage, useToasts } from '../state/app-context.ts';
import { useMapLayerGroup, useMapPress, useMapState, useMapStore } from './map-context.ts';
import { buildClusterGroup, MAX_CLUSTER_RADIUS_PX } from './style/clusters.ts';
import {
  buildFeatureGroup,
  buildPackagedFeatureGroup,
  type DrawnFeature,
} from './style/features.ts';
import { buildLabelGroup } from './style/labels.ts';
import { useViewportArea } from './viewport-area.ts';

const CLUSTER_ZOOM_STEP = 2;

/**
 * Draws the features in the viewport of the visible layers of the project and of its base map, or
 * their counts where there are too many.
 */
export function FeatureLayers({ projectId }: { projectId: string }): null {
  const storage = useStorage();
  const mapStore = useMapStore();
  const { showError } = useToasts();
  const area = useViewportArea();
  const hiddenFeatureId = useMapState((state) => state.hiddenFeatureId);
  // A layer's entity changes with its contentVersion, so every edit of a feature reloads the view.
  const layers = useMapLayers(projectId);
  useOpenPackagedLayers(projectId);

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
  // Bottom first: the project's features lie above a package's features and counts.
  useMapLayerGroup(
    'features',
    useMemo(
      () => buildPackagedFeatureGroup(features.filter(({ layer }) => isPackagedLayer(layer))),
      [features],
    ),
  );
  useMapLayerGroup(
    'features',
    useMemo(() => buildClusterGroup(content?.clusters ?? []), [content]),
  );
  useMapLayerGroup(
    'features',
    useMemo(
      () => buildFeatureGroup(features.filter(({ layer }) => !isPackagedLayer(layer))),
      [features],
    ),
  );
  useMapLayerGroup(
    'labels',
    useMemo(() => buildLabelGroup(features), [features]),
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
