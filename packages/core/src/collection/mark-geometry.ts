import { calculateBounds } from '../geo/bounds.ts';
import { listPositions } from '../geo/geometry.ts';
import { calculateScreenDistancePx, projectToScreen, ZERO_SIZE } from '../geo/mercator.ts';
import { findNearestPosition } from '../geo/nearest.ts';
import { buildArrowhead, translatePosition } from '../geo/stroke.ts';
import type { Bounds, Position, ScreenPoint, Size } from '../geo/types.ts';
import { getMarkFontSizePx, type Mark, type MarkContent, type MarkShape } from '../model/mark.ts';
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

/** Returns the ids of the text marks whose text a later, legible one would cover in part. */
export function findCoveredMarkIds(labels: readonly (ScreenPoint & { mark: Mark })[]): Set<string> {
  const coveredIds = new Set<string>();
  const legibleBoxes: (ScreenPoint & Size)[] = [];
  for (const { mark, x, y } of [...labels].reverse()) {
    const { width, height } = estimateTextSize(mark.text ?? '', getMarkFontSizePx(mark));
    const isCovered = legibleBoxes.some(
      (box) =>
        Math.abs(box.x - x) < (box.width + width) / 2 &&
        Math.abs(box.y - y) < (box.height + height) / 2,
    );
    if (isCovered) coveredIds.add(mark.id);
    else legibleBoxes.push({ x, y, width, height });
  }
  return coveredIds;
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

/** An arrow's end can be dragged alone only while this much of its shaft is left to move it by. */
const MIN_DRAGGABLE_SHAFT_PX = 16;

/** Like `translateMark`, except that a drag from an end of an arrow moves only that end. */
export function dragMark(mark: Mark, start: Position, offset: ScreenPoint, zoom: number): Mark {
  if (mark.kind !== 'arrow') return translateMark(mark, offset, zoom);
  const ends = mark.geometry.coordinates;
  const [tail = start, tip = start] = ends;
  const hasDraggableShaft =
    calculateScreenDistancePx(tail, tip, zoom) >= 2 * TAP_RADIUS_PX + MIN_DRAGGABLE_SHAFT_PX;
  const draggedEnd = ends.find(
    (end) => calculateScreenDistancePx(start, end, zoom) <= TAP_RADIUS_PX,
  );
  if (!hasDraggableShaft || draggedEnd === undefined) return translateMark(mark, offset, zoom);
  const coordinates = ends.map((end) =>
    end === draggedEnd ? translatePosition(end, offset, zoom) : end,
  );
  return { ...mark, geometry: { type: 'LineString', coordinates } };
}

export function calculateMarkBounds({ geometry }: MarkShape): Bounds {
  return calculateBounds(listPositions(geometry));
}

/** Returns the lines that draw `mark` at `zoom`. An arrow's head is at most half its length. */
export function listMarkPaths(mark: MarkContent, zoom: number): Position[][] {
  if (mark.kind === 'text') return [];
  const path = mark.geometry.coordinates;
  const [tail, tip] = path;
  if (mark.kind === 'freehand' || !tail || !tip) return [path];
  const barbLengthPx = Math.min(
    10 + 2.5 * mark.widthPx,
    calculateScreenDistancePx(tail, tip, zoom) / 2,
  );
  return [path, buildArrowhead([tail, tip], barbLengthPx, zoom)];
}
