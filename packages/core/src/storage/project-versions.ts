import type { SqlExecutor } from '../io/sqlite.ts';
import { AppError } from '../model/errors.ts';
import { isSameValue } from '../model/row-values.ts';
import type { ProjectVersions } from '../model/shared-row.ts';

export async function selectVersions(
  sql: SqlExecutor,
  projectId: string,
): Promise<ProjectVersions> {
  const rows = await sql.query<{ replica_id: string; counter: number; form_counter: number }>(
    'SELECT * FROM project_versions WHERE project_id = ? ORDER BY replica_id',
    [projectId],
  );
  const versions: ProjectVersions = { data: {}, forms: {} };
  for (const row of rows) {
    if (row.counter > 0) versions.data[row.replica_id] = row.counter;
    if (row.form_counter > row.counter) versions.forms[row.replica_id] = row.form_counter;
  }
  return versions;
}

export async function replaceVersions(
  sql: SqlExecutor,
  projectId: string,
  { data, forms }: ProjectVersions,
): Promise<void> {
  const rows = Object.keys({ ...data, ...forms }).map((id) => [id, data[id] ?? 0, forms[id] ?? 0]);
  await sql.query('DELETE FROM project_versions WHERE project_id = ?', [projectId]);
  await sql.query(
    `INSERT INTO project_versions (project_id, replica_id, counter, form_counter)
     SELECT ?, value ->> 0, value ->> 1, value ->> 2 FROM json_each(?)`,
    [projectId, JSON.stringify(rows)],
  );
}

/**
 * Throws `projectChanged` unless the versions are still `expected`. Every edit raises a counter, so
 * all reads between the two calls saw one state of the project.
 */
export async function assertVersionsUnchanged(
  sql: SqlExecutor,
  projectId: string,
  expected: ProjectVersions,
): Promise<void> {
  if (isSameValue(await selectVersions(sql, projectId), expected)) return;
  throw new AppError({ code: 'projectChanged' }, `versions of project ${projectId} have changed`);
}
