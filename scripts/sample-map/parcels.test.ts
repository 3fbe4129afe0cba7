import { areaD } from 'clipper2-ts';
import { createRectangle } from './geometry.ts';
import { splitIntoParcels } from './parcels.ts';
import { createRandom } from './random.ts';

const block = createRectangle({ x: 0, y: 0, angleRad: 0.5 }, 400, 250);
const areasM2 = splitIntoParcels(block, 5000, createRandom(1)).map(areaD);

test('covers the whole block with parcels', () => {
  expect(areasM2.reduce((sum, areaM2) => sum + areaM2)).toBeCloseTo(400 * 250, -2);
});

test('leaves no parcel above three times the target area', () => {
  expect(Math.max(...areasM2)).toBeLessThan(15_000);
});
