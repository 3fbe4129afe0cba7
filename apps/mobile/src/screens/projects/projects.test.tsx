import { getEntity } from '@offline-mapper/core/storage/entity-store.ts';
import { insertMap } from '@offline-mapper/core/storage/maps.ts';
import { publishRow } from '@offline-mapper/core/storage/mirror.ts';
import { PROJECT_MIRROR } from '@offline-mapper/core/storage/project-rows.ts';
import { createProject } from '@offline-mapper/core/storage/projects.ts';
import { updateRow } from '@offline-mapper/core/storage/sql.ts';
import { createBaseMap, createPoint } from '@offline-mapper/core/testing/factories.ts';
import { createFeatures } from '@offline-mapper/core/testing/storage.ts';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  createPhone,
  createPhoneWithProject,
  launchApp,
  openProject,
  press,
  typeText,
} from '../../../testing/render-app.tsx';

async function openNewProjectForm() {
  const phone = createPhone();
  await launchApp(phone);
  await press('Start without a map');
  return phone;
}

async function openProjectList(phone) {
  await launchApp(phone);
  await press(/^All projects/);
}

describe('new project', () => {
  test('opens on its map', async () => {
    await openNewProjectForm();

    await typeText('Name', 'Line 4');
    await press('Create project');

    expect(await screen.findByRole('button', { name: 'Quick Point' })).toBeOnTheScreen();
  });

  test.each([
    ['  ', 'Enter a name.'],
    ['x'.repeat(81), 'Use 80 characters or fewer.'],
  ])('explains why "%s" is not a name', async (name, expectedText) => {
    await openNewProjectForm();

    await typeText('Name', name);
    await press('Create project');

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  test('keeps what was typed when the write fails', async () => {
    const { platform } = await openNewProjectForm();
    await typeText('Name', 'Line 4');
    platform.faults.isDiskFull = true;

    await press('Create project');

    await screen.findByText('Your device is full.');
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Line 4');
  });

  test('asks before closing with typed text', async () => {
    await openNewProjectForm();
    await typeText('Name', 'Line 4');

    await press('Close');

    expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
  });
});

test("lists only the tapped map's projects", async () => {
  const phone = await createPhoneWithProject();
  await insertMap(phone.storage, createBaseMap({ id: 'map', name: 'Orthophoto' }));
  await createProject(phone.storage, { name: 'Line 4', description: '', mapId: 'map' });
  await launchApp(phone);

  await press(/^Orthophoto/);

  await screen.findByText('Line 4');
  expect(screen.queryByText('Survey')).toBeNull();
});

test("shows a project's feature count", async () => {
  const phone = await createPhoneWithProject();
  await createFeatures(phone.storage, phone.layers[0].id, [createPoint(), createPoint()]);

  await openProjectList(phone);

  expect(await screen.findByText('2 features · Edited today')).toBeOnTheScreen();
});

test('shows a new name in the list', async () => {
  await openProjectList(await createPhoneWithProject());
  await press('Options for Survey', 'Rename');

  await typeText('Name', 'Line 5');
  await press('Save');

  expect(await screen.findByRole('button', { name: 'Options for Line 5' })).toBeOnTheScreen();
});

test('changes the base map', async () => {
  const phone = await createPhoneWithProject();
  await insertMap(phone.storage, createBaseMap({ id: 'map', name: 'Orthophoto' }));
  await openProjectList(phone);
  await press('Options for Survey', 'Change base map');

  await fireEvent.press(await screen.findByRole('radio', { name: /^Orthophoto/ }));

  await waitFor(() =>
    expect(getEntity(phone.storage.store, 'projects', phone.projectId).mapId).toBe('map'),
  );
});

describe('a missing base map', () => {
  async function createPhoneWithMissingMap() {
    const phone = await createPhoneWithProject();
    const { storage, projectId } = phone;
    await storage.database.write(async (transaction) => {
      await updateRow(transaction, 'projects', projectId, { missing_map_name: 'Orthophoto' });
      await publishRow(storage, transaction, PROJECT_MIRROR, projectId);
    });
    return phone;
  }

  test('is named on the card', async () => {
    await openProjectList(await createPhoneWithMissingMap());

    expect(await screen.findByText('Waiting for “Orthophoto”')).toBeOnTheScreen();
  });

  test('can be imported from the map', async () => {
    const phone = await createPhoneWithMissingMap();
    await openProject(phone);

    await press('Base map missing', 'Import map');

    expect(phone.services.filePicker.pickFile).toHaveBeenCalled();
  });

  test('is forgotten after choosing no base map', async () => {
    await openProjectList(await createPhoneWithMissingMap());
    await press('Options for Survey', /^Change base map/);

    await fireEvent.press(await screen.findByRole('radio', { name: /^No base map/ }));

    await waitFor(() => expect(screen.queryAllByText(/^Waiting for/)).toEqual([]));
  });
});

test('deletes a project after confirmation', async () => {
  await openProjectList(await createPhoneWithProject());

  await press('Options for Survey', 'Delete', 'Delete project');

  expect(await screen.findByText('No projects yet.')).toBeOnTheScreen();
});

test('brings a deleted project back with Undo', async () => {
  await openProjectList(await createPhoneWithProject());
  await press('Options for Survey', 'Delete', 'Delete project');

  await press('Undo');

  expect(await screen.findByText('Survey')).toBeOnTheScreen();
});

test('restores a deleted project from Recently deleted', async () => {
  await openProjectList(await createPhoneWithProject());
  await press('Options for Survey', 'Delete', 'Delete project', 'Recently deleted');

  await press(/^Restore/, 'Back');

  expect(await screen.findByRole('button', { name: 'Options for Survey' })).toBeOnTheScreen();
});
