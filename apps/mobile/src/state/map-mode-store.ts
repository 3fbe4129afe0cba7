import type { FeatureQuery } from '@offline-mapper/core/analysis/feature-query.ts';
import type { Bounds, Camera, Position } from '@offline-mapper/core/geo/types.ts';
import type { FeatureFilter } from '@offline-mapper/core/storage/feature-list.ts';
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
  /** `skippedIds` are the features that "Next nearest" has passed over without a description. */
  | { name: 'navigate'; destination: Destination; skippedIds?: readonly string[] }
  /** Moves to a feature, and then opens its card. */
  | { name: 'locate'; featureId: string; bounds: Bounds }
  /** Moves to `camera`, and then browses. */
  | { name: 'jump'; camera: Camera }
  /** The features that match `filter`, which is `query` with its spatial condition resolved. */
  | { name: 'result'; query: FeatureQuery; filter: FeatureFilter }
  /** Track Detail. */
  | { name: 'track'; trackId: string }
  | { name: 'measure' | 'marks' | 'bookmarks' | 'identify' | 'search' };

export interface MapModeActions {
  setMode: (mode: MapMode) => void;
  /** Returns to browsing. */
  resetMode: () => void;
  setSuspendedQuery: (query: FeatureQuery | null) => void;
}

interface MapModeState extends MapModeActions {
  mode: MapMode;
  /** Of the Features list that was left for a feature's card. The list reopens with it. */
  suspendedQuery: FeatureQuery | null;
}

export type MapModeStore = StoreApi<MapModeState>;

export function createMapModeStore(): MapModeStore {
  return createStore((set) => ({
    mode: { name: 'browse' },
    suspendedQuery: null,
    setMode: (mode) => set({ mode }),
    resetMode: () => set({ mode: { name: 'browse' } }),
    setSuspendedQuery: (suspendedQuery) => set({ suspendedQuery }),
  }));
}
