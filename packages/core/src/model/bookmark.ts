import type { Bounds } from '../geo/types.ts';

/** A named view of the map. */
export interface BookmarkContent {
  name: string;
  bounds: Bounds;
  zoom: number;
}

export interface Bookmark extends BookmarkContent {
  id: string;
  projectId: string;
  createdAtMs: number;
}
