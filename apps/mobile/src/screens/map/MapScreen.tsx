import type { Camera } from '@offline-mapper/core/geo/types.ts';
import { fitCameraToMap } from '@offline-mapper/core/map-catalog/map-view.ts';
import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useMemo, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useEntity } from '../../hooks/use-entities.ts';
import { BaseMapLayer } from '../../map/BaseMapLayer.tsx';
import { FeatureLayers } from '../../map/FeatureLayers.tsx';
import { LocationLayer } from '../../map/LocationLayer.tsx';
import { MapCanvas } from '../../map/MapCanvas.tsx';
import { WorldLayer } from '../../map/WorldLayer.tsx';
import type { ScreenProps } from '../../navigation/routes.ts';
import { LockedBaseMap } from '../../protection/LockedBaseMap.tsx';
import { useMapModeActions, useToasts } from '../../state/app-context.ts';
import { Fade } from '../../ui/Fade.tsx';
import { MAP_COLORS, SPACE } from '../../ui/tokens.ts';
import { CameraPersistence } from './CameraPersistence.tsx';
import { CurrentMode } from './CurrentMode.tsx';
import { DraftRecovery } from './geometry/DraftRecovery.tsx';
import { GridLayer } from './grid/GridLayer.tsx';
import { LandmarkLayer } from './landmarks/LandmarkLayer.tsx';
import { MarkLayers } from './marks/MarkLayers.tsx';
import { OpenProjectContext } from './project-context.ts';
import { TrackLayers } from './tracks/TrackLayers.tsx';
import { useMapSensors } from './use-map-sensors.ts';

const WORLD_CAMERA: Camera = { center: [10, 30], zoom: 1 };

export function MapScreen({ route }: ScreenProps<'Map'>): ReactNode {
  const { projectId } = route.params;
  const project = useEntity('projects', projectId);
  const map = useEntity('maps', project?.mapId ?? null);
  const openProject = useMemo(() => ({ projectId, map }), [projectId, map]);
  const size = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const { resetMode } = useMapModeActions();
  const { hideMapToast } = useToasts();
  useMapSensors();
  useEffect(() => resetMode, [resetMode]);
  useEffect(() => hideMapToast, [hideMapToast]);

  if (project === undefined) return null;
  const initialCamera =
    project.lastCamera ?? (map && !map.isLocked ? fitCameraToMap(map, { size }) : WORLD_CAMERA);
  return (
    <OpenProjectContext value={openProject}>
      {isFocused && <StatusBar style="light" />}
      {/* Another base map starts from its own extent. */}
      <MapCanvas key={`${projectId} ${project.mapId}`} initialCamera={initialCamera}>
        <WorldLayer />
        {map === undefined && <GridLayer />}
        {map && (map.isLocked ? <LockedBaseMap map={map} /> : <BaseMapLayer map={map} />)}
        <FeatureLayers projectId={projectId} />
        <TrackLayers />
        <LandmarkLayer />
        <MarkLayers />
        <LocationLayer />
        <CameraPersistence />
        <DraftRecovery />
        <Fade
          color={MAP_COLORS.ink}
          edge="top"
          // In landscape a phone may have no status bar.
          height={insets.top === 0 ? 0 : insets.top + SPACE.xxl}
          opacity={0.7}
          testID="status-bar-shade"
        />
        <CurrentMode />
      </MapCanvas>
    </OpenProjectContext>
  );
}
