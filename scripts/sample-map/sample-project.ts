import { areaD } from 'clipper2-ts';
import { closeRing, measureClearanceM, sampleStations } from './geometry.ts';
import { sampleGrid, type Grid } from './grid.ts';
import type { Field, LandUse } from './land-cover.ts';
import { POWER_LINE, WALK } from './layout.ts';
import { unprojectPoint } from './projection.ts';

type Position = [longitude: number, latitude: number];

export interface SampleProject {
  poles: Position[];
  fields: { name: string; crop: string; ring: Position[] }[];
  walk: [...Position, altitudeM: number][];
}

const POLE_SPACING_M = 47;
const WALK_SPACING_M = 10;
const MIN_FIELD_AREA_M2 = 6000;
/** Leaves out the fields whose boundary steps around gardens. */
const MAX_FIELD_VERTEX_COUNT = 6;
const FIELD_NAMES = ['Mill field', 'Long acre', 'Bridge field', 'Church piece', 'Brook field'];

const CROP_NAMES: Record<LandUse, string> = {
  wheat: 'Wheat',
  barley: 'Barley',
  meadow: 'Hay',
  clover: 'Clover',
  orchard: 'Apples',
  pasture: 'Grass',
};

/** Returns survey data that lines up with the drawn sheet. */
export function createSampleProject(terrain: Grid, fields: Field[]): SampleProject {
  const poles = sampleStations(POWER_LINE, POLE_SPACING_M);
  const middlePoles = poles.slice(9, -9);
  const nearestFields = fields
    .filter(({ ring }) => areaD(ring) > MIN_FIELD_AREA_M2 && ring.length <= MAX_FIELD_VERTEX_COUNT)
    .sort(
      (a, b) => measureClearanceM(a.center, middlePoles) - measureClearanceM(b.center, middlePoles),
    )
    .slice(0, FIELD_NAMES.length);
  return {
    poles: poles.map(unprojectPoint),
    fields: nearestFields.map(({ ring, landUse }, index) => ({
      name: FIELD_NAMES[index] ?? '',
      crop: CROP_NAMES[landUse],
      // Rings run clockwise on the sheet, and GeoJSON's run anticlockwise.
      ring: closeRing(ring).reverse().map(unprojectPoint),
    })),
    walk: closeRing(sampleStations(WALK, WALK_SPACING_M)).map((point) => [
      ...unprojectPoint(point),
      Number(sampleGrid(terrain, point).toFixed(1)),
    ]),
  };
}
