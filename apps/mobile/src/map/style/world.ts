import { calculateBounds } from '@offline-mapper/core/geo/bounds.ts';
import { listPolygons } from '@offline-mapper/core/geo/geometry.ts';
import { findLabelPosition } from '@offline-mapper/core/geo/label-position.ts';
import { MAP_FONT_STACK, type MapLayerGroup, type MapSource } from '../../services/map-view.ts';
import type { WorldOverview } from '../../services/world-overview.ts';
import type { Colors } from '../../ui/tokens.ts';
import { createGeoJsonSource, createPointFeature } from './geojson.ts';

interface WorldSources {
  land: MapSource;
  labels: MapSource;
}

/** Building the sources takes about 80 ms on an interpreter, so every map shares them. */
const sourcesByWorld = new WeakMap<WorldOverview, WorldSources>();

function buildLabelSource(world: WorldOverview): MapSource {
  const labels = world.features.map(({ geometry, properties }) => {
    const areasDeg2 = listPolygons(geometry).map((rings) => {
      const [west, south, east, north] = calculateBounds(rings.flat());
      return (east - west) * (north - south);
    });
    return createPointFeature(findLabelPosition(geometry), {
      name: properties.NAME,
      // Natural Earth writes -99 for a territory without a code.
      code: properties.ISO_A2 === '-99' ? '' : properties.ISO_A2,
      sortKey: -Math.max(...areasDeg2),
    });
  });
  return createGeoJsonSource(labels);
}

function getSources(world: WorldOverview): WorldSources {
  const sources = sourcesByWorld.get(world) ?? {
    land: createGeoJsonSource(world.features.map(({ geometry }) => ({ geometry }))),
    labels: buildLabelSource(world),
  };
  sourcesByWorld.set(world, sources);
  return sources;
}

export function buildWorldGroup(world: WorldOverview, colors: Colors): MapLayerGroup {
  const id = 'world';
  return {
    id,
    source: getSources(world).land,
    layers: [
      { id: 'world-land', type: 'fill', source: id, paint: { 'fill-color': colors.land } },
      {
        id: 'world-borders',
        type: 'line',
        source: id,
        paint: { 'line-color': colors.inputBorder, 'line-opacity': 0.55, 'line-width': 0.8 },
      },
    ],
  };
}

export function buildWorldLabelGroup(world: WorldOverview, colors: Colors): MapLayerGroup {
  const id = 'world-labels';
  return {
    id,
    source: getSources(world).labels,
    layers: [
      {
        id,
        type: 'symbol',
        source: id,
        maxzoom: 8,
        layout: {
          'text-field': ['step', ['zoom'], ['get', 'code'], 2, ['get', 'name']],
          'text-font': [MAP_FONT_STACK],
          'text-size': 12,
          'text-max-width': 7,
          'text-padding': 8,
          'symbol-sort-key': ['get', 'sortKey'],
        },
        paint: {
          'text-color': colors.textSecondary,
          'text-halo-color': colors.land,
          'text-halo-width': 1.2,
        },
      },
    ],
  };
}
