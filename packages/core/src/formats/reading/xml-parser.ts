import { decodeXML } from 'entities';
import { createCorruptFileError } from '../../model/errors.ts';
import { assertWithinLimit } from './limits.ts';

export interface XmlElement {
  /** Without a namespace prefix. */
  name: string;
  attributes: Readonly<Record<string, string>>;
  /** Meaningful only without children. */
  text: string;
  children: XmlElement[];
  /** The elements below this one that were not released, and the length of their text. */
  descendantCount: number;
  descendantLength: number;
}

export interface ElementHandler {
  /** Inside an element with this name, tags are dropped and need not balance. */
  textElementName: string;
  openElement?(element: XmlElement): void;
  /** Returns true to release the element, which otherwise joins its parent's children. */
  closeElement(element: XmlElement, parent: XmlElement): boolean;
}

/** A name, its attributes, and the content when the end tag follows without other markup. */
const START_TAG = String.raw`([^\s<>/!?]+)(?=[\s/>])([^<>"']*(?:(?:"[^"]*"|'[^']*')[^<>"']*)*)>(?:(?<!/>)([^<]*)</\2>)?`;
const END_TAG = String.raw`/([^\s<>]+)\s*>`;
const CDATA = String.raw`!\[CDATA\[([^]*?)\]\]>`;

/** Comments, processing instructions and each declaration of a DTD. */
const IGNORED_MARKUP = String.raw`!--[^]*?-->|\?[^]*?\?>|![A-Za-z][^<>"']*(?:(?:"[^"]*"|'[^']*')[^<>"']*)*(?:>|(?=<))`;

/** The text before the next markup, and that markup. It fails while the markup is incomplete. */
const TOKEN = new RegExp(`([^<]*)<(?:${START_TAG}|${END_TAG}|${CDATA}|${IGNORED_MARKUP})`, 'y');

const ATTRIBUTE = /\s([^\s=]+)\s*=\s*(?:"([^"]*)"|'([^']*)')/g;

const NO_ATTRIBUTES = {};

/** Files repeat a few attribute lists, such as the names of fields, for every record. */
const MAX_CACHED_ATTRIBUTE_LISTS = 2000;

/** Returns the name, without a prefix, of the first element in the start of a document. */
export function findRootName(head: string): string | undefined {
  const body = head.replace(new RegExp(`[^<]*<(?:${IGNORED_MARKUP})`, 'gy'), '');
  return /<(?:[\w.-]+:)?([a-z][\w.-]*)/i.exec(body)?.[1];
}

/** Decodes only XML's own entities and character references. */
function decodeText(text: string): string {
  return text.includes('&') ? decodeXML(text) : text;
}

function createElement(
  name: string,
  attributes: XmlElement['attributes'],
  text: string,
): XmlElement {
  return { name, attributes, text, children: [], descendantCount: 0, descendantLength: 0 };
}

/**
 * A streaming parser that matches whole tags. Hermes has no JIT, and the libraries, which visit
 * each character in JavaScript, are several times slower on it than its native regular expressions.
 */
export class XmlParser {
  private readonly handler: ElementHandler;
  private readonly root = createElement('', NO_ATTRIBUTES, '');
  private readonly ancestors: XmlElement[] = [];
  private readonly attributesByText = new Map<string, XmlElement['attributes']>();
  private current = this.root;
  private pendingText = '';
  private retryLength = 0;

  constructor(handler: ElementHandler) {
    this.handler = handler;
  }

  write(text: string): void {
    this.pendingText += text;
    // Waiting until an unfinished token has doubled keeps a very long one from costing n² time.
    if (this.pendingText.length >= this.retryLength) this.parsePendingText();
    this.assertWithinMemoryLimits();
  }

  end(): void {
    this.parsePendingText();
    if (this.current !== this.root || this.pendingText.includes('<')) {
      throw createCorruptFileError(`XML is malformed or ends inside <${this.current.name}>`);
    }
  }

  private assertWithinMemoryLimits(): void {
    let elementCount = 0;
    let textLength = this.pendingText.length;
    for (const element of [...this.ancestors, this.current]) {
      elementCount += element.descendantCount;
      textLength += element.descendantLength + element.text.length;
    }
    assertWithinLimit('recordLength', textLength);
    // A KML track has a time and a position for each vertex.
    assertWithinLimit('vertexCount', Math.floor(elementCount / 2));
  }

  private parsePendingText(): void {
    const source = this.pendingText;
    let index = 0;
    for (;;) {
      TOKEN.lastIndex = index;
      const token = TOKEN.exec(source);
      if (token === null) break;
      index = TOKEN.lastIndex;
      this.addToken(token);
    }
    this.pendingText = source.slice(index);
    this.retryLength = 2 * this.pendingText.length;
  }

  private addToken(token: RegExpExecArray): void {
    const { current } = this;
    const text = token[1];
    const tagName = token[2] ?? token[5];
    if (current.children.length === 0 && (text || token[6])) {
      current.text += decodeText(text ?? '') + (token[6] ?? '');
    }
    if (tagName === undefined) return;
    const name = tagName.slice(tagName.indexOf(':') + 1);
    const attributeText = token[3];
    const content = token[4];
    const isInText = current.name === this.handler.textElementName;
    if (attributeText === undefined) {
      if (name === current.name) this.closeElement(current, this.ancestors.pop() ?? this.root);
      else if (!isInText) throw createCorruptFileError(`</${name}> closes <${current.name}>`);
    } else if (isInText) {
      current.text += decodeText(content ?? '');
    } else {
      const attributes = attributeText ? this.parseAttributes(attributeText) : NO_ATTRIBUTES;
      const element = createElement(name, attributes, content ? decodeText(content) : '');
      this.handler.openElement?.(element);
      if (content !== undefined || attributeText.endsWith('/'))
        return this.closeElement(element, current);
      assertWithinLimit('nestingDepth', this.ancestors.push(current));
      this.current = element;
    }
  }

  private closeElement(element: XmlElement, parent: XmlElement): void {
    this.current = parent;
    if (this.handler.closeElement(element, parent)) {
      parent.text = '';
      return;
    }
    parent.children.push(element);
    parent.descendantCount += element.descendantCount + 1;
    parent.descendantLength += element.descendantLength + element.text.length;
  }

  private parseAttributes(text: string): XmlElement['attributes'] {
    const cachedAttributes = this.attributesByText.get(text);
    if (cachedAttributes) return cachedAttributes;
    const attributes: Record<string, string> = {};
    for (let match = ATTRIBUTE.exec(text); match; match = ATTRIBUTE.exec(text)) {
      attributes[match[1] ?? ''] = decodeText(match[2] ?? match[3] ?? '');
    }
    if (this.attributesByText.size >= MAX_CACHED_ATTRIBUTE_LISTS) this.attributesByText.clear();
    this.attributesByText.set(text, attributes);
    return attributes;
  }
}
