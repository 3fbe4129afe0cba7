import type { ScreenPoint } from '@offline-mapper/core/geo/types.ts';
import type { Page } from '@playwright/test';
import { parsePath } from '@offline-mapper/core/testing/shapes.ts';

function parsePoints(pathText: string): ScreenPoint[] {
  return parsePath(pathText).map(([x, y]) => ({ x, y }));
}

/** Drags the mouse through the page coordinates of `pathText`, such as "100 300, 150 340". */
export async function dragPointer(page: Page, pathText: string): Promise<void> {
  const [start, ...points] = parsePoints(pathText);
  await page.mouse.move(start.x, start.y);
  await page.mouse.down();
  for (const { x, y } of points) await page.mouse.move(x, y, { steps: 2 });
  await page.mouse.up();
}

/** Puts a finger on each point of the first text, and moves them to those of each next one. */
export async function dragFingers(page: Page, ...frameTexts: string[]): Promise<void> {
  const session = await page.context().newCDPSession(page);
  for (const [index, frameText] of frameTexts.entries()) {
    const touchPoints = parsePoints(frameText).map((point, id) => ({ ...point, id }));
    await session.send('Input.dispatchTouchEvent', {
      type: index === 0 ? 'touchStart' : 'touchMove',
      touchPoints,
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await session.detach();
}
