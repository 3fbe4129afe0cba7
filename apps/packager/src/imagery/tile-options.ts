import { ImageryError } from './errors.ts';
import { estimateTiles } from './estimate.ts';
import type { Imagery } from './open-imagery.ts';
import type { TileOptions } from './render/tile.ts';
import { MAX_ZOOM } from './zoom.ts';

const DEFAULT_QUALITY = 80;

/** Some hundreds of gigabytes, which no phone holds. */
const MAX_TILE_COUNT = 20_000_000;

/** Fills in what the user left open. A default zoom gives way to the one that the user chose. */
export function resolveTileOptions(
  imagery: Imagery,
  chosen: Partial<TileOptions> = {},
): TileOptions {
  const maxZoom = chosen.maxZoom ?? Math.max(imagery.defaultMaxZoom, chosen.minZoom ?? 0);
  return {
    minZoom: chosen.minZoom ?? Math.min(imagery.defaultMinZoom, maxZoom),
    maxZoom,
    tileFormat: chosen.tileFormat ?? 'auto',
    quality: chosen.quality ?? DEFAULT_QUALITY,
  };
}

function assertInRange(name: string, value: number, minimum: number, maximum: number): void {
  if (Number.isInteger(value) && value >= minimum && value <= maximum) return;
  const message = `${name} must be a whole number from ${minimum} to ${maximum}, not ${value}.`;
  throw new ImageryError('invalidOptions', message);
}

export function validateTileOptions(imagery: Imagery, options: TileOptions): void {
  assertInRange('--max-zoom', options.maxZoom, 0, MAX_ZOOM);
  assertInRange('--min-zoom', options.minZoom, 0, options.maxZoom);
  assertInRange('--quality', options.quality, 1, 100);
  const { tileCount } = estimateTiles(imagery, options);
  if (tileCount > MAX_TILE_COUNT) {
    const message = `The map would have about ${tileCount.toLocaleString('en')} tiles, which no phone can hold. Choose a lower --max-zoom.`;
    throw new ImageryError('invalidOptions', message);
  }
}
