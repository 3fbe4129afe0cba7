import * as fc from 'fast-check';
import { formatTimestamp } from './timestamps.ts';

test('formats a timestamp as toISOString does', () => {
  fc.assert(
    fc.property(fc.date({ noInvalidDate: true }), (date) => {
      expect(formatTimestamp(date.getTime())).toBe(date.toISOString());
    }),
    { seed: 1 },
  );
});

test('drops the fraction of a millisecond', () => {
  expect(formatTimestamp(86_399_999.9)).toBe('1970-01-01T23:59:59.999Z');
});
