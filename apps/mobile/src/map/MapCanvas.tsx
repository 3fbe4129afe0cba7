import type { Camera, Position } from '@offline-mapper/core/geo/types.ts';
import { useEffect, useMemo, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useServices } from '../services/context.ts';
import type { MapViewHandle } from '../services/map-view.ts';
import { useColors } from '../ui/theme.ts';
import {
  MapContext,
  useMapContext,
  useMapState,
  type MapContextValue,
  type MapPressKind,
} from './map-context.ts';
import { createMapStore, MAP_LEVELS } from './map-store.ts';

const CAMERA_DURATION_MS = 450;

/** Renders what the store describes, and reports the camera and presses back. */
function ConnectedMapView({ initialCamera }: { initialCamera: Camera }): ReactNode {
  const { MapView } = useServices();
  const { store, pressHandlers } = useMapContext();
  const handleRef = useRef<MapViewHandle>(null);
  const isRequestAnimated = useMapState((state) => state.isRequestAnimated);
  const durationMs = useReducedMotion() || !isRequestAnimated ? 0 : CAMERA_DURATION_MS;
  const requestedCamera = useMapState((state) => state.requestedCamera);
  const groupEntries = useMapState((state) => state.groups);
  const groups = useMemo(
    () =>
      MAP_LEVELS.flatMap((level) =>
        Object.values(groupEntries).flatMap((entry) => (entry.level === level ? entry.group : [])),
      ),
    [groupEntries],
  );

  useEffect(() => {
    if (requestedCamera) handleRef.current?.moveCamera(requestedCamera, durationMs);
  }, [requestedCamera, durationMs]);

  function dispatchPress(kind: MapPressKind, position: Position): void {
    for (const handler of [...pressHandlers[kind]].reverse()) {
      if (handler(position)) return;
    }
  }

  return (
    <MapView
      ref={handleRef}
      initialCamera={initialCamera}
      backgroundColor={useColors().sea}
      groups={groups}
      isDoubleTapZoomEnabled={useMapState((state) => state.isDoubleTapZoomEnabled)}
      onCameraChange={store.getState().handleCameraChange}
      onPress={(position) => dispatchPress('tap', position)}
      onLongPress={(position) => dispatchPress('longPress', position)}
    />
  );
}

interface MapCanvasProps {
  /** Read once, at mount. */
  initialCamera: Camera;
  /** Layers and controls, which reach the map through the hooks of `map-context.ts`. */
  children: ReactNode;
}

/** A map that fills its parent. */
export function MapCanvas({ initialCamera, children }: MapCanvasProps): ReactNode {
  const windowSize = useWindowDimensions();
  const [context] = useState<MapContextValue>(() => ({
    store: createMapStore(initialCamera, windowSize),
    pressHandlers: { tap: new Set(), longPress: new Set() },
  }));
  return (
    <MapContext value={context}>
      <View
        style={styles.canvas}
        onLayout={({ nativeEvent: { layout } }) => {
          // A covered screen can report an empty layout.
          if (layout.width > 0)
            context.store.setState({ size: { width: layout.width, height: layout.height } });
        }}
      >
        <ConnectedMapView initialCamera={context.store.getInitialState().camera} />
        {children}
      </View>
    </MapContext>
  );
}

const styles = StyleSheet.create({ canvas: { flex: 1, overflow: 'hidden' } });
