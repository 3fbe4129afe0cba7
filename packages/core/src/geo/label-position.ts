import { calculateBounds, getBoundsCenter } from './bounds.ts';
import { getGeometryType, listPaths, listPolygons } from './geometry.ts';
import { calculatePathBounds, listPathSections } from './path-sections.ts';
import type { Geometry, Position } from './types.ts';

function findLargest<Item>(
  items: readonly Item[],
  getSize: (item: Item) => number,
): Item | undefined {
  if (items.length === 1) return items[0];
  let largest: { item: Item; size: number } | undefined;
  for (const item of items) {
    const size = getSize(item);
    if (largest === undefined || size > largest.size) largest = { item, size };
  }
  return largest?.item;
}

function getExtentDeg(path: Position[]): number {
  const [west, south, east, north] = calculatePathBounds([path]);
  return east - west + north - south;
}

/** Returns the longitudes at which `path` crosses `latitude`. */
function listCrossings(path: readonly Position[], latitude: number): number[] {
  const longitudes: number[] = [];
  let start: Position | undefined;
  for (const end of path) {
    if (start && start[1] > latitude !== end[1] > latitude) {
      const fraction = (latitude - start[1]) / (end[1] - start[1]);
      longitudes.push(start[0] + fraction * (end[0] - start[0]));
    }
    start = end;
  }
  return longitudes;
}

/** Returns the middle of the widest stretch of the polygon along its middle latitude. */
function findInteriorPosition(rings: readonly Position[][]): Position {
  const center = getBoundsCenter(calculatePathBounds(rings.slice(0, 1)));
  const latitude = center[1];
  const crossings = rings
    .flatMap(listPathSections)
    .filter(({ bounds }) => bounds[1] <= latitude && bounds[3] >= latitude)
    .flatMap(({ positions }) => listCrossings(positions, latitude))
    .sort((first, second) => first - second);
  // Each even crossing enters the polygon, and the next one leaves it.
  const spans = crossings.flatMap((west, index) =>
    index % 2 === 0 ? [{ west, east: crossings[index + 1] ?? west }] : [],
  );
  const span = findLargest(spans, ({ west, east }) => east - west);
  return span ? [(span.west + span.east) / 2, latitude] : center;
}

/** Returns one position on the geometry's largest part: inside a polygon, or halfway along a line. */
export function findLabelPosition(geometry: Geometry): Position {
  if (getGeometryType(geometry) === 'polygon') {
    const rings = findLargest(listPolygons(geometry), ([shell = []]) => getExtentDeg(shell));
    return findInteriorPosition(rings ?? []);
  }
  const path = findLargest(listPaths(geometry), getExtentDeg) ?? [];
  const middleIndex = Math.floor((path.length - 1) / 2);
  return getBoundsCenter(calculateBounds(path.slice(middleIndex, middleIndex + 2)));
}
