import { type } from 'arktype';
import type { Position } from '../geo/types.ts';
import { AppError } from './errors.ts';

export const MARK_COLORS = [
  '#F0413E',
  '#FFC400',
  '#0E9F7E',
  '#1C8FE0',
  '#FFFFFF',
  '#14181D',
] as const;

export const MARK_WIDTHS_PX = [2, 4, 8] as const;

export const MAX_MARK_TEXT_LENGTH = 200;

export type MarkKind = 'text' | 'arrow' | 'freehand';

export interface MarkStyle {
  /** `#RRGGBB`. */
  color: string;
  /** The width of a stroke at every zoom. It also sets the size of a text. */
  widthPx: number;
}

/** A text is centred on its point. An arrow runs from its first position to its second. */
export type MarkShape =
  | { kind: 'text'; geometry: { type: 'Point'; coordinates: Position }; text: string }
  | {
      kind: 'arrow' | 'freehand';
      geometry: { type: 'LineString'; coordinates: Position[] };
      text: null;
    };

export type MarkContent = MarkShape & MarkStyle;

export type Mark = MarkContent & { id: string; projectId: string; createdAtMs: number };

/** How this device shows the marks of a project. `id` is the project's. */
export interface MarkLayer {
  id: string;
  projectId: string;
  isVisible: boolean;
}

const positionsSchema = type(['number', '-90 <= number <= 90', '...', 'number[]']).array();

const markSchema = type({ color: /^#[\dA-Fa-f]{6}$/, widthPx: '0 < number <= 32' }).and(
  type.or(
    {
      kind: '"text"',
      geometry: { type: '"Point"' },
      text: type('string.trim').to(`1 <= string <= ${MAX_MARK_TEXT_LENGTH}`),
    },
    {
      kind: '"arrow"',
      geometry: { type: '"LineString"', coordinates: positionsSchema.exactlyLength(2) },
      text: 'null',
    },
    {
      kind: '"freehand"',
      geometry: { type: '"LineString"', coordinates: positionsSchema.atLeastLength(2) },
      text: 'null',
    },
  ),
);

/** Returns `content` with its text trimmed, or throws `invalidInput`. */
export function parseMarkContent(content: MarkContent): MarkContent {
  const result = markSchema(content);
  if (result instanceof type.errors) {
    throw new AppError({ code: 'invalidInput' }, `content is not a valid ${content.kind} mark`);
  }
  return result as MarkContent;
}

export function getMarkFontSizePx({ widthPx }: MarkStyle): number {
  return 10 + 2 * widthPx;
}
