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
