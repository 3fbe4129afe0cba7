// Stands for the operating system's page cache. In a private window each call on an access handle
// is a round trip to another process, of up to a millisecond, and SQLite makes one for each page.
import type { SyncAccessHandle } from './opfs.ts';

export interface CacheLimits {
  blockSizeBytes: number;
  maxBlockCount: number;
}

const DEFAULT_LIMITS: CacheLimits = { blockSizeBytes: 256 * 1024, maxBlockCount: 1024 };

interface Block {
  bytes: Uint8Array;
  /** The range of `bytes` that the disk lacks. The block is clean unless start < end. */
  dirtyStart: number;
  dirtyEnd: number;
}

const CLEAN_RANGE = { dirtyStart: Infinity, dirtyEnd: 0 };

/**
 * A file whose writes reach the disk at `writeBack`. When that fails they stay readable, because
 * SQLite rolls back from the journal that it believes it has written.
 */
export class CachedFile {
  sizeBytes: number;
  private readonly handle: SyncAccessHandle;
  private readonly limits: CacheLimits;
  private readonly blocksByOffset = new Map<number, Block>();

  constructor(handle: SyncAccessHandle, limits = DEFAULT_LIMITS) {
    this.handle = handle;
    this.limits = limits;
    this.sizeBytes = handle.getSize();
  }

  /** Fills `bytes`, with zeros beyond the end of the file. */
  read(bytes: Uint8Array, offsetBytes: number): void {
    this.visitBlocks(bytes, offsetBytes, (block, start, part) =>
      part.set(block.bytes.subarray(start, start + part.length)),
    );
  }

  write(bytes: Uint8Array, offsetBytes: number): void {
    this.visitBlocks(bytes, offsetBytes, (block, start, part) => {
      block.bytes.set(part, start);
      block.dirtyStart = Math.min(block.dirtyStart, start);
      block.dirtyEnd = Math.max(block.dirtyEnd, start + part.length);
    });
    this.sizeBytes = Math.max(this.sizeBytes, offsetBytes + bytes.length);
  }

  /** Bypasses the cache, which a copy of a large file would only fill. */
  append(bytes: Uint8Array): void {
    this.evictBlocks();
    this.writeToDisk(bytes, this.sizeBytes);
    this.sizeBytes += bytes.length;
  }

  truncate(sizeBytes: number): void {
    this.handle.truncate(sizeBytes);
    this.sizeBytes = sizeBytes;
    for (const [blockOffset, block] of this.blocksByOffset) {
      if (blockOffset >= sizeBytes) {
        this.blocksByOffset.delete(blockOffset);
      } else {
        block.bytes.fill(0, sizeBytes - blockOffset);
        block.dirtyEnd = Math.min(block.dirtyEnd, sizeBytes - blockOffset);
      }
    }
  }

  /** Makes the writes so far survive the end of this worker. */
  writeBack(): void {
    for (const [blockOffset, block] of this.blocksByOffset) {
      const { bytes, dirtyStart, dirtyEnd } = block;
      if (dirtyStart >= dirtyEnd) continue;
      this.writeToDisk(bytes.subarray(dirtyStart, dirtyEnd), blockOffset + dirtyStart);
      Object.assign(block, CLEAN_RANGE);
    }
  }

  /** Makes the writes so far survive a loss of power. */
  sync(): void {
    this.writeBack();
    this.handle.flush();
  }

  /** Discards what was not written back. */
  close(): void {
    this.blocksByOffset.clear();
    this.handle.close();
  }

  private writeToDisk(bytes: Uint8Array, offsetBytes: number): void {
    if (this.handle.write(bytes, { at: offsetBytes }) !== bytes.length) throw createDiskFullError();
  }

  private evictBlocks(): void {
    this.writeBack();
    this.blocksByOffset.clear();
  }

  private getBlock(blockOffset: number): Block {
    const cachedBlock = this.blocksByOffset.get(blockOffset);
    if (cachedBlock !== undefined) return cachedBlock;
    if (this.blocksByOffset.size === this.limits.maxBlockCount) this.evictBlocks();
    const block = { bytes: new Uint8Array(this.limits.blockSizeBytes), ...CLEAN_RANGE };
    if (blockOffset < this.sizeBytes) this.handle.read(block.bytes, { at: blockOffset });
    this.blocksByOffset.set(blockOffset, block);
    return block;
  }

  /** Splits `bytes` at the block boundaries. `start` is the offset of `part` within `block`. */
  private visitBlocks(
    bytes: Uint8Array,
    offsetBytes: number,
    visit: (block: Block, start: number, part: Uint8Array) => void,
  ): void {
    const { blockSizeBytes } = this.limits;
    for (let index = 0; index < bytes.length;) {
      const start = (offsetBytes + index) % blockSizeBytes;
      const part = bytes.subarray(index, index + blockSizeBytes - start);
      visit(this.getBlock(offsetBytes + index - start), start, part);
      index += part.length;
    }
  }
}

export function createDiskFullError(): DOMException {
  return new DOMException('ENOSPC: no space left on device', 'QuotaExceededError');
}
