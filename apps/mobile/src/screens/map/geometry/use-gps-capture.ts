import { shouldAddWalkedFix } from '@offline-mapper/core/collection/walk-filter.ts';
import { addFixToAverage, type FixAverage } from '@offline-mapper/core/geo/fix-average.ts';
import { addVertex } from '@offline-mapper/core/geo/sketch-edits.ts';
import { getActivePosition } from '@offline-mapper/core/geo/sketch.ts';
import { getFixPosition, isFixFresh, type Fix } from '@offline-mapper/core/model/fix.ts';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useLocationAccess } from '../../../location/use-location-access.tsx';
import type { SketchSnapshot, SketchStore } from '../../../map/drawing/sketch-store.ts';
import { useMapStore } from '../../../map/map-context.ts';
import { useServices } from '../../../services/context.ts';
import { useAppContext, useToasts } from '../../../state/app-context.ts';

/** Continuous drawing by GPS: a point averages the fixes, and a line or polygon follows them. */
export interface GpsCapture {
  isRunning: boolean;
  /** Null until averaging has its first fix. */
  average: FixAverage | null;
  start: () => void;
  stop: () => void;
}

export function useGpsCapture(store: SketchStore): GpsCapture {
  const { device, clock } = useServices();
  const { locationStore } = useAppContext();
  const mapStore = useMapStore();
  const ensureAccess = useLocationAccess();
  const { showError } = useToasts();
  /** The drawing as it was at the start. Null while no capture runs. */
  const [start, setStart] = useState<SketchSnapshot | null>(null);
  const [average, setAverage] = useState<FixAverage | null>(null);
  // Several fixes can arrive between two renders.
  const averageRef = useRef<FixAverage | null>(null);

  const handleFix = useEffectEvent((fix: Fix, { sketch: startSketch }: SketchSnapshot) => {
    const { current, addMeasuredVertex, amendSketch } = store.getState();
    if (startSketch.geometryType !== 'point') {
      if (shouldAddWalkedFix(fix, getActivePosition(current.sketch)))
        addMeasuredVertex(getFixPosition(fix), fix.accuracyM);
      return;
    }
    const nextAverage = addFixToAverage(averageRef.current, fix);
    const { position, accuracyM } = nextAverage;
    // The whole average is one undo step.
    if (averageRef.current === null) addMeasuredVertex(position, accuracyM);
    else amendSketch(addVertex(startSketch, position), startSketch.isMultipart ? null : accuracyM);
    averageRef.current = nextAverage;
    setAverage(nextAverage);
  });

  useEffect(() => {
    if (start === null) return undefined;
    const reportFix = (fix: Fix | null): void => {
      if (fix && isFixFresh(fix, clock.now())) handleFix(fix, start);
    };
    reportFix(locationStore.getState().fix);
    const unsubscribe = locationStore.subscribe(({ fix }, previous) => {
      if (fix !== previous.fix) reportFix(fix);
    });
    // Fixes arrive only while the app is in the foreground.
    const releaseScreen = device.keepScreenAwake();
    return () => {
      unsubscribe();
      releaseScreen();
    };
  }, [start, locationStore, device, clock]);

  async function startCapture(): Promise<void> {
    if (!(await ensureAccess())) return;
    averageRef.current = null;
    setAverage(null);
    setStart(store.getState().current);
    mapStore.setState({ isFollowing: true });
  }

  return {
    isRunning: start !== null,
    average,
    start: () => void startCapture().catch(showError),
    stop: () => setStart(null),
  };
}
