import { createStore, type StoreApi } from 'zustand';

export interface RecordingState {
  /** False until launch recovery has decided whether a track that was left active still is. */
  isRecoveryDone: boolean;
  /** True while the system refuses background updates. */
  isForegroundOnly: boolean;
}

export type RecordingStore = StoreApi<RecordingState>;

export function createRecordingStore(): RecordingStore {
  return createStore<RecordingState>(() => ({ isRecoveryDone: false, isForegroundOnly: false }));
}
