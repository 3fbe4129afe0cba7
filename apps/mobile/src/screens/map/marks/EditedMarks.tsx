import type { Mark } from '@offline-mapper/core/model/mark.ts';
import { useMemo, type ReactNode } from 'react';
import { useMapLayerGroup, useMapState } from '../../../map/map-context.ts';
import { buildMarkGroup } from '../../../map/style/marks.ts';
import { useMarkEditor } from './mark-editor-store.ts';
import { TextMarks } from './TextMarks.tsx';

/** Draws what is selected, under the finger or unsaved. A drag resends only this small source. */
export function EditedMarks({ selectedMark: storedMark }: { selectedMark?: Mark }): ReactNode {
  const selectedMark = useMarkEditor((state) => state.draggedMark) ?? storedMark;
  const drawnMark = useMarkEditor((state) => state.drawnMark);
  const unsavedMarks = useMarkEditor((state) => state.unsavedMarks);
  const zoom = useMapState((state) => state.settledCamera.zoom);
  useMapLayerGroup(
    'tool',
    useMemo(() => {
      const marks = [...unsavedMarks, drawnMark, selectedMark].flatMap((mark) => mark ?? []);
      return buildMarkGroup('edited-marks', marks, { zoom, selectedMark });
    }, [unsavedMarks, drawnMark, selectedMark, zoom]),
  );
  return selectedMark?.kind === 'text' && <TextMarks marks={[selectedMark]} isSelected />;
}
