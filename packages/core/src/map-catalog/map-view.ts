import { intersectsBounds } from '../geo/bounds.ts';
import { fitCamera, getVisibleBounds, WORLD_SIZE_PX, type FitOptions } from '../geo/mercator.ts';
import type { Camera, Size } from '../geo/types.ts';
import type { BaseMap } from '../model/base-map.ts';
import type { Platform } from '../io/platform.ts';
import { resolveDocumentPath } from '../storage/context.ts';

/** Returns the camera zoom at which a tile of `tileZoom` is drawn at its own size. */
function getCameraZoom(map: BaseMap, tileZoom: number): number {
  return tileZoom + Math.log2(map.tileSize / WORLD_SIZE_PX);
}

/** Below this camera zoom MapLibre, which rounds to the nearest tile level, draws no tiles. */
export function getMinVisibleZoom(map: BaseMap): number {
  return getCameraZoom(map, map.minZoom) - 0.5;
}

/** Returns the view of the map's extent, or of its middle where all of it would draw no tiles. */
export function fitCameraToMap(map: BaseMap, options: Omit<FitOptions, 'maxZoom'>): Camera {
  const camera = fitCamera(map.bounds, {
    ...options,
    maxZoom: getCameraZoom(map, map.maxZoom) + 1,
  });
  return { ...camera, zoom: Math.max(camera.zoom, getCameraZoom(map, map.minZoom) - 0.4) };
}

export function isMapInView(map: BaseMap, camera: Camera, size: Size): boolean {
  return (
    camera.zoom >= getMinVisibleZoom(map) &&
    intersectsBounds(getVisibleBounds(camera, size), map.bounds)
  );
}

/**
 * Returns the path of the map's readable SQLite file. Returns null while the map is locked, and
 * when the file is missing or cut short, on which MapLibre Native would abort the process.
 */
export async function findMapPath(platform: Platform, map: BaseMap): Promise<string | null> {
  if (map.isLocked) return null;
  const { path, sizeBytes } = map.unlockedFile ?? {
    path: resolveDocumentPath(platform, map.filePath),
    sizeBytes: map.sizeBytes,
  };
  return (await platform.fileSystem.getSizeBytes(path)) === sizeBytes ? path : null;
}
