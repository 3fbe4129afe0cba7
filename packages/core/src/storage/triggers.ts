import type { Transaction } from './database.ts';
import { queryOne } from './sql.ts';

/**
 * Runs `task` with the triggers dropped, so that it can do their work for many rows at once. No
 * other transaction sees the schema without them, and a rollback restores them.
 */
export async function withoutTriggers(
  transaction: Transaction,
  triggerNames: readonly string[],
  task: () => Promise<unknown>,
): Promise<void> {
  const { definitions } = await queryOne<{ definitions: string }>(
    transaction,
    `SELECT group_concat(sql, ';') AS definitions FROM sqlite_schema
     WHERE name IN (SELECT value FROM json_each(?))`,
    [JSON.stringify(triggerNames)],
  );
  await transaction.execute(triggerNames.map((name) => `DROP TRIGGER ${name}`).join(';'));
  await task();
  await transaction.execute(definitions);
}
