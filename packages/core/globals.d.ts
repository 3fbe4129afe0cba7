// The host globals that core may use. Each exists in Hermes, Node and browsers.

declare function setTimeout(callback: () => void, delayMs: number): unknown;

interface AbortSignal {
  readonly aborted: boolean;
}

declare class TextEncoder {
  encode(text: string): Uint8Array;
  /** Writes as many whole characters as fit. `read` counts UTF-16 code units. */
  encodeInto(text: string, bytes: Uint8Array): { read: number; written: number };
}

/** Hermes has fewer encodings than Node and browsers. See formats/reading/text.ts. */
declare class TextDecoder {
  constructor(encoding?: 'utf-8', options?: { fatal?: boolean });
  decode(bytes?: Uint8Array, options?: { stream?: boolean }): string;
}
