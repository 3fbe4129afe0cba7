import { listEntities } from '@offline-mapper/core/storage/entity-store.ts';
import { listNewestFeatures } from '@offline-mapper/core/storage/feature-queries.ts';
import { act, screen } from '@testing-library/react-native';
import {
  DATED_WELL,
  pickInCatalog,
  selectOption,
  answerQuestion,
  finishImport,
} from '../../../testing/imports.ts';
import { press, typeText } from '../../../testing/render-app.tsx';

async function readFirstFeature({ storage }) {
  const [layer] = listEntities(storage.store, 'layers');
  const [{ attributes }] = await listNewestFeatures(storage, layer.id, 1);
  return Object.fromEntries(layer.fields.map(({ id, label }) => [label, attributes[id]]));
}

/** Makes every further read of a file wait until the returned function is called. */
function suspendReads({ platform: { fileSystem } }) {
  const { openReader } = fileSystem;
  const { promise, resolve } = Promise.withResolvers();
  fileSystem.openReader = (uri) => promise.then(() => openReader(uri));
  return resolve;
}

test('decodes text with the encoding whose sample was chosen', async () => {
  const phone = await pickInCatalog(Buffer.from('Name,Lat,Lon\nS\xe3o Jos\xe9,-8,-35\n', 'latin1'));

  await answerQuestion(/^São José.*Western European$/);
  await finishImport();

  expect(await readFirstFeature(phone)).toMatchObject({ Name: 'São José' });
});

test('neither offers nor assumes WGS 84 for projected coordinates', async () => {
  await pickInCatalog('Name,X,Y\nTower,155000,463000\n');

  expect(await screen.findByRole('button', { name: 'Continue' })).toBeDisabled();
  expect(screen.queryByText('WGS 84')).toBeNull();
});

test('places data with a coordinate system from the search', async () => {
  await pickInCatalog('Name,X,Y\nTower,155000,463000\n');
  await press('Search coordinate systems');
  await typeText('Name or EPSG code', '28992');

  await press(/^Amersfoort \/ RD New/, 'Continue');

  // The origin of the Dutch grid is at 52.15517° N, 5.38721° E.
  expect(await screen.findByText(/52\.155.*5\.387/)).toBeOnTheScreen();
});

test('takes the location from the chosen columns, and offers WGS 84 where it fits', async () => {
  await pickInCatalog('Name,First,Second\nNorth,51.2,4.4\n');
  await press(/^Longitude or easting/);
  await selectOption(/^Second/);
  await press(/^Latitude or northing/);
  await answerQuestion(/^First/);

  await answerQuestion(/^WGS 84/);

  expect(await screen.findByText(/51\.200.*4\.400/)).toBeOnTheScreen();
});

test('reads numbers with the chosen decimal separator', async () => {
  const phone = await pickInCatalog('Name;Depth;Lat;Lon\nNorth;1.500;51;4\n');

  await answerQuestion(/^1500/);
  await finishImport();

  expect(await readFirstFeature(phone)).toMatchObject({ Depth: 1500 });
});

test('uses an answer that was changed from the preview', async () => {
  const phone = await pickInCatalog(DATED_WELL);
  await answerQuestion(/Day first/);

  await press(/^Dates/);
  await answerQuestion(/Month first/);
  await finishImport();

  expect(await readFirstFeature(phone)).toMatchObject({ Visited: '2025-03-04' });
});

test('returns to the answered question on the back button', async () => {
  const { device } = await pickInCatalog(DATED_WELL);
  await answerQuestion(/Day first/);
  await screen.findByText('Import into');

  await act(async () => device.pressBack());

  expect(screen.getByRole('radio', { name: /Day first/ })).toBeChecked();
});

test('returns to the question when reading is cancelled', async () => {
  const phone = await pickInCatalog(DATED_WELL);
  await selectOption(/Day first/);
  const resumeReads = suspendReads(phone);
  await press('Continue', 'Cancel');

  await act(async () => resumeReads());

  expect(screen.getByRole('radio', { name: /Day first/ })).toBeChecked();
});
