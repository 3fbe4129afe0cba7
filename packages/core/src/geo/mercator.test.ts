import { matchNumbers } from '../../testing/shapes.ts';
import {
  fitCamera,
  getMetersPerPixel,
  getVisibleBounds,
  projectToScreen,
  projectToWorld,
  unprojectFromScreen,
} from './mercator.ts';

const size = { width: 400, height: 800 };

test('projects as GDAL does to EPSG:3857', () => {
  const worldWidthM = 2 * Math.PI * 6_378_137;

  const { x, y } = projectToWorld([10, 47.5]);

  expect([(x - 0.5) * worldWidthM, (0.5 - y) * worldWidthM]).toEqual(
    matchNumbers([1_113_194.907933, 6_024_072.119374], 4),
  );
});

test('clamps a pole to the edge of the world', () => {
  expect(projectToWorld([0, 90]).y).toBeCloseTo(0, 9);
});

test('unprojecting reverses projecting', () => {
  const camera = { center: [10, 47.5], zoom: 17.3 };
  const point = projectToScreen([10.001, 47.499], camera, size);

  expect(unprojectFromScreen(point, camera, size)).toEqual(matchNumbers([10.001, 47.499]));
});

test('projects a position beyond 180° beside the camera', () => {
  expect(projectToScreen([-135, 0], { center: [180, 0], zoom: 0 }, size)).toEqual({
    x: 264,
    y: 400,
  });
});

test('visible bounds continue past 180°', () => {
  const [west, , east] = getVisibleBounds(
    { center: [180, 0], zoom: 2 },
    { width: 512, height: 512 },
  );

  expect([west, east]).toEqual([135, 225]);
});

test('the resolution at 60° is half of the 78,271.517 m at the equator', () => {
  expect(getMetersPerPixel({ center: [0, 60], zoom: 0 })).toBeCloseTo(39_135.758, 2);
});

test('fits bounds between the paddings', () => {
  const padding = { top: 0, right: 20, bottom: 300, left: 60 };

  const camera = fitCamera([179, -0.1, 181, 0.1], { size, maxZoom: 20, padding });

  expect([179, 181].map((longitude) => projectToScreen([longitude, 0], camera, size))).toEqual([
    { x: expect.closeTo(60), y: expect.closeTo(250) },
    { x: expect.closeTo(380), y: expect.closeTo(250) },
  ]);
});

test('fits a single point at the maximum zoom', () => {
  expect(fitCamera([10, 47, 10, 47], { size, maxZoom: 18 })).toEqual({
    center: matchNumbers([10, 47]),
    zoom: 18,
  });
});
