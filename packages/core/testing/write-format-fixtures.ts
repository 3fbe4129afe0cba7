// Writes the files that `src/stored-formats.test.ts` opens, in the formats of the current code.
import { copyFileSync, cpSync, mkdirSync, mkdtempDisposableSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createNodePlatform } from '@offline-mapper/node-adapters/platform.ts';
import { commitDraft, openDraftForm, startDraft } from '../src/collection/drafts.ts';
import { storeAttachment } from '../src/collection/store-attachment.ts';
import { encryptMapPackage } from '../src/formats/mappack/envelope.ts';
import { importMap } from '../src/map-catalog/import-map.ts';
import { sendProject } from '../src/merge/send-project.ts';
import { addDraftAttachment } from '../src/model/draft.ts';
import { createBookmark } from '../src/storage/bookmarks.ts';
import { createFeature, setFeatureDeleted } from '../src/storage/features.ts';
import { listLayers } from '../src/storage/layers.ts';
import { createMark } from '../src/storage/marks.ts';
import { createProject } from '../src/storage/projects.ts';
import { updateSettings } from '../src/storage/settings.ts';
import { openStorage } from '../src/storage/storage.ts';
import { recordFixes, startTrack, stopTrack } from '../src/tracking/track-recorder.ts';
import { PACKAGE_BOUNDS, writeMapPackage } from './map-package.ts';
import { createExternalFile, createTilePyramid } from './mbtiles.ts';
import { PASSWORD } from './protected-map.ts';
import { createPointFixes } from './simulated-route.ts';

const LAYERS = [
  {
    name: 'Poles',
    geometryType: 'point',
    color: '#7C4DFF',
    fields: [
      { label: 'Name', type: 'text', isRequired: true },
      { label: 'Height', type: 'number' },
      { label: 'Condition', type: 'choice', choices: ['Good', 'Leaning'] },
    ],
  },
  {
    name: 'Fields',
    geometryType: 'polygon',
    color: '#0E9F7E',
    fields: [{ label: 'Sown', type: 'date' }],
  },
];
const POINT = { type: 'Point', coordinates: [10.005, 47.005] };
const RING = [
  [10, 47],
  [10.001, 47],
  [10.001, 47.001],
  [10, 47],
];

function addFeature(storage, layer, geometry, attributes) {
  const content = { geometry, attributes, isFormSaved: true, accuracyM: 4, headingDeg: null };
  return createFeature(storage, layer.id, content);
}

async function addPhoto(storage, featureId) {
  const uri = join(storage.fileSystem.cacheDirectory, 'photo');
  writeFileSync(uri, 'abc');
  const source = { kind: 'photo', uri, name: 'Pole.JPG', mime: 'image/jpeg', sizeBytes: 3 };
  const draft = await openDraftForm(storage, await startDraft(storage, { featureId }));
  await commitDraft(storage, addDraftAttachment(draft, await storeAttachment(storage, source)));
}

async function addFeatures(storage, projectId) {
  const [poles, fields] = listLayers(storage, projectId);
  const [name, height, condition] = poles.fields;
  const poleId = await addFeature(storage, poles, POINT, {
    [name.id]: 'Pole 17',
    [height.id]: 10.5,
    [condition.id]: condition.choices[1].id,
  });
  await addPhoto(storage, poleId);
  const deletedId = await addFeature(storage, poles, POINT, { [name.id]: 'Pole 18' });
  await setFeatureDeleted(storage, deletedId, true);
  const polygon = { type: 'Polygon', coordinates: [RING] };
  await addFeature(storage, fields, polygon, { [fields.fields[0].id]: '2026-10-03' });
}

async function addTrack(storage, projectId) {
  await startTrack(storage, projectId, 'Morning');
  const fixes = createPointFixes(5, { startTimeMs: storage.clock.now(), origin: [10, 47] });
  storage.clock.now = () => fixes.at(-1).timestampMs;
  await recordFixes(storage, fixes);
  await stopTrack(storage);
}

async function addAnnotations(storage, projectId) {
  const mark = { kind: 'text', text: 'Gate', geometry: POINT, color: '#F0413E', widthPx: 4 };
  await createMark(storage, projectId, mark);
  const bookmark = { name: 'Yard', bounds: [10, 47, 10.01, 47.01], zoom: 15 };
  await createBookmark(storage, projectId, bookmark);
}

const [outputDirectory] = process.argv.slice(2);
if (!outputDirectory) throw new RangeError('the first argument must name a new output directory');
// It fails if the directory exists, so that the files of a released version are not overwritten.
mkdirSync(outputDirectory);

using deviceDirectory = mkdtempDisposableSync(join(tmpdir(), 'offline-mapper-'));
const storage = await openStorage(createNodePlatform(deviceDirectory.path));

const packagePath = join(outputDirectory, 'plain.mappack');
await writeMapPackage(packagePath, { tiles: createTilePyramid(PACKAGE_BOUNDS, [12]) });
await encryptMapPackage(storage, {
  sourcePath: packagePath,
  destinationPath: join(outputDirectory, 'protected.mappack'),
  name: 'Substation plan',
  password: PASSWORD,
});

await updateSettings(storage, { authorName: 'Crew A', units: 'imperial' });
const map = await importMap(storage, createExternalFile(packagePath));
const project = { name: 'Line 4', description: '', mapId: map.id, layers: LAYERS };
const projectId = await createProject(storage, project);
await addFeatures(storage, projectId);
await addTrack(storage, projectId);
await addAnnotations(storage, projectId);
copyFileSync((await sendProject(storage, projectId)).path, join(outputDirectory, 'project.gpkg'));

await storage.database.close();
const documentDirectory = join(outputDirectory, 'documents');
cpSync(storage.fileSystem.documentDirectory, documentDirectory, { recursive: true });
