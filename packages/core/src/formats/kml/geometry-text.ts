import type { Geometry, Position } from '../../geo/types.ts';
import { wrapPosition } from '../antimeridian.ts';
import type { Checkpoint } from '../checkpoint.ts';
import { joinParts, joinSlices } from '../slices.ts';

/** Google Earth joins vertices the short way, so a shape crosses the antimeridian uncut. */
function formatPosition(position: Position): string {
  // A tuple is a JSON array without its brackets, and one native call formats all of its numbers.
  return JSON.stringify(wrapPosition(position)).slice(1, -1);
}

export function formatPoint(position: Position): string {
  return `<Point><coordinates>${formatPosition(position)}</coordinates></Point>`;
}

async function formatCoordinates(path: Position[], checkpoint: Checkpoint): Promise<string> {
  const formatSlice = (slice: Position[]): string => slice.map(formatPosition).join(' ');
  return `<coordinates>${await joinSlices(path, ' ', formatSlice, checkpoint)}</coordinates>`;
}

/** Tessellation makes a line follow the terrain. */
async function formatLineString(path: Position[], checkpoint: Checkpoint): Promise<string> {
  const coordinates = await formatCoordinates(path, checkpoint);
  return `<LineString><tessellate>1</tessellate>${coordinates}</LineString>`;
}

async function formatPolygon(rings: Position[][], checkpoint: Checkpoint): Promise<string> {
  const boundaries = await joinParts(rings, '', async (ring, index) => {
    const tagName = index === 0 ? 'outerBoundaryIs' : 'innerBoundaryIs';
    const coordinates = await formatCoordinates(ring, checkpoint);
    return `<${tagName}><LinearRing>${coordinates}</LinearRing></${tagName}>`;
  });
  return `<Polygon><tessellate>1</tessellate>${boundaries}</Polygon>`;
}

function formatMultiGeometry(parts: string): string {
  return `<MultiGeometry>${parts}</MultiGeometry>`;
}

export async function formatGeometry(
  { type, coordinates }: Geometry,
  checkpoint: Checkpoint,
): Promise<string> {
  switch (type) {
    case 'Point':
      return formatPoint(coordinates);
    case 'LineString':
      return formatLineString(coordinates, checkpoint);
    case 'Polygon':
      return formatPolygon(coordinates, checkpoint);
    case 'MultiPoint':
      return formatMultiGeometry(
        await joinSlices(coordinates, '', (slice) => slice.map(formatPoint).join(''), checkpoint),
      );
    case 'MultiLineString':
      return formatMultiGeometry(
        await joinParts(coordinates, '', (path) => formatLineString(path, checkpoint)),
      );
    case 'MultiPolygon':
      return formatMultiGeometry(
        await joinParts(coordinates, '', (rings) => formatPolygon(rings, checkpoint)),
      );
  }
}
