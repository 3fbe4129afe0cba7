import { fitCamera, getVisibleBounds } from '@offline-mapper/core/geo/mercator.ts';
import type { Bookmark, BookmarkContent } from '@offline-mapper/core/model/bookmark.ts';
import type { MapState } from '../../../map/map-store.ts';

export function captureView({ camera, size }: MapState): Omit<BookmarkContent, 'name'> {
  return { bounds: getVisibleBounds(camera, size), zoom: camera.zoom };
}

/** Restores the view, zoomed out only as far as a screen of another shape needs to hold it. */
export function showBookmark({ size, moveCamera }: MapState, { bounds, zoom }: Bookmark): void {
  moveCamera(fitCamera(bounds, { size, maxZoom: zoom }));
}

/** Returns "View 3" for the third bookmark, or the next number that is free. */
export function suggestBookmarkName(bookmarks: readonly Bookmark[]): string {
  const names = new Set(bookmarks.map(({ name }) => name));
  let number = bookmarks.length + 1;
  while (names.has(`View ${number}`)) number++;
  return `View ${number}`;
}
