import type { Track } from '@offline-mapper/core/model/track.ts';
import {
  calculateTrackStatistics,
  type TrackStatistics,
} from '@offline-mapper/core/tracking/track-statistics.ts';
import { useEffect, useEffectEvent, useState } from 'react';
import type { AsyncValue } from '../../../hooks/use-async-value.ts';
import { useStorage } from '../../../state/app-context.ts';

/** A calculation reads every point, so while recording it is repeated only after this many more. */
const REFRESH_POINT_COUNT = 20;

export function useTrackStatistics(track: Track): AsyncValue<TrackStatistics> {
  const storage = useStorage();
  const [state, setState] = useState<AsyncValue<TrackStatistics>>({
    value: undefined,
    error: null,
  });
  const calculateStatistics = useEffectEvent((signal: AbortSignal) =>
    calculateTrackStatistics(storage, track, { signal }),
  );
  const refreshIndex = Math.floor(track.pointCount / REFRESH_POINT_COUNT);
  useEffect(() => {
    const controller = new AbortController();
    const { signal } = controller;
    calculateStatistics(signal).then(
      (value) => signal.aborted || setState({ value, error: null }),
      (error: unknown) => signal.aborted || setState({ value: undefined, error }),
    );
    return () => controller.abort();
  }, [track.status, refreshIndex]);
  return state;
}
