import type { Geometry } from '../../geo/types.ts';
import type { Checkpoint } from '../checkpoint.ts';
import { getRow } from '../columns.ts';
import type { DataValue } from '../dataset.ts';
import { readEscapedBatches } from '../escaped-batches.ts';
import { formatBatches } from '../format-batches.ts';
import { mergeLayers } from '../merged-table.ts';
import { createNameAllocator } from '../names.ts';
import { writeText, type Output } from '../output.ts';
import type { TableBatch, TableDataset, TableLayer } from '../tables.ts';
import { toTrackPointLayers } from '../track-layers.ts';
import { escapeFormula } from './formula.ts';
import { formatWkt } from './wkt.ts';

/** Without it, Excel reads the file in the system's code page. */
const BYTE_ORDER_MARK = '\ufeff';

const COORDINATE_COLUMNS = ['longitude', 'latitude', 'altitude_m'];
const WKT_COLUMN = 'WKT';

/** Readers written in C take a NUL for the end of the line, and lose the cells after it. */
function escapeText(text: string): string {
  return text.replaceAll('"', '""').replaceAll('\0', '\ufffd');
}

function escapeLayer(layer: TableLayer): TableLayer {
  const readBatches = (): AsyncIterable<TableBatch> => readEscapedBatches(layer, escapeText);
  return { ...layer, name: escapeText(layer.name), readBatches };
}

/** Text must be escaped. It is always quoted, which tells "007" from 7 for readers that look. */
function formatCell(value: DataValue): string {
  return typeof value === 'string' ? `"${escapeFormula(value)}"` : `${value ?? ''}`;
}

function formatLine(values: readonly DataValue[]): string {
  return `${values.map(formatCell).join(',')}\r\n`;
}

function listCoordinates({ type, coordinates }: Geometry): DataValue[] {
  if (type !== 'Point') return [null, null, null];
  return [coordinates[0], coordinates[1], coordinates[2] ?? null];
}

function hasOnlyPoints(layer: TableLayer): boolean {
  return layer.geometryType === 'point' && !layer.hasMultiGeometry;
}

async function* formatCsv(dataset: TableDataset, checkpoint: Checkpoint): AsyncGenerator<string> {
  const layers = [...dataset.layers, ...toTrackPointLayers(dataset.tracks)];
  const filledLayers = layers.filter((layer) => layer.featureCount > 0);
  const hasWkt = !filledLayers.every(hasOnlyPoints);
  const hasCoordinates = !hasWkt || filledLayers.some(hasOnlyPoints);
  const geometryColumns = [
    ...(hasCoordinates ? COORDINATE_COLUMNS : []),
    ...(hasWkt ? [WKT_COLUMN] : []),
  ];
  const table = mergeLayers(filledLayers.map(escapeLayer));
  const allocateName = createNameAllocator([...COORDINATE_COLUMNS, WKT_COLUMN]);
  const columnNames = table.columns.map(({ name }) => escapeText(allocateName(name)));
  yield BYTE_ORDER_MARK + formatLine([...columnNames, ...geometryColumns]);
  yield* formatBatches(table.readBatches(), ({ geometries, columns }, index) => {
    const geometry = geometries[index] as Geometry;
    const row = getRow(columns, index);
    if (hasCoordinates) row.push(...listCoordinates(geometry));
    if (!hasWkt) return formatLine(row);
    return formatWkt(geometry, checkpoint).then((wkt) => formatLine([...row, wkt]));
  });
}

/** Writes one RFC 4180 table with a row for each feature and each track point. */
export function writeCsv(dataset: TableDataset, output: Output): Promise<void> {
  return writeText(output, formatCsv(dataset, output.checkpoint));
}
