import { loadDraft } from '@offline-mapper/core/storage/drafts.ts';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  createPhoneWithPole,
  listPoles,
  openPoleForm,
  POLE_POSITION,
  readPoleValues,
  saveForm,
} from '../../../testing/describe-features.tsx';
import { press, typeText } from '../../../testing/render-app.tsx';

const NAME = 'Name · Required';

const chooseOption = async (name) => fireEvent.press(await screen.findByRole('radio', { name }));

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
