import { clampTransform, FITTED_TRANSFORM, zoomTransform } from './photo-transform.ts';

// The photo is fitted at 400 by 200.
const LAYOUT = { frame: { width: 400, height: 800 }, aspectRatio: 2 };

test('keeps the detail under the fingers in place', () => {
  const transform = zoomTransform(FITTED_TRANSFORM, 2, { x: 300, y: 400 }, LAYOUT);

  expect(transform).toMatchObject({ scale: 2, x: -100 });
});

test('never shrinks the photo below its fitted size', () => {
  expect(zoomTransform(FITTED_TRANSFORM, 0.5, { x: 0, y: 0 }, LAYOUT).scale).toBe(1);
});

test('stops a drag at the edge of the photo', () => {
  expect(clampTransform({ scale: 2, x: 900, y: 0 }, LAYOUT).x).toBe(200);
});

test('keeps the photo centred along an axis that it does not fill', () => {
  expect(clampTransform({ scale: 2, x: 0, y: 150 }, LAYOUT).y).toBe(0);
});
