import type { GeometryType } from '@offline-mapper/core/geo/types.ts';
import type { GeometryProblem, GeometryProblemKind } from '@offline-mapper/core/geo/validity.ts';
import type { Message } from '../../text/errors.ts';
import { formatNumber } from '../../text/numbers.ts';
import type { Formatter, Quantity } from '../../text/quantities.ts';
import type { Figure, PanelNote } from './DrawingPanel.tsx';
import type { Drawing } from './use-drawing.ts';

const UNKNOWN_QUANTITY: Quantity = { value: '–', unit: '' };

const TOO_FEW_VERTICES_MESSAGES: Record<GeometryType, Message> = {
  point: { title: 'The point has no position.', detail: 'Tap the map, or use At GPS.' },
  line: { title: 'The line is too short.', detail: 'A line needs at least 2 points.' },
  polygon: {
    title: 'The outline is unfinished.',
    detail: 'A polygon needs at least 3 corners, and so does each hole.',
  },
};

const PROBLEM_MESSAGES: Record<Exclude<GeometryProblemKind, 'too_few_vertices'>, Message> = {
  zero_area: {
    title: 'The corners are in a straight line.',
    detail: 'Move a corner so that the outline encloses an area.',
  },
  self_intersection: {
    title: 'The outline crosses itself.',
    detail: 'Move or remove a corner so that the edges no longer cross at the red mark.',
  },
  hole_outside_shell: {
    title: 'A hole is outside the polygon.',
    detail: 'Move the marked hole inside the outline, or remove it.',
  },
  hole_crosses_shell: {
    title: 'A hole crosses the outline.',
    detail: 'Move its corners near the red mark inside the outline.',
  },
  holes_overlap: { title: 'Two holes overlap.', detail: 'Move them apart at the red mark.' },
};

export function describeProblem({ kind }: GeometryProblem, geometryType: GeometryType): Message {
  return kind === 'too_few_vertices'
    ? TOO_FEW_VERTICES_MESSAGES[geometryType]
    : PROBLEM_MESSAGES[kind];
}

/** Returns what keeps the shape from being valid or edited, apart from being unfinished. */
export function getShapeNote({ sketch, problem, handles }: Drawing): PanelNote | null {
  if (problem && problem.kind !== 'too_few_vertices') {
    return { tone: 'warning', text: describeProblem(problem, sketch.geometryType).title };
  }
  const noun = sketch.geometryType === 'polygon' ? 'corners' : 'points';
  return handles === null ? { tone: 'neutral', text: `Zoom in to move or remove ${noun}.` } : null;
}

export function createCountFigure(label: string, count: number): Figure {
  return { label, quantity: { value: formatNumber(count), unit: '' } };
}

export function createLengthFigure(
  label: string,
  { lengthM }: Drawing,
  formatter: Formatter,
): Figure {
  return {
    label,
    quantity: lengthM === null ? UNKNOWN_QUANTITY : formatter.formatDistance(lengthM),
  };
}

export function listPolygonFigures(drawing: Drawing, formatter: Formatter): Figure[] {
  const { areaM2, vertexCount, problem } = drawing;
  const area = areaM2 === null ? UNKNOWN_QUANTITY : formatter.formatArea(areaM2);
  const isTooLargeToMeasure = areaM2 === null && problem === null;
  return [
    { label: isTooLargeToMeasure ? 'Area on save' : 'Area', quantity: area, isMain: true },
    createLengthFigure('Perimeter', drawing, formatter),
    createCountFigure('Corners', vertexCount),
  ];
}
