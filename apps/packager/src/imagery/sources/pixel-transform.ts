/**
 * A projective transformation as the rows of a 3 × 3 matrix. It is affine, with a last row of
 * 0, 0, 1, for everything but a KML overlay that is placed by four corners.
 */
export type PixelTransform = [Row, Row, Row];
type Row = [number, number, number];
export type Point = [number, number];

export function applyTransform([first, second, third]: PixelTransform, [x, y]: Point): Point {
  const evaluateRow = (row: Row): number => row[0] * x + row[1] * y + row[2];
  const weight = evaluateRow(third);
  return [evaluateRow(first) / weight, evaluateRow(second) / weight];
}

/** Returns the adjugate, which is the inverse because a projective matrix has no fixed scale. */
export function invertTransform([[a, b, c], [d, e, f], [g, h, i]]: PixelTransform): PixelTransform {
  return [
    [e * i - f * h, c * h - b * i, b * f - c * e],
    [f * g - d * i, a * i - c * g, c * d - a * f],
    [d * h - e * g, b * g - a * h, a * e - b * d],
  ];
}

/** `columnStep` and `rowStep` are the changes in coordinates for one pixel right and one down. */
export function createAffineTransform(
  anchor: { pixel: Point; coordinates: Point },
  columnStep: Point,
  rowStep: Point,
): PixelTransform {
  const [column, row] = anchor.pixel;
  const createRow = (axis: 0 | 1): Row => [
    columnStep[axis],
    rowStep[axis],
    anchor.coordinates[axis] - column * columnStep[axis] - row * rowStep[axis],
  ];
  return [createRow(0), createRow(1), [0, 0, 1]];
}

/** `corners` run clockwise from the image's top left. The solution is Heckbert's (1989). */
export function createQuadTransform(
  [[x0, y0], [x1, y1], [x2, y2], [x3, y3]]: [Point, Point, Point, Point],
  width: number,
  height: number,
): PixelTransform {
  const skewX = x0 - x1 + x2 - x3;
  const skewY = y0 - y1 + y2 - y3;
  const determinant = (x1 - x2) * (y3 - y2) - (x3 - x2) * (y1 - y2);
  const g = (skewX * (y3 - y2) - (x3 - x2) * skewY) / determinant;
  const h = ((x1 - x2) * skewY - skewX * (y1 - y2)) / determinant;
  return [
    [(x1 - x0 + g * x1) / width, (x3 - x0 + h * x3) / height, x0],
    [(y1 - y0 + g * y1) / width, (y3 - y0 + h * y3) / height, y0],
    [g / width, h / height, 1],
  ];
}
