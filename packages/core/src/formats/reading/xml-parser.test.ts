import { XmlParser } from './xml-parser.ts';

const DOCUMENT = `<?xml version="1.0"?><!DOCTYPE a [<!ENTITY e "x">]><!-- <b> -->
<x:a id='1>2' name = "&quot;"><b>1 &lt; &#50;<![CDATA[ <&amp;]]></b ><a/><c><c/></c></x:a>`;

function parseChunks(chunks) {
  let rootElement;
  const parser = new XmlParser({
    textElementName: 'description',
    closeElement(element) {
      rootElement = element;
      return false;
    },
  });
  for (const chunk of chunks) parser.write(chunk);
  parser.end();
  return rootElement;
}

test('parses names, attributes, references, CDATA and empty elements', () => {
  expect(parseChunks([DOCUMENT])).toMatchObject({
    name: 'a',
    attributes: { id: '1>2', name: '"' },
    children: [
      { name: 'b', text: '1 < 2 <&amp;' },
      { name: 'a' },
      { name: 'c', children: [{ name: 'c' }] },
    ],
  });
});

test('gives the same tree wherever a chunk ends', () => {
  const trees = [...DOCUMENT].map((_, index) =>
    parseChunks([DOCUMENT.slice(0, index), DOCUMENT.slice(index)]),
  );

  expect(trees).toEqual(Array(DOCUMENT.length).fill(parseChunks([DOCUMENT])));
});

test.each(['<a><b></a>', '<a>', '<a></a><b', '<a>1 < 2</a>', '</a>'])('refuses %s', (text) => {
  expect(() => parseChunks([text])).toThrow(
    expect.objectContaining({ failure: { code: 'corruptFile' } }),
  );
});
