import { listEntities } from '@offline-mapper/core/storage/entity-store.ts';
import { createLayer } from '@offline-mapper/core/storage/layer-edits.ts';
import { setProjectDeleted } from '@offline-mapper/core/storage/projects.ts';
import { act, screen, waitFor } from '@testing-library/react-native';
import {
  createTeam,
  pickFile,
  openReview,
  selectAndWait,
  finishMerge,
  readNotes,
} from '../../../testing/merge-review.ts';
import {
  addPoint,
  deleteFeature,
  editFile,
  readFeatures,
  createProjectFile,
  setValues,
} from '../../../testing/project-files.ts';
import {
  createPhone,
  getMapFeatures,
  getMapProps,
  openProject,
  panMap,
  press,
  validateMapStyle,
} from '../../../testing/render-app.tsx';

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

  test('counts its features without its layers', async () => {
    await pickUnknownProject();

    expect(await screen.findByLabelText('2 Features')).toBeOnTheScreen();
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

    await selectAndWait(/^Make a separate copy/);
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

  test('shows the changes on the map that was already open', async () => {
    const team = await createTeam(0);
    await addPoint(team.colleague, 'Points', { Name: 'Pole 1' }, [4.5, 51.1]);
    const file = await createProjectFile(team.colleague);
    await openProject(team);
    await panMap({ center: [100, 10], zoom: 15 });
    const { initialCamera } = getMapProps();
    await act(async () => team.device.openWith(file));
    await press('Review changes');

    await finishMerge();

    await waitFor(() => expect(getMapFeatures('features')).toHaveLength(1));
    expect(getMapProps().initialCamera).toBe(initialCamera);
  });

  /** Starts a merge that waits at its check of free space until `resumeMerge` is called. */
  async function startSuspendedMerge() {
    const team = await createTeamWithChanges();
    await openReview(team);
    const { promise, resolve } = Promise.withResolvers();
    team.platform.fileSystem.getFreeBytes = () => promise;
    await press('Merge 3 changes');
    await screen.findByRole('heading', { name: 'Merging' });
    return { team, resumeMerge: () => resolve(1e12) };
  }

  test('shows progress while merging', async () => {
    await startSuspendedMerge();

    expect(screen.getByRole('progressbar', { name: 'Merging' })).toBeOnTheScreen();
  });

  test('changes nothing after Cancel', async () => {
    const { team, resumeMerge } = await startSuspendedMerge();

    await press('Cancel');
    resumeMerge();

    await screen.findByRole('button', { name: 'Merge 3 changes', busy: false });
    expect(await readNotes(team)).toStrictEqual({ 'Pole 1': undefined, 'Pole 2': undefined });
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
