import {
  fitCamera,
  NO_PADDING,
  offsetCamera,
  projectToScreen,
  type Padding,
} from '@offline-mapper/core/geo/mercator.ts';
import type { Bounds, Camera, Position, Size } from '@offline-mapper/core/geo/types.ts';
import { createStore, type StoreApi } from 'zustand';
import type { CameraChange, MapLayerGroup } from '../services/map-view.ts';

/** The drawing order of layer groups, bottom first. */
export const MAP_LEVELS = [
  'world',
  'baseMap',
  'features',
  'tracks',
  'labels',
  'marks',
  'location',
  'tool',
] as const;

export type MapLevel = (typeof MAP_LEVELS)[number];

/** Space kept between a subject and the controls or the screen's edge. */
const SUBJECT_MARGIN_PX = 32;

/** In a small uncovered area the margin is at most this fraction of its height. */
const MAX_MARGIN_FRACTION = 0.15;

/** A single point or a tiny shape is not enlarged beyond this. */
const MAX_FIT_ZOOM = 18;

export interface MapState {
  size: Size;
  /** The edges that controls and sheets cover. */
  padding: Padding;
  /** Changes on every frame of a movement. */
  camera: Camera;
  /** Changes when a movement ends. */
  settledCamera: Camera;
  /** The latest camera that code asked for. `MapCanvas` moves the map to it. */
  requestedCamera: Camera | null;
  /** False when the map is to jump to `requestedCamera`. */
  isRequestAnimated: boolean;
  /** True while an overlay's gesture moves the camera. The map's reports then lag behind it. */
  isOverlayMovingCamera: boolean;
  isFollowing: boolean;
  /** False while each tap places something. */
  isDoubleTapZoomEnabled: boolean;
  /** Left out of the layers while a tool draws it instead. */
  hiddenFeatureId: string | null;
  groups: Record<string, { group: MapLayerGroup; level: MapLevel }>;
  handleCameraChange: (change: CameraChange) => void;
  /** Ends follow mode, as do `showPosition` and `showBounds`. */
  moveCamera: (camera: Camera) => void;
  /** Like `moveCamera` without the animation, so `camera` changes at once. */
  jumpCamera: (camera: Camera) => void;
  /** Centres `position` in the uncovered area, at the current zoom unless one is given. */
  showPosition: (position: Position, zoom?: number) => void;
  showBounds: (bounds: Bounds) => void;
  /** Moves the camera only as far as needed to bring `bounds` out from under the controls. */
  revealBounds: (bounds: Bounds) => void;
  /** Like `showPosition`, but leaves follow mode as it is. */
  centerPosition: (position: Position, zoom: number) => void;
}

export type MapStore = StoreApi<MapState>;

export function addSubjectMargin(
  { top, right, bottom, left }: Padding,
  margin = SUBJECT_MARGIN_PX,
): Padding {
  return { top: top + margin, right: right + margin, bottom: bottom + margin, left: left + margin };
}

function getSubjectPadding({ size, padding }: MapState): Padding {
  const uncoveredHeight = Math.max(0, size.height - padding.top - padding.bottom);
  return addSubjectMargin(
    padding,
    Math.min(SUBJECT_MARGIN_PX, uncoveredHeight * MAX_MARGIN_FRACTION),
  );
}

function isUncovered([west, south, east, north]: Bounds, state: MapState): boolean {
  const { camera, size } = state;
  const { top, right, bottom, left } = getSubjectPadding(state);
  const topLeft = projectToScreen([west, north], camera, size);
  const bottomRight = projectToScreen([east, south], camera, size);
  return (
    topLeft.x >= left &&
    topLeft.y >= top &&
    bottomRight.x <= size.width - right &&
    bottomRight.y <= size.height - bottom
  );
}

/** Creates the state of one map on screen. */
export function createMapStore(initialCamera: Camera, size: Size): MapStore {
  return createStore<MapState>((set, get) => {
    function fitBounds(bounds: Bounds, maxZoom: number): Camera {
      return fitCamera(bounds, { size: get().size, padding: getSubjectPadding(get()), maxZoom });
    }

    function centerOn(position: Position, zoom = get().camera.zoom): Camera {
      return offsetCamera({ center: position, zoom }, get().padding);
    }

    return {
      size,
      padding: NO_PADDING,
      camera: initialCamera,
      settledCamera: initialCamera,
      requestedCamera: null,
      isRequestAnimated: true,
      isOverlayMovingCamera: false,
      isFollowing: false,
      isDoubleTapZoomEnabled: true,
      hiddenFeatureId: null,
      groups: {},
      handleCameraChange: ({ camera, isUserGesture, isSettled }) =>
        set((state) =>
          state.isOverlayMovingCamera
            ? state
            : {
                camera,
                settledCamera: isSettled ? camera : state.settledCamera,
                isFollowing: state.isFollowing && !isUserGesture,
              },
        ),
      moveCamera: (camera) =>
        set({ requestedCamera: camera, isRequestAnimated: true, isFollowing: false }),
      jumpCamera: (camera) =>
        set({ camera, requestedCamera: camera, isRequestAnimated: false, isFollowing: false }),
      showPosition: (position, zoom) => get().moveCamera(centerOn(position, zoom)),
      showBounds: (bounds) => get().moveCamera(fitBounds(bounds, MAX_FIT_ZOOM)),
      revealBounds(bounds) {
        if (!isUncovered(bounds, get())) get().moveCamera(fitBounds(bounds, get().camera.zoom));
      },
      centerPosition: (position, zoom) =>
        set({ requestedCamera: centerOn(position, zoom), isRequestAnimated: true }),
    };
  });
}
