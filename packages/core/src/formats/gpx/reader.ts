import { WGS84_CODE } from '../../geo/crs/crs.ts';
import { openFile } from '../reading/bytes.ts';
import { assertWithinLimit } from '../reading/limits.ts';
import { memoizeTables } from '../reading/named-tables.ts';
import type {
  ReaderResult,
  RecordSink,
  Source,
  SourceRecord,
  SourceTable,
  SourceTrack,
} from '../reading/source.ts';
import { readText } from '../reading/text.ts';
import { parseFloatStrictly, parseTimestamp } from '../reading/value-text.ts';
import { findChild, getChildText, readXml, type XmlElement } from '../reading/xml.ts';

const OWN_CREATOR = 'Offline Mapper';

/** The standard elements of waypoints and routes that hold text. */
const TEXT_FIELD_NAMES = new Map([
  ['name', 'Name'],
  ['desc', 'Description'],
  ['cmt', 'Comment'],
  ['sym', 'Symbol'],
  ['type', 'Type'],
  ['src', 'Source'],
  ['url', 'Link'],
  ['time', 'Time'],
]);

/** Elements that are part of the geometry. */
const GEOMETRY_NAMES = ['ele', 'rtept'];

function readPosition(point: XmlElement): number[] {
  const { lon, lat } = point.attributes;
  const elevation = findChild(point, 'ele')?.text;
  return [parseFloatStrictly(lon), parseFloatStrictly(lat), parseFloatStrictly(elevation)];
}

/** Joins the values of an element that repeats. */
function appendValue(values: SourceRecord['values'], index: number, text: string): void {
  values[index] = values[index] === undefined ? text : `${values[index]}, ${text}`;
}

/** Stores the text of each innermost element, which also flattens Garmin's extensions. */
function addValues(table: SourceTable, values: SourceRecord['values'], parent: XmlElement): void {
  for (const element of parent.children) {
    const { name, attributes, text } = element;
    if (element.children.length > 0) {
      addValues(table, values, element);
      continue;
    }
    // Our writer keeps a field's name in an attribute. A numbered element is a second column.
    const isRepeated =
      attributes.name !== undefined && name.replace(/_\d+$/, '') === attributes.name;
    const index = table.columns.getOrAddIndex(
      isRepeated ? name : (attributes.name ?? name),
      'untyped',
    );
    appendValue(values, index, text);
  }
}

function readStandardValues(table: SourceTable, element: XmlElement): SourceRecord['values'] {
  const values: SourceRecord['values'] = [];
  for (const { name, attributes, text } of element.children) {
    if (name === 'extensions' || GEOMETRY_NAMES.includes(name)) continue;
    const fieldName = name === 'link' ? 'Link' : TEXT_FIELD_NAMES.get(name);
    const kind = name === 'time' ? 'string' : fieldName ? 'text' : 'untyped';
    const index = table.columns.getOrAddIndex(fieldName ?? name, kind);
    appendValue(values, index, attributes.href ?? text.trim());
  }
  return values;
}

/** Reads GPX 1.0 and 1.1: waypoints and routes become layers, and tracks stay tracks. */
export async function readGpx(source: Source, sink: RecordSink): Promise<ReaderResult> {
  const createTable = (name: string): SourceTable =>
    sink.createTable({ name, crs: WGS84_CODE, hasShortestEdges: true });
  const getPointTable = memoizeTables(createTable);
  const getLineTable = memoizeTables(createTable);
  let isOwnExport = false;
  let name: string | undefined;
  let track: SourceTrack | undefined;
  let segmentIndex = 0;
  let routePositions: number[][] = [];

  function addFeature(element: XmlElement, geometry: unknown): void {
    const isPoint = element.name === 'wpt';
    const ownLayerName = isOwnExport ? getChildText(element, 'type') : undefined;
    const table = isPoint
      ? getPointTable(ownLayerName ?? 'Waypoints')
      : getLineTable(ownLayerName ?? 'Routes');
    // Our standard elements only repeat the extensions, for receivers that show nothing else.
    const values = ownLayerName ? [] : readStandardValues(table, element);
    const extensions = findChild(element, 'extensions');
    if (extensions) addValues(table, values, extensions);
    if (ownLayerName && table.titleColumnIndex === null) {
      const index = values.indexOf(findChild(element, 'name')?.text ?? null);
      if (index >= 0) table.titleColumnIndex = index;
    }
    sink.addRecord(table, { geometry, values });
  }

  function closeElement(element: XmlElement, parent: XmlElement): boolean {
    switch (element.name) {
      case 'trkpt': {
        const accuracy = getChildText(findChild(element, 'extensions'), 'accuracy_m');
        const accuracyM = parseFloatStrictly(accuracy);
        track?.addPoint({
          position: readPosition(element),
          timestampMs: parseTimestamp(findChild(element, 'time')?.text),
          accuracyM: Number.isFinite(accuracyM) ? accuracyM : null,
          segmentIndex,
        });
        return true;
      }
      case 'trkseg':
        segmentIndex++;
        return true;
      case 'trk':
        if (track) track.name = getChildText(element, 'name') ?? '';
        return true;
      case 'wpt':
        addFeature(element, { type: 'Point', coordinates: readPosition(element) });
        return true;
      case 'rtept':
        assertWithinLimit('vertexCount', routePositions.push(readPosition(element)));
        return true;
      case 'rte':
        addFeature(element, { type: 'LineString', coordinates: routePositions });
        routePositions = [];
        return true;
      case 'name':
        if (parent.name === 'metadata' || parent.name === 'gpx') name = element.text.trim();
        return false;
      default:
        return false;
    }
  }

  const bytes = openFile(source.platform.fileSystem, source.path, source.sizeBytes);
  await readXml(readText(bytes, source.answers.encoding), {
    textElementName: 'desc',
    openElement(element) {
      if (element.name === 'gpx') isOwnExport = element.attributes.creator === OWN_CREATOR;
      if (element.name !== 'trk') return;
      track = sink.createTrack('');
      segmentIndex = 0;
    },
    closeElement,
    flush: (fraction) => sink.flush(fraction),
  });
  return { name: name || undefined };
}
