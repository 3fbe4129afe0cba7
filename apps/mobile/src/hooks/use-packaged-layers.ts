import type { Layer } from '@offline-mapper/core/model/layer.ts';
import {
  filterPackagedLayers,
  type PackagedLayer,
} from '@offline-mapper/core/model/packaged-layer.ts';
import { openPackagedLayers } from '@offline-mapper/core/packaged-layers/open-packaged-layers.ts';
import { useEffect, useMemo } from 'react';
import { useStorage, useToasts } from '../state/app-context.ts';
import { useEntities, useEntity, useLayers } from './use-entities.ts';

function useMapId(projectId: string): string | null {
  return useEntity('projects', projectId)?.mapId ?? null;
}

/** Keeps the vector layers of the project's base map open while the caller is mounted. */
export function useOpenPackagedLayers(projectId: string): void {
  const storage = useStorage();
  const { showError } = useToasts();
  const mapId = useMapId(projectId);
  const map = useEntity('maps', mapId);
  // Locking, unlocking and protecting each change the file that is read.
  const path = map?.isLocked ? undefined : (map?.unlockedFile?.path ?? map?.filePath);
  useEffect(() => {
    if (mapId === null || path === undefined) return undefined;
    const { loaded, release } = openPackagedLayers(storage, mapId);
    loaded.catch(showError);
    return () => void release().catch(showError);
  }, [storage, mapId, path, showError]);
}

/** Returns the open vector layers of the project's base map, from the top down. */
export function usePackagedLayers(projectId: string): PackagedLayer[] {
  const layers = useEntities('layers');
  const mapId = useMapId(projectId);
  return useMemo(() => filterPackagedLayers(layers, mapId), [layers, mapId]);
}

/** Returns the project's layers, followed by those of its base map. */
export function useMapLayers(projectId: string): Layer[] {
  const layers = useLayers(projectId);
  const packagedLayers = usePackagedLayers(projectId);
  return useMemo(() => [...layers, ...packagedLayers], [layers, packagedLayers]);
}
