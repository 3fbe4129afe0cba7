import { createCorruptFileError } from '../../model/errors.ts';
import { assertWithinLimit } from '../reading/limits.ts';

/** Everything up to the next brace outside a string. It stops at a string that does not end. */
const TEXT_BETWEEN_BRACES = /[^"{}]*(?:"[^"\\]*(?:\\.[^"\\]*)*"[^"{}]*)*/y;

const FEATURES_START = /"features"\s*:\s*\[\s*$/;

/** What may surround top-level objects, in a text sequence or an array. */
const DOCUMENT_SEPARATOR = /^[\s\x1e[\],]*$/;

export interface JsonPart {
  /**
   * A `header` has a collection's members that precede its features, closed to be valid JSON. A
   * `document` is a top-level object, without the features that were returned before it.
   */
  kind: 'header' | 'feature' | 'document';
  json: string;
}

/** Cuts GeoJSON into its features by counting braces, so `JSON.parse` never gets the whole file. */
export class FeatureSplitter {
  private readonly parts: JsonPart[] = [];
  private unscannedText = '';
  private retryLength = 0;
  private depth = 0;
  private isInFeatures = false;
  /** The current document up to the end of its last member object, and the text since then. */
  private closedText = '';
  private documentText = '';
  /** The current feature, or the text since the previous one. */
  private featureText = '';

  /** Returns the parts that `chunk` completes. */
  write(chunk: string): JsonPart[] {
    this.unscannedText += chunk;
    // Waiting until an unfinished string has doubled keeps a very long one from costing n² time.
    if (this.unscannedText.length >= this.retryLength) this.scanText();
    const pendingLength =
      this.closedText.length + this.documentText.length + this.featureText.length;
    assertWithinLimit('recordLength', pendingLength + this.unscannedText.length);
    return this.parts.splice(0);
  }

  end(): JsonPart[] {
    this.scanText();
    if (this.depth !== 0 || !DOCUMENT_SEPARATOR.test(this.documentText + this.unscannedText)) {
      throw createCorruptFileError('JSON ends inside a value');
    }
    return this.parts.splice(0);
  }

  private scanText(): void {
    const text = this.unscannedText;
    let startIndex = 0;
    let index = 0;
    for (;;) {
      TEXT_BETWEEN_BRACES.lastIndex = index;
      TEXT_BETWEEN_BRACES.test(text);
      index = TEXT_BETWEEN_BRACES.lastIndex;
      const brace = text[index];
      if (brace !== '{' && brace !== '}') break;
      // Only the braces of documents and of their direct members matter.
      if (brace === '{' ? this.depth < 2 : this.depth <= 2) {
        this.append(text.slice(startIndex, index));
        startIndex = index + 1;
        if (brace === '{') this.openObject();
        else this.closeObject();
      }
      this.depth += brace === '{' ? 1 : -1;
      if (brace === '{') assertWithinLimit('nestingDepth', this.depth);
      index++;
    }
    this.append(text.slice(startIndex, index));
    this.unscannedText = text.slice(index);
    this.retryLength = 2 * this.unscannedText.length;
  }

  private append(text: string): void {
    if (this.isInFeatures) this.featureText += text;
    else this.documentText += text;
  }

  /** Ends the features at anything but a comma. A stray value then fails the document's parse. */
  private leaveFeatures(): void {
    this.isInFeatures = false;
    this.documentText += this.featureText;
    this.featureText = '';
  }

  private openObject(): void {
    if (this.depth === 0) {
      if (!DOCUMENT_SEPARATOR.test(this.documentText)) {
        throw createCorruptFileError('JSON has text outside its objects');
      }
      this.documentText = '';
    } else if (this.isInFeatures) {
      if (this.featureText.trim() === ',') this.featureText = '';
      else if (this.featureText.trim().startsWith(']')) this.leaveFeatures();
      else throw createCorruptFileError('features must be objects that commas separate');
    } else if (FEATURES_START.test(this.documentText)) {
      this.parts.push({ kind: 'header', json: `${this.closedText}${this.documentText}]}` });
      this.isInFeatures = true;
    }
    this.append('{');
  }

  private closeObject(): void {
    if (this.depth === 0) throw createCorruptFileError('JSON has an unmatched closing brace');
    if (this.depth === 1) this.leaveFeatures();
    this.append('}');
    if (this.depth === 1) {
      this.parts.push({ kind: 'document', json: this.closedText + this.documentText });
      this.closedText = '';
      this.documentText = '';
    } else if (this.isInFeatures) {
      this.parts.push({ kind: 'feature', json: this.featureText });
      this.featureText = '';
    } else {
      // The search for the start of the features must not cover this text again.
      this.closedText += this.documentText;
      this.documentText = '';
    }
  }
}
