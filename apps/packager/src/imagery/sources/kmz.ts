import { posix } from 'node:path';
import { unescape } from 'node:querystring';
import { readBytes } from '@offline-mapper/core/formats/reading/bytes.ts';
import {
  findChild,
  getChildText,
  type XmlElement,
} from '@offline-mapper/core/formats/reading/xml.ts';
import type { ZipEntry } from '@offline-mapper/core/formats/reading/zip.ts';
import { toRadians, unwrapLongitude } from '@offline-mapper/core/geo/angles.ts';
import { WGS84_CODE } from '@offline-mapper/core/geo/crs/crs.ts';
import { createFileError } from '../errors.ts';
import { withArchive } from '../pixels/archive.ts';
import { parseCrs, selectCrs } from './crs.ts';
import { describeImage } from './image.ts';
import { createQuadTransform, type Point } from './pixel-transform.ts';
import type { Source } from './source.ts';
import { findElements } from './xml.ts';

/** Clockwise from the image's top left. */
type Corners = [Point, Point, Point, Point];

interface Overlay {
  element: XmlElement;
  /** The name of the KML entry, to which the image's address is relative. */
  documentName: string;
}

async function listOverlays(entries: ZipEntry[]): Promise<Overlay[]> {
  const overlays: Overlay[] = [];
  for (const entry of entries.filter(({ name }) => /\.kml$/i.test(name))) {
    const text = new TextDecoder().decode(await readBytes(entry));
    for (const element of await findElements(text, 'GroundOverlay')) {
      overlays.push({ element, documentName: entry.name });
    }
  }
  const getDrawOrder = ({ element }: Overlay): number =>
    Number(getChildText(element, 'drawOrder') ?? 0);
  return overlays.sort((first, second) => getDrawOrder(first) - getDrawOrder(second));
}

export function hasGroundOverlays(path: string): Promise<boolean> {
  return withArchive(path, async (entries) => (await listOverlays(entries)).length > 0);
}

/** The box turns anticlockwise about its centre on the ground, where a degree east is shorter. */
function readBoxCorners(box: XmlElement | undefined): Corners {
  const readNumber = (name: string): number => Number(getChildText(box, name));
  const [west, south, east, north] = [
    readNumber('west'),
    readNumber('south'),
    readNumber('east'),
    readNumber('north'),
  ];
  const halfWidthDeg = ((east < west ? east + 360 : east) - west) / 2;
  const halfHeightDeg = (north - south) / 2;
  const scale = Math.cos(toRadians(south + halfHeightDeg));
  const rotationRad = toRadians(readNumber('rotation') || 0);
  const [sine, cosine] = [Math.sin(rotationRad), Math.cos(rotationRad)];
  const getCorner = (signX: number, signY: number): Point => {
    const [x, y] = [signX * halfWidthDeg * scale, signY * halfHeightDeg];
    return [
      west + halfWidthDeg + (x * cosine - y * sine) / scale,
      south + halfHeightDeg + x * sine + y * cosine,
    ];
  };
  return [getCorner(-1, 1), getCorner(1, 1), getCorner(1, -1), getCorner(-1, -1)];
}

/** gx:LatLonQuad lists its corners anticlockwise from the bottom left. */
function readQuadCorners(coordinates: string): Corners {
  const tuples = coordinates
    .replace(/\s*,\s*/g, ',')
    .split(/\s+/)
    .map((tuple) => tuple.split(',').map(Number));
  const getCorner = (index: number): Point => {
    const [longitude = NaN, latitude = NaN] = tuples[index] ?? [];
    return [unwrapLongitude(longitude, tuples[0]?.[0] ?? 0), latitude];
  };
  return [getCorner(3), getCorner(2), getCorner(1), getCorner(0)];
}

function findImageEntry(path: string, overlay: Overlay, entries: ZipEntry[]): ZipEntry {
  const href = getChildText(findChild(overlay.element, 'Icon'), 'href') ?? '';
  const name = posix.join(posix.dirname(overlay.documentName), href.replaceAll('\\', '/'));
  const names = [name.toLowerCase(), unescape(name).toLowerCase()];
  const entry = entries.find((candidate) => names.includes(candidate.name.toLowerCase()));
  if (entry !== undefined) return entry;
  const problem = `has an overlay whose image ("${href}") isn't inside the file. Save the KMZ with its images.`;
  throw createFileError('unreadableFile', path, problem);
}

export function openKmz(path: string): Promise<Source[]> {
  const crs = selectCrs(path, parseCrs(WGS84_CODE), {});
  return withArchive(path, async (entries) => {
    const sources: Source[] = [];
    for (const overlay of await listOverlays(entries)) {
      const entry = findImageEntry(path, overlay, entries);
      const image = await describeImage(path, { name: entry.name, bytes: await readBytes(entry) });
      const quad = getChildText(findChild(overlay.element, 'LatLonQuad'), 'coordinates');
      const corners = quad
        ? readQuadCorners(quad)
        : readBoxCorners(findChild(overlay.element, 'LatLonBox'));
      const transform = createQuadTransform(corners, image.raster.width, image.raster.height);
      sources.push({ ...image, transform, crs });
    }
    return sources;
  });
}
