import { openDraftForm } from '@offline-mapper/core/collection/drafts.ts';
import { createDraftSaver, loadDraft } from '@offline-mapper/core/storage/drafts.ts';
import { createProject } from '@offline-mapper/core/storage/projects.ts';
import { createPoint } from '@offline-mapper/core/testing/factories.ts';
import { matchNumbers, parseMetricPath } from '@offline-mapper/core/testing/shapes.ts';
import { act, screen, waitFor } from '@testing-library/react-native';
import {
  startDrawing,
  tapPath,
  walkPath,
  saveFeature,
  createPhoneWithDraft,
  offerDraft,
} from '../../../../testing/drawing.ts';
import { emitFix, launchApp, press, typeText } from '../../../../testing/render-app.tsx';

describe('a point', () => {
  async function placeAtFix() {
    const phone = await startDrawing(/^Point/);
    await emitFix(phone, { accuracyM: 4 });
    await press('At GPS');
    await screen.findByText(/· ± 4 m$/);
    return phone;
  }

  test('takes the accuracy of its fix', async () => {
    const phone = await placeAtFix();

    expect(await saveFeature(phone, 'point')).toMatchObject({ accuracyM: 4 });
  });

  test('loses the accuracy when it is moved by hand', async () => {
    const phone = await placeAtFix();

    await tapPath('50 0');

    expect(await saveFeature(phone, 'point')).toMatchObject({ accuracyM: null });
  });

  test('goes to typed coordinates', async () => {
    const phone = await startDrawing(/^Point/);

    await press('Type');
    await typeText('Coordinates', '33 30 00 S, 70 15 00 W');
    await press('Place point');

    expect((await saveFeature(phone, 'point')).geometry).toEqual(createPoint(-70.25, -33.5));
  });

  test('averages fixes, showing their count and spread', async () => {
    const phone = await startDrawing(/^Point/);
    await press('Average');
    await screen.findByRole('button', { name: 'Stop' });

    await walkPath(phone, '-2 0, 2 0');

    expect(screen.getByLabelText('Readings: 2')).toBeOnTheScreen();
    expect(screen.getByLabelText('Spread: 2.0 m')).toBeOnTheScreen();
    const { geometry } = await saveFeature(phone, 'point');
    expect(geometry.coordinates).toEqual(matchNumbers([10, 47.5], 7));
  });
});

describe('walking', () => {
  async function startWalking() {
    const phone = await startDrawing(/^Line/);
    await press('Walk');
    await screen.findByRole('button', { name: 'Stop' });
    return phone;
  }

  test('adds the usable fixes and stores their worst accuracy', async () => {
    const phone = await startWalking();

    await walkPath(phone, '0 0, 1 0, 20 0');
    await walkPath(phone, '90 90', 40);
    await walkPath(phone, '40 0', 8);

    expect(await saveFeature(phone, 'line')).toMatchObject({
      geometry: { coordinates: parseMetricPath('0 0, 20 0, 40 0') },
      accuracyM: 8,
    });
  });

  test('keeps the screen awake until it stops', async () => {
    const { services } = await startWalking();
    const releaseScreen = services.device.keepScreenAwake.mock.results[0].value;
    expect(releaseScreen).not.toHaveBeenCalled();

    await press('Stop');

    expect(releaseScreen).toHaveBeenCalledTimes(1);
  });

  test('needs location', async () => {
    const { device } = await startDrawing(/^Line/);
    device.locationAccess = 'denied';

    await press('Walk');

    expect(await screen.findByText('Location needed')).toBeOnTheScreen();
  });
});

describe('the draft', () => {
  test('is discarded by the back button only after a question', async () => {
    const { device, storage, projectId } = await startDrawing(/^Line/);
    await tapPath('0 0');

    await act(async () => device.pressBack());
    expect(await loadDraft(storage, projectId)).not.toBeNull();
    await press('Discard');

    await screen.findByRole('button', { name: 'Add' });
    expect(await loadDraft(storage, projectId)).toBeNull();
  });

  test('is cancelled without a question while it is empty', async () => {
    await startDrawing(/^Line/);

    await press('Cancel');

    expect(await screen.findByRole('button', { name: 'Add' })).toBeOnTheScreen();
  });

  test('warns while it cannot be stored, and can be saved afterwards', async () => {
    const phone = await startDrawing(/^Line/);
    phone.platform.faults.isDiskFull = true;

    await tapPath('0 0, 50 0');

    await screen.findByText(/^Your device is full\. Keep the app open/);
    phone.platform.faults.isDiskFull = false;
    expect((await saveFeature(phone, 'line')).geometry.coordinates).toHaveLength(2);
  });

  test('stays on offer when the back button is pressed', async () => {
    const phone = await createPhoneWithDraft();
    await offerDraft(phone);

    await act(async () => phone.device.pressBack());

    expect(screen.getByText('New line in Lines')).toBeOnTheScreen();
  });

  test('continues at the form when it was left there', async () => {
    const phone = await createPhoneWithDraft();
    const draft = await loadDraft(phone.storage, phone.projectId);
    await createDraftSaver(phone.storage)(await openDraftForm(phone.storage, draft));
    await offerDraft(phone);

    await press('Continue');

    expect(await screen.findByLabelText(/^Name/)).toBeOnTheScreen();
  });

  test('can be discarded from the offer', async () => {
    const phone = await createPhoneWithDraft();
    await offerDraft(phone);

    await press('Discard');

    await waitFor(async () => expect(await loadDraft(phone.storage, phone.projectId)).toBeNull());
  });

  test('lets the user leave the project when it cannot be discarded', async () => {
    const phone = await createPhoneWithDraft();
    await offerDraft(phone);
    phone.platform.faults.isDiskFull = true;

    await press('Discard', 'Close');

    expect(await screen.findByRole('heading', { name: 'Projects' })).toBeOnTheScreen();
  });

  test('is not offered in another project', async () => {
    const phone = await createPhoneWithDraft();
    await createProject(phone.storage, { name: 'Orchard', description: '', mapId: null });
    await launchApp(phone);

    await press(/^All projects/, /^Orchard/, 'Add', /^Line/);

    expect(await screen.findByLabelText('Points: 0')).toBeOnTheScreen();
  });
});
