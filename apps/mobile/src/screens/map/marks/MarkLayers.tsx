import { calculateMarkBounds } from '@offline-mapper/core/collection/mark-geometry.ts';
import { intersectsBounds } from '@offline-mapper/core/geo/bounds.ts';
import { useMemo, type ReactNode } from 'react';
import { useMapLayerGroup, useMapState } from '../../../map/map-context.ts';
import { buildMarkGroup } from '../../../map/style/marks.ts';
import { useViewportArea } from '../../../map/viewport-area.ts';
import { useOpenProject } from '../project-context.ts';
import { useMarkEditor } from './mark-editor-store.ts';
import { TextMarks } from './TextMarks.tsx';
import { useMarks, useMarksVisibility } from './use-marks.ts';

/** Draws the stored marks around the view, except those that the editor draws or is erasing. */
export function MarkLayers(): ReactNode {
  const { projectId } = useOpenProject();
  const marks = useMarks(projectId);
  const isVisible = useMarksVisibility(projectId);
  const selectedId = useMarkEditor((state) => state.selectedId);
  const erasedIds = useMarkEditor((state) => state.erasedIds);
  const { bounds } = useViewportArea();
  const zoom = useMapState((state) => state.settledCamera.zoom);

  const drawnMarks = useMemo(
    () =>
      marks.filter(
        (mark) =>
          isVisible &&
          mark.id !== selectedId &&
          !erasedIds.includes(mark.id) &&
          intersectsBounds(bounds, calculateMarkBounds(mark)),
      ),
    [marks, isVisible, selectedId, erasedIds, bounds],
  );
  useMapLayerGroup(
    'marks',
    useMemo(() => buildMarkGroup('marks', drawnMarks, { zoom }), [drawnMarks, zoom]),
  );

  return drawnMarks.some(({ kind }) => kind === 'text') && <TextMarks marks={drawnMarks} />;
}
