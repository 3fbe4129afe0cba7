import { setFeaturesDeleted } from '@offline-mapper/core/testing/bulk-edits.ts';
import { getLayer } from '@offline-mapper/core/testing/collection.ts';
import { DAY_MS } from '@offline-mapper/core/testing/deleted-items.ts';
import {
  afterNextEdit,
  createTwoBatchProject,
  interruptEdit,
} from '@offline-mapper/core/testing/interruptions.ts';
import { queryRows } from '@offline-mapper/core/testing/storage.ts';
import { screen, waitFor } from '@testing-library/react-native';
import { createPhone, launchApp, press, typeText } from '../../../testing/render-app.tsx';

let project, phone, storage, faults;

beforeEach(async () => {
  project = await createTwoBatchProject();
  await project.storage.database.close();
  phone = createPhone(project.platform);
  storage = await phone.services.getStorage();
  faults = project.platform.faults;
});

function getFeatureCount() {
  return getLayer(storage, project.layerId).statistics.featureCount;
}

describe('on a disk that is full after the first batch', () => {
  beforeEach(async () => {
    await launchApp(phone);
    await press(/^All projects/, /^Line 4/, 'Project menu', /^Features/, 'Select', 'All');
    await screen.findByText('2,002 selected');
    void afterNextEdit(storage, () => (faults.isDiskFull = true));
  });

  async function deletePartly() {
    await press('Delete');
    await screen.findByText('Only 2,000 points deleted');
    faults.isDiskFull = false;
  }

  test('finishes a deletion', async () => {
    await deletePartly();

    await press('Finish the rest');

    expect(await screen.findByText('2,002 points deleted')).toBeOnTheScreen();
    expect(getFeatureCount()).toBe(0);
  });

  test('undoes a deletion', async () => {
    await deletePartly();

    await press('Undo');

    await waitFor(() => expect(getFeatureCount()).toBe(2002));
  });

  test('says how many values were set', async () => {
    await press('Set value', /^Name/);
    await typeText('Name', 'Mast');

    await press('Set on 2,002 points');

    expect(await screen.findByText('Only 2,000 points changed')).toBeOnTheScreen();
    expect(screen.getByText(/^2 points couldn’t be changed yet/)).toBeOnTheScreen();
  });
});

describe('a launch after an interrupted deletion', () => {
  beforeEach(() =>
    interruptEdit({ ...project, storage }, () => setFeaturesDeleted(storage, project, true)),
  );

  test('finishes it', async () => {
    await launchApp(phone);

    expect(await screen.findByText('2,002 points deleted')).toBeOnTheScreen();
    expect(getFeatureCount()).toBe(0);
  });

  test('can undo all of it', async () => {
    await launchApp(phone);

    await press('Undo');

    expect(await screen.findByText('2,002 points restored')).toBeOnTheScreen();
  });

  test('says what remains while the disk is full', async () => {
    faults.isDiskFull = true;
    await launchApp(phone);

    await press('Details');

    expect(await screen.findByText(/^2 points couldn’t be deleted yet/)).toBeOnTheScreen();
  });
});

test('a launch purges a bulk deletion that has expired', async () => {
  await setFeaturesDeleted(storage, project, true);
  project.platform.clock.advance(30 * DAY_MS);

  await launchApp(phone);

  await waitFor(async () => expect(await queryRows(storage, 'SELECT 1 FROM features')).toEqual([]));
});
