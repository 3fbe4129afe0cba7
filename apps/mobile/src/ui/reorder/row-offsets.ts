/** A row that is being dragged. Distances are in layout pixels. */
export interface RowDrag {
  fromIndex: number;
  /** How far the row has moved from its place. Positive is down. */
  offsetY: number;
  /** Of every row in list order. They differ when long text wraps. */
  heights: readonly number[];
}

export function sumHeights(heights: readonly number[]): number {
  return heights.reduce((total, height) => total + height, 0);
}

/** The dragged row passes a neighbour once it covers half of it. */
export function findDropIndex({ fromIndex, offsetY, heights }: RowDrag): number {
  const step = offsetY < 0 ? -1 : 1;
  let remainingDistance = Math.abs(offsetY);
  let index = fromIndex;
  while (remainingDistance > (heights[index + step] ?? Infinity) / 2) {
    index += step;
    remainingDistance -= heights[index] ?? 0;
  }
  return index;
}

/** Returns how far the row at `index` moves to make way for the dragged row. */
export function getRowOffset(drag: RowDrag, index: number): number {
  const { fromIndex, heights } = drag;
  const dropIndex = findDropIndex(drag);
  const draggedHeight = heights[fromIndex] ?? 0;
  if (index > fromIndex && index <= dropIndex) return -draggedHeight;
  if (index < fromIndex && index >= dropIndex) return draggedHeight;
  return 0;
}

export function moveItem<Item>(items: readonly Item[], fromIndex: number, toIndex: number): Item[] {
  const movedItems = [...items];
  movedItems.splice(toIndex, 0, ...movedItems.splice(fromIndex, 1));
  return movedItems;
}

/** Sorts `items` in the order of `ids`. */
export function sortByIds<Item extends { id: string }>(
  items: readonly Item[],
  ids: readonly string[],
): Item[] {
  return [...items].sort((first, second) => ids.indexOf(first.id) - ids.indexOf(second.id));
}
