import { createFix } from '../../testing/factories.ts';
import { matchNumbers, offsetPosition } from '../../testing/shapes.ts';
import { addFixToAverage } from './fix-average.ts';

function averageFixes(overrides) {
  return overrides
    .map((fix, index) => createFix({ timestampMs: index * 1000, ...fix }))
    .reduce(addFixToAverage, null);
}

function toCoordinates(offsetM) {
  const [longitude, latitude] = offsetPosition(offsetM);
  return { longitude, latitude };
}

test('one fix is its own average', () => {
  expect(averageFixes([{}])).toMatchObject({
    position: [10, 47.5],
    fixCount: 1,
    spreadM: 0,
    accuracyM: 4,
  });
});

test('a fix twice as accurate weighs four times as much', () => {
  const average = averageFixes([
    { ...toCoordinates([0, 0]), accuracyM: 2 },
    { ...toCoordinates([10, 0]), accuracyM: 4 },
  ]);

  expect(average.position).toEqual(matchNumbers(offsetPosition([2, 0])));
});

test('the spread is the root mean square distance from the mean', () => {
  const fixes = [
    [3, 4],
    [-3, 4],
    [3, -4],
    [-3, -4],
  ].map(toCoordinates);

  expect(averageFixes(fixes).spreadM).toBeCloseTo(5, 4);
});

test('the accuracy does not shrink with the count', () => {
  expect(averageFixes([{}, {}, {}, {}]).accuracyM).toBeCloseTo(4);
});

test('the accuracy is null when no fix reports one', () => {
  expect(averageFixes([{ accuracyM: null }, { accuracyM: null }]).accuracyM).toBeNull();
});

test('an accuracy of zero gives a finite mean', () => {
  expect(averageFixes([{ accuracyM: 0 }, { accuracyM: 0 }]).position).toEqual([10, 47.5]);
});

test('averages across 180°', () => {
  const average = averageFixes([{ longitude: 179.99999 }, { longitude: -179.99997 }]);

  expect(average.position[0]).toBeCloseTo(-179.99999, 9);
});

test('ignores a repeated fix', () => {
  expect(averageFixes([{ timestampMs: 5 }, { timestampMs: 5 }]).fixCount).toBe(1);
});
