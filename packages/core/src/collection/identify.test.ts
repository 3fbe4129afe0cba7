import { createPoint, createRectangle } from '../../testing/factories.ts';
import { createLine, createPolygon } from '../../testing/shapes.ts';
import { createFeatures, createTestProject } from '../../testing/storage.ts';
import { identifyFeatures } from './identify.ts';

/** At this zoom one pixel is 0.001° on the equator. */
const ZOOM = Math.log2(360_000 / 512);

/** Stores the geometries in their layers, and returns those under a tap at `position`. */
async function identifyGeometries({ points = [], lines = [], polygons = [], position = [0, 0] }) {
  const { storage, pointLayer, lineLayer, polygonLayer } = await createTestProject();
  await createFeatures(storage, polygonLayer.id, polygons);
  await createFeatures(storage, lineLayer.id, lines);
  await createFeatures(storage, pointLayer.id, points);
  const features = await identifyFeatures(storage, {
    layerIds: [polygonLayer.id, lineLayer.id, pointLayer.id],
    position,
    camera: { center: position, zoom: ZOOM },
  });
  return features.map(({ geometry }) => geometry);
}

test('lists points before nearer lines, and lines before polygons', async () => {
  const geometries = await identifyGeometries({
    points: [createPoint(0.02, 0)],
    lines: [createLine('-1 0.01, 1 0.01')],
    polygons: [createRectangle([-1, -1, 1, 1])],
  });

  expect(geometries.map(({ type }) => type)).toEqual(['Point', 'LineString', 'Polygon']);
});

test('lists the nearest point first', async () => {
  const points = [createPoint(-0.015, 0), createPoint(0.005, 0)];

  expect(await identifyGeometries({ points })).toEqual([points[1], points[0]]);
});

test('lists the smaller of two nested polygons first', async () => {
  const polygons = [createRectangle([-2, -2, 2, 2]), createRectangle([-1, -1, 1, 1])];

  expect(await identifyGeometries({ polygons })).toEqual([polygons[1], polygons[0]]);
});

test('omits a line whose bounding box alone is under the tap', async () => {
  expect(await identifyGeometries({ lines: [createLine('-1 -1, 1 -1, 1 1')] })).toEqual([]);
});

test('omits a polygon when the tap is in its hole', async () => {
  const polygon = createPolygon('-2 -2, 2 -2, 2 2, -2 2', '-1 -1, 1 -1, 1 1, -1 1');

  expect(await identifyGeometries({ polygons: [polygon] })).toEqual([]);
});

test('finds a point across 180°', async () => {
  const points = [createPoint(-179.995, 0)];

  expect(await identifyGeometries({ points, position: [179.995, 0] })).toEqual(points);
});
