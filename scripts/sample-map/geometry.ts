/** Metres east (`x`) and south (`y`) of the sheet's centre, which are also the SVG axes. */
export interface Point {
  x: number;
  y: number;
}

/** A point on a line, with the line's direction there. */
export interface Station extends Point {
  angleRad: number;
}

export type Path = Point[];

const SPLINE_STEP_M = 8;

export function measureDistanceM(from: Point, to: Point): number {
  return Math.sqrt((to.x - from.x) ** 2 + (to.y - from.y) ** 2);
}

/** Returns the distance to the nearest of `vertices`, so lines must be densely sampled. */
export function measureClearanceM(point: Point, vertices: Point[]): number {
  return vertices.reduce(
    (minimumM, vertex) => Math.min(minimumM, measureDistanceM(point, vertex)),
    Infinity,
  );
}

/** Moves `alongM` in the station's direction and `acrossM` to its right. */
export function offsetStation(station: Station, alongM: number, acrossM: number): Station {
  const { x, y, angleRad } = station;
  return {
    x: x + alongM * Math.cos(angleRad) - acrossM * Math.sin(angleRad),
    y: y + alongM * Math.sin(angleRad) + acrossM * Math.cos(angleRad),
    angleRad,
  };
}

export function createRectangle(center: Station, lengthM: number, widthM: number): Path {
  return [
    offsetStation(center, -lengthM / 2, -widthM / 2),
    offsetStation(center, lengthM / 2, -widthM / 2),
    offsetStation(center, lengthM / 2, widthM / 2),
    offsetStation(center, -lengthM / 2, widthM / 2),
  ];
}

export function closeRing(ring: Path): Path {
  return [...ring, ...ring.slice(0, 1)];
}

/** Returns a station every `spacingM` along `path`, the first at its start. */
export function sampleStations(path: Path, spacingM: number): Station[] {
  const stations: Station[] = [];
  let alongM = 0;
  path.forEach((start, index) => {
    const end = path[index + 1] ?? start;
    const lengthM = measureDistanceM(start, end);
    const angleRad = Math.atan2(end.y - start.y, end.x - start.x);
    for (; alongM < lengthM; alongM += spacingM) {
      stations.push(offsetStation({ ...start, angleRad }, alongM, 0));
    }
    alongM -= lengthM;
  });
  return stations;
}

/** Displaces the inner vertices sideways by up to 12 m. */
export function addMeanders(path: Path): Path {
  const stations = sampleStations(path, SPLINE_STEP_M);
  const meanders = stations.map((station, index) => {
    const taper = Math.min(1, index / 8, (stations.length - 1 - index) / 8);
    const acrossM = 8 * Math.sin(index / 3.7) + 4 * Math.sin(index / 1.6 + Math.sin(index / 5));
    return offsetStation(station, 0, taper * acrossM);
  });
  return [...meanders, ...path.slice(-1)];
}

/** Reads points in the syntax of SVG's `points` attribute, such as `0,0 10,-5`. */
export function parsePoints(text: string): Path {
  return text
    .trim()
    .split(/\s+/)
    .map((pair) => {
      const [x = NaN, y = NaN] = pair.split(',').map(Number);
      return { x, y };
    });
}

/** Samples the Catmull-Rom spline through the points that `text` lists. */
export function createSpline(text: string): Path {
  const controlPoints = parsePoints(text);
  return controlPoints.flatMap((start, index) => {
    const end = controlPoints[index + 1];
    if (!end) return [start];
    const previous = controlPoints[index - 1] ?? start;
    const next = controlPoints[index + 2] ?? end;
    const stepCount = Math.ceil(measureDistanceM(start, end) / SPLINE_STEP_M);
    return Array.from({ length: stepCount }, (_, step) => ({
      x: interpolateCubic([previous.x, start.x, end.x, next.x], step / stepCount),
      y: interpolateCubic([previous.y, start.y, end.y, next.y], step / stepCount),
    }));
  });
}

/** Interpolates between `b` (at `t` = 0) and `c` (at `t` = 1). */
function interpolateCubic([a, b, c, d]: [number, number, number, number], t: number): number {
  return b + (t / 2) * (c - a + t * (2 * a - 5 * b + 4 * c - d + t * (3 * (b - c) + d - a)));
}
