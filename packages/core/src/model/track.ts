import type { Bounds, Position } from '../geo/types.ts';
import type { AltitudeReference } from './fix.ts';

export type TrackStatus = 'recording' | 'paused' | 'saved';

export interface TrackPoint {
  /** Points are joined only to neighbours with the same number. */
  segment: number;
  /** Continuous along a stored track, so it can lie beyond 180°. */
  longitude: number;
  latitude: number;
  altitudeM: number | null;
  timeMs: number | null;
  accuracyM: number | null;
}

export interface StoredTrackPoint extends TrackPoint {
  /** The track's distance from its start to this point. */
  distanceM: number;
}

export interface Track {
  id: string;
  projectId: string;
  name: string;
  status: TrackStatus;
  /** Local to this device. */
  isVisible: boolean;
  /** Saved by launch recovery, and the user has not yet said whether to continue it. */
  isInterrupted: boolean;
  pointCount: number;
  segmentCount: number;
  distanceM: number;
  /** Null without points. */
  bounds: Bounds | null;
  startPosition: Position | null;
  /** Shared by all altitudes of the track. Null when there are none or a file did not say. */
  altitudeReference: AltitudeReference | null;
  /** Null for an imported track without times. */
  startedAtMs: number | null;
  endedAtMs: number | null;
  /** Recording time without pauses, up to `resumedAtMs`. See `getElapsedMs`. */
  recordedMs: number;
  /** When recording last started or resumed. Null unless the status is `recording`. */
  resumedAtMs: number | null;
  /** When a fix of any quality last arrived, and when one last passed the filter. */
  lastFixAtMs: number | null;
  lastUsableFixAtMs: number | null;
  /** Set while fixes wait in memory because their commit failed. */
  saveFailure: 'storageFull' | 'unexpected' | null;
  createdAtMs: number;
}

/** `poor`: fixes arrive, but the filter drops them. `searching`: none yet since (re)starting. */
export type TrackSignal = 'good' | 'searching' | 'poor' | 'lost';

/** Fixes arrive about once a second, so this much silence is not a delay. */
const SIGNAL_TIMEOUT_MS = 15_000;

/** Returns the recording time without pauses. */
export function getElapsedMs({ recordedMs, resumedAtMs }: Track, nowMs: number): number {
  return recordedMs + (resumedAtMs === null ? 0 : Math.max(0, nowMs - resumedAtMs));
}

/** Returns null unless the track is recording. */
export function getTrackSignal(track: Track, nowMs: number): TrackSignal | null {
  if (track.resumedAtMs === null) return null;
  const isRecent = (timeMs: number | null): boolean =>
    timeMs !== null && nowMs - timeMs < SIGNAL_TIMEOUT_MS;
  if (isRecent(track.lastUsableFixAtMs)) return 'good';
  if (isRecent(track.resumedAtMs)) return 'searching';
  return isRecent(track.lastFixAtMs) ? 'poor' : 'lost';
}

export function getTrackPointPosition({ longitude, latitude }: TrackPoint): Position {
  return [longitude, latitude];
}
