import { checkLicenses, findBundledPackages, mergeEntries, unwrapText } from './licenses.ts';

const createEntry = (name, text = 'Permission is granted.') => ({ name, license: 'MIT', text });

test.each([
  ['/node_modules/react/cjs/react.js', 'react', 'node_modules/react'],
  ['/node_modules/@ark/util/out/index.js', '@ark/util', 'node_modules/@ark/util'],
  ['/node_modules/a/node_modules/b/index.js', 'b', 'node_modules/a/node_modules/b'],
])('finds the package of %s', (sourcePath, name, directory) => {
  expect(findBundledPackages([sourcePath, sourcePath])).toEqual([{ name, directory }]);
});

test("does not count the app's own modules as packages", () => {
  expect(findBundledPackages(['/apps/mobile/index.ts', '__prelude__'])).toEqual([]);
});

test('joins wrapped lines and keeps paragraphs', () => {
  expect(unwrapText('  MIT\r\n\r\nPermission is\r\n  granted.\r\n')).toBe(
    'MIT\n\nPermission is granted.',
  );
});

test('merges the entries that have the same text', () => {
  const entries = [
    createEntry('a'),
    createEntry('b', 'Other.'),
    createEntry('c', 'Permission\nis granted.'),
  ];

  expect(mergeEntries(entries)).toEqual([createEntry('a, c'), createEntry('b', 'Other.')]);
});

test('accepts a package in a merged entry', () => {
  expect(checkLicenses(['/node_modules/c/index.js'], [createEntry('a, c')])).toEqual([]);
});

test('reports a bundled package without an entry', () => {
  expect(checkLicenses(['/node_modules/react/index.js'], [createEntry('react-native')])).toEqual([
    'apps/mobile/assets/licenses.json lacks react; run "npm run generate:licenses"',
  ]);
});
