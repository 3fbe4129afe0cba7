import type { PixelWindow } from '../pixels/patch.ts';
import type { Raster } from '../pixels/raster.ts';
import type { Crs } from './crs.ts';
import type { PixelTransform } from './pixel-transform.ts';

/** A raster with its georeference. A file holds one, or one for each overlay or tile table. */
export interface Source {
  raster: Raster;
  /** Maps pixels to the coordinates of `crs`. */
  transform: PixelTransform;
  crs: Crs;
  /** The parts of a sparse raster that hold data. Null means all of it. */
  coverage: PixelWindow[] | null;
  /** Null when only the pixels can tell. */
  isPhotographic: boolean | null;
}

export interface SourceOptions {
  /** An EPSG code or WKT, for files that state no usable coordinate system. */
  sourceCrs?: string | undefined;
}
