import type { Position } from '@offline-mapper/core/geo/types.ts';

export const SAMPLE_FILES = [
  { name: 'sample-map.mbtiles', description: 'A topographic sheet' },
  { name: 'poles.csv', description: 'A spreadsheet of poles, which asks how to read its dates' },
  { name: 'walk.gpx', description: 'A track with two waypoints' },
  { name: 'fields.geojson', description: 'Field boundaries' },
  { name: 'vector-tiles.mbtiles', description: 'Vector tiles, which the app rejects' },
  { name: 'damaged.mbtiles', description: 'A damaged file, which the app rejects' },
] as const;

export type SampleFileName = (typeof SAMPLE_FILES)[number]['name'];

/** The geometries of the sample project. */
export interface SampleShapes {
  poles: Position[];
  walk: Position[];
  fields: { name: string; crop: string; ring: Position[] }[];
}

async function fetchSample(name: string): Promise<Response> {
  const response = await fetch(`/generated/samples/${name}`);
  if (!response.ok) throw new Error(`Sample ${name} returned HTTP ${response.status}`);
  return response;
}

export async function fetchSampleFile(name: SampleFileName): Promise<File> {
  const response = await fetchSample(name);
  return new File([await response.blob()], name);
}

export async function fetchSampleShapes(): Promise<SampleShapes> {
  const response = await fetchSample('sample-project.json');
  return response.json();
}
