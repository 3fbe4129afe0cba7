import { createDataFeature, type DataFeature, type DataLayer } from '../formats/dataset.ts';
import { calculateScreenDistancePx } from '../geo/mercator.ts';
import { buildArrowhead } from '../geo/stroke.ts';
import type { Geometry } from '../geo/types.ts';
import type { Mark } from '../model/mark.ts';

/** A file has no zoom, so an arrowhead is sized by its shaft. */
const BARB_LENGTH_RATIO = 0.15;

function toMarkGeometry(mark: Mark): Geometry {
  if (mark.kind === 'text') return mark.geometry;
  const paths = [mark.geometry.coordinates];
  const [tail, tip] = mark.geometry.coordinates;
  if (mark.kind === 'arrow' && tail && tip) {
    const barbLengthPx = BARB_LENGTH_RATIO * calculateScreenDistancePx(tail, tip, 0);
    paths.push(buildArrowhead([tail, tip], barbLengthPx, 0));
  }
  return { type: 'MultiLineString', coordinates: paths };
}

function toMarkFeature(mark: Mark): DataFeature {
  const { kind, text, color, widthPx } = mark;
  const feature = createDataFeature(toMarkGeometry(mark), [text, kind, color, widthPx]);
  return { ...feature, markStyle: { color, widthPx } };
}

function toMarkLayer(
  name: string,
  geometryType: 'point' | 'line',
  marks: readonly Mark[],
): DataLayer {
  return {
    name,
    geometryType,
    hasMultiGeometry: geometryType === 'line',
    color: null,
    fields: [
      { name: 'text', type: 'text' },
      { name: 'kind', type: 'text' },
      { name: 'color', type: 'text' },
      { name: 'width_px', type: 'number' },
    ],
    titleFieldIndex: 0,
    hasMetadata: false,
    featureCount: marks.length,
    async *readFeatures() {
      yield marks.map(toMarkFeature);
    },
  };
}

/** Returns the layers `mark_texts` and `mark_lines`, each only if it has marks. */
export function toMarkLayers(marks: readonly Mark[]): DataLayer[] {
  return [
    toMarkLayer(
      'mark_texts',
      'point',
      marks.filter(({ kind }) => kind === 'text'),
    ),
    toMarkLayer(
      'mark_lines',
      'line',
      marks.filter(({ kind }) => kind !== 'text'),
    ),
  ].filter(({ featureCount }) => featureCount > 0);
}
