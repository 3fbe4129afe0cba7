import type { Bounds } from '../geo/types.ts';
import type { Platform } from '../io/platform.ts';
import type { TaskOptions } from '../io/task.ts';
import { AppError, getFailure, createCorruptFileError } from '../model/errors.ts';
import { readCsv } from './csv/reader.ts';
import type { Dataset } from './dataset.ts';
import { detectContentType } from './detect-format.ts';
import type { FileFormat } from './file-format.ts';
import { readGeoJson } from './geojson/reader.ts';
import { readGeoPackage } from './geopackage/reader.ts';
import { readGpx } from './gpx/reader.ts';
import { readKml, readKmz } from './kml/reader.ts';
import { openFileRange } from './reading/bytes.ts';
import { Collector } from './reading/collector.ts';
import { toReadLayers, toReadTrack, type ReadLayer, type ReadTrack } from './reading/layers.ts';
import { assertWithinLimit } from './reading/limits.ts';
import { QuestionError, type ReadAnswers, type ReadQuestion } from './reading/questions.ts';
import {
  SKIP_REASONS,
  type Reader,
  type ReaderSource,
  type SkipReason,
  type Source,
} from './reading/source.ts';
import { Spool } from './reading/spool.ts';
import { readText } from './reading/text.ts';
import { findRootName } from './reading/xml-parser.ts';
import { listZipEntries } from './reading/zip.ts';
import { readShapefile } from './shapefile/reader.ts';

const READERS: Record<FileFormat, Reader> = {
  geopackage: readGeoPackage,
  gpx: readGpx,
  kml: readKml,
  kmz: readKmz,
  shapefile: readShapefile,
  geojson: readGeoJson,
  csv: readCsv,
};

/** Its layers and tracks can be read while the input and the spool exist. None of them is empty. */
export interface ReadDataset extends Dataset {
  format: FileFormat;
  layers: ReadLayer[];
  tracks: ReadTrack[];
  /** Null when there is neither a layer nor a track. */
  bounds: Bounds | null;
  attachmentCount: number;
  skipped: { reason: SkipReason; count: number }[];
}

export type ReadResult =
  { kind: 'dataset'; dataset: ReadDataset } | { kind: 'question'; question: ReadQuestion };

export interface ReadRequest {
  path: string;
  /** As the user knows it. It names content that has no name, and never decides the format. */
  fileName: string;
  /** A temporary file to create, which the caller deletes. */
  spoolPath: string;
  answers: ReadAnswers;
}

function createUnsupportedError(message: string): AppError {
  return new AppError({ code: 'unsupportedFileType' }, message);
}

async function detectArchiveFormat(source: Source): Promise<FileFormat> {
  const names = (await listZipEntries(source)).map(({ name }) => name.toLowerCase());
  // A KMZ starts with its document, and can have anything attached.
  if (names[0]?.endsWith('.kml')) return 'kmz';
  if (names.some((name) => name.endsWith('.shp'))) return 'shapefile';
  if (names.some((name) => name.endsWith('.kml'))) return 'kmz';
  throw createUnsupportedError('ZIP archive has neither a .shp nor a .kml entry');
}

async function detectXmlFormat({
  platform,
  path,
  sizeBytes,
  answers,
}: Source): Promise<FileFormat> {
  const bytes = openFileRange(platform.fileSystem, path, 0, sizeBytes);
  for await (const { text } of readText(bytes, answers.encoding)) {
    const rootName = findRootName(text);
    if (rootName === 'gpx') return 'gpx';
    if (/^(kml|Document|Folder|Placemark)$/.test(rootName ?? '')) return 'kml';
    break;
  }
  throw createUnsupportedError('XML root element is neither <gpx> nor <kml>');
}

async function detectFormat(source: Source): Promise<FileFormat> {
  const contentType = await detectContentType(source.platform.fileSystem, source.path);
  switch (contentType) {
    case 'zip':
      return detectArchiveFormat(source);
    case 'xml':
      return detectXmlFormat(source);
    case 'shp':
      throw new AppError({ code: 'incompleteShapefile' }, 'a .shp must be zipped with its .dbf');
    case 'mbtiles':
      throw createUnsupportedError('SQLite database is not a GeoPackage');
    case null:
      throw createCorruptFileError('content is empty, or binary without a known signature');
    default:
      return contentType;
  }
}

async function collectDataset(
  source: ReaderSource,
  spoolPath: string,
  options: TaskOptions,
): Promise<ReadDataset> {
  const { platform, answers } = source;
  const format = await detectFormat(source);
  const spool = await Spool.create(platform.sqlite, spoolPath);
  const collector = new Collector(spool, answers, options);
  const result = await spool.fill(async () => {
    const readerResult = await READERS[format](source, collector);
    await collector.flush(1);
    return readerResult;
  });
  collector.assertAllPlaced();
  const tracks = collector.tracks.filter(({ sampler }) => sampler.count > 0);
  collector.skipRecords('emptyTrack', collector.tracks.length - tracks.length);
  return {
    format,
    name: result.name ?? source.name,
    description: '',
    layers: toReadLayers(collector.layers, { answers, result }),
    tracks: tracks.map((track) => toReadTrack(track, source.name)),
    bounds: collector.overview.getBounds(),
    attachmentCount: collector.attachmentCount,
    attachmentSizeBytes: collector.attachmentSizeBytes,
    skipped: SKIP_REASONS.map((reason) => ({
      reason,
      count: collector.skippedCounts[reason] ?? 0,
    })).filter(({ count }) => count > 0),
  };
}

/**
 * Parses a file of any of our formats, which its content decides. Where the file is ambiguous it
 * returns one question; call again with that answer added to the earlier ones.
 */
export async function readDataset(
  platform: Platform,
  { path, fileName, spoolPath, answers }: ReadRequest,
  options: TaskOptions = {},
): Promise<ReadResult> {
  const sizeBytes = await platform.fileSystem.getSizeBytes(path);
  if (sizeBytes === null) throw new AppError({ code: 'notFound' }, `no file at ${path}`);
  assertWithinLimit('fileSizeBytes', sizeBytes);
  const name = fileName.replace(/(\.shp)?\.\w+$/i, '').trim() || 'Import';
  const temporaryDirectory = `${spoolPath}.files`;
  const { signal } = options;
  try {
    const source = { platform, path, name, sizeBytes, answers, temporaryDirectory, signal };
    const dataset = await collectDataset(source, spoolPath, options);
    options.onProgress?.(1);
    return { kind: 'dataset', dataset };
  } catch (error) {
    if (error instanceof QuestionError) return { kind: 'question', question: error.question };
    if (getFailure(error)) throw error;
    // SQLite, the inflater, JSON.parse and DataView each report malformed input in their own way.
    throw createCorruptFileError(`${fileName} is malformed: ${String(error)}`, { cause: error });
  } finally {
    // What remains goes with the spool's directory.
    await platform.fileSystem.delete(temporaryDirectory).catch(() => undefined);
  }
}
