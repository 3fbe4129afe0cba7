import { createField } from '../../testing/factories.ts';
import { advanceLastValues, getPrefills } from './prefill.ts';

const numbered = createField({ prefill: { kind: 'autoNumber' } });

afterEach(() => jest.restoreAllMocks());

test.each([
  ['Pole 17', 'Pole 18'],
  ['A-009', 'A-010'],
  ['Line 4, pole 99a', 'Line 4, pole 100a'],
  ['90071992547409930', '90071992547409931'],
  [17, 18],
  [undefined, '1'],
])('numbers the feature after %s as %s', (lastValue, expected) => {
  expect(getPrefills([numbered], { name: lastValue }, 0)).toEqual({ name: expected });
});

test('fills a default and the last value', () => {
  const fields = [
    createField({ id: 'height', type: 'number', prefill: { kind: 'value', value: 0 } }),
    createField({ id: 'line', prefill: { kind: 'lastValue' } }),
    createField({ id: 'notes' }),
  ];

  const prefills = getPrefills(fields, { height: 9, line: 'North', notes: 'Leaning' }, 0);

  expect(prefills).toEqual({ height: 0, line: 'North' });
});

test("fills today's date in the local time zone", () => {
  jest.spyOn(Date.prototype, 'getTimezoneOffset').mockReturnValue(-13 * 60);
  const field = createField({ id: 'date', type: 'date', prefill: { kind: 'today' } });

  const prefills = getPrefills([field], {}, Date.parse('2027-01-10T12:00:00Z'));

  expect(prefills).toEqual({ date: '2027-01-11' });
});

test('keeps a series across an entry without a number', () => {
  expect(advanceLastValues([numbered], { name: 'Pole 17' }, { name: 'Substation' })).toEqual({
    name: 'Pole 17',
  });
});
