import { writeFileSync } from 'node:fs';
import { createBaseMap } from '../../testing/factories.ts';
import { createTestPlatform } from '../../testing/platform.ts';
import { findMapPath, fitCameraToMap, isMapInView } from './map-view.ts';

const SIZE = { width: 390, height: 844 };

test('opens a map that has only detailed tiles at a zoom where they draw', () => {
  const map = createBaseMap({ minZoom: 18, maxZoom: 18 });

  expect(isMapInView(map, fitCameraToMap(map, { size: SIZE }), SIZE)).toBe(true);
});

test.each([
  ['over the map', { center: [10, 47.5], zoom: 15 }, true],
  ['beyond the highest zoom', { center: [10, 47.5], zoom: 22 }, true],
  ['beside the map', { center: [11, 47.5], zoom: 15 }, false],
  ['too far out for its tiles', { center: [10, 47.5], zoom: 10.4 }, false],
])('judges whether the map is in view %s', (_, camera, expected) => {
  expect(isMapInView(createBaseMap(), camera, SIZE)).toBe(expected);
});

test('finds no path for a missing file', async () => {
  expect(await findMapPath(createTestPlatform(), createBaseMap())).toBeNull();
});

test('finds no path for a truncated file', async () => {
  const platform = createTestPlatform();
  writeFileSync(`${platform.fileSystem.documentDirectory}/map.mbtiles`, 'SQLite');

  expect(await findMapPath(platform, createBaseMap({ filePath: 'map.mbtiles' }))).toBeNull();
});
