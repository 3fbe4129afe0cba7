import { offsetPosition } from '../../testing/shapes.ts';
import { measureGeometry, measureGeometryInSteps } from './geometry-columns.ts';
import { closeRing } from './planar.ts';
import { runSteps } from './steps.ts';

function createCircleRing(radiusM, vertexCount) {
  const vertices = Array.from({ length: vertexCount }, (_, index) => {
    const angleRad = (2 * Math.PI * index) / vertexCount;
    return offsetPosition([radiusM * Math.cos(angleRad), radiusM * Math.sin(angleRad)]);
  });
  return closeRing(vertices);
}

test('measures a polygon with a hole the same in steps as at once', () => {
  const coordinates = [createCircleRing(500, 2500), createCircleRing(100, 20)];
  const expected = measureGeometry({ type: 'Polygon', coordinates });

  expect(runSteps(measureGeometryInSteps({ type: 'Polygon', coordinates }))).toEqual({
    ...expected,
    length_m: expect.closeTo(expected.length_m, 6),
    area_m2: expect.closeTo(expected.area_m2, 3),
  });
});
