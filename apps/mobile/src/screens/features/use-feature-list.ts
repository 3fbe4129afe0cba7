import {
  extendFeatureList,
  loadFeatureList,
  type FeatureList,
  type FeatureQuery,
} from '@offline-mapper/core/analysis/feature-query.ts';
import type { Layer } from '@offline-mapper/core/model/layer.ts';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useStorage, useToasts } from '../../state/app-context.ts';

const PAGE_SIZE = 100;

interface LoadState {
  query: FeatureQuery;
  list?: FeatureList;
  error: unknown;
}

export interface PagedFeatureList {
  /** Undefined while a new query loads. It stays while the same query loads again. */
  list: FeatureList | undefined;
  /** Null unless the latest load failed. */
  error: unknown;
  loadNextPage: () => void;
}

/** Loads the features of `query` a page at a time, and again whenever `layer` changes. */
export function useFeatureList(layer: Layer, query: FeatureQuery): PagedFeatureList {
  const storage = useStorage();
  const { showError } = useToasts();
  const [state, setState] = useState<LoadState>({ query, error: null });
  const { list, error } = state.query === query ? state : { list: undefined, error: null };
  // The list whose next page has been requested.
  const extendedListRef = useRef<FeatureList>(null);
  // Loading as many rows as before keeps the scroll position after an edit.
  const getRowCount = useEffectEvent(() => Math.max(PAGE_SIZE, list?.features.length ?? 0));

  useEffect(() => {
    const controller = new AbortController();
    const { signal } = controller;
    loadFeatureList(storage, query, getRowCount(), { signal }).then(
      (loadedList) => signal.aborted || setState({ query, list: loadedList, error: null }),
      (loadError: unknown) => signal.aborted || setState({ query, error: loadError }),
    );
    return () => controller.abort();
  }, [storage, query, layer.contentVersion]);

  async function appendPage(previousList: FeatureList): Promise<void> {
    const nextList = await extendFeatureList(storage, previousList, PAGE_SIZE);
    setState((current) =>
      current.list === previousList ? { ...current, list: nextList } : current,
    );
  }

  function loadNextPage(): void {
    if (!list || list.features.length >= list.totalCount || extendedListRef.current === list)
      return;
    extendedListRef.current = list;
    appendPage(list).catch((pageError: unknown) => {
      extendedListRef.current = null;
      showError(pageError);
    });
  }

  return { list, error, loadNextPage };
}
