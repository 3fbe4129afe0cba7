// A SQLite VFS over the same files that `FileSystem` reads and writes. The library's own
// `opfs-sahpool` keeps a private namespace and can only export a file whole, in memory.
//
// SQLite opens files synchronously and the browser does not, so a database and its rollback journal
// are acquired before the connection opens, and an empty journal stands for a deleted one.
import type { Sqlite3Static } from '@sqlite.org/sqlite-wasm';
import { assertWritable, findOpenFile } from './open-files.ts';
import type { OpenFile } from './open-files.ts';

export const VFS_NAME = 'preview';

const MAX_PATH_LENGTH = 1024;
const SECTOR_SIZE_BYTES = 4096;
/** The header's write and read versions, which are 2 in WAL mode and 1 with a rollback journal. */
const FORMAT_VERSION_OFFSETS = [18, 19];

interface VfsFile {
  openFile: OpenFile;
  isDatabase: boolean;
  lockLevel: number;
}

type VfsFiles = Map<number, VfsFile>;

/** WAL needs shared memory, so a WAL database is presented as one with a rollback journal. */
function hideWalMode(header: Uint8Array): void {
  for (const offset of FORMAT_VERSION_OFFSETS) if (header[offset] === 2) header[offset] = 1;
}

function createIoMethods({ capi, wasm }: Sqlite3Static, files: VfsFiles): object {
  function getHeapBytes(pointer: number, lengthBytes: number): Uint8Array {
    return wasm.heap8u().subarray(pointer, pointer + lengthBytes);
  }

  /** Runs `operation` on a file, and converts an exception into a SQLite result code. */
  function runOnFile(filePointer: number, operation: (file: VfsFile) => number | void): number {
    const file = files.get(filePointer);
    if (file === undefined) return capi.SQLITE_MISUSE;
    try {
      return operation(file) ?? capi.SQLITE_OK;
    } catch (error) {
      const isFull = error instanceof DOMException && error.name === 'QuotaExceededError';
      return isFull ? capi.SQLITE_FULL : capi.SQLITE_IOERR;
    }
  }

  function getHighestOtherLockLevel(file: VfsFile): number {
    const others = [...files.values()].filter(
      (other) => other !== file && other.openFile === file.openFile,
    );
    return Math.max(capi.SQLITE_LOCK_NONE, ...others.map((other) => other.lockLevel));
  }

  function getConflictingLockLevel(lockLevel: number): number {
    if (lockLevel === capi.SQLITE_LOCK_SHARED) return capi.SQLITE_LOCK_PENDING;
    if (lockLevel === capi.SQLITE_LOCK_RESERVED) return capi.SQLITE_LOCK_RESERVED;
    return capi.SQLITE_LOCK_SHARED;
  }

  return {
    xClose: (filePointer: number) => runOnFile(filePointer, () => void files.delete(filePointer)),
    xRead: (filePointer: number, pointer: number, lengthBytes: number, offset: bigint) =>
      runOnFile(filePointer, ({ openFile, isDatabase }) => {
        const bytes = getHeapBytes(pointer, lengthBytes);
        openFile.content.read(bytes, Number(offset));
        if (isDatabase && Number(offset) === 0) hideWalMode(bytes);
        const isShort = Number(offset) + lengthBytes > openFile.content.sizeBytes;
        return isShort ? capi.SQLITE_IOERR_SHORT_READ : capi.SQLITE_OK;
      }),
    xWrite: (filePointer: number, pointer: number, lengthBytes: number, offset: bigint) =>
      runOnFile(filePointer, ({ openFile }) => {
        assertWritable();
        openFile.content.write(getHeapBytes(pointer, lengthBytes), Number(offset));
      }),
    xTruncate: (filePointer: number, sizeBytes: bigint) =>
      runOnFile(filePointer, ({ openFile }) => openFile.content.truncate(Number(sizeBytes))),
    xSync: (filePointer: number) =>
      runOnFile(filePointer, ({ openFile }) => openFile.content.sync()),
    xFileSize: (filePointer: number, resultPointer: number) =>
      runOnFile(filePointer, ({ openFile }) => {
        wasm.poke(resultPointer, openFile.content.sizeBytes, 'i64');
      }),
    xLock: (filePointer: number, lockLevel: number) =>
      runOnFile(filePointer, (file) => {
        const isBusy = getHighestOtherLockLevel(file) >= getConflictingLockLevel(lockLevel);
        if (!isBusy) file.lockLevel = Math.max(file.lockLevel, lockLevel);
        return isBusy ? capi.SQLITE_BUSY : capi.SQLITE_OK;
      }),
    xUnlock: (filePointer: number, lockLevel: number) =>
      runOnFile(filePointer, (file) => {
        file.lockLevel = Math.min(file.lockLevel, lockLevel);
      }),
    xCheckReservedLock: (filePointer: number, resultPointer: number) =>
      runOnFile(filePointer, (file) => {
        const lockLevel = Math.max(file.lockLevel, getHighestOtherLockLevel(file));
        wasm.poke32(resultPointer, Number(lockLevel >= capi.SQLITE_LOCK_RESERVED));
      }),
    // Every commit sends FCNTL_SYNC, also with `synchronous = OFF`, which never calls `xSync`.
    xFileControl: (filePointer: number, opcode: number) =>
      opcode === capi.SQLITE_FCNTL_SYNC
        ? runOnFile(filePointer, ({ openFile }) => openFile.content.writeBack())
        : capi.SQLITE_NOTFOUND,
    xSectorSize: () => SECTOR_SIZE_BYTES,
    xDeviceCharacteristics: () => 0,
  };
}

function createVfsMethods(
  { capi, wasm }: Sqlite3Static,
  files: VfsFiles,
  ioMethodsPointer: number,
): object {
  const findFile = (pathPointer: number): OpenFile | undefined =>
    findOpenFile(wasm.cstrToJs(pathPointer) ?? '');

  return {
    xOpen(_vfs: number, path: number, filePointer: number, flags: number, flagsPointer: number) {
      const openFile = findFile(path);
      if (openFile === undefined) return capi.SQLITE_CANTOPEN;
      const isDatabase = (flags & capi.SQLITE_OPEN_MAIN_DB) !== 0;
      files.set(filePointer, { openFile, isDatabase, lockLevel: capi.SQLITE_LOCK_NONE });
      // `pMethods` is the only member of `sqlite3_file`.
      wasm.pokePtr(filePointer, ioMethodsPointer);
      if (flagsPointer !== 0) wasm.poke32(flagsPointer, flags);
      return capi.SQLITE_OK;
    },
    xAccess(_vfs: number, path: number, _flags: number, resultPointer: number) {
      wasm.poke32(resultPointer, Number((findFile(path)?.content.sizeBytes ?? 0) > 0));
      return capi.SQLITE_OK;
    },
    xDelete(_vfs: number, path: number, _syncDirectory: number) {
      findFile(path)?.content.truncate(0);
      return capi.SQLITE_OK;
    },
    xFullPathname: (_vfs: number, path: number, maxLength: number, resultPointer: number) =>
      wasm.cstrncpy(resultPointer, path, maxLength) < maxLength
        ? capi.SQLITE_OK
        : capi.SQLITE_CANTOPEN,
    // All connections share this thread, so waiting could never release a lock.
    xSleep: (_vfs: number, _microseconds: number) => 0,
    xGetLastError: (_vfs: number, _maxLength: number, _resultPointer: number) => 0,
  };
}

export function installVfs(sqlite3: Sqlite3Static): void {
  const { capi } = sqlite3;
  const files: VfsFiles = new Map();
  const defaultVfs = new capi.sqlite3_vfs(capi.sqlite3_vfs_find(null));
  const ioMethods = Object.assign(new capi.sqlite3_io_methods(), { $iVersion: 1 });
  const vfs = Object.assign(new capi.sqlite3_vfs(), {
    $iVersion: 2,
    $szOsFile: new capi.sqlite3_file().structInfo.sizeof,
    $mxPathname: MAX_PATH_LENGTH,
  });
  for (const name of ['$xRandomness', '$xCurrentTime', '$xCurrentTimeInt64']) {
    Reflect.set(vfs, name, Reflect.get(defaultVfs, name));
  }
  sqlite3.vfs.installVfs({
    io: { struct: ioMethods, methods: createIoMethods(sqlite3, files) },
    vfs: {
      struct: vfs,
      name: VFS_NAME,
      methods: createVfsMethods(sqlite3, files, ioMethods.pointer),
    },
  });
}
