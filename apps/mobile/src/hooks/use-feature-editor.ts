import { openDraftForm, startDraft } from '@offline-mapper/core/collection/drafts.ts';
import { addVertex } from '@offline-mapper/core/geo/sketch-edits.ts';
import { createSketch } from '@offline-mapper/core/geo/sketch.ts';
import type { Position } from '@offline-mapper/core/geo/types.ts';
import type { Draft } from '@offline-mapper/core/model/draft.ts';
import type { Layer } from '@offline-mapper/core/model/layer.ts';
import { useNavigation } from '@react-navigation/native';
import { useAppContext } from '../state/app-context.ts';

/** Moves between the map and the two steps of the Feature Editor. Call it on or above the map. */
export interface FeatureEditor {
  /** Starts at the geometry step, with a first vertex at `position` if there is one. */
  addFeature: (layer: Layer, position?: Position) => Promise<void>;
  /** Starts at the form. */
  editFeature: (featureId: string) => Promise<void>;
  /** Opens a stored draft at the step where it was left. */
  continueDraft: (draft: Draft) => Promise<void>;
  showForm: () => Promise<void>;
  showGeometry: () => void;
  /** Returns the map to the mode that it had before editing. Call it once the draft has ended. */
  leaveGeometry: () => void;
}

export function useFeatureEditor(): FeatureEditor {
  const navigation = useNavigation();
  const { storage, draftStore, mapModeStore } = useAppContext();
  const { openDraft, updateDraft } = draftStore.getState();

  async function showForm(): Promise<void> {
    const { draft } = draftStore.getState();
    if (draft === null) return;
    const { step, form } = await openDraftForm(storage, draft);
    updateDraft((current) => ({ ...current, step, form }));
    navigation.navigate('FeatureForm');
  }

  function showGeometry(): void {
    const { mode, setMode } = mapModeStore.getState();
    updateDraft((draft) => ({ ...draft, step: 'geometry' }));
    if (mode.name !== 'geometry') setMode({ name: 'geometry', previousMode: mode });
  }

  return {
    showForm,
    showGeometry,
    async addFeature(layer, position) {
      openDraft(await startDraft(storage, { layerId: layer.id }));
      if (position)
        updateDraft((draft) => ({
          ...draft,
          sketch: addVertex(createSketch(layer.geometryType), position),
        }));
      showGeometry();
    },
    async editFeature(featureId) {
      openDraft(await startDraft(storage, { featureId }));
      await showForm();
    },
    async continueDraft(draft) {
      openDraft(draft);
      if (draft.step === 'form') await showForm();
      else showGeometry();
    },
    leaveGeometry() {
      const { mode, setMode } = mapModeStore.getState();
      if (mode.name === 'geometry') setMode(mode.previousMode);
    },
  };
}
