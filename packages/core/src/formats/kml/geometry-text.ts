import type { Geometry, Position } from '../../geo/types.ts';
import { wrapPosition } from '../antimeridian.ts';

/** Google Earth joins vertices the short way, so a shape crosses the antimeridian uncut. */
function formatPosition(position: Position): string {
  return wrapPosition(position).join(',');
}

function formatCoordinates(path: readonly Position[]): string {
  return `<coordinates>${path.map(formatPosition).join(' ')}</coordinates>`;
}

function formatPoint(position: Position): string {
  return `<Point><coordinates>${formatPosition(position)}</coordinates></Point>`;
}

/** Tessellation makes a line follow the terrain. */
function formatLineString(path: readonly Position[]): string {
  return `<LineString><tessellate>1</tessellate>${formatCoordinates(path)}</LineString>`;
}

function formatPolygon(rings: readonly Position[][]): string {
  const boundaries = rings.map((ring, index) => {
    const tagName = index === 0 ? 'outerBoundaryIs' : 'innerBoundaryIs';
    return `<${tagName}><LinearRing>${formatCoordinates(ring)}</LinearRing></${tagName}>`;
  });
  return `<Polygon><tessellate>1</tessellate>${boundaries.join('')}</Polygon>`;
}

function formatMultiGeometry(parts: readonly string[]): string {
  return `<MultiGeometry>${parts.join('')}</MultiGeometry>`;
}

export function formatGeometry({ type, coordinates }: Geometry): string {
  switch (type) {
    case 'Point':
      return formatPoint(coordinates);
    case 'LineString':
      return formatLineString(coordinates);
    case 'Polygon':
      return formatPolygon(coordinates);
    case 'MultiPoint':
      return formatMultiGeometry(coordinates.map(formatPoint));
    case 'MultiLineString':
      return formatMultiGeometry(coordinates.map(formatLineString));
    case 'MultiPolygon':
      return formatMultiGeometry(coordinates.map(formatPolygon));
  }
}
