import { join } from 'node:path';

const ROOT_DIRECTORY = join(import.meta.dirname, '../..');

/** Runs with different ports share no server, export or results, so they can overlap. */
export const PREVIEW_PORT = Number(process.env.PREVIEW_PORT ?? 4173);

/** Expo exports only into its own project. */
export const RUN_DIRECTORY = join(ROOT_DIRECTORY, 'apps/preview/.expo', `run-${PREVIEW_PORT}`);

export const SCREENSHOT_DIRECTORY =
  process.env.SCREENSHOT_DIRECTORY ?? join(ROOT_DIRECTORY, 'screenshots');
