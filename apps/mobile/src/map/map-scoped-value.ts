import { useMapStore } from './map-context.ts';
import type { MapStore } from './map-store.ts';

/**
 * Returns a hook for a value that outlives a mode but not the map on screen. The first caller under
 * each `MapCanvas` creates it from its arguments.
 */
export function createMapScopedHook<Arguments extends unknown[], Value extends object>(
  createValue: (...factoryArguments: Arguments) => Value,
): (...factoryArguments: Arguments) => Value {
  const values = new WeakMap<MapStore, Value>();

  function getValue(mapStore: MapStore, factoryArguments: Arguments): Value {
    const value = values.get(mapStore) ?? createValue(...factoryArguments);
    values.set(mapStore, value);
    return value;
  }

  return function useMapScopedValue(...factoryArguments) {
    return getValue(useMapStore(), factoryArguments);
  };
}
