import type { Outcome } from './checks/check.ts';

export const TARGET_NAMES = [
  'gpx',
  'kml',
  'kmz',
  'geojson',
  'csv',
  'shapefile',
  'geopackage',
  'project',
  'mbtiles',
  'mappack',
  'envelope',
  'crs',
  'coordinates',
  'number',
] as const;

export type TargetName = (typeof TARGET_NAMES)[number];

/** With the seed, this decides the input. Case 0 of a target is a sample without mutations. */
export interface FuzzCase {
  target: TargetName;
  index: number;
}

export interface Job {
  seed: number;
  cases: FuzzCase[];
  /** Files to mutate instead of the generated samples. */
  samplePaths: string[];
}

/** What a child process receives. */
export interface ChildRequest extends Job {
  /** Empty, and deleted by the parent. */
  directory: string;
}

/** What a child process sends after each case, in their order. */
export type CaseResult = { outcome: Outcome } | { outcome: 'failed'; message: string };

/** A child writes each input here first, so that the parent has it after a crash. */
export function getInputPath(directory: string): string {
  return `${directory}/case/input`;
}

export function listCases(targets: readonly TargetName[], countPerTarget: number): FuzzCase[] {
  return targets.flatMap((target) =>
    Array.from({ length: countPerTarget }, (_, index) => ({ target, index })),
  );
}
