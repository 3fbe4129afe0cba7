import { AppError } from '../model/errors.ts';
import type { SqlExecutor } from '../io/sqlite.ts';
import type { Storage } from '../storage/context.ts';
import { queryOne, updateRow } from '../storage/sql.ts';

export const MAX_ATTEMPT_COUNT = 5;
export const LOCKOUT_DURATION_MS = 60_000;

export interface AttemptStatus {
  /** Zero during a lockout. */
  remainingAttemptCount: number;
  /** Null unless a lockout is running. */
  lockoutEndsAtMs: number | null;
}

async function refreshStatus(
  sql: SqlExecutor,
  mapId: string,
  nowMs: number,
): Promise<AttemptStatus> {
  // Without this correction, setting the clock back would lengthen the lockout by as much.
  await sql.query(
    'UPDATE maps SET last_attempt_at_ms = ? WHERE id = ? AND last_attempt_at_ms > ?',
    [nowMs, mapId, nowMs],
  );
  const row = await queryOne<{ failed_attempt_count: number; last_attempt_at_ms: number }>(
    sql,
    'SELECT failed_attempt_count, last_attempt_at_ms FROM maps WHERE id = ?',
    [mapId],
  );
  const remainingAttemptCount = MAX_ATTEMPT_COUNT - row.failed_attempt_count;
  if (remainingAttemptCount > 0) return { remainingAttemptCount, lockoutEndsAtMs: null };
  const lockoutEndsAtMs = row.last_attempt_at_ms + LOCKOUT_DURATION_MS;
  return nowMs < lockoutEndsAtMs
    ? { remainingAttemptCount: 0, lockoutEndsAtMs }
    : { remainingAttemptCount: MAX_ATTEMPT_COUNT, lockoutEndsAtMs: null };
}

export function loadAttemptStatus(storage: Storage, mapId: string): Promise<AttemptStatus> {
  return storage.database.write((sql) => refreshStatus(sql, mapId, storage.clock.now()));
}

/**
 * Counts an attempt as failed before its password is checked, so that closing the app at the first
 * sign of failure gains nothing. Throws `tooManyAttempts` during a lockout.
 */
export function beginAttempt(storage: Storage, mapId: string): Promise<void> {
  return storage.database.write(async (sql) => {
    const nowMs = storage.clock.now();
    const { remainingAttemptCount, lockoutEndsAtMs } = await refreshStatus(sql, mapId, nowMs);
    if (lockoutEndsAtMs !== null) {
      throw new AppError(
        { code: 'tooManyAttempts' },
        `lockout ends in ${lockoutEndsAtMs - nowMs} ms`,
      );
    }
    await updateRow(sql, 'maps', mapId, {
      failed_attempt_count: MAX_ATTEMPT_COUNT - remainingAttemptCount + 1,
      last_attempt_at_ms: nowMs,
    });
  });
}

/** Dates the attempt from its failure, so that deriving the key does not shorten a lockout. */
export function failAttempt(storage: Storage, mapId: string): Promise<void> {
  return storage.database.write((sql) =>
    updateRow(sql, 'maps', mapId, { last_attempt_at_ms: storage.clock.now() }),
  );
}

export function resetAttempts(storage: Storage, mapId: string): Promise<void> {
  return storage.database.write((sql) =>
    updateRow(sql, 'maps', mapId, { failed_attempt_count: 0 }),
  );
}
