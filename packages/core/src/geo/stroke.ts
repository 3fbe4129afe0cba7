import { getMetersPerPixel, projectToScreen, unprojectFromScreen, ZERO_SIZE } from './mercator.ts';
import { interpolatePoint, listSegments } from './planar.ts';
import { simplifyPath } from './simplify.ts';
import type { Camera, Position, ScreenPoint } from './types.ts';

/** Removes the tremor of a finger. */
const TREMOR_TOLERANCE_PX = 1;
const OUTPUT_TOLERANCE_PX = 0.1;
const SMOOTHING_PASS_COUNT = 3;

/** A deliberate corner between two long edges is rounded by no more than this. */
const MAX_CORNER_CUT_PX = 8;

const BARB_ANGLE_RAD = Math.PI / 6;

/** One pass of Chaikin's corner cutting. Keeps both ends. */
function cutCorners(path: readonly Position[], camera: Camera, maxCutPx: number): Position[] {
  const innerPositions = listSegments(path).flatMap((segment) => {
    const start = projectToScreen(segment[0], camera, ZERO_SIZE);
    const end = projectToScreen(segment[1], camera, ZERO_SIZE);
    const fraction = Math.min(0.25, maxCutPx / Math.hypot(end.x - start.x, end.y - start.y));
    return [fraction, 1 - fraction].map((value) =>
      unprojectFromScreen(interpolatePoint(start, end, value), camera, ZERO_SIZE),
    );
  });
  return [...path.slice(0, 1), ...innerPositions, ...path.slice(-1)];
}

/** Returns the path of a finger, drawn at `camera`, as a smooth line with few vertices. */
export function smoothStroke(path: readonly Position[], camera: Camera): Position[] {
  const metersPerPixel = getMetersPerPixel(camera);
  let stroke = simplifyPath(path, TREMOR_TOLERANCE_PX * metersPerPixel);
  for (let pass = 1; pass <= SMOOTHING_PASS_COUNT; pass++) {
    stroke = cutCorners(stroke, camera, MAX_CORNER_CUT_PX / pass);
  }
  return simplifyPath(stroke, OUTPUT_TOLERANCE_PX * metersPerPixel);
}

/** Returns the path barb, tip, barb. Each barb is `barbLengthPx` long at `zoom`. */
export function buildArrowhead(
  [tail, tip]: readonly [Position, Position],
  barbLengthPx: number,
  zoom: number,
): Position[] {
  const camera = { center: tip, zoom };
  const { x, y } = projectToScreen(tail, camera, ZERO_SIZE);
  const getBarbEnd = (offsetRad: number): Position => {
    const angleRad = Math.atan2(y, x) + offsetRad;
    const point = { x: barbLengthPx * Math.cos(angleRad), y: barbLengthPx * Math.sin(angleRad) };
    return unprojectFromScreen(point, camera, ZERO_SIZE);
  };
  return [getBarbEnd(-BARB_ANGLE_RAD), tip, getBarbEnd(BARB_ANGLE_RAD)];
}

/** Returns the position that lies `offset` pixels from `position` at `zoom`. */
export function translatePosition(position: Position, offset: ScreenPoint, zoom: number): Position {
  return unprojectFromScreen(offset, { center: position, zoom }, ZERO_SIZE);
}
