import { buildBoundsTreeInSteps, searchBoundsTree, type BoundsTree } from './bounds-tree.ts';
import { isInsideSections } from './nearest.ts';
import { calculatePathBounds } from './path-sections.ts';
import type { Steps } from './steps.ts';
import type { Bounds, Position } from './types.ts';

/** Finds the rings around a position without reading the others. Null when there is no ring. */
export type RingIndex<Item> = BoundsTree<{ item: Item; ring: Position[]; bounds: Bounds }> | null;

/** `getRing` must return a closed ring. */
export function* buildRingIndex<Item>(
  items: readonly Item[],
  getRing: (item: Item) => Position[],
): Steps<RingIndex<Item>> {
  if (items.length === 0) return null;
  const entries = [];
  for (const item of items) {
    const ring = getRing(item);
    entries.push({ item, ring, bounds: calculatePathBounds([ring]) });
    yield;
  }
  // The tree groups consecutive entries.
  entries.sort((first, second) => first.bounds[0] - second.bounds[0]);
  return yield* buildBoundsTreeInSteps(entries, ({ bounds }) => bounds);
}

/** A position on a ring gives either result. */
export function listItemsAround<Item>(index: RingIndex<Item>, position: Position): Item[] {
  if (index === null) return [];
  return searchBoundsTree(index, [position[0], position[1], position[0], position[1]])
    .filter(({ ring }) => isInsideSections(position, ring))
    .map(({ item }) => item);
}
