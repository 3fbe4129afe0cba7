import type { GeometryMeasures } from '@offline-mapper/core/geo/geometry-columns.ts';
import { getGeometryType } from '@offline-mapper/core/geo/geometry.ts';
import type { Geometry } from '@offline-mapper/core/geo/types.ts';
import { joinQuantity, type Formatter } from './quantities.ts';

export interface MeasurementText {
  label: string;
  /** Null while the shape is being measured. */
  text: string | null;
}

/** Returns a line's length, a polygon's area and then its perimeter, or nothing for a point. */
export function listMeasurements(
  geometry: Geometry,
  formatter: Formatter,
  measures: GeometryMeasures | null,
): MeasurementText[] {
  const geometryType = getGeometryType(geometry);
  if (geometryType === 'point') return [];
  const lengthText = measures && joinQuantity(formatter.formatDistance(measures.length_m));
  if (geometryType === 'line') return [{ label: 'Length', text: lengthText }];
  return [
    { label: 'Area', text: measures && joinQuantity(formatter.formatArea(measures.area_m2)) },
    { label: 'Perimeter', text: lengthText },
  ];
}
