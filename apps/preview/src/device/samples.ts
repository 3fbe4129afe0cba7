export const SAMPLE_FILES = [
  { name: 'sample-map.mbtiles', description: 'A topographic sheet' },
  { name: 'poles.csv', description: 'A spreadsheet of poles, which asks how to read its dates' },
  { name: 'walk.gpx', description: 'A track with two waypoints' },
  { name: 'fields.geojson', description: 'Field boundaries' },
  { name: 'vector-tiles.mbtiles', description: 'Vector tiles, which the app rejects' },
  { name: 'damaged.mbtiles', description: 'A damaged file, which the app rejects' },
] as const;

export type SampleFileName = (typeof SAMPLE_FILES)[number]['name'];

export async function fetchSampleFile(name: SampleFileName | 'sample-project.json'): Promise<File> {
  const response = await fetch(`/generated/samples/${name}`);
  if (!response.ok) throw new Error(`Sample ${name} returned HTTP ${response.status}`);
  return new File([await response.blob()], name);
}
