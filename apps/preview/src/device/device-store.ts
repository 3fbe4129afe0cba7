import type { Clock } from '@offline-mapper/core/io/platform.ts';
import type { Unsubscribe } from '@offline-mapper/mobile/services/subscription.ts';
import { create } from 'zustand';
import { DEFAULT_DEVICE_STATE, DEVICE_STATE_KEY } from './device-state.ts';
import type { DeviceEvent, DeviceState } from './device-state.ts';

const MAX_EVENT_COUNT = 100;

/** Reads localStorage, which the panel's page and the app's page share. */
export function getDeviceState(): DeviceState {
  const storedState: Partial<DeviceState> = JSON.parse(
    localStorage.getItem(DEVICE_STATE_KEY) ?? '{}',
  );
  return { ...DEFAULT_DEVICE_STATE, ...storedState };
}

export const useDeviceState = create(getDeviceState);

addEventListener('storage', () => useDeviceState.setState(getDeviceState()));

export function updateDeviceState(changes: Partial<DeviceState>): void {
  const state = { ...getDeviceState(), ...changes };
  localStorage.setItem(DEVICE_STATE_KEY, JSON.stringify(state));
  useDeviceState.setState(state);
}

/** Calls `onChange` when the value of any of `keys` changes. */
export function watchDeviceState(
  keys: readonly (keyof DeviceState)[],
  onChange: (state: DeviceState) => void,
): Unsubscribe {
  const serialize = (state: DeviceState): string => JSON.stringify(keys.map((key) => state[key]));
  return useDeviceState.subscribe((state, previousState) => {
    if (serialize(state) !== serialize(previousState)) onChange(state);
  });
}

export function logDeviceEvent(kind: DeviceEvent['kind'], detail: string): void {
  const events = [...getDeviceState().events, { kind, detail }];
  updateDeviceState({ events: events.slice(-MAX_EVENT_COUNT) });
}

export const deviceClock: Clock = {
  now: () => Date.now() + useDeviceState.getState().clockOffsetMs,
};
