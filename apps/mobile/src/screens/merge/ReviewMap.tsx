import { calculateBounds, unionBounds } from '@offline-mapper/core/geo/bounds.ts';
import { listPositions } from '@offline-mapper/core/geo/geometry.ts';
import { fitCamera, NO_PADDING } from '@offline-mapper/core/geo/mercator.ts';
import type { Camera, Size } from '@offline-mapper/core/geo/types.ts';
import type { BaseMap } from '@offline-mapper/core/model/base-map.ts';
import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { BaseMapLayer } from '../../map/BaseMapLayer.tsx';
import { Attribution } from '../../map/controls/Attribution.tsx';
import { ScaleBar } from '../../map/controls/ScaleBar.tsx';
import { useMapLayerGroup, useMapState, useMapStore } from '../../map/map-context.ts';
import { addSubjectMargin } from '../../map/map-store.ts';
import { MapCanvas } from '../../map/MapCanvas.tsx';
import { WorldLayer } from '../../map/WorldLayer.tsx';
import { SPACE } from '../../ui/tokens.ts';
import { buildReviewGroup, type ReviewShape } from './review-shapes.ts';

const MAX_ZOOM = 18;

function fitShapes(shapes: readonly ReviewShape[], size: Size): Camera {
  const bounds = unionBounds(
    shapes.map(({ geometry }) => calculateBounds(listPositions(geometry))),
  );
  if (bounds === null) throw new RangeError('shapes must not be empty');
  return fitCamera(bounds, { size, padding: addSubjectMargin(NO_PADDING), maxZoom: MAX_ZOOM });
}

function ShapeLayer({ shapes }: { shapes: readonly ReviewShape[] }): null {
  const mapStore = useMapStore();
  const size = useMapState((state) => state.size);
  useMapLayerGroup(
    'tool',
    useMemo(() => buildReviewGroup(shapes), [shapes]),
  );
  useEffect(
    () => mapStore.getState().jumpCamera(fitShapes(shapes, size)),
    [mapStore, shapes, size],
  );
  return null;
}

interface ReviewMapProps {
  map: BaseMap | undefined;
  /** Memoized, and not empty. */
  shapes: readonly ReviewShape[];
}

/** A map that can be panned and zoomed, and starts with `shapes` in view. */
export function ReviewMap({ map, shapes }: ReviewMapProps): ReactNode {
  const windowSize = useWindowDimensions();
  const [initialCamera] = useState(() => fitShapes(shapes, windowSize));
  const shownMap = map?.isLocked ? undefined : map;
  return (
    <MapCanvas initialCamera={initialCamera}>
      <WorldLayer />
      {shownMap && <BaseMapLayer map={shownMap} />}
      <ShapeLayer shapes={shapes} />
      <View style={styles.captions}>
        <ScaleBar />
        <Attribution
          text={shownMap ? (shownMap.attribution ?? shownMap.name) : 'Made with Natural Earth'}
        />
      </View>
    </MapCanvas>
  );
}

const styles = StyleSheet.create({
  captions: {
    position: 'absolute',
    right: SPACE.md,
    bottom: SPACE.md,
    left: SPACE.md,
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    gap: SPACE.lg,
    pointerEvents: 'box-none',
  },
});
