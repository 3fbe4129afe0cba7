import { createPointFeature } from '../../testing/collection.ts';
import {
  countFeatures,
  createTeam,
  mergeFile,
  readValue,
  sendFile,
  setValue,
} from '../../testing/merge.ts';
import { setFeatureDeleted } from '../storage/features.ts';
import { purgeDeletedItems } from '../storage/purge.ts';

async function createDeletionConflict() {
  const team = await createTeam();
  await setFeatureDeleted(team.lead, team.poleId, true);
  await setValue(team.colleague, team.poleId, team.height, 12);
  return team;
}

test('an edit against a deletion is a conflict', async () => {
  const { conflicts } = await (await createDeletionConflict()).reviewAtLead();

  expect(conflicts).toMatchObject([
    { property: 'existence', local: { kind: 'deleted' }, incoming: { kind: 'kept' } },
  ]);
});

test('keeping an edited feature brings it back even after it was purged', async () => {
  const { lead, projectId, poleId, height, mergeAtLead } = await createDeletionConflict();
  await purgeDeletedItems(lead, projectId);

  await mergeAtLead('incoming');

  expect(await readValue(lead, poleId, height)).toBe(12);
});

test('a purged feature does not come back with an older file', async () => {
  const { lead, projectId, layerId, poleId, firstFile } = await createTeam();
  await setFeatureDeleted(lead, poleId, true);
  await purgeDeletedItems(lead, projectId);

  await mergeFile(lead, firstFile);

  expect(countFeatures(lead, layerId)).toBe(0);
});

test('a deletion that arrives before its feature keeps it away', async () => {
  const { lead, colleague, projectId, layerId, mergeAtLead } = await createTeam();
  const featureId = await createPointFeature(colleague, layerId);
  const olderFile = await sendFile(colleague, projectId);
  await setFeatureDeleted(colleague, featureId, true);
  await mergeAtLead();

  await mergeFile(lead, olderFile);

  expect(countFeatures(lead, layerId)).toBe(1);
});
