export const SAMPLE_FILES = [
  { name: 'sample-map.mbtiles', description: 'A topographic sheet' },
  { name: 'vector-tiles.mbtiles', description: 'Vector tiles, which the app rejects' },
  { name: 'damaged.mbtiles', description: 'A damaged file, which the app rejects' },
] as const;

export type SampleFileName = (typeof SAMPLE_FILES)[number]['name'];

export async function fetchSampleFile(name: SampleFileName | 'sample-project.json'): Promise<File> {
  const response = await fetch(`/generated/samples/${name}`);
  if (!response.ok) throw new Error(`Sample ${name} returned HTTP ${response.status}`);
  return new File([await response.blob()], name);
}
