import { findActiveLayer, type Layer } from '@offline-mapper/core/model/layer.ts';
import { useEntity, useLayers } from './use-entities.ts';

/** Undefined for a project without layers. */
export function useActiveLayer(projectId: string): Layer | undefined {
  const project = useEntity('projects', projectId);
  return findActiveLayer(useLayers(projectId), project?.activeLayerId ?? null);
}
