import { calculateBounds } from '@offline-mapper/core/geo/bounds.ts';
import { joinPaths } from '@offline-mapper/core/geo/geometry.ts';
import { useEffect, useRef, type ReactNode } from 'react';
import { AccuracyChip } from '../../../map/controls/AccuracyChip.tsx';
import { SketchCanvas } from '../../../map/drawing/SketchCanvas.tsx';
import { SnapChip } from '../../../map/drawing/SnapChip.tsx';
import { useDrawing } from '../../../map/drawing/use-drawing.ts';
import { useMapStore } from '../../../map/map-context.ts';
import { ModeLayout } from '../ModeLayout.tsx';
import { GeometryPanel } from './GeometryPanel.tsx';
import { GeometryToolbar } from './GeometryToolbar.tsx';
import { ShapeChips } from './ShapeChips.tsx';
import { useDraftSketch, type EditedFeature } from './use-draft-sketch.ts';
import { useGeometryActions } from './use-geometry-actions.tsx';
import { useGpsCapture } from './use-gps-capture.ts';

export function GeometryEditor(editedFeature: EditedFeature): ReactNode {
  const { draft, layer } = editedFeature;
  const mapStore = useMapStore();
  const store = useDraftSketch(editedFeature);
  const capture = useGpsCapture(store);
  const { save, openForm, cancel, isBusy, refusal } = useGeometryActions(store, editedFeature);
  const liveDrawing = useDrawing(store);
  const isRefused = refusal?.sketch.parts === liveDrawing.sketch.parts;
  const drawing = isRefused ? { ...liveDrawing, problem: refusal.problem } : liveDrawing;
  const hasRevealedRef = useRef(false);

  useEffect(() => {
    mapStore.setState({ hiddenFeatureId: draft.featureId });
    return () => mapStore.setState({ hiddenFeatureId: null });
  }, [mapStore, draft.featureId]);

  /** Only the first time: later the map must stay still under the user's finger. */
  function revealShape(): void {
    if (hasRevealedRef.current) return;
    hasRevealedRef.current = true;
    const positions = joinPaths(drawing.sketch.parts.flat());
    if (positions.length > 0) mapStore.getState().revealBounds(calculateBounds(positions));
  }

  function stopCaptureBefore(action: () => void): () => void {
    return () => {
      capture.stop();
      action();
    };
  }

  return (
    <>
      <SketchCanvas drawing={drawing} projectId={draft.projectId} isLocked={capture.isRunning} />
      <ModeLayout
        onFreeAreaChange={revealShape}
        top={
          <>
            <GeometryPanel
              layer={layer}
              isNew={draft.featureId === null}
              drawing={drawing}
              capture={capture}
              isBusy={isBusy}
              onSave={stopCaptureBefore(save)}
              onCancel={cancel}
            />
            {!capture.isRunning && <ShapeChips store={store} />}
          </>
        }
        chips={
          <>
            <AccuracyChip />
            <SnapChip />
          </>
        }
        toolbar={
          <GeometryToolbar store={store} capture={capture} onNext={stopCaptureBefore(openForm)} />
        }
      />
    </>
  );
}
