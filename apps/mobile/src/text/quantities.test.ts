import { DEFAULT_SETTINGS } from '@offline-mapper/core/model/settings.ts';
import { createFormatter, joinQuantity } from './quantities.ts';

const metric = createFormatter(DEFAULT_SETTINGS);
const imperial = createFormatter({ ...DEFAULT_SETTINGS, units: 'imperial' });

test.each([
  [0, '0 m'],
  [4.26, '4.3 m'],
  [999.4, '999 m'],
  [999.6, '1.00 km'],
  [18_440, '18.4 km'],
])('shows %d m as %s', (distanceM, expected) => {
  expect(joinQuantity(metric.formatDistance(distanceM))).toBe(expected);
});

test.each([
  [30.48, '100 ft'],
  [1609.344, '1.00 mi'],
])('shows %d m as %s in imperial units', (distanceM, expected) => {
  expect(joinQuantity(imperial.formatDistance(distanceM))).toBe(expected);
});

test.each([
  [999, '999 m²'],
  [10_000, '1.00 ha'],
  [1_000_000, '100 ha'],
  [1_000_001, '1.00 km²'],
])('shows %d m² as %s', (areaM2, expected) => {
  expect(joinQuantity(metric.formatArea(areaM2))).toBe(expected);
});

test.each([
  [9.290304, '100 ft²'],
  [8093.7128448, '2.00 acres'],
  [5_179_976.220672, '2.00 mi²'],
])('shows %d m² as %s in imperial units', (areaM2, expected) => {
  expect(joinQuantity(imperial.formatArea(areaM2))).toBe(expected);
});

test.each([
  [25, '0.0025 ha'],
  [2_500_000, '250 ha'],
])('shows %d m² as %s when the area unit is fixed', (areaM2, expected) => {
  const formatter = createFormatter({ ...DEFAULT_SETTINGS, isAreaUnitFixed: true });

  expect(joinQuantity(formatter.formatArea(areaM2))).toBe(expected);
});

test.each([
  [metric, 0.7, '0.5 m'],
  [metric, 480, '200 m'],
  [metric, 1000, '1 km'],
  [imperial, 100, '200 ft'],
])('finds a round scale step %#', (formatter, maxDistanceM, expectedLabel) => {
  expect(formatter.findScaleStep(maxDistanceM).label).toBe(expectedLabel);
});
