import {
  createFeatureWithPhoto,
  createFormProject,
  createPointFeature,
} from '../../testing/collection.ts';
import { createBaseMap, createFeatureContent, createPoint } from '../../testing/factories.ts';
import {
  createDevice,
  createTeam,
  getProject,
  mergeFile,
  readAttachmentTexts,
  readVisibleRows,
  sendFile,
  setValue,
  transferProject,
} from '../../testing/merge.ts';
import { createTestProject } from '../../testing/storage.ts';
import { createRecording, readPoints } from '../../testing/tracks.ts';
import { createBookmark } from '../storage/bookmarks.ts';
import { createFeature } from '../storage/features.ts';
import { updateLayer } from '../storage/layer-edits.ts';
import { listLayers } from '../storage/layers.ts';
import { insertMap } from '../storage/maps.ts';
import { createMark } from '../storage/marks.ts';
import { setProjectMap } from '../storage/projects.ts';
import { updateSettings } from '../storage/settings.ts';
import { stopTrack } from '../tracking/track-recorder.ts';

const STYLE = { color: '#F0413E', widthPx: 4 };
const LINE = {
  type: 'LineString',
  coordinates: [
    [10, 47],
    [10.1, 47.1],
  ],
};

async function expectExactCopy(storage, projectId) {
  const device = await transferProject(storage, projectId);
  expect(await readVisibleRows(device, projectId)).toEqual(
    await readVisibleRows(storage, projectId),
  );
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

    const device = await transferProject(storage, projectId);

    expect(await readPoints(device, trackId)).toEqual(await readPoints(storage, trackId));
  });

  test('the bytes of an attachment', async () => {
    const { storage, projectId, layerId } = await createFormProject();
    const featureId = await createFeatureWithPhoto(storage, layerId);

    expect(await readAttachmentTexts(await transferProject(storage, projectId), featureId)).toEqual(
      ['abc'],
    );
  });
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
