import { readFileSync } from 'node:fs';
import {
  createFeatureWithPhoto,
  createFormProject,
  createPointFeature,
} from '../../testing/collection.ts';
import { createBaseMap, createFeatureContent, createPoint } from '../../testing/factories.ts';
import { readWithGdal } from '../../testing/gdal.ts';
import {
  createDevice,
  createTeam,
  mergeFile,
  openFile,
  readAttachmentTexts,
  readValue,
  readVisibleRows,
  runOnFile,
  sendFile,
  setValue,
} from '../../testing/merge.ts';
import { createTestProject } from '../../testing/storage.ts';
import { createRecording, getTrack, readPoints, recordPoints } from '../../testing/tracks.ts';
import { writeInputFile } from '../../testing/imports.ts';
import { createBookmark } from '../storage/bookmarks.ts';
import { getEntity, listEntities } from '../storage/entity-store.ts';
import { createFeature, setFeatureDeleted } from '../storage/features.ts';
import { saveField } from '../storage/fields.ts';
import { updateLayer } from '../storage/layer-edits.ts';
import { listLayers } from '../storage/layers.ts';
import { insertMap } from '../storage/maps.ts';
import { createMark } from '../storage/marks.ts';
import { setProjectMap } from '../storage/projects.ts';
import { updateSettings } from '../storage/settings.ts';
import { stopTrack } from '../tracking/track-recorder.ts';
import { inspectProjectFile } from './inspect-project-file.ts';
import { markProjectSent, sendProject } from './send-project.ts';

const STYLE = { color: '#F0413E', widthPx: 4 };
const LINE = {
  type: 'LineString',
  coordinates: [
    [10, 47],
    [10.1, 47.1],
  ],
};

async function transfer(storage, projectId, options) {
  const device = await createDevice();
  await mergeFile(device, await sendFile(storage, projectId, options));
  return device;
}

async function expectExactCopy(storage, projectId) {
  const device = await transfer(storage, projectId);
  expect(await readVisibleRows(device, projectId)).toEqual(
    await readVisibleRows(storage, projectId),
  );
}

function getProject(storage, projectId) {
  return getEntity(storage.store, 'projects', projectId);
}

describe('another device recreates exactly', () => {
  test('forms, features and their revisions', async () => {
    const { lead, projectId, poleId, condition } = await createTeam();
    await updateSettings(lead, { authorName: 'Crew B' });
    await setValue(lead, poleId, condition, condition.choices[1].id);

    await expectExactCopy(lead, projectId);
  });

  test('a Quick Point with its accuracy and heading', async () => {
    const { storage, projectId, layerId } = await createFormProject();
    const content = createFeatureContent({ isFormSaved: false, accuracyM: 3.5, headingDeg: 0 });
    await createFeature(storage, layerId, content);

    await expectExactCopy(storage, projectId);
  });

  test.each([
    ['a point beyond 180°', 'pointLayer', createPoint(181.5, 10)],
    [
      'a line with only some altitudes',
      'lineLayer',
      {
        ...LINE,
        coordinates: [
          [10, 47, 500],
          [11, 47],
        ],
      },
    ],
    [
      'a multi-line with one part',
      'lineLayer',
      { type: 'MultiLineString', coordinates: [LINE.coordinates] },
    ],
  ])('%s', async (_, layerName, geometry) => {
    const { storage, projectId, [layerName]: layer } = await createTestProject();
    await createFeature(storage, layer.id, createFeatureContent({ geometry }));

    await expectExactCopy(storage, projectId);
  });

  test('text with quotes, a NUL and a line break', async () => {
    const { storage, projectId, layerId, fields } = await createFormProject();
    await createPointFeature(storage, layerId, { [fields[0].id]: `"';--\u0000\n🌲` });

    await expectExactCopy(storage, projectId);
  });

  test('a layer that has the name of one of the extra tables', async () => {
    const { storage, projectId, layerId } = await createFormProject();
    await updateLayer(storage, layerId, { name: 'offline_mapper_rows' });

    await expectExactCopy(storage, projectId);
  });

  test('marks and bookmarks', async () => {
    const { storage, projectId } = await createTestProject();
    await createMark(storage, projectId, {
      kind: 'text',
      text: 'Gate',
      geometry: createPoint(),
      ...STYLE,
    });
    await createMark(storage, projectId, { kind: 'arrow', text: null, geometry: LINE, ...STYLE });
    await createMark(storage, projectId, {
      kind: 'freehand',
      text: null,
      geometry: LINE,
      ...STYLE,
    });
    await createBookmark(storage, projectId, {
      name: 'Yard',
      bounds: [10, 47, 11, 48],
      zoom: 14.5,
    });

    await expectExactCopy(storage, projectId);
  });

  test("a track's totals", async () => {
    const { storage, projectId } = await createRecording(300);
    await stopTrack(storage);

    await expectExactCopy(storage, projectId);
  });

  test("a track's points", async () => {
    const { storage, projectId, trackId } = await createRecording(300);
    await stopTrack(storage);

    const device = await transfer(storage, projectId);

    expect(await readPoints(device, trackId)).toEqual(await readPoints(storage, trackId));
  });

  test('the bytes of an attachment', async () => {
    const { storage, projectId, layerId } = await createFormProject();
    const featureId = await createFeatureWithPhoto(storage, layerId);

    expect(await readAttachmentTexts(await transfer(storage, projectId), featureId)).toEqual([
      'abc',
    ]);
  });
});

test('GDAL reads the layers of a project file', async () => {
  const { firstFile } = await createTeam();

  const layers = await readWithGdal('project.gpkg', readFileSync(firstFile));

  expect(layers.Poles.features[0].properties).toMatchObject({ Name: 'Pole 17', Height: 10 });
});

test('a deleted feature travels without its content', async () => {
  const { lead, projectId, poleId } = await createTeam();
  await setFeatureDeleted(lead, poleId, true);

  const content = readFileSync(await sendFile(lead, projectId), 'latin1');

  expect(content).toContain(poleId);
  expect(content).not.toContain('Pole 17');
});

test('a value is in the file once, so that removing it there removes it', async () => {
  const { firstFile } = await createTeam();

  expect(readFileSync(firstFile, 'latin1').match(/Pole 17/g)).toHaveLength(1);
});

test('a track that is still recording arrives saved, and grows with the next file', async () => {
  const { storage, projectId, trackId } = await createRecording(5);
  const device = await transfer(storage, projectId);
  storage.clock.advance(3000);
  await recordPoints(storage, 5, [10.001, 47.5]);

  await mergeFile(device, await sendFile(storage, projectId));

  const { pointCount } = getTrack(storage, trackId);
  expect(pointCount).toBeGreaterThan(5);
  expect(getTrack(device, trackId)).toMatchObject({ status: 'saved', pointCount });
});

test('sending fails when the project is edited meanwhile', async () => {
  const { lead, projectId, poleId, height } = await createTeam();
  let edit;

  const sending = sendProject(lead, projectId, {
    onProgress: () => (edit ??= setValue(lead, poleId, height, 11)),
  });

  await expect(sending).rejects.toMatchObject({ failure: { code: 'projectChanged' } });
});

test('a separate copy leaves the original as it is', async () => {
  const { lead, projectId, firstFile } = await createTeam();
  const expected = await readVisibleRows(lead, projectId);

  await mergeFile(lead, firstFile, { isCopy: true });

  expect(await readVisibleRows(lead, projectId)).toEqual(expected);
});

test('a separate copy has the features under another name', async () => {
  const { lead, firstFile } = await createTeam();

  const { review } = await mergeFile(lead, firstFile, { isCopy: true });

  expect(getProject(lead, review.projectId).name).toBe('Line 4 (copy)');
  expect(listLayers(lead, review.projectId)[0].statistics.featureCount).toBe(1);
});

describe('the base map', () => {
  async function sendWithMap() {
    const { storage, projectId } = await createFormProject();
    await insertMap(storage, createBaseMap());
    await setProjectMap(storage, projectId, 'map-1');
    return { projectId, path: await sendFile(storage, projectId), device: await createDevice() };
  }

  test('is connected when the catalog has it', async () => {
    const { projectId, path, device } = await sendWithMap();
    await insertMap(device, createBaseMap({ id: 'own-copy' }));

    await mergeFile(device, path);

    expect(getProject(device, projectId).mapId).toBe('own-copy');
  });

  test('is named while the catalog lacks it', async () => {
    const { projectId, path, device } = await sendWithMap();

    await mergeFile(device, path);

    expect(getProject(device, projectId)).toMatchObject({
      mapId: null,
      missingMapName: 'Orthophoto',
    });
  });

  test('is connected when it is imported later', async () => {
    const { projectId, path, device } = await sendWithMap();
    await mergeFile(device, path);

    await insertMap(device, createBaseMap({ id: 'own-copy' }));

    expect(getProject(device, projectId)).toMatchObject({
      mapId: 'own-copy',
      missingMapName: null,
    });
  });
});

describe('a template', () => {
  test('has the forms and no features', async () => {
    const { lead, projectId } = await createTeam();

    const [layer] = listLayers(await transfer(lead, projectId, { isTemplate: true }), projectId);

    expect(layer.fields).toEqual(listLayers(lead, projectId)[0].fields);
    expect(layer.statistics.featureCount).toBe(0);
  });

  test('lets work that started from it merge back', async () => {
    const { lead, projectId, layerId, name } = await createTeam();
    const device = await transfer(lead, projectId, { isTemplate: true });
    await createPointFeature(device, layerId, { [name.id]: 'Pole 18' });

    await mergeFile(lead, await sendFile(device, projectId));

    expect(listLayers(lead, projectId)[0].statistics.featureCount).toBe(2);
  });

  test('does not claim the features that it left out', async () => {
    const { lead, projectId, poleId, name } = await createTeam();
    const device = await transfer(lead, projectId, { isTemplate: true });

    await mergeFile(device, await sendFile(lead, projectId));

    expect(await readValue(device, poleId, name)).toBe('Pole 17');
  });

  test('lets a colleague rename a field without a conflict', async () => {
    const { lead, projectId, layerId, height } = await createTeam();
    await saveField(lead, layerId, { ...height, label: 'Height, m' });
    const device = await transfer(lead, projectId, { isTemplate: true });
    await saveField(device, layerId, { ...height, label: 'Height (m)' });

    await mergeFile(lead, await sendFile(device, projectId));

    expect(listLayers(lead, projectId)[0].fields[1].label).toBe('Height (m)');
  });
});

test('a project counts its changes since it was sent', async () => {
  const { lead, projectId, poleId, height } = await createTeam();
  await markProjectSent(lead, await sendProject(lead, projectId));

  await setValue(lead, poleId, height, 11);

  expect(getProject(lead, projectId)).toMatchObject({
    sentAtMs: lead.clock.now(),
    unsentChangeCount: 1,
  });
});

test('a template does not count as a backup', async () => {
  const { lead, projectId } = await createTeam();

  await markProjectSent(lead, await sendProject(lead, projectId, { isTemplate: true }));

  expect(getProject(lead, projectId).sentAtMs).toBeNull();
});

test('a file that is no project file has no summary', async () => {
  const device = await createDevice();

  expect(
    await inspectProjectFile(device, await openFile(device, writeInputFile('a,b'))),
  ).toBeNull();
});

test('a file from a newer version is refused', async () => {
  const { lead, firstFile } = await createTeam();
  runOnFile(firstFile, 'UPDATE offline_mapper_manifest SET format_version = 2');

  await expect(mergeFile(lead, firstFile)).rejects.toMatchObject({
    failure: { code: 'projectFileTooNew' },
  });
});

test.each([
  'UPDATE offline_mapper_manifest SET manifest = substr(manifest, 1, 50)',
  `UPDATE offline_mapper_rows SET field_revisions = '{"geometry": 5}'`,
  `UPDATE offline_mapper_rows SET extra_values = json_set(extra_values, '$.color', 'red')`,
  `UPDATE offline_mapper_rows SET extra_values = '{"geometry": {"type": "Point"}}' WHERE kind = 'features'`,
  'DROP TABLE offline_mapper_deletions',
])('a file is refused, and leaves no project, after: %s', async (statement) => {
  const { firstFile } = await createTeam();
  runOnFile(firstFile, statement);
  const device = await createDevice();

  await expect(mergeFile(device, firstFile)).rejects.toMatchObject({
    failure: { code: 'corruptFile' },
  });

  expect(listEntities(device.store, 'projects')).toEqual([]);
});
