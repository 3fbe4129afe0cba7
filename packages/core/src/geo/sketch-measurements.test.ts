import { parseMetricPath } from '../../testing/shapes.ts';
import { addVertex } from './sketch-edits.ts';
import { calculateSketchAreaM2, calculateSketchLengthInSteps } from './sketch-measurements.ts';
import { countVertices, createSketch } from './sketch.ts';
import { runSteps } from './steps.ts';

function measurePolygon(text) {
  const sketch = parseMetricPath(text).reduce(addVertex, createSketch('polygon'));
  return {
    vertexCount: countVertices(sketch),
    lengthM: runSteps(calculateSketchLengthInSteps(sketch)),
    areaM2: calculateSketchAreaM2(sketch),
  };
}

test('includes the closing edge in the perimeter', () => {
  expect(measurePolygon('0 0, 30 0, 30 40')).toEqual({
    vertexCount: 3,
    lengthM: expect.closeTo(120, 2),
    areaM2: expect.closeTo(600, -1),
  });
});

test('counts the only edge of an unfinished ring once', () => {
  expect(measurePolygon('0 0, 30 0')).toEqual({
    vertexCount: 2,
    lengthM: expect.closeTo(30, 2),
    areaM2: 0,
  });
});
