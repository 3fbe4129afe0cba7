import { type } from 'arktype';
import { MAX_NAME_LENGTH } from './name.ts';

const TRACK_INTERVAL_RANGE_S = { min: 1, max: 60 } as const;
const TRACK_MIN_DISTANCE_RANGE_M = { min: 0, max: 500 } as const;

function defineInteger({ min, max }: { min: number; max: number }): typeof type.number {
  return type('number.integer').atLeast(min).atMost(max);
}

export const settingsSchema = type({
  coordinateFormat: "'decimal' | 'dms' | 'utm' | 'mgrs' = 'decimal'",
  units: "'metric' | 'imperial' = 'metric'",
  /** Shows every area in hectares, or in acres with imperial units. */
  isAreaUnitFixed: 'boolean = false',
  trackIntervalS: defineInteger(TRACK_INTERVAL_RANGE_S).default(3),
  trackMinDistanceM: defineInteger(TRACK_MIN_DISTANCE_RANGE_M).default(5),
  theme: "'system' | 'light' | 'dark' = 'system'",
  /** Labels this device's changes. It may be empty, and never goes to diagnostics. */
  authorName: type.string.atMostLength(MAX_NAME_LENGTH).default(''),
  diagnosticsEnabled: 'boolean = true',
});

export type Settings = typeof settingsSchema.infer;

export const DEFAULT_SETTINGS: Settings = settingsSchema.assert({});
