import { formatDecimalDegrees } from '@offline-mapper/core/geo/coordinate-text.ts';
import type { Position } from '@offline-mapper/core/geo/types.ts';
import { formatNumber } from './numbers.ts';

/** A formatted figure and its unit, apart so that they can be set in different sizes. */
export interface Quantity {
  value: string;
  unit: string;
}

export function joinQuantity({ value, unit }: Quantity): string {
  return `${value} ${unit}`;
}

/** Formats whatever depends on the user's units or coordinate format. */
export interface Formatter {
  formatDistance(distanceM: number): Quantity;
  formatArea(areaM2: number): Quantity;
  formatHeight(heightM: number): Quantity;
  formatSpeed(speedMps: number): Quantity;
  /** Returns "± 3 m". */
  formatAccuracy(accuracyM: number): string;
  formatPosition(position: Position): string;
  /** Returns the longest round distance that is at most `maxDistanceM`, for the scale bar. */
  findScaleStep(maxDistanceM: number): { distanceM: number; label: string };
}

/** Shows three significant digits from 1 upwards: 1.00, 18.4, 511. */
function formatLargeUnit(value: number, unit: string): Quantity {
  return { value: formatNumber(value, value < 9.995 ? 2 : value < 99.95 ? 1 : 0), unit };
}

function formatSmallUnit(value: number, unit: string): Quantity {
  return { value: formatNumber(value, value > 0 && value < 9.95 ? 1 : 0), unit };
}

/** Returns the largest 1, 2 or 5 times a power of ten that is at most `value`. */
function floorToRoundNumber(value: number): number {
  const magnitude = 10 ** Math.floor(Math.log10(value));
  return magnitude * ([5, 2].find((factor) => factor * magnitude <= value) ?? 1);
}

export const METRIC_FORMATTER: Formatter = {
  formatDistance: (distanceM) =>
    distanceM < 999.5 ? formatSmallUnit(distanceM, 'm') : formatLargeUnit(distanceM / 1000, 'km'),
  formatArea(areaM2) {
    if (areaM2 < 10_000) return formatSmallUnit(areaM2, 'm²');
    if (areaM2 <= 1_000_000) return formatLargeUnit(areaM2 / 10_000, 'ha');
    return formatLargeUnit(areaM2 / 1_000_000, 'km²');
  },
  formatHeight: (heightM) => ({ value: formatNumber(heightM), unit: 'm' }),
  formatSpeed: (speedMps) => ({ value: formatNumber(speedMps * 3.6, 1), unit: 'km/h' }),
  formatAccuracy: (accuracyM) => `± ${formatNumber(accuracyM, accuracyM < 0.95 ? 1 : 0)} m`,
  formatPosition: formatDecimalDegrees,
  findScaleStep(maxDistanceM) {
    const distanceM = floorToRoundNumber(maxDistanceM);
    const label =
      distanceM >= 1000
        ? `${formatNumber(distanceM / 1000)} km`
        : `${formatNumber(distanceM, distanceM < 1 ? 1 : 0)} m`;
    return { distanceM, label };
  },
};
