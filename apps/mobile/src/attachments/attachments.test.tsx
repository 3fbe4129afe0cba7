import { createAttachmentSource } from '@offline-mapper/core/testing/collection.ts';
import { act, screen, waitFor } from '@testing-library/react-native';
import { basename } from 'node:path';
import {
  listPoleAttachments,
  openPoleForm,
  saveForm,
  startVoiceComment,
} from '../../testing/describe-features.tsx';
import { press } from '../../testing/render-app.tsx';

async function takePhoto({ services }) {
  services.camera.capture.mockResolvedValue(createAttachmentSource());
  await press('Photo', /^Take a photo/);
  await screen.findByRole('button', { name: 'Open photo 1' });
}

async function pickDocument({ services }, overrides = {}) {
  const file = createAttachmentSource({ name: 'Permit 7.pdf', ...overrides });
  services.filePicker.pickFile.mockResolvedValue(file);
  await press('Document');
}

/** Picks a photo whose copy lasts until the returned function is called. */
async function startSlowCopy({ services }) {
  const thumbnail = Promise.withResolvers();
  services.images.createThumbnail.mockReturnValue(thumbnail.promise);
  services.camera.pickFromLibrary.mockResolvedValue([createAttachmentSource()]);
  await press('Photo', 'Choose from library');
  return () => act(async () => thumbnail.resolve());
}

async function failToStoreVoiceComment(phone) {
  await startVoiceComment(phone);
  phone.platform.faults.isDiskFull = true;
  await press('Stop recording');
  await screen.findByText('Voice comment not added yet');
  phone.platform.faults.isDiskFull = false;
}

describe('attachments', () => {
  test('saves a photo from the camera', async () => {
    const phone = await openPoleForm();
    await takePhoto(phone);

    await saveForm();

    expect(await listPoleAttachments(phone)).toMatchObject([{ kind: 'photo', sizeBytes: 3 }]);
  });

  test('does not save a removed photo', async () => {
    const phone = await openPoleForm();
    await takePhoto(phone);

    await press('Remove photo 1');
    await saveForm();

    expect(await listPoleAttachments(phone)).toEqual([]);
  });

  test('restores a removed photo on Undo', async () => {
    await takePhoto(await openPoleForm());

    await press('Remove photo 1', 'Undo');

    expect(screen.getByRole('button', { name: 'Open photo 1' })).toBeOnTheScreen();
  });

  test('plays a video from the library', async () => {
    const { services } = await openPoleForm();
    const video = createAttachmentSource({ kind: 'video', name: 'span.mp4' });
    services.camera.pickFromLibrary.mockResolvedValue([video]);

    await press('Video', 'Choose from library', /^Open video 1/);

    expect((await screen.findByTestId('video-player')).props.path).toMatch(/\.mp4$/);
  });

  test('opens a document under its own name', async () => {
    const phone = await openPoleForm();
    const { openFile } = phone.services.sharing;
    await pickDocument(phone);

    await press(/^Open Permit 7.pdf/);

    await waitFor(() => expect(openFile).toHaveBeenCalled());
    expect(basename(openFile.mock.calls[0][0].path)).toBe('Permit 7.pdf');
  });

  test('says when no app opens a document', async () => {
    const phone = await openPoleForm();
    phone.services.sharing.openFile.mockResolvedValue(false);
    await pickDocument(phone);

    await press(/^Open Permit 7.pdf/);

    expect(await screen.findByText(/^No app on this device/)).toBeOnTheScreen();
  });

  test('refuses a file over 500 MB with its size', async () => {
    await pickDocument(await openPoleForm(), { sizeBytes: 612_000_000 });

    expect(await screen.findByText('This file is 612 MB.')).toBeOnTheScreen();
  });

  test('waits for a copy in progress before it saves', async () => {
    const phone = await openPoleForm();
    const finishCopy = await startSlowCopy(phone);
    await press('Save');

    await finishCopy();

    await screen.findByText('Pole 17 saved');
    expect(await listPoleAttachments(phone)).toHaveLength(1);
  });

  test('does not offer to discard a form that is being saved', async () => {
    const finishCopy = await startSlowCopy(await openPoleForm());
    await press('Save', 'Close');

    await finishCopy();

    await screen.findByText('Pole 17 saved');
    expect(screen.queryByText('Discard changes?')).toBeNull();
  });

  test('warns about low space before a video', async () => {
    const { platform } = await openPoleForm();
    platform.fileSystem.getFreeBytes = async () => 150_000_000;

    await press('Video', 'Record a video');

    expect(await screen.findByText('Space is running low')).toBeOnTheScreen();
  });

  test('links a denied microphone to the settings', async () => {
    const { services } = await openPoleForm();
    services.audio.microphonePermission.status = 'denied';

    await press('Voice', 'Open Settings');

    expect(services.device.openAppSettings).toHaveBeenCalled();
  });
});

describe('voice comments', () => {
  test('saves one that is still recording', async () => {
    const phone = await openPoleForm();
    await startVoiceComment(phone);

    await saveForm();

    expect(await listPoleAttachments(phone)).toMatchObject([{ kind: 'voice', durationS: 42 }]);
  });

  test('keeps one that was recording when the user nearly left', async () => {
    await startVoiceComment(await openPoleForm());

    await press('Cancel', 'Keep editing');

    expect(screen.getByRole('button', { name: 'Play voice comment 1' })).toBeOnTheScreen();
  });

  test.each([
    [600, 'Recording stopped at 10 minutes', '10:00'],
    [75, 'Recording was interrupted', '1:15'],
  ])('keeps one that ends by itself after %d s', async (durationS, message, expectedTime) => {
    const recording = await startVoiceComment(await openPoleForm());

    await recording.end(durationS);

    await screen.findByText(message);
    expect(await screen.findByText(expectedTime)).toBeOnTheScreen();
  });

  test('stores one on the second attempt', async () => {
    await failToStoreVoiceComment(await openPoleForm());

    await press('Try again');

    expect(await screen.findByRole('button', { name: 'Play voice comment 1' })).toBeOnTheScreen();
  });

  test('does not save past one that is not stored', async () => {
    const phone = await openPoleForm();
    await failToStoreVoiceComment(phone);

    await press('Save');

    await waitFor(() => expect(phone.services.device.playHaptic).toHaveBeenCalledWith('warning'));
    expect(screen.getByText('Voice comment not added yet')).toBeOnTheScreen();
  });

  test('releases the player when the form closes', async () => {
    const phone = await openPoleForm();
    const player = { play: jest.fn(), release: jest.fn() };
    phone.services.audio.createPlayer.mockResolvedValue(player);
    await startVoiceComment(phone);
    await press('Stop recording', 'Play voice comment 1');

    await saveForm();

    await waitFor(() => expect(player.release).toHaveBeenCalledTimes(1));
  });
});
