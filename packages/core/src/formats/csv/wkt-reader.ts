import { mapInSteps, type Steps } from '../../geo/steps.ts';
import { MALFORMED_GEOMETRY, UNSUPPORTED_GEOMETRY } from '../reading/geometry.ts';
import { assertWithinLimit } from '../reading/limits.ts';

const GEOJSON_TYPES = new Map(
  ['Point', 'LineString', 'Polygon', 'MultiPoint', 'MultiLineString', 'MultiPolygon'].map(
    (type) => [type.toUpperCase(), type],
  ),
);

const WKT_START =
  /^\s*(?:SRID=\d+;\s*)?((?:MULTI)?(?:POINT|LINESTRING|POLYGON|CURVE|SURFACE)|GEOMETRYCOLLECTION|CIRCULARSTRING|COMPOUNDCURVE|CURVEPOLYGON)\s*(?:(ZM|Z|M)\s*)?(?=\(|EMPTY)/i;

const TOKEN = /[()]|[^(),\s][^(),]*/g;
const TOKENS_PER_STEP = 1000;

export function isWkt(text: string): boolean {
  return WKT_START.test(text);
}

/** Returns the positions nested as the parentheses are, or null when those do not balance. */
function* parseNesting(body: string, ordinateCount: number): Steps<unknown[] | null> {
  const stack: unknown[][] = [[]];
  let tokenCount = 0;
  for (const { 0: token } of body.matchAll(TOKEN)) {
    if (tokenCount++ % TOKENS_PER_STEP === 0) yield;
    const members = stack.at(-1);
    if (members === undefined) return null;
    if (token === '(') {
      const child: unknown[] = [];
      members.push(child);
      assertWithinLimit('nestingDepth', stack.push(child));
    } else if (token === ')') {
      stack.pop();
    } else {
      members.push(token.trim().split(/\s+/, ordinateCount).map(Number));
    }
  }
  const [coordinates, ...rest] = stack.length === 1 ? (stack[0] ?? []) : [];
  return Array.isArray(coordinates) && rest.length === 0 ? coordinates : null;
}

/** Splits the members of a collection at the commas outside their parentheses. */
function* splitMembers(body: string): Steps<string[]> {
  const members: string[] = [];
  let depth = 0;
  let startIndex = 1;
  let markCount = 0;
  for (const { 0: mark, index } of body.matchAll(/[(),]/g)) {
    if (++markCount % TOKENS_PER_STEP === 0) yield;
    if (mark !== ',') depth += mark === '(' ? 1 : -1;
    assertWithinLimit('nestingDepth', depth);
    if (depth !== (mark === ',' ? 1 : 0)) continue;
    members.push(body.slice(startIndex, index));
    startIndex = index + 1;
  }
  return members;
}

/** Returns WKT as a GeoJSON geometry that is yet to be validated, or null when it is empty. */
export function* parseWkt(text: string): Steps<object | null> {
  if (text.trim() === '') return null;
  const [start, name = '', dimensions] = WKT_START.exec(text) ?? [];
  if (start === undefined) return MALFORMED_GEOMETRY;
  const body = text.slice(start.length);
  if (!body.startsWith('(')) return null;
  if (name.toUpperCase() === 'GEOMETRYCOLLECTION') {
    const geometries: unknown[] = [];
    for (const member of yield* splitMembers(body)) geometries.push(yield* parseWkt(member));
    return { type: 'GeometryCollection', geometries };
  }
  const type = GEOJSON_TYPES.get(name.toUpperCase());
  if (type === undefined) return UNSUPPORTED_GEOMETRY;
  const coordinates = yield* parseNesting(body, dimensions?.toUpperCase() === 'M' ? 2 : 3);
  if (coordinates === null) return MALFORMED_GEOMETRY;
  if (type === 'Point') return { type, coordinates: coordinates[0] };
  // The points of a MULTIPOINT come with or without parentheses of their own.
  if (type === 'MultiPoint')
    return { type, coordinates: yield* mapInSteps(coordinates, (point) => [point].flat(2)) };
  return { type, coordinates };
}
