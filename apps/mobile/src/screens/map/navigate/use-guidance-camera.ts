import { calculateBounds } from '@offline-mapper/core/geo/bounds.ts';
import { listPositions } from '@offline-mapper/core/geo/geometry.ts';
import { calculateScreenDistancePx } from '@offline-mapper/core/geo/mercator.ts';
import type { Camera, Geometry, Position } from '@offline-mapper/core/geo/types.ts';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useMapStore } from '../../../map/map-context.ts';

function isSameView(first: Camera, second: Camera): boolean {
  return (
    Math.abs(first.zoom - second.zoom) < 0.01 &&
    calculateScreenDistancePx(first.center, second.center, first.zoom) < 2
  );
}

/**
 * Keeps the user and the target in view until the user moves the map or follows their position.
 * Returns the function to call when the uncovered area changes.
 */
export function useGuidanceCamera(target: Geometry, line: Position[] | undefined): () => void {
  const mapStore = useMapStore();
  const hasUserMovedRef = useRef(false);

  function fitGuidance(): void {
    if (hasUserMovedRef.current) return;
    mapStore.getState().showBounds(calculateBounds(line ?? listPositions(target)));
  }

  const handleLineChange = useEffectEvent(fitGuidance);
  const lineKey = line?.join();
  useEffect(() => handleLineChange(), [lineKey]);

  useEffect(() => {
    let isAtRequest = false;
    return mapStore.subscribe(({ camera, requestedCamera, isFollowing }, previous) => {
      if (requestedCamera !== previous.requestedCamera) isAtRequest = false;
      const isSame = requestedCamera !== null && isSameView(camera, requestedCamera);
      // Only a gesture takes the camera away from a request that it has reached.
      if (isFollowing || (isAtRequest && !isSame)) hasUserMovedRef.current = true;
      isAtRequest = isSame;
    });
  }, [mapStore]);

  return fitGuidance;
}
