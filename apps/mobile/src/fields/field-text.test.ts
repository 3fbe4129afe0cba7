import { createField } from '@offline-mapper/core/testing/factories.ts';
import { formatFieldValue } from './field-text.ts';

test.each([
  ['number', 0, '0'],
  ['number', 2019, '2019'],
  ['number', -0.123456789, '-0.123456789'],
  ['date', '2027-01-01', 'Jan 1, 2027'],
  ['date', 'last spring', 'last spring'],
  ['choice', 'c1', 'Leaning'],
  ['text', undefined, ''],
])('formats the %s %p as %p', (type, value, expectedText) => {
  const field = createField({ type, choices: [{ id: 'c1', label: 'Leaning' }] });

  expect(formatFieldValue(field, value)).toBe(expectedText);
});
