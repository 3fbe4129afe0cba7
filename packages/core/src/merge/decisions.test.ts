import { createPointFeature } from '../../testing/collection.ts';
import {
  createTeam,
  mergeFile,
  readValue,
  reviewFile,
  sendFile,
  setValue,
} from '../../testing/merge.ts';
import { setFeatureDeleted } from '../storage/features.ts';
import { setLayerDeleted } from '../storage/layer-edits.ts';
import { discardMerge } from './discard-merge.ts';
import { resolveAllConflicts } from './review.ts';
import { undoMerge } from './undo-merge.ts';

/** The lead decides for the colleague's side, and leaves the review. Returns the file's path. */
async function decideAndLeave({ lead, colleague, projectId }) {
  const path = await sendFile(colleague, projectId);
  const { review } = await reviewFile(lead, path);
  await resolveAllConflicts(lead, review, 'incoming');
  await discardMerge(lead, review);
  return path;
}

async function createDecidedHeight() {
  const team = await createTeam();
  await setValue(team.lead, team.poleId, team.height, 11);
  await setValue(team.colleague, team.poleId, team.height, 12);
  return { ...team, path: await decideAndLeave(team) };
}

async function listResolutions(storage, path) {
  return (await reviewFile(storage, path)).conflicts.map(({ resolution }) => resolution);
}

test('a decision holds after an edit of another value', async () => {
  const { lead, poleId, name, height, path } = await createDecidedHeight();
  await setValue(lead, poleId, name, 'Pole 17a');

  await mergeFile(lead, path);

  expect(await readValue(lead, poleId, height)).toBe(12);
});

test('a conflict is undecided again after an edit of its value', async () => {
  const { lead, poleId, height, path } = await createDecidedHeight();

  await setValue(lead, poleId, height, 13);

  expect(await listResolutions(lead, path)).toEqual([null]);
});

test('a decision does not hold for another file', async () => {
  const { lead, colleague, projectId, poleId, height } = await createDecidedHeight();

  await setValue(colleague, poleId, height, 13);

  expect(await listResolutions(lead, await sendFile(colleague, projectId))).toEqual([null]);
});

test('a conflict is undecided again after its merge is undone', async () => {
  const { lead, projectId, path } = await createDecidedHeight();
  await mergeFile(lead, path);

  await undoMerge(lead, projectId);

  expect(await listResolutions(lead, path)).toEqual([null]);
});

test.each([
  ['feature', setFeatureDeleted, 'poleId'],
  ['layer', setLayerDeleted, 'layerId'],
])('a decision to delete a %s does not cover a later edit', async (_, setDeleted, idName) => {
  const team = await createTeam();
  await setValue(team.lead, team.poleId, team.height, 11);
  await setDeleted(team.colleague, team[idName], true);
  const path = await decideAndLeave(team);

  await setValue(team.lead, team.poleId, team.name, 'Pole 17a');

  expect(await listResolutions(team.lead, path)).toEqual([null]);
});

test('a decision to delete a layer does not cover an edit that follows an undo', async () => {
  const team = await createTeam();
  const { lead, colleague, projectId, layerId, poleId, height } = team;
  await setValue(lead, poleId, height, 11);
  await createPointFeature(colleague, layerId);
  await team.mergeAtLead();
  await setLayerDeleted(colleague, layerId, true);
  const path = await decideAndLeave(team);
  await undoMerge(lead, projectId);

  await createPointFeature(lead, layerId);

  expect(await listResolutions(lead, path)).toEqual([null]);
});

test('undecided conflicts are listed first', async () => {
  const team = await createTeam();
  const { lead, colleague, layerId, poleId, height } = team;
  const mastId = await createPointFeature(lead, layerId);
  await team.mergeAtColleague();
  for (const id of [poleId, mastId]) {
    await setValue(lead, id, height, 11);
    await setValue(colleague, id, height, 12);
  }
  const path = await decideAndLeave(team);

  await setValue(lead, mastId, height, 13);

  expect(await listResolutions(lead, path)).toEqual([null, 'incoming']);
});
