import { validateStyleMin } from '@maplibre/maplibre-gl-style-spec';
import { act, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import * as NativeMap from '../../../testing/native-map.tsx';
import { installGlyphs } from './glyphs.ts';
import { MapView } from './MapView.tsx';

jest.mock('@maplibre/maplibre-react-native', () =>
  jest.requireActual('../../../testing/native-map.tsx'),
);
jest.mock('./glyphs.ts', () => ({
  getGlyphsUrl: () => 'file:///glyphs/{fontstack}/{range}.pbf',
  installGlyphs: jest.fn(async () => {}),
}));

const CAMERA = { center: [4.6, 51.2], zoom: 15 };

function createGroup(id, ...layerIds) {
  return {
    id,
    source: { type: 'geojson', data: `{"id":"${id}"}` },
    layers: layerIds.map((layerId) => ({ id: layerId, type: 'circle', source: id })),
  };
}

const WORLD = createGroup('world', 'land', 'borders');
const POINTS = createGroup('points', 'halo', 'dot');
const BASE_MAP = {
  id: 'base',
  source: { type: 'mbtiles', path: '/my maps/a.mbtiles', minZoom: 12, maxZoom: 19, tileSize: 256 },
  layers: [{ id: 'raster', type: 'raster', source: 'base' }],
};

const getMapProps = () => NativeMap.Map.mock.lastCall[0];
const finishLoadingStyle = () => act(() => getMapProps().onDidFinishLoadingStyle());

async function renderMap(overrides = {}) {
  const props = {
    ref: createRef(),
    initialCamera: CAMERA,
    backgroundColor: '#ffffff',
    groups: [],
    isDoubleTapZoomEnabled: true,
    onCameraChange: jest.fn(),
    onPress: jest.fn(),
    onLongPress: jest.fn(),
    ...overrides,
  };
  await render(<MapView {...props} />);
  return { ...props, update: (changes) => screen.rerender(<MapView {...props} {...changes} />) };
}

async function renderLoadedMap(overrides) {
  const map = await renderMap(overrides);
  await finishLoadingStyle();
  return map;
}

beforeEach(() => jest.clearAllMocks());

describe('style', () => {
  test("passes MapLibre's validator", async () => {
    await renderMap();

    expect(validateStyleMin(getMapProps().mapStyle)).toEqual([]);
  });

  test('is not loaded before the glyphs are installed', async () => {
    installGlyphs.mockReturnValueOnce(new Promise(() => {}));

    await renderMap();

    expect(NativeMap.Map).not.toHaveBeenCalled();
  });

  test('is loaded although the glyphs failed to install', async () => {
    jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
    installGlyphs.mockRejectedValueOnce(new Error('ENOSPC'));

    await renderMap();

    expect(NativeMap.Map).toHaveBeenCalled();
  });

  test('is not reloaded for another background colour', async () => {
    const map = await renderLoadedMap();
    const { mapStyle } = getMapProps();

    await map.update({ backgroundColor: '#000000' });

    expect(getMapProps().mapStyle).toBe(mapStyle);
    expect(NativeMap.Layer.mock.lastCall[0].paint).toEqual({ 'background-color': '#000000' });
  });
});

describe('groups', () => {
  test('read an MBTiles file with explicit zooms and no tile template', async () => {
    await renderLoadedMap({ groups: [BASE_MAP] });

    expect(NativeMap.RasterSource.mock.lastCall[0]).toEqual({
      id: 'base',
      tiles: ['mbtiles:///my%20maps/a.mbtiles'],
      minzoom: 12,
      maxzoom: 19,
      tileSize: 256,
      children: expect.anything(),
    });
  });

  test.each([
    ['a group is added', [WORLD, POINTS], [WORLD, BASE_MAP, POINTS]],
    ['a group is removed', [WORLD, BASE_MAP, POINTS], [WORLD, POINTS]],
    ['a group is replaced', [WORLD, createGroup('old', 'x'), POINTS], [WORLD, BASE_MAP, POINTS]],
    ['a lower group has no layers', [POINTS], [WORLD, createGroup('empty'), BASE_MAP, POINTS]],
    ["a group's layers change", [WORLD, POINTS], [createGroup('world', 'sea', 'land'), POINTS]],
  ])('keep their order when %s', async (_change, initialGroups, groups) => {
    const map = await renderLoadedMap({ groups: initialGroups });

    await map.update({ groups });

    const expectedIds = groups.flatMap((group) => group.layers.map((layer) => layer.id));
    expect(NativeMap.layerIds).toEqual(['background', ...expectedIds]);
  });

  test('render again only when they change', async () => {
    const map = await renderLoadedMap({ groups: [WORLD, POINTS] });
    NativeMap.GeoJSONSource.mockClear();

    await map.update({ groups: [WORLD, { ...POINTS, source: { type: 'geojson', data: '{}' } }] });

    expect(NativeMap.GeoJSONSource.mock.calls.map(([{ id, data }]) => [id, data])).toEqual([
      ['points', '{}'],
    ]);
  });
});

describe('camera', () => {
  test('starts at initialCamera, with the longitude wrapped and no altitude', async () => {
    await renderMap({ initialCamera: { center: [181, -17, 40], zoom: 9 } });

    expect(NativeMap.Camera.mock.lastCall[0].initialViewState).toEqual({
      center: [-179, -17],
      zoom: 9,
    });
  });

  test('jumps for a duration of 0', async () => {
    const map = await renderLoadedMap();

    map.ref.current.moveCamera({ center: [5, 50], zoom: 3 }, 0);

    expect(NativeMap.nativeCamera.jumpTo).toHaveBeenCalledWith({ center: [5, 50], zoom: 3 });
  });

  test('eases for a duration in milliseconds', async () => {
    const map = await renderLoadedMap();

    map.ref.current.moveCamera({ center: [5, 50], zoom: 3 }, 400);

    expect(NativeMap.nativeCamera.easeTo.mock.lastCall[0]).toMatchObject({ duration: 400 });
  });

  test('defers a move until the style has loaded', async () => {
    const map = await renderMap();

    map.ref.current.moveCamera({ center: [5, 50], zoom: 3 }, 0);
    expect(NativeMap.nativeCamera.jumpTo).not.toHaveBeenCalled();
    await finishLoadingStyle();

    expect(NativeMap.nativeCamera.jumpTo).toHaveBeenCalledWith({ center: [5, 50], zoom: 3 });
  });

  test('reports a movement and its end', async () => {
    const map = await renderLoadedMap();

    getMapProps().onRegionIsChanging({ nativeEvent: { ...CAMERA, userInteraction: true } });
    getMapProps().onRegionDidChange({ nativeEvent: { ...CAMERA, userInteraction: false } });

    expect(map.onCameraChange.mock.calls).toEqual([
      [{ camera: CAMERA, isUserGesture: true, isSettled: false }],
      [{ camera: CAMERA, isUserGesture: false, isSettled: true }],
    ]);
  });

  test('does not report the default view before the style has loaded', async () => {
    const map = await renderMap();

    getMapProps().onRegionDidChange({ nativeEvent: { center: [0, 0], zoom: 0 } });

    expect(map.onCameraChange).not.toHaveBeenCalled();
  });
});

test('has no rotation, pitch or controls', async () => {
  await renderMap();

  expect(getMapProps()).toMatchObject({
    touchRotate: false,
    touchPitch: false,
    attribution: false,
    logo: false,
    compass: false,
  });
});

test('leaves double taps to an overlay', async () => {
  await renderMap({ isDoubleTapZoomEnabled: false });

  expect(getMapProps()).toMatchObject({
    doubleTapZoom: false,
    doubleTapHoldZoom: false,
  });
});

test.each(['onPress', 'onLongPress'])('reports the position of %s', async (eventName) => {
  const map = await renderLoadedMap();

  getMapProps()[eventName]({ nativeEvent: { lngLat: [4.6, 51.2], point: [10, 20] } });

  expect(map[eventName]).toHaveBeenCalledWith([4.6, 51.2]);
});
