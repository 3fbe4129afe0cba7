import type { DeletedItem } from '@offline-mapper/core/model/deleted-item.ts';
import {
  listDeletedItems,
  listDeletedProjects,
} from '@offline-mapper/core/storage/recently-deleted.ts';
import { useState } from 'react';
import { useRowIdsListener, useTableListener } from 'tinybase/ui-react';
import { useAsyncValue, type AsyncValue } from '../../hooks/use-async-value.ts';
import { useStorage } from '../../state/app-context.ts';

/** Lists a project's deleted items or, without `projectId`, the deleted projects. */
export function useDeletedItems(
  projectId: string | undefined,
): AsyncValue<DeletedItem[]> & { reloadItems: () => void } {
  const storage = useStorage();
  const createLoader = () => (): Promise<DeletedItem[]> =>
    projectId === undefined ? listDeletedProjects(storage) : listDeletedItems(storage, projectId);
  // `useAsyncValue` loads again whenever it receives a new function.
  const [loadItems, setLoadItems] = useState(createLoader);
  const reloadItems = (): void => setLoadItems(createLoader);

  // These report a restore, whether it came from the list or from a toast's Undo.
  useTableListener('layers', reloadItems, [], false, storage.store);
  useRowIdsListener('tracks', reloadItems, [], false, storage.store);
  useRowIdsListener('projects', reloadItems, [], false, storage.store);

  return { ...useAsyncValue(loadItems), reloadItems };
}
