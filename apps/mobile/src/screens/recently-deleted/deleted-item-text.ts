import type { DeletedItem } from '@offline-mapper/core/model/deleted-item.ts';
import { GEOMETRY_LABELS } from '../../text/features.ts';
import { formatCount } from '../../text/numbers.ts';

export function formatItemName({ title, layer }: DeletedItem): string {
  return title ?? `Unnamed ${GEOMETRY_LABELS[layer?.geometryType ?? 'point'].toLowerCase()}`;
}

/** Returns "In Poles", "Layer · 400 features" or "Track". */
export function describeItem({ kind, layer, featureCount }: DeletedItem): string {
  switch (kind) {
    case 'feature':
      return layer?.isDeleted ? `Restores the layer ${layer.name} too` : `In ${layer?.name}`;
    case 'layer':
      return `Layer · ${formatCount(featureCount ?? 0, 'feature')}`;
    case 'project':
      return `Project · ${formatCount(featureCount ?? 0, 'feature')}`;
    case 'track':
      return 'Track';
  }
}

export function formatDaysLeft(daysLeft: number): string {
  return daysLeft === 1 ? 'Last day' : `${formatCount(daysLeft, 'day')} left`;
}

export function describePurge({ kind }: DeletedItem): string {
  const contents = {
    feature: 'Its values and attachments',
    layer: 'Its features and their attachments',
    track: 'Its recorded points',
    project: 'Its layers, features, attachments and tracks',
  };
  return `${contents[kind]} will be removed from this device. This can’t be undone.`;
}
