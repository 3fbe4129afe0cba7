import { type } from 'arktype';

export const settingsSchema = type({
  trackIntervalS: '1 <= number.integer <= 60 = 3',
  trackMinDistanceM: '0 <= number.integer <= 1000 = 5',
});

export type Settings = typeof settingsSchema.infer;

export const DEFAULT_SETTINGS: Settings = settingsSchema.assert({});
