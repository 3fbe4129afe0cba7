import { quoteName } from './phrases.ts';

test('quotes a short name whole', () => {
  expect(quoteName('Line 4 inspection')).toBe('“Line 4 inspection”');
});

test('shortens a long name without splitting a surrogate pair', () => {
  expect(quoteName('🌳'.repeat(40))).toBe(`“${'🌳'.repeat(31)}…”`);
});
