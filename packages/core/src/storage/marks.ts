import { parseMarkContent, type Mark, type MarkContent, type MarkStyle } from '../model/mark.ts';
import { listChangedKeys } from '../model/row-values.ts';
import {
  createAnnotation,
  MARK_LAYER_MIRROR,
  MARK_MIRROR,
  setAnnotationDeleted,
  type MarkRow,
} from './annotation-rows.ts';
import type { Storage } from './context.ts';
import { getEntity, listEntities } from './entity-store.ts';
import { publishRow } from './mirror.ts';
import { beginEdit, updateVersionedRow } from './revisions.ts';
import { queryOne, type Columns } from './sql.ts';

export type MarkChanges = Partial<MarkStyle & Pick<MarkContent, 'geometry' | 'text'>>;

function toMarkColumns(content: MarkContent): Columns {
  const { kind, text, color, widthPx, geometry } = parseMarkContent(content);
  return { kind, text, color, width_px: widthPx, geometry: JSON.stringify(geometry) };
}

/** Returns the marks of `projectId` in drawing order, oldest first. */
export function filterProjectMarks(marks: readonly Mark[], projectId: string): Mark[] {
  return marks
    .filter((mark) => mark.projectId === projectId)
    .sort((first, second) => first.createdAtMs - second.createdAtMs);
}

export function listMarks({ store }: Storage, projectId: string): Mark[] {
  return filterProjectMarks(listEntities(store, 'marks'), projectId);
}

/** Returns the new mark's id. */
export async function createMark(
  storage: Storage,
  projectId: string,
  content: MarkContent,
): Promise<string> {
  return createAnnotation(storage, MARK_MIRROR, projectId, toMarkColumns(content));
}

/** Stamps the fields that differ. Passing the previous mark as `changes` undoes an update. */
export function updateMark(storage: Storage, markId: string, changes: MarkChanges): Promise<void> {
  return storage.database.write(async (transaction) => {
    const statement = `SELECT * FROM marks WHERE id = ? AND ${MARK_MIRROR.condition}`;
    const previous = MARK_MIRROR.toEntity(
      await queryOne<MarkRow>(transaction, statement, [markId]),
    );
    const next = parseMarkContent({ ...previous, ...changes } as Mark);
    const changedFields = listChangedKeys({ ...previous }, { ...next });
    if (changedFields.length === 0) return;
    const edit = await beginEdit(storage, transaction, previous.projectId);
    const columns = toMarkColumns(next);
    await updateVersionedRow(edit, { table: 'marks', id: markId, columns, changedFields });
    await publishRow(storage, transaction, MARK_MIRROR, markId);
  });
}

export function setMarkDeleted(
  storage: Storage,
  markId: string,
  isDeleted: boolean,
): Promise<void> {
  return setAnnotationDeleted(storage, MARK_MIRROR, markId, isDeleted);
}

export function areMarksVisible({ store }: Storage, projectId: string): boolean {
  return getEntity(store, 'mark_layers', projectId)?.isVisible ?? true;
}

export function setMarksVisible(
  storage: Storage,
  projectId: string,
  isVisible: boolean,
): Promise<void> {
  return storage.database.write(async (transaction) => {
    await transaction.query('REPLACE INTO mark_layers (id, is_visible) VALUES (?, ?)', [
      projectId,
      Number(isVisible),
    ]);
    await publishRow(storage, transaction, MARK_LAYER_MIRROR, projectId);
  });
}
