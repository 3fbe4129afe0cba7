// The host globals that core may use. Each exists in Hermes, Node and browsers.

declare function setTimeout(callback: () => void, delayMs: number): unknown;

interface AbortSignal {
  readonly aborted: boolean;
}

declare class TextEncoder {
  encode(text: string): Uint8Array;
}
