import { createPointFeature, readFeature } from '../../testing/collection.ts';
import { createFeatureContent } from '../../testing/factories.ts';
import {
  createTeam,
  reviewFile,
  runOnFile,
  sendFile,
  setValue,
  transferProject,
} from '../../testing/merge.ts';
import { createTrackPoint, importTrack, readPoints } from '../../testing/tracks.ts';
import { createFeature } from '../storage/features.ts';
import { createLayer } from '../storage/layer-edits.ts';
import { listMergeChanges } from './review.ts';

/** Larger than a page of the review. */
const LONG_TEXT_LENGTH = 300_000;

/** Large enough to be decoded and hashed in steps. */
const LONG_LINE = {
  type: 'LineString',
  coordinates: Array.from({ length: 10_000 }, (_, index) => [10 + index / 3e5, 47 + index / 7e5]),
};

async function addLongLine(storage, projectId) {
  const layerId = await createLayer(storage, projectId, {
    name: 'Cables',
    geometryType: 'line',
    color: '#0B8A5F',
    fields: [],
  });
  return createFeature(storage, layerId, createFeatureContent({ geometry: LONG_LINE }));
}

async function reviewLongTitles() {
  const { lead, colleague, layerId, name, reviewAtLead } = await createTeam();
  for (const letter of ['a', 'b'])
    await createPointFeature(colleague, layerId, { [name.id]: letter.repeat(LONG_TEXT_LENGTH) });
  return { lead, ...(await reviewAtLead()) };
}

test('a page of changes ends with a long text', async () => {
  const { changes } = await reviewLongTitles();

  expect(changes.map(({ title }) => title[0])).toEqual(['a']);
});

test('the next page of changes starts after a long text', async () => {
  const { lead, review, changes } = await reviewLongTitles();

  const page = { type: 'new', afterKey: changes[0].key, limit: 50 };
  const nextChanges = await listMergeChanges(lead, review, page);

  expect(nextChanges.map(({ title }) => title[0])).toEqual(['b']);
});

test('a page of changes ends with a large shape', async () => {
  const { colleague, projectId, reviewAtLead } = await createTeam();
  await addLongLine(colleague, projectId);
  await addLongLine(colleague, projectId);

  const { changes } = await reviewAtLead();

  expect(changes.map(({ table }) => table)).toEqual(['layers', 'layers', 'features']);
});

test('a page of conflicts ends with a long text', async () => {
  const { lead, colleague, poleId, name, height, reviewAtLead } = await createTeam();
  await setValue(lead, poleId, name, 'a'.repeat(LONG_TEXT_LENGTH));
  await setValue(lead, poleId, height, 11);
  await setValue(colleague, poleId, name, 'b');
  await setValue(colleague, poleId, height, 12);

  const { review, conflicts } = await reviewAtLead();

  expect([review.conflictCount, conflicts.length]).toEqual([2, 1]);
});

test('a large shape arrives exactly', async () => {
  const { lead, projectId } = await createTeam();
  const featureId = await addLongLine(lead, projectId);

  const device = await transferProject(lead, projectId);

  expect((await readFeature(device, featureId)).geometry).toEqual(LONG_LINE);
});

test('an edit of the last vertex of a large shape by another program is noticed', async () => {
  const { lead, projectId } = await createTeam();
  await addLongLine(lead, projectId);
  const path = await sendFile(lead, projectId);
  const zeroLatitude = '0'.repeat(16);
  runOnFile(
    path,
    `UPDATE Cables SET geom = unhex(hex(substr(geom, 1, length(geom) - 8)) || '${zeroLatitude}')`,
  );

  const { changes } = await reviewFile(lead, path);

  expect(changes).toMatchObject([{ type: 'updated', subjects: [{ property: 'geometry' }] }]);
});

test('a track of several pages between two others arrives with exactly its points', async () => {
  const { lead, projectId } = await createTeam();
  const createPoints = (length) =>
    Array.from({ length }, (_, index) => createTrackPoint({ latitude: 47 + index / 1e4 }));
  await importTrack(lead, projectId, createPoints(2));
  const { id: trackId } = await importTrack(lead, projectId, createPoints(2100));
  await importTrack(lead, projectId, createPoints(3));

  const device = await transferProject(lead, projectId);

  expect(await readPoints(device, trackId)).toEqual(await readPoints(lead, trackId));
});
