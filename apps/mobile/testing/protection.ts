import { PASSWORD } from '@offline-mapper/core/testing/protected-map.ts';
import { press, typeText } from './render-app.tsx';

export async function submitPassword(password = PASSWORD) {
  await typeText('Password', password);
  await press('Unlock');
}
