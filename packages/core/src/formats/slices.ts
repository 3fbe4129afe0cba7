import type { Position } from '../geo/types.ts';
import type { Checkpoint } from './checkpoint.ts';

/* One shape can have 100,000 vertices or more, which take too long to write without yielding. */

/** Formatting a slice takes about 5 ms. */
export const SLICE_VERTEX_COUNT = 2000;

/** Formats `path` slice by slice, and passes `checkpoint` before each. */
export async function joinSlices(
  path: readonly Position[],
  separator: string,
  formatSlice: (slice: Position[]) => string,
  checkpoint: Checkpoint,
): Promise<string> {
  const texts: string[] = [];
  for (let index = 0; index < path.length; index += SLICE_VERTEX_COUNT) {
    await checkpoint();
    texts.push(formatSlice(path.slice(index, index + SLICE_VERTEX_COUNT)));
  }
  return texts.join(separator);
}

/** Formats one part after the other, so that their checkpoints can yield. */
export async function joinParts<Part>(
  parts: readonly Part[],
  separator: string,
  formatPart: (part: Part, index: number) => Promise<string>,
): Promise<string> {
  const texts: string[] = [];
  for (const part of parts) texts.push(await formatPart(part, texts.length));
  return texts.join(separator);
}

/** The `coordinates` of any geometry but a Point. */
export type NestedPaths = Position[] | NestedPaths[];

/** How a format writes nested, comma-separated lists of positions. */
export interface ListSyntax {
  start: string;
  end: string;
  formatSlice(slice: Position[]): string;
}

function isPath(paths: NestedPaths): paths is Position[] {
  return typeof paths[0]?.[0] === 'number';
}

export async function formatNestedPaths(
  paths: NestedPaths,
  syntax: ListSyntax,
  checkpoint: Checkpoint,
): Promise<string> {
  const content = isPath(paths)
    ? await joinSlices(paths, ',', syntax.formatSlice, checkpoint)
    : await joinParts(paths, ',', (part) => formatNestedPaths(part, syntax, checkpoint));
  return syntax.start + content + syntax.end;
}
