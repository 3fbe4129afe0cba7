import { buildGeoUri, formatCoordinates, formatDecimalDegrees } from './coordinate-text.ts';

test.each([
  [[4.5938084, 51.1889556], '51.188956, 4.593808'],
  [[181.5, -17, 300], '-17.000000, -178.500000'],
  [[-0.0000001, -0], '0.000000, 0.000000'],
])('formats %j as %s', (position, expected) => {
  expect(formatDecimalDegrees(position)).toBe(expected);
});

test('builds a geo URI with the latitude first', () => {
  expect(buildGeoUri([-70.25, -33.5])).toBe('geo:-33.500000,-70.250000');
});

/** Eastings and northings are from gdaltransform (GDAL 3.13), and squares from the mgrs package. */
const GRID_POSITIONS = [
  ['the Alps', [10, 47.5], '32T 575313 5261214', '32T NT 75313 61214'],
  ['Sydney', [151.2153, -33.8568], '56H 334901 6252289', '56H LH 34900 52288'],
  ['Washington, in band S', [-77.0353, 38.8895], '18N 323478 4306483', '18S UJ 23478 06483'],
  ['Bergen, in the widened zone 32', [5.32, 60.39], '32V 297230 6700510', '32V KN 97230 00510'],
  ['the sea west of that zone', [2.9, 60], '31V 494422 6651415', '31V DG 94422 51415'],
  ['the sea north of that zone', [5.32, 64], '31W 613457 7099079', '31W FL 13457 99079'],
  ['Svalbard zone 31', [8.9, 79], '31X 625470 8776321', '31X FH 25470 76321'],
  ['Svalbard zone 33', [11.93, 78.92], '33X 434165 8762777', '33X VH 34165 62776'],
  ['Svalbard zone 35', [21.1, 79], '35X 374530 8776321', '35X LH 74529 76321'],
  ['Svalbard zone 37', [33.1, 80], '37X 385814 8887381', '37X CJ 85814 87381'],
  ['the sea east of Svalbard', [42.1, 80], '38X 443804 8882987', '38X MP 43803 82986'],
  ['the south-west end of the grid', [-179.99, -79.99], '1C 442004 1118040', '1C DM 42004 18039'],
  ['the north-east end of the grid', [179.99, 83.99], '60X 534936 9327884', '60X WU 34936 27884'],
  ['the south side of the equator', [36.8, -0.001], '37M 255134 9999889', '37M BV 55134 99889'],
];

test.each(GRID_POSITIONS)('agrees with PROJ at %s', (_, position, utm, mgrs) => {
  expect([formatCoordinates(position, 'utm'), formatCoordinates(position, 'mgrs')]).toEqual([
    utm,
    mgrs,
  ]);
});

test.each([
  ['utm', 84, '84.000000, 10.000000'],
  ['mgrs', -80.1, '-80.100000, 10.000000'],
])('writes degrees instead of %s at latitude %d', (format, latitude, expected) => {
  expect(formatCoordinates([10, latitude], format)).toBe(expected);
});

test.each([
  [[151.2153, -33.8568], `33°51'24.48"S 151°12'55.08"E`],
  [[-9.9999999, 47.4999999], `47°30'00.00"N 10°00'00.00"W`],
  [[181, -1e-9], `0°00'00.00"N 179°00'00.00"W`],
])('writes %j in DMS as %s', (position, expected) => {
  expect(formatCoordinates(position, 'dms')).toBe(expected);
});
