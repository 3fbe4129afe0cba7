import type { Bounds } from '../geo/types.ts';

/** A map in the catalog. */
export interface BaseMap {
  id: string;
  name: string;
  format: 'packaged' | 'mbtiles';
  /** Relative to the document directory. */
  filePath: string;
  sizeBytes: number;
  /** The tile levels in the file. */
  minZoom: number;
  maxZoom: number;
  /** Width of one tile in pixels. */
  tileSize: number;
  bounds: Bounds;
  /** Plain text. */
  attribution: string | null;
  addedAtMs: number;
}
