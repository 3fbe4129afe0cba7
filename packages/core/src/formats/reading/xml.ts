import type { TextChunk } from './text.ts';
import { XmlParser, type ElementHandler, type XmlElement } from './xml-parser.ts';

export type { XmlElement };

export interface XmlHandler extends ElementHandler {
  flush(completedFraction: number): Promise<void>;
}

export function findChild(element: XmlElement | undefined, name: string): XmlElement | undefined {
  return element?.children.find((child) => child.name === name);
}

export function getChildText(element: XmlElement | undefined, name: string): string | undefined {
  return findChild(element, name)?.text.trim() || undefined;
}

/** Streams a document. A DTD is skipped, so declared entities are never resolved. */
export async function readXml(
  chunks: AsyncIterable<TextChunk>,
  handler: XmlHandler,
): Promise<void> {
  const parser = new XmlParser(handler);
  let endsWithReturn = false;
  for await (const { text, fraction } of chunks) {
    // XML reads every line ending as a line feed, also one that two chunks share.
    const content = endsWithReturn && text.startsWith('\n') ? text.slice(1) : text;
    parser.write(content.includes('\r') ? content.replace(/\r\n?/g, '\n') : content);
    endsWithReturn = text.endsWith('\r');
    await handler.flush(fraction);
  }
  parser.end();
}
