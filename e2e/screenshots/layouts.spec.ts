import { captureLayouts } from '../support/capture.ts';
import { expect, test } from '../support/fixtures.ts';

test('shared parts in every layout', async ({ app, device, map, page }) => {
  await device.openApp({ locationAccess: 'granted', position: [10.0008, 47.4988] });
  await captureLayouts(page, 'layouts-1-empty-page');

  await device.loadSampleProject();
  await app.openProject('Line 4 inspection');
  await app.press('Quick Point');
  await captureLayouts(page, 'layouts-2-toast');

  await map.longPressAt([10.0009, 47.5001]);
  await expect(app.getText('Position on the map')).toBeVisible();
  await captureLayouts(page, 'layouts-3-map-sheet');

  await app.press('Close', 'Project menu');
  await captureLayouts(page, 'layouts-4-modal-sheet');

  await app.press(/^Settings/);
  await captureLayouts(page, 'layouts-5-rows');

  for (const layout of ['small', 'largeText'] as const) {
    await device.setLayout(layout);
    // The new layout replaces the stepper, possibly while it is being scrolled to.
    await expect(() =>
      app.getButton('Increase Minimum distance').scrollIntoViewIfNeeded(),
    ).toPass();
    await captureLayouts(page, 'layouts-6-steppers', [layout]);
  }
});
