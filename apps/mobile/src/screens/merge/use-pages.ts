import { useEffect, useEffectEvent, useRef, useState } from 'react';

const PAGE_SIZE = 50;

/** Returns up to `limit` items in ascending order of `key`, and fewer when they are large. */
type LoadPage<Item> = (range: { afterKey?: number; limit: number }) => Promise<Item[]>;

interface PagesState<Item> {
  /** Undefined until the first page has loaded. */
  items?: Item[];
  isComplete: boolean;
  /** Null unless the latest load failed. */
  error: unknown;
}

export interface Pages<Item> extends PagesState<Item> {
  /** Also retries a load that failed. */
  loadNextPage: () => void;
  updateItems: (update: (item: Item) => Item) => void;
}

/**
 * Loads a list of `itemCount` items a page at a time. `loadPage` must list the same items while the
 * caller is mounted.
 */
export function usePages<Item extends { key: number }>(
  itemCount: number,
  loadPage: LoadPage<Item>,
): Pages<Item> {
  const [state, setState] = useState<PagesState<Item>>({ isComplete: false, error: null });
  const isLoadingRef = useRef(false);

  async function appendPage(): Promise<void> {
    if (isLoadingRef.current || state.isComplete) return;
    isLoadingRef.current = true;
    const afterKey = state.items?.at(-1)?.key;
    try {
      const page = await loadPage({ afterKey, limit: PAGE_SIZE });
      setState((current) => {
        const { items = [] } = current;
        // A caller from an earlier render can request a page that is already there.
        if (items.at(-1)?.key !== afterKey) return current;
        const isComplete = page.length === 0 || items.length + page.length >= itemCount;
        return { items: [...items, ...page], isComplete, error: null };
      });
    } catch (error) {
      setState((current) => ({ ...current, error }));
    } finally {
      isLoadingRef.current = false;
    }
  }

  const loadFirstPage = useEffectEvent(() => void appendPage());
  useEffect(() => loadFirstPage(), []);

  return {
    ...state,
    loadNextPage: () => void appendPage(),
    updateItems: (update) =>
      setState((current) => ({ ...current, items: current.items?.map(update) })),
  };
}
