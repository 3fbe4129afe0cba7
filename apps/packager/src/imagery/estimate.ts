import type { Bounds } from '@offline-mapper/core/geo/types.ts';
import type { Imagery } from './open-imagery.ts';
import { selectFormat } from './render/encode.ts';
import type { EncodedTile, TileOptions } from './render/tile.ts';
import { getWorldBox } from './zoom.ts';

export interface TileEstimate {
  /** Counts wholly transparent tiles too, which are never written. */
  tileCount: number;
  /** Depends on the content: for a photograph, expect from half to twice this size. */
  sizeBytes: number;
}

/** Typical sizes of a full tile at quality 80. */
const PHOTOGRAPH_SIZE_BYTES = { jpeg: 12_000, webp: 10_000, png: 120_000 };
const GRAPHIC_SIZE_BYTES = { jpeg: 12_000, webp: 9000, png: 20_000 };

/** Each zoom above the source's resolution leaves a tile this share of its size. */
const OVERZOOM_SIZE_FACTOR = 0.55;

function countTiles(bounds: Bounds, zoom: number): number {
  const { left, top, right, bottom } = getWorldBox(bounds);
  const countSpan = (start: number, end: number): number =>
    Math.min(2 ** zoom, Math.ceil(end * 2 ** zoom) - Math.floor(start * 2 ** zoom));
  return countSpan(left, right) * countSpan(top, bottom);
}

function getAreaInTiles(bounds: Bounds, zoom: number): number {
  const { left, top, right, bottom } = getWorldBox(bounds);
  return (right - left) * (bottom - top) * 4 ** zoom;
}

function getTileSizeBytes(
  format: EncodedTile['format'],
  isPhotographic: boolean,
  quality: number,
): number {
  const sizeBytes = (isPhotographic ? PHOTOGRAPH_SIZE_BYTES : GRAPHIC_SIZE_BYTES)[format];
  // A lossy tile grows with about the square root of the fineness of its quantization.
  return format === 'png' ? sizeBytes : sizeBytes * Math.sqrt(23 / (103 - quality));
}

/** Reads no pixels, so the window can call it for every poll. */
export function estimateTiles({ layers, bounds }: Imagery, options: TileOptions): TileEstimate {
  let tileCount = 0;
  let sizeBytes = 0;
  for (let zoom = options.minZoom; zoom <= options.maxZoom; zoom++) {
    let layerTileCount = 0;
    let layerArea = 0;
    let layerSizeBytes = 0;
    for (const { coverage, isPhotographic, nativeZoom } of layers) {
      const format = selectFormat(options.tileFormat, isPhotographic, false);
      const tileSizeBytes =
        getTileSizeBytes(format, isPhotographic, options.quality) *
        OVERZOOM_SIZE_FACTOR ** Math.max(0, zoom - nativeZoom);
      for (const part of coverage) {
        layerTileCount += countTiles(part, zoom);
        layerArea += getAreaInTiles(part, zoom);
        layerSizeBytes += getAreaInTiles(part, zoom) * tileSizeBytes;
      }
    }
    // Layers that overlap share their tiles.
    tileCount += Math.min(layerTileCount, countTiles(bounds, zoom));
    sizeBytes += layerSizeBytes * Math.min(1, getAreaInTiles(bounds, zoom) / layerArea);
  }
  return { tileCount, sizeBytes: Math.round(sizeBytes) };
}
