import type { FeatureStatus } from '@offline-mapper/core/model/feature.ts';
import type { Layer } from '@offline-mapper/core/model/layer.ts';
import { GEOMETRY_LABELS } from '../../text/features.ts';
import { formatCount } from '../../text/numbers.ts';

export const STATUS_LABELS: Record<FeatureStatus, string> = {
  needs_description: 'Needs description',
  complete: 'Complete',
};

/** Returns "1 point" or "1,200 polygons". */
export function formatFeatureCount({ geometryType }: Layer, count: number): string {
  return formatCount(count, GEOMETRY_LABELS[geometryType].toLowerCase());
}
