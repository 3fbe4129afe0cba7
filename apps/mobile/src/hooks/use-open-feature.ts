import type { Feature } from '@offline-mapper/core/model/feature.ts';
import { openFeature } from '@offline-mapper/core/storage/open-features.ts';
import { useEffect, useEffectEvent, useState } from 'react';
import { useStorage, useToasts } from '../state/app-context.ts';
import { useEntity } from './use-entities.ts';

/**
 * Subscribes to a stored feature. Undefined while it loads; null when it is deleted or has no id.
 * A failed read shows a toast, calls `onError` and leaves it undefined.
 */
export function useOpenFeature(
  featureId: string | null,
  onError?: () => void,
): Feature | null | undefined {
  const storage = useStorage();
  const { showError } = useToasts();
  const [loadedId, setLoadedId] = useState<string | null>(null);
  const handleError = useEffectEvent((error: unknown) => {
    showError(error);
    onError?.();
  });
  useEffect(() => {
    if (featureId === null) return undefined;
    const { loaded, release } = openFeature(storage, featureId);
    let isCurrent = true;
    loaded.then(
      () => setLoadedId(featureId),
      (error: unknown) => isCurrent && handleError(error),
    );
    return () => {
      isCurrent = false;
      release();
    };
  }, [storage, featureId]);
  return (
    useEntity('features', featureId) ??
    (featureId === null || loadedId === featureId ? null : undefined)
  );
}
