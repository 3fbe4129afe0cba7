import { act, renderHook } from '@testing-library/react-native';
import { usePages } from './use-pages.ts';

const ITEMS = Array.from({ length: 120 }, (_, index) => ({ key: index + 1 }));

async function loadItems({ afterKey = 0, limit }) {
  return ITEMS.slice(afterKey, afterKey + limit);
}

test('loads every item once, a page at a time', async () => {
  const { result } = await renderHook(() => usePages(ITEMS.length, loadItems));

  await act(async () => result.current.loadNextPage());
  await act(async () => result.current.loadNextPage());

  expect(result.current).toMatchObject({ items: ITEMS, isComplete: true });
});

test('ignores a repeated request from an earlier render', async () => {
  const { result } = await renderHook(() => usePages(ITEMS.length, loadItems));
  const { loadNextPage } = result.current;

  await act(async () => loadNextPage());
  await act(async () => loadNextPage());

  expect(result.current.items).toEqual(ITEMS.slice(0, 100));
});

test('loads a page again after a failure', async () => {
  const loadPage = jest.fn(loadItems).mockRejectedValueOnce(new Error('disk I/O error'));
  const { result } = await renderHook(() => usePages(ITEMS.length, loadPage));

  await act(async () => result.current.loadNextPage());

  expect(result.current).toMatchObject({ items: ITEMS.slice(0, 50), error: null });
});

test('goes on after a page that is shorter than its limit', async () => {
  const loadOneItem = ({ afterKey }) => loadItems({ afterKey, limit: 1 });
  const { result } = await renderHook(() => usePages(ITEMS.length, loadOneItem));

  await act(async () => result.current.loadNextPage());

  expect(result.current).toMatchObject({ items: ITEMS.slice(0, 2), isComplete: false });
});
