import { captureLayouts } from '../support/capture.ts';
import { expect, test } from '../support/fixtures.ts';

const VERTEX_COUNT = 30_000;

/** A lake about 20 km across, with a ragged shore. */
function createLakeFile() {
  const ring = Array.from({ length: VERTEX_COUNT + 1 }, (_, index) => {
    const angleRad = (2 * Math.PI * (index % VERTEX_COUNT)) / VERTEX_COUNT;
    const radiusDeg = 0.1 + 0.02 * Math.sin(5 * angleRad) + (index % 2) * 0.0003;
    return [10 + 1.5 * radiusDeg * Math.cos(angleRad), 47.5 + radiusDeg * Math.sin(angleRad)];
  });
  const geometry = { type: 'Polygon', coordinates: [ring] };
  const feature = { type: 'Feature', geometry, properties: { Name: 'Upper lake' } };
  return {
    name: 'Lakes.geojson',
    mimeType: 'application/geo+json',
    buffer: Buffer.from(JSON.stringify({ type: 'FeatureCollection', features: [feature] })),
  };
}

/**
 * Runs `open`, and holds the timers that resume a calculation once `selector` is on the page, until
 * the returned function is called.
 */
async function holdCalculation(page, selector, open) {
  const hold = await page.evaluateHandle((selector) => {
    const { setTimeout } = window;
    const callbacks = [];
    // A calculation's timer calls the unnamed resolve function of a promise.
    const isResolveFunction = (callback) => String(callback) === 'function () { [native code] }';
    window.setTimeout = (callback, delayMs, ...rest) =>
      delayMs === 0 && isResolveFunction(callback) && document.querySelector(selector)
        ? callbacks.push(callback)
        : setTimeout(callback, delayMs, ...rest);
    return { setTimeout, callbacks };
  }, selector);
  await open();
  await page.waitForFunction(({ callbacks }) => callbacks.length > 0, hold);
  await hold.evaluate(({ setTimeout }) => void (window.setTimeout = setTimeout));
  return () => hold.evaluate(({ callbacks }) => callbacks.forEach((callback) => callback()));
}

test('a shape that is too large to measure at once', async ({
  app,
  map,
  page,
  system,
  capture,
}) => {
  await app.startEmptyProject();
  await system.openWith(createLakeFile());
  await app.press('Import');
  await expect(app.getText('Data imported')).toBeVisible();
  await map.waitUntilIdle();

  const resumeCard = await holdCalculation(page, '[aria-label="Measuring area"]', () =>
    map.pressAt([10, 47.5]),
  );
  await capture('largeShape-1-card-measuring');
  await captureLayouts(page, 'largeShape-1-card-measuring', ['largeText']);

  await resumeCard();
  await expect(page.getByRole('progressbar')).toHaveCount(0);
  await capture('largeShape-2-card');

  const resumeForm = await holdCalculation(page, '[aria-label*="Measuring…"]', () =>
    app.press('Edit'),
  );
  await capture('largeShape-3-form-measuring');

  await resumeForm();
  await app.press(/^Edit shape, Area/);
  await expect.poll(() => map.getFeatures('sketch')).toHaveLength(1);
  await capture('largeShape-4-editor');

  await app.press('Cancel', 'More actions', /^Buffer/);
  await app.getTextField('Distance, m').fill('0.5');
  await app.press('Create buffer');
  await expect(app.getText('This buffer would be too detailed.')).toBeVisible({ timeout: 60_000 });
  await capture('largeShape-5-buffer-refused');
});
