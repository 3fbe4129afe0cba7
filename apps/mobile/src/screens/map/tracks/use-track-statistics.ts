import type { Track } from '@offline-mapper/core/model/track.ts';
import {
  calculateTrackStatistics,
  type TrackStatistics,
} from '@offline-mapper/core/tracking/track-statistics.ts';
import { useEffect, useEffectEvent, useState } from 'react';
import type { AsyncValue } from '../../../hooks/use-async-value.ts';
import { useStorage } from '../../../state/app-context.ts';

/** While recording, the chart is drawn again only after this many more points. */
const REFRESH_POINT_COUNT = 20;

const LOADING: AsyncValue<TrackStatistics> = { value: undefined, error: null };

interface TrackStatisticsResult extends AsyncValue<TrackStatistics> {
  retry: () => void;
}

export function useTrackStatistics(track: Track): TrackStatisticsResult {
  const storage = useStorage();
  const [state, setState] = useState(LOADING);
  const [attemptIndex, setAttemptIndex] = useState(0);
  const calculateStatistics = useEffectEvent(() => calculateTrackStatistics(storage, track));
  const refreshIndex = Math.floor(track.pointCount / REFRESH_POINT_COUNT);
  useEffect(() => {
    let isCurrent = true;
    calculateStatistics().then(
      (value) => isCurrent && setState({ value, error: null }),
      (error: unknown) => isCurrent && setState({ value: undefined, error }),
    );
    return () => {
      isCurrent = false;
    };
  }, [track.status, refreshIndex, attemptIndex]);

  function retry(): void {
    setState(LOADING);
    setAttemptIndex(attemptIndex + 1);
  }

  return { ...state, retry };
}
