import { resolveDocumentPath } from '@offline-mapper/core/storage/context.ts';
import { useCallback } from 'react';
import { useAsyncValue, type AsyncValue } from '../hooks/use-async-value.ts';
import { useServices } from '../services/context.ts';

/** Resolves a stored picture to a URI for `Image`. */
export function useDisplayUri(relativePath: string): AsyncValue<string> {
  const services = useServices();
  return useAsyncValue(
    useCallback(
      () => services.images.getDisplayUri(resolveDocumentPath(services, relativePath)),
      [services, relativePath],
    ),
  );
}
