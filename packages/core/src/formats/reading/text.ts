import { TextDecoder as LegacyTextDecoder } from '@kayahr/text-encoding';
import { decodeAscii, readBytes, type ByteSource } from './bytes.ts';
import { createDosDecoder } from './dos-code-pages.ts';
import { QuestionError, type EncodingOption } from './questions.ts';

/** What the user chooses from when the declared encoding, or UTF-8, fails. */
const OFFERED_ENCODINGS = [
  ...['utf-8', 'windows-1252', 'windows-1250', 'windows-1251', 'windows-1253', 'windows-1254'],
  ...['windows-1255', 'windows-1256', 'windows-1257', 'windows-1258', 'windows-874'],
  ...['iso-8859-2', 'koi8-r', 'ibm866', 'ibm850', 'ibm852', 'macintosh'],
  ...['gb18030', 'big5', 'shift_jis', 'euc-kr'],
];

const SAMPLE_VALUE_COUNT = 3;
const MAX_SAMPLE_LENGTH = 60;

/** A value with a non-ASCII character, between the delimiters of any of our formats. */
const VALUE_DELIMITER = /[\0-\x1f",;<>]| {2,}/;
export const NON_ASCII_CHARACTER = /[^\0-\x7f]/;

export const HEAD_SIZE_BYTES = 4096;

/** With `isPartial`, a character that `bytes` cuts short is kept for the next call. */
export type Decode = (bytes: Uint8Array, isPartial?: boolean) => string;

interface Decoder {
  decode(bytes: Uint8Array, options: { stream: boolean }): string;
}

function createTextDecoder(encoding: string, options: { fatal: boolean }): Decoder {
  // The host's decoder is native, but on Hermes it lacks the East Asian encodings.
  if (/^utf-?8$/i.test(encoding)) return new TextDecoder('utf-8', options);
  return createDosDecoder(encoding) ?? new LegacyTextDecoder(encoding, options);
}

function listEncodingOptions(bytes: Uint8Array): EncodingOption[] {
  const startIndex = Math.max(0, bytes.findIndex((byte) => byte > 0x7f) - MAX_SAMPLE_LENGTH);
  const sample = bytes.subarray(startIndex, startIndex + HEAD_SIZE_BYTES);
  return OFFERED_ENCODINGS.map((encoding) => {
    const values = createTextDecoder(encoding, { fatal: false })
      .decode(sample, { stream: true })
      .split(VALUE_DELIMITER)
      .filter((value) => NON_ASCII_CHARACTER.test(value))
      .map((value) => value.trim().slice(0, MAX_SAMPLE_LENGTH));
    return { encoding, sampleValues: [...new Set(values)].slice(0, SAMPLE_VALUE_COUNT) };
  }).filter(({ sampleValues }) => !sampleValues.join().includes('\ufffd'));
}

/** Returns a decoder that asks for the encoding when `encoding` is unknown or does not fit. */
export function createDecoder(encoding: string): Decode {
  let decoder: Decoder | undefined;
  return (bytes, isPartial = false) => {
    try {
      decoder ??= createTextDecoder(encoding, { fatal: true });
      return decoder.decode(bytes, { stream: isPartial });
    } catch {
      // ASCII reads the same in every offered encoding, so it gives the user nothing to choose by.
      if (decoder === undefined && bytes.every((byte) => byte < 0x80))
        return new TextDecoder().decode(bytes);
      throw new QuestionError({ kind: 'encoding', options: listEncodingOptions(bytes) });
    }
  };
}

export function readByteOrderMark([first, second, third]: Uint8Array): string | undefined {
  if (first === 0xff && second === 0xfe) return 'utf-16le';
  if (first === 0xfe && second === 0xff) return 'utf-16be';
  return first === 0xef && second === 0xbb && third === 0xbf ? 'utf-8' : undefined;
}

/** A declaration that is readable as ASCII cannot be in UTF-16, whatever it says. */
function readXmlEncoding(head: Uint8Array): string | undefined {
  return /^\s*<\?xml[^>]*encoding\s*=\s*["'](?!utf-16)([\w-]+)/i.exec(decodeAscii(head))?.[1];
}

export interface TextChunk {
  text: string;
  /** How much of the source has been read. */
  fraction: number;
}

/** Decodes with the answered encoding, else the declared one, else UTF-8. */
export async function* readText(
  source: ByteSource,
  answeredEncoding: string | undefined,
): AsyncGenerator<TextChunk> {
  const head = await readBytes(source, HEAD_SIZE_BYTES);
  const decode = createDecoder(
    answeredEncoding ?? readByteOrderMark(head) ?? readXmlEncoding(head) ?? 'utf-8',
  );
  let completedBytes = 0;
  for await (const chunk of source.readChunks()) {
    completedBytes += chunk.length;
    const text = decode(chunk, completedBytes < source.sizeBytes);
    yield { text, fraction: completedBytes / source.sizeBytes };
  }
}
