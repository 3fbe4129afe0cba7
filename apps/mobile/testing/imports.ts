import { writeInputFile } from '@offline-mapper/core/testing/imports.ts';
import { createExternalFile } from '@offline-mapper/core/testing/mbtiles.ts';
import { fireEvent, screen } from '@testing-library/react-native';
import { createPhone, launchApp, press } from './render-app.tsx';

export const WELLS =
  'Name,Tag,Depth,Latitude,Longitude\nNorth,007,12,51.2,4.4\nSouth,008,9,51,4.6\n';
export const DATED_WELL = 'Name,Visited,Latitude,Longitude\nNorth,03/04/2025,51.2,4.4\n';

export function createDataFile(content) {
  return { ...createExternalFile(writeInputFile(content)), name: 'Wells.csv' };
}

export async function pickInCatalog(content, phone = createPhone()) {
  phone.services.filePicker.pickFile.mockResolvedValue(createDataFile(content));
  await launchApp(phone);
  await press('Import');
  await screen.findByRole('heading', { name: 'Import data' });
  return { ...phone, storage: await phone.services.getStorage() };
}

export async function selectOption(name) {
  await fireEvent.press(await screen.findByRole('radio', { name }));
}

export async function answerQuestion(name) {
  await selectOption(name);
  await press('Continue');
}

export async function finishImport(label = 'Import') {
  await screen.findByText('Import into');
  await press(label);
  await screen.findByText('Data imported');
}
