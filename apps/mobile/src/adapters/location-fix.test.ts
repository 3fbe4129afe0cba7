import { createNativeLocation } from '../../testing/native-location.ts';
import { toFix } from './location-fix.ts';

test('converts a complete location', () => {
  expect(toFix(createNativeLocation(), 'seaLevel')).toEqual({
    longitude: 4.6,
    latitude: 51.2,
    accuracyM: 4,
    altitude: { heightM: 55, reference: 'seaLevel' },
    speedMps: 1.4,
    courseDeg: 90,
    timestampMs: 1_800_000_000_000,
  });
});

test.each([
  ['accuracyM', { accuracy: 0 }],
  ['altitude', { altitudeAccuracy: -1 }],
  ['altitude', { altitude: 0, altitudeAccuracy: 0 }],
  ['altitude', { altitude: 0, altitudeAccuracy: null }],
  ['speedMps', { speed: -1 }],
  ['courseDeg', { heading: -1 }],
  ['courseDeg', { heading: 0, speed: 0 }],
])('reports %s as null for %j', (property, coords) => {
  expect(toFix(createNativeLocation(coords), 'ellipsoid')[property]).toBeNull();
});

test('keeps the altitude of a device that reports no vertical accuracy', () => {
  const fix = toFix(createNativeLocation({ altitudeAccuracy: null }), 'ellipsoid');

  expect(fix.altitude.heightM).toBe(55);
});

test('keeps a course due north while moving', () => {
  expect(toFix(createNativeLocation({ heading: 0 }), 'ellipsoid').courseDeg).toBe(0);
});

test('rounds the timestamp to whole milliseconds', () => {
  const location = { ...createNativeLocation(), timestamp: 1000.7 };

  expect(toFix(location, 'ellipsoid').timestampMs).toBe(1001);
});

test('drops a location with invalid coordinates', () => {
  expect(toFix(createNativeLocation({ accuracy: -1 }), 'ellipsoid')).toBeNull();
});
