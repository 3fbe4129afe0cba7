import pLimit, { type LimitFunction } from 'p-limit';
import { onMapClosing } from '../map-catalog/map-closing.ts';
import type { Storage } from '../storage/context.ts';
import { openPackage, type ClosePackage } from './open-package.ts';

export interface PackagedLayersHandle {
  /** Once this resolves, the store's `layers` table has the map's layers, if it has any. */
  loaded: Promise<void>;
  /** Resolves when the package is closed or known to have another handle. */
  release(): Promise<void>;
}

interface Registry {
  /** Opens and closes run one at a time, so a lock always sees the connection that it must close. */
  enqueue: LimitFunction;
  mapIdsByHandle: Map<PackagedLayersHandle, string>;
  closersByMapId: Map<string, ClosePackage>;
}

const registries = new WeakMap<Storage, Registry>();

async function closePackage({ closersByMapId }: Registry, mapId: string): Promise<void> {
  const close = closersByMapId.get(mapId);
  closersByMapId.delete(mapId);
  await close?.();
}

function createRegistry(storage: Storage): Registry {
  const registry = { enqueue: pLimit(1), mapIdsByHandle: new Map(), closersByMapId: new Map() };
  registries.set(storage, registry);
  onMapClosing(storage, (mapId) => registry.enqueue(closePackage, registry, mapId));
  return registry;
}

/**
 * Keeps the map's vector layers in the store and answers their queries, until every handle is
 * released or the map is locked or deleted. After an unlock, open them again.
 */
export function openPackagedLayers(storage: Storage, mapId: string): PackagedLayersHandle {
  const registry = registries.get(storage) ?? createRegistry(storage);
  const { enqueue, mapIdsByHandle, closersByMapId } = registry;
  const handle: PackagedLayersHandle = {
    loaded: enqueue(async () => {
      if (closersByMapId.has(mapId)) return;
      const close = await openPackage(storage, mapId);
      if (close) closersByMapId.set(mapId, close);
    }),
    release() {
      mapIdsByHandle.delete(handle);
      return enqueue(async () => {
        if (![...mapIdsByHandle.values()].includes(mapId)) await closePackage(registry, mapId);
      });
    },
  };
  mapIdsByHandle.set(handle, mapId);
  return handle;
}
