import { writeBytes, type OpenFile } from './open-files.ts';

const CAPACITY_BYTES = 1024 * 1024;

/**
 * Joins consecutive writes to one file. SQLite writes each journal page in three calls, and in a
 * private window every call is a message to another process. Any other access must `flush` first,
 * so that the disk sees the operations in their order.
 */
export class WriteBuffer {
  private readonly bytes = new Uint8Array(CAPACITY_BYTES);
  private pending: { file: OpenFile; offsetBytes: number; lengthBytes: number } | null = null;

  write(file: OpenFile, bytes: Uint8Array, offsetBytes: number): void {
    const { pending } = this;
    const canAppend =
      pending?.file === file &&
      pending.offsetBytes + pending.lengthBytes === offsetBytes &&
      pending.lengthBytes + bytes.length <= CAPACITY_BYTES;
    if (!canAppend) this.flush();
    this.pending ??= { file, offsetBytes, lengthBytes: 0 };
    this.bytes.set(bytes, this.pending.lengthBytes);
    this.pending.lengthBytes += bytes.length;
  }

  /** After a failure the pending bytes are dropped, as those of any failed write are. */
  flush(): void {
    if (this.pending === null) return;
    const { file, offsetBytes, lengthBytes } = this.pending;
    this.pending = null;
    writeBytes(file, this.bytes.subarray(0, lengthBytes), offsetBytes);
  }
}
