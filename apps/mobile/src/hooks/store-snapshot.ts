import type { EntityStore } from '@offline-mapper/core/storage/entity-store.ts';
import isEqual from 'fast-deep-equal';

/** The arguments of `useSyncExternalStore`. */
export interface StoreSnapshot<Value> {
  getValue: () => Value;
  subscribe: (onChange: () => void) => () => void;
}

/**
 * Calls `readValue` once for each change. TinyBase's own hooks parse an entity's JSON on every
 * render, and give it a new identity. `addListener` returns a listener id.
 */
export function createStoreSnapshot<Value>(
  store: EntityStore,
  readValue: () => Value,
  addListener: (listener: () => void) => string,
): StoreSnapshot<Value> {
  let value = readValue();
  return {
    getValue: () => value,
    subscribe(onChange) {
      function refreshValue(): void {
        value = readValue();
        onChange();
      }
      // The store can change between a render and its subscription.
      if (!isEqual(readValue(), value)) refreshValue();
      const listenerId = addListener(refreshValue);
      return () => void store.delListener(listenerId);
    },
  };
}
