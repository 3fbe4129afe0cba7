import type { ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { createStore, type StoreApi } from 'zustand';

export interface SheetActions {
  /** Opens a modal sheet in place of the current one. `element` renders a `Sheet`. */
  showSheet: (element: ReactElement) => void;
  hideSheet: () => void;
}

interface SheetState extends SheetActions {
  sheet: { id: number; element: ReactElement } | null;
}

export type SheetStore = StoreApi<SheetState>;

export function createSheetStore(): SheetStore {
  let lastId = 0;
  return createStore<SheetState>((set) => ({
    sheet: null,
    showSheet(element) {
      Keyboard.dismiss();
      set({ sheet: { id: ++lastId, element } });
    },
    hideSheet: () => set({ sheet: null }),
  }));
}
