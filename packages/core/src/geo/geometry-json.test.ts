import { serializeGeometryInSteps } from './geometry-json.ts';
import { runSteps } from './steps.ts';

const PATH = Array.from({ length: 2500 }, (_, index) => [index / 100, -index / 300, index]);

test.each([
  { type: 'Point', coordinates: [1, 2] },
  { type: 'LineString', coordinates: PATH },
  { type: 'Polygon', coordinates: [PATH, PATH.slice(0, 4)] },
  { type: 'MultiPolygon', coordinates: [[PATH], [PATH.slice(0, 1000), PATH.slice(0, 4)]] },
])('serializes a $type as JSON.stringify does', (geometry) => {
  expect(runSteps(serializeGeometryInSteps(geometry))).toBe(JSON.stringify(geometry));
});
