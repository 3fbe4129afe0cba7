import {
  commitDraft,
  discardDraft,
  prepareSketch,
} from '@offline-mapper/core/collection/drafts.ts';
import type { Draft } from '@offline-mapper/core/model/draft.ts';
import type { Storage } from '@offline-mapper/core/storage/context.ts';
import { createDraftSaver } from '@offline-mapper/core/storage/drafts.ts';
import { createStore, type StoreApi } from 'zustand';

export interface DraftState {
  /** The work that the Feature Editor has open. */
  draft: Draft | null;
  /** Set while the latest change exists only in memory, because storing it failed. */
  saveError: unknown;
  /** Whether drawn vertices snap to stored features. It lasts from one drawing to the next. */
  isSnapEnabled: boolean;
  toggleSnap: () => void;
  /** Opens a draft that `startDraft` or `loadDraft` returned. */
  openDraft: (draft: Draft) => void;
  /** Drops the draft from memory. Its stored copy remains, to be offered again. */
  closeDraft: () => void;
  /** Applies a change at once, and stores it in the background. */
  updateDraft: (update: (draft: Draft) => Draft) => void;
  /** Saves the draft as a feature and returns the feature's id. After a failure it stays open. */
  commitOpenDraft: () => Promise<string>;
  discardOpenDraft: () => Promise<void>;
}

export type DraftStore = StoreApi<DraftState>;

export function createDraftStore(storage: Storage): DraftStore {
  const saveDraft = createDraftSaver(storage);
  return createStore<DraftState>((set, get) => {
    function getOpenDraft(): Draft {
      const { draft } = get();
      if (draft === null) throw new Error('draft must be open, received null');
      return draft;
    }

    return {
      draft: null,
      saveError: null,
      isSnapEnabled: true,
      toggleSnap: () => set({ isSnapEnabled: !get().isSnapEnabled }),
      openDraft: (draft) => set({ draft, saveError: null }),
      closeDraft: () => set({ draft: null, saveError: null }),
      updateDraft(update) {
        const { draft: previous } = get();
        // A fix or a gesture can arrive just after the draft has ended.
        if (previous === null) return;
        const draft = update(previous);
        set({ draft });
        saveDraft(draft).then(
          () => set({ saveError: null }),
          (saveError: unknown) => set({ saveError }),
        );
      },
      async commitOpenDraft() {
        // The user can go on editing while a large shape is prepared.
        let preparedSketch: Draft['sketch'];
        do {
          preparedSketch = getOpenDraft().sketch;
          await prepareSketch(preparedSketch);
        } while (getOpenDraft().sketch !== preparedSketch);
        const featureId = await commitDraft(storage, getOpenDraft());
        get().closeDraft();
        return featureId;
      },
      async discardOpenDraft() {
        await discardDraft(storage, getOpenDraft());
        get().closeDraft();
      },
    };
  });
}
