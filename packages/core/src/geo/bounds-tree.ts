import type { Steps } from './steps.ts';
import type { Bounds } from './types.ts';

/** A bounding volume hierarchy on the plane: longitudes are compared without wrapping. */
export type BoundsTree<Item> = { bounds: Bounds; itemCount: number } & (
  { item: Item } | { left: BoundsTree<Item>; right: BoundsTree<Item> }
);

/** One step indexes a block of this many items, or compares two blocks. */
const BLOCK_ITEM_COUNT = 64;

function overlapsBounds(first: Bounds, second: Bounds): boolean {
  return (
    first[0] <= second[2] && first[2] >= second[0] && first[1] <= second[3] && first[3] >= second[1]
  );
}

function joinTrees<Item>(left: BoundsTree<Item>, right: BoundsTree<Item>): BoundsTree<Item> {
  const bounds: Bounds = [
    Math.min(left.bounds[0], right.bounds[0]),
    Math.min(left.bounds[1], right.bounds[1]),
    Math.max(left.bounds[2], right.bounds[2]),
    Math.max(left.bounds[3], right.bounds[3]),
  ];
  return { bounds, itemCount: left.itemCount + right.itemCount, left, right };
}

/** Groups `items` in their given order, which suits a path: consecutive edges are neighbours. */
export function buildBoundsTree<Item>(
  items: readonly Item[],
  getBounds: (item: Item) => Bounds,
): BoundsTree<Item> {
  function buildNode(startIndex: number, endIndex: number): BoundsTree<Item> {
    const item = items[startIndex];
    if (item === undefined) throw new RangeError('items must not be empty');
    if (endIndex - startIndex === 1) return { bounds: getBounds(item), itemCount: 1, item };
    const middleIndex = Math.floor((startIndex + endIndex) / 2);
    return joinTrees(buildNode(startIndex, middleIndex), buildNode(middleIndex, endIndex));
  }
  return buildNode(0, items.length);
}

export function* buildBoundsTreeInSteps<Item>(
  items: readonly Item[],
  getBounds: (item: Item) => Bounds,
): Steps<BoundsTree<Item>> {
  yield;
  if (items.length <= BLOCK_ITEM_COUNT) return buildBoundsTree(items, getBounds);
  const middleIndex = Math.floor(items.length / 2);
  return joinTrees(
    yield* buildBoundsTreeInSteps(items.slice(0, middleIndex), getBounds),
    yield* buildBoundsTreeInSteps(items.slice(middleIndex), getBounds),
  );
}

export function searchBoundsTree<Item>(tree: BoundsTree<Item>, bounds: Bounds): Item[] {
  const items: Item[] = [];
  function visitNode(node: BoundsTree<Item>): void {
    if (!overlapsBounds(node.bounds, bounds)) return;
    if ('item' in node) {
      items.push(node.item);
    } else {
      visitNode(node.left);
      visitNode(node.right);
    }
  }
  visitNode(tree);
  return items;
}

function listBlocks<Item>(tree: BoundsTree<Item>): BoundsTree<Item>[] {
  if ('item' in tree || tree.itemCount <= BLOCK_ITEM_COUNT) return [tree];
  return listBlocks(tree.left).concat(listBlocks(tree.right));
}

/**
 * Calls `checkPair` for each two items whose bounds overlap, the earlier item first, and returns
 * the first result that is not null.
 */
export function* findInOverlappingPairs<Item, Result>(
  tree: BoundsTree<Item>,
  checkPair: (first: Item, second: Item) => Result | null,
): Steps<Result | null> {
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

  const blocks = listBlocks(tree).map((node, index) => ({ node, index }));
  const blockTree = buildBoundsTree(blocks, ({ node }) => node.bounds);
  for (const { node, index } of blocks) {
    for (const other of searchBoundsTree(blockTree, node.bounds)) {
      if (other.index < index) continue;
      const result = other.index === index ? findWithin(node) : findBetween(node, other.node);
      if (result !== null) return result;
      yield;
    }
  }
  return null;
}
