import { runStepsAsync } from '../../geo/steps.ts';
import { readChunks, writeFile, type WriteChunk } from '../../io/file-chunks.ts';
import type { FileSystem } from '../../io/file-system.ts';
import type { Checkpoint } from '../checkpoint.ts';
import type { DataTrack } from '../dataset.ts';
import { concatenateBytes, type Output } from '../output.ts';
import { ByteCursor } from '../reading/bytes.ts';
import { hasAltitude } from '../shapes.ts';
import type { TableDataset } from '../tables.ts';
import { writeZip, type ZipEntry } from '../zip-writer.ts';
import { packBatch, padBatch, type BatchLayout } from './dbf-records.ts';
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
  /** The packed batches in the `cells` file. */
  batches: BatchLayout[];
  /** The index stays in memory, at 8 bytes a record. */
  shxChunks: Uint8Array[];
}

function getSpoolPath({ temporaryDirectory }: Output, name: 'shapes' | 'cells'): string {
  return `${temporaryDirectory}/${name}`;
}

/** Returns null if a record has an altitude although `hasZ` is false. */
async function spoolRecords(
  set: ShapefileSet,
  hasZ: boolean,
  writers: { writeShapes: WriteChunk; writeCells: WriteChunk },
  checkpoint: Checkpoint,
): Promise<SpooledSet | null> {
  const columns = createDbfColumns(set.table.columns);
  const shapeEncoder = new ShapeEncoder(set.kind, hasZ);
  const spooledSet: SpooledSet = { columns, shapeEncoder, batches: [], shxChunks: [] };
  for await (const batch of set.table.readBatches()) {
    const { geometries } = batch;
    if (geometries.length === 0) continue;
    if (!hasZ && geometries.some(hasAltitude)) return null;
    await checkpoint();
    const { shp, shx } = await runStepsAsync(shapeEncoder.encodeRecords(geometries));
    const { bytes, layout } = packBatch(columns, batch);
    await writers.writeShapes(shp);
    await writers.writeCells(bytes);
    spooledSet.batches.push(layout);
    spooledSet.shxChunks.push(shx);
  }
  return spooledSet;
}

/** Without `hasZ`, it starts again at the first record that has an altitude. */
async function spoolSet(set: ShapefileSet, output: Output, hasZ: boolean): Promise<SpooledSet> {
  const { fileSystem } = output.platform;
  const spooledSet = await writeFile(fileSystem, getSpoolPath(output, 'shapes'), (writeShapes) =>
    writeFile(fileSystem, getSpoolPath(output, 'cells'), (writeCells) =>
      spoolRecords(set, hasZ, { writeShapes, writeCells }, output.checkpoint),
    ),
  );
  return spooledSet ?? spoolSet(set, output, true);
}

async function* encodeDbf(
  { columns, shapeEncoder, batches }: SpooledSet,
  output: Output,
): AsyncGenerator<Uint8Array> {
  const { fileSystem, clock } = output.platform;
  yield encodeDbfHeader(columns, shapeEncoder.recordCount, new Date(clock.now()));
  const reader = new ByteCursor({
    sizeBytes: batches.reduce((total, { sizeBytes }) => total + sizeBytes, 0),
    readChunks: () => readChunks(fileSystem, getSpoolPath(output, 'cells')),
  });
  try {
    for (const layout of batches) {
      yield padBatch(columns, await reader.read(layout.sizeBytes), layout);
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

async function* listEntries(dataset: TableDataset, output: Output): AsyncGenerator<ZipEntry> {
  // Tracks are the last lines, so finding their altitudes only then would repeat the whole set.
  const hasTrackAltitudes = await startsWithAltitudes(dataset.tracks[0]);
  for (const set of listShapefileSets(dataset)) {
    yield* listSetEntries(set, output, set.kind === 'polyline' && hasTrackAltitudes);
  }
}

/** Writes a ZIP archive with one Shapefile for each geometry type. */
export function writeShapefile(dataset: TableDataset, output: Output): Promise<void> {
  return writeZip(output, listEntries(dataset, output));
}
