import type { Draft } from '@offline-mapper/core/model/draft.ts';
import type { Layer } from '@offline-mapper/core/model/layer.ts';
import { createContext, use } from 'react';
import { useStore, type StoreApi } from 'zustand';
import type { DraftMediaStore } from '../../attachments/draft-media-store.ts';

export interface FormState {
  /** Follows the open draft, and keeps its last state while the screen animates out. */
  draft: Draft;
  /** The field being typed in, whose problem is not shown until the user leaves it or saves. */
  typingFieldId: string | null;
}

export interface FormContextValue {
  layer: Layer;
  formStore: StoreApi<FormState>;
  mediaStore: DraftMediaStore;
}

export const FormContext = createContext<FormContextValue | null>(null);

export function useFormContext(): FormContextValue {
  const value = use(FormContext);
  if (value === null) throw new Error('useFormContext requires a FeatureFormScreen ancestor');
  return value;
}

/** Re-renders only when the selected value changes. */
export function useFormState<Value>(select: (state: FormState) => Value): Value {
  return useStore(useFormContext().formStore, select);
}
