import { isWalkAccuracyUsable } from '@offline-mapper/core/collection/walk-filter.ts';
import { MIN_VERTEX_COUNT } from '@offline-mapper/core/geo/geometry.ts';
import { getActivePosition, getPath, type Sketch } from '@offline-mapper/core/geo/sketch.ts';
import Footprints from 'lucide-react-native/icons/footprints';
import MapPin from 'lucide-react-native/icons/map-pin';
import Pointer from 'lucide-react-native/icons/pointer';
import Radar from 'lucide-react-native/icons/radar';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { useFormatter } from '../../../hooks/use-formatter.ts';
import {
  createCountFigure,
  createLengthFigure,
  getShapeNote,
  listPolygonFigures,
} from '../../../map/drawing/drawing-text.ts';
import { DrawingPanel, type Figure, type PanelNote } from '../../../map/drawing/DrawingPanel.tsx';
import type { Drawing } from '../../../map/drawing/use-drawing.ts';
import { useDraft, useLocation } from '../../../state/app-context.ts';
import type { LocationState } from '../../../state/location-store.ts';
import { describeError } from '../../../text/errors.ts';
import type { Formatter } from '../../../text/quantities.ts';
import { Button } from '../../../ui/Button.tsx';
import { ColorDot } from '../../../ui/LayerTile.tsx';
import { RADIUS, SIZE } from '../../../ui/tokens.ts';
import type { EditedFeature } from './use-draft-sketch.ts';
import type { GpsCapture } from './use-gps-capture.ts';

const START_HINTS = {
  point: 'Tap the map to place the point.',
  line: 'Tap to add points, or walk the line.',
  polygon: 'Tap to add corners, or walk the edge.',
  hole: 'Tap inside the polygon to draw the hole.',
};

const CAPTURE_NOTES = {
  noSignal: { tone: 'warning', text: 'Waiting for a GPS signal…' },
  weakSignal: { tone: 'warning', text: 'GPS is too weak to add points here.' },
  walking: {
    tone: 'neutral',
    icon: Footprints,
    text: 'Walk on, and keep the app open.',
  },
  averaging: { tone: 'neutral', icon: Radar, text: 'Stand still until the spread settles.' },
} satisfies Record<string, PanelNote>;

function getCaptureNote({ hasSignal, fix }: LocationState, isPoint: boolean): PanelNote {
  if (!hasSignal || fix === null) return CAPTURE_NOTES.noSignal;
  if (isPoint) return CAPTURE_NOTES.averaging;
  return isWalkAccuracyUsable(fix.accuracyM) ? CAPTURE_NOTES.walking : CAPTURE_NOTES.weakSignal;
}

function getStartNote(sketch: Sketch): PanelNote | null {
  const { geometryType, currentPath } = sketch;
  if (getPath(sketch, currentPath).length >= MIN_VERTEX_COUNT[geometryType]) return null;
  const text = START_HINTS[currentPath.pathIndex > 0 ? 'hole' : geometryType];
  return { tone: 'neutral', icon: Pointer, text };
}

function getPositionNote(
  sketch: Sketch,
  accuracyM: number | null,
  formatter: Formatter,
): PanelNote | null {
  const position = sketch.geometryType === 'point' ? getActivePosition(sketch) : null;
  if (position === null) return null;
  const accuracy = accuracyM === null ? '' : ` · ${formatter.formatAccuracy(accuracyM)}`;
  return { tone: 'neutral', icon: MapPin, text: formatter.formatPosition(position) + accuracy };
}

function getSaveErrorNote(saveError: unknown): PanelNote | null {
  if (saveError === null) return null;
  const text = `${describeError(saveError).title} Keep the app open, or your latest changes will be lost.`;
  return { tone: 'danger', text };
}

function listFigures(drawing: Drawing, capture: GpsCapture, formatter: Formatter): Figure[] {
  switch (drawing.sketch.geometryType) {
    case 'polygon':
      return listPolygonFigures(drawing, formatter);
    case 'line':
      return [
        { ...createLengthFigure('Length', drawing, formatter), isMain: true },
        createCountFigure('Points', drawing.vertexCount),
      ];
    case 'point':
      if (!capture.isRunning) return [];
      return [
        { ...createCountFigure('Readings', capture.average?.fixCount ?? 0), isMain: true },
        { label: 'Spread', quantity: formatter.formatDistance(capture.average?.spreadM ?? 0) },
      ];
  }
}

interface GeometryPanelProps extends Pick<EditedFeature, 'layer'> {
  isNew: boolean;
  drawing: Drawing;
  capture: GpsCapture;
  isBusy: boolean;
  onSave: () => void;
  onCancel: () => void;
}

export function GeometryPanel({
  layer,
  isNew,
  drawing,
  capture,
  isBusy,
  onSave,
  onCancel,
}: GeometryPanelProps): ReactNode {
  const formatter = useFormatter();
  const { sketch, store } = drawing;
  const saveError = useDraft((state) => state.saveError);
  const accuracyM = useStore(store, ({ current, drag }) => (drag ? null : current.accuracyM));
  const captureNote = useLocation((state) =>
    capture.isRunning ? getCaptureNote(state, sketch.geometryType === 'point') : null,
  );
  const note =
    getSaveErrorNote(saveError) ??
    captureNote ??
    getShapeNote(drawing) ??
    getStartNote(sketch) ??
    getPositionNote(sketch, accuracyM, formatter);
  return (
    <DrawingPanel
      title={`${isNew ? 'New' : 'Edit'} ${sketch.geometryType} in ${layer.name}`}
      leading={<ColorDot color={layer.color} />}
      action={<Button label="Save" isBusy={isBusy} style={styles.saveButton} onPress={onSave} />}
      figures={listFigures(drawing, capture, formatter)}
      note={note}
      closeLabel="Cancel"
      onClose={onCancel}
    />
  );
}

const styles = StyleSheet.create({
  saveButton: { minHeight: SIZE.touchTarget, paddingVertical: 0, borderRadius: RADIUS.pill },
});
