import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { format } from 'prettier';
import type { SampleProject } from './sample-project.ts';

const WALK_START_MS = Date.UTC(2026, 5, 14, 8, 30);
const WALK_INTERVAL_MS = 8000;

/** As a European spreadsheet saves it, with dates that fit both day first and month first. */
function formatPolesCsv({ poles }: SampleProject): string {
  const rows = poles.map(([longitude, latitude], index) =>
    [
      `Pole ${index + 1}`,
      String(index + 1).padStart(3, '0'),
      index % 5 === 0 ? 'Concrete' : 'Wood',
      9 + (index % 4) / 2,
      `0${4 + Math.floor(index / 8)}/05/2026`,
      latitude,
      longitude,
    ]
      .join(';')
      .replaceAll('.', ','),
  );
  return ['Name;Tag;Material;Height;Inspected;Latitude;Longitude', ...rows, ''].join('\n');
}

function formatWalkGpx({ walk }: SampleProject): string {
  const waypoints = [
    { name: 'Start', position: walk[0] },
    { name: 'Halfway', position: walk[Math.floor(walk.length / 2)] },
  ].map(
    ({ name, position }) =>
      `<wpt lat="${position?.[1]}" lon="${position?.[0]}"><name>${name}</name></wpt>`,
  );
  const points = walk.map(([longitude, latitude, altitudeM], index) => {
    const time = new Date(WALK_START_MS + index * WALK_INTERVAL_MS).toISOString();
    return `<trkpt lat="${latitude}" lon="${longitude}"><ele>${altitudeM}</ele><time>${time}</time></trkpt>`;
  });
  return [
    '<?xml version="1.0" encoding="UTF-8"?>',
    '<gpx version="1.1" creator="Offline Mapper" xmlns="http://www.topografix.com/GPX/1/1">',
    ...waypoints,
    '<trk><name>Valley walk</name><trkseg>',
    ...points,
    '</trkseg></trk>',
    '</gpx>\n',
  ].join('\n');
}

function formatFieldsGeoJson({ fields }: SampleProject): Promise<string> {
  const features = fields.map(({ name, crop, ring }) => ({
    type: 'Feature',
    properties: { Name: name, Crop: crop },
    geometry: { type: 'Polygon', coordinates: [ring] },
  }));
  const json = JSON.stringify({ type: 'FeatureCollection', name: 'Fields', features });
  return format(json, { parser: 'json', printWidth: 100 });
}

/** Writes the sample project's content as files for data import. */
export async function writeDataFiles(directory: string, project: SampleProject): Promise<void> {
  await writeFile(join(directory, 'poles.csv'), formatPolesCsv(project));
  await writeFile(join(directory, 'walk.gpx'), formatWalkGpx(project));
  await writeFile(join(directory, 'fields.geojson'), await formatFieldsGeoJson(project));
}
