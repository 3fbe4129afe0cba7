import { writeMapPackage } from '@offline-mapper/core/testing/map-package.ts';
import { createProtectedFile } from '@offline-mapper/core/testing/protected-map.ts';
import { expect } from '@playwright/test';
import type { AppDriver } from './app-driver.ts';

/** A map that is protected by the app or by Map Packager has the full scrypt cost. */
export const SCRYPT_TIMEOUT_MS = 60_000;

/** Writes a plain package and returns the path of its protected copy. */
export async function writeProtectedPackage(
  plainPath: string,
  name = 'Substation plan',
): Promise<string> {
  return (await createProtectedFile(await writeMapPackage(plainPath), { name })).uri;
}

export async function submitPassword(app: AppDriver, password: string): Promise<void> {
  await app.getTextField('Password').fill(password);
  await app.press('Unlock');
}

/** Waits for the answer to each of them. */
export async function submitWrongPasswords(app: AppDriver, attemptCount: number): Promise<void> {
  for (let index = 0; index < attemptCount; index++) {
    await submitPassword(app, `wrong ${index}`);
    await expect(app.getText(/^Wrong password|wrong passwords in a row/)).toBeVisible();
    await expect(app.getButton('Unlock')).not.toHaveAttribute('aria-busy', 'true');
  }
}
