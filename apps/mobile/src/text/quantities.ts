import { formatCoordinates } from '@offline-mapper/core/geo/coordinate-text.ts';
import type { Position } from '@offline-mapper/core/geo/types.ts';
import type { Settings } from '@offline-mapper/core/model/settings.ts';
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
  /** The unit in which the user types a distance. */
  distanceUnit: Unit;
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

export interface Unit {
  symbol: string;
  /** One of this unit in metres, square metres or metres a second. */
  size: number;
}

type UnitSystem = Record<'short' | 'long' | 'smallArea' | 'landArea' | 'largeArea' | 'speed', Unit>;

const FOOT_M = 0.3048;
const MILE_M = 5280 * FOOT_M;

const UNIT_SYSTEMS: Record<Settings['units'], UnitSystem> = {
  metric: {
    short: { symbol: 'm', size: 1 },
    long: { symbol: 'km', size: 1000 },
    smallArea: { symbol: 'm²', size: 1 },
    landArea: { symbol: 'ha', size: 10_000 },
    largeArea: { symbol: 'km²', size: 1_000_000 },
    speed: { symbol: 'km/h', size: 1000 / 3600 },
  },
  imperial: {
    short: { symbol: 'ft', size: FOOT_M },
    long: { symbol: 'mi', size: MILE_M },
    smallArea: { symbol: 'ft²', size: FOOT_M ** 2 },
    landArea: { symbol: 'acres', size: MILE_M ** 2 / 640 },
    largeArea: { symbol: 'mi²', size: MILE_M ** 2 },
    speed: { symbol: 'mph', size: MILE_M / 3600 },
  },
};

/** From here a distance would round to 1,000 of the short unit, and is shown in the long one. */
const MAX_SHORT_VALUE = 999.5;

function formatInUnit(amount: number, unit: Unit, fractionDigitCount: number): Quantity {
  return { value: formatNumber(amount / unit.size, fractionDigitCount), unit: unit.symbol };
}

/** Shows about three significant digits: 0.025, 1.00, 18.4, 511. */
function formatInLargeUnit(amount: number, unit: Unit): Quantity {
  const value = amount / unit.size;
  if (value > 0 && value < 0.0995) return formatInUnit(amount, unit, value < 0.00995 ? 4 : 3);
  return formatInUnit(amount, unit, value < 9.995 ? 2 : value < 99.95 ? 1 : 0);
}

function formatInSmallUnit(amount: number, unit: Unit): Quantity {
  return formatInUnit(amount, unit, amount > 0 && amount / unit.size < 9.95 ? 1 : 0);
}

/** Returns the largest 1, 2 or 5 times a power of ten that is at most `value`. */
function floorToRoundNumber(value: number): number {
  const magnitude = 10 ** Math.floor(Math.log10(value));
  return magnitude * ([5, 2].find((factor) => factor * magnitude <= value) ?? 1);
}

export function createFormatter({
  units,
  isAreaUnitFixed,
  coordinateFormat,
}: Pick<Settings, 'units' | 'isAreaUnitFixed' | 'coordinateFormat'>): Formatter {
  const { short, long, smallArea, landArea, largeArea, speed } = UNIT_SYSTEMS[units];
  return {
    distanceUnit: short,
    formatDistance: (distanceM) =>
      distanceM / short.size < MAX_SHORT_VALUE
        ? formatInSmallUnit(distanceM, short)
        : formatInLargeUnit(distanceM, long),
    formatArea(areaM2) {
      if (isAreaUnitFixed) return formatInLargeUnit(areaM2, landArea);
      if (areaM2 < landArea.size) return formatInSmallUnit(areaM2, smallArea);
      return formatInLargeUnit(areaM2, areaM2 <= largeArea.size ? landArea : largeArea);
    },
    formatHeight: (heightM) => formatInUnit(heightM, short, 0),
    formatSpeed: (speedMps) => formatInUnit(speedMps, speed, 1),
    formatAccuracy: (accuracyM) =>
      `± ${joinQuantity(formatInUnit(accuracyM, short, accuracyM / short.size < 0.95 ? 1 : 0))}`,
    formatPosition: (position) => formatCoordinates(position, coordinateFormat),
    findScaleStep(maxDistanceM) {
      const unit = maxDistanceM >= long.size ? long : short;
      const value = floorToRoundNumber(maxDistanceM / unit.size);
      const fractionDigitCount = Math.max(0, -Math.floor(Math.log10(value)));
      const distanceM = value * unit.size;
      return { distanceM, label: joinQuantity(formatInUnit(distanceM, unit, fractionDigitCount)) };
    },
  };
}
