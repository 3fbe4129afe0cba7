import { setGeometryJson } from '../../geo/geometry-json.ts';
import type { Geometry, Position } from '../../geo/types.ts';
import { getFailure, createCorruptFileError } from '../../model/errors.ts';
import { createDataFeature } from '../dataset.ts';
import type { DataFeature, DataLayer, DataTrack } from '../dataset.ts';
import { createNameAllocator } from '../names.ts';
import type { CollectedLayer, CollectedTrack, SpooledRecord } from './collector.ts';
import { inferConventions, resolveColumnType, type ColumnType } from './columns.ts';
import { findOwnColumns } from './own-columns.ts';
import type { ReadAnswers } from './questions.ts';
import type { ReaderResult, SourceAttachment } from './source.ts';

const TITLE_NAME = /^(name|title|label|naam|nom|nombre|nome|nazwa|название|名称)$/i;

export interface ReadLayer extends DataLayer {
  /** Up to 200 reduced shapes from across the layer, for a thumbnail. */
  sampleGeometries: Geometry[];
}

export interface ReadTrack extends DataTrack {
  /** Up to 200 positions along the track, for a thumbnail. */
  samplePositions: Position[];
}

interface SourceField extends ColumnType {
  name: string;
  columnIndex: number;
}

function listFields(
  { table }: CollectedLayer,
  ownIndexes: number[],
  answers: ReadAnswers,
): SourceField[] {
  const allocateName = createNameAllocator();
  return table.columns.list.flatMap((column, columnIndex) => {
    const isEmpty = !column.hasText && !column.hasNumbers;
    const isUnused = isEmpty && (table.hasSharedColumns || column.name.trim() === '');
    if (isUnused || ownIndexes.includes(columnIndex)) return [];
    const name = allocateName(column.name.trim() || `Column ${columnIndex + 1}`);
    return [{ name, columnIndex, ...resolveColumnType(column, answers) }];
  });
}

function findTitleIndex({ table }: CollectedLayer, fields: readonly SourceField[]): number | null {
  const indexes = [
    fields.findIndex(({ columnIndex }) => columnIndex === table.titleColumnIndex),
    fields.findIndex(({ name }) => TITLE_NAME.test(name)),
    fields.findIndex(({ name, type }) => type === 'text' && /name/i.test(name)),
    fields.findIndex(({ type }) => type === 'text'),
    fields.length > 0 ? 0 : -1,
  ];
  return indexes.find((index) => index >= 0) ?? null;
}

/** An attachment is first read by the import, so damage to it shows only then. */
async function* verifyAttachment(
  { name, sizeBytes }: Pick<SourceAttachment, 'name' | 'sizeBytes'>,
  chunks: AsyncIterable<Uint8Array>,
): AsyncGenerator<Uint8Array> {
  let remainingBytes = sizeBytes;
  try {
    for await (const chunk of chunks) {
      remainingBytes -= chunk.length;
      if (remainingBytes < 0) break;
      yield chunk;
    }
  } catch (error) {
    if (getFailure(error)) throw error;
    throw createCorruptFileError(`${name} is malformed: ${String(error)}`, { cause: error });
  }
  if (remainingBytes !== 0)
    throw createCorruptFileError(`${name} does not have ${sizeBytes} bytes`);
}

function toGeometry(shape: SpooledRecord[0]): Geometry {
  if (typeof shape !== 'string') return { type: 'Point', coordinates: shape };
  const geometry: Geometry = JSON.parse(shape);
  setGeometryJson(geometry, shape);
  return geometry;
}

function toReadLayer(
  layer: CollectedLayer,
  name: string,
  answers: ReadAnswers,
  { readAttachment }: ReaderResult,
): ReadLayer {
  const { indexes, readMetadata } = findOwnColumns(layer);
  const fields = listFields(layer, indexes, answers);

  function toFeature(record: SpooledRecord): DataFeature {
    const values = record[1];
    const fieldValues = fields.map((field) => field.convert(values[field.columnIndex]));
    const feature = createDataFeature(toGeometry(record[0]), fieldValues);
    if (readMetadata) Object.assign(feature, readMetadata(values));
    if (record[2] && readAttachment) {
      feature.attachments = record[2].map(({ key, ...details }) => ({
        ...details,
        readBytes: () => verifyAttachment(details, readAttachment(key)),
      }));
    }
    return feature;
  }

  return {
    name,
    geometryType: layer.geometryType,
    hasMultiGeometry: layer.hasMultiGeometry,
    color: layer.table.color,
    fields: fields.map((field) => ({ name: field.name, type: field.type })),
    titleFieldIndex: findTitleIndex(layer, fields),
    hasMetadata: readMetadata !== null,
    featureCount: layer.sampler.count,
    sampleGeometries: layer.sampler.samples,
    async *readFeatures() {
      for await (const records of layer.records.readBatches()) yield records.map(toFeature);
    },
  };
}

/** Decides each layer's name and field types, or asks about an ambiguous column. */
export function toReadLayers(
  layers: readonly CollectedLayer[],
  { answers, result }: { answers: ReadAnswers; result: ReaderResult },
): ReadLayer[] {
  const shown = inferConventions(layers.flatMap(({ table }) => table.columns.list));
  const conventions = {
    dateOrder: answers.dateOrder ?? shown.dateOrder,
    decimalSeparator: answers.decimalSeparator ?? result.decimalSeparator ?? shown.decimalSeparator,
  };
  return layers.map((layer) => {
    const { table, geometryType } = layer;
    const isMixed = layers.some((other) => other !== layer && other.table === table);
    const name = isMixed ? `${table.name} (${geometryType}s)` : table.name;
    return toReadLayer(layer, name, conventions, result);
  });
}

export function toReadTrack(
  { name, points, sampler }: CollectedTrack,
  fileName: string,
): ReadTrack {
  return {
    name: name.trim() || fileName,
    pointCount: sampler.count,
    samplePositions: sampler.samples,
    readPoints: points.readBatches,
  };
}
