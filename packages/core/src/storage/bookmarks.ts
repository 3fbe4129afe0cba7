import type { Bookmark, BookmarkContent } from '../model/bookmark.ts';
import { parseName } from '../model/name.ts';
import {
  BOOKMARK_MIRROR,
  createAnnotation,
  setAnnotationDeleted,
  type BookmarkRow,
} from './annotation-rows.ts';
import type { Storage } from './context.ts';
import { listEntities } from './entity-store.ts';
import { publishRow } from './mirror.ts';
import { beginEdit, updateVersionedRow } from './revisions.ts';
import { queryOne } from './sql.ts';

/** Returns the bookmarks of `projectId`, newest first. */
export function filterProjectBookmarks(
  bookmarks: readonly Bookmark[],
  projectId: string,
): Bookmark[] {
  return bookmarks
    .filter((bookmark) => bookmark.projectId === projectId)
    .sort((first, second) => second.createdAtMs - first.createdAtMs);
}

export function listBookmarks({ store }: Storage, projectId: string): Bookmark[] {
  return filterProjectBookmarks(listEntities(store, 'bookmarks'), projectId);
}

/** Returns the new bookmark's id. */
export async function createBookmark(
  storage: Storage,
  projectId: string,
  { name, bounds, zoom }: BookmarkContent,
): Promise<string> {
  const columns = { name: parseName(name), bounds: JSON.stringify(bounds), zoom };
  return createAnnotation(storage, BOOKMARK_MIRROR, projectId, columns);
}

export function renameBookmark(storage: Storage, id: string, name: string): Promise<void> {
  return storage.database.write(async (transaction) => {
    const columns = { name: parseName(name) };
    const statement = `SELECT * FROM bookmarks WHERE id = ? AND ${BOOKMARK_MIRROR.condition}`;
    const row = await queryOne<BookmarkRow>(transaction, statement, [id]);
    if (row.name === columns.name) return;
    const edit = await beginEdit(storage, transaction, row.project_id);
    await updateVersionedRow(edit, { table: 'bookmarks', id, columns, changedFields: ['name'] });
    await publishRow(storage, transaction, BOOKMARK_MIRROR, id);
  });
}

export function setBookmarkDeleted(
  storage: Storage,
  bookmarkId: string,
  isDeleted: boolean,
): Promise<void> {
  return setAnnotationDeleted(storage, BOOKMARK_MIRROR, bookmarkId, isDeleted);
}
