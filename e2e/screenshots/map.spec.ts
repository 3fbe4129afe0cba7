import { captureLayouts } from '../support/capture.ts';
import { expect, test } from '../support/fixtures.ts';

test('map', async ({ app, device, map, page, capture }) => {
  await app.startSampleProject({ position: [10.0008, 47.4988], accuracyM: 6 });
  await capture('map-1-browse');
  await captureLayouts(page, 'mapSizes-browse');

  await app.press('Quick Point');
  await device.setState({ position: [10.0003, 47.4986] });
  await capture('map-2-quick-point');

  await device.setState({ hasSignal: false });
  await device.advanceClock(60_000);
  await app.press('Quick Point');
  await expect(app.getButton('No GPS')).toBeVisible();
  await capture('map-3-waiting');

  await device.setState({ hasSignal: true, accuracyM: 38 });
  await expect(app.getText('Saved with poor accuracy')).toBeVisible();
  await capture('map-4-poor-accuracy');

  await map.longPressAt([10.0009, 47.5001]);
  await capture('map-5-long-press');

  await app.press('Close');
  await device.setState({ areWritesFailing: true });
  await app.press('Quick Point');
  await expect(app.getText('Point not saved')).toBeVisible();
  await capture('map-6-failed-write');

  await device.setState({ areWritesFailing: false });
  await app.press('Discard point', 'Project menu');
  await capture('map-7-menu');

  await app.press('Close', 'Tools');
  await capture('map-8-tools');

  await app.press('Close');
  await map.jumpCamera({ center: [10, 50], zoom: 3.2 });
  await capture('map-9-world');
});

test('location', async ({ app, device, system, capture }) => {
  await app.startSampleProject({ locationAccess: 'denied' });
  for (const [index, locationAccess] of (
    ['denied', 'approximate', 'switchedOff'] as const
  ).entries()) {
    await device.setState({ locationAccess });
    await app.press('Quick Point');
    if (await system.dialog.isVisible()) await system.answerPermission('Approximate only');
    await expect(app.getText('Location needed')).toBeVisible();
    await capture(`location-${index + 1}-${locationAccess}`);
    await app.press('Not now');
  }
  await device.setState({ locationAccess: 'granted' });
  await app.press('No location');
  await expect(app.getText('Coordinates')).toBeVisible();
  await capture('location-4-details');

  await device.setState({ accuracyM: 38 });
  await expect(app.getText('Accuracy is poor')).toBeVisible();
  await capture('location-5-poor');

  await device.setState({ hasSignal: false });
  await expect(app.getText('Looking for satellites')).toBeVisible();
  await capture('location-6-no-signal');
});

test('project without a base map', async ({ app, device, page, capture }) => {
  await device.openApp({ locationAccess: 'granted' });
  await app.press('Start without a map');
  await app.submitNewProject('Drainage survey of the lower meadows, spring campaign');
  await capture('blankMap-1-empty');

  await app.press('Add', /^Point/, 'At GPS', 'Next');
  await expect(app.getText('Attachments')).toBeVisible();
  await capture('blankMap-2-empty-form');

  await app.press('Save', 'Track');
  await captureLayouts(page, 'blankMap-3-recording', ['small', 'landscape']);
});
