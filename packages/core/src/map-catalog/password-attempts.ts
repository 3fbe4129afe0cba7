import { readEnvelopeHeader } from '../formats/mappack/envelope-header.ts';
import type { SqlExecutor } from '../io/sqlite.ts';
import { AppError } from '../model/errors.ts';
import type { Storage } from '../storage/context.ts';
import { getMap } from '../storage/maps.ts';
import { requireMapFile } from './map-files.ts';

export const MAX_ATTEMPT_COUNT = 5;
export const LOCKOUT_DURATION_MS = 60_000;

export interface AttemptStatus {
  /** Zero during a lockout. */
  remainingAttemptCount: number;
  /** Null unless a lockout is running. */
  lockoutEndsAtMs: number | null;
}

const INITIAL_STATUS: AttemptStatus = {
  remainingAttemptCount: MAX_ATTEMPT_COUNT,
  lockoutEndsAtMs: null,
};

/** Runs `task` in a transaction, with the salt that identifies the map's file among its copies. */
async function writeAttempts<Result>(
  storage: Storage,
  mapId: string,
  task: (sql: SqlExecutor, salt: Uint8Array) => Promise<Result>,
): Promise<Result> {
  const path = await requireMapFile(storage, getMap(storage, mapId));
  const header = await readEnvelopeHeader(storage.fileSystem, path);
  if (header === null) throw new AppError({ code: 'corruptFile' }, `map ${mapId} has no envelope`);
  // Copied, because the salt is a view into the header's buffer.
  return storage.database.write((sql) => task(sql, Uint8Array.from(header.salt)));
}

async function refreshStatus(
  sql: SqlExecutor,
  salt: Uint8Array,
  nowMs: number,
): Promise<AttemptStatus> {
  // Without `min`, setting the clock back would lengthen the lockout by as much.
  const [row] = await sql.query<{ failed_count: number; last_attempt_at_ms: number }>(
    `UPDATE password_attempts SET last_attempt_at_ms = min(last_attempt_at_ms, ?) WHERE salt = ?
     RETURNING failed_count, last_attempt_at_ms`,
    [nowMs, salt],
  );
  if (row === undefined) return INITIAL_STATUS;
  const remainingAttemptCount = MAX_ATTEMPT_COUNT - row.failed_count;
  if (remainingAttemptCount > 0) return { remainingAttemptCount, lockoutEndsAtMs: null };
  const lockoutEndsAtMs = row.last_attempt_at_ms + LOCKOUT_DURATION_MS;
  return nowMs < lockoutEndsAtMs ? { remainingAttemptCount: 0, lockoutEndsAtMs } : INITIAL_STATUS;
}

export function loadAttemptStatus(storage: Storage, mapId: string): Promise<AttemptStatus> {
  return writeAttempts(storage, mapId, (sql, salt) =>
    refreshStatus(sql, salt, storage.clock.now()),
  );
}

/**
 * Counts an attempt as failed before its password is checked, so that closing the app at the first
 * sign of failure gains nothing. Throws `tooManyAttempts` during a lockout.
 */
export function beginAttempt(storage: Storage, mapId: string): Promise<void> {
  return writeAttempts(storage, mapId, async (sql, salt) => {
    const nowMs = storage.clock.now();
    const { remainingAttemptCount, lockoutEndsAtMs } = await refreshStatus(sql, salt, nowMs);
    if (lockoutEndsAtMs !== null) {
      throw new AppError(
        { code: 'tooManyAttempts' },
        `lockout ends in ${lockoutEndsAtMs - nowMs} ms`,
      );
    }
    await sql.query(
      'REPLACE INTO password_attempts (salt, failed_count, last_attempt_at_ms) VALUES (?, ?, ?)',
      [salt, MAX_ATTEMPT_COUNT - remainingAttemptCount + 1, nowMs],
    );
  });
}

/** Dates the attempt from its failure, so that deriving the key does not shorten a lockout. */
export async function failAttempt(storage: Storage, mapId: string): Promise<void> {
  await writeAttempts(storage, mapId, (sql, salt) =>
    sql.query('UPDATE password_attempts SET last_attempt_at_ms = ? WHERE salt = ?', [
      storage.clock.now(),
      salt,
    ]),
  );
}

export async function resetAttempts(storage: Storage, mapId: string): Promise<void> {
  await writeAttempts(storage, mapId, (sql, salt) =>
    sql.query('DELETE FROM password_attempts WHERE salt = ?', [salt]),
  );
}
