import { fitCameraToMap } from '@offline-mapper/core/map-catalog/map-view.ts';
import type { BaseMap } from '@offline-mapper/core/model/base-map.ts';
import { getEntity } from '@offline-mapper/core/storage/entity-store.ts';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useStore } from 'zustand';
import { useMapStore } from '../map/map-context.ts';
import { useAppContext } from '../state/app-context.ts';
import { UnlockSheet } from './UnlockSheet.tsx';

/** Up to this zoom the view is the world overview, where a project with a locked map starts. */
const MAX_OVERVIEW_ZOOM = 2;

/**
 * Takes the place of `BaseMapLayer` while the map is locked. It asks for the password once, as soon
 * as its screen is in front and uncovered, and moves a view of the world to the unlocked map.
 */
export function LockedBaseMap({ map }: { map: BaseMap }): null {
  const { storage, sheetStore } = useAppContext();
  const mapStore = useMapStore();
  const isFocused = useIsFocused();
  const hasSheet = useStore(sheetStore, (state) => state.sheet !== null);
  const hasAskedRef = useRef(false);

  useEffect(() => {
    const { sheet, showSheet } = sheetStore.getState();
    if (hasAskedRef.current || !isFocused || sheet !== null) return;
    hasAskedRef.current = true;
    showSheet(<UnlockSheet map={map} />);
  }, [sheetStore, isFocused, hasSheet, map]);

  useEffect(() => {
    const listenerId = storage.store.addRowListener('maps', map.id, () => {
      const currentMap = getEntity(storage.store, 'maps', map.id);
      const { camera, size, jumpCamera } = mapStore.getState();
      if (currentMap?.isLocked === false && camera.zoom <= MAX_OVERVIEW_ZOOM) {
        jumpCamera(fitCameraToMap(currentMap, { size }));
      }
    });
    return () => void storage.store.delListener(listenerId);
  }, [storage, mapStore, map.id]);

  return null;
}
