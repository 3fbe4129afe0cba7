import { DATABASE_FILE_NAME } from '@offline-mapper/core/storage/database-file.ts';
import { screen } from '@testing-library/react-native';
import { writeFileSync } from 'node:fs';
import { createPhone, launchApp, press } from '../testing/render-app.tsx';

test('explains that a damaged database has not been erased', async () => {
  const phone = createPhone();
  writeFileSync(
    `${phone.platform.fileSystem.documentDirectory}/${DATABASE_FILE_NAME}`,
    'x'.repeat(4096),
  );

  await launchApp(phone);

  expect(screen.getByText(/Nothing has been erased/)).toBeOnTheScreen();
});

test('starts on "Try again" once the cause of a failed launch is gone', async () => {
  const phone = createPhone();
  phone.platform.faults.isDiskFull = true;
  await launchApp(phone);
  phone.platform.faults.isDiskFull = false;

  await press('Try again');

  expect(await screen.findByRole('heading', { name: 'Maps' })).toBeOnTheScreen();
});
