import type { Geometry } from '../../geo/types.ts';
import type { Checkpoint } from '../checkpoint.ts';
import { listColumns } from '../columns.ts';
import { readEscapedBatches } from '../escaped-batches.ts';
import { formatBatches } from '../format-batches.ts';
import { createNameAllocator } from '../names.ts';
import type { TableDataset, TableLayer } from '../tables.ts';
import { toTrackLineLayers } from '../track-layers.ts';
import { escapeXml, formatElement, XML_DECLARATION } from '../xml.ts';
import { escapeHtml, formatDescription } from './balloon.ts';
import { formatGeometry, formatPoint } from './geometry-text.ts';
import { createPlacemarkFormatter, type KmlArchive, type KmlLayer } from './placemark.ts';
import { formatLayerStyle } from './styles.ts';

/** Import recognises the app's own files by these ids. */
function toKmlLayer(layer: TableLayer, layerIndex: number): KmlLayer {
  const allocateName = createNameAllocator();
  const columns = listColumns(layer).map((field) => ({ name: allocateName(field.name), field }));
  const schemaId = `layer-${layerIndex + 1}`;
  return { layer, schemaId, styleId: `${schemaId}-style`, columns };
}

function formatSchema({ layer, schemaId, columns }: KmlLayer): string {
  const fields = columns.map(
    ({ name, field: { type } }) =>
      `<SimpleField name="${escapeXml(name)}" type="${type === 'number' ? 'double' : 'string'}"/>`,
  );
  return `<Schema name="${escapeXml(layer.name)}" id="${schemaId}">${fields.join('')}</Schema>\n`;
}

async function* formatFolder(
  kmlLayer: KmlLayer,
  archive: KmlArchive | null,
  checkpoint: Checkpoint,
): AsyncGenerator<string> {
  const formatPlacemark = createPlacemarkFormatter(kmlLayer, archive);
  yield `<Folder>${formatElement('name', kmlLayer.layer.name)}\n`;
  // What is escaped for the balloon is also XML for the same text.
  yield* formatBatches(readEscapedBatches(kmlLayer.layer, escapeHtml), (batch, index) => {
    const geometry = batch.geometries[index] as Geometry;
    return geometry.type === 'Point'
      ? formatPlacemark(batch, index, formatPoint(geometry.coordinates))
      : formatGeometry(geometry, checkpoint).then((text) => formatPlacemark(batch, index, text));
  });
  yield '</Folder>\n';
}

/** Yields a KML 2.2 document with a Folder for each layer and one for the tracks. */
export async function* formatKml(
  dataset: TableDataset,
  archive: KmlArchive | null,
  checkpoint: Checkpoint,
): AsyncGenerator<string> {
  const kmlLayers = [...dataset.layers, ...toTrackLineLayers(dataset.tracks)].map(toKmlLayer);
  yield `${XML_DECLARATION}<kml xmlns="http://www.opengis.net/kml/2.2"><Document>\n`;
  yield formatElement('name', dataset.name) + formatDescription(escapeHtml(dataset.description));
  yield kmlLayers.map(({ styleId, layer }) => formatLayerStyle(styleId, layer.color)).join('');
  yield kmlLayers.map(formatSchema).join('');
  for (const kmlLayer of kmlLayers) yield* formatFolder(kmlLayer, archive, checkpoint);
  yield '</Document></kml>\n';
}
