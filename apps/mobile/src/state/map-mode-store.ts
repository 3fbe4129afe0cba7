import type { Position } from '@offline-mapper/core/geo/types.ts';
import { createStore, type StoreApi } from 'zustand';

/** What the map screen is being used for. Each mode brings its own controls. */
export type MapMode =
  | { name: 'browse' }
  /** A long-pressed position. */
  | { name: 'position'; position: Position };

interface MapModeState {
  mode: MapMode;
  setMode: (mode: MapMode) => void;
  /** Returns to browsing. */
  resetMode: () => void;
}

export type MapModeStore = StoreApi<MapModeState>;

export function createMapModeStore(): MapModeStore {
  return createStore<MapModeState>((set) => ({
    mode: { name: 'browse' },
    setMode: (mode) => set({ mode }),
    resetMode: () => set({ mode: { name: 'browse' } }),
  }));
}
