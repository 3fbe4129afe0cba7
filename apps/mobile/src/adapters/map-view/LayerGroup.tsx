import { GeoJSONSource, Layer, RasterSource } from '@maplibre/maplibre-react-native';
import { memo, useState, type ComponentProps, type ReactElement } from 'react';
import type { MapLayerGroup } from '../../services/map-view.ts';
import { encodePath } from '../file-uri.ts';

interface LayerGroupProps {
  group: MapLayerGroup;
  /** The topmost layer under this group. */
  lowerLayerId: string;
}

/**
 * Inserts the layers directly above the layer that is under them when they mount. That keeps the
 * order as other groups come and go. It is also required: when `afterId` changes, iOS removes the
 * layer and never adds it again.
 */
function LayerStack({ group, lowerLayerId }: LayerGroupProps): ReactElement[] {
  const [initialLowerLayerId] = useState(lowerLayerId);

  return group.layers.map((layer, index) => (
    <Layer
      key={layer.id}
      // The binding takes its types from its own, older copy of the style specification.
      {...(layer as ComponentProps<typeof Layer>)}
      afterId={group.layers[index - 1]?.id ?? initialLowerLayerId}
    />
  ));
}

export const LayerGroup = memo(function LayerGroup(props: LayerGroupProps): ReactElement {
  const { id, source, layers } = props.group;
  // Another list of layers remounts the stack, so that no mounted layer's `afterId` changes.
  const layerStack = <LayerStack key={layers.map((layer) => layer.id).join()} {...props} />;

  if (source.type === 'geojson') {
    return (
      <GeoJSONSource id={id} data={source.data}>
        {layerStack}
      </GeoJSONSource>
    );
  }
  return (
    <RasterSource
      id={id}
      // MapLibre Native flips the rows itself, and aborts on a URL with {z}/{x}/{y}. Unlike `url`,
      // `tiles` skips the file's metadata, which may be wrong.
      tiles={[`mbtiles://${encodePath(source.path)}`]}
      minzoom={source.minZoom}
      maxzoom={source.maxZoom}
      tileSize={source.tileSize}
    >
      {layerStack}
    </RasterSource>
  );
});
