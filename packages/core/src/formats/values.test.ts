import { formatDecimal, truncateUtf8 } from './values.ts';

test.each([
  [-1.5e-7, '-0.00000015'],
  [1.25e21, '1250000000000000000000'],
  [47.5, '47.5'],
])('formats %d without an exponent', (value, expected) => {
  expect(formatDecimal(value)).toBe(expected);
});

test('never cuts inside a character', () => {
  expect(truncateUtf8('a🌲🌲', 8)).toBe('a🌲');
});
