import { UNSUPPORTED_GEOMETRY } from '../reading/geometry.ts';
import type { RecordSink } from '../reading/source.ts';
import { parseFloatStrictly, parseTimestamp } from '../reading/value-text.ts';
import { findChild, type XmlElement } from '../reading/xml.ts';

/** A tuple of more than three numbers has run into the next one, so it is no position. */
function parseTuple(tuple: string): number[] {
  const ordinates = tuple.split(',').map(parseFloatStrictly);
  return ordinates.length > 3 && Number.isFinite(ordinates[3]) ? [NaN, NaN] : ordinates;
}

/** Google Earth also accepts spaces beside the commas of a tuple. */
function readCoordinates(element: XmlElement): number[][] {
  const text = findChild(element, 'coordinates')?.text.trim() ?? '';
  if (text === '') return [];
  const tuples = (
    /\s,|,\s/.test(text) ? text.replace(/\s+/g, ' ').replace(/ ?, ?/g, ',') : text
  ).split(/\s+/);
  return tuples.map(parseTuple);
}

function readRings(polygon: XmlElement, boundaryName: string): number[][][] {
  return polygon.children
    .filter(({ name }) => name === boundaryName)
    .flatMap(({ children }) => children.map(readCoordinates));
}

/** Returns the element as a GeoJSON geometry, or null when it is not a geometry. */
function readGeometry(element: XmlElement): object | null {
  switch (element.name) {
    case 'Point':
      return { type: 'Point', coordinates: readCoordinates(element)[0] ?? [] };
    case 'LineString':
    case 'LinearRing':
      return { type: 'LineString', coordinates: readCoordinates(element) };
    case 'Polygon': {
      const [shell = []] = readRings(element, 'outerBoundaryIs');
      return { type: 'Polygon', coordinates: [shell, ...readRings(element, 'innerBoundaryIs')] };
    }
    case 'MultiGeometry':
      return { type: 'GeometryCollection', geometries: element.children.map(readGeometry) };
    case 'Model':
      return UNSUPPORTED_GEOMETRY;
    default:
      return null;
  }
}

export function readPlacemarkGeometry(placemark: XmlElement): object | null {
  for (const child of placemark.children) {
    const geometry = readGeometry(child);
    if (geometry) return geometry;
  }
  return null;
}

/** Returns each `gx:Track` of a placemark, in a `gx:MultiTrack` or a `MultiGeometry` too. */
export function listTrackSegments(element: XmlElement): XmlElement[] {
  if (element.name === 'Track') return [element];
  const isContainer = /^(Placemark|MultiTrack|MultiGeometry)$/.test(element.name);
  return isContainer ? element.children.flatMap(listTrackSegments) : [];
}

export function addTrack(sink: RecordSink, name: string, segments: readonly XmlElement[]): void {
  const track = sink.createTrack(name);
  segments.forEach(({ children }, segmentIndex) => {
    const times = children.filter((child) => child.name === 'when');
    children
      .filter((child) => child.name === 'coord')
      .forEach(({ text }, index) =>
        track.addPoint({
          position: text
            .trim()
            .split(/[\s,]+/)
            .map(parseFloatStrictly),
          timestampMs: parseTimestamp(times[index]?.text),
          accuracyM: null,
          segmentIndex,
        }),
      );
  });
}
