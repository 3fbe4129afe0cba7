import { importMap } from '@offline-mapper/core/map-catalog/import-map.ts';
import { getEntity } from '@offline-mapper/core/storage/entity-store.ts';
import { setProjectMap } from '@offline-mapper/core/storage/projects.ts';
import { getSettings, updateSettings } from '@offline-mapper/core/storage/settings.ts';
import { createPoint } from '@offline-mapper/core/testing/factories.ts';
import { createExternalFile, writeMbtiles } from '@offline-mapper/core/testing/mbtiles.ts';
import {
  createDevice,
  mergeFile,
  runOnFile,
  sendFile,
} from '@offline-mapper/core/testing/merge.ts';
import { createTemporaryDirectory } from '@offline-mapper/core/testing/platform.ts';
import { createFeatures } from '@offline-mapper/core/testing/storage.ts';
import { act, screen, waitFor } from '@testing-library/react-native';
import {
  createPhoneWithProject,
  launchApp,
  openProject,
  press,
  typeText,
} from '../../../testing/render-app.tsx';

const NAME_LABEL = 'Your name · Optional';
const SENT_TEXT = 'Sent or backed up today · No changes since';

async function createPhoneWithPoint() {
  const phone = await createPhoneWithProject();
  await createFeatures(phone.storage, phone.layers[0].id, [createPoint()]);
  return phone;
}

async function createPhoneWithMap() {
  const phone = await createPhoneWithPoint();
  const path = `${createTemporaryDirectory()}/orthophoto.mbtiles`;
  writeMbtiles(path);
  const map = await importMap(phone.storage, createExternalFile(path));
  await setProjectMap(phone.storage, phone.projectId, map.id);
  return phone;
}

/** The project has one point of its own, and two that were merged from another phone. */
async function createPhoneAfterMerge() {
  const phone = await createPhoneWithPoint();
  const otherStorage = await createDevice();
  await mergeFile(otherStorage, await sendFile(phone.storage, phone.projectId));
  await createFeatures(otherStorage, phone.layers[0].id, [createPoint(1, 1), createPoint(2, 2)]);
  await mergeFile(phone.storage, await sendFile(otherStorage, phone.projectId));
  return phone;
}

async function openOption(name, phone = undefined) {
  phone ??= await createPhoneWithPoint();
  await launchApp(phone);
  await press(/^All projects/, 'Options for Survey', name);
  return phone;
}

async function waitForSharedPath({ services }) {
  await waitFor(() => expect(services.sharing.shareFile).toHaveBeenCalled());
  return services.sharing.shareFile.mock.lastCall[0].path;
}

function countSharedPoints(path) {
  return runOnFile(path, 'SELECT 1 FROM Points').length;
}

/** Returns the project's `sentAtMs` once the queued writes have finished. */
async function readSentAtMs({ storage, projectId }) {
  await act(() => storage.database.write(async () => undefined));
  return getEntity(storage.store, 'projects', projectId).sentAtMs;
}

describe('Send project', () => {
  test('says what the file will contain', async () => {
    await openOption(/^Send project/);

    expect(await screen.findByText('1 point')).toBeOnTheScreen();
  });

  test('shares a GeoPackage from the map, without a name', async () => {
    const phone = await createPhoneWithPoint();
    await openProject(phone);

    await press('Project menu', /^Send project/, 'Send');

    expect(countSharedPoints(await waitForSharedPath(phone))).toBe(1);
  });

  test.each(['Send', 'Save to device'])('marks the project as sent after "%s"', async (label) => {
    await openOption(/^Send project/);

    await press(label);

    expect(await screen.findByText(SENT_TEXT)).toBeOnTheScreen();
  });

  test('counts the changes that follow', async () => {
    const { storage, layers } = await openOption(/^Send project/);
    await press('Send');
    await screen.findByText(SENT_TEXT);

    await act(() => createFeatures(storage, layers[0].id, [createPoint(), createPoint()]));

    expect(screen.getByText('Sent or backed up today · 2 changes since')).toBeOnTheScreen();
  });

  test('stays unsent when the share sheet is dismissed', async () => {
    const phone = await openOption(/^Send project/);
    phone.services.sharing.shareFile.mockResolvedValue(false);

    await press('Send');

    await waitForSharedPath(phone);
    expect(await readSentAtMs(phone)).toBeNull();
  });

  async function sendWithUnknownResult() {
    const phone = await openOption(/^Send project/);
    phone.services.sharing.shareFile.mockResolvedValue(null);
    await press('Send');
    await screen.findByText('Did you send the project?');
    return phone;
  }

  test('shows as sent when the user confirms what the system left unknown', async () => {
    await sendWithUnknownResult();

    await press('Yes, I sent it');

    expect(await screen.findByText(SENT_TEXT)).toBeOnTheScreen();
  });

  test('stays unsent when the user denies what the system left unknown', async () => {
    const phone = await sendWithUnknownResult();

    await press('Not yet');

    expect(await readSentAtMs(phone)).toBeNull();
  });

  test('explains a failed write, and can try again', async () => {
    const { platform } = await openOption(/^Send project/);
    platform.faults.isDiskFull = true;
    await press('Send');
    await screen.findByText('Your device is full.');
    platform.faults.isDiskFull = false;

    await press('Try again');

    expect(await screen.findByText(SENT_TEXT)).toBeOnTheScreen();
  });

  test('offers to share the base map, then returns', async () => {
    const phone = await openOption(/^Send project/, await createPhoneWithMap());

    await press('Share map');

    expect(await waitForSharedPath(phone)).toMatch(/\.mbtiles$/);
    expect(await screen.findByRole('button', { name: 'Send' })).toBeOnTheScreen();
  });
});

describe('the name', () => {
  test.each(['Send', 'Close'])('is stored on "%s"', async (label) => {
    const { storage } = await openOption(/^Send project/);
    await typeText(NAME_LABEL, 'Crew B ');

    await press(label);

    await waitFor(() => expect(screen.queryByRole('dialog')).toBeNull());
    await waitFor(() => expect(getSettings(storage).authorName).toBe('Crew B'));
  });

  test('is not requested when it is set', async () => {
    const phone = await createPhoneWithPoint();
    await updateSettings(phone.storage, { authorName: 'Crew B' });

    await openOption(/^Send project/, phone);

    await screen.findByText('1 point');
    expect(screen.queryByLabelText(NAME_LABEL)).toBeNull();
  });

  test('is not in the export event of diagnostics', async () => {
    const { services } = await openOption(/^Send project/);
    await typeText(NAME_LABEL, 'Kowalska');

    await press('Send');

    const { sentEvents } = services.diagnostics;
    await screen.findByText(SENT_TEXT);
    await waitFor(() =>
      expect(sentEvents).toContainEqual(expect.objectContaining({ format: 'geopackage' })),
    );
    expect(JSON.stringify(sentEvents)).not.toContain('Kowalska');
  });
});

describe('Send as template', () => {
  test('shares the layers without features', async () => {
    const phone = await openOption(/^Send as template/);

    await press('Send');

    expect(countSharedPoints(await waitForSharedPath(phone))).toBe(0);
  });

  test('leaves the project unsent', async () => {
    const phone = await openOption(/^Send as template/);

    await press('Send');

    await waitForSharedPath(phone);
    expect(await readSentAtMs(phone)).toBeNull();
  });
});

test('exporting the whole project as GeoPackage counts as sending it', async () => {
  const phone = await openOption('Export');
  await screen.findByText('1 point');

  await press('Export and share');

  await waitForSharedPath(phone);
  expect(await readSentAtMs(phone)).not.toBeNull();
});

describe('Undo merge', () => {
  test('removes the merged features after confirmation', async () => {
    await openOption(/^Undo merge/, await createPhoneAfterMerge());

    await press('Undo merge');

    expect(await screen.findByText('1 feature · Edited today')).toBeOnTheScreen();
  });

  test('explains that an edit has ended it', async () => {
    const { storage, layers } = await openOption(/^Undo merge/, await createPhoneAfterMerge());
    await act(() => createFeatures(storage, layers[0].id, [createPoint()]));

    await press('Undo merge');

    expect(await screen.findByText('This merge can no longer be undone.')).toBeOnTheScreen();
  });

  test('is not offered without a merge', async () => {
    await openProject(await createPhoneWithPoint());

    await press('Project menu');

    await screen.findByText('Send project');
    expect(screen.queryByText('Undo merge')).toBeNull();
  });

  test.each([/^Send project/, 'Export'])('is announced to end in %s', async (option) => {
    await openOption(option, await createPhoneAfterMerge());

    expect(await screen.findByText(/the last merge can’t be undone/)).toBeOnTheScreen();
  });
});
