import type { Storage } from '@offline-mapper/core/storage/context.ts';
import { createContext, use } from 'react';
import { useStore } from 'zustand';
import { createDiagnostics, type Diagnostics } from '../diagnostics/create-diagnostics.ts';
import { createRecordingStore, type RecordingStore } from '../recording/recording-store.ts';
import type { Services } from '../services/services.ts';
import { createDraftStore, type DraftState, type DraftStore } from './draft-store.ts';
import { createLocationStore, type LocationState, type LocationStore } from './location-store.ts';
import { createMapModeStore, type MapModeActions, type MapModeStore } from './map-mode-store.ts';
import { createSheetStore, type SheetActions, type SheetStore } from './sheet-store.ts';
import { createToastStore, type ToastActions, type ToastStore } from './toast-store.ts';

/** The open storage and the stores of live UI state. One is created for each mounted `App`. */
export interface AppContextValue {
  storage: Storage;
  diagnostics: Diagnostics;
  draftStore: DraftStore;
  locationStore: LocationStore;
  mapModeStore: MapModeStore;
  recordingStore: RecordingStore;
  sheetStore: SheetStore;
  toastStore: ToastStore;
}

export function createAppContextValue(services: Services, storage: Storage): AppContextValue {
  const diagnostics = createDiagnostics(services, storage);
  return {
    storage,
    diagnostics,
    draftStore: createDraftStore(storage),
    locationStore: createLocationStore(services),
    mapModeStore: createMapModeStore(),
    recordingStore: createRecordingStore(),
    sheetStore: createSheetStore(),
    toastStore: createToastStore(diagnostics),
  };
}

export const AppContext = createContext<AppContextValue | null>(null);

export function useAppContext(): AppContextValue {
  const value = use(AppContext);
  if (value === null) throw new Error('useAppContext requires an AppContext provider');
  return value;
}

export function useStorage(): Storage {
  return useAppContext().storage;
}

/** Re-renders only when the selected value changes. */
export function useLocation<Value>(select: (state: LocationState) => Value): Value {
  return useStore(useAppContext().locationStore, select);
}

/** Re-renders only when the selected value changes. */
export function useDraft<Value>(select: (state: DraftState) => Value): Value {
  return useStore(useAppContext().draftStore, select);
}

// Actions never change, so these hooks do not subscribe.

export function useSheets(): SheetActions {
  return useAppContext().sheetStore.getState();
}

export function useToasts(): ToastActions {
  return useAppContext().toastStore.getState();
}

export function useMapModeActions(): MapModeActions {
  return useAppContext().mapModeStore.getState();
}
