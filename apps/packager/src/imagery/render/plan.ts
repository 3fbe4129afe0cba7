import type { Layer } from '../layer.ts';
import { getWorldBox, type WorldBox } from '../zoom.ts';
import { createMesh } from './mesh.ts';
import type { MetatileTask } from './metatile.ts';
import { listChildren, METATILE_DEPTH, type TileAddress, type TileOptions } from './tile.ts';

/** Bounds come from samples, between which a projected edge can bulge by about this share. */
const BOUNDS_MARGIN = 0.002;

interface Footprint extends WorldBox {
  layer: Layer;
}

export interface Metatile {
  root: TileAddress;
  /** The zoom at which the sources are resampled. */
  baseZoom: number;
  footprints: Footprint[];
}

function listFootprints(layer: Layer): Footprint[] {
  return layer.coverage.flatMap((bounds) => {
    const box = getWorldBox(bounds);
    const margin = BOUNDS_MARGIN * Math.max(box.right - box.left, box.bottom - box.top);
    // The second copy is the part east of the antimeridian, if there is one.
    return [0, -1].map((offset) => ({
      layer,
      left: box.left + offset - margin,
      top: box.top - margin,
      right: box.right + offset + margin,
      bottom: box.bottom + margin,
    }));
  });
}

function selectFootprints(footprints: Footprint[], { zoom, x, y }: TileAddress): Footprint[] {
  const size = 2 ** -zoom;
  return footprints.filter(({ left, top, right, bottom }) => {
    return left < (x + 1) * size && right > x * size && top < (y + 1) * size && bottom > y * size;
  });
}

/**
 * Lists the metatiles in depth-first order. Sources that are finer than `maxZoom` are resampled at
 * their own zoom and averaged down, which never aliases and keeps every read small.
 */
export function listMetatiles(layers: Layer[], maxZoom: number): Metatile[] {
  function visitTile(root: TileAddress, candidates: Footprint[]): Metatile[] {
    const footprints = selectFootprints(candidates, root);
    if (footprints.length === 0) return [];
    const baseZoom = footprints.reduce(
      (zoom, { layer }) => Math.max(zoom, layer.nativeZoom),
      Math.max(maxZoom, root.zoom),
    );
    if (baseZoom - root.zoom <= METATILE_DEPTH) return [{ root, baseZoom, footprints }];
    return listChildren(root).flatMap((child) => visitTile(child, footprints));
  }
  return visitTile({ zoom: 0, x: 0, y: 0 }, layers.flatMap(listFootprints));
}

function listDescendants(tile: TileAddress, zoom: number): TileAddress[] {
  if (tile.zoom === zoom) return [tile];
  return listChildren(tile).flatMap((child) => listDescendants(child, zoom));
}

/** Does all the projecting, so that workers load neither proj4 nor the EPSG registry. */
export function createMetatileTask(metatile: Metatile, options: TileOptions): MetatileTask {
  const { root, baseZoom, footprints } = metatile;
  const baseTiles = listDescendants(root, baseZoom).filter(
    (tile) => selectFootprints(footprints, tile).length > 0,
  );
  const layers = [...Map.groupBy(footprints, ({ layer }) => layer)].map(([layer, parts]) => ({
    raster: layer.raster,
    isPhotographic: layer.isPhotographic,
    cells: baseTiles.flatMap((tile, tileIndex) => {
      if (selectFootprints(parts, tile).length === 0) return [];
      const cells = createMesh(tile, layer.projectToPixel, layer.raster);
      return cells.map((cell) => ({ ...cell, tileIndex }));
    }),
  }));
  return { root, baseTiles, layers, options };
}
