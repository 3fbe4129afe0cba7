import { findAccessibilityProblems } from './support/accessibility.ts';
import { expect, test } from './support/fixtures.ts';

test('the main screens have no accessibility problems', async ({ app, device, page }) => {
  async function checkScreen(name: string, buttonName: string) {
    await expect(app.getButton(buttonName)).toBeVisible();
    expect.soft(await findAccessibilityProblems(page), name).toEqual([]);
  }

  await device.openApp({ locationAccess: 'granted' });
  await checkScreen('Maps', 'Start without a map');
  await app.press('Start without a map');
  await checkScreen('New project', 'Create project');
  await app.submitNewProject('Survey');
  await checkScreen('Map', 'Quick Point');
  await app.press('Project menu');
  await checkScreen('Project menu', 'Close');
  await app.press(/^Settings/);
  await checkScreen('Settings', 'Back');
});

test('the check reports each kind of problem', async ({ page }) => {
  await page.setContent(`<!doctype html><html lang="en"><title>Faults</title>
    <script>window.previewControl = {}</script>
    <p style="color: #aaa">Pale</p>
    <div tabindex="0" style="width: 48px; height: 48px"></div>
    <button style="width: 60px; height: 47px">Low</button>`);

  expect(await findAccessibilityProblems(page)).toEqual([
    expect.stringMatching(/^color-contrast: .*Pale/),
    'control-label: a control of 48 × 48 has no label',
    'touch-target: "Low" is 60 × 47, below 48 dp',
  ]);
});
