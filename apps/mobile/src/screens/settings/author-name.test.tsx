import { createFeature } from '@offline-mapper/core/storage/features.ts';
import { getSettings, updateSettings } from '@offline-mapper/core/storage/settings.ts';
import { createFeatureContent, createPoint } from '@offline-mapper/core/testing/factories.ts';
import { updateFeature } from '@offline-mapper/core/testing/update-feature.ts';
import { act, screen, waitFor } from '@testing-library/react-native';
import {
  createPhoneWithSurvey,
  expectPoleRows,
  openFeatureList,
} from '../../../testing/analysis.ts';
import { openPoleCard, POLE_POSITION } from '../../../testing/describe-features.tsx';
import {
  createPhoneWithProject,
  launchApp,
  press,
  typeText,
} from '../../../testing/render-app.tsx';

const NAME_LABEL = 'Your name · Optional';

async function openSettings(authorName = '') {
  const phone = await createPhoneWithProject();
  await updateSettings(phone.storage, { authorName });
  await launchApp(phone);
  await press('Settings');
  return phone;
}

/** Adds a point without attributes to the first layer, and returns its id. */
async function createPointAs({ storage, layers }, authorName) {
  await updateSettings(storage, { authorName });
  const content = createFeatureContent({ geometry: createPoint(...POLE_POSITION) });
  return createFeature(storage, layers[0].id, content);
}

describe('Settings', () => {
  test('stores the name without surrounding spaces', async () => {
    const { storage } = await openSettings();
    await press(/^Add your name/);

    await typeText(NAME_LABEL, ' Crew B ');
    await press('Save');

    await screen.findByRole('button', { name: /^Crew B/ });
    expect(getSettings(storage).authorName).toBe('Crew B');
  });

  test('removes the name when it is emptied', async () => {
    await openSettings('Crew B');
    await press(/^Crew B/);

    await typeText(NAME_LABEL, '');
    await press('Save');

    expect(await screen.findByText('Add your name')).toBeOnTheScreen();
  });

  test('keeps the typed name when the write fails', async () => {
    const { platform } = await openSettings();
    await press(/^Add your name/);
    await typeText(NAME_LABEL, 'Crew B');
    platform.faults.isDiskFull = true;

    await press('Save');

    await screen.findByText('Your device is full.');
    expect(screen.getByLabelText(NAME_LABEL)).toHaveDisplayValue('Crew B');
  });

  test('keeps the name out of diagnostics, even when an error quotes it', async () => {
    const { storage, services } = await openSettings('Kowalska');
    await press(/^Kowalska/);
    await typeText(NAME_LABEL, 'Nowak');
    jest
      .spyOn(storage.database, 'write')
      .mockRejectedValueOnce(new Error('cannot replace Kowalska with Nowak'));

    await press('Save');

    const { sentEvents } = services.diagnostics;
    await waitFor(() => expect(sentEvents.map(({ kind }) => kind)).toEqual(['launch', 'error']));
    const agentCalls = services.diagnostics.startAgent.mock.calls;
    expect(JSON.stringify([sentEvents, agentCalls])).not.toMatch(/Kowalska|Nowak/);
  });
});

describe('Feature Card', () => {
  test('shows only who added an unchanged feature', async () => {
    const phone = await createPhoneWithProject();
    await createPointAs(phone, 'Crew A');

    await openPoleCard(phone);

    await screen.findByText('by Crew A');
    expect(screen.queryByText('Last changed')).toBeNull();
  });

  test('shows who changes the open feature', async () => {
    const phone = await createPhoneWithProject();
    const featureId = await createPointAs(phone, 'Crew A');
    await updateSettings(phone.storage, { authorName: 'Crew B' });
    await openPoleCard(phone);

    await act(() =>
      updateFeature(phone.storage, featureId, { geometry: createPoint(10, 47.5001) }),
    );

    expect(await screen.findByText('by Crew B')).toBeOnTheScreen();
  });
});

describe('Features list', () => {
  test('filters by person', async () => {
    const phone = await createPhoneWithSurvey();
    await createPointAs(phone, 'Crew B');
    await openFeatureList(phone);

    await press('Filter', 'Added or last changed by', /^Crew B/);

    await screen.findByRole('button', { name: 'Remove filter Person: Crew B' });
    await expectPoleRows(['Unnamed point']);
  });

  test('explains a layer without names', async () => {
    await openFeatureList();

    await press('Filter', 'Added or last changed by');

    expect(await screen.findByText('No names in this layer yet.')).toBeOnTheScreen();
  });
});
