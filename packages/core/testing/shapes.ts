/** Turns "0 0, 4 0, 4 4" into positions. */
export function parsePath(text) {
  return text.split(',').map((position) => position.trim().split(' ').map(Number));
}

export function createLine(text) {
  return { type: 'LineString', coordinates: parsePath(text) };
}

/** Takes the shell and then the holes, and closes each. */
export function createPolygon(...ringTexts) {
  const coordinates = ringTexts.map(parsePath).map((ring) => [...ring, ring[0]]);
  return { type: 'Polygon', coordinates };
}

const METERS_PER_DEGREE = 111_195.08;

/** Returns the position at `[eastM, northM]` from `origin`, on the mean sphere. */
export function offsetPosition([eastM, northM], origin = [10, 47.5]) {
  const longitudeScale = METERS_PER_DEGREE * Math.cos((origin[1] * Math.PI) / 180);
  return [origin[0] + eastM / longitudeScale, origin[1] + northM / METERS_PER_DEGREE];
}

/** Like `parsePath`, with the text in metres east and north of `origin`. */
export function parseMetricPath(text, origin = undefined) {
  return parsePath(text).map((offset) => offsetPosition(offset, origin));
}

/** Matches an array of numbers to `digitCount` decimal places. */
export function matchNumbers(numbers, digitCount = 9) {
  return numbers.map((number) => expect.closeTo(number, digitCount));
}
