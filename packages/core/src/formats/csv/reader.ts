import { WGS84_CODE } from '../../geo/crs/crs.ts';
import { openFile } from '../reading/bytes.ts';
import { LAYER_COLUMN_NAME, memoizeTables } from '../reading/named-tables.ts';
import type { ReaderResult, RecordSink, Source } from '../reading/source.ts';
import { readText, type TextChunk } from '../reading/text.ts';
import { findDecimalSeparator, readRowGeometry } from './coordinate-reader.ts';
import { unescapeFormula } from './formula.ts';
import { detectLayout, type GeometryColumns } from './header-reader.ts';
import { findHemispheres } from './hemispheres.ts';
import { getNewline, isEmptyRow, readRows } from './row-reader.ts';
import { createTotalRowDetector } from './total-row.ts';

/** The columns that end the header of our writer. */
const OWN_GEOMETRY_NAMES = ['longitude', 'latitude', 'altitude_m', 'WKT'];

async function readHead(chunks: AsyncIterable<TextChunk>): Promise<string> {
  for await (const { text } of chunks) return text;
  return '';
}

function isOwnHeader(names: readonly string[]): boolean {
  return names[0] === LAYER_COLUMN_NAME && /^(altitude_m|WKT)$/.test(names.at(-1) ?? '');
}

/** The Z column is also a field, which keeps a value that is no altitude. */
function listGeometryIndexes(geometry: GeometryColumns): number[] {
  return geometry.kind === 'axes' ? [geometry.x, geometry.y] : [geometry.index];
}

/** Reads a table of points or WKT, as spreadsheets and people save it. */
export async function readCsv(source: Source, sink: RecordSink): Promise<ReaderResult> {
  const { answers } = source;
  const bytes = openFile(source.platform.fileSystem, source.path, source.sizeBytes);
  const head = await readHead(readText(bytes, answers.encoding));
  const layout = detectLayout(head, answers.coordinateColumns);
  const { names, geometry, delimiter } = layout;
  const isOwnExport = isOwnHeader(names);
  const decimalSeparator =
    findDecimalSeparator(layout, answers.decimalSeparator) ?? (isOwnExport ? '.' : undefined);
  const notation = {
    separator: decimalSeparator ?? answers.decimalSeparator,
    hemispheres: findHemispheres(layout),
  };
  const otherIndexes = isOwnExport
    ? [0, ...OWN_GEOMETRY_NAMES.map((name) => names.indexOf(name))]
    : listGeometryIndexes(geometry);
  const fieldIndexes = [...names.keys()].filter((index) => !otherIndexes.includes(index));
  const isGeographic = geometry.kind === 'axes' ? geometry.isGeographic : geometry.kind === 'pair';

  const getTable = memoizeTables((name) => {
    const crs = isOwnExport || isGeographic ? WGS84_CODE : null;
    const table = sink.createTable({ name, crs, isCrsAssumed: crs !== null });
    table.hasSharedColumns = isOwnExport;
    // Our export keeps its exact notation until a spreadsheet saves it with a local one.
    const kind =
      isOwnExport && head.startsWith(`"${LAYER_COLUMN_NAME}",`) ? 'untyped' : 'localized';
    for (const index of fieldIndexes) table.columns.add(unescapeFormula(names[index] ?? ''), kind);
    return table;
  });

  const isTotalRow = createTotalRowDetector();

  function addRow(sourceRow: string[]): void {
    if (isEmptyRow(sourceRow)) return;
    // Extra cells mean that a delimiter inside a value has shifted the columns.
    if (sourceRow.length > names.length && !isEmptyRow(sourceRow.slice(names.length))) {
      return sink.skipRecords('malformedRecord');
    }
    const row = isOwnExport ? sourceRow.map(unescapeFormula) : sourceRow;
    const rowGeometry = readRowGeometry(row, geometry, notation);
    if (!isOwnExport && isTotalRow(row, rowGeometry)) return sink.skipRecords('totalRow');
    sink.addRecord(getTable((isOwnExport && row[0]) || source.name), {
      geometry: rowGeometry,
      values: fieldIndexes.map((index) => (isOwnExport ? row[index] : row[index]?.trim())),
    });
  }

  let rowCount = 0;
  const dialect = { delimiter, newline: getNewline(head) };
  for await (const { rows, fraction } of readRows(readText(bytes, answers.encoding), dialect)) {
    for (const row of rows) if (rowCount++ >= layout.headerRowCount) addRow(row);
    await sink.flush(fraction);
  }
  return { decimalSeparator };
}
