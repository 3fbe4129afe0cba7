import type { Position } from '@offline-mapper/core/geo/types.ts';
import { createContext, use, useEffect, useEffectEvent } from 'react';
import { useStore } from 'zustand';
import type { MapLayerGroup } from '../services/map-view.ts';
import type { MapLevel, MapState, MapStore } from './map-store.ts';

/** Returns true when it has handled the press, so that older handlers do not see it. */
export type MapPressHandler = (position: Position) => boolean;

export type MapPressKind = 'tap' | 'longPress';

export interface MapContextValue {
  store: MapStore;
  pressHandlers: Record<MapPressKind, Set<MapPressHandler>>;
}

export const MapContext = createContext<MapContextValue | null>(null);

export function useMapContext(): MapContextValue {
  const value = use(MapContext);
  if (value === null) throw new Error('useMapContext requires a MapCanvas ancestor');
  return value;
}

export function useMapStore(): MapStore {
  return useMapContext().store;
}

/** Re-renders only when the selected value changes. */
export function useMapState<Value>(select: (state: MapState) => Value): Value {
  return useStore(useMapStore(), select);
}

/** Draws `group` while the caller is mounted. Memoize it: each new object is sent to the map. */
export function useMapLayerGroup(level: MapLevel, group: MapLayerGroup | null): void {
  const store = useMapStore();
  const groupId = group?.id;
  useEffect(() => {
    if (group)
      store.setState(({ groups }) => ({ groups: { ...groups, [group.id]: { group, level } } }));
  }, [store, level, group]);
  useEffect(
    () => () =>
      store.setState(({ groups }) => ({
        groups: Object.fromEntries(Object.entries(groups).filter(([id]) => id !== groupId)),
      })),
    [store, groupId],
  );
}

/** Handles presses on the map while the caller is mounted. The newest handler runs first. */
export function useMapPress(kind: MapPressKind, onPress: MapPressHandler): void {
  const handlers = useMapContext().pressHandlers[kind];
  const handlePress = useEffectEvent(onPress);
  useEffect(() => {
    const handler: MapPressHandler = (position) => handlePress(position);
    handlers.add(handler);
    return () => void handlers.delete(handler);
  }, [handlers]);
}
