import type { FileSystem } from '../io/file-system.ts';
import type { Platform } from '../io/platform.ts';

/** Where a writer puts its result. */
export interface Output {
  platform: Platform;
  /** The file to create. It is discarded when the writer throws. */
  path: string;
  /** For intermediate files. It is deleted when the writer has finished. */
  temporaryDirectory: string;
}

export async function* encodeUtf8(chunks: AsyncIterable<string>): AsyncGenerator<Uint8Array> {
  const encoder = new TextEncoder();
  for await (const chunk of chunks) yield encoder.encode(chunk);
}

export async function writeChunks(
  fileSystem: FileSystem,
  path: string,
  chunks: AsyncIterable<Uint8Array>,
): Promise<void> {
  const writer = await fileSystem.openWriter(path);
  try {
    for await (const chunk of chunks) await writer.write(chunk);
  } finally {
    await writer.close();
  }
}

export function writeText(output: Output, chunks: AsyncIterable<string>): Promise<void> {
  return writeChunks(output.platform.fileSystem, output.path, encodeUtf8(chunks));
}
