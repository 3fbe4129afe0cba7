import { createField } from '../../testing/factories.ts';
import { formatForm, parseFieldText, parseForm } from './form.ts';

const name = createField();
const height = createField({ id: 'height', type: 'number' });
const date = createField({ id: 'date', type: 'date' });
const material = createField({
  id: 'material',
  type: 'choice',
  choices: [{ id: 'wood', label: 'Wood' }],
});
const fields = [name, height, date, material];

test('counts zero as filled and blank text as empty', () => {
  expect(parseForm(fields, { name: ' \n', height: '0' })).toEqual({
    attributes: { height: 0 },
    problems: {},
  });
});

test('reports each problem under its field', () => {
  expect(parseForm(fields, { height: 'tall', date: '10.01.2027', material: 'x' }).problems).toEqual(
    {
      height: { reason: 'notANumber' },
      date: { reason: 'notADate' },
      material: { reason: 'unknownChoice' },
    },
  );
});

test.each(['2027-02-29', '2027-13-01', '2027-04-31', '2027-1-1'])('refuses the date %s', (text) => {
  expect(parseFieldText(date, text)).toEqual({ problem: { reason: 'notADate' } });
});

test('reads stored values back from their texts', () => {
  const attributes = { name: 'Łódź', height: 1.234, date: '2028-02-29', material: 'wood' };

  expect(parseForm(fields, formatForm(fields, attributes)).attributes).toEqual(attributes);
});
