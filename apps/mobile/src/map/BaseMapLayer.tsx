import { findMapPath } from '@offline-mapper/core/map-catalog/map-view.ts';
import { lockMap } from '@offline-mapper/core/map-catalog/unlock-map.ts';
import type { BaseMap } from '@offline-mapper/core/model/base-map.ts';
import { useEffect, useEffectEvent, useMemo, useState } from 'react';
import { useServices } from '../services/context.ts';
import { useStorage, useToasts } from '../state/app-context.ts';
import { useMapLayerGroup } from './map-context.ts';
import { buildBaseMapGroup, buildBaseMapLocatorGroup } from './style/base-map.ts';

/** Undefined until the first check. The system can evict a decrypted file while the app is away. */
function useMapPath(map: BaseMap): string | null | undefined {
  const storage = useStorage();
  const { device } = useServices();
  const { showError } = useToasts();
  const [path, setPath] = useState<string | null>();
  useEffect(() => {
    const checkPath = (): void => void findMapPath(storage, map).then(setPath, showError);
    checkPath();
    return device.watchForeground((isForeground) => {
      if (isForeground) checkPath();
    });
  }, [storage, device, map, showError]);
  return path;
}

/** Draws a map that is not locked. Unmount it while the map is locked. */
export function BaseMapLayer({ map }: { map: BaseMap }): null {
  const storage = useStorage();
  const { showToast, showError } = useToasts();
  const path = useMapPath(map);
  useMapLayerGroup(
    'baseMap',
    useMemo(() => (path && map.hasTiles ? buildBaseMapGroup(map, path) : null), [map, path]),
  );
  useMapLayerGroup(
    'baseMap',
    useMemo(() => buildBaseMapLocatorGroup(map), [map]),
  );

  const handleMissingFile = useEffectEvent(() => {
    if (map.isProtected) {
      lockMap(storage, map.id).catch(showError);
      showToast({
        tone: 'neutral',
        title: 'The map was locked again',
        detail: 'Your device cleared its unlocked copy to make room.',
      });
    } else {
      showToast({
        tone: 'warning',
        title: 'The base map’s file is missing',
        detail: 'Your features are safe. Import the map again to see it.',
      });
    }
  });
  useEffect(() => {
    if (path === null) handleMissingFile();
  }, [path]);

  return null;
}
