import { captureLayouts } from '../support/capture.ts';
import { expect, test } from '../support/fixtures.ts';

const VITALITY_CLASSES = [
  'Healthy',
  'Slightly weakened, with thinning in the upper crown',
  'Weakened',
  'Severely weakened, to be inspected again within six months',
  'Dying',
  'Dead',
  'Felled',
  null,
];

/** 1,500 points with long labels and values. */
function createTreeRegister() {
  const features = Array.from({ length: 1500 }, (_, index) => ({
    type: 'Feature',
    geometry: {
      type: 'Point',
      coordinates: [10 + (index % 50) * 0.0004, 47.5 + Math.floor(index / 50) * 0.0003],
    },
    properties: {
      Name: `Small-leaved lime at the northern cemetery entrance, register no. ${index + 1}`,
      'Vitality at the most recent crown inspection': VITALITY_CLASSES[index % 8],
      'Replacement value including planting and care': 1_250_000.5 + 977 * index,
      Remarks: 'Roots lift the pavement on the road side. The crown was reduced after a storm.',
    },
  }));
  return {
    name: 'Street trees from the municipal register, all species.geojson',
    mimeType: 'application/geo+json',
    buffer: Buffer.from(JSON.stringify({ type: 'FeatureCollection', features })),
  };
}

test('sorting by distance without location', async ({ app, page, capture }) => {
  await app.startSampleProject({ locationAccess: 'denied' });
  await app.press('Project menu', /^Features/, /^Sort/);
  await page.getByRole('radio', { name: 'Distance from you' }).click();
  await expect(app.getText('Location needed')).toBeVisible();
  await capture('features-0-denied');
});

test('features list', async ({ app, page, capture }) => {
  const choose = (name: string | RegExp) => page.getByRole('radio', { name }).click();
  await app.startSampleProject();
  await app.press('Project menu', /^Features/, /^Sort/);
  await capture('features-2-sort');

  await choose('Distance from you');
  await expect(app.getText('Pole 14')).toBeVisible();
  await capture('features-1-list');
  await captureLayouts(page, 'listSizes-list');

  await app.press('Filter');
  await capture('features-3-filter');

  await app.press('Height, m');
  await app.getTextField('From').fill('12');
  await capture('features-4-range');

  await app.press('Apply');
  await expect(app.getText('Nothing matches.')).toBeVisible();
  await capture('features-5-no-match');
  await captureLayouts(page, 'listSizes-no-match', ['small', 'landscape']);

  await app.press(/^Remove filter/, 'Filter');
  await choose('Needs description');
  await app.press('Select', 'All');
  await capture('selection-1-all');
  await captureLayouts(page, 'listSizes-selection', ['small', 'largeText']);

  await app.press('Set value', 'Condition');
  await choose('Good');
  await capture('selection-2-set-value');

  await app.press('Close', 'End selection', 'Show on map');
  await capture('selection-3-on-map');

  await app.press('Show list', /^Pole 15/);
  await expect(app.getButton('Navigate')).toBeVisible();
  await capture('selection-4-card');
});

test('summary and buffer', async ({ app, device, page, capture }) => {
  await app.startSampleProject();
  await app.press('Project menu', /^Features/, 'Summary');
  await expect(app.getText('Mean')).toBeVisible();
  await capture('analysis-1-points');
  await captureLayouts(page, 'summarySizes-points');

  await app.press('Buffer this layer');
  await app.getTextField('Distance, m').fill('25');
  await capture('analysis-4-buffer');

  await device.setState({ areWritesFailing: true });
  await app.press('Create buffer');
  await expect(app.getText('Your device is full.')).toBeVisible();
  await capture('analysis-4a-buffer-failed');

  await device.setState({ areWritesFailing: false, databaseReads: 'pending' });
  await app.press('Create buffer');
  await expect(app.getText('Drawing the buffer')).toBeVisible();
  await capture('analysis-4b-buffer-progress');

  await device.setState({ databaseReads: 'normal' });
  await expect(app.getButton('Show list')).toBeVisible();
  await capture('analysis-5-buffer-result');

  await app.press('Show list', /^Poles, 25 m buffer/);
  await page.getByRole('radio', { name: /^Fields/ }).click();
  await capture('analysis-2-polygon-list');

  await app.press('Summary');
  await capture('analysis-3-polygons');

  await app.press('Back', /^Long acre/, 'More actions');
  await capture('analysis-6-card-menu');

  await app.press(/^Features nearby/);
  await capture('analysis-6a-nearby');

  await app.press('Close', 'More actions', /^Features inside/);
  await expect(app.getText(/of 24 points$/)).toBeVisible();
  await capture('analysis-7-inside');
  await captureLayouts(page, 'summarySizes-inside', ['landscape']);
});

test('empty and overfull layers', async ({ app, device, map, page, system, capture }) => {
  await app.startEmptyProject();
  await app.press('Project menu', /^Features/);
  await expect(app.getText('Nothing in this layer yet.')).toBeVisible();
  await capture('empty-1-list');

  await app.press('Summary');
  await capture('empty-2-summary');

  await app.press('Back', 'Back', 'Layers', 'Import data');
  await system.pickFile(createTreeRegister());
  await app.press('Import');
  await expect(app.getText('Data imported')).toBeVisible();
  await app.press('Layers');
  await capture('overfull-1-layers');

  await app.press(/^Street trees/, /^Vitality/, /^Turn into a choice/, 'Turn into choices');
  await page.getByRole('switch', { name: /^Required/ }).click();
  await device.setState({ areWritesFailing: true });
  await app.press('Save field');
  await expect(app.getText('Your device is full.')).toBeVisible();
  await capture('overfull-2-failed-write');

  await device.setState({ areWritesFailing: false });
  await app.press('Save field');
  await expect(app.getButton('Next nearest')).toBeVisible();
  await capture('overfull-3-layer');

  await device.setState({ hasSignal: false });
  await device.advanceClock(60_000);
  await app.press('Next nearest');
  await expect(app.getText('Waiting for GPS…')).toBeVisible();
  await capture('empty-3-waiting');

  await app.press('Cancel');
  await device.setState({ hasSignal: true, locationAccess: 'denied' });
  await app.press('Next nearest');
  await capture('empty-4-denied');

  await app.press('Not now');
  await device.setState({ locationAccess: 'granted' });
  await app.press('Show list');
  await capture('overfull-4-list');

  await app.press('Summary');
  await expect(app.getText('Mean')).toBeVisible();
  await capture('overfull-5-summary');

  await app.press('Back', /no\. 1500/);
  await map.waitUntilIdle();
  await capture('overfull-6-card');

  await app.press('Edit');
  await capture('overfull-7-form');

  await app.press(/^Vitality/);
  await capture('overfull-8-choices');
});
