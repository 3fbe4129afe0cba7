import { createTestPlatform } from '@offline-mapper/core/testing/platform.ts';
import { fireEvent, screen } from '@testing-library/react-native';
import {
  addPoint,
  openColleagueStorage,
  readFeatures,
  createProjectFile,
} from './project-files.ts';
import { createPhoneWithProject, launchApp, press } from './render-app.tsx';

/** Returns a phone whose project has `pointCount` points, "Pole 1" and up, and a colleague's copy. */
export async function createTeam(pointCount = 2) {
  const phone = await createPhoneWithProject();
  for (let number = 1; number <= pointCount; number++)
    await addPoint(phone.storage, 'Points', { Name: `Pole ${number}` });
  const file = await createProjectFile(phone.storage);
  return { ...phone, colleague: await openColleagueStorage(createTestPlatform(), file) };
}

export async function pickFile(phone, file) {
  phone.services.filePicker.pickFile.mockResolvedValue(file);
  await launchApp(phone);
  await press('Import');
}

export async function openReview(team, file) {
  await pickFile(team, file ?? (await createProjectFile(team.colleague)));
  await press('Review changes');
  await screen.findByRole('heading', { name: 'Merge changes' });
}

export async function selectAndWait(name) {
  await fireEvent.press(await screen.findByRole('radio', { name }));
  await screen.findByRole('radio', { name, checked: true });
}

export async function finishMerge(label = /^Merge \d+ change/) {
  await screen.findByRole('button', { name: label, disabled: false });
  await press(label);
  await screen.findByText('Changes merged');
}

export async function readNotes({ storage }) {
  const features = Object.entries(await readFeatures(storage));
  return Object.fromEntries(features.map(([title, { values }]) => [title, values.Notes]));
}
