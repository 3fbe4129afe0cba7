import { existsSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { basename } from 'node:path';
import { unzipSync } from 'fflate';
import { LINE } from '../../testing/datasets.ts';
import { attachFile, createLayerProject, selectProject } from '../../testing/exports.ts';
import {
  createFeatureContent,
  createField,
  createPoint,
  createRectangle,
} from '../../testing/factories.ts';
import { readWithGdal } from '../../testing/gdal.ts';
import { createFeatures, createTestProject, queryRows } from '../../testing/storage.ts';
import {
  createRecording,
  createTrackPoint,
  importTrack,
  recordPoints,
} from '../../testing/tracks.ts';
import { getFailure } from '../model/errors.ts';
import { createFeature } from '../storage/features.ts';
import { openProjectDataset } from './export-dataset.ts';
import { removeOldExports } from './export-file.ts';
import { exportPoint } from './export-point.ts';
import { exportProject } from './export-project.ts';

const HOUR_MS = 60 * 60 * 1000;

function readExport({ path }) {
  return readWithGdal(path, readFileSync(path));
}

function exportAll(project, format) {
  return exportProject(project.storage, selectProject(project), format);
}

async function createMixedProject() {
  const project = await createTestProject();
  await createFeatures(project.storage, project.pointLayer.id, [createPoint()]);
  await createFeatures(project.storage, project.lineLayer.id, [LINE]);
  await createFeatures(project.storage, project.polygonLayer.id, [createRectangle([0, 0, 1, 1])]);
  return project;
}

test('returns a GPX with one waypoint and one route for a point, a line and a polygon', async () => {
  const result = await exportAll(await createMixedProject(), 'gpx');

  const { waypoints, routes } = await readExport(result);
  expect([waypoints.features.length, routes.features.length, result.featureCount]).toEqual([
    1, 1, 2,
  ]);
});

test('exports the geodesic area that is stored with a polygon', async () => {
  const { path } = await exportAll(await createMixedProject(), 'geojson');

  // GeographicLib gives 12,308,778,361 m² for the square degree north-east of 0°N 0°E.
  const { features } = JSON.parse(readFileSync(path, 'utf8'));
  const polygon = features.find(({ geometry }) => geometry.type === 'Polygon');
  expect(polygon.properties.area_ha).toBeCloseTo(1_230_877.836, 2);
});

test('describes the file for the share sheet', async () => {
  const { path, mime, sizeBytes } = await exportAll(
    await createTestProject({ name: '../Линия 4/5' }),
    'gpx',
  );

  expect([basename(path), mime, sizeBytes]).toEqual([
    'Линия 4 5.gpx',
    'application/gpx+xml',
    readFileSync(path).length,
  ]);
});

test('exports only the selected layers', async () => {
  const project = await createMixedProject();
  const selection = { ...selectProject(project), layerIds: [project.lineLayer.id] };

  const result = await exportProject(project.storage, selection, 'geopackage');

  expect(Object.keys(await readExport(result))).toEqual([project.lineLayer.name]);
});

test('exports every feature of a layer that spans several batches, except deleted ones', async () => {
  const project = await createLayerProject();
  const [deletedId, ...ids] = await createFeatures(
    project.storage,
    project.layerId,
    Array(1201).fill(createPoint()),
  );
  await queryRows(project.storage, 'UPDATE features SET deleted_at_ms = 1 WHERE id = ?', [
    deletedId,
  ]);

  const { Poles } = await readExport(await exportAll(project, 'geopackage'));

  expect(Poles.features.map(({ properties }) => properties.uuid)).toEqual(ids);
});

test('exports values under their labels, with the metadata', async () => {
  const choices = [{ id: 'choice-1', label: 'Wood' }];
  const project = await createLayerProject([
    createField({ id: 'material', label: 'Material', type: 'choice', choices }),
    createField({ id: 'height', label: 'Height', type: 'number' }),
    createField({ id: 'notes', label: 'Notes' }),
  ]);
  const attributes = { material: 'choice-1', height: 0 };
  await createFeature(
    project.storage,
    project.layerId,
    createFeatureContent({ attributes, accuracyM: 0.1 + 0.2, headingDeg: 90 }),
  );

  const { path } = await exportAll(project, 'geojson');

  expect(JSON.parse(readFileSync(path, 'utf8')).features[0].properties).toEqual({
    layer: 'Poles',
    Material: 'Wood',
    Height: 0,
    Notes: null,
    status: 'complete',
    accuracy_m: 0.1 + 0.2,
    heading_deg: 90,
    created_at: '2027-01-10T09:00:00.000Z',
    updated_at: '2027-01-10T09:00:00.000Z',
  });
});

test('declares a multi-part type only for the layer that needs it', async () => {
  const project = await createMixedProject();
  await createFeatures(project.storage, project.lineLayer.id, [
    { type: 'MultiLineString', coordinates: [LINE.coordinates] },
  ]);

  const layers = await readExport(await exportAll(project, 'geopackage'));

  expect(Object.values(layers).map(({ geometryType }) => geometryType)).toEqual([
    'Point',
    'MultiLineString',
    'Polygon',
  ]);
});

test('exports a stored track with its segments', async () => {
  const project = await createTestProject();
  const points = [0, 0, 1, 1].map((segment, longitude) =>
    createTrackPoint({ segment, longitude, latitude: 5 }),
  );
  await importTrack(project.storage, project.projectId, points);

  const { tracks } = await readExport(await exportAll(project, 'gpx'));

  expect(tracks.features[0].geometry.coordinates).toEqual([
    [
      [0, 5],
      [1, 5],
    ],
    [
      [2, 5],
      [3, 5],
    ],
  ]);
});

test('names the export of a single track after it', async () => {
  const project = await createRecording(2);

  const { path } = await exportProject(
    project.storage,
    { ...selectProject(project), layerIds: [] },
    'kml',
  );

  expect(basename(path)).toBe('Morning.kml');
});

test('leaves out the points that are recorded during the export', async () => {
  const project = await createRecording(3);
  const dataset = await openProjectDataset(project.storage, selectProject(project), 'shapefile');
  project.storage.clock.advance(60_000);
  await recordPoints(project.storage, 3, [10.002, 47.5]);

  const batches = await Array.fromAsync(dataset.tracks[0].readPoints());

  expect(batches.flat()).toHaveLength(3);
});

test('puts the stored file of an attachment into a KMZ', async () => {
  const project = await createLayerProject();
  await attachFile(project, Uint8Array.of(4, 5, 6));

  const { path } = await exportAll(project, 'kmz');

  expect(unzipSync(readFileSync(path))['files/1-Pole.jpg']).toEqual(Uint8Array.of(4, 5, 6));
});

test('fails rather than omit an attachment whose file is missing', async () => {
  const project = await createLayerProject();
  rmSync(await attachFile(project));

  await expect(exportAll(project, 'geopackage')).rejects.toMatchObject({
    failure: { code: 'attachmentMissing', name: 'Pole.jpg' },
  });
});

test.each([
  ['geopackage', 100],
  ['kmz', 200],
])('refuses to start a %s when the attachments cannot fit', async (format, requiredBytes) => {
  const project = await createLayerProject();
  await attachFile(project, new Uint8Array(100));
  project.storage.fileSystem.getFreeBytes = async () => 99;

  expect(await exportAll(project, format).catch(getFailure)).toEqual({
    code: 'insufficientSpace',
    requiredBytes,
    freeBytes: 99,
  });
});

test.each(['gpx', 'geopackage', 'shapefile'])(
  'leaves no %s file when the disk fills up',
  async (format) => {
    const project = await createMixedProject();
    project.platform.faults.isDiskFull = true;

    const failure = await exportAll(project, format).catch(getFailure);

    const entries = readdirSync(`${project.storage.fileSystem.cacheDirectory}/exports`);
    expect([failure, entries]).toEqual([{ code: 'storageFull' }, []]);
  },
);

test('removes an export only after an hour', async () => {
  const project = await createTestProject();
  const oldExport = await exportAll(project, 'gpx');
  project.storage.clock.advance(HOUR_MS - 1);
  const recentExport = await exportAll(project, 'gpx');
  project.storage.clock.advance(1);

  await removeOldExports(project.storage);

  expect([existsSync(oldExport.path), existsSync(recentExport.path)]).toEqual([false, true]);
});

test('exports one named point as a waypoint', async () => {
  const { storage } = await createTestProject();

  const { waypoints } = await readExport(await exportPoint(storage, 'Pole <17>', [10.5, -47]));

  expect(waypoints.features).toMatchObject([
    { geometry: createPoint(10.5, -47), properties: { name: 'Pole <17>' } },
  ]);
});
