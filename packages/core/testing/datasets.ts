import { readFileSync } from 'node:fs';
import { createDataFeature } from '../src/formats/dataset.ts';
import { FILE_FORMATS } from '../src/formats/file-format.ts';
import { writeDataset } from '../src/formats/write-dataset.ts';
import { getGeometryType } from '../src/geo/geometry.ts';
import { createPoint } from './factories.ts';
import { readWithGdal } from './gdal.ts';
import { createTestPlatform, START_TIME_MS } from './platform.ts';

export const NON_LATIN_TEXT = 'Łódź Опора Αθήνα 東京 ประตู عمود 🌲';

export const MARKUP_TEXT = `<img src=x onerror="alert('1')"> ]]> &amp; $[name]; DROP TABLE x; --`;

export const LINE = {
  type: 'LineString',
  coordinates: [
    [0, 0],
    [1, 0],
  ],
};

/** The shell is counterclockwise and the hole clockwise. */
export const POLYGON_WITH_HOLE = {
  type: 'Polygon',
  coordinates: [
    [
      [0, 0],
      [4, 0],
      [4, 4],
      [0, 4],
      [0, 0],
    ],
    [
      [1, 1],
      [1, 2],
      [2, 2],
      [2, 1],
      [1, 1],
    ],
  ],
};

export function createTestFeature(overrides = {}) {
  return { ...createDataFeature(createPoint(), []), ...overrides };
}

/** Yields one feature a batch, so that writers meet batch boundaries. */
export function createDataLayer({ features = [createTestFeature()], ...overrides } = {}) {
  return {
    name: 'Poles',
    geometryType: getGeometryType(features[0]?.geometry ?? createPoint()),
    hasMultiGeometry: features.some(({ geometry }) => geometry.type.startsWith('Multi')),
    color: null,
    fields: [],
    titleFieldIndex: null,
    hasMetadata: false,
    featureCount: features.length,
    async *readFeatures() {
      for (const feature of features) yield [feature];
    },
    ...overrides,
  };
}

export function createSingleBatchLayer(overrides) {
  return createDataLayer({
    ...overrides,
    async *readFeatures() {
      yield overrides.features;
    },
  });
}

export function createGeometryLayer(...geometries) {
  return createDataLayer({
    features: geometries.map((geometry) => createTestFeature({ geometry })),
  });
}

/** Returns a layer with one point, and a text or number field for each entry of `record`. */
export function createRecordLayer(record, overrides = {}) {
  return createDataLayer({
    fields: Object.entries(record).map(([name, value]) => ({
      name,
      type: typeof value === 'number' ? 'number' : 'text',
    })),
    features: [createTestFeature({ values: Object.values(record) })],
    ...overrides,
  });
}

export function createDataAttachment({ bytes = Uint8Array.of(1, 2, 3), ...overrides } = {}) {
  const chunkSizeBytes = 1024 * 1024;
  return {
    name: 'Pole.jpg',
    mime: 'image/jpeg',
    sizeBytes: bytes.length,
    async *readBytes() {
      for (let offset = 0; offset < bytes.length; offset += chunkSizeBytes) {
        yield bytes.subarray(offset, offset + chunkSizeBytes);
      }
    },
    ...overrides,
  };
}

export const TRACK_SEGMENTS = [
  [
    [10, 47, 500],
    [10.1, 47, 501],
  ],
  [
    [10.2, 47, 502],
    [10.3, 47, 503],
  ],
];

/** Returns a track whose points are 1 s apart and accurate to 4.5 m. */
export function createDataTrack(segments = TRACK_SEGMENTS) {
  const points = segments
    .flatMap((positions, segmentIndex) => positions.map((position) => ({ position, segmentIndex })))
    .map((point, index) => ({
      ...point,
      timestampMs: START_TIME_MS + index * 1000,
      accuracyM: 4.5,
    }));
  return {
    name: 'Morning',
    pointCount: points.length,
    async *readPoints() {
      for (const point of points) yield [point];
    },
  };
}

export function createDataset(overrides = {}) {
  return {
    name: 'Survey',
    description: '',
    layers: [],
    tracks: [],
    attachmentSizeBytes: 0,
    ...overrides,
  };
}

/** Writes a dataset with `overrides` to a temporary file. */
export async function writeTestFile(format, overrides) {
  const platform = createTestPlatform();
  const path = `${platform.fileSystem.cacheDirectory}/survey.${FILE_FORMATS[format].extension}`;
  await writeDataset(platform, createDataset(overrides), { format, path });
  const bytes = readFileSync(path);
  return { path, bytes, text: bytes.toString() };
}

export async function writeAndReadWithGdal(format, overrides) {
  const { path, bytes } = await writeTestFile(format, overrides);
  // CSV declares no types, so GDAL is told to infer them from the quoting.
  const csvOptions = [
    'AUTODETECT_TYPE=YES',
    'QUOTED_FIELDS_AS_STRING=YES',
    'X_POSSIBLE_NAMES=longitude',
    'Y_POSSIBLE_NAMES=latitude',
  ];
  return readWithGdal(path, bytes, format === 'csv' ? csvOptions : []);
}

/** Returns the features of all layers that GDAL finds in the written file. */
export async function writeAndListFeatures(format, overrides) {
  const layers = await writeAndReadWithGdal(format, overrides);
  return Object.values(layers).flatMap(({ features }) => features);
}
