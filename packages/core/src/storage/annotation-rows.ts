import type { Bookmark } from '../model/bookmark.ts';
import type { Mark, MarkKind } from '../model/mark.ts';
import type { Storage } from './context.ts';
import { publishRow, type Mirror } from './mirror.ts';
import { beginEdit, insertVersionedRow, setRowDeleted } from './revisions.ts';
import { queryOne, type Columns } from './sql.ts';

interface AnnotationRow {
  id: string;
  project_id: string;
  created_at_ms: number;
  deleted_at_ms: number | null;
}

export interface MarkRow extends AnnotationRow {
  kind: MarkKind;
  text: string | null;
  color: string;
  width_px: number;
  geometry: string;
}

export interface BookmarkRow extends AnnotationRow {
  name: string;
  bounds: string;
  zoom: number;
}

export const MARK_MIRROR: Mirror<'marks', MarkRow> = {
  table: 'marks',
  condition: 'deleted_at_ms IS NULL',
  toEntity: (row) =>
    ({
      id: row.id,
      projectId: row.project_id,
      kind: row.kind,
      geometry: JSON.parse(row.geometry),
      text: row.text,
      color: row.color,
      widthPx: row.width_px,
      createdAtMs: row.created_at_ms,
    }) as Mark,
};

export const MARK_LAYER_MIRROR: Mirror<'mark_layers', { id: string; is_visible: number }> = {
  table: 'mark_layers',
  condition: 'TRUE',
  toEntity: (row) => ({ id: row.id, projectId: row.id, isVisible: row.is_visible === 1 }),
};

export const BOOKMARK_MIRROR: Mirror<'bookmarks', BookmarkRow> = {
  table: 'bookmarks',
  condition: 'deleted_at_ms IS NULL',
  toEntity: (row): Bookmark => ({
    id: row.id,
    projectId: row.project_id,
    name: row.name,
    bounds: JSON.parse(row.bounds),
    zoom: row.zoom,
    createdAtMs: row.created_at_ms,
  }),
};

type AnnotationMirror<Row> = Mirror<'marks' | 'bookmarks', Row>;

/** Stores a mark or a bookmark, and returns its id. */
export function createAnnotation<Row>(
  storage: Storage,
  mirror: AnnotationMirror<Row>,
  projectId: string,
  columns: Columns,
): Promise<string> {
  return storage.database.write(async (transaction) => {
    const id = storage.crypto.createUuid();
    const edit = await beginEdit(storage, transaction, projectId);
    await insertVersionedRow(edit, mirror.table, { id, project_id: projectId, ...columns });
    await publishRow(storage, transaction, mirror, id);
    return id;
  });
}

export function setAnnotationDeleted<Row>(
  storage: Storage,
  mirror: AnnotationMirror<Row>,
  id: string,
  isDeleted: boolean,
): Promise<void> {
  return storage.database.write(async (transaction) => {
    const statement = `SELECT * FROM ${mirror.table} WHERE id = ?`;
    const row = await queryOne<AnnotationRow>(transaction, statement, [id]);
    if (isDeleted === (row.deleted_at_ms !== null)) return;
    const edit = await beginEdit(storage, transaction, row.project_id);
    await setRowDeleted(edit, mirror.table, id, isDeleted);
    await publishRow(storage, transaction, mirror, id);
  });
}
