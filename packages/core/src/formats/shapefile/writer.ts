import type { FileSystem } from '../../io/file-system.ts';
import type { Dataset, DataTrack } from '../dataset.ts';
import { concatenateBytes, readChunks, type Output } from '../output.ts';
import { ByteCursor } from '../reading/bytes.ts';
import { hasAltitude } from '../shapes.ts';
import { writeZip, type ZipEntry } from '../zip-writer.ts';
import { formatDbfRecords, toDbfCells } from './dbf-records.ts';
import { createDbfColumns, encodeDbfHeader, END_OF_FILE, type DbfColumn } from './dbf-writer.ts';
import { listShapefileSets, type ShapefileSet } from './sets.ts';
import { ShapeEncoder } from './shp-writer.ts';

const ESRI_WGS84 =
  'GEOGCS["GCS_WGS_1984",DATUM["D_WGS_1984",SPHEROID["WGS_1984",6378137.0,298.257223563]],' +
  'PRIMEM["Greenwich",0.0],UNIT["Degree",0.0174532925199433]]';

const textEncoder = new TextEncoder();

/** A set whose records are in temporary files, as the headers and widths depend on all of them. */
interface SpooledSet {
  columns: DbfColumn[];
  shapeEncoder: ShapeEncoder;
  /** The size of each batch in the `cells` file, which holds `DbfCells[]` as JSON. */
  batchSizesBytes: number[];
  /** The index stays in memory, at 8 bytes a record. */
  shxChunks: Uint8Array[];
}

function getSpoolPath({ temporaryDirectory }: Output, name: 'shapes' | 'cells'): string {
  return `${temporaryDirectory}/${name}`;
}

/** Without `hasZ`, it starts again at the first record that has an altitude. */
async function spoolSet(set: ShapefileSet, output: Output, hasZ: boolean): Promise<SpooledSet> {
  const { fileSystem } = output.platform;
  const columns = createDbfColumns(set.table.columns);
  const shapeEncoder = new ShapeEncoder(set.kind, hasZ);
  const spooledSet: SpooledSet = { columns, shapeEncoder, batchSizesBytes: [], shxChunks: [] };
  let isZMissing = false;
  const shapeWriter = await fileSystem.openWriter(getSpoolPath(output, 'shapes'));
  try {
    const cellWriter = await fileSystem.openWriter(getSpoolPath(output, 'cells'));
    try {
      for await (const records of set.table.readRecords()) {
        const geometries = records.map(({ geometry }) => geometry);
        isZMissing = !hasZ && geometries.some(hasAltitude);
        if (isZMissing) break;
        const { shp, shx } = await shapeEncoder.encodeRecords(geometries, output.checkpoint);
        const rows = records.map(({ row }) => row);
        const cells = columns.map((column, index) => toDbfCells(column, index, rows));
        const cellBytes = textEncoder.encode(JSON.stringify(cells));
        await Promise.all([shapeWriter.write(shp), cellWriter.write(cellBytes)]);
        spooledSet.batchSizesBytes.push(cellBytes.length);
        spooledSet.shxChunks.push(shx);
      }
    } finally {
      await cellWriter.close();
    }
  } finally {
    await shapeWriter.close();
  }
  return isZMissing ? spoolSet(set, output, true) : spooledSet;
}

async function* encodeDbf(
  { columns, shapeEncoder, batchSizesBytes }: SpooledSet,
  output: Output,
): AsyncGenerator<Uint8Array> {
  const { fileSystem, clock } = output.platform;
  const textDecoder = new TextDecoder();
  yield encodeDbfHeader(columns, shapeEncoder.recordCount, new Date(clock.now()));
  const reader = new ByteCursor({
    sizeBytes: batchSizesBytes.reduce((total, sizeBytes) => total + sizeBytes, 0),
    readChunks: () => readChunks(fileSystem, getSpoolPath(output, 'cells')),
  });
  try {
    for (const sizeBytes of batchSizesBytes) {
      const cells = JSON.parse(textDecoder.decode(await reader.read(sizeBytes)));
      yield textEncoder.encode(formatDbfRecords(columns, cells));
      await output.checkpoint();
    }
  } finally {
    await reader.close();
  }
  yield Uint8Array.of(END_OF_FILE);
}

async function* readWithHeader(
  fileSystem: FileSystem,
  header: Uint8Array,
  bodyPath: string,
): AsyncGenerator<Uint8Array> {
  yield header;
  yield* readChunks(fileSystem, bodyPath);
}

async function* listSetEntries(
  set: ShapefileSet,
  output: Output,
  hasZ: boolean,
): AsyncGenerator<ZipEntry> {
  const createEntry = (extension: string, chunks: ZipEntry['chunks']): ZipEntry => ({
    name: `${set.fileStem}.${extension}`,
    isCompressible: true,
    chunks,
  });
  const spooledSet = await spoolSet(set, output, hasZ);
  const headers = spooledSet.shapeEncoder.encodeHeaders();
  const shapesPath = getSpoolPath(output, 'shapes');
  yield createEntry('dbf', encodeDbf(spooledSet, output));
  yield createEntry('shp', readWithHeader(output.platform.fileSystem, headers.shp, shapesPath));
  yield createEntry('shx', [concatenateBytes([headers.shx, ...spooledSet.shxChunks])]);
  yield createEntry('prj', [textEncoder.encode(ESRI_WGS84)]);
  yield createEntry('cpg', [textEncoder.encode('UTF-8')]);
}

async function startsWithAltitudes(track: DataTrack | undefined): Promise<boolean> {
  for await (const points of track?.readPoints() ?? []) {
    return points.some(({ position }) => position.length > 2);
  }
  return false;
}

async function* listEntries(dataset: Dataset, output: Output): AsyncGenerator<ZipEntry> {
  // Tracks are the last lines, so finding their altitudes only then would repeat the whole set.
  const hasTrackAltitudes = await startsWithAltitudes(dataset.tracks[0]);
  for (const set of listShapefileSets(dataset)) {
    yield* listSetEntries(set, output, set.kind === 'polyline' && hasTrackAltitudes);
  }
}

/** Writes a ZIP archive with one Shapefile for each geometry type. */
export function writeShapefile(dataset: Dataset, output: Output): Promise<void> {
  return writeZip(output, listEntries(dataset, output));
}
