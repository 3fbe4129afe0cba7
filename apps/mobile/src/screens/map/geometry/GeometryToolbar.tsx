import { calculateBounds } from '@offline-mapper/core/geo/bounds.ts';
import { addVertex } from '@offline-mapper/core/geo/sketch-edits.ts';
import { getActivePosition } from '@offline-mapper/core/geo/sketch.ts';
import type { Position } from '@offline-mapper/core/geo/types.ts';
import { getFixPosition, isAccuracyPoor } from '@offline-mapper/core/model/fix.ts';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import CircleStop from 'lucide-react-native/icons/circle-stop';
import Footprints from 'lucide-react-native/icons/footprints';
import Keyboard from 'lucide-react-native/icons/keyboard';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Radar from 'lucide-react-native/icons/radar';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { useFormatter } from '../../../hooks/use-formatter.ts';
import { useFreshFix } from '../../../location/use-fresh-fix.ts';
import { Toolbar, ToolbarItem } from '../../../map/controls/Toolbar.tsx';
import type { SketchStore } from '../../../map/drawing/sketch-store.ts';
import { RemoveItem, UndoItem } from '../../../map/drawing/SketchItems.tsx';
import { useMapStore } from '../../../map/map-context.ts';
import { useServices } from '../../../services/context.ts';
import { useSheets, useToasts } from '../../../state/app-context.ts';
import { CoordinatesSheet } from './CoordinatesSheet.tsx';
import type { GpsCapture } from './use-gps-capture.ts';

interface GeometryToolbarProps {
  store: SketchStore;
  capture: GpsCapture;
  onNext: () => void;
}

export function GeometryToolbar({ store, capture, onNext }: GeometryToolbarProps): ReactNode {
  const { device } = useServices();
  const formatter = useFormatter();
  const mapStore = useMapStore();
  const { showSheet } = useSheets();
  const { showToast, showError } = useToasts();
  const { requestFix, isWaiting } = useFreshFix();
  const isPoint = useStore(store, (state) => state.current.sketch.geometryType === 'point');
  const { isRunning } = capture;

  function revealPosition(position: Position): void {
    mapStore.getState().revealBounds(calculateBounds([position]));
  }

  async function addVertexAtFix(): Promise<void> {
    const fix = await requestFix();
    if (fix === null) return;
    const { accuracyM } = fix;
    store.getState().addMeasuredVertex(getFixPosition(fix), accuracyM);
    revealPosition(getFixPosition(fix));
    device.playHaptic(isAccuracyPoor(accuracyM) ? 'warning' : 'success');
    if (accuracyM !== null && isAccuracyPoor(accuracyM)) {
      const detail = formatter.formatAccuracy(accuracyM);
      showToast({ tone: 'warning', title: 'Placed with poor accuracy', detail });
    }
  }

  function askForCoordinates(): void {
    const { current, editSketch } = store.getState();
    showSheet(
      <CoordinatesSheet
        initialPosition={current.sketch.isMultipart ? null : getActivePosition(current.sketch)}
        onSubmit={(position) => {
          editSketch((sketch) => addVertex(sketch, position));
          revealPosition(position);
        }}
      />,
    );
  }

  return (
    <Toolbar>
      <UndoItem store={store} isDisabled={isRunning} />
      {isPoint ? (
        <ToolbarItem
          icon={Keyboard}
          label="Type"
          isDisabled={isRunning}
          onPress={askForCoordinates}
        />
      ) : (
        <RemoveItem store={store} isDisabled={isRunning} />
      )}
      <ToolbarItem
        icon={LocateFixed}
        label="At GPS"
        isBusy={isWaiting}
        // While walking it pins a corner exactly.
        isDisabled={isRunning && isPoint}
        onPress={() => void addVertexAtFix().catch(showError)}
      />
      {isRunning ? (
        <ToolbarItem icon={CircleStop} label="Stop" variant="active" onPress={capture.stop} />
      ) : (
        <ToolbarItem
          icon={isPoint ? Radar : Footprints}
          label={isPoint ? 'Average' : 'Walk'}
          isDisabled={isWaiting}
          onPress={capture.start}
        />
      )}
      <ToolbarItem icon={ArrowRight} label="Next" variant="primary" onPress={onNext} />
    </Toolbar>
  );
}
