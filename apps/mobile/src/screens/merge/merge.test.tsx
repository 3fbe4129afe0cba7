import { listEntities } from '@offline-mapper/core/storage/entity-store.ts';
import { createLayer } from '@offline-mapper/core/storage/layer-edits.ts';
import { setProjectDeleted } from '@offline-mapper/core/storage/projects.ts';
import { createPoint } from '@offline-mapper/core/testing/factories.ts';
import { createTestPlatform } from '@offline-mapper/core/testing/platform.ts';
import { queryRows } from '@offline-mapper/core/testing/storage.ts';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  addPoint,
  deleteFeature,
  editFile,
  openColleagueStorage,
  readFeatures,
  createProjectFile,
  setGeometry,
  setValues,
} from '../../../testing/project-files.ts';
import {
  createPhone,
  createPhoneWithProject,
  getMapFeatures,
  launchApp,
  openProject,
  press,
  validateMapStyle,
} from '../../../testing/render-app.tsx';

/** Returns a phone whose project has `pointCount` points, "Pole 1" and up, and a colleague's copy. */
async function createTeam(pointCount = 2) {
  const phone = await createPhoneWithProject();
  for (let number = 1; number <= pointCount; number++)
    await addPoint(phone.storage, 'Points', { Name: `Pole ${number}` });
  const file = await createProjectFile(phone.storage);
  return { ...phone, colleague: await openColleagueStorage(createTestPlatform(), file) };
}

/** Both sides change the notes of every point. */
async function createTeamInConflict(pointCount = 2) {
  const team = await createTeam(pointCount);
  for (let number = 1; number <= pointCount; number++) {
    await setValues(team.storage, `Pole ${number}`, { Notes: `Leaning ${number}` });
    await setValues(team.colleague, `Pole ${number}`, { Notes: `Broken ${number}` });
  }
  return team;
}

async function pickFile(phone, file) {
  phone.services.filePicker.pickFile.mockResolvedValue(file);
  await launchApp(phone);
  await press('Import');
}

async function openReview(team, file) {
  await pickFile(team, file ?? (await createProjectFile(team.colleague)));
  await press('Review changes');
  await screen.findByRole('heading', { name: 'Merge changes' });
}

async function select(name) {
  await fireEvent.press(await screen.findByRole('radio', { name }));
  await screen.findByRole('radio', { name, checked: true });
}

async function finishMerge(label = /^Merge \d+ change/) {
  await screen.findByRole('button', { name: label, disabled: false });
  await press(label);
  await screen.findByText('Changes merged');
}

async function readNotes({ storage }) {
  const features = Object.entries(await readFeatures(storage));
  return Object.fromEntries(features.map(([title, { values }]) => [title, values.Notes]));
}

describe('a project that the device lacks', () => {
  async function pickUnknownProject() {
    const phone = createPhone();
    await pickFile(phone, await createProjectFile((await createTeam()).colleague));
    await screen.findByRole('button', { name: 'Import project' });
    return phone.services.getStorage();
  }

  test('names the sender', async () => {
    await pickUnknownProject();

    expect(screen.getByText('Survey, from Crew B')).toBeOnTheScreen();
  });

  test('is recreated and opened', async () => {
    const storage = await pickUnknownProject();

    await press('Import project');

    await screen.findByRole('button', { name: 'Project menu' });
    expect(Object.keys(await readFeatures(storage)).sort()).toEqual(['Pole 1', 'Pole 2']);
  });

  test('can be imported as plain data', async () => {
    await pickUnknownProject();

    await press('Import its layers as plain data');

    expect(await screen.findByText('Import into')).toBeOnTheScreen();
  });

  test('is recreated from a template, which has no extent', async () => {
    const { colleague } = await createTeam();
    await pickFile(createPhone(), await createProjectFile(colleague, { isTemplate: true }));

    await press('Import project');

    expect(await screen.findByRole('button', { name: 'Project menu' })).toBeOnTheScreen();
  });

  test('names a base map that the catalog lacks', async () => {
    const file = await createProjectFile((await createTeam()).colleague);
    editFile(
      file.uri,
      `UPDATE offline_mapper_manifest
       SET manifest = json_set(manifest, '$.baseMap', json('{"name":"Orthophoto","sizeBytes":1}'))`,
    );

    await pickFile(createPhone(), file);

    expect(await screen.findByText('Orthophoto')).toBeOnTheScreen();
    expect(screen.getByText(/^You don’t have this base map/)).toBeOnTheScreen();
  });

  test('offers plain data for a file from a newer app', async () => {
    const file = await createProjectFile((await createTeam()).colleague);
    editFile(file.uri, 'UPDATE offline_mapper_manifest SET format_version = 1000');
    await pickFile(createPhone(), file);
    await screen.findByText('This project was sent from a newer version of the app.');

    await press('Import its layers as plain data');

    expect(await screen.findByText('Import into')).toBeOnTheScreen();
  });
});

describe('a project that the device has', () => {
  test('offers Merge for a file that another app opens over the map', async () => {
    const team = await createTeam();
    const file = await createProjectFile(team.colleague);
    await openProject(team);

    await act(async () => team.device.openWith(file));

    expect(await screen.findByRole('radio', { name: /^Merge/ })).toBeChecked();
  });

  test('can become a separate copy', async () => {
    const team = await createTeam();
    await pickFile(team, await createProjectFile(team.colleague));

    await select(/^Make a separate copy/);
    await press('Continue', 'Create separate copy');

    await screen.findByText('Project imported');
    expect(listEntities(team.storage.store, 'projects')).toHaveLength(2);
  });

  test('has nothing new in a file without changes', async () => {
    await openReview(await createTeam());

    expect(screen.getByText('Nothing new')).toBeOnTheScreen();
  });

  test('comes back from Recently deleted', async () => {
    const team = await createTeam();
    await addPoint(team.colleague, 'Points', { Name: 'Pole 3' });
    await setProjectDeleted(team.storage, team.projectId, true);
    await openReview(team);

    await finishMerge();

    expect(await screen.findByRole('button', { name: 'Project menu' })).toBeOnTheScreen();
  });
});

describe('review', () => {
  async function createTeamWithChanges() {
    const team = await createTeam();
    await addPoint(team.colleague, 'Points', { Name: 'Pole 3' });
    await setValues(team.colleague, 'Pole 1', { Notes: 'Broken' });
    await deleteFeature(team.colleague, 'Pole 2');
    return team;
  }

  test('lists what differs in an updated feature', async () => {
    await openReview(await createTeamWithChanges());

    await press('1 Updated');

    expect(await screen.findByRole('button', { name: /Pole 1.*Points · Notes/ })).toBeOnTheScreen();
  });

  test('shows the first changes in place of conflicts', async () => {
    await openReview(await createTeamWithChanges());

    expect(await screen.findByRole('button', { name: /^Pole 3/ })).toBeOnTheScreen();
  });

  test('draws each type of change on a valid map', async () => {
    await openReview(await createTeamWithChanges());

    await press('Show on the map');

    await screen.findByTestId('map-view');
    const types = getMapFeatures('merge').map(({ properties }) => properties.type);
    expect(types.sort()).toEqual(['deleted', 'new', 'updated']);
    expect(validateMapStyle()).toEqual([]);
  });

  test('applies the changes', async () => {
    const team = await createTeamWithChanges();
    await openReview(team);

    await finishMerge('Merge 3 changes');

    expect(await readNotes(team)).toStrictEqual({ 'Pole 1': 'Broken', 'Pole 3': undefined });
  });

  test('is undone from the toast', async () => {
    const team = await createTeamWithChanges();
    await openReview(team);
    await finishMerge();

    await press('Undo');

    await screen.findByText('Merge undone');
    expect(await readNotes(team)).toStrictEqual({ 'Pole 1': undefined, 'Pole 2': undefined });
  });

  test('is staged again when the project changed under it', async () => {
    const team = await createTeamWithChanges();
    await openReview(team);
    await act(() => setValues(team.storage, 'Pole 1', { Notes: 'Leaning' }));

    await press('Merge 3 changes');

    expect(await screen.findByRole('radio', { name: 'Mine: Leaning' })).toBeOnTheScreen();
  });

  test('warns of a layer that both sides added', async () => {
    const team = await createTeam();
    const template = { name: 'Wells', geometryType: 'point', color: '#1C8FE0', fields: [] };
    await createLayer(team.storage, team.projectId, template);
    await createLayer(team.colleague, team.projectId, template);

    await openReview(team);

    expect(screen.getByText('You both added a layer “Wells”')).toBeOnTheScreen();
  });

  test('says when another program edited the file', async () => {
    const team = await createTeam();
    const file = await createProjectFile(team.colleague);
    editFile(file.uri, `DELETE FROM Points WHERE Name = 'Pole 1'`);

    await openReview(team, file);

    expect(screen.getByText('Edited in another program')).toBeOnTheScreen();
  });
});

describe('conflicts', () => {
  test('start undecided, and block the merge', async () => {
    await openReview(await createTeamInConflict());

    expect(await screen.findAllByRole('radio', { checked: false })).toHaveLength(4);
    expect(screen.getByRole('button', { name: 'Merge 2 changes' })).toBeDisabled();
  });

  test('are decided one by one', async () => {
    const team = await createTeamInConflict();
    await openReview(team);

    await select('Mine: Leaning 1');
    await select('Crew B: Broken 2');
    await finishMerge();

    expect(await readNotes(team)).toEqual({ 'Pole 1': 'Leaning 1', 'Pole 2': 'Broken 2' });
  });

  test('are decided all at once', async () => {
    const team = await createTeamInConflict();
    await openReview(team);

    await press('Keep all theirs');
    await finishMerge();

    expect(await readNotes(team)).toEqual({ 'Pole 1': 'Broken 1', 'Pole 2': 'Broken 2' });
  });

  test('ask before one decision for all replaces earlier ones', async () => {
    await openReview(await createTeamInConflict());
    await select('Mine: Leaning 1');
    await screen.findByText('1 conflict left to decide');

    await press('Keep all theirs');

    expect(await screen.findByText(/^This replaces the 1 decision/)).toBeOnTheScreen();
  });

  test('show both shapes of a geometry', async () => {
    const team = await createTeam();
    await setGeometry(team.storage, 'Pole 1', createPoint(10.001, 47.5));
    await setGeometry(team.colleague, 'Pole 1', createPoint(10.002, 47.5));
    await openReview(team);

    await press('Compare both shapes of Pole 1');

    await screen.findByTestId('map-view');
    expect(getMapFeatures('merge').map(({ geometry }) => geometry)).toEqual([
      createPoint(10.001, 47.5),
      createPoint(10.002, 47.5),
    ]);
  });

  test('keep their decisions through a failed write', async () => {
    const team = await createTeamInConflict(1);
    await openReview(team);
    await select('Crew B: Broken 1');
    await screen.findByText('You can undo this merge afterwards.');
    team.platform.faults.isDiskFull = true;
    await press('Merge 1 change');
    await screen.findByText('Your device is full.');
    team.platform.faults.isDiskFull = false;

    await finishMerge('Try again');

    expect(await readNotes(team)).toEqual({ 'Pole 1': 'Broken 1' });
  });

  test('ask before decisions are left behind', async () => {
    await openReview(await createTeamInConflict());
    await select('Crew B: Broken 1');
    await screen.findByText('1 conflict left to decide');

    await press('Close');

    expect(await screen.findByText('Leave without merging?')).toBeOnTheScreen();
  });

  test('leave no staged merge after Close', async () => {
    const team = await createTeamInConflict();
    await openReview(team);

    await press('Close');

    await waitFor(async () =>
      expect(await queryRows(team.storage, 'SELECT * FROM merges')).toEqual([]),
    );
  });
});
