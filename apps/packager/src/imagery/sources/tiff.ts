import type * as geotiff from 'geotiff';
import { createFileError } from '../errors.ts';
import { RGBA_COLORS } from '../pixels/colors.ts';
import type { Raster, TiffLayout, TiffRaster } from '../pixels/raster.ts';
import { COMPRESSION, TAG } from '../pixels/tiff-constants.ts';
import { getBlockSizeBytes, isSharpDecodable } from '../pixels/tiff-samples.ts';
import { selectCrs } from './crs.ts';
import { readGeoKeyCrs } from './geokeys.ts';
import { createAffineTransform, type PixelTransform } from './pixel-transform.ts';
import { readSidecarCrs, readSidecarTransform } from './sidecars.ts';
import type { Source, SourceOptions } from './source.ts';
import { readTiffColors } from './tiff-colors.ts';
import { withTiff } from './tiff-file.ts';
import { readTag, readTiffLayout } from './tiff-layout.ts';

const FULL_SIZE_MASK_SUBFILE_TYPE = 4;
/** The mask follows the image, or else its overviews. */
const MAX_IMAGE_COUNT = 64;
const PIXEL_IS_POINT = 2;
const TIEPOINT_LENGTH = 6;

/** Every worker may hold a block of this size, compressed and decoded, at the same time. */
const MAX_BLOCK_SIZE_BYTES = 32 * 2 ** 20;

async function readTransform(path: string, image: geotiff.GeoTIFFImage): Promise<PixelTransform> {
  // Coordinates then refer to the centres of pixels, not to their corners.
  const offset = image.getGeoKeys()?.GTRasterTypeGeoKey === PIXEL_IS_POINT ? 0.5 : 0;
  const tiepoints = await readTag(image, TAG.modelTiepoint);
  const [scaleX, scaleY] = await readTag(image, TAG.modelPixelScale);
  if (scaleX && scaleY && tiepoints.length >= TIEPOINT_LENGTH) {
    const [column = 0, row = 0, , x = 0, y = 0] = tiepoints;
    return createAffineTransform(
      { pixel: [column + offset, row + offset], coordinates: [x, y] },
      [scaleX, 0],
      [0, -scaleY],
    );
  }
  const matrix = await readTag(image, TAG.modelTransformation);
  if (matrix.length > 0) {
    const [a = 0, b = 0, , x = 0, d = 0, e = 0, , y = 0] = matrix;
    return createAffineTransform({ pixel: [offset, offset], coordinates: [x, y] }, [a, d], [b, e]);
  }
  if (tiepoints.length > TIEPOINT_LENGTH) {
    const problem =
      'is placed only by control points. Warp it to a GeoTIFF first, as with QGIS or gdalwarp.';
    throw createFileError('missingGeoreference', path, problem);
  }
  return readSidecarTransform(path);
}

async function readMaskLayout(path: string, tiff: geotiff.GeoTIFF): Promise<TiffLayout | null> {
  // Counting the images would never end in a file whose directories form a cycle.
  for (let index = 1; index < MAX_IMAGE_COUNT; index++) {
    if ((await tiff.requestIFD(index - 1)).nextIFDByteOffset === 0) break;
    const image = await tiff.getImage(index);
    const [subfileType] = await readTag(image, TAG.newSubfileType);
    if (subfileType === FULL_SIZE_MASK_SUBFILE_TYPE) return readTiffLayout(path, image);
  }
  return null;
}

/** A strip that is too large to decode at once is read row by row, as a PNG is. */
function limitBlockSize(raster: TiffRaster): Raster {
  const { path, width, height, layout, maskLayout, colors } = raster;
  if (getBlockSizeBytes(layout) <= MAX_BLOCK_SIZE_BYTES) return raster;
  const needsStoredValues =
    maskLayout !== null || colors.stretch !== null || (colors.palette && colors.noData !== null);
  if (layout.isTiled || !isSharpDecodable(layout) || needsStoredValues) {
    const problem = 'is stored in blocks that are too large to read. Save it as a tiled GeoTIFF.';
    throw createFileError('unsupportedFormat', path, problem);
  }
  const decodedColors = {
    ...RGBA_COLORS,
    alpha: colors.alpha && RGBA_COLORS.alpha,
    noData: colors.noData,
  };
  return { kind: 'sequential', path, width, height, entryName: null, colors: decodedColors };
}

export function openTiff(path: string, options: SourceOptions): Promise<Source[]> {
  return withTiff(path, async (tiff) => {
    const image = await tiff.getImage();
    const layout = await readTiffLayout(path, image);
    const colors = await readTiffColors(image, layout);
    const transform = await readTransform(path, image);
    const declaredCrs =
      (await readGeoKeyCrs(image.getGeoKeys() ?? {})) ?? (await readSidecarCrs(path));
    const { width, height } = layout;
    const maskLayout = await readMaskLayout(path, tiff);
    const isJpeg = layout.compression === COMPRESSION.jpeg;
    return [
      {
        raster: limitBlockSize({ kind: 'tiff', path, width, height, layout, maskLayout, colors }),
        transform,
        crs: selectCrs(path, declaredCrs, options),
        coverage: null,
        isPhotographic: isJpeg ? true : null,
      },
    ];
  });
}
