import type { Archiver } from './archiver.ts';
import type { Crypto } from './crypto.ts';
import type { FileSystem } from './file-system.ts';
import type { SqliteDriver } from './sqlite.ts';

export interface Clock {
  /** Returns milliseconds since the Unix epoch. */
  now(): number;
}

/** Everything that core needs from its host: the phone, the preview or Node. */
export interface Platform {
  sqlite: SqliteDriver;
  fileSystem: FileSystem;
  archiver: Archiver;
  crypto: Crypto;
  clock: Clock;
}
