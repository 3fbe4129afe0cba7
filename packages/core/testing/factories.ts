import { START_TIME_MS } from './platform.ts';

export function createFix(overrides = {}) {
  return {
    longitude: 10,
    latitude: 47.5,
    accuracyM: 4,
    altitude: null,
    speedMps: null,
    courseDeg: null,
    timestampMs: START_TIME_MS,
    ...overrides,
  };
}

export function createPoint(longitude = 10, latitude = 47.5) {
  return { type: 'Point', coordinates: [longitude, latitude] };
}

export function createRectangle([west, south, east, north]) {
  const ring = [
    [west, south],
    [east, south],
    [east, north],
    [west, north],
    [west, south],
  ];
  return { type: 'Polygon', coordinates: [ring] };
}

export function createFeatureContent(overrides = {}) {
  return {
    geometry: createPoint(),
    attributes: {},
    isFormSaved: true,
    accuracyM: null,
    headingDeg: null,
    ...overrides,
  };
}

export function createField(overrides = {}) {
  return {
    id: 'name',
    label: 'Name',
    type: 'text',
    choices: [],
    isRequired: false,
    prefill: { kind: 'none' },
    ...overrides,
  };
}

export function createBaseMap(overrides = {}) {
  return {
    id: 'map-1',
    name: 'Orthophoto',
    format: 'mbtiles',
    filePath: 'maps/map-1.mbtiles',
    sizeBytes: 9_600_000,
    isProtected: false,
    isLocked: false,
    unlockedFile: null,
    hasTiles: true,
    minZoom: 12,
    maxZoom: 18,
    tileSize: 256,
    bounds: [9.98, 47.49, 10.02, 47.51],
    attribution: null,
    addedAtMs: START_TIME_MS,
    ...overrides,
  };
}
