import {
  calculateAreaM2,
  calculateLengthM,
  getGeometryType,
} from '@offline-mapper/core/geo/geometry.ts';
import type { Geometry } from '@offline-mapper/core/geo/types.ts';
import { joinQuantity, type Formatter } from './quantities.ts';

/** Returns a line's length, a polygon's area and then its perimeter, or nothing for a point. */
export function listMeasurements(
  geometry: Geometry,
  formatter: Formatter,
): { label: string; text: string }[] {
  const geometryType = getGeometryType(geometry);
  if (geometryType === 'point') return [];
  const lengthText = joinQuantity(formatter.formatDistance(calculateLengthM(geometry)));
  if (geometryType === 'line') return [{ label: 'Length', text: lengthText }];
  return [
    { label: 'Area', text: joinQuantity(formatter.formatArea(calculateAreaM2(geometry))) },
    { label: 'Perimeter', text: lengthText },
  ];
}
