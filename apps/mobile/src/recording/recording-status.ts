import { getTrackSignal, type Track } from '@offline-mapper/core/model/track.ts';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import Pause from 'lucide-react-native/icons/pause';
import Satellite from 'lucide-react-native/icons/satellite';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { IconComponent } from '../ui/Icon.tsx';
import type { ColorName } from '../ui/tokens.ts';

interface StatusMessage {
  icon: IconComponent;
  color: ColorName;
  title: string;
  detail: string;
}

export const STATUS_MESSAGES = {
  storageFull: {
    icon: CircleAlert,
    color: 'dangerOnToolbar',
    title: 'Not saving: your device is full',
    detail: 'Free up space. New points are kept while the app runs.',
  },
  unexpected: {
    icon: CircleAlert,
    color: 'dangerOnToolbar',
    title: 'Not saving right now',
    detail: 'Trying again. New points are kept while the app runs.',
  },
  paused: { icon: Pause, color: 'onToolbar', title: 'Paused', detail: 'Nothing is recorded.' },
  accessLost: {
    icon: MapPinOff,
    color: 'dangerOnToolbar',
    title: 'Location needed',
    detail: 'No points are being added.',
  },
  searching: {
    icon: Satellite,
    color: 'onToolbar',
    title: 'Searching for GPS…',
    detail: 'Points are added once it finds you.',
  },
  poor: {
    icon: Satellite,
    color: 'accent',
    title: 'Poor GPS signal',
    detail: 'Points are skipped until it improves.',
  },
  lost: {
    icon: Satellite,
    color: 'accent',
    title: 'No GPS signal',
    detail: 'Points are added when it returns.',
  },
  foregroundOnly: {
    icon: Smartphone,
    color: 'accent',
    title: 'Keep the app open',
    detail: 'Background location is off.',
  },
} satisfies Record<string, StatusMessage>;

export type RecordingStatus = keyof typeof STATUS_MESSAGES;

interface RecordingConditions {
  nowMs: number;
  isAccessLost: boolean;
  isForegroundOnly: boolean;
}

/** Returns what the user must know about the active track, most urgent first. */
export function listRecordingStatuses(
  track: Track,
  { nowMs, isAccessLost, isForegroundOnly }: RecordingConditions,
): RecordingStatus[] {
  const signal = getTrackSignal(track, nowMs);
  if (signal === null) return ['paused'];
  if (track.saveFailure !== null) return [track.saveFailure];
  if (isAccessLost) return ['accessLost'];
  const statuses: RecordingStatus[] = signal === 'good' ? [] : [signal];
  return isForegroundOnly ? [...statuses, 'foregroundOnly'] : statuses;
}
