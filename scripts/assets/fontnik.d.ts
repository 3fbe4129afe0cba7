declare module 'fontnik' {
  const fontnik: {
    /** Renders the code points from `start` to `end` inclusive as one SDF glyph range. */
    range(
      options: { font: Buffer; start: number; end: number },
      callback: (error: Error | null, range: Buffer) => void,
    ): void;
  };
  export default fontnik;
}
