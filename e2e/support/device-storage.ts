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

/** Copies a directory of this machine into the app's files, under its own name. The app is closed. */
export async function installDirectory(page: Page, path: string): Promise<void> {
  await page.setContent('<input type="file" webkitdirectory>');
  const input = page.locator('input');
  await input.setInputFiles(path);
  await input.evaluate(async ({ files }: HTMLInputElement) => {
    for (const file of files) {
      let directory = await navigator.storage.getDirectory();
      for (const name of file.webkitRelativePath.split('/').slice(0, -1)) {
        directory = await directory.getDirectoryHandle(name, { create: true });
      }
      const handle = await directory.getFileHandle(file.name, { create: true });
      await file.stream().pipeTo(await handle.createWritable());
    }
  });
}
