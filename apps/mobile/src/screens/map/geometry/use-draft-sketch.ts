import { convertToSketch, createSketch } from '@offline-mapper/core/geo/sketch.ts';
import type { Draft } from '@offline-mapper/core/model/draft.ts';
import type { Feature } from '@offline-mapper/core/model/feature.ts';
import type { Layer } from '@offline-mapper/core/model/layer.ts';
import { useState } from 'react';
import {
  createSketchStore,
  type SketchSnapshot,
  type SketchStore,
} from '../../../map/drawing/sketch-store.ts';
import { useDraft } from '../../../state/app-context.ts';

export interface EditedFeature {
  draft: Draft;
  layer: Layer;
  /** Null for a new feature. */
  storedFeature: Feature | null;
}

function createInitialSnapshot({ draft, layer, storedFeature }: EditedFeature): SketchSnapshot {
  if (draft.sketch) return { sketch: draft.sketch, accuracyM: draft.accuracyM, isEdited: true };
  return {
    sketch: storedFeature
      ? convertToSketch(storedFeature.geometry)
      : createSketch(layer.geometryType),
    accuracyM: storedFeature?.accuracyM ?? null,
    isEdited: false,
  };
}

/** Returns a sketch store that starts from the draft and writes every change back to it. */
export function useDraftSketch(editedFeature: EditedFeature): SketchStore {
  const updateDraft = useDraft((state) => state.updateDraft);
  const [store] = useState(() =>
    createSketchStore(createInitialSnapshot(editedFeature), ({ sketch, accuracyM, isEdited }) =>
      updateDraft((draft) => ({ ...draft, sketch: isEdited ? sketch : null, accuracyM })),
    ),
  );
  return store;
}
