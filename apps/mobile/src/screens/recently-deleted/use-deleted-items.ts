import type { DeletedItem } from '@offline-mapper/core/model/deleted-item.ts';
import {
  DELETED_PAGE_SIZE,
  listDeletedItems,
  listDeletedProjects,
} from '@offline-mapper/core/storage/recently-deleted.ts';
import { useCallback, useState } from 'react';
import { useRowIdsListener, useTableListener } from 'tinybase/ui-react';
import { useAsyncValue, type AsyncValue } from '../../hooks/use-async-value.ts';
import { useStorage } from '../../state/app-context.ts';

export interface DeletedList {
  items: DeletedItem[];
  hasNextPage: boolean;
}

export interface PagedDeletedList extends AsyncValue<DeletedList> {
  reloadItems: () => void;
  loadNextPage: () => void;
}

/** Lists a project's deleted items a page at a time or, without `projectId`, the deleted projects. */
export function useDeletedItems(projectId: string | undefined): PagedDeletedList {
  const storage = useStorage();
  // Each new object loads the list again.
  const [request, setRequest] = useState({ limit: DELETED_PAGE_SIZE });
  const reloadItems = (): void => setRequest(({ limit }) => ({ limit }));
  const list = useAsyncValue(
    useCallback(async (): Promise<DeletedList> => {
      if (projectId === undefined) {
        return { items: await listDeletedProjects(storage), hasNextPage: false };
      }
      const items = await listDeletedItems(storage, projectId, request.limit + 1);
      return { items: items.slice(0, request.limit), hasNextPage: items.length > request.limit };
    }, [storage, projectId, request]),
  );
  const loadNextPage = (): void =>
    setRequest({ limit: (list.value?.items.length ?? 0) + DELETED_PAGE_SIZE });

  // These report a restore, whether it came from the list or from a toast's Undo.
  useTableListener('layers', reloadItems, [], false, storage.store);
  useRowIdsListener('tracks', reloadItems, [], false, storage.store);
  useRowIdsListener('projects', reloadItems, [], false, storage.store);

  return { ...list, reloadItems, loadNextPage };
}
