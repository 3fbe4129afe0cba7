import type { ScreenPoint } from '@offline-mapper/core/geo/types.ts';
import type { ProfileSample } from '@offline-mapper/core/model/elevation-profile.ts';

export const CHART_HEIGHTS = { regular: 96, compact: 72 };
/** Of the regular chart with its distance axis, at the default text size. */
export const PROFILE_HEIGHT = CHART_HEIGHTS.regular + 22;

/** Room for the marker's text above the curve, and for its disc at the other edges. */
const TOP_INSET = 26;
const INSET = 8;

/** A smaller range is not stretched, or GPS noise on flat ground would look like hills. */
const MIN_ALTITUDE_RANGE_M = 30;

export interface ProfileChart {
  lengthM: number;
  summitDistanceM: number;
  /** SVG path data. */
  linePath: string;
  areaPath: string;
  gridPath: string;
  getPoint: (sample: ProfileSample) => ScreenPoint;
  getDistanceM: (x: number) => number;
}

/** Lays `samples` out in a chart of `width` by `height` pixels. */
export function createProfileChart(
  samples: readonly ProfileSample[],
  width: number,
  height: number,
): ProfileChart {
  const altitudesM = samples.map(({ altitudeM }) => altitudeM);
  const minAltitudeM = Math.min(...altitudesM);
  const maxAltitudeM = Math.max(...altitudesM);
  const rangeM = Math.max(MIN_ALTITUDE_RANGE_M, maxAltitudeM - minAltitudeM);
  const lengthM = Math.max(1, samples.at(-1)?.distanceM ?? 0);
  const plotWidth = Math.max(1, width - 2 * INSET);
  const plotHeight = height - TOP_INSET - INSET;

  const getPoint = ({ distanceM, altitudeM }: ProfileSample): ScreenPoint => ({
    x: INSET + (plotWidth * distanceM) / lengthM,
    y: TOP_INSET + plotHeight * (1 - (altitudeM - minAltitudeM) / rangeM),
  });
  const points = samples.map(getPoint);
  const linePath = `M${points.map(({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`).join('L')}`;
  const gridLevels = [TOP_INSET, (TOP_INSET + height) / 2, height - 0.5];
  return {
    lengthM,
    summitDistanceM: samples[altitudesM.indexOf(maxAltitudeM)]?.distanceM ?? 0,
    linePath,
    areaPath: `${linePath}V${height}H${points[0]?.x ?? INSET}Z`,
    gridPath: gridLevels.map((y) => `M0 ${y}H${width}`).join(''),
    getPoint,
    getDistanceM: (x) => ((x - INSET) / plotWidth) * lengthM,
  };
}
