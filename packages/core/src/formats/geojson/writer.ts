import { cutAtAntimeridian } from '../antimeridian.ts';
import { buildRow, listColumns } from '../columns.ts';
import type { DataFeature, DataLayer, Dataset } from '../dataset.ts';
import { createNameAllocator } from '../names.ts';
import { writeText, type Output } from '../output.ts';
import { orientPolygons } from '../shapes.ts';
import { toTrackLineLayers } from '../track-layers.ts';

/** Properties are joined as text: an object would reorder "2024" and swallow "__proto__". */
function createFeatureFormatter(layer: DataLayer): (feature: DataFeature) => string {
  const allocateName = createNameAllocator(['layer']);
  const keys = listColumns(layer).map(({ name }) => `,${JSON.stringify(allocateName(name))}:`);
  const layerProperty = `"layer":${JSON.stringify(layer.name)}`;
  return (feature) => {
    let properties = layerProperty;
    buildRow(layer, feature).forEach((value, index) => {
      properties += keys[index] + JSON.stringify(value);
    });
    const id = feature.id === null ? '' : `"id":${JSON.stringify(feature.id)},`;
    const geometry = orientPolygons(cutAtAntimeridian(feature.geometry), 'counterclockwise');
    return `{"type":"Feature",${id}"properties":{${properties}},"geometry":${JSON.stringify(geometry)}}`;
  };
}

async function* formatGeoJson(dataset: Dataset): AsyncGenerator<string> {
  yield `{"type":"FeatureCollection","name":${JSON.stringify(dataset.name)},"features":[`;
  let separator = '\n';
  for (const layer of [...dataset.layers, ...toTrackLineLayers(dataset.tracks)]) {
    const formatFeature = createFeatureFormatter(layer);
    for await (const features of layer.readFeatures()) {
      if (features.length === 0) continue;
      yield separator + features.map(formatFeature).join(',\n');
      separator = ',\n';
    }
  }
  yield '\n]}\n';
}

/** Writes one RFC 7946 FeatureCollection, whose features have a `layer` property. */
export function writeGeoJson(dataset: Dataset, output: Output): Promise<void> {
  return writeText(output, formatGeoJson(dataset));
}
