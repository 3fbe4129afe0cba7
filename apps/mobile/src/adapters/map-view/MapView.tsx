import {
  Camera as NativeCamera,
  Layer,
  Map as NativeMap,
  type CameraRef,
  type LngLat,
  type StyleSpecification,
  type ViewStateChangeEvent,
} from '@maplibre/maplibre-react-native';
import { wrapLongitude } from '@offline-mapper/core/geo/angles.ts';
import type { Camera } from '@offline-mapper/core/geo/types.ts';
import { useEffect, useImperativeHandle, useRef, useState, type ReactElement } from 'react';
import {
  MAX_CAMERA_ZOOM,
  MIN_CAMERA_ZOOM,
  type MapLayerGroup,
  type MapViewProps,
} from '../../services/map-view.ts';
import { getGlyphsUrl, installGlyphs } from './glyphs.ts';
import { LayerGroup } from './LayerGroup.tsx';
import { useCameraReporter } from './use-camera-reporter.ts';

const BACKGROUND_LAYER_ID = 'background';

function createStyle(backgroundColor: string): StyleSpecification {
  return {
    version: 8,
    glyphs: getGlyphsUrl(),
    sources: {},
    layers: [
      {
        id: BACKGROUND_LAYER_ID,
        type: 'background',
        paint: { 'background-color': backgroundColor },
      },
    ],
  };
}

/** iOS ignores a center whose longitude is outside [-180, 180]. */
function toViewState({ center, zoom }: Camera): { center: LngLat; zoom: number } {
  return { center: [wrapLongitude(center[0]), center[1]], zoom };
}

function renderGroups(groups: readonly MapLayerGroup[]): ReactElement[] {
  let topLayerId = BACKGROUND_LAYER_ID;
  return groups.map((group) => {
    const lowerLayerId = topLayerId;
    topLayerId = group.layers.at(-1)?.id ?? topLayerId;
    return <LayerGroup key={group.id} group={group} lowerLayerId={lowerLayerId} />;
  });
}

/** Returns true once the installation has ended. After a failure the map only lacks its labels. */
function useGlyphInstallation(): boolean {
  const [hasEnded, setHasEnded] = useState(false);
  useEffect(() => {
    installGlyphs()
      .catch((error: unknown) => console.warn('installGlyphs failed', error))
      .finally(() => setHasEnded(true));
  }, []);
  return hasEnded;
}

export function MapView({
  ref,
  initialCamera,
  backgroundColor,
  groups,
  isDoubleTapZoomEnabled,
  onCameraChange,
  onPress,
  onLongPress,
}: MapViewProps): ReactElement | null {
  const hasGlyphInstallationEnded = useGlyphInstallation();
  // A new style would add the sources again in no defined order, so the style never changes and a
  // `Layer` with the background's id updates its colour.
  const [mapStyle] = useState(() => createStyle(backgroundColor));
  const [initialViewState] = useState(() => toViewState(initialCamera));
  const [isStyleLoaded, setIsStyleLoaded] = useState(false);
  const reportCamera = useCameraReporter(onCameraChange);
  const cameraRef = useRef<CameraRef>(null);
  // The native camera drops or rejects a move until the style has loaded.
  const deferredCameraRef = useRef<Camera | null>(null);

  useImperativeHandle(ref, () => ({
    moveCamera(camera, durationMs) {
      if (!isStyleLoaded) deferredCameraRef.current = camera;
      else if (durationMs === 0) cameraRef.current?.jumpTo(toViewState(camera));
      else cameraRef.current?.easeTo({ ...toViewState(camera), duration: durationMs });
    },
  }));

  useEffect(() => {
    if (!isStyleLoaded || deferredCameraRef.current === null) return;
    cameraRef.current?.jumpTo(toViewState(deferredCameraRef.current));
    deferredCameraRef.current = null;
  }, [isStyleLoaded]);

  function handleViewState(viewState: ViewStateChangeEvent, isSettled: boolean): void {
    // Until then the reports can describe the default view of the whole world.
    if (isStyleLoaded) reportCamera(viewState, isSettled);
  }

  if (!hasGlyphInstallationEnded) return null;

  return (
    <NativeMap
      mapStyle={mapStyle}
      doubleTapZoom={isDoubleTapZoomEnabled}
      doubleTapHoldZoom={isDoubleTapZoomEnabled}
      touchRotate={false}
      touchPitch={false}
      attribution={false}
      logo={false}
      compass={false}
      scaleBar={false}
      onDidFinishLoadingStyle={() => setIsStyleLoaded(true)}
      onRegionIsChanging={(event) => handleViewState(event.nativeEvent, false)}
      onRegionDidChange={(event) => handleViewState(event.nativeEvent, true)}
      onPress={(event) => onPress(event.nativeEvent.lngLat)}
      onLongPress={(event) => onLongPress(event.nativeEvent.lngLat)}
    >
      <NativeCamera
        ref={cameraRef}
        initialViewState={initialViewState}
        minZoom={MIN_CAMERA_ZOOM}
        maxZoom={MAX_CAMERA_ZOOM}
      />
      {/* A layer mounted earlier could wait forever for a lower layer that is removed meanwhile. */}
      {isStyleLoaded && (
        <>
          <Layer
            id={BACKGROUND_LAYER_ID}
            type="background"
            paint={{ 'background-color': backgroundColor }}
          />
          {renderGroups(groups)}
        </>
      )}
    </NativeMap>
  );
}
