import { escapeXml } from './xml.ts';

test.each([
  ['&', '&amp;'],
  ['<', '&lt;'],
  ['>', '&gt;'],
  ['"', '&quot;'],
  ['\n', '&#10;'],
  ['\u0001', '\ufffd'],
  ['\ufffe', '\ufffd'],
  ['\uffff', '\ufffd'],
  ['\\', '\\'],
])('writes %j in otherwise plain text as %j', (character, expected) => {
  expect(escapeXml(`a${character}b`)).toBe(`a${expected}b`);
});
