import { createFix, createPoint } from '../../testing/factories.ts';
import { offsetFix } from '../../testing/simulated-route.ts';
import { calculateGuidance, createArrivalDetector } from './navigation.ts';

describe('guidance', () => {
  const TARGET = createPoint(10, 47.5);
  const guideFromSouth = (distanceM, overrides = {}, compassDeg = null) =>
    calculateGuidance(TARGET, offsetFix(createFix(overrides), 0, -distanceM), compassDeg);

  test('leads to the nearest point of a line', () => {
    const line = {
      type: 'LineString',
      coordinates: [
        [11, -1],
        [11, 1],
      ],
    };

    expect(calculateGuidance(line, createFix({ latitude: 0 }), null)).toMatchObject({
      distanceM: expect.closeTo(111_195, 0),
      bearingDeg: expect.closeTo(90),
    });
  });

  test('draws the line the short way across 180°', () => {
    const fix = createFix({ longitude: 179.5, latitude: 0 });

    expect(calculateGuidance(createPoint(-179.5, 0), fix, null).line).toEqual([
      [179.5, 0],
      [180.5, 0],
    ]);
  });

  test.each([
    ['follows the compass', 1.4, 90, { angleDeg: 270, source: 'compass' }],
    ['follows the course without a compass', 1.4, null, { angleDeg: 330, source: 'course' }],
    ['is absent while standing without a compass', 0.1, null, null],
  ])('the arrow %s', (_, speedMps, compassDeg, expected) => {
    expect(guideFromSouth(100, { speedMps, courseDeg: 30 }, compassDeg).arrow).toEqual(expected);
  });

  test.each([
    [4, 2, true],
    [10, 4, false],
    [10, 12, true],
    [20, 25, false],
    [1, 80, false],
  ])('%i m away with an accuracy of %i m, arrival is %s', (distanceM, accuracyM, expected) => {
    expect(guideFromSouth(distanceM, { accuracyM }).isAtTarget).toBe(expected);
  });

  test('signals arrival once', () => {
    const detectArrival = createArrivalDetector();

    const signals = [30, 3, 2, 30, 3].map((distanceM) => detectArrival(guideFromSouth(distanceM)));

    expect(signals).toEqual([false, true, false, false, false]);
  });
});
