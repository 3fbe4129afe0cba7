import { createPointFixes } from '@offline-mapper/core/testing/simulated-route.ts';
import { act, screen } from '@testing-library/react-native';
import { createPhoneWithProject, openProject, press } from './render-app.tsx';

/** Opens the project's map and starts a track. `deviceState` is applied before the launch. */
export async function startRecording(deviceState = {}) {
  const phone = await createPhoneWithProject();
  Object.assign(phone.device, deviceState);
  await openProject(phone);
  await press('Track');
  await screen.findByText('Searching for GPS…');
  return phone;
}

/** Emits fixes 10 m and 3 s apart to the east, continuing from the `firstIndex` earlier ones. */
export async function emitPointFixes({ device, platform }, count, firstIndex = 0) {
  const fixes = createPointFixes(firstIndex + count).slice(firstIndex);
  await act(async () => {
    for (const { longitude, latitude } of fixes) {
      platform.clock.advance(3000);
      await device.emitFix({ longitude, latitude });
    }
  });
}
