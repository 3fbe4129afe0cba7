import type { DiagnosticEvent } from '../model/diagnostic-event.ts';
import type { Storage } from './context.ts';
import { insertRow, queryOne } from './sql.ts';

const MAX_QUEUED_EVENT_COUNT = 200;

export interface QueuedEvent {
  key: number;
  event: DiagnosticEvent;
}

/** Returns the random id that tags diagnostics and nothing else. The first call creates it. */
export function ensureInstallId({ database, crypto }: Storage): Promise<string> {
  return database.write(async (transaction) => {
    const [row] = await transaction.query<{ install_id: string }>(
      'SELECT install_id FROM diagnostics_identity',
    );
    if (row !== undefined) return row.install_id;
    const installId = crypto.createUuid();
    await insertRow(transaction, 'diagnostics_identity', { install_id: installId });
    return installId;
  });
}

/** Appends `event`, and drops the oldest event when the queue is full. */
export function enqueueEvent({ database }: Storage, event: DiagnosticEvent): Promise<void> {
  return database.write(async (transaction) => {
    const { key } = await queryOne<{ key: number }>(
      transaction,
      'INSERT INTO diagnostics_queue (event) VALUES (?) RETURNING key',
      [JSON.stringify(event)],
    );
    await transaction.query('DELETE FROM diagnostics_queue WHERE key <= ?', [
      key - MAX_QUEUED_EVENT_COUNT,
    ]);
  });
}

/** Returns the oldest event first. */
export async function listQueuedEvents({ database }: Storage): Promise<QueuedEvent[]> {
  const rows = await database.read((sql) =>
    sql.query<{ key: number; event: string }>(
      'SELECT key, event FROM diagnostics_queue ORDER BY key',
    ),
  );
  return rows.map(({ key, event }) => ({ key, event: JSON.parse(event) }));
}

/** Deletes the event with `lastKey` and every older one. */
export function dequeueEvents({ database }: Storage, lastKey: number): Promise<void> {
  return database.write(async (transaction) => {
    await transaction.query('DELETE FROM diagnostics_queue WHERE key <= ?', [lastKey]);
  });
}

/** Deletes the queue and the install id. */
export function clearDiagnostics({ database }: Storage): Promise<void> {
  return database.write((transaction) =>
    transaction.execute('DELETE FROM diagnostics_queue; DELETE FROM diagnostics_identity;'),
  );
}
