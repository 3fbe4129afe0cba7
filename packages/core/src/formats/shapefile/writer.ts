import type { FileSystem } from '../../io/file-system.ts';
import type { Dataset } from '../dataset.ts';
import type { MergedTable } from '../merged-table.ts';
import { readChunks, type Output } from '../output.ts';
import { hasAltitude } from '../shapes.ts';
import { writeZip, type ZipEntry } from '../zip-writer.ts';
import {
  createDbfColumns,
  encodeDbfHeader,
  END_OF_FILE,
  formatDbfRecord,
  widenColumns,
  type DbfColumn,
} from './dbf-writer.ts';
import { listShapefileSets, type ShapefileSet } from './sets.ts';
import { ShapeEncoder } from './shp-writer.ts';

const ESRI_WGS84 =
  'GEOGCS["GCS_WGS_1984",DATUM["D_WGS_1984",SPHEROID["WGS_1984",6378137.0,298.257223563]],' +
  'PRIMEM["Greenwich",0.0],UNIT["Degree",0.0174532925199433]]';

/** What must be known before the first record is written. */
interface TableLayout {
  columns: DbfColumn[];
  recordCount: number;
  hasZ: boolean;
}

async function measureTable(table: MergedTable): Promise<TableLayout> {
  const layout = { columns: createDbfColumns(table.columns), recordCount: 0, hasZ: false };
  for await (const records of table.readRecords()) {
    layout.recordCount += records.length;
    for (const { geometry, row } of records) {
      widenColumns(layout.columns, row);
      layout.hasZ ||= hasAltitude(geometry);
    }
  }
  return layout;
}

function getBodyPath({ temporaryDirectory }: Output, extension: 'shp' | 'shx'): string {
  return `${temporaryDirectory}/body.${extension}`;
}

/** Yields the `.dbf`. Meanwhile the shapes go to temporary files, as their headers come last. */
async function* encodeTable(
  table: MergedTable,
  { columns, recordCount }: TableLayout,
  shapeEncoder: ShapeEncoder,
  output: Output,
): AsyncGenerator<Uint8Array> {
  const { fileSystem, clock } = output.platform;
  const textEncoder = new TextEncoder();
  yield encodeDbfHeader(columns, recordCount, new Date(clock.now()));
  const shpWriter = await fileSystem.openWriter(getBodyPath(output, 'shp'));
  try {
    const shxWriter = await fileSystem.openWriter(getBodyPath(output, 'shx'));
    try {
      for await (const records of table.readRecords()) {
        const { shp, shx } = shapeEncoder.encodeRecords(records.map(({ geometry }) => geometry));
        await shpWriter.write(shp);
        await shxWriter.write(shx);
        yield textEncoder.encode(records.map(({ row }) => formatDbfRecord(columns, row)).join(''));
      }
    } finally {
      await shxWriter.close();
    }
  } finally {
    await shpWriter.close();
  }
  if (shapeEncoder.recordCount !== recordCount) {
    throw new RangeError(`measured ${recordCount} records, then read ${shapeEncoder.recordCount}`);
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

async function* listSetEntries(set: ShapefileSet, output: Output): AsyncGenerator<ZipEntry> {
  const createEntry = (extension: string, chunks: ZipEntry['chunks']): ZipEntry => ({
    name: `${set.fileStem}.${extension}`,
    isCompressible: extension === 'dbf',
    chunks,
  });
  const layout = await measureTable(set.table);
  const shapeEncoder = new ShapeEncoder(set.kind, layout.hasZ);
  yield createEntry('dbf', encodeTable(set.table, layout, shapeEncoder, output));
  const headers = shapeEncoder.encodeHeaders();
  for (const extension of ['shp', 'shx'] as const) {
    const bodyPath = getBodyPath(output, extension);
    yield createEntry(
      extension,
      readWithHeader(output.platform.fileSystem, headers[extension], bodyPath),
    );
  }
  yield createEntry('prj', [new TextEncoder().encode(ESRI_WGS84)]);
  yield createEntry('cpg', [new TextEncoder().encode('UTF-8')]);
}

async function* listEntries(dataset: Dataset, output: Output): AsyncGenerator<ZipEntry> {
  for (const set of listShapefileSets(dataset)) yield* listSetEntries(set, output);
}

/** Writes a ZIP archive with one Shapefile for each geometry type. It reads the dataset twice. */
export function writeShapefile(dataset: Dataset, output: Output): Promise<void> {
  return writeZip(output, listEntries(dataset, output));
}
