import type { Geometry } from '@offline-mapper/core/geo/types.ts';

/** Country outlines from Natural Earth, as bundled in `assets/world-overview.json`. */
export interface WorldOverview {
  type: 'FeatureCollection';
  features: {
    type: 'Feature';
    properties: { NAME: string; ISO_A2: string };
    geometry: Geometry;
  }[];
}
