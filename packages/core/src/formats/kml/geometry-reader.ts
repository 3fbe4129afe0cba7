import type { Steps } from '../../geo/steps.ts';
import { UNSUPPORTED_GEOMETRY } from '../reading/geometry.ts';
import type { RecordSink } from '../reading/source.ts';
import { parseFloatStrictly, parseTimestamp } from '../reading/value-text.ts';
import { findChild, type XmlElement } from '../reading/xml.ts';

const GEOMETRY_NAME = /^(Point|LineString|LinearRing|Polygon|MultiGeometry|Model)$/;

/** One step parses about this many characters of coordinates. */
const STEP_LENGTH = 20_000;

/** The last character of a tuple, the spaces after it and the first character of the next. */
const TUPLE_GAP = /[^\s,]\s+[^\s,]/g;

/** A tuple of more than three numbers has run into the next one, so it is no position. */
function parseTuple(tuple: string): number[] {
  const ordinates = tuple.split(',').map(parseFloatStrictly);
  return ordinates.length > 3 && Number.isFinite(ordinates[3]) ? [NaN, NaN] : ordinates;
}

/** Google Earth also accepts spaces beside the commas of a tuple. */
function parseTuples(text: string): number[][] {
  const tuples = /\s,|,\s/.test(text) ? text.replace(/\s+/g, ' ').replace(/ ?, ?/g, ',') : text;
  return tuples.split(/\s+/).map(parseTuple);
}

function* readCoordinates(element: XmlElement): Steps<number[][]> {
  const text = findChild(element, 'coordinates')?.text.trim() ?? '';
  const positions: number[][] = [];
  for (let startIndex = 0; startIndex < text.length;) {
    TUPLE_GAP.lastIndex = startIndex + STEP_LENGTH;
    const endIndex = (TUPLE_GAP.exec(text)?.index ?? text.length) + 1;
    const tuples = parseTuples(text.slice(startIndex, endIndex).trimStart());
    for (const tuple of tuples) positions.push(tuple);
    startIndex = endIndex;
    yield;
  }
  return positions;
}

function* readRings(polygon: XmlElement, boundaryName: string): Steps<number[][][]> {
  const rings: number[][][] = [];
  for (const boundary of polygon.children.filter(({ name }) => name === boundaryName)) {
    for (const ring of boundary.children) rings.push(yield* readCoordinates(ring));
  }
  return rings;
}

/** Returns the element as a GeoJSON geometry, or null when it is not a geometry. */
export function* readGeometry(element: XmlElement): Steps<object | null> {
  switch (element.name) {
    case 'Point':
      return { type: 'Point', coordinates: (yield* readCoordinates(element))[0] ?? [] };
    case 'LineString':
    case 'LinearRing':
      return { type: 'LineString', coordinates: yield* readCoordinates(element) };
    case 'Polygon': {
      const [shell = []] = yield* readRings(element, 'outerBoundaryIs');
      const holes = yield* readRings(element, 'innerBoundaryIs');
      return { type: 'Polygon', coordinates: [shell, ...holes] };
    }
    case 'MultiGeometry': {
      const geometries: unknown[] = [];
      for (const member of element.children) geometries.push(yield* readGeometry(member));
      return { type: 'GeometryCollection', geometries };
    }
    case 'Model':
      return UNSUPPORTED_GEOMETRY;
    default:
      return null;
  }
}

export function findGeometryElement(placemark: XmlElement): XmlElement | undefined {
  return placemark.children.find(({ name }) => GEOMETRY_NAME.test(name));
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
