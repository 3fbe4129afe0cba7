import type { Bounds } from '../geo/types.ts';

/** What only the map's file tells. For a protected map it is as secret as the tiles. */
export interface MapContent {
  /** False for a map package that has only vector layers. */
  hasTiles: boolean;
  /** The tile levels in the file. */
  minZoom: number;
  maxZoom: number;
  /** Width of one tile in pixels. */
  tileSize: number;
  bounds: Bounds;
  /** Plain text. */
  attribution: string | null;
}

/** The decrypted copy of a protected map, alone in a directory of the cache. */
export interface UnlockedFile {
  directory: string;
  /** Absolute. */
  path: string;
  sizeBytes: number;
}

/** A map in the catalog. While it is locked, its content is that of `LOCKED_STATE`. */
export interface BaseMap extends MapContent {
  id: string;
  name: string;
  format: 'packaged' | 'mbtiles';
  /** Relative to the document directory. Read the map through `findMapPath`. */
  filePath: string;
  sizeBytes: number;
  addedAtMs: number;
  /** Whether the file at `filePath` is encrypted. */
  isProtected: boolean;
  /** True for a protected map from each launch until its password is entered. */
  isLocked: boolean;
  unlockedFile: UnlockedFile | null;
}

/** Stands for unknown content: an empty map of the whole world. */
export const LOCKED_STATE: MapContent & Pick<BaseMap, 'isLocked' | 'unlockedFile'> = {
  isLocked: true,
  unlockedFile: null,
  hasTiles: false,
  minZoom: 0,
  maxZoom: 0,
  tileSize: 256,
  bounds: [-180, -85, 180, 85],
  attribution: null,
};
