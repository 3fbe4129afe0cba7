import { parseMetricPath } from '@offline-mapper/core/testing/shapes.ts';
import { captureLayouts } from '../support/capture.ts';
import { tapPath } from '../support/drawing.ts';
import { expect, test } from '../support/fixtures.ts';

const CAMERA = { center: [10, 47.5], zoom: 16 };

test.beforeEach(async ({ app, map }) => {
  await app.startSampleProject({ position: [9.9992, 47.4988] });
  await map.jumpCamera(CAMERA);
});

test('polygon', async ({ page, app, device, map, capture }) => {
  await app.press('Add');
  await capture('geometry-1-add');
  await app.press(/^Polygon/);
  await capture('geometry-2-empty');
  await tapPath(map, '-85 -90, -105 55, -10 80, 60 50, 100 -65');
  await capture('geometry-3-polygon');

  await tapPath(map, '-135 0');
  await app.press('Save');
  await capture('geometry-4-crossing');

  await app.press('Undo', 'Add hole');
  await device.setState({ areWritesFailing: true });
  await tapPath(map, '-50 15, 25 10, -10 -35');
  await capture('geometry-5-hole-failed-write');

  await device.setState({ areWritesFailing: false });
  await app.press('Finish hole', 'Cancel');
  await capture('geometry-6-discard');

  await device.openApp();
  await app.openProject('Line 4 inspection');
  await expect(app.getButton('Continue')).toBeVisible();
  await capture('geometry-7-recovery');

  await app.press('Continue', 'Add hole');
  await captureLayouts(page, 'geometrySizes-polygon');
});

test('point and walk', async ({ app, device, map, capture }) => {
  await app.press('Add', /^Point/, 'Type');
  await app.getTextField('Coordinates').fill('147.5, 10');
  await app.press('Place point');
  await capture('placing-1-coordinates');

  await app.getTextField('Coordinates').fill('47.5, 10.0005');
  await app.press('Place point');
  await capture('placing-2-point');

  await app.press('Average');
  await device.followRoute(parseMetricPath('-60 -132, -62 -134, -59 -135, -61 -131'), 1);
  await capture('placing-3-average');

  await app.press('Save', 'Add', /^Line/, 'Walk');
  await device.followRoute(parseMetricPath('-45 -118, -28 -108, -8 -104, 12 -92, 20 -70'), 15);
  await capture('placing-4-walk');

  await device.setState({ accuracyM: 40, hasSignal: true });
  await expect(app.getText(/too weak/)).toBeVisible();
  await capture('placing-5-weak-signal');

  await app.press('Stop');
  await device.setState({ accuracyM: 3 });
  await map.jumpCamera(CAMERA);
  await tapPath(map, '100 -40');
  await capture('placing-6-snap');
});

test('measure', async ({ app, map, page, capture }) => {
  await app.press('Tools', /^Measure/);
  await capture('measure-1-empty');
  await tapPath(map, '-100 -80, -80 60, 40 90, 100 -40');
  await capture('measure-2-distance');
  await app.press('Close shape');
  await capture('measure-3-area');
  await captureLayouts(page, 'geometrySizes-measure', ['small', 'largeText']);
});
