import type { BaseMap } from '@offline-mapper/core/model/base-map.ts';
import type { Feature } from '@offline-mapper/core/model/feature.ts';
import { getFeatureColor, type Layer } from '@offline-mapper/core/model/layer.ts';
import { listNewestFeatures } from '@offline-mapper/core/storage/feature-queries.ts';
import { useIsFocused } from '@react-navigation/native';
import { useCallback, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useAsyncValue } from '../../hooks/use-async-value.ts';
import { MapThumbnail } from '../../map/thumbnail/MapThumbnail.tsx';
import type { ThumbnailShape } from '../../map/thumbnail/ShapeOverlay.tsx';
import { useStorage } from '../../state/app-context.ts';
import { MAP_COLORS, RADIUS } from '../../ui/tokens.ts';

const FEATURES_PER_LAYER = 6;

/** Up to this many shapes have room for larger points. */
const MAX_SPARSE_SHAPE_COUNT = 3;
const SPARSE_POINT_RADIUS = 6;

function toShape({ geometry, status, attributes }: Feature, layer: Layer): ThumbnailShape {
  if (status === 'needs_description' && layer.geometryType === 'point') {
    return { geometry, color: MAP_COLORS.paper, outlineColor: MAP_COLORS.unfinished };
  }
  return { geometry, color: getFeatureColor(layer, attributes[layer.colorFieldId ?? '']) };
}

interface ProjectThumbnailProps {
  map: BaseMap | undefined;
  layers: readonly Layer[];
}

/** Shows the project's latest features on its map. */
export function ProjectThumbnail({ map, layers }: ProjectThumbnailProps): ReactNode {
  const storage = useStorage();
  // Edits on the map above this screen are picked up on return, not one by one.
  const isFocused = useIsFocused();
  const [shownLayers, setShownLayers] = useState(layers);
  if (isFocused && layers !== shownLayers) setShownLayers(layers);

  const { value: shapes } = useAsyncValue(
    useCallback(async () => {
      const layerShapes = shownLayers
        .filter((layer) => layer.isVisible && layer.statistics.featureCount > 0)
        .map(async (layer) =>
          (await listNewestFeatures(storage, layer.id, FEATURES_PER_LAYER)).map((feature) =>
            toShape(feature, layer),
          ),
        );
      const allShapes = (await Promise.all(layerShapes)).flat();
      if (allShapes.length > MAX_SPARSE_SHAPE_COUNT) return allShapes;
      return allShapes.map((shape) => ({ ...shape, radius: SPARSE_POINT_RADIUS }));
    }, [storage, shownLayers]),
  );
  return <MapThumbnail map={map} shapes={shapes ?? null} style={styles.thumbnail} />;
}

const styles = StyleSheet.create({
  thumbnail: { width: 84, height: 84, borderRadius: RADIUS.input },
});
