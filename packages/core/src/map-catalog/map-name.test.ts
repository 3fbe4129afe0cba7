import { chooseMapName } from './map-name.ts';

test('prefers the declared name', () => {
  expect(chooseMapName('Muota\nvalley', 'export.mbtiles')).toBe('Muota valley');
});

test.each([
  null,
  'My Map',
  'output',
  '/tmp/tiles',
  'C:\\data\\tiles',
  'ortho.tif',
  '0b0e6a52-3c1f-4f0e-9a57-5d1c2b7e8f90',
])('uses the file name instead of %s', (declaredName) => {
  expect(chooseMapName(declaredName, 'Block 4.2.mbtiles')).toBe('Block 4.2');
});

test('has a default when the file name has no stem', () => {
  expect(chooseMapName(null, '.mbtiles')).toBe('Imported map');
});

test('cuts a name to 80 characters', () => {
  expect(chooseMapName('a'.repeat(81), 'x')).toBe('a'.repeat(80));
});

test('does not cut through an emoji', () => {
  expect(chooseMapName(`${'a'.repeat(79)}🌲`, 'x')).toBe('a'.repeat(79));
});
