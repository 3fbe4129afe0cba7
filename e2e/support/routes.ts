import type { Position } from '@offline-mapper/core/geo/types.ts';

/** At the simulated device's default position, on the WGS84 ellipsoid. */
const METERS_PER_DEGREE = { east: 75_345, north: 111_181 };

/** Returns positions about 10 m apart along `corners`, given in metres east and north of 10°E 47.5°N. */
export function createRoute(corners: readonly [number, number][]): Position[] {
  const toPosition = (eastM: number, northM: number): Position => [
    10 + eastM / METERS_PER_DEGREE.east,
    47.5 + northM / METERS_PER_DEGREE.north,
  ];
  return corners.flatMap(([eastM, northM], index) => {
    const [nextEastM, nextNorthM] = corners[index + 1] ?? [eastM, northM];
    const [deltaEastM, deltaNorthM] = [nextEastM - eastM, nextNorthM - northM];
    const stepCount = Math.max(1, Math.round(Math.hypot(deltaEastM, deltaNorthM) / 10));
    return Array.from({ length: stepCount }, (_, step) =>
      toPosition(
        eastM + (deltaEastM * step) / stepCount,
        northM + (deltaNorthM * step) / stepCount,
      ),
    );
  });
}
