import type { ViewportContent, ViewportQuery } from '@offline-mapper/core/storage/viewport.ts';
import type { Map as MapLibreMap } from 'maplibre-gl';
import { useEffect, useState } from 'react';
import type { BuiltMap } from '../../window/protocol.ts';
import { callApi } from '../api.ts';

const NO_CONTENT: ViewportContent = { features: [], clusters: [] };

/** Loads the features in view, and again after each movement. `builtMap` must keep its identity. */
export function useViewportContent(
  map: MapLibreMap | null,
  builtMap: BuiltMap | null,
  hiddenLayerIds: string[],
): ViewportContent {
  const [loaded, setLoaded] = useState({ mapId: '', content: NO_CONTENT });
  useEffect(() => {
    if (map === null || builtMap === null) return;
    const layerIds = builtMap.layers
      .map(({ id }) => id)
      .filter((id) => !hiddenLayerIds.includes(id));
    let requestCount = 0;
    const loadContent = (): void => {
      const requestNumber = ++requestCount;
      const [[west, south], [east, north]] = map.getBounds().toArray();
      const query: ViewportQuery = {
        layerIds,
        bounds: [west, south, east, north],
        zoom: map.getZoom(),
      };
      callApi<ViewportContent>('POST', `maps/${builtMap.id}/viewport`, query).then(
        (content) => requestNumber === requestCount && setLoaded({ mapId: builtMap.id, content }),
        // The map was discarded or the server has quit, and the panel shows either.
        () => undefined,
      );
    };
    loadContent();
    map.on('moveend', loadContent);
    return () => {
      requestCount++;
      map.off('moveend', loadContent);
    };
  }, [map, builtMap, hiddenLayerIds]);
  return loaded.mapId === builtMap?.id ? loaded.content : NO_CONTENT;
}
