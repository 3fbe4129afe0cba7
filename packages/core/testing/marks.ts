import { createPoint } from './factories.ts';

const STYLE = { color: '#F0413E', widthPx: 4 };

export function createTextMark(overrides = {}) {
  return { kind: 'text', geometry: createPoint(), text: 'Washed out', ...STYLE, ...overrides };
}

export function createArrowMark(overrides = {}) {
  const geometry = {
    type: 'LineString',
    coordinates: [
      [10, 47.5],
      [10.01, 47.5],
    ],
  };
  return { kind: 'arrow', geometry, text: null, ...STYLE, ...overrides };
}
