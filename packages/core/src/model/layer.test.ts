import { createField } from '../../testing/factories.ts';
import {
  findActiveLayer,
  getFeatureColor,
  LAYER_COLORS,
  NO_CHOICE_COLOR,
  suggestLayerColor,
} from './layer.ts';

function listChoiceColors(choiceCount) {
  const choices = Array.from({ length: choiceCount }, (_, index) => ({ id: `c${index}` }));
  const layer = { fields: [createField({ id: 'kind', choices })], colorFieldId: 'kind' };
  return choices.map(({ id }) => getFeatureColor(layer, id));
}

const toRgb = (color) => [...Buffer.from(color.slice(1), 'hex')];

test('gives each of 200 choices a colour of its own', () => {
  expect(new Set([...listChoiceColors(200), NO_CHOICE_COLOR]).size).toBe(201);
});

test('keeps the colours of 24 choices at least 40 RGB units apart', () => {
  const colors = [...listChoiceColors(24), NO_CHOICE_COLOR].map(toRgb);

  const distances = colors.flatMap((first, index) =>
    colors
      .slice(index + 1)
      .map((second) => Math.hypot(...first.map((value, channel) => value - second[channel]))),
  );

  expect(Math.min(...distances)).toBeGreaterThanOrEqual(40);
});

test('keeps the colours of existing choices when choices are added', () => {
  expect(listChoiceColors(30).slice(0, 12)).toEqual(listChoiceColors(12));
});

test('suggests the first colour that no layer has', () => {
  const layers = [{ color: LAYER_COLORS[0] }, { color: LAYER_COLORS[2] }];

  expect(suggestLayerColor(layers)).toBe(LAYER_COLORS[1]);
});

test.each([
  ['the chosen layer', 'roads', 'roads'],
  ['the first point layer when none is chosen', null, 'poles'],
  ['the first point layer when the chosen one was deleted', 'deleted', 'poles'],
])('treats %s as active', (_, activeLayerId, expectedId) => {
  const layers = [
    { id: 'roads', geometryType: 'line', isVisible: true },
    { id: 'poles', geometryType: 'point', isVisible: true },
  ];

  expect(findActiveLayer(layers, activeLayerId).id).toBe(expectedId);
});
