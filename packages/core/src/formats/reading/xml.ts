import { Parser } from 'htmlparser2';
import { createCorruptFileError } from '../mbtiles/errors.ts';
import { assertWithinLimit } from './limits.ts';
import type { TextChunk } from './text.ts';

export interface XmlElement {
  /** Without a namespace prefix. */
  name: string;
  attributes: Record<string, string>;
  /** Meaningful only without children. */
  text: string;
  children: XmlElement[];
}

export interface XmlHandler {
  /** Markup inside an element with this name is part of its text. */
  textElementName: string;
  openElement?(element: XmlElement): void;
  /** Returns true to release the element, which otherwise joins its parent's children. */
  closeElement(element: XmlElement, parent: XmlElement): boolean;
  flush(completedFraction: number): Promise<void>;
}

export function findChild(element: XmlElement | undefined, name: string): XmlElement | undefined {
  return element?.children.find((child) => child.name === name);
}

export function getChildText(element: XmlElement | undefined, name: string): string | undefined {
  return findChild(element, name)?.text.trim() || undefined;
}

/** Streams a document. Only XML's own entities are decoded: a DTD is skipped, never resolved. */
export async function readXml(
  chunks: AsyncIterable<TextChunk>,
  handler: XmlHandler,
): Promise<void> {
  const root: XmlElement = { name: '', attributes: {}, text: '', children: [] };
  const ancestors: XmlElement[] = [];
  let current = root;
  let markupDepth = 0;
  const parser = new Parser(
    {
      onopentag(qualifiedName, attributes) {
        if (current.name === handler.textElementName) {
          markupDepth++;
          return;
        }
        const name = qualifiedName.slice(qualifiedName.indexOf(':') + 1);
        const element = { name, attributes, text: '', children: [] };
        handler.openElement?.(element);
        assertWithinLimit('nestingDepth', ancestors.push(current));
        current = element;
      },
      ontext(text) {
        if (current.children.length === 0) current.text += text;
      },
      onclosetag() {
        if (markupDepth > 0) {
          markupDepth--;
          return;
        }
        const element = current;
        current = ancestors.pop() ?? root;
        if (handler.closeElement(element, current)) current.text = '';
        else current.children.push(element);
      },
    },
    { xmlMode: true },
  );
  let endsWithReturn = false;
  let parsedLength = 0;
  for await (const { text, fraction } of chunks) {
    // XML reads every line ending as a line feed, also one that two chunks share.
    const start = endsWithReturn && text.startsWith('\n') ? 1 : 0;
    const normalizedText = text.slice(start).replace(/\r\n?/g, '\n');
    endsWithReturn = text.endsWith('\r');
    parser.write(normalizedText);
    parsedLength += normalizedText.length;
    assertWithinLimit('recordLength', current.text.length + parsedLength - parser.endIndex);
    assertWithinLimit('nestingDepth', markupDepth);
    // A KML track has a time and a position for each vertex.
    assertWithinLimit('vertexCount', Math.floor(current.children.length / 2));
    await handler.flush(fraction);
  }
  if (current !== root) throw createCorruptFileError(`XML ends inside <${current.name}>`);
}
