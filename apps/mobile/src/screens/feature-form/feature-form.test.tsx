import { loadDraft } from '@offline-mapper/core/storage/drafts.ts';
import { createAttachmentSource } from '@offline-mapper/core/testing/collection.ts';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { basename } from 'node:path';
import {
  createPhoneWithPole,
  listPoleAttachments,
  listPoles,
  openPoleForm,
  POLE_POSITION,
  readPoleValues,
  saveForm,
  startVoiceComment,
} from '../../../testing/describe-features.tsx';
import { press, typeText } from '../../../testing/render-app.tsx';

const NAME = 'Name · Required';

const chooseOption = async (name) => fireEvent.press(await screen.findByRole('radio', { name }));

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

describe('fields', () => {
  test('saves a number with a decimal comma', async () => {
    const phone = await openPoleForm();
    await typeText('Height', '-1,5');

    await saveForm();

    expect(await readPoleValues(phone)).toEqual({ Name: 'Pole 17', Height: -1.5 });
  });

  test('keeps the position when values change', async () => {
    const phone = await openPoleForm();
    await typeText(NAME, 'Pole 18');

    await saveForm();

    expect(await listPoles(phone)).toMatchObject([{ geometry: { coordinates: POLE_POSITION } }]);
  });

  test('shows no error while a number is still being typed', async () => {
    await openPoleForm();

    await typeText('Height', '-');

    expect(screen.queryByText(/^Enter a number/)).toBeNull();
  });

  test('refuses to save text in a number field', async () => {
    await openPoleForm();
    await typeText('Height', 'tall');

    await press('Save');

    expect(await screen.findByText(/^Enter a number/)).toBeOnTheScreen();
  });

  test.each([
    ['Use 1.5', 1.5],
    ['Use 1500', 1500],
  ])('resolves "1,500" with "%s"', async (buttonName, expectedValue) => {
    const phone = await openPoleForm();
    await typeText('Height', '1,500');

    await press('Save', buttonName);
    await saveForm();

    expect(await readPoleValues(phone)).toMatchObject({ Height: expectedValue });
  });

  test('saves the picked date as it is', async () => {
    const phone = await openPoleForm();
    await press('Inspected, Choose date');

    await fireEvent(screen.getByTestId('date-picker'), 'select', '2026-12-31');
    await saveForm();

    expect(await readPoleValues(phone)).toMatchObject({ Inspected: '2026-12-31' });
  });

  test('clears a date', async () => {
    await openPoleForm();
    await press('Inspected, Choose date');
    await fireEvent(screen.getByTestId('date-picker'), 'select', '2026-12-31');

    await press('Clear Inspected');

    expect(screen.getByText('Choose date')).toBeOnTheScreen();
  });

  test('clears a choice that is pressed again', async () => {
    await openPoleForm();
    await chooseOption('Leaning');

    await chooseOption('Leaning');

    expect(screen.getByRole('radio', { name: 'Leaning' })).not.toBeChecked();
  });

  test('finds one of many choices without its accents', async () => {
    const choices = ['Ash', 'Birch', 'Cedar', 'Elm', 'Épicéa', 'Fir', 'Oak'];
    const fields = [
      { label: 'Name', type: 'text' },
      { label: 'Species', type: 'choice', choices },
    ];
    await openPoleForm(await createPhoneWithPole({ fields }));
    await press('Species, Choose');

    await typeText('Search', 'epic');

    expect(screen.getByRole('radio')).toHaveAccessibleName('Épicéa');
  });

  test('warns that an empty required field leaves the feature needing a description', async () => {
    await openPoleForm();

    await typeText(NAME, ' ');

    expect(screen.getByText(/^1 required field is empty/)).toBeOnTheScreen();
  });

  test('saves with an empty required field as needing a description', async () => {
    const phone = await openPoleForm();
    await typeText(NAME, '');

    await saveForm();

    expect(await listPoles(phone)).toMatchObject([{ status: 'needs_description' }]);
  });
});

describe('a form of 100 fields', () => {
  const fields = Array.from({ length: 100 }, (_, index) => ({ label: `F${index}`, type: 'text' }));

  test('mounts only the fields near the viewport', async () => {
    await openPoleForm(await createPhoneWithPole({ fields }));

    expect(screen.getAllByLabelText(/^F\d+$/).length).toBeLessThan(25);
  });

  test('re-renders no other field on a keystroke', async () => {
    await openPoleForm(await createPhoneWithPole({ fields }));
    const { onChangeText } = screen.getByLabelText('F1').props;

    await typeText('F0', 'Pole 18');

    expect(screen.getByLabelText('F1').props.onChangeText).toBe(onChangeText);
  });
});

describe('leaving', () => {
  test('closes an untouched form without a question', async () => {
    await openPoleForm();

    await press('Cancel');

    expect(await screen.findByRole('button', { name: 'Navigate' })).toBeOnTheScreen();
  });

  test('keeps the text after "Keep editing"', async () => {
    await openPoleForm();
    await typeText(NAME, 'Pole 18');

    await press('Cancel', 'Keep editing');

    expect(screen.getByLabelText(NAME)).toHaveDisplayValue('Pole 18');
  });

  test('deletes the draft after "Discard"', async () => {
    const { storage, projectId } = await openPoleForm();
    await typeText(NAME, 'Pole 18');

    await press('Close', 'Discard');

    await screen.findByRole('button', { name: 'Navigate' });
    expect(await loadDraft(storage, projectId)).toBeNull();
  });

  test('carries the text to the geometry step', async () => {
    const { storage, projectId, layers } = await openPoleForm();
    await typeText(NAME, 'Pole 18');

    await press(/^Move point/);

    await waitFor(() => expect(screen.queryByLabelText(NAME)).toBeNull());
    expect(await loadDraft(storage, projectId)).toMatchObject({
      step: 'geometry',
      form: { texts: { [layers[0].fields[0].id]: 'Pole 18' } },
    });
  });

  test('says when the draft cannot be stored', async () => {
    const phone = await openPoleForm();
    phone.platform.faults.isDiskFull = true;

    await typeText(NAME, 'Pole 18');

    expect(await screen.findByText(/^Keep the app open/)).toBeOnTheScreen();
  });

  test('saves the same text after a failed write', async () => {
    const phone = await openPoleForm();
    await typeText(NAME, 'Pole 18');
    phone.platform.faults.isDiskFull = true;
    await press('Save');
    await screen.findByText('Not saved');
    phone.platform.faults.isDiskFull = false;

    await saveForm();

    expect(await readPoleValues(phone)).toEqual({ Name: 'Pole 18' });
  });
});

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

    await press('Video', 'Choose from library', 'Open video 1');

    expect((await screen.findByTestId('video-player')).props.path).toMatch(/\.mp4$/);
  });

  test('opens a document under its own name', async () => {
    const phone = await openPoleForm();
    const { openFile } = phone.services.sharing;
    await pickDocument(phone);

    await press('Open Permit 7.pdf');

    await waitFor(() => expect(openFile).toHaveBeenCalled());
    expect(basename(openFile.mock.calls[0][0].path)).toBe('Permit 7.pdf');
  });

  test('says when no app opens a document', async () => {
    const phone = await openPoleForm();
    phone.services.sharing.openFile.mockResolvedValue(false);
    await pickDocument(phone);

    await press('Open Permit 7.pdf');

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
