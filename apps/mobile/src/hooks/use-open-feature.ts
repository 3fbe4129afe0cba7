import type { Feature } from '@offline-mapper/core/model/feature.ts';
import { openFeature } from '@offline-mapper/core/storage/open-features.ts';
import { useEffect, useState } from 'react';
import { useStorage, useToasts } from '../state/app-context.ts';
import { useEntity } from './use-entities.ts';

/** Subscribes to a stored feature. Undefined while it loads; null when it is deleted or has no id. */
export function useOpenFeature(featureId: string | null): Feature | null | undefined {
  const storage = useStorage();
  const { showError } = useToasts();
  const [loadedId, setLoadedId] = useState<string | null>(null);
  useEffect(() => {
    if (featureId === null) return undefined;
    const { loaded, release } = openFeature(storage, featureId);
    loaded.then(() => setLoadedId(featureId), showError);
    return release;
  }, [storage, featureId, showError]);
  return (
    useEntity('features', featureId) ??
    (featureId === null || loadedId === featureId ? null : undefined)
  );
}
