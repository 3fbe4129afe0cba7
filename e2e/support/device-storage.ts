import type { Page } from '@playwright/test';

/** Writes to the app's database behind its back. The app shows the change after its next launch. */
export async function executeSql(page: Page, statements: string): Promise<void> {
  await page.evaluate(async (statements) => {
    const { database } = await window.previewControl.services.getStorage();
    await database.write((sql) => sql.execute(statements));
  }, statements);
}

/** Holds a task at its next call of `method`, until the returned function is called. */
export async function suspendFileSystem(
  page: Page,
  method: 'getFreeBytes' | 'listDirectory' | 'move' | 'openReader',
): Promise<() => Promise<void>> {
  const suspension = await page.evaluateHandle((method) => {
    const { fileSystem } = window.previewControl.services;
    const original = fileSystem[method];
    const { promise, resolve } = Promise.withResolvers();
    fileSystem[method] = (...args) => promise.then(() => original(...args));
    return { resolve };
  }, method);
  return () => suspension.evaluate(({ resolve }) => resolve());
}
