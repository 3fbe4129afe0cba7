import { unprojectFromScreen } from './mercator.ts';
import { calculatePlaneDistance, interpolatePoint } from './planar.ts';
import type { Camera, ScreenPoint, Size } from './types.ts';

/** The screen points of one or two fingers. */
export type Touches = readonly [ScreenPoint, ScreenPoint?];

export interface CameraGesture {
  startCamera: Camera;
  startTouches: Touches;
  size: Size;
  minZoom: number;
  maxZoom: number;
}

function getFocus([first, second = first]: Touches): ScreenPoint {
  return interpolatePoint(first, second, 0.5);
}

/** At least 1, so that one finger has a constant span. */
function getSpanPx([first, second = first]: Touches): number {
  return Math.max(1, calculatePlaneDistance(first, second));
}

/** Returns the camera that keeps the ground under the fingers after they have moved to `touches`. */
export function calculateGestureCamera(
  { startCamera, startTouches, size, minZoom, maxZoom }: CameraGesture,
  touches: Touches,
): Camera {
  const zoomChange = Math.log2(getSpanPx(touches) / getSpanPx(startTouches));
  const zoom = Math.max(minZoom, Math.min(maxZoom, startCamera.zoom + zoomChange));
  const anchor = unprojectFromScreen(getFocus(startTouches), startCamera, size);
  const focus = getFocus(touches);
  const oppositePoint = { x: size.width - focus.x, y: size.height - focus.y };
  return { center: unprojectFromScreen(oppositePoint, { center: anchor, zoom }, size), zoom };
}
