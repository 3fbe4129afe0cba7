import { createPointFeature, readFeature } from '../../testing/collection.ts';
import { createPoint } from '../../testing/factories.ts';
import { createTeam, readValue, setValue } from '../../testing/merge.ts';
import { queryRows } from '../../testing/storage.ts';
import { updateFeature } from '../../testing/update-feature.ts';
import { searchProject } from '../search/search-project.ts';
import { setFeatureDeleted } from '../storage/features.ts';
import { purgeDeletedItems } from '../storage/purge.ts';
import { applyMerge } from './apply-merge.ts';
import { undoMerge } from './undo-merge.ts';

async function searchTitles({ lead, projectId }, text) {
  return (await searchProject(lead, projectId, text)).map(({ title }) => title);
}

/** Returns every token of the search index, without the key of its layer. */
async function listIndexedTokens(storage) {
  await queryRows(
    storage,
    'CREATE VIRTUAL TABLE IF NOT EXISTS temp.tokens USING fts5vocab(main, feature_search, instance)',
  );
  const rows = await queryRows(storage, 'SELECT term FROM temp.tokens ORDER BY term');
  return rows.map(({ term }) => term.replace(/^\d+_/, ''));
}

async function createMergedRename() {
  const team = await createTeam();
  await setValue(team.colleague, team.poleId, team.name, 'Mast Süd');
  await team.mergeAtLead();
  return team;
}

test('search finds a merged value', async () => {
  expect(await searchTitles(await createMergedRename(), 'mast sud')).toEqual(['Mast Süd']);
});

test.each([
  ['a value', ({ colleague, poleId, name }) => setValue(colleague, poleId, name, 'Mast Süd')],
  [
    'a value without words',
    ({ colleague, poleId, name }) => setValue(colleague, poleId, name, '?'),
  ],
  ['a deletion', ({ colleague, poleId }) => setFeatureDeleted(colleague, poleId, true)],
])('merging %s leaves the search index that the edit itself does', async (_, edit) => {
  const team = await createTeam();
  await edit(team);

  await team.mergeAtLead();

  expect(await listIndexedTokens(team.lead)).toEqual(await listIndexedTokens(team.colleague));
});

test('undoing restores the search index', async () => {
  const { lead, colleague, projectId, poleId, name, mergeAtLead } = await createTeam();
  const expected = await listIndexedTokens(lead);
  await setValue(colleague, poleId, name, 'Mast');
  await mergeAtLead();

  await undoMerge(lead, projectId);

  expect(await listIndexedTokens(lead)).toEqual(expected);
});

test('an edit after a merge reaches the search index', async () => {
  const team = await createMergedRename();

  await setValue(team.lead, team.poleId, team.name, 'Tower');

  expect(await searchTitles(team, 'tower')).toEqual(['Tower']);
});

test('features that change in different columns each take their own change', async () => {
  const { lead, colleague, layerId, poleId, height, ...team } = await createTeam();
  const movedId = await createPointFeature(lead, layerId);
  await team.mergeAtColleague();
  await setValue(colleague, poleId, height, 12);
  await updateFeature(colleague, movedId, { geometry: createPoint(11, 48) });

  await team.mergeAtLead();

  expect(await readValue(lead, poleId, height)).toBe(12);
  expect((await readFeature(lead, movedId)).geometry).toEqual(createPoint(11, 48));
});

test('a merge is refused when a feature that it updates is purged just before its commit', async () => {
  const { lead, colleague, projectId, poleId, ...team } = await createTeam();
  await setFeatureDeleted(lead, poleId, true);
  await team.mergeAtColleague();
  await setFeatureDeleted(colleague, poleId, false);
  const { file, review } = await team.reviewAtLead();
  const { open } = lead.sqlite;
  // The file is closed after the writes are staged.
  async function openWithPurgeOnClose(path) {
    const connection = await open(path);
    const close = () => purgeDeletedItems(lead, projectId).then(() => connection.close());
    return { ...connection, close };
  }

  const merging = applyMerge({ ...lead, sqlite: { open: openWithPurgeOnClose } }, file, review);

  await expect(merging).rejects.toMatchObject({ failure: { code: 'projectChanged' } });
});
