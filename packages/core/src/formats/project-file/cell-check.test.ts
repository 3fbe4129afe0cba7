import { createFeatureContent, createPoint } from '../../../testing/factories.ts';
import { createCellCheck } from './cell-check.ts';

const KEYS = ['attribute:name', 'accuracyM', 'headingDeg', 'geometry'];
const CELLS = ['Oak', 4.5, null, createPoint(1, 2)];

const isHeldByCells = createCellCheck({
  table: { columns: KEYS.map((key) => ({ key })) },
  decoders: KEYS.map(() => (cell) => cell ?? undefined),
});

function createContent(changes) {
  const content = { attributes: { name: 'Oak' }, accuracyM: 4.5, geometry: createPoint(1, 2) };
  return createFeatureContent({ ...content, headingDeg: null, isFormSaved: true, ...changes });
}

test('accepts a feature that its cells give back', () => {
  expect(isHeldByCells(createContent(), CELLS)).toBe(true);
});

test.each([
  ['another value', { attributes: { name: 'Elm' } }],
  ['a value without a column', { attributes: { name: 'Oak', removed: 1 } }],
  ['an unsaved form', { isFormSaved: false }],
  ['another accuracy', { accuracyM: null }],
  ['another heading', { headingDeg: 0 }],
  ['an altitude', { geometry: { type: 'Point', coordinates: [1, 2, 0] } }],
  ['a longitude beyond 180°', { geometry: createPoint(361, 2) }],
])('rejects a feature with %s', (_, changes) => {
  expect(isHeldByCells(createContent(changes), CELLS)).toBe(false);
});
