import * as fc from 'fast-check';
import { formatNumberInput, parseNumber } from './number-text.ts';

test.each([
  ['1.5', 1.5],
  ['1,5', 1.5],
  [' 12 ', 12],
  [',5', 0.5],
  ['5.', 5],
  ['−3,25', -3.25],
  ['-0', 0],
  ['0,125', 0.125],
  ['1234.567', 1234.567],
  ['1.5000', 1.5],
  ['2e-7', 0.0000002],
])('reads "%s" as %d', (text, value) => {
  expect(parseNumber(text)).toEqual({ value });
});

test.each([
  ['1,500', 'ambiguousSeparator'],
  ['-12.345', 'ambiguousSeparator'],
  ['1.234,5', 'thousandsSeparator'],
  ['1,234,567', 'thousandsSeparator'],
  ['1 500', 'thousandsSeparator'],
  ['12 m', 'notANumber'],
  ['0x10', 'notANumber'],
  ['Infinity', 'notANumber'],
  ['', 'notANumber'],
  ['12345678901234567890', 'tooLarge'],
  ['1e999', 'tooLarge'],
])('refuses "%s" with %s', (text, reason) => {
  expect(parseNumber(text)).toMatchObject({ problem: { reason } });
});

test('offers both readings of an ambiguous number', () => {
  expect(parseNumber('1,500').problem).toMatchObject({ decimalText: '1.5', integerText: '1500' });
});

test('reads three decimals after a known decimal separator', () => {
  expect(parseNumber('1.234', '.')).toEqual({ value: 1.234 });
});

test('refuses three digits after the other separator', () => {
  expect(parseNumber('1,234', '.').problem.reason).toBe('ambiguousSeparator');
});

test('reads every formatted number back exactly', async () => {
  const doubles = fc
    .double({ noNaN: true, noDefaultInfinity: true })
    .filter((value) => value !== 0);
  const thousandths = fc.integer({ min: -999_999, max: 999_999 }).map((value) => value / 1000);

  await fc.assert(
    fc.property(fc.oneof(doubles, thousandths), (value) => {
      expect(parseNumber(formatNumberInput(value))).toEqual({ value });
    }),
    { seed: 1, numRuns: 2000 },
  );
});
