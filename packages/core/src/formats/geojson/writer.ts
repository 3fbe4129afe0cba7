import type { Geometry } from '../../geo/types.ts';
import { cutAtAntimeridian } from '../antimeridian.ts';
import type { Checkpoint } from '../checkpoint.ts';
import { listColumns } from '../columns.ts';
import { formatBatches } from '../format-batches.ts';
import { createNameAllocator } from '../names.ts';
import { writeText, type Output } from '../output.ts';
import { orientPolygons } from '../shapes.ts';
import { formatNestedPaths, type ListSyntax } from '../slices.ts';
import type { TableBatch, TableDataset, TableLayer } from '../tables.ts';
import { toTrackLineLayers } from '../track-layers.ts';

const JSON_SYNTAX: ListSyntax = {
  start: '[',
  end: ']',
  formatSlice: (slice) => JSON.stringify(slice).slice(1, -1),
};

/** Properties are joined as text: an object would reorder "2024" and swallow "__proto__". */
function createFeatureFormatter(
  layer: TableLayer,
): (batch: TableBatch, index: number, geometryJson: string) => string {
  const allocateName = createNameAllocator(['layer']);
  const keys = listColumns(layer).map(({ name }) => `,${JSON.stringify(allocateName(name))}:`);
  const layerProperty = `"layer":${JSON.stringify(layer.name)}`;
  return ({ ids, columns }, index, geometryJson) => {
    let properties = layerProperty;
    columns.forEach((column, columnIndex) => {
      properties += keys[columnIndex] + JSON.stringify(column[index]);
    });
    const id = ids[index] === null ? '' : `"id":${JSON.stringify(ids[index])},`;
    return `{"type":"Feature",${id}"properties":{${properties}},"geometry":${geometryJson}}`;
  };
}

async function* formatGeoJson(
  dataset: TableDataset,
  checkpoint: Checkpoint,
): AsyncGenerator<string> {
  yield `{"type":"FeatureCollection","name":${JSON.stringify(dataset.name)},"features":[`;
  let featureCount = 0;
  for (const layer of [...dataset.layers, ...toTrackLineLayers(dataset.tracks)]) {
    const formatFeature = createFeatureFormatter(layer);
    yield* formatBatches(layer.readBatches(), (batch, index) => {
      const { type, coordinates } = orientPolygons(
        cutAtAntimeridian(batch.geometries[index] as Geometry),
        'counterclockwise',
      );
      const separator = featureCount++ === 0 ? '\n' : ',\n';
      const formatItem = (coordinatesJson: string): string =>
        separator +
        formatFeature(batch, index, `{"type":"${type}","coordinates":${coordinatesJson}}`);
      return type === 'Point'
        ? formatItem(JSON.stringify(coordinates))
        : formatNestedPaths(coordinates, JSON_SYNTAX, checkpoint).then(formatItem);
    });
  }
  yield '\n]}\n';
}

/** Writes one RFC 7946 FeatureCollection, whose features have a `layer` property. */
export function writeGeoJson(dataset: TableDataset, output: Output): Promise<void> {
  return writeText(output, formatGeoJson(dataset, output.checkpoint));
}
