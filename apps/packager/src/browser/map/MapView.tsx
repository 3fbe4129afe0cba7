import { unionBounds } from '@offline-mapper/core/geo/bounds.ts';
import type { Bounds } from '@offline-mapper/core/geo/types.ts';
import { buildWorldGroup, buildWorldLabelGroup } from '@offline-mapper/mobile/map/style/world.ts';
import type { Colors } from '@offline-mapper/mobile/ui/tokens.ts';
import { Maximize, Minus, Plus } from 'lucide-react';
import type { Map as MapLibreMap } from 'maplibre-gl';
import { useEffect, useMemo, useRef, type ReactNode } from 'react';
import type { BuiltMap, InputState } from '../../window/protocol.ts';
import { LocatorMap } from './LocatorMap.tsx';
import {
  buildExtentGroup,
  buildFeatureGroups,
  buildImageryGroups,
  buildStyle,
  toStyleGroup,
} from './map-style.ts';
import { useMap, useWorldOverview } from './use-map.ts';
import { useViewportContent } from './use-viewport-content.ts';

const WORLD_BOUNDS: Bounds = [-130, -45, 150, 70];
const FIT_OPTIONS = { padding: 64, maxZoom: 19, animate: false };
/** Keeps the extents from under the locator, whose size is in layout.css. */
const LOCATOR_FIT_OPTIONS = {
  ...FIT_OPTIONS,
  padding: { top: 176, right: 80, bottom: 64, left: 80 },
};

interface MapViewProps {
  colors: Colors;
  inputs: InputState[];
  builtMap: BuiltMap | null;
  hiddenLayerIds: string[];
}

/** Each poll parses new objects. This keeps a value's identity while its content is the same. */
function useStableValue<Value>(value: Value): Value {
  const json = JSON.stringify(value);
  return useMemo((): Value => JSON.parse(json), [json]);
}

interface MapControlsProps {
  map: MapLibreMap;
  /** Null while there is nothing to show. */
  onFit: (() => void) | null;
}

function MapControls({ map, onFit }: MapControlsProps): ReactNode {
  const controls = [
    { label: 'Zoom in', icon: Plus, onClick: (): void => void map.zoomIn() },
    { label: 'Zoom out', icon: Minus, onClick: (): void => void map.zoomOut() },
  ];
  if (onFit) controls.push({ label: 'Show the whole map', icon: Maximize, onClick: onFit });
  return (
    <div className="map-controls">
      {controls.map(({ label, icon: Icon, onClick }) => (
        <button key={label} type="button" aria-label={label} title={label} onClick={onClick}>
          <Icon size={20} />
        </button>
      ))}
    </div>
  );
}

/** Shows where the chosen files lie or, after a build, the map itself. */
export function MapView(props: MapViewProps): ReactNode {
  const { colors, inputs, hiddenLayerIds } = props;
  const container = useRef<HTMLDivElement>(null);
  const { map, isUnavailable } = useMap(container, true);
  const world = useWorldOverview();
  const builtMap = useStableValue(props.builtMap);
  const extents = useStableValue(
    inputs.flatMap((input) =>
      input.status === 'ready' ? { name: input.name, bounds: input.bounds } : [],
    ),
  );
  const bounds = useMemo(
    () => builtMap?.bounds ?? unionBounds(extents.map((extent) => extent.bounds)),
    [builtMap, extents],
  );
  const content = useViewportContent(map, builtMap, hiddenLayerIds);
  const worldGroups = useMemo(
    () =>
      world
        ? [buildWorldGroup(world, colors), buildWorldLabelGroup(world, colors)].map(toStyleGroup)
        : [],
    [world, colors],
  );

  useEffect(() => {
    const imageryGroups =
      builtMap && !hiddenLayerIds.includes(builtMap.id) ? buildImageryGroups(builtMap) : [];
    const groups = builtMap
      ? buildFeatureGroups(builtMap, content)
      : [buildExtentGroup(extents, colors)];
    map?.setStyle(buildStyle(colors.sea, [...worldGroups, ...imageryGroups, ...groups]));
  }, [map, colors, worldGroups, builtMap, extents, content, hiddenLayerIds]);

  // Over a built map the locator would hide the features that are being checked.
  const hasLocator = bounds !== null && builtMap === null;
  const fitOptions = hasLocator ? LOCATOR_FIT_OPTIONS : FIT_OPTIONS;
  useEffect(() => {
    map?.fitBounds(bounds ?? WORLD_BOUNDS, fitOptions);
  }, [map, bounds, fitOptions]);

  return (
    <div className="map">
      <div ref={container} className="map-canvas" />
      {map && hasLocator && (
        <LocatorMap bounds={bounds} colors={colors} worldGroups={worldGroups} />
      )}
      {map && <MapControls map={map} onFit={bounds && (() => map.fitBounds(bounds, fitOptions))} />}
      {isUnavailable && (
        <p className="map-message">
          This browser can’t draw maps. You can still build and save one.
        </p>
      )}
    </div>
  );
}
