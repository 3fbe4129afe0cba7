import { calculateBounds } from '@offline-mapper/core/geo/bounds.ts';
import { convertToGeometry, type Sketch } from '@offline-mapper/core/geo/sketch.ts';
import {
  findGeometryProblemAsync,
  type GeometryProblem,
} from '@offline-mapper/core/geo/validity.ts';
import { hasDraftWork } from '@offline-mapper/core/model/draft.ts';
import { getFailure } from '@offline-mapper/core/model/errors.ts';
import { useEffect, useRef, useState } from 'react';
import { useAction } from '../../../hooks/use-action.ts';
import { useFeatureEditor } from '../../../hooks/use-feature-editor.ts';
import { describeProblem } from '../../../map/drawing/drawing-text.ts';
import type { SketchStore } from '../../../map/drawing/sketch-store.ts';
import { useMapStore } from '../../../map/map-context.ts';
import { useServices } from '../../../services/context.ts';
import { useAppContext, useSheets, useToasts } from '../../../state/app-context.ts';
import { GEOMETRY_LABELS } from '../../../text/features.ts';
import { ConfirmSheet } from '../../../ui/ConfirmSheet.tsx';
import type { EditedFeature } from './use-draft-sketch.ts';

export interface GeometryActions {
  /** Stores the shape without opening the form. */
  save: () => void;
  openForm: () => void;
  cancel: () => void;
  /** True while the shape is being checked or stored. */
  isBusy: boolean;
  /** The latest refusal. It marks the problem of a shape that is too large to check live. */
  refusal: { sketch: Sketch; problem: GeometryProblem; toastId: number } | null;
}

/** The three ways out of the geometry step. */
export function useGeometryActions(
  store: SketchStore,
  { draft, layer }: EditedFeature,
): GeometryActions {
  const { device } = useServices();
  const mapStore = useMapStore();
  const { showForm } = useFeatureEditor();
  const { showSheet } = useSheets();
  const { showToast, hideToast, showError } = useToasts();
  const { commitOpenDraft, discardOpenDraft, closeDraft } = useAppContext().draftStore.getState();
  const [refusal, setRefusal] = useState<GeometryActions['refusal']>(null);
  const checkControllerRef = useRef<AbortController | null>(null);
  const typeLabel = GEOMETRY_LABELS[layer.geometryType];

  // The warning describes the refused shape, so the next edit ends it.
  useEffect(() => {
    if (refusal === null) return undefined;
    return store.subscribe(({ current }) => {
      if (current.sketch.parts !== refusal.sketch.parts) hideToast(refusal.toastId);
    });
  }, [refusal, store, hideToast]);

  useEffect(() => () => checkControllerRef.current?.abort(), []);

  /** Returns false after a warning. A stored shape that was not edited passes as it is. */
  async function checkShape(): Promise<boolean> {
    const { sketch, isEdited } = store.getState().current;
    if (draft.featureId !== null && !isEdited) return true;
    checkControllerRef.current = new AbortController();
    const { signal } = checkControllerRef.current;
    const problem = await findGeometryProblemAsync(convertToGeometry(sketch), signal);
    // A large shape can be edited while it is being checked.
    if (store.getState().current.sketch !== sketch) return checkShape();
    if (problem === null) return true;
    device.playHaptic('warning');
    const toastId = showToast({
      tone: 'warning',
      title: `${typeLabel} can’t be saved yet`,
      detail: describeProblem(problem, layer.geometryType).detail,
    });
    setRefusal({ sketch, problem, toastId });
    if (problem.position) mapStore.getState().revealBounds(calculateBounds([problem.position]));
    return false;
  }

  async function openForm(): Promise<void> {
    if (await checkShape()) await showForm();
  }

  async function saveShape(): Promise<void> {
    if (!(await checkShape())) return;
    try {
      await commitOpenDraft();
    } catch (error) {
      // The value to correct was typed before coming back to the map.
      if (getFailure(error)?.code === 'invalidInput') await showForm();
      throw error;
    }
    device.playHaptic('success');
    showToast({
      tone: 'success',
      title: `${typeLabel} saved`,
      detail: `${layer.name}${layer.isVisible ? '' : ' (hidden)'}`,
    });
  }

  // One action for both, so that neither starts while the other runs.
  const finishStep = useAction((finish: () => Promise<void>) => finish().catch(showError));

  function cancel(): void {
    if (!hasDraftWork(draft)) {
      // A draft without work is never offered again, so a failure to delete it loses nothing.
      discardOpenDraft().catch(closeDraft);
      return;
    }
    showSheet(
      <ConfirmSheet
        title={
          draft.featureId === null ? `Discard this ${typeLabel.toLowerCase()}?` : 'Discard changes?'
        }
        message={
          draft.form === null
            ? 'What you drew will be lost.'
            : 'What you drew, and what you entered in the form, will be lost.'
        }
        cancelLabel="Keep editing"
        confirmLabel="Discard"
        isDestructive
        onConfirm={discardOpenDraft}
      />,
    );
  }

  return {
    save: () => finishStep.run(saveShape),
    openForm: () => finishStep.run(openForm),
    cancel,
    isBusy: finishStep.isRunning,
    refusal,
  };
}
