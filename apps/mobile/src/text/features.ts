import type { GeometryType } from '@offline-mapper/core/geo/types.ts';
import { getFeatureTitle } from '@offline-mapper/core/model/feature.ts';
import type { Attributes } from '@offline-mapper/core/model/field.ts';
import type { LayerDefinition } from '@offline-mapper/core/model/layer.ts';

export const GEOMETRY_LABELS: Record<GeometryType, string> = {
  point: 'Point',
  line: 'Line',
  polygon: 'Polygon',
};

/** Returns the feature's title, or "Unnamed point" when it has none. */
export function formatFeatureName(layer: LayerDefinition, attributes: Attributes): string {
  return (
    getFeatureTitle(layer, attributes) ??
    `Unnamed ${GEOMETRY_LABELS[layer.geometryType].toLowerCase()}`
  );
}
