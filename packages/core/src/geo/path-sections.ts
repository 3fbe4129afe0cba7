import { calculateBounds } from './bounds.ts';
import type { Bounds, Position } from './types.ts';

const SECTION_EDGE_COUNT = 128;

/** Consecutive edges of a path. Its last position is the first of the next section. */
export interface PathSection {
  positions: Position[];
  bounds: Bounds;
}

/** Paths are never changed in place, and each GPS fix asks about the same one again. */
const sectionsByPath = new WeakMap<readonly Position[], PathSection[]>();

export function splitPath<Vertex>(path: readonly Vertex[], edgeCount: number): Vertex[][] {
  const parts = [path.slice(0, edgeCount + 1)];
  for (let index = edgeCount; index < path.length - 1; index += edgeCount) {
    parts.push(path.slice(index, index + edgeCount + 1));
  }
  return parts;
}

/** Divides a path, so that a search can skip most of a long one. An empty path has no section. */
export function listPathSections(path: readonly Position[]): PathSection[] {
  if (path.length === 0) return [];
  const cachedSections = sectionsByPath.get(path);
  if (cachedSections) return cachedSections;
  const sections = splitPath(path, SECTION_EDGE_COUNT).map((positions) => ({
    positions,
    bounds: calculateBounds(positions),
  }));
  sectionsByPath.set(path, sections);
  return sections;
}

/** Reads only the sections, so it is cheap for a long path that was divided before. */
export function calculatePathBounds(paths: readonly Position[][]): Bounds {
  const corners: Position[] = [];
  for (const path of paths) {
    if (path.length === 1) {
      corners.push(...path);
      continue;
    }
    for (const { bounds } of listPathSections(path)) {
      corners.push([bounds[0], bounds[1]], [bounds[2], bounds[3]]);
    }
  }
  return calculateBounds(corners);
}
