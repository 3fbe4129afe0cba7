import { listPaths } from '../../geo/geometry.ts';
import type { Bounds, Geometry, Position } from '../../geo/types.ts';
import { createEmptyBounds, extendBounds } from '../shapes.ts';

const MAX_SAMPLE_COUNT = 200;
const MAX_SAMPLE_VERTEX_COUNT = 64;

/** Keeps between half of `MAX_SAMPLE_COUNT` and all of it, evenly spread over the items. */
export class Sampler<Sample> {
  samples: Sample[] = [];
  count = 0;
  private stride = 1;

  /** Counts an item, and returns whether the caller should `add` its sample. */
  isNextSampled(): boolean {
    return this.count++ % this.stride === 0;
  }

  add(sample: Sample): void {
    if (this.samples.push(sample) < MAX_SAMPLE_COUNT) return;
    this.samples = this.samples.filter((_, index) => index % 2 === 0);
    this.stride *= 2;
  }
}

/** Returns the longest part, without holes and with few vertices. */
function reduceGeometry(geometry: Geometry): Geometry {
  const path = listPaths(geometry).reduce((longest, candidate) =>
    candidate.length > longest.length ? candidate : longest,
  );
  const stride = Math.ceil(path.length / MAX_SAMPLE_VERTEX_COUNT);
  const coordinates: Position[] = [];
  for (let index = 0; index < path.length - 1; index += stride)
    coordinates.push(path[index] as Position);
  coordinates.push(...path.slice(-1));
  if (geometry.type.endsWith('Polygon')) return { type: 'Polygon', coordinates: [coordinates] };
  const [first, second] = coordinates;
  return first && !second
    ? { type: 'Point', coordinates: first }
    : { type: 'LineString', coordinates };
}

/** The extent of a file's content, and enough of its shapes to draw a thumbnail. */
export class Overview {
  private readonly bounds = createEmptyBounds();

  getBounds(): Bounds | null {
    return Number.isFinite(this.bounds[0]) ? this.bounds : null;
  }

  addGeometry(sampler: Sampler<Geometry>, geometry: Geometry): void {
    extendBounds(this.bounds, geometry);
    if (sampler.isNextSampled()) sampler.add(reduceGeometry(geometry));
  }

  addTrackPoint(sampler: Sampler<Position>, position: Position): void {
    extendBounds(this.bounds, { type: 'Point', coordinates: position });
    if (sampler.isNextSampled()) sampler.add(position);
  }
}
