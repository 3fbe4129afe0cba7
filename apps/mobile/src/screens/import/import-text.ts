import type { DataFieldType } from '@offline-mapper/core/formats/dataset.ts';
import type { ReadDataset } from '@offline-mapper/core/formats/read-dataset.ts';
import type { SkipReason } from '@offline-mapper/core/formats/reading/source.ts';
import type { FieldType } from '@offline-mapper/core/model/field.ts';
import type { Message } from '../../text/errors.ts';
import { formatCount } from '../../text/numbers.ts';

/** A time of day is kept as text, since a date field has none. */
export const IMPORTED_FIELD_TYPES: Record<DataFieldType, FieldType> = {
  text: 'text',
  number: 'number',
  date: 'date',
  dateTime: 'text',
};

const SKIP_TEXTS: Record<SkipReason, { noun: string; detail: string }> = {
  noGeometry: { noun: 'record', detail: 'No location is filled in.' },
  invalidGeometry: {
    noun: 'record',
    detail: 'The coordinates can’t be read, or are too few to make a shape.',
  },
  coordinatesOutOfRange: {
    noun: 'record',
    detail: 'The coordinates lie outside the area of their coordinate system.',
  },
  unsupportedGeometry: {
    noun: 'record',
    detail: 'Curves and 3D models can’t be imported. Convert them to lines or polygons.',
  },
  malformedRecord: { noun: 'record', detail: 'The values are damaged or don’t fit the columns.' },
  totalRow: { noun: 'total row', detail: 'Its coordinates are the sums of the rows above it.' },
  imagery: { noun: 'map image', detail: 'Images are not data. Ask for them as a map file.' },
  externalLink: { noun: 'link', detail: 'Links to other files and websites are never opened.' },
  emptyTrack: { noun: 'track', detail: 'A track needs at least one point.' },
  invalidTrackPoint: { noun: 'track point', detail: 'The position is missing or impossible.' },
  attachmentTooLarge: {
    noun: 'attachment',
    detail: 'An attachment can be up to 500 MB. Its feature is still imported.',
  },
};

export function describeSkipped({ reason, count }: ReadDataset['skipped'][number]): Message {
  const { noun, detail } = SKIP_TEXTS[reason];
  return { title: `${formatCount(count, noun)} will be skipped`, detail };
}

/** Returns "24 features · 1 track", without the kinds that the dataset lacks. */
export function describeContent({ layers, tracks, attachmentCount }: ReadDataset): string {
  const counts = {
    feature: layers.reduce((count, layer) => count + layer.featureCount, 0),
    track: tracks.length,
    attachment: attachmentCount,
  };
  return Object.entries(counts)
    .filter(([, count]) => count > 0)
    .map(([noun, count]) => formatCount(count, noun))
    .join(' · ');
}

export function describeEmptyDataset({ skipped }: ReadDataset): Message {
  const reasons = skipped.map(({ reason, count }) => {
    const { noun, detail } = SKIP_TEXTS[reason];
    return `${formatCount(count, noun)} skipped. ${detail}`;
  });
  return {
    title: 'There’s nothing to import.',
    detail: reasons.join('\n') || 'This file has no points, lines, polygons or tracks.',
  };
}
