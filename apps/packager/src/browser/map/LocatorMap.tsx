import type { Bounds } from '@offline-mapper/core/geo/types.ts';
import type { Colors } from '@offline-mapper/mobile/ui/tokens.ts';
import { useEffect, useRef, type ReactNode } from 'react';
import { buildExtentGroup, buildStyle, type StyleGroup } from './map-style.ts';
import { useMap } from './use-map.ts';

/** Shows enough countries to recognize the region. */
const FIT_OPTIONS = { padding: 16, maxZoom: 2.8, animate: false };

interface LocatorMapProps {
  bounds: Bounds;
  colors: Colors;
  worldGroups: StyleGroup[];
}

/** An inset that shows where in the world `bounds` lies, which exposes a wrong coordinate system. */
export function LocatorMap({ bounds, colors, worldGroups }: LocatorMapProps): ReactNode {
  const container = useRef<HTMLDivElement>(null);
  const { map } = useMap(container, false);
  useEffect(() => {
    const extentGroup = buildExtentGroup([{ name: '', bounds }], colors);
    map?.setStyle(buildStyle(colors.sea, [...worldGroups, extentGroup]));
    map?.fitBounds(bounds, FIT_OPTIONS);
  }, [map, bounds, colors, worldGroups]);
  return (
    <div className="locator" inert>
      <div ref={container} className="map-canvas" />
    </div>
  );
}
