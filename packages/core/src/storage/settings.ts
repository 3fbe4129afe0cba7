import { type } from 'arktype';
import type { SqlExecutor } from '../io/sqlite.ts';
import { AppError } from '../model/errors.ts';
import { DEFAULT_SETTINGS, settingsSchema, type Settings } from '../model/settings.ts';
import type { Storage } from './context.ts';

/** The TinyBase value that mirrors the settings. */
export const SETTINGS_VALUE = 'settings';

/** Only settings that the user has changed have a row, so the others follow the app's defaults. */
async function selectSettings(sql: SqlExecutor): Promise<Settings> {
  const rows = await sql.query<{ name: string; value: string }>('SELECT name, value FROM settings');
  return {
    ...DEFAULT_SETTINGS,
    ...Object.fromEntries(rows.map(({ name, value }) => [name, JSON.parse(value)])),
  };
}

export async function loadSettings({ store }: Storage, sql: SqlExecutor): Promise<void> {
  store.setValue(SETTINGS_VALUE, await selectSettings(sql));
}

export function getSettings({ store }: Storage): Settings {
  return store.getValue(SETTINGS_VALUE) as Settings;
}

/** Returns the name that labels this device's changes, if the user gave one. */
export function getAuthor(storage: Storage): string | null {
  return getSettings(storage).authorName.trim() || null;
}

export function updateSettings(storage: Storage, changes: Partial<Settings>): Promise<void> {
  return storage.database.write(async (transaction) => {
    const settings = settingsSchema({ ...getSettings(storage), ...changes });
    if (settings instanceof type.errors)
      throw new AppError({ code: 'invalidInput' }, settings.summary);
    for (const [name, value] of Object.entries(changes)) {
      await transaction.query('INSERT OR REPLACE INTO settings (name, value) VALUES (?, ?)', [
        name,
        JSON.stringify(value),
      ]);
    }
    transaction.afterCommit(() => storage.store.setValue(SETTINGS_VALUE, settings));
  });
}
