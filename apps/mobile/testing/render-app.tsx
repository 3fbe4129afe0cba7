import { validateStyleMin } from '@maplibre/maplibre-gl-style-spec';
import { listLayers } from '@offline-mapper/core/storage/layers.ts';
import { createProject } from '@offline-mapper/core/storage/projects.ts';
import { createTestPlatform } from '@offline-mapper/core/testing/platform.ts';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { App } from '../src/App.tsx';
import { createFakeServices } from './fake-services.tsx';

const SAFE_AREA = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, right: 0, bottom: 34, left: 0 },
};

/** A phone with real SQLite and files, on which the app has not been launched yet. */
export function createPhone(platform = createTestPlatform()) {
  return { platform, ...createFakeServices(platform) };
}

export async function launchApp({ services }) {
  await render(
    <SafeAreaProvider initialMetrics={SAFE_AREA}>
      <App services={services} />
    </SafeAreaProvider>,
  );
  await screen.findAllByRole('heading');
}

/** Presses each button in turn, waiting for it to appear. */
export async function press(...names) {
  for (const name of names) await fireEvent.press(await screen.findByRole('button', { name }));
}

export async function typeText(label, text) {
  await fireEvent.changeText(await screen.findByLabelText(label), text);
}

/** Stores a project named "Survey". `overrides` are those of `createProject`. */
export async function createPhoneWithProject(overrides = {}) {
  const phone = createPhone();
  const storage = await phone.services.getStorage();
  const projectId = await createProject(storage, {
    name: 'Survey',
    description: '',
    mapId: null,
    ...overrides,
  });
  return { ...phone, storage, projectId, layers: listLayers(storage, projectId) };
}

/** Launches the app and opens the map of the project named "Survey". */
export async function openProject(phone) {
  await launchApp(phone);
  await press(/^All projects/, /^Survey/);
  await screen.findByRole('button', { name: 'Project menu' });
}

export function emitFix({ device }, overrides = {}) {
  return act(() => device.emitFix(overrides));
}

export function getMapProps() {
  return screen.getByTestId('map-view', { includeHiddenElements: true }).props.mapProps;
}

export function pressMap(position) {
  return act(async () => getMapProps().onPress(position));
}

export function longPressMap(position) {
  return act(async () => getMapProps().onLongPress(position));
}

export function panMap(camera) {
  return act(async () =>
    getMapProps().onCameraChange({ camera, isUserGesture: true, isSettled: true }),
  );
}

/** Returns the GeoJSON features that the map has in a group. */
export function getMapFeatures(groupId) {
  const group = getMapProps().groups.find(({ id }) => id === groupId);
  return group ? JSON.parse(group.source.data).features : [];
}

/** Returns the messages of MapLibre's validator for the style that the map is drawing. */
export function validateMapStyle() {
  const { groups } = getMapProps();
  const toSource = (source) =>
    source.type === 'geojson'
      ? { type: 'geojson', data: JSON.parse(source.data) }
      : { type: 'raster', tiles: [`mbtiles://${source.path}`] };
  const errors = validateStyleMin({
    version: 8,
    glyphs: 'file:///glyphs/{fontstack}/{range}.pbf',
    sources: Object.fromEntries(groups.map(({ id, source }) => [id, toSource(source)])),
    layers: groups.flatMap(({ layers }) => layers),
  });
  return errors.map(({ message }) => message);
}
