import { calculateScreenDistancePx, projectToScreen } from '../geo/mercator.ts';
import { findNearestPosition } from '../geo/nearest.ts';
import { translatePosition, ZERO_SIZE } from '../geo/stroke.ts';
import type { Position, ScreenPoint, Size } from '../geo/types.ts';
import { getMarkFontSizePx, type Mark, type MarkShape } from '../model/mark.ts';
import { TAP_RADIUS_PX } from './identify.ts';

/** The width at which a text mark wraps. */
export const MAX_MARK_TEXT_WIDTH_PX = 220;

/** Proportions of the font size. The tap radius absorbs the error of the estimate. */
const CHARACTER_WIDTH = 0.6;
const LINE_HEIGHT = 1.25;

function estimateTextSize(text: string, fontSizePx: number): Size {
  const widths = text.split('\n').map((line) => line.length * CHARACTER_WIDTH * fontSizePx);
  const lineCount = widths.reduce(
    (count, width) => count + Math.max(1, Math.ceil(width / MAX_MARK_TEXT_WIDTH_PX)),
    0,
  );
  return {
    width: Math.min(MAX_MARK_TEXT_WIDTH_PX, Math.max(...widths)),
    height: lineCount * LINE_HEIGHT * fontSizePx,
  };
}

function calculateMarkDistancePx(mark: Mark, position: Position, zoom: number): number {
  if (mark.kind !== 'text') {
    const nearest = findNearestPosition(mark.geometry, position);
    const distancePx = calculateScreenDistancePx(position, nearest.position, zoom);
    return Math.max(0, distancePx - mark.widthPx / 2);
  }
  const { width, height } = estimateTextSize(mark.text, getMarkFontSizePx(mark));
  const { x, y } = projectToScreen(
    mark.geometry.coordinates,
    { center: position, zoom },
    ZERO_SIZE,
  );
  return Math.hypot(Math.max(0, Math.abs(x) - width / 2), Math.max(0, Math.abs(y) - height / 2));
}

/** Returns the nearest mark under a tap, or on a tie the one that is drawn last. */
export function findMarkAt(marks: readonly Mark[], position: Position, zoom: number): Mark | null {
  let nearestMark: Mark | null = null;
  let minDistancePx = TAP_RADIUS_PX;
  for (const mark of marks) {
    const distancePx = calculateMarkDistancePx(mark, position, zoom);
    if (distancePx > minDistancePx) continue;
    nearestMark = mark;
    minDistancePx = distancePx;
  }
  return nearestMark;
}

/** Returns `mark` after a drag by `offset` pixels at `zoom`. Its shape on the screen is kept. */
export function translateMark<Shape extends MarkShape>(
  mark: Shape,
  offset: ScreenPoint,
  zoom: number,
): Shape {
  const translate = (position: Position): Position => translatePosition(position, offset, zoom);
  const { geometry } = mark;
  const coordinates =
    geometry.type === 'Point'
      ? translate(geometry.coordinates)
      : geometry.coordinates.map(translate);
  return { ...mark, geometry: { ...geometry, coordinates } };
}
