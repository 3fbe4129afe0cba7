import { toFileUri, toPath } from './file-uri.ts';

test('encodes the characters that would end or alter a URI path', () => {
  expect(toFileUri('/cache/50% #1?[ł].gpx')).toBe('file:///cache/50%25%20%231%3F%5B%C5%82%5D.gpx');
});

test.each([
  ['file:///var/Application%20Support/', '/var/Application Support'],
  ['file:/data/user/0/a%25b.m4a', '/data/user/0/a%b.m4a'],
])('converts %s to a path', (uri, expectedPath) => {
  expect(toPath(uri)).toBe(expectedPath);
});
