import type { SqlExecutor } from '../io/sqlite.ts';
import type { AttachmentSource } from '../model/attachment.ts';
import type { CaptureTarget } from '../model/capture.ts';
import { queryOne } from './sql.ts';

export interface PendingCapture {
  target: CaptureTarget;
  /** Null until the camera has returned. */
  source: AttachmentSource | null;
}

export async function selectPendingCapture(sql: SqlExecutor): Promise<PendingCapture | null> {
  const [row] = await sql.query<{ target: string; source: string | null }>(
    'SELECT target, source FROM pending_capture',
  );
  if (row === undefined) return null;
  return {
    target: JSON.parse(row.target),
    source: row.source === null ? null : JSON.parse(row.source),
  };
}

export async function writeCaptureTarget(sql: SqlExecutor, target: CaptureTarget): Promise<void> {
  await sql.query('REPLACE INTO pending_capture (id, target) VALUES (1, ?)', [
    JSON.stringify(target),
  ]);
}

/** Throws `notFound` when no capture is pending. */
export async function writeCaptureSource(
  sql: SqlExecutor,
  source: AttachmentSource,
): Promise<void> {
  await queryOne(sql, 'UPDATE pending_capture SET source = ? RETURNING id', [
    JSON.stringify(source),
  ]);
}

/** Ends the pending capture and returns its target. Throws `notFound` when none is pending. */
export async function takeCaptureTarget(sql: SqlExecutor): Promise<CaptureTarget> {
  const row = await queryOne<{ target: string }>(
    sql,
    'DELETE FROM pending_capture RETURNING target',
  );
  return JSON.parse(row.target);
}

export async function deletePendingCapture(sql: SqlExecutor): Promise<void> {
  await sql.query('DELETE FROM pending_capture');
}
