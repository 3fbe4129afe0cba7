import { AccessibilityInfo } from 'react-native';
import { createStore, type StoreApi } from 'zustand';
import type { Diagnostics } from '../diagnostics/create-diagnostics.ts';
import { describeError, isCancellation } from '../text/errors.ts';

/** A toast that is younger than this belongs to the action that is changing the screen. */
const SETTLE_DURATION_MS = 700;

export interface ToastContent {
  /** A `pending` toast stays until it is hidden or replaced. */
  tone: 'success' | 'neutral' | 'warning' | 'danger' | 'pending';
  title: string;
  detail?: string;
  action?: { label: string; onPress: () => void };
  /** True when the action works only over the map. */
  needsMap?: boolean;
}

export interface ToastActions {
  /** Replaces the current toast and returns the new one's id. */
  showToast: (content: ToastContent) => number;
  /** Does nothing when another toast has replaced the one with `id`. */
  hideToast: (id: number) => void;
  /** Hides a toast that belongs to the screen being left. */
  hideSettledToast: () => void;
  /** Hides a toast that needs the map, however new it is. */
  hideMapToast: () => void;
  /** Shows any error except a cancellation. Made for `promise.catch(showError)`. */
  showError: (error: unknown) => void;
}

interface ToastState extends ToastActions {
  toast: (ToastContent & { id: number }) | null;
}

export type ToastStore = StoreApi<ToastState>;

export function createToastStore(diagnostics: Diagnostics): ToastStore {
  let lastId = 0;
  let shownAtMs = 0;
  return createStore<ToastState>((set, get) => ({
    toast: null,
    showToast(content) {
      const id = ++lastId;
      shownAtMs = Date.now();
      set({ toast: { ...content, id } });
      AccessibilityInfo.announceForAccessibility(content.title);
      return id;
    },
    hideToast(id) {
      if (get().toast?.id === id) set({ toast: null });
    },
    hideSettledToast() {
      if (Date.now() - shownAtMs > SETTLE_DURATION_MS) set({ toast: null });
    },
    hideMapToast() {
      if (get().toast?.needsMap) set({ toast: null });
    },
    showError(error) {
      if (isCancellation(error)) return;
      diagnostics.recordError(error);
      get().showToast({ tone: 'danger', ...describeError(error) });
    },
  }));
}
