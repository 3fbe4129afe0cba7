import { cutAtAntimeridian } from '../antimeridian.ts';
import type { Checkpoint } from '../checkpoint.ts';
import { buildRow, listColumns } from '../columns.ts';
import type { DataFeature, DataLayer, Dataset } from '../dataset.ts';
import { formatBatches } from '../format-batches.ts';
import { createNameAllocator } from '../names.ts';
import { writeText, type Output } from '../output.ts';
import { orientPolygons } from '../shapes.ts';
import { formatNestedPaths, type ListSyntax } from '../slices.ts';
import { toTrackLineLayers } from '../track-layers.ts';

const JSON_SYNTAX: ListSyntax = {
  start: '[',
  end: ']',
  formatSlice: (slice) => JSON.stringify(slice).slice(1, -1),
};

/** Properties are joined as text: an object would reorder "2024" and swallow "__proto__". */
function createFeatureFormatter(
  layer: DataLayer,
): (feature: DataFeature, geometryJson: string) => string {
  const allocateName = createNameAllocator(['layer']);
  const keys = listColumns(layer).map(({ name }) => `,${JSON.stringify(allocateName(name))}:`);
  const layerProperty = `"layer":${JSON.stringify(layer.name)}`;
  return (feature, geometryJson) => {
    let properties = layerProperty;
    buildRow(layer, feature).forEach((value, index) => {
      properties += keys[index] + JSON.stringify(value);
    });
    const id = feature.id === null ? '' : `"id":${JSON.stringify(feature.id)},`;
    return `{"type":"Feature",${id}"properties":{${properties}},"geometry":${geometryJson}}`;
  };
}

async function* formatGeoJson(dataset: Dataset, checkpoint: Checkpoint): AsyncGenerator<string> {
  yield `{"type":"FeatureCollection","name":${JSON.stringify(dataset.name)},"features":[`;
  let featureCount = 0;
  for (const layer of [...dataset.layers, ...toTrackLineLayers(dataset.tracks)]) {
    const formatFeature = createFeatureFormatter(layer);
    yield* formatBatches(layer.readFeatures(), (feature) => {
      const { type, coordinates } = orientPolygons(
        cutAtAntimeridian(feature.geometry),
        'counterclockwise',
      );
      const separator = featureCount++ === 0 ? '\n' : ',\n';
      const formatItem = (coordinatesJson: string): string =>
        separator + formatFeature(feature, `{"type":"${type}","coordinates":${coordinatesJson}}`);
      return type === 'Point'
        ? formatItem(JSON.stringify(coordinates))
        : formatNestedPaths(coordinates, JSON_SYNTAX, checkpoint).then(formatItem);
    });
  }
  yield '\n]}\n';
}

/** Writes one RFC 7946 FeatureCollection, whose features have a `layer` property. */
export function writeGeoJson(dataset: Dataset, output: Output): Promise<void> {
  return writeText(output, formatGeoJson(dataset, output.checkpoint));
}
