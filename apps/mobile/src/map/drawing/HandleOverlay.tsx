import { projectToScreen, unprojectFromScreen } from '@offline-mapper/core/geo/mercator.ts';
import { calculatePlaneDistance } from '@offline-mapper/core/geo/planar.ts';
import { insertVertex } from '@offline-mapper/core/geo/sketch-edits.ts';
import { dragHandle, type SketchHandle } from '@offline-mapper/core/geo/sketch-handles.ts';
import type { Sketch, VertexRef } from '@offline-mapper/core/geo/sketch.ts';
import type { Position, ScreenPoint } from '@offline-mapper/core/geo/types.ts';
import { memo, useEffect, useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../services/context.ts';
import { useMapState, useMapStore } from '../map-context.ts';
import { HandleTarget } from './HandleTarget.tsx';
import type { SketchStore } from './sketch-store.ts';

interface ScreenHandle {
  handle: SketchHandle;
  center: ScreenPoint;
}

interface Touch extends ScreenHandle {
  startWindowPoint: ScreenPoint;
  /** The sketch that `handle` belongs to. */
  sketch: Sketch;
}

function describeHandle({ kind, ref }: SketchHandle): string {
  const part = ref.partIndex > 0 ? ` of part ${ref.partIndex + 1}` : '';
  const hole = ref.pathIndex > 0 ? ` of hole ${ref.pathIndex}` : '';
  const name =
    kind === 'vertex' ? `Point ${ref.vertexIndex + 1}` : `Insert after point ${ref.vertexIndex}`;
  return `${name}${hole}${part}`;
}

/** Touch targets overlap where vertices are close, and the topmost need not be the intended one. */
function findNearestHandle(screenHandles: ScreenHandle[], point: ScreenPoint): ScreenHandle {
  const getDistancePx = ({ center }: ScreenHandle): number => calculatePlaneDistance(center, point);
  return screenHandles.reduce((nearest, candidate) =>
    getDistancePx(candidate) <= getDistancePx(nearest) ? candidate : nearest,
  );
}

interface HandleOverlayProps {
  store: SketchStore;
  handles: readonly SketchHandle[];
  snapPosition: (position: Position) => Position;
  onVertexTap: (ref: VertexRef) => void;
}

/** Lays a touch target over each handle on the screen, and turns its gestures into edits. */
export const HandleOverlay = memo(function HandleOverlay({
  store,
  handles,
  snapPosition,
  onVertexTap,
}: HandleOverlayProps): ReactNode {
  const { device } = useServices();
  const mapStore = useMapStore();
  const camera = useMapState((state) => state.settledCamera);
  const size = useMapState((state) => state.size);
  const touchRef = useRef<Touch | null>(null);
  const screenHandles = handles
    .map((handle) => ({ handle, center: projectToScreen(handle.position, camera, size) }))
    .filter(({ center: { x, y } }) => x >= 0 && y >= 0 && x <= size.width && y <= size.height);
  useEffect(() => () => store.setState({ drag: null }), [store]);

  function tapHandle(point: ScreenPoint): void {
    const { kind, ref, position } = findNearestHandle(screenHandles, point).handle;
    device.playHaptic('selection');
    if (kind === 'vertex') onVertexTap(ref);
    else store.getState().editSketch((sketch) => insertVertex(sketch, ref, position));
  }

  function startTouch(point: ScreenPoint, startWindowPoint: ScreenPoint): void {
    const { sketch } = store.getState().current;
    touchRef.current = { ...findNearestHandle(screenHandles, point), startWindowPoint, sketch };
    // Following would move the map under the finger.
    mapStore.setState({ isFollowing: false });
  }

  function updateDrag(windowPoint: ScreenPoint): void {
    const touch = touchRef.current;
    // Another finger or a fix may have edited the sketch since the touch began.
    if (touch?.sketch !== store.getState().current.sketch) return;
    const { handle, center, startWindowPoint, sketch } = touch;
    const point = {
      x: center.x + windowPoint.x - startWindowPoint.x,
      y: center.y + windowPoint.y - startWindowPoint.y,
    };
    const position = snapPosition(unprojectFromScreen(point, camera, size));
    store.setState({ drag: { sketch: dragHandle(sketch, handle, position), ref: handle.ref } });
  }

  function endDrag(isCancelled: boolean): void {
    const { drag, editSketch } = store.getState();
    if (drag && !isCancelled) editSketch(() => drag.sketch);
    else store.setState({ drag: null });
  }

  return (
    <View style={styles.overlay}>
      {screenHandles.map(({ handle, center }) => (
        <HandleTarget
          key={describeHandle(handle)}
          label={describeHandle(handle)}
          center={center}
          onTap={tapHandle}
          onTouchDown={startTouch}
          onDrag={updateDrag}
          onDragEnd={endDrag}
        />
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  overlay: { position: 'absolute', inset: 0, pointerEvents: 'box-none' },
});
