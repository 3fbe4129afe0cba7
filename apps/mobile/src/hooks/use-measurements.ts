import {
  measureGeometryInSteps,
  type GeometryMeasures,
} from '@offline-mapper/core/geo/geometry-columns.ts';
import { countPathVertices, listPaths } from '@offline-mapper/core/geo/geometry.ts';
import type { Steps } from '@offline-mapper/core/geo/steps.ts';
import type { Geometry } from '@offline-mapper/core/geo/types.ts';
import { useCallback } from 'react';
import { listMeasurements, type MeasurementText } from '../text/measurements.ts';
import { useFormatter } from './use-formatter.ts';
import { useSteps } from './use-steps.ts';

function* measureShape(geometry: Geometry | null): Steps<GeometryMeasures | null> {
  return geometry && (yield* measureGeometryInSteps(geometry));
}

/** Like `listMeasurements`. The texts of a large shape are null at first. */
export function useMeasurements(geometry: Geometry | null): MeasurementText[] {
  const formatter = useFormatter();
  const { value = null, isPending } = useSteps(
    useCallback(() => measureShape(geometry), [geometry]),
    geometry === null ? 0 : countPathVertices(listPaths(geometry)),
  );
  if (geometry === null) return [];
  return listMeasurements(geometry, formatter, isPending ? null : value);
}
