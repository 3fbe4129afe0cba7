import * as fc from 'fast-check';
import { matchNumbers } from '../../testing/shapes.ts';
import { parseAngle, parseCoordinates } from './coordinate-parser.ts';
import {
  buildGeoUri,
  COORDINATE_FORMATS,
  formatCoordinates,
  formatDecimalDegrees,
} from './coordinate-text.ts';
import { calculateDistanceM } from './distance.ts';

test.each([
  ['51.5, 4.25', [4.25, 51.5]],
  ['51.5,4.25', [4.25, 51.5]],
  [' (51.5 4.25) ', [4.25, 51.5]],
  ['51,5 4,25', [4.25, 51.5]],
  ['51,5; 4,25', [4.25, 51.5]],
  ['51,5, 4,25', [4.25, 51.5]],
  ['51,5,4,25', [4.25, 51.5]],
  ['51, 4', [4, 51]],
  ['51 4', [4, 51]],
  ['−33.5\t−70.25', [-70.25, -33.5]],
  ['33.5S 70.25W', [-70.25, -33.5]],
  ['33.5s70.25w', [-70.25, -33.5]],
  ['N 51,5° E 4,25°', [4.25, 51.5]],
  ['4.25 E, 51.5 N', [4.25, 51.5]],
  ["N51° 30.6' E004° 15.3'", [4.255, 51.51]],
  ['51 30.6 4 15.3', [4.255, 51.51]],
  ['51 30,4 15', [4.25, 51.5]],
  [`51°30'36"N 4°15'18"E`, [4.255, 51.51]],
  ['51º 30′ 36″ N, 4º 15′ 18″ E', [4.255, 51.51]],
  ["51°30’36,0'' 4°15’18,0”", [4.255, 51.51]],
  ['51:30:36 4:15:18', [4.255, 51.51]],
  ['51 30 36 4 15 18', [4.255, 51.51]],
  ["-0°30', -0°15'", [-0.25, -0.5]],
  ['90, -180', [-180, 90]],
  ['geo:51.5,4.25', [4.25, 51.5]],
  ['GEO:51,4,120;crs=wgs84;u=30?z=12', [4, 51]],
  ['geo:0,0?q=-33.5,-70.25(Pole+17)', [-70.25, -33.5]],
])('parses %s', (text, expected) => {
  expect(parseCoordinates(text)).toEqual({ isValid: true, position: matchNumbers(expected) });
});

test.each([
  [' ', 'empty'],
  ['Antwerp', 'unrecognized'],
  ['51.5', 'unrecognized'],
  ['51.5 4.25 120', 'unrecognized'],
  ['51.5N 4.25N', 'unrecognized'],
  ['-51.5S 4.25E', 'unrecognized'],
  ["51.5°30' 4°15'", 'unrecognized'],
  ['geo:0,0?q=Main+Street', 'unrecognized'],
  ['geo:51.5,4.25;crs=nad27', 'unrecognized'],
  ['geo:51.5', 'unrecognized'],
  ['51,5', 'ambiguous'],
  ['51,5,4', 'ambiguous'],
  ['90.1, 4', 'latitude_out_of_range'],
  ['51, 180.1', 'longitude_out_of_range'],
  ["51°60' 4°15'", 'minutes_or_seconds_out_of_range'],
])('refuses "%s" as %s', (text, reason) => {
  expect(parseCoordinates(text)).toEqual({ isValid: false, reason });
});

test.each([formatDecimalDegrees, buildGeoUri])('parses whatever %p writes', async (format) => {
  const positionArbitrary = fc
    .tuple(fc.integer({ min: -180e6, max: 180e6 - 1 }), fc.integer({ min: -90e6, max: 90e6 }))
    .map((microdegrees) => microdegrees.map((value) => value / 1e6));

  await fc.assert(
    fc.property(positionArbitrary, (position) => {
      expect(parseCoordinates(format(position))).toEqual({ isValid: true, position });
    }),
    { seed: 1, numRuns: 500 },
  );
});

test.each([
  ['51,5', 'latitude', { isValid: true, angleDeg: 51.5 }],
  ["120°15' W", 'longitude', { isValid: true, angleDeg: -120.25 }],
  ['120', 'latitude', { isValid: false, reason: 'latitude_out_of_range' }],
  ['51 N', 'longitude', { isValid: false, reason: 'unrecognized' }],
  ['', 'longitude', { isValid: false, reason: 'empty' }],
])('reads the single angle "%s" as a %s', (text, axis, expected) => {
  expect(parseAngle(text, axis)).toEqual(expected);
});

test.each([
  ['32t 575313 5261214', [10, 47.5], 1],
  ['32 T 575313mE 5261214mN', [10, 47.5], 1],
  ['32N 575313.1, 5261214.3', [10, 47.5], 0.1],
  ['56S 334901 6252289', [151.2153, -33.8568], 1],
  ['32TNT7531361214', [10, 47.5], 1],
  ['32t nt 753 612', [10, 47.5], 71],
])('parses %s', (text, expected, toleranceM) => {
  expect(calculateDistanceM(parseCoordinates(text).position, expected)).toBeLessThan(toleranceM);
});

test('offers both readings of an S that can be a band or a hemisphere', () => {
  // From gdaltransform, as EPSG:32618 and EPSG:32718.
  const candidates = [
    [-77.0353, 38.8895],
    [-77.5358, -51.36544],
  ].map((position) => matchNumbers(position, 4));

  expect(parseCoordinates('18S 323478 4306483')).toEqual({
    isValid: false,
    reason: 'ambiguous',
    candidates,
  });
});

test.each([
  '61T 575313 5261214',
  '32U 575313 4261214',
  '32T AT 75313 61214',
  '32T NT 753 61214',
  '32TNT753136121',
  '32T NG 75313 61214',
])('rejects %s', (text) => {
  expect(parseCoordinates(text)).toEqual({ isValid: false, reason: 'unrecognized' });
});

test.each(COORDINATE_FORMATS)(
  'parses %s to within 0.75 m of where it was written',
  async (format) => {
    const createAngle = (limit) =>
      fc.oneof(
        fc.integer({ min: -limit, max: limit }),
        fc.integer({ min: -limit * 1e7, max: limit * 1e7 }).map((value) => value / 1e7),
      );

    await fc.assert(
      fc.property(fc.tuple(createAngle(180), createAngle(90)), (position) => {
        const parsed = parseCoordinates(formatCoordinates(position, format));
        expect(calculateDistanceM(parsed.position, position)).toBeLessThan(0.75);
      }),
      { seed: 6, numRuns: 1000 },
    );
  },
);
