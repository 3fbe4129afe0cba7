import type { Camera } from '@offline-mapper/core/geo/types.ts';
import { useEffect } from 'react';
import { useMapStore } from '../../map/map-context.ts';
import { useMapModeActions } from '../../state/app-context.ts';

/** Jumps to a view that another screen chose, and returns to browsing. */
export function JumpMode({ camera }: { camera: Camera }): null {
  const mapStore = useMapStore();
  const { resetMode } = useMapModeActions();
  useEffect(() => {
    mapStore.getState().jumpCamera(camera);
    resetMode();
  }, [mapStore, resetMode, camera]);
  return null;
}
