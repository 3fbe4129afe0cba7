import { MIN_VERTEX_COUNT } from '@offline-mapper/core/geo/geometry.ts';
import { calculateActiveEdgeLengthM } from '@offline-mapper/core/geo/sketch-handles.ts';
import {
  countVertices,
  createSketch,
  type Sketch,
  type VertexRef,
} from '@offline-mapper/core/geo/sketch.ts';
import Eraser from 'lucide-react-native/icons/eraser';
import Pentagon from 'lucide-react-native/icons/pentagon';
import Pointer from 'lucide-react-native/icons/pointer';
import Redo2 from 'lucide-react-native/icons/redo-2';
import Ruler from 'lucide-react-native/icons/ruler';
import Spline from 'lucide-react-native/icons/spline';
import { useCallback, useState, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { useFormatter } from '../../../hooks/use-formatter.ts';
import { AccuracyChip } from '../../../map/controls/AccuracyChip.tsx';
import { Toolbar, ToolbarItem } from '../../../map/controls/Toolbar.tsx';
import {
  createCountFigure,
  createLengthFigure,
  getShapeNote,
  listPolygonFigures,
} from '../../../map/drawing/drawing-text.ts';
import { DrawingPanel, type Figure, type PanelNote } from '../../../map/drawing/DrawingPanel.tsx';
import { createSketchStore } from '../../../map/drawing/sketch-store.ts';
import { SketchCanvas } from '../../../map/drawing/SketchCanvas.tsx';
import { RemoveItem, UndoItem } from '../../../map/drawing/SketchItems.tsx';
import { SnapChip } from '../../../map/drawing/SnapChip.tsx';
import { useDrawing, type Drawing } from '../../../map/drawing/use-drawing.ts';
import { useMapModeActions, useToasts } from '../../../state/app-context.ts';
import type { Formatter } from '../../../text/quantities.ts';
import { Icon } from '../../../ui/Icon.tsx';
import { ModeLayout } from '../ModeLayout.tsx';
import { useOpenProject } from '../project-context.ts';

const EMPTY_SKETCH = createSketch('line');

const START_NOTE: PanelNote = {
  tone: 'neutral',
  icon: Pointer,
  text: 'Tap to add points. Drag to move them.',
};

function canCloseShape(sketch: Sketch): boolean {
  return sketch.geometryType === 'line' && countVertices(sketch) >= MIN_VERTEX_COUNT.polygon;
}

function toggleClosure(sketch: Sketch): Sketch {
  const geometryType = sketch.geometryType === 'line' ? 'polygon' : 'line';
  return { ...sketch, geometryType, selectedIndex: null };
}

function listLineFigures(drawing: Drawing, formatter: Formatter): Figure[] {
  const { sketch, vertexCount } = drawing;
  return [
    { ...createLengthFigure('Distance', drawing, formatter), isMain: true },
    { label: 'Segment', quantity: formatter.formatDistance(calculateActiveEdgeLengthM(sketch)) },
    createCountFigure('Points', vertexCount),
  ];
}

/** Measures a path, or the shape that closing it makes. Nothing is stored. */
export function MeasureMode(): ReactNode {
  const formatter = useFormatter();
  const { projectId } = useOpenProject();
  const { resetMode } = useMapModeActions();
  const { showToast } = useToasts();
  const [store] = useState(() =>
    createSketchStore({ sketch: EMPTY_SKETCH, accuracyM: null, isEdited: false }),
  );
  const drawing = useDrawing(store);
  const canRedo = useStore(store, (state) => state.redoStack.length > 0);
  const { editSketch, redo } = store.getState();
  const isClosed = drawing.sketch.geometryType === 'polygon';

  const handleVertexTap = useCallback(
    (ref: VertexRef) => {
      const state = store.getState();
      const isClosing = ref.vertexIndex === 0 && canCloseShape(state.current.sketch);
      if (isClosing) state.editSketch(toggleClosure);
      else state.toggleSelection(ref);
    },
    [store],
  );

  function toggleShape(): void {
    if (isClosed || canCloseShape(drawing.sketch)) editSketch(toggleClosure);
    else showToast({ tone: 'neutral', title: 'Add at least 3 points to measure an area' });
  }

  return (
    <>
      <SketchCanvas drawing={drawing} projectId={projectId} onVertexTap={handleVertexTap} />
      <ModeLayout
        top={
          <DrawingPanel
            title="Measure"
            leading={<Icon icon={Ruler} size={20} />}
            figures={(isClosed ? listPolygonFigures : listLineFigures)(drawing, formatter)}
            note={drawing.vertexCount < 2 ? START_NOTE : getShapeNote(drawing)}
            closeLabel="Close"
            onClose={resetMode}
          />
        }
        chips={
          <>
            <AccuracyChip />
            <SnapChip />
          </>
        }
        toolbar={
          <Toolbar>
            <UndoItem store={store} />
            <ToolbarItem icon={Redo2} label="Redo" isDisabled={!canRedo} onPress={redo} />
            <RemoveItem store={store} />
            <ToolbarItem
              icon={Eraser}
              label="Clear"
              isDisabled={drawing.vertexCount === 0}
              onPress={() => editSketch(() => EMPTY_SKETCH)}
            />
            <ToolbarItem
              icon={isClosed ? Spline : Pentagon}
              label={isClosed ? 'Open shape' : 'Close shape'}
              variant="primary"
              onPress={toggleShape}
            />
          </Toolbar>
        }
      />
    </>
  );
}
