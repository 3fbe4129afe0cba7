/** A rectangle of a raster, in whole pixels from its top left corner. */
export interface PixelWindow {
  left: number;
  top: number;
  width: number;
  height: number;
}

/**
 * The pixels of a window, row by row. Each is premultiplied RGBA with red in the lowest byte, so
 * that interpolation never takes colour from a transparent pixel.
 */
export interface Patch extends PixelWindow {
  pixels: Int32Array;
}

/** The values of a window as a decoder returns them, with the bands of each pixel interleaved. */
export interface Samples extends PixelWindow {
  values: ArrayLike<number> & ArrayBufferView;
  bandCount: number;
}

export function createPatch(window: PixelWindow): Patch {
  return { ...window, pixels: new Int32Array(window.width * window.height) };
}

export function intersectWindows(first: PixelWindow, second: PixelWindow): PixelWindow | null {
  const left = Math.max(first.left, second.left);
  const top = Math.max(first.top, second.top);
  const width = Math.min(first.left + first.width, second.left + second.width) - left;
  const height = Math.min(first.top + first.height, second.top + second.height) - top;
  return width > 0 && height > 0 ? { left, top, width, height } : null;
}

/** Returns the window, in blocks, of the blocks that `window` touches. */
export function getBlockRange(
  window: PixelWindow,
  blockWidth: number,
  blockHeight: number,
): PixelWindow {
  const left = Math.floor(window.left / blockWidth);
  const top = Math.floor(window.top / blockHeight);
  const width = Math.ceil((window.left + window.width) / blockWidth) - left;
  const height = Math.ceil((window.top + window.height) / blockHeight) - top;
  return { left, top, width, height };
}

export function getBytes({ buffer, byteOffset, byteLength }: Int32Array): Uint8Array {
  return new Uint8Array(buffer, byteOffset, byteLength);
}

/**
 * Frees the memory of `view` now, and leaves it empty. Left to the garbage collector, large buffers
 * cause frequent full collections, and each new one has to be paged in.
 */
export function releaseMemory(view: ArrayBufferView): void {
  (view.buffer as ArrayBuffer).transfer(0);
}
