import {
  createDataFeature,
  type DataAttachment,
  type DataLayer,
  type Dataset,
  type DataTrack,
} from '@offline-mapper/core/formats/dataset.ts';
import { getGeometryType } from '@offline-mapper/core/geo/geometry.ts';
import type { Geometry, Position } from '@offline-mapper/core/geo/types.ts';

export const SAMPLE_TIME_MS = Date.parse('2027-01-10T09:00:00Z');

const PATH: Position[] = [
  [10.1, 47.1, 500],
  [10.2, 47.2, 510],
  [10.3, 47.1, 520],
];

function createSquare(min: number, max: number): Position[] {
  return [
    [min, min],
    [max, min],
    [max, max],
    [min, max],
    [min, min],
  ];
}

const ATTACHMENT: DataAttachment = {
  name: 'Note.txt',
  mime: 'text/plain',
  sizeBytes: 4,
  async *readBytes() {
    yield Buffer.from('note');
  },
};

function createLayer(name: string, geometry: Geometry, attachments: DataAttachment[]): DataLayer {
  const feature = {
    ...createDataFeature(geometry, ['Łódź <1>', 12.5, '2024-03-15']),
    id: '00000000-0000-4000-8000-000000000001',
    status: 'complete' as const,
    accuracyM: 4.5,
    headingDeg: 270,
    createdAtMs: SAMPLE_TIME_MS,
    updatedAtMs: SAMPLE_TIME_MS,
    attachments,
  };
  return {
    name,
    geometryType: getGeometryType(geometry),
    hasMultiGeometry: geometry.type.startsWith('Multi'),
    color: '#7C4DFF',
    fields: [
      { name: 'Name', type: 'text' },
      { name: 'Height', type: 'number' },
      { name: 'Checked', type: 'date' },
    ],
    titleFieldIndex: 0,
    hasMetadata: true,
    featureCount: 1,
    async *readFeatures() {
      yield [feature];
    },
  };
}

const TRACK: DataTrack = {
  name: 'Morning',
  pointCount: PATH.length,
  async *readPoints() {
    yield PATH.map((position, index) => ({
      position,
      timestampMs: SAMPLE_TIME_MS + 1000 * index,
      accuracyM: 4.5,
      segmentIndex: 0,
    }));
  },
};

/** Has each geometry type, field type and kind of metadata, an attachment and a track. */
export const SAMPLE_DATASET: Dataset = {
  name: 'Survey',
  description: '',
  layers: [
    createLayer('Poles', { type: 'Point', coordinates: [10.1, 47.1, 500] }, [ATTACHMENT]),
    createLayer('Lines', { type: 'MultiLineString', coordinates: [PATH, PATH] }, []),
    createLayer(
      'Plots',
      { type: 'Polygon', coordinates: [createSquare(10, 14), createSquare(11, 12)] },
      [],
    ),
  ],
  tracks: [TRACK],
  attachmentSizeBytes: ATTACHMENT.sizeBytes,
};
