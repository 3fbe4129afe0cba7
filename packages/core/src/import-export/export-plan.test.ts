import { LINE } from '../../testing/datasets.ts';
import { attachFile, createLayerProject, selectProject } from '../../testing/exports.ts';
import {
  createFeatureContent,
  createField,
  createPoint,
  createRectangle,
} from '../../testing/factories.ts';
import { createFeatures, createTestProject } from '../../testing/storage.ts';
import { createRecording } from '../../testing/tracks.ts';
import { createFeature } from '../storage/features.ts';
import { planExport } from './export-plan.ts';

function planAll(project, format) {
  return planExport(project.storage, selectProject(project), format);
}

test('says that GPX skips polygons', async () => {
  const project = await createTestProject();
  await createFeatures(project.storage, project.pointLayer.id, [createPoint(), createPoint()]);
  await createFeatures(project.storage, project.lineLayer.id, [LINE]);
  await createFeatures(project.storage, project.polygonLayer.id, [createRectangle([0, 0, 1, 1])]);

  expect(await planAll(project, 'gpx')).toEqual({
    pointCount: 2,
    lineCount: 1,
    polygonCount: 0,
    trackCount: 0,
    markCount: 0,
    attachmentCount: 0,
    notices: [{ code: 'polygonsSkipped', count: 1 }],
  });
});

test.each(['geopackage', 'kmz'])('counts the attachments that go into %s', async (format) => {
  const project = await createLayerProject();
  await attachFile(project);

  expect(await planAll(project, format)).toMatchObject({ attachmentCount: 1, notices: [] });
});

test.each(['gpx', 'kml', 'shapefile', 'geojson', 'csv'])(
  'says that %s skips attachments',
  async (format) => {
    const project = await createLayerProject();
    await attachFile(project);

    expect(await planAll(project, format)).toMatchObject({
      attachmentCount: 0,
      notices: [{ code: 'attachmentsSkipped', count: 1 }],
    });
  },
);

test('says that KML skips the times of track points', async () => {
  expect(await planAll(await createRecording(2), 'kml')).toMatchObject({
    trackCount: 1,
    notices: [{ code: 'trackTimesSkipped', count: 1 }],
  });
});

test('lists the fields that a Shapefile renames', async () => {
  const project = await createLayerProject([
    createField(),
    createField({ id: 'date', label: 'Inspection date' }),
  ]);

  expect((await planAll(project, 'shapefile')).notices).toEqual([
    { code: 'fieldsRenamed', fields: [{ name: 'Inspection date', exportedName: 'Inspection' }] },
  ]);
});

test('lists the columns that exceed the 255 of a Shapefile', async () => {
  const fields = Array.from({ length: 250 }, (_, index) =>
    createField({ id: `f${index}`, label: `f${index}` }),
  );

  expect((await planAll(await createLayerProject(fields), 'shapefile')).notices).toEqual([
    { code: 'fieldsSkipped', fieldNames: ['updated_at'] },
  ]);
});

test('counts the values over 254 bytes that a Shapefile cuts', async () => {
  const project = await createLayerProject([createField()]);
  for (const name of ['"'.repeat(254), 'x'.repeat(255), 'я'.repeat(128)]) {
    await createFeature(
      project.storage,
      project.layerId,
      createFeatureContent({ attributes: { name } }),
    );
  }

  expect((await planAll(project, 'shapefile')).notices).toEqual([
    { code: 'valuesTruncated', count: 2, fieldNames: ['Name'] },
  ]);
});

test.each([
  [
    'some',
    [
      [1, 2, 30],
      [3, 4],
    ],
    [{ code: 'altitudesFilled' }],
  ],
  [
    'all',
    [
      [1, 2, 30],
      [3, 4, 40],
    ],
    [],
  ],
  [
    'none',
    [
      [1, 2],
      [3, 4],
    ],
    [],
  ],
])(
  'says whether a Shapefile fills altitudes when %s of the vertices have one',
  async (_, coordinates, expectedNotices) => {
    const project = await createTestProject();
    await createFeatures(project.storage, project.lineLayer.id, [
      { type: 'LineString', coordinates },
    ]);

    expect((await planAll(project, 'shapefile')).notices).toEqual(expectedNotices);
  },
);
