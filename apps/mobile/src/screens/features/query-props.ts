import type { FeatureQuery } from '@offline-mapper/core/analysis/feature-query.ts';
import type { Layer } from '@offline-mapper/core/model/layer.ts';

export interface QueryProps {
  layer: Layer;
  query: FeatureQuery;
  onChange: (query: FeatureQuery) => void;
}
