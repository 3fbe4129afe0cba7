import { createCorruptFileError } from '../../model/errors.ts';
import {
  ByteCursor,
  decodeAscii,
  readBytes,
  toDataView,
  type ByteSource,
} from '../reading/bytes.ts';
import { assertWithinLimit } from '../reading/limits.ts';
import { LAYER_COLUMN_NAME, memoizeTables } from '../reading/named-tables.ts';
import type { ReaderResult, ReaderSource, RecordSink, SourceTable } from '../reading/source.ts';
import { createDecoder } from '../reading/text.ts';
import { extractZipEntry } from '../reading/zip-extraction.ts';
import { listZipEntries, type ZipEntry } from '../reading/zip.ts';
import { decodeDbfRecord, readDbfEncoding, readDbfLayout, toEncodingLabel } from './dbf-reader.ts';
import type { DbfLayout, DbfText } from './dbf-reader.ts';
import { decodeShape } from './shp-reader.ts';

const SHP_FILE_CODE = 9994;
const SHP_HEADER_SIZE_BYTES = 100;
const RECORD_HEADER_SIZE_BYTES = 8;
const MAX_SIDECAR_SIZE_BYTES = 16 * 1024;

/** How our writer ends the name of a set. */
const OWN_SET_NAME = /_(point|line|polygon)s$/;

interface ShapefileSet {
  name: string;
  shp: ZipEntry;
  dbf: ZipEntry | undefined;
  crs: string | null;
  declaredEncoding: string | undefined;
}

async function readSidecar(entry: ZipEntry | undefined): Promise<string | undefined> {
  const text = entry && decodeAscii(await readBytes(entry, MAX_SIDECAR_SIZE_BYTES));
  return text?.replace(/^\xef\xbb\xbf|\0/g, '').trim() || undefined;
}

async function listSets(entries: readonly ZipEntry[]): Promise<ShapefileSet[]> {
  const entriesByName = new Map(entries.map((entry) => [entry.name.toLowerCase(), entry]));
  const sets: ShapefileSet[] = [];
  for (const shp of entries.filter(({ name }) => /\.shp$/i.test(name))) {
    assertWithinLimit('layerCount', sets.length + 1);
    const stem = shp.name.slice(0, -'.shp'.length);
    const findEntry = (extension: string): ZipEntry | undefined =>
      entriesByName.get(`${stem}.${extension}`.toLowerCase());
    const dbf = findEntry('dbf');
    const codePage = await readSidecar(findEntry('cpg'));
    sets.push({
      name: stem.slice(stem.lastIndexOf('/') + 1),
      shp,
      dbf,
      crs: (await readSidecar(findEntry('prj'))) ?? null,
      declaredEncoding: codePage
        ? toEncodingLabel(codePage)
        : dbf && readDbfEncoding(await readBytes(dbf, 32)),
    });
  }
  return sets;
}

interface SetReader {
  shp: ByteCursor;
  /** Null for a set without a `.dbf`. */
  dbf: ByteCursor | null;
  text: DbfText;
  sink: RecordSink;
}

async function readShpSizeBytes(shp: ByteCursor): Promise<number> {
  const header = toDataView(await shp.read(SHP_HEADER_SIZE_BYTES));
  if (header.getInt32(0) !== SHP_FILE_CODE) throw createCorruptFileError('.shp has no file code');
  // Lengths count 16-bit words.
  return 2 * header.getUint32(24);
}

async function readSet(set: ShapefileSet, { shp, dbf, text, sink }: SetReader): Promise<void> {
  const shpSizeBytes = await readShpSizeBytes(shp);
  const layout: DbfLayout | null = dbf && (await readDbfLayout(dbf, text));
  const { fields = [], recordSizeBytes = 0 } = layout ?? {};
  const isOwnExport = OWN_SET_NAME.test(set.name) && fields[0]?.name === LAYER_COLUMN_NAME;
  const getTable = memoizeTables((name): SourceTable => {
    const table = sink.createTable({ name, crs: set.crs });
    table.hasSharedColumns = isOwnExport;
    for (const field of fields.slice(isOwnExport ? 1 : 0))
      table.columns.add(field.name, field.kind);
    return table;
  });

  let recordCount = 0;
  for (let offset = SHP_HEADER_SIZE_BYTES; offset < shpSizeBytes; recordCount++) {
    if (!shp.has(RECORD_HEADER_SIZE_BYTES)) await shp.fill(RECORD_HEADER_SIZE_BYTES);
    const contentSizeBytes = 2 * shp.takeUint32(RECORD_HEADER_SIZE_BYTES, 4);
    assertWithinLimit('recordLength', contentSizeBytes);
    if (!shp.has(contentSizeBytes)) await shp.fill(contentSizeBytes);
    const geometry = decodeShape(shp.take(contentSizeBytes));
    if (dbf && !dbf.has(recordSizeBytes)) await dbf.fill(recordSizeBytes);
    const values = dbf ? decodeDbfRecord(dbf.take(recordSizeBytes), fields, text) : [];
    if (values) {
      const layerName = isOwnExport ? values.shift() : null;
      sink.addRecord(getTable(String(layerName || set.name)), { geometry, values });
    }
    offset += RECORD_HEADER_SIZE_BYTES + contentSizeBytes;
  }
  // Shapes and attributes are paired by position alone.
  if (layout && layout.recordCount !== recordCount) {
    throw createCorruptFileError(`.shp has ${recordCount} records, .dbf has ${layout.recordCount}`);
  }
}

/** Reads every Shapefile in a ZIP archive, in any directory. */
export async function readShapefile(source: ReaderSource, sink: RecordSink): Promise<ReaderResult> {
  const sets = await listSets(await listZipEntries(source));
  const totalBytes = sets.reduce(
    (sum, { shp, dbf }) => sum + shp.sizeBytes + (dbf?.sizeBytes ?? 0),
    0,
  );
  let completedBytes = 0;
  // Flushing by chunks rather than by records also pauses inside a large shape.
  const openCursor = (bytes: ByteSource): ByteCursor =>
    new ByteCursor({
      sizeBytes: bytes.sizeBytes,
      async *readChunks() {
        for await (const chunk of bytes.readChunks()) {
          await sink.flush((completedBytes += chunk.length) / totalBytes);
          yield chunk;
        }
      },
    });
  // An answer is about the sets that declare nothing. Only without those does it overrule.
  const isAnswerOverruling = sets.every((set) => set.declaredEncoding !== undefined);
  for (const set of sets) {
    const { encoding } = source.answers;
    const label = (isAnswerOverruling ? encoding : undefined) ?? set.declaredEncoding ?? encoding;
    const text = {
      decode: createDecoder(label ?? 'utf-8'),
      isDeclaredUtf8: /^utf-?8$/i.test(label ?? ''),
    };
    const shp = openCursor(await extractZipEntry(source, set.shp));
    const dbf = set.dbf ? openCursor(await extractZipEntry(source, set.dbf)) : null;
    try {
      await readSet(set, { shp, dbf, text, sink });
    } finally {
      await shp.close();
      await dbf?.close();
    }
  }
  return {};
}
