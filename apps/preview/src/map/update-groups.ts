import type { MapLayerGroup, MapSource } from '@offline-mapper/mobile/services/map-view.ts';
import type {
  AddLayerObject,
  GeoJSONSource,
  Map as MapLibreMap,
  SourceSpecification,
} from 'maplibre-gl';
import { getTileUrl } from './map-protocols.ts';

type Layer = MapLayerGroup['layers'][number];

function createSourceSpecification(source: MapSource): SourceSpecification {
  if (source.type === 'geojson') return { type: 'geojson', data: JSON.parse(source.data) };
  const { path, minZoom, maxZoom, tileSize } = source;
  return {
    type: 'raster',
    tiles: [getTileUrl(path)],
    minzoom: minZoom,
    maxzoom: maxZoom,
    tileSize,
  };
}

function updateSource(map: MapLibreMap, { id, source }: MapLayerGroup, previous?: MapSource): void {
  if (previous === undefined) {
    map.addSource(id, createSourceSpecification(source));
  } else if (source.type === 'geojson' && previous.type === 'geojson') {
    if (source.data === previous.data) return;
    void map.getSource<GeoJSONSource>(id)?.setData(JSON.parse(source.data));
  } else if (JSON.stringify(source) !== JSON.stringify(previous)) {
    throw new Error(`The mbtiles source of group ${id} must not change`);
  }
}

/** Paint values change in place. Any other difference replaces the layer, which flickers. */
function canRepaint(previous: Layer, layer: Layer): boolean {
  const serialize = ({ paint = {}, ...rest }: Layer): string =>
    JSON.stringify([rest, Object.keys(paint)]);
  return previous === layer || serialize(previous) === serialize(layer);
}

function repaintLayer(map: MapLibreMap, layer: Layer): void {
  for (const [name, value] of Object.entries(layer.paint ?? {})) {
    map.setPaintProperty(layer.id, name as Parameters<MapLibreMap['setPaintProperty']>[1], value);
  }
}

/** Changes a map that shows `previousGroups` to show `groups`. */
export function updateGroups(
  map: MapLibreMap,
  previousGroups: readonly MapLayerGroup[],
  groups: readonly MapLayerGroup[],
): void {
  const layers = groups.flatMap((group) => group.layers);
  for (const previousLayer of previousGroups.flatMap((group) => group.layers)) {
    const layer = layers.find(({ id }) => id === previousLayer.id);
    if (layer === undefined || !canRepaint(previousLayer, layer)) map.removeLayer(previousLayer.id);
    else if (layer !== previousLayer) repaintLayer(map, layer);
  }

  for (const { id } of previousGroups) {
    if (!groups.some((group) => group.id === id)) map.removeSource(id);
  }
  for (const group of groups) {
    updateSource(map, group, previousGroups.find(({ id }) => id === group.id)?.source);
  }

  layers.forEach((layer, index) => {
    // The background is the map's first layer.
    const layerIdAtIndex = map.getLayersOrder()[index + 1];
    if (map.getLayer(layer.id) === undefined) map.addLayer(layer as AddLayerObject, layerIdAtIndex);
    else if (layerIdAtIndex !== layer.id) map.moveLayer(layer.id, layerIdAtIndex);
  });
}
