import { projectToScreen } from '@offline-mapper/core/geo/mercator.ts';
import type { Camera } from '@offline-mapper/core/geo/types.ts';
import { getEntity } from '@offline-mapper/core/storage/entity-store.ts';
import { saveLastCamera } from '@offline-mapper/core/storage/projects.ts';
import { useEffect } from 'react';
import { useMapStore } from '../../map/map-context.ts';
import { useStorage } from '../../state/app-context.ts';
import { useOpenProject } from './project-context.ts';

/** Smaller moves are not stored, so that follow mode does not write with every fix. */
const MIN_MOVE_PX = 24;

function hasMoved(previous: Camera, next: Camera): boolean {
  const { x, y } = projectToScreen(next.center, previous, { width: 0, height: 0 });
  return Math.abs(next.zoom - previous.zoom) > 0.05 || Math.hypot(x, y) >= MIN_MOVE_PX;
}

/** Stores the view as it changes. With neither a stored view nor a map, it starts at the user. */
export function CameraPersistence(): null {
  const storage = useStorage();
  const mapStore = useMapStore();
  const { projectId } = useOpenProject();

  useEffect(() => {
    const project = getEntity(storage.store, 'projects', projectId);
    if (project?.lastCamera === null && project.mapId === null) {
      mapStore.setState({ isFollowing: true });
    }

    let savedCamera = mapStore.getState().settledCamera;
    return mapStore.subscribe(({ settledCamera }) => {
      if (!hasMoved(savedCamera, settledCamera)) return;
      savedCamera = settledCamera;
      // The view is a convenience: failing to store it must not interrupt the user.
      saveLastCamera(storage, projectId, settledCamera).catch(() => undefined);
    });
  }, [storage, mapStore, projectId]);

  return null;
}
