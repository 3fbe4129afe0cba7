import * as fc from 'fast-check';
import { foldText, normalizeText } from './search-text.ts';

test.each([
  ['Pole  12', 'pole 12'],
  ['N-7: Mühlen-Weg, Łódź (old)', 'n 7 muhlen weg lodz old'],
  ['Be\u0301ton\nARMÉ', 'beton arme'],
  ['No.電柱 7', 'no 電 柱 7'],
])('normalizes %j', (text, expectedText) => {
  expect(normalizeText(text)).toBe(expectedText);
});

test('folds a text as it folds each of its characters', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme' }), (text) => {
      expect(foldText(text)).toBe([...text].map(foldText).join('').replace(/ +/g, ' '));
    }),
    { seed: 1 },
  );
});
