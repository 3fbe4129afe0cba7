import type { ColorModel } from './colors.ts';

/** Where one TIFF image keeps its blocks, which are tiles or strips, and how they are encoded. */
export interface TiffLayout {
  width: number;
  height: number;
  isTiled: boolean;
  blockWidth: number;
  blockHeight: number;
  bandCount: number;
  /** `bandCount` when each band has blocks of its own, otherwise 1. */
  planeCount: number;
  bitsPerSample: number;
  sampleFormat: number;
  compression: number;
  photometric: number;
  isLittleEndian: boolean;
  /** The other tags that a decoder needs, by number. */
  codecTags: Map<number, number[] | Uint8Array>;
  /** In shared memory, so that no task copies them. A block of 0 bytes holds no data. */
  blockOffsets: Float64Array;
  blockSizes: Float64Array;
}

interface RasterFile {
  path: string;
  width: number;
  height: number;
}

export interface TiffRaster extends RasterFile {
  kind: 'tiff';
  layout: TiffLayout;
  maskLayout: TiffLayout | null;
  colors: ColorModel;
}

/** An image that can only be decoded from its first row on, such as a PNG or JPEG. */
export interface SequentialRaster extends RasterFile {
  kind: 'sequential';
  /** The image's name when `path` is a ZIP archive. */
  entryName: string | null;
  /** Applies to the decoded RGBA. */
  colors: ColorModel;
}

/** One zoom level of an MBTiles or GeoPackage tile table. */
export interface TileTableRaster extends RasterFile {
  kind: 'tileTable';
  tableName: string;
  zoom: number;
  tileWidth: number;
  tileHeight: number;
  /** The `tile_column` and `tile_row` of the top left tile. */
  firstColumn: number;
  firstRow: number;
  /** -1 where `tile_row` counts from the south, as in MBTiles. */
  rowStep: 1 | -1;
}

/** A temporary copy of another raster as uncompressed RGBA rows. */
export interface StagedRaster extends RasterFile {
  kind: 'staged';
  headerSizeBytes: number;
  colors: ColorModel;
}

/** Plain data from which any thread can read a window of pixels. */
export type Raster = TiffRaster | SequentialRaster | TileTableRaster | StagedRaster;
