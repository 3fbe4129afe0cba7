import { expect, test } from '../support/fixtures.ts';

test('features list', async ({ app, page, capture }) => {
  const choose = (name: string | RegExp) => page.getByRole('radio', { name }).click();
  await app.startSampleProject();
  await app.press('Project menu', /^Features/, /^Sort/);
  await capture('features-2-sort');

  await choose('Distance from you');
  await expect(app.getText('Pole 14')).toBeVisible();
  await capture('features-1-list');

  await app.press('Filter');
  await capture('features-3-filter');

  await app.press('Height, m');
  await app.getTextField('From').fill('12');
  await capture('features-4-range');

  await app.press('Apply');
  await expect(app.getText('Nothing matches.')).toBeVisible();
  await capture('features-5-no-match');

  await app.press(/^Remove filter/, 'Filter');
  await choose('Needs description');
  await app.press('Select', 'All');
  await capture('selection-1-all');

  await app.press('Set value', 'Condition');
  await choose('Good');
  await capture('selection-2-set-value');

  await app.press('Close', 'End selection', 'Show on map');
  await capture('selection-3-on-map');

  await app.press('Show list');
  await page.setViewportSize({ width: 320, height: 640 });
  await capture('selection-4-narrow');

  await page.setViewportSize({ width: 390, height: 844 });
  await app.press(/^Pole 15/);
  await expect(app.getButton('Navigate')).toBeVisible();
  await capture('selection-5-card');
});

test('summary and buffer', async ({ app, page, capture }) => {
  await app.startSampleProject();
  await app.press('Project menu', /^Features/, 'Summary');
  await expect(app.getText('Mean')).toBeVisible();
  await capture('analysis-1-points');

  await app.press('Buffer this layer');
  await app.getTextField('Distance, m').fill('25');
  await capture('analysis-4-buffer');

  await app.press('Create buffer');
  await expect(app.getButton('Show list')).toBeVisible();
  await capture('analysis-5-buffer-result');

  await app.press('Show list', /^Poles, 25 m buffer/);
  await page.getByRole('radio', { name: /^Fields/ }).click();
  await capture('analysis-2-polygon-list');

  await app.press('Summary');
  await capture('analysis-3-polygons');

  await app.press('Back', /^Long acre/, 'More actions');
  await capture('analysis-6-card-menu');

  await app.press('Features inside');
  await expect(app.getText(/of 24 points$/)).toBeVisible();
  await capture('analysis-7-inside');

  await page.setViewportSize({ width: 844, height: 390 });
  await capture('analysis-8-landscape');
});
