import type { BaseMap } from '@offline-mapper/core/model/base-map.ts';
import { createContext, use } from 'react';

/** The project that the map screen shows. */
export interface OpenProject {
  projectId: string;
  map: BaseMap | undefined;
}

export const OpenProjectContext = createContext<OpenProject | null>(null);

export function useOpenProject(): OpenProject {
  const value = use(OpenProjectContext);
  if (value === null) throw new Error('useOpenProject requires a MapScreen ancestor');
  return value;
}
