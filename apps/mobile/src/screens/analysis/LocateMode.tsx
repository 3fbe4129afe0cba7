import { fitCamera, NO_PADDING } from '@offline-mapper/core/geo/mercator.ts';
import type { Bounds } from '@offline-mapper/core/geo/types.ts';
import { useEffect } from 'react';
import { useMapStore } from '../../map/map-context.ts';
import { addSubjectMargin } from '../../map/map-store.ts';
import { useMapModeActions } from '../../state/app-context.ts';

/** A point is shown at this zoom, unless the map is already closer. */
const FEATURE_ZOOM = 16;

/** Jumps to a feature that was chosen on another screen, and hands over to its card. */
export function LocateMode({ featureId, bounds }: { featureId: string; bounds: Bounds }): null {
  const mapStore = useMapStore();
  const { setMode } = useMapModeActions();
  useEffect(() => {
    const { camera, size, jumpCamera } = mapStore.getState();
    const maxZoom = Math.max(camera.zoom, FEATURE_ZOOM);
    jumpCamera(fitCamera(bounds, { size, maxZoom, padding: addSubjectMargin(NO_PADDING) }));
    setMode({ name: 'feature', featureId });
  }, [mapStore, setMode, featureId, bounds]);
  return null;
}
