import { resolveTargetLayer } from '@offline-mapper/core/collection/target-layer.ts';
import type { Position } from '@offline-mapper/core/geo/types.ts';
import { useFeatureEditor } from '../../../hooks/use-feature-editor.ts';
import { useLocationAccess } from '../../../location/use-location-access.tsx';
import { useMapModeActions, useStorage, useToasts } from '../../../state/app-context.ts';
import { useOpenProject } from '../project-context.ts';

/** What can be done at a position that was long-pressed or typed. */
export interface PositionActions {
  navigateTo: (position: Position) => void;
  addPointAt: (position: Position) => void;
}

export function usePositionActions(): PositionActions {
  const storage = useStorage();
  const { projectId } = useOpenProject();
  const { setMode, resetMode } = useMapModeActions();
  const { showError } = useToasts();
  const { addFeature } = useFeatureEditor();
  const ensureAccess = useLocationAccess();

  async function startNavigation(position: Position): Promise<void> {
    if (!(await ensureAccess())) return;
    setMode({
      name: 'navigate',
      destination: { kind: 'position', position, name: 'the marked position' },
    });
  }

  async function startPoint(position: Position): Promise<void> {
    const layer = await resolveTargetLayer(storage, projectId, 'point');
    // The editor returns to the mode that it started from, which must not be this position's.
    resetMode();
    await addFeature(layer, position);
  }

  return {
    navigateTo: (position) => void startNavigation(position).catch(showError),
    addPointAt: (position) => void startPoint(position).catch(showError),
  };
}
