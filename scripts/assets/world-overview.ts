import { unwrapLongitude } from '@offline-mapper/core/geo/angles.ts';
import type { Feature, FeatureCollection, MultiPolygon, Polygon, Position } from 'geojson';
import countryCodes from 'i18n-iso-countries';
import { feature } from 'topojson-client';
import { presimplify, simplify } from 'topojson-simplify';
import type { GeometryCollection, Topology } from 'topojson-specification';

export type CountryTopology = Topology<{ countries: GeometryCollection<{ name: string }> }>;

interface CountryProperties {
  NAME: string;
  ISO_A2: string;
}

/** Natural Earth's `ISO_A2` for a territory that has no ISO 3166 code. */
const MISSING_CODE = '-99';
/** Visvalingam threshold in square degrees, about 4 km² at the equator. */
const MIN_TRIANGLE_AREA = 0.0003;
/** Two decimals are about 1 km, finer than the 1:50m source. */
const DECIMAL_COUNT = 2;
const MIN_RING_LENGTH = 4;
const MERCATOR_MIN_LATITUDE = -85.06;

/** Converts world-atlas, whose polygons are spherical, to planar GeoJSON that MapLibre can draw. */
export function createWorldOverview(
  topology: CountryTopology,
): FeatureCollection<MultiPolygon, CountryProperties> {
  const simplified = simplify(presimplify(topology), MIN_TRIANGLE_AREA);
  const countries = feature(simplified, simplified.objects.countries);
  const features = (countries.features as Feature<Polygon | MultiPolygon, { name: string }>[])
    .map(convertCountry)
    .filter((country) => country.geometry.coordinates.length > 0);
  return { type: 'FeatureCollection', features };
}

function convertCountry({
  id,
  properties,
  geometry,
}: Feature<Polygon | MultiPolygon, { name: string }>): Feature<MultiPolygon, CountryProperties> {
  const polygons = geometry.type === 'Polygon' ? [geometry.coordinates] : geometry.coordinates;
  const code = id === undefined ? undefined : countryCodes.numericToAlpha2(id);
  return {
    type: 'Feature',
    properties: { NAME: properties.name, ISO_A2: code ?? MISSING_CODE },
    geometry: {
      type: 'MultiPolygon',
      coordinates: polygons.map(convertPolygon).filter((rings) => rings.length > 0),
    },
  };
}

/** Antarctica's first ring is a circle around the pole, outside Web Mercator, and is dropped. */
function convertPolygon(rings: Position[][]): Position[][] {
  return rings
    .filter((ring) => ring.some(([, latitude = 0]) => latitude > MERCATOR_MIN_LATITUDE))
    .map((ring) => closeRingAtSouthPole(unwrapLongitudes(ring)).map(roundPosition))
    .filter((ring) => ring.length >= MIN_RING_LENGTH);
}

/** Continues longitudes past ±180, so that no edge spans the map. */
function unwrapLongitudes(ring: Position[]): Position[] {
  let previousLongitude = ring[0]?.[0] ?? 0;
  return ring.map(([longitude = 0, latitude = 0]) => {
    previousLongitude = unwrapLongitude(longitude, previousLongitude);
    return [previousLongitude, latitude];
  });
}

/** An unwrapped ring that encircles the pole ends 360° from its start. Others are unchanged. */
function closeRingAtSouthPole(ring: Position[]): Position[] {
  const [startLongitude = 0] = ring[0] ?? [];
  const [endLongitude = 0] = ring.at(-1) ?? [];
  if (Math.abs(endLongitude - startLongitude) < 180) return ring;
  return [...ring, [endLongitude, -90], [startLongitude, -90], ...ring.slice(0, 1)];
}

function roundPosition(position: Position): Position {
  return position.map((value) => Number(value.toFixed(DECIMAL_COUNT)));
}
