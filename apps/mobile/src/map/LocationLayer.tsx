import { getFixPosition } from '@offline-mapper/core/model/fix.ts';
import { useEffect, useMemo } from 'react';
import { useLocation } from '../state/app-context.ts';
import { useMapLayerGroup, useMapState, useMapStore } from './map-context.ts';
import { buildHeadingGroup, buildLocationGroup } from './style/location.ts';

/** Starting to follow zooms in at least this far. */
const MIN_FOLLOW_ZOOM = 15;

/** Draws the GPS dot and, in follow mode, keeps the camera on it. */
export function LocationLayer(): null {
  const mapStore = useMapStore();
  const fix = useLocation((state) => (state.access === 'granted' ? state.fix : null));
  const hasSignal = useLocation((state) => state.hasSignal);
  const headingDeg = useLocation((state) => (state.hasSignal ? state.headingDeg : null));
  const isFollowing = useMapState((state) => state.isFollowing);

  useMapLayerGroup(
    'location',
    useMemo(() => buildLocationGroup(fix, hasSignal), [fix, hasSignal]),
  );
  useMapLayerGroup(
    'location',
    useMemo(() => buildHeadingGroup(fix, headingDeg), [fix, headingDeg]),
  );

  useEffect(() => {
    if (!isFollowing || fix === null) return;
    const { camera, centerPosition } = mapStore.getState();
    centerPosition(getFixPosition(fix), Math.max(camera.zoom, MIN_FOLLOW_ZOOM));
  }, [mapStore, isFollowing, fix]);

  return null;
}
