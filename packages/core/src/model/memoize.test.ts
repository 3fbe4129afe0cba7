import { memoizeByText } from './memoize.ts';

function createCountedFunction() {
  const compute = jest.fn((text) => (text === '' ? null : text.toUpperCase()));
  return { compute, getResult: memoizeByText(compute) };
}

test.each([
  ['a', 'A'],
  ['', null],
])('computes the result for %j once', (text, expectedResult) => {
  const { compute, getResult } = createCountedFunction();

  expect([getResult(text), getResult(text)]).toEqual([expectedResult, expectedResult]);
  expect(compute).toHaveBeenCalledTimes(1);
});

test('does not keep a long text', () => {
  const { compute, getResult } = createCountedFunction();

  getResult('a'.repeat(100));
  getResult('a'.repeat(100));

  expect(compute).toHaveBeenCalledTimes(2);
});

test('forgets old results after many others', () => {
  const { compute, getResult } = createCountedFunction();
  for (let number = 0; number < 5000; number++) getResult(`${number}`);
  compute.mockClear();

  getResult('0');

  expect(compute).toHaveBeenCalledTimes(1);
});
