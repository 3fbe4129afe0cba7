import { addVertex } from '@offline-mapper/core/geo/sketch-edits.ts';
import type { VertexRef } from '@offline-mapper/core/geo/sketch.ts';
import { findSnap } from '@offline-mapper/core/geo/snap.ts';
import type { Position } from '@offline-mapper/core/geo/types.ts';
import { useCallback, useEffect, type ReactNode } from 'react';
import { useServices } from '../../services/context.ts';
import { useMapPress, useMapStore } from '../map-context.ts';
import { HandleOverlay } from './HandleOverlay.tsx';
import { SketchLayers } from './SketchLayers.tsx';
import type { Drawing } from './use-drawing.ts';
import { useSnapIndex } from './use-snap-index.ts';

interface SketchCanvasProps {
  drawing: Drawing;
  /** The project whose features the vertices snap to. */
  projectId: string;
  /** True while the GPS does the drawing, so that a stray touch changes nothing. */
  isLocked?: boolean;
  /** Memoized. Defaults to selecting the vertex. */
  onVertexTap?: (ref: VertexRef) => void;
}

/** Draws a sketch on the map and edits it by touch. Render it before the controls. */
export function SketchCanvas({
  drawing,
  projectId,
  isLocked = false,
  onVertexTap,
}: SketchCanvasProps): ReactNode {
  const { store, touchHandles } = drawing;
  const { editSketch, toggleSelection } = store.getState();
  const { device } = useServices();
  const mapStore = useMapStore();
  const snapIndex = useSnapIndex(projectId);
  const snapPosition = useCallback(
    (position: Position) =>
      findSnap(position, { index: snapIndex, camera: mapStore.getState().camera })?.position ??
      position,
    [snapIndex, mapStore],
  );

  useEffect(() => {
    mapStore.setState({ isDoubleTapZoomEnabled: false });
    return () => mapStore.setState({ isDoubleTapZoomEnabled: true });
  }, [mapStore]);

  useMapPress('tap', (position) => {
    if (isLocked) return true;
    // The next fix would move the map between two taps.
    mapStore.setState({ isFollowing: false });
    device.playHaptic('selection');
    editSketch((sketch) => addVertex(sketch, snapPosition(position)));
    return true;
  });

  return (
    <>
      <SketchLayers drawing={drawing} snapIndex={snapIndex} />
      {touchHandles && !isLocked && (
        <HandleOverlay
          store={store}
          handles={touchHandles}
          snapPosition={snapPosition}
          onVertexTap={onVertexTap ?? toggleSelection}
        />
      )}
    </>
  );
}
