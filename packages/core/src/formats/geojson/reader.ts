import { getCrsName, resolveCrs, WGS84_CODE } from '../../geo/crs/crs.ts';
import { runStepsAsync, type Steps } from '../../geo/steps.ts';
import { AppError } from '../../model/errors.ts';
import type { DataValue } from '../dataset.ts';
import { openFile } from '../reading/bytes.ts';
import { LAYER_COLUMN_NAME, memoizeTables } from '../reading/named-tables.ts';
import { QuestionError, type ReadAnswers } from '../reading/questions.ts';
import type { ReaderResult, ReaderSource, RecordSink, SourceRecord } from '../reading/source.ts';
import { readText } from '../reading/text.ts';
import { parseExactNumber } from '../reading/value-text.ts';
import { FeatureSplitter, type JsonPart } from './split-reader.ts';

/** How our writer starts a feature. In other files `layer` is an ordinary property. */
const OWN_FEATURE_START = /^\{"type":"Feature",(?:"id":"[^"]*",)?"properties":\{"layer":"/;

const GEOMETRY_TYPE = /^((Multi)?(Point|LineString|Polygon)|GeometryCollection)$/;

interface GeoJsonObject {
  type?: unknown;
  id?: unknown;
  name?: unknown;
  /** From the 2008 specification, which GDAL and ArcGIS still write. */
  crs?: { properties?: { name?: unknown; code?: unknown } } | null;
  geometry?: unknown;
  properties?: Record<string, unknown> | null;
  features?: unknown;
}

function readCrs({ crs }: GeoJsonObject): string | null {
  return crs ? String(crs.properties?.name ?? crs.properties?.code ?? 'unnamed') : null;
}

/** A `crs` after the features comes too late for them, so it is put to the user. */
function assertNoLateCrs(crs: string | null, answers: ReadAnswers): void {
  if (crs === null || answers.sourceCrs !== undefined) return;
  const resolved = resolveCrs(crs);
  if ('toWgs84' in resolved && resolved.toWgs84 === null) return;
  const crsName = getCrsName(crs);
  throw new QuestionError({
    kind: 'sourceCrs',
    reason: 'unknownCrs',
    crsName,
    fitsWgs84: false,
    sampleCoordinates: [],
  });
}

/** Booleans, arrays and objects become their JSON. So does a number beyond a double's range. */
function toValue(value: unknown): DataValue {
  if (typeof value === 'string' || value === null) return value;
  if (typeof value !== 'number') return JSON.stringify(value);
  return Number.isFinite(value) ? value : String(value);
}

const UNUSUAL_NUMBER = /[:,[]\s*-?(?:\d{16}|NaN|Infinity)/;
const STRING_OR_UNUSUAL_NUMBER =
  /"[^"\\]*(?:\\.[^"\\]*)*"|([:,[]\s*)(-?(?:\d{16}[\d.eE+-]*|NaN|Infinity))/g;

/** Each pass over a shorter text takes under a millisecond. */
const MIN_PAUSED_LENGTH = 50_000;

/** GDAL and Python write NaN for a missing number. An integer that a double would round is text. */
function repairNumber(match: string, prefix?: string, number?: string): string {
  if (number === undefined || parseExactNumber(number) !== null) return match;
  return prefix + (number.endsWith('NaN') ? 'null' : `"${number}"`);
}

function* parseObject(json: string): Steps<GeoJsonObject> {
  const isLong = json.length >= MIN_PAUSED_LENGTH;
  const needsRepair = UNUSUAL_NUMBER.test(json);
  if (isLong) yield;
  const validJson = needsRepair ? json.replace(STRING_OR_UNUSUAL_NUMBER, repairNumber) : json;
  if (isLong) yield;
  const object: GeoJsonObject = JSON.parse(validJson);
  if (isLong) yield;
  return object;
}

/** Reads a FeatureCollection, a Feature, a geometry, or a sequence of them. */
export async function readGeoJson(source: ReaderSource, sink: RecordSink): Promise<ReaderResult> {
  let name: string | undefined;
  let crs: string | null = null;
  let featureCount = 0;
  const getTable = memoizeTables((tableName) =>
    sink.createTable({ name: tableName, crs: crs ?? WGS84_CODE, isCrsAssumed: crs === null }),
  );

  function readHeader(header: GeoJsonObject): void {
    if (typeof header.name === 'string') name = header.name.trim() || undefined;
    crs ??= readCrs(header);
  }

  function addFeature(feature: GeoJsonObject, isOwnExport: boolean): void {
    if (feature.type !== 'Feature' && !feature.geometry) return sink.skipRecords('malformedRecord');
    const properties = typeof feature.properties === 'object' ? (feature.properties ?? {}) : {};
    const keys = Object.keys(properties);
    // Our layers can share a name, but each writes all of its columns for every feature.
    const table = isOwnExport
      ? getTable(String(properties.layer), `${properties.layer},${keys.join()}`)
      : getTable(name ?? source.name);
    const { columns } = table;
    const values: SourceRecord['values'] = [];
    if (!isOwnExport && feature.id !== undefined && !('id' in properties)) {
      values[columns.getOrAddIndex('id', 'string')] = toValue(feature.id);
    }
    for (const key of keys) {
      if (isOwnExport && key === LAYER_COLUMN_NAME) continue;
      values[columns.getOrAddIndex(key, 'string')] = toValue(properties[key]);
    }
    featureCount++;
    sink.addRecord(table, { geometry: feature.geometry, values });
  }

  function endDocument(document: GeoJsonObject): void {
    if (document.type === 'FeatureCollection') {
      if (crs === null && featureCount > 0) assertNoLateCrs(readCrs(document), source.answers);
      return;
    }
    crs ??= readCrs(document);
    if (document.type === 'Feature') return addFeature(document, false);
    if (!GEOMETRY_TYPE.test(String(document.type))) {
      throw new AppError({ code: 'unsupportedFileType' }, `JSON type is ${document.type}`);
    }
    addFeature({ type: 'Feature', geometry: document }, false);
  }

  function* readParts(parts: readonly JsonPart[]): Steps<void> {
    for (const { kind, json } of parts) {
      const object = yield* parseObject(json);
      if (kind === 'feature') addFeature(object, OWN_FEATURE_START.test(json));
      else if (kind === 'header') readHeader(object);
      else endDocument(object);
    }
  }

  const bytes = openFile(source.platform.fileSystem, source.path, source.sizeBytes);
  const splitter = new FeatureSplitter();
  for await (const { text, fraction } of readText(bytes, source.answers.encoding)) {
    await runStepsAsync(readParts(splitter.write(text)), source.signal);
    await sink.flush(fraction);
  }
  await runStepsAsync(readParts(splitter.end()), source.signal);
  return { name };
}
