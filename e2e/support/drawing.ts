import type { Position } from '@offline-mapper/core/geo/types.ts';
import { parseMetricPath } from '@offline-mapper/core/testing/shapes.ts';
import type { Locator, Page } from '@playwright/test';
import type { AppDriver } from './app-driver.ts';
import type { MapDriver } from './map-driver.ts';

/** Taps each offset of `pathText`, in metres east and north of the simulated device. */
export async function tapPath(map: MapDriver, pathText: string): Promise<void> {
  for (const position of parseMetricPath(pathText)) await map.pressAt(position);
}

export async function dragOnMap(page: Page, map: MapDriver, pathText: string): Promise<void> {
  const [from, to]: Position[] = parseMetricPath(pathText);
  const start = await map.projectPosition(from);
  const end = await map.projectPosition(to);
  await page.mouse.move(start.x, start.y);
  await page.mouse.down();
  await page.mouse.move(end.x, end.y, { steps: 6 });
  await page.mouse.up();
  await map.waitUntilIdle();
}

/** Returns a figure of the drawing panel by its spoken text, such as "Corners: 4". */
export function getFigure(page: Page, name: string | RegExp): Locator {
  return page.getByRole('group', { name, exact: true });
}

/** Waits for the editor, because a tap lands on the sheet until the draft is stored. */
export async function startDrawing(app: AppDriver, rowName: RegExp): Promise<void> {
  await app.press('Add', rowName);
  await app.getButton('Next').waitFor();
}
