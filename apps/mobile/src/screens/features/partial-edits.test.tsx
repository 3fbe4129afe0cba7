import { BULK_BATCH_SIZE } from '@offline-mapper/core/storage/bulk-edits.ts';
import { getLayer } from '@offline-mapper/core/testing/collection.ts';
import { createPoint } from '@offline-mapper/core/testing/factories.ts';
import { createFeatures } from '@offline-mapper/core/testing/storage.ts';
import { screen, waitFor } from '@testing-library/react-native';
import {
  createPhoneWithProject,
  openProject,
  press,
  typeText,
} from '../../../testing/render-app.tsx';

/** Selects one feature more than a batch, on a disk that is full after the next commit. */
async function selectAllBeforeDiskIsFull() {
  const phone = await createPhoneWithProject();
  const { storage, platform, layers } = phone;
  await createFeatures(storage, layers[0].id, Array(BULK_BATCH_SIZE + 1).fill(createPoint()));
  await openProject(phone);
  await press('Project menu', /^Features/, 'Select', 'All');
  await screen.findByText('2,001 selected');
  // Each batch publishes its project as it commits.
  const listenerId = storage.store.addTableListener('projects', () => {
    storage.store.delListener(listenerId);
    platform.faults.isDiskFull = true;
  });
  const getFeatureCount = () => getLayer(storage, layers[0].id).statistics.featureCount;
  return { faults: platform.faults, getFeatureCount };
}

async function deletePartly() {
  const phone = await selectAllBeforeDiskIsFull();
  await press('Delete');
  await screen.findByText('Only 2,000 points deleted');
  phone.faults.isDiskFull = false;
  return phone;
}

test('finishes a deletion that stopped midway', async () => {
  const { getFeatureCount } = await deletePartly();

  await press('Finish the rest');

  expect(await screen.findByText('2,001 points deleted')).toBeOnTheScreen();
  expect(getFeatureCount()).toBe(0);
});

test('undoes a deletion that stopped midway', async () => {
  const { getFeatureCount } = await deletePartly();

  await press('Undo');

  await waitFor(() => expect(getFeatureCount()).toBe(2001));
});

test('says how many values were set before a failure', async () => {
  await selectAllBeforeDiskIsFull();
  await press('Set value', /^Name/);
  await typeText('Name', 'Pole');

  await press('Set on 2,001 points');

  expect(await screen.findByText('Only 2,000 points changed')).toBeOnTheScreen();
  expect(screen.getByText('1 point couldn’t be changed.')).toBeOnTheScreen();
});
