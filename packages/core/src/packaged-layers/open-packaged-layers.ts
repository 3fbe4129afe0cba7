import pLimit, { type LimitFunction } from 'p-limit';
import { onMapClosing } from '../map-catalog/map-closing.ts';
import type { Storage } from '../storage/context.ts';
import { openPackage, type ClosePackage } from './open-package.ts';

export interface PackagedLayersHandle {
  /** Once this resolves, the store's `layers` table has the layers of the newest handle's map. */
  loaded: Promise<void>;
  /** Resolves when the package of the newest remaining handle, if any, is the open one. */
  release(): Promise<void>;
}

interface Registry {
  /** Opens and closes run one at a time, so a lock always sees the connection that it must close. */
  enqueue: LimitFunction;
  /** From the oldest handle to the newest. */
  mapIdsByHandle: Map<PackagedLayersHandle, string>;
  currentPackage: { mapId: string; close: ClosePackage } | null;
}

const registries = new WeakMap<Storage, Registry>();

async function closeCurrentPackage(registry: Registry): Promise<void> {
  const { currentPackage } = registry;
  registry.currentPackage = null;
  await currentPackage?.close();
}

async function openNewestPackage(storage: Storage, registry: Registry): Promise<void> {
  const mapId = [...registry.mapIdsByHandle.values()].at(-1);
  if (registry.currentPackage?.mapId === mapId) return;
  await closeCurrentPackage(registry);
  if (mapId === undefined) return;
  const close = await openPackage(storage, mapId);
  if (close) registry.currentPackage = { mapId, close };
}

function createRegistry(storage: Storage): Registry {
  const registry: Registry = {
    enqueue: pLimit(1),
    mapIdsByHandle: new Map(),
    currentPackage: null,
  };
  registries.set(storage, registry);
  onMapClosing(storage, (mapId) =>
    registry.enqueue(async () => {
      if (registry.currentPackage?.mapId === mapId) await closeCurrentPackage(registry);
    }),
  );
  return registry;
}

/**
 * Keeps the map's vector layers in the store and answers their queries, until every handle is
 * released or the map is locked or deleted. After an unlock, open them again.
 *
 * Only the newest handle's map is open, because two imports of one package have the same layer and
 * feature ids. An older handle belongs to a covered screen, and gets its layers back afterwards.
 */
export function openPackagedLayers(storage: Storage, mapId: string): PackagedLayersHandle {
  const registry = registries.get(storage) ?? createRegistry(storage);
  const { enqueue, mapIdsByHandle } = registry;
  const handle: PackagedLayersHandle = {
    loaded: enqueue(openNewestPackage, storage, registry),
    release() {
      mapIdsByHandle.delete(handle);
      return enqueue(openNewestPackage, storage, registry);
    },
  };
  mapIdsByHandle.set(handle, mapId);
  return handle;
}
