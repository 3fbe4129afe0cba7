import type { Feature } from '@offline-mapper/core/model/feature.ts';
import type { Layer } from '@offline-mapper/core/model/layer.ts';

/** Returns "Poles", or "Poles · Needs description". */
export function formatFeatureSubtitle(
  { status }: Pick<Feature, 'status'>,
  { name }: Layer,
): string {
  return status === 'complete' ? name : `${name} · Needs description`;
}

/** Returns the label of the action that opens the geometry step. */
export function getGeometryActionLabel({ geometryType }: Layer): string {
  return geometryType === 'point' ? 'Move point' : 'Edit shape';
}
