import { createNameAllocator, toFileStem } from './names.ts';

test.each([
  ['Линия 4 (north)', 'Линия 4 (north)'],
  ['../../etc/passwd', 'etc passwd'],
  ['a\\b:c*d?\u0000e#f%20', 'a b c d e f 20'],
  ['photo\u202egpj.exe', 'photo gpj.exe'],
  ['CON', '_CON'],
  ['...', 'Export'],
  ['東'.repeat(80), '東'.repeat(40)],
])('turns %j into the file name %j', (name, expected) => {
  expect(toFileStem(name, 'Export')).toBe(expected);
});

test('numbers names that differ only in case', () => {
  expect(['Name', 'NAME', 'fid'].map(createNameAllocator(['FID']))).toEqual([
    'Name',
    'NAME_2',
    'fid_2',
  ]);
});

test('keeps a numbered name within the byte limit', () => {
  expect(['Высота опоры', 'Высота провода'].map(createNameAllocator([], 10))).toEqual([
    'Высот',
    'Высо_2',
  ]);
});
