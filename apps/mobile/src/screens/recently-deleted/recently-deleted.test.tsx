import { createFeature, setFeatureDeleted } from '@offline-mapper/core/storage/features.ts';
import { listLayers } from '@offline-mapper/core/storage/layers.ts';
import {
  DELETED_PAGE_SIZE,
  listDeletedItems,
} from '@offline-mapper/core/storage/recently-deleted.ts';
import { setFeaturesDeleted } from '@offline-mapper/core/testing/bulk-edits.ts';
import { createFeatureContent, createPoint } from '@offline-mapper/core/testing/factories.ts';
import { createFeatures } from '@offline-mapper/core/testing/storage.ts';
import { screen, waitFor } from '@testing-library/react-native';
import { createPhoneWithProject, openProject, press } from '../../../testing/render-app.tsx';

const DAY_MS = 86_400_000;

/** Opens the list with a deleted point for each of `names`, `ageDays` after their deletion. */
async function openDeletedPoints(names, ageDays = 0) {
  const phone = await createPhoneWithProject();
  const [{ id: layerId, titleFieldId }] = phone.layers;
  for (const name of names) {
    const content = createFeatureContent({ attributes: { [titleFieldId]: name } });
    const featureId = await createFeature(phone.storage, layerId, content);
    await setFeatureDeleted(phone.storage, featureId, true);
  }
  phone.platform.clock.advance(ageDays * DAY_MS);
  await openProject(phone);
  await press('Project menu', 'Recently deleted');
  return phone;
}

async function listDeletedTitles({ storage, projectId }) {
  return (await listDeletedItems(storage, projectId)).map(({ title }) => title);
}

test('shows the days that are left', async () => {
  await openDeletedPoints(['Gate'], 12);

  expect(await screen.findByText('18 days left')).toBeOnTheScreen();
});

test('restores a feature into its layer', async () => {
  const { storage, projectId } = await openDeletedPoints(['Gate']);

  await press('Restore Gate');

  await screen.findByText('Nothing deleted.');
  expect(listLayers(storage, projectId)[0].statistics.featureCount).toBe(1);
});

test('deletes only the chosen item for good', async () => {
  const phone = await openDeletedPoints(['Gate', 'Well']);

  await press('Delete Gate for good', 'Delete for good');

  await screen.findByRole('button', { name: 'Restore Well' });
  await waitFor(() => expect(screen.queryByText('Gate')).toBeNull());
  expect(await listDeletedTitles(phone)).toEqual(['Well']);
});

test('empties the list after confirmation', async () => {
  const phone = await openDeletedPoints(['Gate', 'Well']);

  await press('Empty the list', 'Delete for good');

  await screen.findByText('Nothing deleted.');
  expect(await listDeletedTitles(phone)).toEqual([]);
});

test('empties the list on a second attempt after a full disk', async () => {
  const phone = await openDeletedPoints(['Gate']);
  await press('Empty the list');
  phone.platform.faults.isDiskFull = true;
  await press('Delete for good');
  await screen.findByText('Your device is full.');
  phone.platform.faults.isDiskFull = false;

  await press('Delete for good');

  expect(await screen.findByText('Nothing deleted.')).toBeOnTheScreen();
});

test('keeps the list when emptying is cancelled', async () => {
  const phone = await openDeletedPoints(['Gate']);

  await press('Empty the list', 'Cancel');

  expect(await listDeletedTitles(phone)).toEqual(['Gate']);
});

test('counts the items that are not loaded yet before emptying the list', async () => {
  const phone = await createPhoneWithProject();
  const layerId = phone.layers[0].id;
  const points = Array(DELETED_PAGE_SIZE + 20).fill(createPoint());
  const featureIds = await createFeatures(phone.storage, layerId, points);
  await setFeaturesDeleted(phone.storage, { layerId, featureIds }, true);
  await openProject(phone);

  await press('Project menu', 'Recently deleted', 'Empty the list');

  expect(await screen.findByText('Delete 120 items for good?')).toBeOnTheScreen();
});
