import {
  calculateGestureCamera,
  type CameraGesture,
} from '@offline-mapper/core/geo/camera-gesture.ts';
import { unprojectFromScreen } from '@offline-mapper/core/geo/mercator.ts';
import { calculatePlaneDistance } from '@offline-mapper/core/geo/planar.ts';
import type { Position, ScreenPoint } from '@offline-mapper/core/geo/types.ts';
import type { MapStore } from '../../../map/map-store.ts';
import { MAX_CAMERA_ZOOM, MIN_CAMERA_ZOOM } from '../../../services/map-view.ts';

/** A touch that moves less than this is a tap. */
const MIN_DRAG_DISTANCE_PX = 6;

export interface Drag {
  /** `offset` is from where the finger went down. */
  update: (position: Position, offset: ScreenPoint) => void;
  finish: () => void;
  cancel: () => void;
}

/** What one finger does. */
export interface TouchTool {
  handleTap: (position: Position) => void;
  /** Null makes the finger move the map. */
  startDrag: (position: Position) => Drag | null;
}

type Phase =
  | { name: 'idle' }
  | { name: 'pressed'; start: ScreenPoint; tool: TouchTool }
  | { name: 'dragging'; start: ScreenPoint; drag: Drag }
  | { name: 'movingCamera'; gesture: CameraGesture };

/** `points` are those of the fingers that are down after the event, relative to the map. */
export interface TouchTracker {
  handleDown: (points: readonly ScreenPoint[], tool: TouchTool) => void;
  handleMove: (points: readonly ScreenPoint[]) => void;
  handleUp: (points: readonly ScreenPoint[]) => void;
  cancel: () => void;
}

/**
 * Gives one finger to a tool and two to the camera. A native map never sees a touch that began on
 * an overlay, so the overlay has to move the camera itself.
 */
export function createTouchTracker(mapStore: MapStore): TouchTracker {
  let phase: Phase = { name: 'idle' };

  function toPosition(point: ScreenPoint): Position {
    const { camera, size } = mapStore.getState();
    return unprojectFromScreen(point, camera, size);
  }

  function startCameraGesture(first: ScreenPoint, second?: ScreenPoint): void {
    const { camera, size } = mapStore.getState();
    const gesture: CameraGesture = {
      startCamera: camera,
      startTouches: [first, second],
      size,
      minZoom: MIN_CAMERA_ZOOM,
      maxZoom: MAX_CAMERA_ZOOM,
    };
    phase = { name: 'movingCamera', gesture };
    mapStore.setState({ isOverlayMovingCamera: true });
  }

  function cancel(): void {
    if (phase.name === 'dragging') phase.drag.cancel();
    if (phase.name === 'movingCamera') {
      mapStore.setState(({ camera }) => ({ isOverlayMovingCamera: false, settledCamera: camera }));
    }
    phase = { name: 'idle' };
  }

  return {
    cancel,
    handleDown([first, second], tool) {
      if (first === undefined) return;
      cancel();
      // Following would move the map under the finger.
      mapStore.setState({ isFollowing: false });
      if (second) startCameraGesture(first, second);
      else phase = { name: 'pressed', start: first, tool };
    },
    handleMove([first, second]) {
      if (first === undefined) return;
      if (phase.name === 'pressed') {
        const { start, tool } = phase;
        if (calculatePlaneDistance(start, first) < MIN_DRAG_DISTANCE_PX) return;
        const drag = tool.startDrag(toPosition(start));
        if (drag) phase = { name: 'dragging', start, drag };
        else startCameraGesture(start);
      }
      if (phase.name === 'dragging') {
        const offset = { x: first.x - phase.start.x, y: first.y - phase.start.y };
        phase.drag.update(toPosition(first), offset);
      } else if (phase.name === 'movingCamera') {
        mapStore.getState().jumpCamera(calculateGestureCamera(phase.gesture, [first, second]));
      }
    },
    handleUp([first, second]) {
      if (phase.name === 'movingCamera') {
        // The finger that remains after a pinch keeps moving the map, and draws nothing.
        if (first) startCameraGesture(first, second);
        else cancel();
        return;
      }
      if (phase.name === 'pressed') phase.tool.handleTap(toPosition(phase.start));
      if (phase.name === 'dragging') phase.drag.finish();
      phase = { name: 'idle' };
    },
  };
}
