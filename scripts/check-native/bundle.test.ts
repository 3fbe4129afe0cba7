import { checkBundle, getSourcePaths } from './bundle.ts';

const APP_SOURCES = [
  '/apps/mobile/index.ts',
  '/apps/mobile/src/App.tsx',
  '/apps/mobile/src/adapters/location-task.ts',
  '/node_modules/@maplibre/maplibre-react-native/lib/module/index.js',
];

test('accepts the phone app', () => {
  expect(checkBundle('ios', APP_SOURCES)).toEqual([]);
});

test.each([
  ['preview', '/apps/preview/src/fake-location.ts'],
  ['test', '/packages/core/testing/factories.ts'],
  ['test', '/apps/mobile/src/App.test.tsx'],
  ['browser', '/node_modules/react-native-web/dist/index.js'],
  ['browser', '/node_modules/react-dom/index.js'],
  ['browser', '/node_modules/maplibre-gl/dist/maplibre-gl.mjs'],
  ['browser', '/node_modules/@sqlite.org/sqlite-wasm/index.mjs'],
  ['browser', '/apps/mobile/src/map/Map.web.tsx'],
  ['Node', '/packages/node-adapters/src/sqlite.ts'],
  ['Node', '\0node:fs'],
])('reports %s code in %j', (kind, sourcePath) => {
  expect(checkBundle('ios', [...APP_SOURCES, sourcePath])).toEqual([
    `ios bundle contains ${kind} code: ${sourcePath}`,
  ]);
});

test('reports a bundle without the entry point', () => {
  expect(checkBundle('android', APP_SOURCES.slice(1))).toEqual([
    'android bundle lacks apps/mobile/index.ts',
  ]);
});

test('lists the sources of every section of an index map', () => {
  const sections = [{ map: { sources: ['a.ts'] } }, { map: { sources: ['b.ts'] } }];

  expect(getSourcePaths({ sections })).toEqual(['a.ts', 'b.ts']);
});
