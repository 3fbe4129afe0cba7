import * as fc from 'fast-check';
import { formatDecimal, getUtf8SizeBytes, truncateUtf8 } from './values.ts';

test.each([
  [-1.5e-7, '-0.00000015'],
  [1.25e21, '1250000000000000000000'],
  [47.5, '47.5'],
])('formats %d without an exponent', (value, expected) => {
  expect(formatDecimal(value)).toBe(expected);
});

test('counts the bytes that UTF-8 needs', async () => {
  await fc.assert(
    fc.property(fc.string({ unit: 'binary' }), (text) => {
      expect(getUtf8SizeBytes(text)).toBe(Buffer.byteLength(text));
    }),
    { seed: 1 },
  );
});

test('never cuts inside a character', () => {
  expect(truncateUtf8('a🌲🌲', 8)).toBe('a🌲');
});
