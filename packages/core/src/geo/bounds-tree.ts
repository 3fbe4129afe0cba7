import type { Bounds } from './types.ts';

/** A bounding volume hierarchy on the plane: longitudes are compared without wrapping. */
export type BoundsTree<Item> =
  | { bounds: Bounds; item: Item }
  | { bounds: Bounds; left: BoundsTree<Item>; right: BoundsTree<Item> };

function overlapsBounds(first: Bounds, second: Bounds): boolean {
  return (
    first[0] <= second[2] && first[2] >= second[0] && first[1] <= second[3] && first[3] >= second[1]
  );
}

/** Groups `items` in their given order, which suits a path: consecutive edges are neighbours. */
export function buildBoundsTree<Item>(
  items: readonly Item[],
  getBounds: (item: Item) => Bounds,
): BoundsTree<Item> {
  function buildNode(startIndex: number, endIndex: number): BoundsTree<Item> {
    const item = items[startIndex];
    if (item === undefined) throw new RangeError('items must not be empty');
    if (endIndex - startIndex === 1) return { bounds: getBounds(item), item };
    const middleIndex = Math.floor((startIndex + endIndex) / 2);
    const left = buildNode(startIndex, middleIndex);
    const right = buildNode(middleIndex, endIndex);
    const bounds: Bounds = [
      Math.min(left.bounds[0], right.bounds[0]),
      Math.min(left.bounds[1], right.bounds[1]),
      Math.max(left.bounds[2], right.bounds[2]),
      Math.max(left.bounds[3], right.bounds[3]),
    ];
    return { bounds, left, right };
  }
  return buildNode(0, items.length);
}

export function searchBoundsTree<Item>(tree: BoundsTree<Item>, bounds: Bounds): Item[] {
  if (!overlapsBounds(tree.bounds, bounds)) return [];
  if ('item' in tree) return [tree.item];
  return [...searchBoundsTree(tree.left, bounds), ...searchBoundsTree(tree.right, bounds)];
}

/**
 * Calls `checkPair` for each two items whose bounds overlap, the earlier item first, and returns
 * the first result that is not null.
 */
export function findInOverlappingPairs<Item, Result>(
  tree: BoundsTree<Item>,
  checkPair: (first: Item, second: Item) => Result | null,
): Result | null {
  function findBetween(first: BoundsTree<Item>, second: BoundsTree<Item>): Result | null {
    if (!overlapsBounds(first.bounds, second.bounds)) return null;
    if ('left' in first) {
      return findInChildren(first.left, second) ?? findInChildren(first.right, second);
    }
    return 'item' in second ? checkPair(first.item, second.item) : findInChildren(first, second);
  }
  function findInChildren(first: BoundsTree<Item>, second: BoundsTree<Item>): Result | null {
    if ('item' in second) return findBetween(first, second);
    return findBetween(first, second.left) ?? findBetween(first, second.right);
  }
  function findWithin(node: BoundsTree<Item>): Result | null {
    if ('item' in node) return null;
    return findWithin(node.left) ?? findWithin(node.right) ?? findBetween(node.left, node.right);
  }
  return findWithin(tree);
}
