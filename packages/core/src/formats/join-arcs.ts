import { isSamePosition } from '../geo/planar.ts';
import type { Position } from '../geo/types.ts';

/** A triangle, whose first vertex is repeated. */
const MIN_RING_LENGTH = 4;

interface ArcEnd {
  arc: readonly Position[];
  isStart: boolean;
  position: Position;
  /** The latitude that the arc gains for each degree away from the meridian. */
  slope: number;
  /** The end at the other side of the polygon's interior, along the meridian. */
  neighbor?: ArcEnd;
  /** The other end of `arc`. */
  opposite?: ArcEnd;
}

function createArcEnd(arc: readonly Position[], isStart: boolean): ArcEnd {
  const [position, next] = (isStart ? arc : arc.slice(-2).reverse()) as [Position, Position];
  const slope = (next[1] - position[1]) / Math.abs(next[0] - position[0]);
  return { arc, isStart, position, slope };
}

/** Along a meridian from south to north, the ends alternately enter and leave the polygon. */
function listLinkedEnds(arcs: readonly Position[][]): ArcEnd[] {
  const ends = arcs.flatMap((arc) => {
    const [start, end] = [createArcEnd(arc, true), createArcEnd(arc, false)];
    [start.opposite, end.opposite] = [end, start];
    return [start, end];
  });
  const sortedEnds = [...ends].sort(
    (first, second) =>
      first.position[0] - second.position[0] ||
      first.position[1] - second.position[1] ||
      first.slope - second.slope,
  );
  sortedEnds.forEach((end, index) => {
    end.neighbor = sortedEnds[index % 2 === 0 ? index + 1 : index - 1];
  });
  return ends;
}

function appendPath(ring: Position[], path: readonly Position[]): void {
  const [last, first] = [ring.at(-1), path[0]];
  const isContinued = last && first && isSamePosition(last, first);
  path.slice(isContinued ? 1 : 0).forEach((position) => ring.push(position));
}

/**
 * Returns the shells of a polygon that was cut along meridians. `arcs` are what remains of its rings
 * between them: each starts and ends on a meridian, and may run in either direction.
 */
export function joinArcs(arcs: readonly Position[][]): Position[][] {
  const usedArcs = new Set<readonly Position[]>();
  const rings: Position[][] = [];
  for (const firstEnd of listLinkedEnds(arcs)) {
    const ring: Position[] = [];
    let end: ArcEnd | undefined = firstEnd;
    while (end && !usedArcs.has(end.arc)) {
      usedArcs.add(end.arc);
      appendPath(ring, end.isStart ? end.arc : [...end.arc].reverse());
      end = end.opposite?.neighbor;
    }
    appendPath(ring, [firstEnd.position]);
    if (ring.length >= MIN_RING_LENGTH) rings.push(ring);
  }
  return rings;
}
