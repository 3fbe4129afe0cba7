import type { ViewportContent } from '@offline-mapper/core/storage/viewport.ts';
import { buildClusterGroup } from '@offline-mapper/mobile/map/style/clusters.ts';
import { buildFeatureGroup } from '@offline-mapper/mobile/map/style/features.ts';
import {
  createGeoJsonSource,
  createPointFeature,
} from '@offline-mapper/mobile/map/style/geojson.ts';
import { buildLabelGroup } from '@offline-mapper/mobile/map/style/labels.ts';
import { MAP_FONT_STACK, type MapLayerGroup } from '@offline-mapper/mobile/services/map-view.ts';
import { MAP_COLORS, type Colors } from '@offline-mapper/mobile/ui/tokens.ts';
import type { Bounds } from '@offline-mapper/core/geo/types.ts';
import type { LayerSpecification, SourceSpecification, StyleSpecification } from 'maplibre-gl';
import type { BuiltMap } from '../../window/protocol.ts';

export interface Extent {
  name: string;
  bounds: Bounds;
}

/** A source with the layers that draw it, bottom first. */
export interface StyleGroup {
  id: string;
  source: SourceSpecification;
  layers: LayerSpecification[];
}

/** Converts a group that the app's own style functions built. */
export function toStyleGroup({ id, source, layers }: MapLayerGroup): StyleGroup {
  if (source.type !== 'geojson')
    throw new Error(`source.type must be geojson, received ${source.type}`);
  return {
    id,
    source: { type: 'geojson', data: JSON.parse(source.data) },
    layers: layers as LayerSpecification[],
  };
}

/** A file name has no spaces at which a label could wrap. Its two ends tell it from others. */
function shortenName(name: string): string {
  return name.replace(/^(.{12}).{2,}(.{14})$/su, '$1…$2');
}

export function buildExtentGroup(extents: Extent[], colors: Colors): StyleGroup {
  const id = 'extents';
  const features = extents.flatMap(({ name, bounds: [west, south, east, north] }) => [
    {
      geometry: JSON.stringify({
        type: 'Polygon',
        coordinates: [
          [
            [west, south],
            [east, south],
            [east, north],
            [west, north],
            [west, south],
          ],
        ],
      }),
    },
    createPointFeature([(west + east) / 2, (south + north) / 2], { name: shortenName(name) }),
  ]);
  return toStyleGroup({
    id,
    source: createGeoJsonSource(features),
    layers: [
      {
        id: 'extent-fill',
        type: 'fill',
        source: id,
        paint: { 'fill-color': MAP_COLORS.selection, 'fill-opacity': 0.14 },
      },
      {
        id: 'extent-casing',
        type: 'line',
        source: id,
        paint: { 'line-color': MAP_COLORS.ink, 'line-width': 4.5, 'line-opacity': 0.55 },
      },
      {
        id: 'extent-outline',
        type: 'line',
        source: id,
        paint: { 'line-color': MAP_COLORS.selection, 'line-width': 3 },
      },
      {
        // Keeps a small extent visible when the view is far out.
        id: 'extent-center',
        type: 'circle',
        source: id,
        filter: ['has', 'name'],
        paint: {
          'circle-radius': 5,
          'circle-color': MAP_COLORS.selection,
          'circle-stroke-color': MAP_COLORS.ink,
          'circle-stroke-width': 2,
        },
      },
      {
        id: 'extent-label',
        type: 'symbol',
        source: id,
        filter: ['has', 'name'],
        layout: {
          'text-field': ['get', 'name'],
          'text-font': [MAP_FONT_STACK],
          'text-size': 14,
          'text-variable-anchor': ['top', 'bottom', 'left', 'right'],
          'text-radial-offset': 0.9,
        },
        paint: {
          'text-color': colors.text,
          'text-halo-color': colors.land,
          'text-halo-width': 1.5,
        },
      },
    ],
  });
}

export function buildImageryGroups({ id, tiles }: BuiltMap): StyleGroup[] {
  if (tiles === null) return [];
  const source: SourceSpecification = {
    type: 'raster',
    tiles: [`${new URL('api/maps', location.href).href}/${id}/tiles/{z}/{x}/{y}`],
    tileSize: 256,
    minzoom: tiles.minZoom,
    maxzoom: tiles.maxZoom,
  };
  return [
    {
      id,
      source,
      layers: [{ id, type: 'raster', source: id, paint: { 'raster-fade-duration': 0 } }],
    },
  ];
}

export function buildFeatureGroups({ layers }: BuiltMap, content: ViewportContent): StyleGroup[] {
  const features = content.features.flatMap((feature) => {
    const layer = layers.find(({ id }) => id === feature.layerId);
    return layer ? { ...feature, layer } : [];
  });
  return [
    buildFeatureGroup(features),
    buildClusterGroup(content.clusters),
    buildLabelGroup(features),
  ].map(toStyleGroup);
}

/** Without a `glyphs` address, MapLibre draws labels with the page's fonts. */
export function buildStyle(backgroundColor: string, groups: StyleGroup[]): StyleSpecification {
  return {
    version: 8,
    // The map changes its colours at the same moment as the page.
    transition: { duration: 0 },
    sources: Object.fromEntries(groups.map(({ id, source }) => [id, source])),
    layers: [
      { id: 'background', type: 'background', paint: { 'background-color': backgroundColor } },
      ...groups.flatMap(({ layers }) => layers),
    ],
  };
}
