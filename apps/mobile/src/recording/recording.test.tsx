import { createProject } from '@offline-mapper/core/storage/projects.ts';
import { getActiveTrack, listTracks } from '@offline-mapper/core/storage/tracks.ts';
import { createPointFixes } from '@offline-mapper/core/testing/simulated-route.ts';
import { recordPoints } from '@offline-mapper/core/testing/tracks.ts';
import { recordFixes, startTrack } from '@offline-mapper/core/tracking/track-recorder.ts';
import { act, screen, waitFor } from '@testing-library/react-native';
import {
  createPhoneWithProject,
  emitFix,
  getMapFeatures,
  getMapProps,
  launchApp,
  openProject,
  panMap,
  press,
} from '../../testing/render-app.tsx';
import { emitPointFixes, startRecording } from '../../testing/tracks.ts';

/** The banner reads the clock once a second. */
const TICK = { timeout: 3000 };

/** Returns a phone on which an earlier launch left a track recording. */
async function createPhoneWithActiveTrack(pointCount = 25) {
  const phone = await createPhoneWithProject();
  await startTrack(phone.storage, phone.projectId, 'Morning');
  await recordPoints(phone.storage, pointCount);
  return phone;
}

describe('recording', () => {
  test('stores each fix once, although the watch and the task both deliver it', async () => {
    const phone = await startRecording();

    await emitPointFixes(phone, 6);

    expect(await screen.findByText('6 pts')).toBeVisible();
    expect(phone.device.hasBackgroundUpdates).toBe(true);
  });

  test('goes on while another screen is open', async () => {
    const phone = await startRecording({ isBackgroundLocationAllowed: false });
    await press('Back');

    await emitPointFixes(phone, 6);

    expect(await screen.findByText('6 pts')).toBeVisible();
  });

  test('does not start without location', async () => {
    const phone = await createPhoneWithProject();
    phone.device.locationAccess = 'denied';
    await openProject(phone);

    await press('Track');

    expect(await screen.findByText('Location needed')).toBeVisible();
    expect(getActiveTrack(phone.storage)).toBeUndefined();
  });

  test('stops the background updates while paused', async () => {
    const phone = await startRecording();

    await press('Pause track');

    await screen.findByText('Paused');
    await waitFor(() => expect(phone.device.hasBackgroundUpdates).toBe(false));
  });

  test('draws no line across a pause', async () => {
    const phone = await startRecording();
    await emitPointFixes(phone, 5);
    await press('Pause track', 'Resume track');
    await screen.findByRole('button', { name: 'Pause track' });

    await emitPointFixes(phone, 5, 8);

    await waitFor(() => expect(getMapFeatures('track-tail')).toHaveLength(2));
  });

  test('resends only the tail to the map for a new point', async () => {
    const phone = await createPhoneWithActiveTrack(300);
    phone.device.hasBackgroundUpdates = true;
    await openProject(phone);
    await panMap({ center: [10.02, 47.5], zoom: 12 });
    await waitFor(() => expect(getMapFeatures('tracks')).toHaveLength(1));
    const findChunkGroup = () => getMapProps().groups.find(({ id }) => id === 'tracks');
    const chunkGroup = findChunkGroup();

    await emitPointFixes(phone, 1, 300);

    // Points 256 to 300, and the point that joins them to the chunk.
    await waitFor(() =>
      expect(getMapFeatures('track-tail')[0].geometry.coordinates).toHaveLength(46),
    );
    expect(findChunkGroup()).toBe(chunkGroup);
  });
});

describe('in the background', () => {
  test('leaves the screen unchanged', async () => {
    const phone = await startRecording();
    await emitPointFixes(phone, 3);
    await act(async () => phone.device.setForeground(false));

    await emitPointFixes(phone, 3, 3);

    expect(screen.getByText('3 pts')).toBeVisible();
  });

  test('shows the new points on returning', async () => {
    const phone = await startRecording();
    await act(async () => phone.device.setForeground(false));
    await emitPointFixes(phone, 6);

    await act(async () => phone.device.setForeground(true));

    expect(await screen.findByText('6 pts')).toBeVisible();
  });

  test('keeps a backlog that the task delivers after the watch has resumed', async () => {
    const phone = await startRecording();
    const backlog = createPointFixes(33, { startTimeMs: phone.platform.clock.now() + 3000 });
    phone.platform.clock.advance(30 * 3000);
    phone.device.hasBackgroundUpdates = false;
    await act(async () => phone.device.setForeground(true));
    await emitPointFixes(phone, 3, 30);

    await act(() => recordFixes(phone.storage, backlog));

    expect(getActiveTrack(phone.storage).pointCount).toBe(33);
  });
});

describe('while location is switched off', () => {
  async function switchLocationOff() {
    const phone = await startRecording();
    phone.device.locationAccess = 'switchedOff';
    await act(async () => phone.device.setForeground(true));
    await screen.findByText('No points are being added.');
    return phone;
  }

  test('keeps the background updates', async () => {
    const { device } = await switchLocationOff();

    expect(device.hasBackgroundUpdates).toBe(true);
  });

  test('notices the switch without the app leaving the foreground', async () => {
    const { device } = await switchLocationOff();

    device.locationAccess = 'granted';

    await waitFor(() => expect(device.isWatchingFixes()).toBe(true), { timeout: 10_000 });
  });
});

describe('stopping', () => {
  test('from a page saves the track and releases the GPS', async () => {
    const phone = await startRecording();
    await emitPointFixes(phone, 6);

    await press('Back', /^Recording, /, 'Stop and save');

    await screen.findByText('Track saved');
    expect(listTracks(phone.storage, phone.projectId)).toMatchObject([
      { status: 'saved', pointCount: 6 },
    ]);
    await waitFor(() => expect(phone.device.isWatchingFixes()).toBe(false));
    expect(phone.device.hasBackgroundUpdates).toBe(false);
  });

  test('offers to resume the same track', async () => {
    const phone = await startRecording();
    await emitPointFixes(phone, 6);

    await press('Stop', 'Resume');

    await screen.findByRole('button', { name: 'Pause track' });
    expect(listTracks(phone.storage, phone.projectId)).toMatchObject([{ status: 'recording' }]);
  });

  test('from another project’s map first names the project that is recording', async () => {
    const phone = await startRecording();
    await act(() => createProject(phone.storage, { name: 'Other', description: '', mapId: null }));

    await press('Back', /^Other/, 'Stop');

    expect(await screen.findByText('In Survey')).toBeVisible();
    expect(getActiveTrack(phone.storage)).toBeDefined();
  });
});

describe('the banner', () => {
  test('says when recording needs the app to stay open', async () => {
    await startRecording({ isBackgroundLocationAllowed: false });

    expect(await screen.findByText('Keep the app open')).toBeVisible();
  });

  test('drops that warning once background location is allowed', async () => {
    const { device } = await startRecording({ isBackgroundLocationAllowed: false });
    await screen.findByText('Keep the app open');

    device.isBackgroundLocationAllowed = true;
    await act(async () => device.setForeground(true));

    await waitFor(() => expect(screen.queryByText('Keep the app open')).toBeNull());
  });

  test('says when fixes have stopped', async () => {
    const phone = await startRecording();

    phone.platform.clock.advance(20_000);

    expect(await screen.findByText('No GPS signal', {}, TICK)).toBeVisible();
  });

  test('says when fixes are too inaccurate', async () => {
    const phone = await startRecording();
    phone.platform.clock.advance(20_000);

    await emitFix(phone, { accuracyM: 80 });

    expect(await screen.findByText('Poor GPS signal', {}, TICK)).toBeVisible();
  });

  test('says when location was switched off', async () => {
    const { device } = await startRecording();

    device.locationAccess = 'switchedOff';
    await act(async () => device.setForeground(true));

    expect(await screen.findByText('No points are being added.')).toBeVisible();
  });

  test('says when the disk is full, and loses no point', async () => {
    const phone = await startRecording({ isBackgroundLocationAllowed: false });
    phone.platform.faults.isDiskFull = true;
    await emitPointFixes(phone, 5);
    await screen.findByText('Not saving: your device is full');

    phone.platform.faults.isDiskFull = false;
    await emitPointFixes(phone, 1, 5);

    expect(await screen.findByText('6 pts')).toBeVisible();
  });
});

describe('at launch', () => {
  test('continues an interrupted track without the time that the app was closed', async () => {
    const phone = await createPhoneWithActiveTrack();
    phone.platform.clock.advance(600_000);
    await launchApp(phone);

    await press('Continue');

    // 24 intervals of 3 s.
    expect(await screen.findByText('1:12')).toBeVisible();
  });

  test('keeps an interrupted track saved when the offer is declined', async () => {
    const phone = await createPhoneWithActiveTrack();
    await launchApp(phone);

    await press('Keep the track as it is');

    await waitFor(() => expect(screen.queryByText('Track interrupted')).toBeNull());
    expect(listTracks(phone.storage, phone.projectId)).toMatchObject([
      { status: 'saved', pointCount: 25 },
    ]);
  });

  test('restarts the service of a task that outlived the UI', async () => {
    const phone = await createPhoneWithActiveTrack();
    phone.device.hasBackgroundUpdates = true;
    const startUpdates = jest.spyOn(phone.services.location, 'startBackgroundUpdates');

    await launchApp(phone);

    await screen.findByText('25 pts');
    await waitFor(() => expect(startUpdates).toHaveBeenCalledTimes(1));
  });

  test('removes a registration that has no track', async () => {
    const phone = await createPhoneWithProject();
    phone.device.hasBackgroundUpdates = true;

    await launchApp(phone);

    await waitFor(() => expect(phone.device.hasBackgroundUpdates).toBe(false));
  });
});
