import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { extname } from 'node:path';
import { removeExtension } from '../../package/file-kinds.ts';
import { createFileError } from '../errors.ts';
import { type DeclaredCrs, parseCrs } from './crs.ts';
import { createAffineTransform, type PixelTransform } from './pixel-transform.ts';

/** Returns the text of the first file that is `stem` with one of `extensions`, in either case. */
async function readSidecar(stem: string, extensions: string[]): Promise<string | null> {
  const path = extensions
    .flatMap((extension) => [stem + extension, stem + extension.toUpperCase()])
    .find(existsSync);
  return path === undefined ? null : readFile(path, 'utf8');
}

/** GDAL and ArcGIS keep what a format cannot hold in `<file>.aux.xml`. */
async function readAuxiliaryText(path: string, elementName: string): Promise<string | null> {
  const xml = await readSidecar(path, ['.aux.xml']);
  if (xml === null) return null;
  // Imported on demand, because the XML reader would slow every start.
  const { findElements } = await import('./xml.ts');
  return (await findElements(xml, elementName))[0]?.text ?? null;
}

export async function readSidecarCrs(path: string): Promise<DeclaredCrs | null> {
  const wkt =
    (await readSidecar(removeExtension(path), ['.prj'])) ?? (await readAuxiliaryText(path, 'SRS'));
  return wkt?.trim() ? parseCrs(wkt) : null;
}

function parseCoefficients(
  texts: string[],
): [number, number, number, number, number, number] | null {
  // Software in some locales writes a decimal comma.
  const numbers = texts.map((text) => Number(text.replace(',', '.')));
  const [a = NaN, b = NaN, c = NaN, d = NaN, e = NaN, f = NaN] = numbers;
  return Number.isFinite(a + b + c + d + e + f) ? [a, b, c, d, e, f] : null;
}

/** Reads the world file, or else the auxiliary file. Throws `missingGeoreference` without one. */
export async function readSidecarTransform(path: string): Promise<PixelTransform> {
  const extension = extname(path).toLowerCase();
  const worldExtension = `${extension.slice(0, 2)}${extension.slice(-1)}w`;
  const worldText = await readSidecar(removeExtension(path), [
    worldExtension,
    `${extension}w`,
    '.wld',
  ]);
  const world = parseCoefficients(worldText?.trim().split(/\s+/) ?? []);
  if (world !== null) {
    const [a, d, b, e, x, y] = world;
    return createAffineTransform({ pixel: [0.5, 0.5], coordinates: [x, y] }, [a, d], [b, e]);
  }
  const auxiliaryText = await readAuxiliaryText(path, 'GeoTransform');
  const auxiliary = parseCoefficients(auxiliaryText?.split(',') ?? []);
  if (auxiliary !== null) {
    const [x, a, b, y, d, e] = auxiliary;
    return createAffineTransform({ pixel: [0, 0], coordinates: [x, y] }, [a, d], [b, e]);
  }
  const problem =
    worldText === null
      ? `doesn't say where it lies. Put its world file (${worldExtension}) beside it, or export it as a GeoTIFF.`
      : "has a world file that doesn't hold six numbers.";
  throw createFileError('missingGeoreference', path, problem);
}
