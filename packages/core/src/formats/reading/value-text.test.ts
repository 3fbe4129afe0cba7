import { parseMachineDate } from './value-text.ts';

test.each([
  [2023, 365],
  [2024, 366],
  [1900, 365],
])('accepts the days of %i, which are %i', (year, dayCount) => {
  const numbers = Array.from({ length: 33 }, (_, number) => String(number).padStart(2, '0'));
  const texts = numbers.flatMap((month) => numbers.map((day) => `${year}-${month}-${day}`));

  expect(texts.filter(parseMachineDate)).toHaveLength(dayCount);
});
