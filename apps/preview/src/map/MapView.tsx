import type { MapViewProps } from '@offline-mapper/mobile/services/map-view.ts';
import 'maplibre-gl/dist/maplibre-gl.css';
import { useEffectEvent, useImperativeHandle, useLayoutEffect, useRef } from 'react';
import type { ReactElement } from 'react';
import { MountedMap } from './mounted-map.ts';

export function MapView({ ref, ...props }: MapViewProps): ReactElement {
  const containerRef = useRef<HTMLDivElement>(null);
  const mapRef = useRef<MountedMap>(null);
  const mountMap = useEffectEvent((container: HTMLElement) => new MountedMap(container, props));

  useLayoutEffect(() => {
    if (containerRef.current === null) return;
    const map = mountMap(containerRef.current);
    mapRef.current = map;
    return () => map.remove();
  }, []);

  useLayoutEffect(() => mapRef.current?.setProps(props));

  useImperativeHandle(
    ref,
    () => ({ moveCamera: (camera, durationMs) => mapRef.current?.moveCamera(camera, durationMs) }),
    [],
  );

  return <div ref={containerRef} style={{ position: 'absolute', inset: 0 }} />;
}
