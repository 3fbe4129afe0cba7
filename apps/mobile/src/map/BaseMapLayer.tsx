import { findMapPath } from '@offline-mapper/core/map-catalog/map-view.ts';
import type { BaseMap } from '@offline-mapper/core/model/base-map.ts';
import { useCallback, useEffect, useMemo } from 'react';
import { useAsyncValue } from '../hooks/use-async-value.ts';
import { useStorage, useToasts } from '../state/app-context.ts';
import { useMapLayerGroup } from './map-context.ts';
import { buildBaseMapGroup, buildBaseMapLocatorGroup } from './style/base-map.ts';

export function BaseMapLayer({ map }: { map: BaseMap }): null {
  const storage = useStorage();
  const { showToast } = useToasts();
  const { value: path } = useAsyncValue(
    useCallback(() => findMapPath(storage, map), [storage, map]),
  );
  useMapLayerGroup(
    'baseMap',
    useMemo(() => (path ? buildBaseMapGroup(map, path) : null), [map, path]),
  );
  useMapLayerGroup(
    'baseMap',
    useMemo(() => buildBaseMapLocatorGroup(map), [map]),
  );

  useEffect(() => {
    if (path !== null) return;
    showToast({
      tone: 'warning',
      title: 'The base map’s file is missing',
      detail: 'Your features are safe. Import the map again to see it.',
    });
  }, [path, showToast]);

  return null;
}
