import { stat } from 'node:fs/promises';
import { unionBounds } from '@offline-mapper/core/geo/bounds.ts';
import type { Bounds } from '@offline-mapper/core/geo/types.ts';
import { createFileError, guardRead, ImageryError } from './errors.ts';
import { createLayer, type Layer } from './layer.ts';
import { detectImageryFormat } from './sources/imagery-format.ts';
import type { Source, SourceOptions } from './sources/source.ts';
import { detectPhotograph, fitStretch } from './sources/statistics.ts';
import { getSingleTileZoom, MAX_ZOOM } from './zoom.ts';

export interface ImageryInput {
  path: string;
  /** For users, such as "GeoTIFF". */
  format: string;
  sizeBytes: number;
  /** In pixels. For a file with several images, those of the largest. */
  width: number;
  height: number;
  /** A KMZ has an image for each overlay, and a GeoPackage one for each tile table. */
  imageCount: number;
  crsName: string;
  bounds: Bounds;
  /** The ground size of the finest pixel. */
  resolutionM: number;
}

export interface Imagery {
  inputs: ImageryInput[];
  /** Clipped to Web Mercator. */
  bounds: Bounds;
  /** Where the whole mosaic is no larger than one tile. */
  defaultMinZoom: number;
  /** Keeps the resolution of the finest input. */
  defaultMaxZoom: number;
  /** From bottom to top. */
  layers: Layer[];
}

interface OpenFile {
  path: string;
  format: string;
  sources: Source[];
}

/**
 * Whether the file holds imagery, judged by its content. A GeoPackage or KMZ may hold vector data
 * too. Also true for known formats that `openImagery` rejects by name, such as ECW.
 */
export async function isImageryFile(path: string): Promise<boolean> {
  return guardRead(
    path,
    async () => (await stat(path)).isFile() && (await detectImageryFormat(path)) !== null,
  );
}

async function openFile(path: string, options: SourceOptions): Promise<OpenFile> {
  const format = await detectImageryFormat(path);
  if (format === null) {
    const problem =
      'holds no imagery. Use a GeoTIFF, a PNG or JPEG with a world file, a KMZ with overlays, a GeoPackage with tiles or MBTiles.';
    throw createFileError('unsupportedFormat', path, problem);
  }
  return { path, format: format.name, sources: await format.open(path, options) };
}

function getLayerBounds(layers: Layer[]): Bounds {
  const bounds = unionBounds(layers.map((layer) => layer.bounds));
  if (bounds === null) throw new ImageryError('emptyImagery', 'No imagery was given.');
  return bounds[2] - bounds[0] >= 360 ? [-180, bounds[1], 180, bounds[3]] : bounds;
}

async function describeFile(
  { path, format, sources }: OpenFile,
  layers: Layer[],
): Promise<ImageryInput> {
  const getPixelCount = ({ raster }: Source): number => raster.width * raster.height;
  const [largest] = sources.toSorted(
    (first, second) => getPixelCount(second) - getPixelCount(first),
  );
  if (largest === undefined) throw createFileError('emptyImagery', path, 'holds no tiles.');
  return {
    path,
    format,
    sizeBytes: (await stat(path)).size,
    width: largest.raster.width,
    height: largest.raster.height,
    imageCount: sources.length,
    crsName: largest.crs.name,
    bounds: getLayerBounds(layers),
    resolutionM: Math.min(...layers.map(({ resolutionM }) => resolutionM)),
  };
}

/**
 * Reads the headers and a few samples of each file, and keeps none open. Later files are drawn
 * over earlier ones. Throws an `ImageryError` for a file that cannot be used.
 */
export async function openImagery(
  paths: readonly string[],
  options: SourceOptions = {},
): Promise<Imagery> {
  const files: OpenFile[] = [];
  for (const path of paths) files.push(await guardRead(path, () => openFile(path, options)));
  await fitStretch(files.flatMap(({ sources }) => sources.map(({ raster }) => raster)));

  const inputs: ImageryInput[] = [];
  const layers: Layer[] = [];
  for (const file of files) {
    const fileLayers: Layer[] = [];
    for (const source of file.sources) {
      fileLayers.push(
        createLayer(source, source.isPhotographic ?? (await detectPhotograph(source))),
      );
    }
    inputs.push(await describeFile(file, fileLayers));
    layers.push(...fileLayers);
  }
  const bounds = getLayerBounds(layers);
  const defaultMaxZoom = Math.min(
    MAX_ZOOM,
    Math.max(...layers.map(({ nativeZoom }) => nativeZoom)),
  );
  const defaultMinZoom = Math.min(defaultMaxZoom, getSingleTileZoom(bounds));
  return { inputs, bounds, defaultMinZoom, defaultMaxZoom, layers };
}
