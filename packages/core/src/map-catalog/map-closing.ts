import type { Storage } from '../storage/context.ts';

type MapClosingListener = (mapId: string) => Promise<void>;

const listenersByStorage = new WeakMap<Storage, Set<MapClosingListener>>();

/**
 * Adds a listener that closes its connections to a map's file, and returns its remover. It is
 * awaited after the map's entity was locked or removed, and before the file is deleted.
 */
export function onMapClosing(storage: Storage, listener: MapClosingListener): () => void {
  const listeners = listenersByStorage.get(storage) ?? new Set();
  listenersByStorage.set(storage, listeners.add(listener));
  return () => void listeners.delete(listener);
}

/** A listener's failure is ignored, because it must not keep a decrypted file on the disk. */
export async function notifyMapClosing(storage: Storage, mapId: string): Promise<void> {
  const listeners = [...(listenersByStorage.get(storage) ?? [])];
  await Promise.allSettled(listeners.map((listener) => listener(mapId)));
}
