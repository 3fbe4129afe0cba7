import { calculateDistanceM } from '@offline-mapper/core/geo/distance.ts';
import type { Position } from '@offline-mapper/core/geo/types.ts';
import type { Point } from 'geojson';
import { expect, test } from './support/fixtures.ts';
import { zipPointShapefile } from './support/shapefile.ts';

const BRITISH_NATIONAL_GRID_PRJ =
  'PROJCS["British_National_Grid",GEOGCS["GCS_OSGB_1936",DATUM["D_OSGB_1936",SPHEROID["Airy_1830",6377563.396,299.3249646]],PRIMEM["Greenwich",0.0],UNIT["Degree",0.0174532925199433]],PROJECTION["Transverse_Mercator"],PARAMETER["False_Easting",400000.0],PARAMETER["False_Northing",-100000.0],PARAMETER["Central_Meridian",-2.0],PARAMETER["Scale_Factor",0.9996012717],PARAMETER["Latitude_Of_Origin",49.0],UNIT["Meter",1.0]]';

/** From `gdaltransform`, for 530000 E, 180000 N. Without the datum shift it is over 100 m off. */
const EXPECTED_POSITION: Position = [-0.128354, 51.503991];

test('a Shapefile in a national grid, opened from another app, shows on the map at its position', async ({
  app,
  map,
  system,
}) => {
  await app.startEmptyProject();
  const buffer = zipPointShapefile('Benchmarks', [530_000, 180_000], BRITISH_NATIONAL_GRID_PRJ);

  await system.openWith({ name: 'benchmarks.zip', mimeType: 'application/zip', buffer });
  await expect(app.getText('Benchmarks')).toBeVisible();
  await app.press('Import');

  await expect(app.getText('Data imported')).toBeVisible();
  // The map holds only the features around its view.
  await expect.poll(() => map.getFeatures('features')).toHaveLength(1);
  const [feature] = await map.getFeatures('features');
  const position = (feature?.geometry as Point).coordinates as Position;
  expect(calculateDistanceM(position, EXPECTED_POSITION)).toBeLessThan(5);
});
