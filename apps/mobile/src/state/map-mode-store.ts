import type { Position } from '@offline-mapper/core/geo/types.ts';
import { createStore, type StoreApi } from 'zustand';

export type Destination =
  { kind: 'feature'; featureId: string } | { kind: 'position'; position: Position; name: string };

/** What the map screen is being used for. Each mode brings its own controls. */
export type MapMode =
  | { name: 'browse' }
  /** A long-pressed position. */
  | { name: 'position'; position: Position }
  /** The Feature Card. */
  | { name: 'feature'; featureId: string }
  /** The geometry step of the Feature Editor, on the open draft. */
  | { name: 'geometry'; previousMode: MapMode }
  | { name: 'navigate'; destination: Destination }
  /** Track Detail. */
  | { name: 'track'; trackId: string }
  | { name: 'measure' | 'marks' | 'bookmarks' | 'identify' | 'search' };

export interface MapModeActions {
  setMode: (mode: MapMode) => void;
  /** Returns to browsing. */
  resetMode: () => void;
}

export type MapModeStore = StoreApi<MapModeActions & { mode: MapMode }>;

export function createMapModeStore(): MapModeStore {
  return createStore((set) => ({
    mode: { name: 'browse' },
    setMode: (mode) => set({ mode }),
    resetMode: () => set({ mode: { name: 'browse' } }),
  }));
}
