import { measureClearanceM, offsetStation, sampleStations, type Path } from './geometry.ts';
import type { Landscape } from './landscape.ts';
import { BRIDGE_LANE, CHURCH, RIVER, ROADS, type RoadClass } from './layout.ts';
import { COLORS, type Scale } from './style.ts';
import { drawCircles, drawLines, drawRings } from './svg.ts';

const BRIDGE = sampleStations(BRIDGE_LANE, 1).reduce((nearest, station) =>
  measureClearanceM(station, RIVER) < measureClearanceM(nearest, RIVER) ? station : nearest,
);

function listRoads(roadClass: RoadClass): Path[] {
  return ROADS.filter((road) => road.roadClass === roadClass).map(({ path }) => path);
}

export function drawRoads({ zoom, unitM }: Scale): string {
  const mainWidthM = 6.5 + 2.4 * unitM;
  const laneWidthM = 3.8 + 1.3 * unitM;
  const trackWidthM = 2 + 0.9 * unitM;
  const casingM = 1.5 * unitM;
  const createDashes = (dash: number, gap: number): Record<string, string> => ({
    'stroke-dasharray': `${dash * unitM} ${gap * unitM}`,
    'stroke-linecap': 'butt',
  });
  return [
    zoom >= 13 ? drawLines(listRoads('footpath'), COLORS.ink, unitM, createDashes(5, 3)) : '',
    drawLines(listRoads('track'), COLORS.roadCasing, trackWidthM + casingM, createDashes(7, 3)),
    drawLines(listRoads('lane'), COLORS.roadCasing, laneWidthM + casingM),
    drawLines(listRoads('main'), COLORS.roadCasing, mainWidthM + casingM),
    drawLines(listRoads('track'), COLORS.halo, trackWidthM),
    drawLines(listRoads('lane'), COLORS.lane, laneWidthM),
    drawLines(listRoads('main'), COLORS.mainRoad, mainWidthM),
    drawLines(createParapets(laneWidthM / 2 + casingM / 2), COLORS.ink, 1.4 * unitM),
  ].join('');
}

/** The bridge symbol: a line on each side of the lane, with its ends splayed. */
function createParapets(offsetM: number): Path[] {
  return [-1, 1].map((side) => [
    offsetStation(BRIDGE, -16, side * (offsetM + 4)),
    offsetStation(BRIDGE, -12, side * offsetM),
    offsetStation(BRIDGE, 12, side * offsetM),
    offsetStation(BRIDGE, 16, side * (offsetM + 4)),
  ]);
}

export function drawBuildings({ buildings }: Landscape, { unitM }: Scale): string {
  const wings = buildings.flatMap((building) => building.wings);
  const tower = offsetStation(CHURCH, -16, 0);
  const radiusM = 5.5 + 1.6 * unitM;
  const cross = [0, Math.PI / 2].map((angleRad) =>
    [-0.6, 0.6].map((fraction) => offsetStation({ ...tower, angleRad }, fraction * radiusM, 0)),
  );
  return [
    drawRings(wings, { fill: COLORS.building }),
    drawCircles([tower], radiusM, { fill: COLORS.lane, stroke: COLORS.ink, 'stroke-width': unitM }),
    drawLines(cross, COLORS.ink, 0.22 * radiusM),
  ].join('');
}
