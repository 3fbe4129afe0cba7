import { cpSync } from 'node:fs';
import { resolve } from 'node:path';
import { readFeature } from '../testing/collection.ts';
import { createPoint } from '../testing/factories.ts';
import { createExternalFile } from '../testing/mbtiles.ts';
import { createDevice, mergeFile, readAttachmentTexts, reviewFile } from '../testing/merge.ts';
import { createTestPlatform } from '../testing/platform.ts';
import { PASSWORD } from '../testing/protected-map.ts';
import { queryRows } from '../testing/storage.ts';
import { readPoints } from '../testing/tracks.ts';
import { importMap } from './map-catalog/import-map.ts';
import { unlockMap } from './map-catalog/unlock-map.ts';
import { getValueText } from './model/field.ts';
import { openPackagedLayers } from './packaged-layers/open-packaged-layers.ts';
import { runLaunchCleanup } from './recovery/launch-cleanup.ts';
import { searchProject } from './search/search-project.ts';
import { listBookmarks } from './storage/bookmarks.ts';
import { listEntities } from './storage/entity-store.ts';
import { listLayers } from './storage/layers.ts';
import { getMap } from './storage/maps.ts';
import { listMarks } from './storage/marks.ts';
import { createProject } from './storage/projects.ts';
import { getSettings } from './storage/settings.ts';
import { openStorage } from './storage/storage.ts';
import { listTracks } from './storage/tracks.ts';

/* Every later version must pass these tests with the files as they are. */

const DIRECTORY = resolve('packages/core/testing/format-1');
const PROJECT_FILE_PATH = `${DIRECTORY}/project.gpkg`;

async function openDatabase() {
  const platform = createTestPlatform();
  cpSync(`${DIRECTORY}/documents`, platform.fileSystem.documentDirectory, { recursive: true });
  const storage = await openStorage(platform);
  await runLaunchCleanup(storage);
  return storage;
}

async function importProjectFile() {
  const storage = await createDevice();
  await mergeFile(storage, PROJECT_FILE_PATH);
  return storage;
}

describe.each([
  ['a database', openDatabase],
  ['a project file', importProjectFile],
])('%s of version 1', (_, openProject) => {
  let storage;
  let projectId;

  beforeAll(async () => {
    storage = await openProject();
    projectId = listEntities(storage.store, 'projects')[0].id;
  });

  async function findPole() {
    const [{ feature }] = await searchProject(storage, projectId, 'pole 17');
    return readFeature(storage, feature.id);
  }

  test('has its layers and features', () => {
    expect(listLayers(storage, projectId)).toMatchObject([
      { name: 'Poles', color: '#7C4DFF', statistics: { featureCount: 1, completeCount: 1 } },
      {
        name: 'Fields',
        fields: [{ label: 'Sown', type: 'date' }],
        statistics: { featureCount: 1 },
      },
    ]);
  });

  test("has a feature's values", async () => {
    const { attributes } = await findPole();

    const { fields } = listLayers(storage, projectId)[0];
    const texts = fields.map((field) => getValueText(field, attributes[field.id]));
    expect(texts).toEqual(['Pole 17', '10.5', 'Leaning']);
  });

  test("has a feature's position", async () => {
    expect(await findPole()).toMatchObject({ geometry: createPoint(10.005, 47.005), accuracyM: 4 });
  });

  test('has its attachment', async () => {
    expect(await readAttachmentTexts(storage, (await findPole()).id)).toEqual(['abc']);
  });

  test('has its track', async () => {
    const [track] = listTracks(storage, projectId);

    expect(track.name).toBe('Morning');
    expect(await readPoints(storage, track.id)).toHaveLength(5);
  });

  test('has its mark', () => {
    expect(listMarks(storage, projectId)).toMatchObject([{ text: 'Gate' }]);
  });

  test('has its bookmark', () => {
    expect(listBookmarks(storage, projectId)).toMatchObject([{ name: 'Yard', zoom: 15 }]);
  });
});

test('a database of version 1 ends up with the columns of a new one', async () => {
  const statement = `
    SELECT tables.name AS tableName, columns.name, columns.type
    FROM sqlite_master AS tables LEFT JOIN pragma_table_info(tables.name) AS columns ORDER BY 1, 2`;

  const columns = await queryRows(await openDatabase(), statement);

  expect(columns).toEqual(await queryRows(await createDevice(), statement));
});

test('a database of version 1 has its settings', async () => {
  expect(getSettings(await openDatabase())).toMatchObject({
    authorName: 'Crew A',
    units: 'imperial',
  });
});

test("a database of version 1 has its project's base map", async () => {
  const storage = await openDatabase();

  const [{ mapId }] = listEntities(storage.store, 'projects');

  expect(getMap(storage, mapId)).toMatchObject({ name: 'Water network', hasTiles: true });
});

test('a project file of version 1 has nothing new for the database that sent it', async () => {
  const { changes, conflicts } = await reviewFile(await openDatabase(), PROJECT_FILE_PATH);

  expect([...changes, ...conflicts]).toEqual([]);
});

describe.each(['plain', 'protected'])('a %s map package of version 1', (kind) => {
  let storage;
  let mapId;

  beforeAll(async () => {
    storage = await createDevice();
    mapId = (await importMap(storage, createExternalFile(`${DIRECTORY}/${kind}.mappack`))).id;
    if (kind === 'protected') await unlockMap(storage, mapId, PASSWORD);
  });

  test('has its tiles', () => {
    expect(getMap(storage, mapId)).toMatchObject({ hasTiles: true, minZoom: 12, maxZoom: 12 });
  });

  test('has features that search finds', async () => {
    const projectId = await createProject(storage, { name: 'Survey', description: '', mapId });
    await openPackagedLayers(storage, mapId).loaded;

    const results = await searchProject(storage, projectId, 'koscielna');

    expect(results).toMatchObject([{ layer: { name: 'Hydrants' } }]);
  });
});
