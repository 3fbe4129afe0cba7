import type { WorldOverview } from '@offline-mapper/mobile/services/world-overview.ts';
import { Map as MapLibreMap, ScaleControl, setWorkerUrl } from 'maplibre-gl';
import { useEffect, useState, type RefObject } from 'react';

interface MapState {
  /** Null until the map accepts a style. */
  map: MapLibreMap | null;
  /** True in a browser without WebGL, where the rest of the window still works. */
  isUnavailable: boolean;
}

export function useMap(container: RefObject<HTMLElement | null>, isInteractive: boolean): MapState {
  const [state, setState] = useState<MapState>({ map: null, isUnavailable: false });
  useEffect(() => {
    let map: MapLibreMap | undefined;
    async function createMap(element: HTMLElement): Promise<void> {
      setWorkerUrl(new URL('map-worker.js', location.href).href);
      map = new MapLibreMap({
        container: element,
        style: { version: 8, sources: {}, layers: [] },
        attributionControl: false,
        dragRotate: false,
        interactive: isInteractive,
      });
      if (isInteractive) map.addControl(new ScaleControl());
      await map.once('load');
      setState({ map, isUnavailable: false });
    }
    if (container.current === null) return;
    createMap(container.current).catch(() => setState({ map: null, isUnavailable: true }));
    return () => map?.remove();
  }, [container, isInteractive]);
  return state;
}

export function useWorldOverview(): WorldOverview | null {
  const [world, setWorld] = useState<WorldOverview | null>(null);
  useEffect(() => {
    void fetch('world.json').then(async (response) => setWorld(await response.json()));
  }, []);
  return world;
}
