import { containsBounds } from '@offline-mapper/core/geo/bounds.ts';
import { getVisibleBounds } from '@offline-mapper/core/geo/mercator.ts';
import type { Bounds, Camera, Size } from '@offline-mapper/core/geo/types.ts';
import { useState } from 'react';
import { useMapState } from './map-context.ts';

/** The loaded area is this many times the view's width and height, so a short pan loads nothing. */
const AREA_SCALE = 2;

export interface ViewportArea {
  bounds: Bounds;
  /** A whole number: what is loaded changes only from one zoom level to the next. */
  zoom: number;
}

function createViewportArea(camera: Camera, size: Size): ViewportArea {
  const paddedSize = { width: size.width * AREA_SCALE, height: size.height * AREA_SCALE };
  return { bounds: getVisibleBounds(camera, paddedSize), zoom: Math.floor(camera.zoom) };
}

/** Returns `area` itself while it still covers the view, and otherwise a new one around it. */
function updateViewportArea(area: ViewportArea | null, camera: Camera, size: Size): ViewportArea {
  const isCovered =
    area?.zoom === Math.floor(camera.zoom) &&
    containsBounds(area.bounds, getVisibleBounds(camera, size));
  return isCovered ? area : createViewportArea(camera, size);
}

/** Returns the area to load map content for. It keeps its identity until the camera leaves it. */
export function useViewportArea(): ViewportArea {
  const camera = useMapState((state) => state.settledCamera);
  const size = useMapState((state) => state.size);
  const [area, setArea] = useState(() => updateViewportArea(null, camera, size));
  const nextArea = updateViewportArea(area, camera, size);
  if (nextArea !== area) setArea(nextArea);
  return nextArea;
}
