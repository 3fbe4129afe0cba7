import {
  type ParsedCoordinates,
  parseCoordinates,
} from '@offline-mapper/core/geo/coordinate-parser.ts';
import type { Position } from '@offline-mapper/core/geo/types.ts';
import { searchProject, type SearchResult } from '@offline-mapper/core/search/search-project.ts';
import { useCallback, useMemo } from 'react';
import { createStore, useStore } from 'zustand';
import { useAsyncValue } from '../../../hooks/use-async-value.ts';
import { usePackagedLayers } from '../../../hooks/use-packaged-layers.ts';
import { createMapScopedHook } from '../../../map/map-scoped-value.ts';
import { useStorage } from '../../../state/app-context.ts';
import { useOpenProject } from '../project-context.ts';

/** Only the text is kept between openings. Searching again never lists what was deleted since. */
const useQueryStore = createMapScopedHook(() => createStore(() => ({ text: '' })));

/** The answer to one text. */
export interface SearchOutcome {
  text: string;
  results: SearchResult[];
  coordinates: ParsedCoordinates;
  /** What the text means as coordinates: no position, one, or the two of an ambiguous UTM text. */
  typedPositions: Position[];
}

export interface Search {
  text: string;
  setText: (text: string) => void;
  /** Stays while a newer text is searched for, and is undefined before the first answer. */
  outcome: SearchOutcome | undefined;
  /** Null unless the latest search failed. */
  error: unknown;
  retry: () => void;
}

export function useSearch(): Search {
  const storage = useStorage();
  const { projectId } = useOpenProject();
  const queryStore = useQueryStore();
  const text = useStore(queryStore, (state) => state.text);
  const packagedLayerCount = usePackagedLayers(projectId).length;
  // Locking or unlocking the base map makes a new request for the same text.
  const request = useMemo(
    () => ({ text: text.trim(), packagedLayerCount }),
    [text, packagedLayerCount],
  );
  const {
    value: outcome,
    error,
    reload,
  } = useAsyncValue(
    useCallback(async (): Promise<SearchOutcome> => {
      const coordinates = parseCoordinates(request.text);
      return {
        text: request.text,
        results: await searchProject(storage, projectId, request.text),
        coordinates,
        typedPositions: coordinates.isValid
          ? [coordinates.position]
          : (coordinates.candidates ?? []),
      };
    }, [storage, projectId, request]),
  );
  return {
    text,
    setText: (newText) => queryStore.setState({ text: newText }),
    outcome,
    error,
    retry: reload,
  };
}
