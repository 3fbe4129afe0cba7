import { createFix } from '../../testing/factories.ts';
import { offsetPosition } from '../../testing/shapes.ts';
import { shouldAddWalkedFix } from './walk-filter.ts';

test.each([
  { distanceM: 6, accuracyM: 3, expected: true },
  { distanceM: 4, accuracyM: 3, expected: false },
  { distanceM: 10, accuracyM: 12, expected: false },
  { distanceM: 13, accuracyM: 12, expected: true },
  { distanceM: 100, accuracyM: 26, expected: false },
  { distanceM: 6, accuracyM: null, expected: true },
])(
  'a fix $distanceM m away with accuracyM $accuracyM is added: $expected',
  ({ distanceM, accuracyM, expected }) => {
    const lastVertex = offsetPosition([distanceM, 0]);

    expect(shouldAddWalkedFix(createFix({ accuracyM }), lastVertex)).toBe(expected);
  },
);

test('the first fix starts the shape', () => {
  expect(shouldAddWalkedFix(createFix(), null)).toBe(true);
});
