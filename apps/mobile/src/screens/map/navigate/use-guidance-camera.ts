import { calculateBounds } from '@offline-mapper/core/geo/bounds.ts';
import { listPositions } from '@offline-mapper/core/geo/geometry.ts';
import type { Geometry } from '@offline-mapper/core/geo/types.ts';
import type { Guidance } from '@offline-mapper/core/tracking/navigation.ts';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useMapStore } from '../../../map/map-context.ts';

/** The view is fitted again when the distance has shrunk or grown by this factor. */
const REFIT_RATIO = 1.6;

/** Below this distance GPS drift alone would pass `REFIT_RATIO`. */
const MIN_REFIT_DISTANCE_M = 25;

/**
 * Shows the user and the target together. It moves the map only now and then, so that it can be
 * panned in between, and leaves follow mode alone. Call the result when the uncovered area changes.
 */
export function useGuidanceCamera(target: Geometry, guidance: Guidance | null): () => void {
  const mapStore = useMapStore();
  const fittedDistanceRef = useRef<number | null>(null);
  const distanceM = guidance && Math.max(MIN_REFIT_DISTANCE_M, guidance.distanceM);

  function fitGuidance(): void {
    const { isFollowing, showBounds } = mapStore.getState();
    if (isFollowing && fittedDistanceRef.current !== null) return;
    fittedDistanceRef.current = distanceM;
    showBounds(calculateBounds(guidance?.line ?? listPositions(target)));
  }

  const handleDistanceChange = useEffectEvent(() => {
    const fittedM = fittedDistanceRef.current;
    const isSimilar =
      fittedM !== null &&
      distanceM !== null &&
      Math.max(distanceM / fittedM, fittedM / distanceM) < REFIT_RATIO;
    if (!isSimilar) fitGuidance();
  });
  useEffect(() => handleDistanceChange(), [distanceM]);

  return fitGuidance;
}
