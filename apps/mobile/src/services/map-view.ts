import type { LayerSpecification } from '@maplibre/maplibre-gl-style-spec';
import type { Camera, Position } from '@offline-mapper/core/geo/types.ts';
import type { Ref } from 'react';

/** The one font stack whose glyph ranges are bundled with the app. */
export const MAP_FONT_STACK = 'Inter-SemiBold';

export const MIN_CAMERA_ZOOM = 0;
export const MAX_CAMERA_ZOOM = 22;

export type MapSource =
  | {
      type: 'geojson';
      /** Serialized GeoJSON, which the native binding passes on without copying it again. */
      data: string;
    }
  | {
      type: 'mbtiles';
      /** Absolute path of a validated file that exists. */
      path: string;
      minZoom: number;
      maxZoom: number;
      tileSize: number;
    };

/**
 * A source with the layers that draw it, bottom first. Each layer's `source` is the group's `id`.
 * An `mbtiles` source never changes under the same `id`.
 */
export interface MapLayerGroup {
  id: string;
  source: MapSource;
  layers: Exclude<LayerSpecification, { type: 'background' }>[];
}

export interface CameraChange {
  camera: Camera;
  /** True when a gesture moves the camera, false when `moveCamera` does. */
  isUserGesture: boolean;
  /** True for the last report of a movement. */
  isSettled: boolean;
}

export interface MapViewHandle {
  /** A `durationMs` of 0 jumps. */
  moveCamera(camera: Camera, durationMs: number): void;
}

/** A north-up, unpitched map that fills its parent and draws no controls of its own. */
export interface MapViewProps {
  ref?: Ref<MapViewHandle>;
  initialCamera: Camera;
  backgroundColor: string;
  /** Bottom first. Groups can be added and removed; one that keeps its identity is not resent. */
  groups: readonly MapLayerGroup[];
  /** False makes a second tap in quick succession a press rather than a zoom. */
  isDoubleTapZoomEnabled: boolean;
  onCameraChange: (change: CameraChange) => void;
  onPress: (position: Position) => void;
  onLongPress: (position: Position) => void;
}
