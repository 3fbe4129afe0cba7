import { countPathVertices, listPaths } from './geometry.ts';
import { STEP_EDGE_COUNT, type Steps } from './steps.ts';
import type { Geometry } from './types.ts';

/** Serializing 100,000 vertices takes 45 ms, and geometries are never changed in place. */
const jsonByGeometry = new WeakMap<Geometry, string>();

/** Records the text that `geometry` was parsed from, for `serializeGeometry`. */
export function setGeometryJson(geometry: Geometry, json: string): void {
  jsonByGeometry.set(geometry, json);
}

export function serializeGeometry(geometry: Geometry): string {
  return jsonByGeometry.get(geometry) ?? JSON.stringify(geometry);
}

/** `items` is a path, or an array of paths at any depth. */
function* serializeCoordinates(items: readonly unknown[]): Steps<string> {
  const [firstItem] = items;
  const isPath = Array.isArray(firstItem) && typeof firstItem[0] === 'number';
  const texts: string[] = [];
  if (isPath) {
    for (let index = 0; index < items.length; index += STEP_EDGE_COUNT) {
      texts.push(JSON.stringify(items.slice(index, index + STEP_EDGE_COUNT)).slice(1, -1));
      yield;
    }
  } else {
    for (const item of items) texts.push(yield* serializeCoordinates(item as unknown[]));
  }
  return `[${texts.join(',')}]`;
}

/** Afterwards `serializeGeometry` has the text of a large geometry at once. */
export function* serializeGeometryInSteps(geometry: Geometry): Steps<string> {
  const isSmall = countPathVertices(listPaths(geometry)) <= STEP_EDGE_COUNT;
  if (isSmall || jsonByGeometry.has(geometry)) return serializeGeometry(geometry);
  const coordinatesJson = yield* serializeCoordinates(geometry.coordinates);
  const json = `{"type":"${geometry.type}","coordinates":${coordinatesJson}}`;
  setGeometryJson(geometry, json);
  return json;
}
