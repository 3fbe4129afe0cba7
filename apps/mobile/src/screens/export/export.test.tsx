import { createMark } from '@offline-mapper/core/storage/marks.ts';
import { createPoint, createRectangle } from '@offline-mapper/core/testing/factories.ts';
import { createFeatures } from '@offline-mapper/core/testing/storage.ts';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { readFileSync } from 'node:fs';
import { createPhoneWithProject, launchApp, press } from '../../../testing/render-app.tsx';

async function openExport(phone) {
  await launchApp(phone);
  await press(/^All projects/, 'Options for Survey', 'Export');
}

/** Opens Export for a project with one point and two polygons. */
async function openExportWithFeatures() {
  const phone = await createPhoneWithProject();
  const [pointLayer, , polygonLayer] = phone.layers;
  await createFeatures(phone.storage, pointLayer.id, [createPoint()]);
  await createFeatures(
    phone.storage,
    polygonLayer.id,
    Array(2).fill(createRectangle([0, 0, 1, 1])),
  );
  await openExport(phone);
  await screen.findByText('1 point · 2 polygons');
  return phone;
}

async function choose(role, name) {
  await fireEvent.press(await screen.findByRole(role, { name }));
  await waitFor(() => expect(screen.queryByText('Checking…')).toBeNull());
}

test('says that GPX skips polygons before anything is written', async () => {
  await openExportWithFeatures();

  await choose('radio', /^GPX/);

  expect(screen.getByText('2 polygons will be skipped')).toBeOnTheScreen();
});

test('says that GPX leaves marks out', async () => {
  const phone = await createPhoneWithProject();
  const mark = {
    kind: 'text',
    geometry: createPoint(),
    text: 'Gate',
    color: '#F0413E',
    widthPx: 4,
  };
  await createMark(phone.storage, phone.projectId, mark);
  await openExport(phone);

  await choose('radio', /^GPX/);

  expect(screen.getByText('1 mark will be left out')).toBeOnTheScreen();
});

test('shares a file with only the checked layers', async () => {
  const { services } = await openExportWithFeatures();
  await choose('radio', 'Layers');
  await choose('checkbox', /^Polygons/);
  await choose('radio', /^GeoJSON/);

  await press('Export and share');

  await waitFor(() => expect(services.sharing.shareFile).toHaveBeenCalled());
  const [{ path }] = services.sharing.shareFile.mock.lastCall;
  expect(JSON.parse(readFileSync(path, 'utf8')).features).toMatchObject([
    { geometry: createPoint() },
  ]);
});

test('confirms a file that was saved to the device', async () => {
  const { services } = await openExportWithFeatures();
  services.sharing.saveFile.mockResolvedValue(true);

  await press('Save to device');

  expect(await screen.findByText('Saved to your device')).toBeOnTheScreen();
});

test('shares nothing when the write fails', async () => {
  const { services, platform } = await openExportWithFeatures();
  await choose('radio', /^GPX/);
  platform.faults.isDiskFull = true;

  await press('Export and share');

  await screen.findByText('Your device is full.');
  expect(services.sharing.shareFile).not.toHaveBeenCalled();
});

test('cannot export an empty project as GPX', async () => {
  await openExport(await createPhoneWithProject());

  await choose('radio', /^GPX/);

  await screen.findByText('Nothing to export in this format.');
  expect(screen.getByRole('button', { name: 'Export and share' })).toBeDisabled();
});

test('asks for a layer when all of them are unchecked', async () => {
  await openExportWithFeatures();
  await choose('radio', 'Layers');

  for (const name of [/^Points/, /^Lines/, /^Polygons/]) await choose('checkbox', name);

  expect(screen.getByText('Choose the layers to export.')).toBeOnTheScreen();
});

test('checks the data again after a failed read', async () => {
  const { storage } = await openExportWithFeatures();
  jest.spyOn(storage.database, 'read').mockRejectedValueOnce(new Error('disk I/O error'));
  await choose('radio', /^GPX/);
  await screen.findByText('The export wasn’t prepared.');

  await press('Try again');

  expect(await screen.findByText('1 waypoint')).toBeOnTheScreen();
});
