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

/** From this size a calculation takes too long to repeat that often. */
const LONG_TRACK_POINT_COUNT = 10_000;
const LONG_TRACK_REFRESH_POINT_COUNT = 500;

const LOADING: AsyncValue<TrackStatistics> = { value: undefined, error: null };

interface TrackStatisticsResult extends AsyncValue<TrackStatistics> {
  retry: () => void;
}

export function useTrackStatistics(track: Track): TrackStatisticsResult {
  const storage = useStorage();
  const [state, setState] = useState(LOADING);
  const [attemptIndex, setAttemptIndex] = useState(0);
  const calculateStatistics = useEffectEvent((signal: AbortSignal) =>
    calculateTrackStatistics(storage, track, { signal }),
  );
  const refreshPointCount =
    track.pointCount < LONG_TRACK_POINT_COUNT
      ? REFRESH_POINT_COUNT
      : LONG_TRACK_REFRESH_POINT_COUNT;
  const refreshIndex = Math.floor(track.pointCount / refreshPointCount);
  useEffect(() => {
    const controller = new AbortController();
    const { signal } = controller;
    function publishResult(result: AsyncValue<TrackStatistics>): void {
      if (!signal.aborted) setState(result);
    }
    calculateStatistics(signal).then(
      (value) => publishResult({ value, error: null }),
      (error: unknown) => publishResult({ value: undefined, error }),
    );
    return () => controller.abort();
  }, [track.status, refreshIndex, attemptIndex]);

  function retry(): void {
    setState(LOADING);
    setAttemptIndex(attemptIndex + 1);
  }

  return { ...state, retry };
}
