import { wrapLongitude } from '../../geo/angles.ts';
import { listPaths } from '../../geo/geometry.ts';
import type { Geometry, Position } from '../../geo/types.ts';
import type { Checkpoint } from '../checkpoint.ts';
import { CREATION_TIME_COLUMN, listColumns, type Column } from '../columns.ts';
import type { DataTrack, DataTrackPoint, DataValue } from '../dataset.ts';
import { readEscapedBatches } from '../escaped-batches.ts';
import { formatBatches } from '../format-batches.ts';
import { createNameAllocator } from '../names.ts';
import { writeText, type Output } from '../output.ts';
import { joinParts, joinSlices } from '../slices.ts';
import type { TableDataset, TableLayer } from '../tables.ts';
import { formatTimestamp } from '../timestamps.ts';
import { formatDecimal } from '../values.ts';
import { escapeXml, formatElement, XML_DECLARATION } from '../xml.ts';

// Attributes are extension elements in GDAL's namespace, which QGIS shows as fields.
const ROOT_TAG =
  '<gpx version="1.1" creator="Offline Mapper" xmlns="http://www.topografix.com/GPX/1/1"' +
  ' xmlns:ogr="http://osgeo.org/gdal">\n';

/**
 * Expat, which GDAL parses with, allows in names only the letters of Unicode 2.0. These ranges of
 * Latin, Greek, Cyrillic, Hebrew, Arabic, Thai, kana, Han and Hangul are among them.
 */
const NON_NAME_CHARACTERS =
  /[^\wÀ-ÖØ-öø-ıĴ-ľŁ-ňŊ-žΆΈ-ΊΌΎ-ΡΣ-ώЁ-ЌЎ-яё-ќў-џҐґא-תء-غف-يก-ฮะ-ฺเ-๎ぁ-ゔァ-ヺー一-龥가-힣]+/g;

interface ExtensionColumn {
  /** The escaped start of the column's line in `<desc>`, or null when it has no line. */
  label: string | null;
  startTag: string;
  endTag: string;
}

function listExtensionColumns(layer: TableLayer): ExtensionColumn[] {
  const allocateName = createNameAllocator();
  return listColumns(layer).map(({ name }, index) => {
    const localName = name.replace(NON_NAME_CHARACTERS, '_');
    const elementName = allocateName(
      /^[\dะ-ฺๆ-๎ー]|^$/.test(localName) ? `_${localName}` : localName,
    );
    const nameAttribute = elementName === name ? '' : ` name="${escapeXml(name)}"`;
    const isDescribed = index < layer.fields.length && index !== layer.titleFieldIndex;
    return {
      label: isDescribed ? `${escapeXml(name)}: ` : null,
      startTag: `<ogr:${elementName}${nameAttribute}>`,
      endTag: `</ogr:${elementName}>`,
    };
  });
}

/** Returns a formatter of what waypoints and routes share. GPS receivers show only `<desc>`. */
function createDetailFormatter(
  layer: TableLayer,
): (columns: readonly Column[], featureIndex: number) => string {
  const extensionColumns = listExtensionColumns(layer);
  const typeElement = formatElement('type', layer.name);
  return (columns, featureIndex) => {
    let title = '';
    let description = '';
    let extensions = '';
    extensionColumns.forEach((column, index) => {
      const value = columns[index]?.[featureIndex] ?? null;
      if (value === null) return;
      const text = `${value}`;
      extensions += column.startTag + text + column.endTag;
      if (column.label !== null) description += (description && '\n') + column.label + text;
      else if (index === layer.titleFieldIndex) title = text;
    });
    return (
      (title && `<name>${title}</name>`) +
      (description && `<desc>${description}</desc>`) +
      typeElement +
      (extensions && `<extensions>${extensions}</extensions>`)
    );
  };
}

function formatPoint(tagName: string, position: Position, content: string): string {
  const latitude = formatDecimal(position[1]);
  const longitude = formatDecimal(wrapLongitude(position[0]));
  const elevation = position[2] === undefined ? '' : `<ele>${formatDecimal(position[2])}</ele>`;
  return `<${tagName} lat="${latitude}" lon="${longitude}">${elevation}${content}</${tagName}>\n`;
}

function formatTime(time: DataValue): string {
  return time === null ? '' : `<time>${time}</time>`;
}

function formatRoutePoints(path: readonly Position[]): string {
  return path.map((position) => formatPoint('rtept', position, '')).join('');
}

async function formatRoute(
  path: readonly Position[],
  details: string,
  checkpoint: Checkpoint,
): Promise<string> {
  return `<rte>${details}\n${await joinSlices(path, '', formatRoutePoints, checkpoint)}</rte>\n`;
}

/** GPX has no multi-part geometry, so each part becomes a waypoint or a route of its own. */
function formatLayer(layer: TableLayer, checkpoint: Checkpoint): AsyncIterable<string> {
  const formatDetails = createDetailFormatter(layer);
  // Only waypoints have a time.
  const timeIndex =
    layer.geometryType === 'point' ? listColumns(layer).indexOf(CREATION_TIME_COLUMN) : -1;
  return formatBatches(readEscapedBatches(layer, escapeXml), ({ geometries, columns }, index) => {
    const geometry = geometries[index] as Geometry;
    const time = timeIndex < 0 ? null : (columns[timeIndex]?.[index] ?? null);
    const details = formatTime(time) + formatDetails(columns, index);
    if (geometry.type === 'Point') return formatPoint('wpt', geometry.coordinates, details);
    if (geometry.type === 'MultiPoint') {
      const formatSlice = (slice: Position[]): string =>
        slice.map((position) => formatPoint('wpt', position, details)).join('');
      return joinSlices(geometry.coordinates, '', formatSlice, checkpoint);
    }
    return joinParts(listPaths(geometry), '', (path) => formatRoute(path, details, checkpoint));
  });
}

function formatTrackPoint({ position, timestampMs, accuracyM }: DataTrackPoint): string {
  const extensions =
    accuracyM === null
      ? ''
      : `<extensions><ogr:accuracy_m>${accuracyM}</ogr:accuracy_m></extensions>`;
  return formatPoint('trkpt', position, formatTime(formatTimestamp(timestampMs)) + extensions);
}

async function* formatTrack(track: DataTrack): AsyncGenerator<string> {
  yield `<trk>${formatElement('name', track.name)}<trkseg>\n`;
  let segmentIndex: number | undefined;
  yield* formatBatches(track.readPoints(), (points, index) => {
    const point = points[index] as DataTrackPoint;
    const isNewSegment = point.segmentIndex !== (segmentIndex ?? point.segmentIndex);
    segmentIndex = point.segmentIndex;
    return (isNewSegment ? '</trkseg><trkseg>\n' : '') + formatTrackPoint(point);
  });
  yield '</trkseg></trk>\n';
}

async function* formatGpx(dataset: TableDataset, checkpoint: Checkpoint): AsyncGenerator<string> {
  const metadata = formatElement('name', dataset.name) + formatElement('desc', dataset.description);
  yield `${XML_DECLARATION}${ROOT_TAG}<metadata>${metadata}</metadata>\n`;
  // The schema requires waypoints, then routes, then tracks.
  for (const geometryType of ['point', 'line']) {
    for (const layer of dataset.layers) {
      if (layer.geometryType === geometryType) yield* formatLayer(layer, checkpoint);
    }
  }
  for (const track of dataset.tracks) yield* formatTrack(track);
  yield '</gpx>\n';
}

/** Writes GPX 1.1, which holds neither polygons nor attachments. */
export function writeGpx(dataset: TableDataset, output: Output): Promise<void> {
  return writeText(output, formatGpx(dataset, output.checkpoint));
}
