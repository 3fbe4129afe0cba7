import type { ExportSelection } from '@offline-mapper/core/import-export/export-project.ts';
import type { Layer } from '@offline-mapper/core/model/layer.ts';
import type { Track } from '@offline-mapper/core/model/track.ts';
import { listLayers } from '@offline-mapper/core/storage/layers.ts';
import { listTracks } from '@offline-mapper/core/storage/tracks.ts';
import { useMemo, useState } from 'react';
import type { RouteParams } from '../../navigation/routes.ts';
import { useStorage } from '../../state/app-context.ts';

export type ExportScope = 'project' | 'layers' | 'tracks';

export interface ExportSelectionState {
  scope: ExportScope;
  setScope: (scope: ExportScope) => void;
  layers: Layer[];
  tracks: Track[];
  /** The layers and tracks that the user has unchecked. */
  excludedIds: ReadonlySet<string>;
  setIncluded: (id: string, isIncluded: boolean) => void;
  selection: ExportSelection;
}

export function useExportSelection({
  projectId,
  trackId,
  features,
}: RouteParams['Export']): ExportSelectionState {
  const storage = useStorage();
  // Read once: a recording changes its track every few seconds, and each change would plan again.
  const [layers] = useState(() => listLayers(storage, projectId));
  const [tracks] = useState(() => listTracks(storage, projectId));
  const [scope, setScope] = useState<ExportScope>(trackId === undefined ? 'project' : 'tracks');
  const [excludedIds, setExcludedIds] = useState<ReadonlySet<string>>(
    () =>
      new Set(tracks.map(({ id }) => id).filter((id) => trackId !== undefined && id !== trackId)),
  );

  const selection = useMemo((): ExportSelection => {
    if (features) {
      return {
        projectId,
        layerIds: [features.layerId],
        trackIds: [],
        featureIds: features.featureIds,
      };
    }
    const selectIds = (items: readonly { id: string }[], itemScope: ExportScope): string[] =>
      items
        .map(({ id }) => id)
        .filter((id) => scope === 'project' || (scope === itemScope && !excludedIds.has(id)));
    return {
      projectId,
      layerIds: selectIds(layers, 'layers'),
      trackIds: selectIds(tracks, 'tracks'),
      hasMarks: scope === 'project',
    };
  }, [projectId, features, layers, tracks, scope, excludedIds]);

  function setIncluded(id: string, isIncluded: boolean): void {
    const nextIds = new Set(excludedIds);
    if (isIncluded) nextIds.delete(id);
    else nextIds.add(id);
    setExcludedIds(nextIds);
  }

  return { scope, setScope, layers, tracks, excludedIds, setIncluded, selection };
}
