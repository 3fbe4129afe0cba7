import { buildRow, getTitle, listColumns } from '../columns.ts';
import type { DataAttachment, DataFeature, DataLayer, Dataset } from '../dataset.ts';
import { createNameAllocator } from '../names.ts';
import { toTrackLineLayers } from '../track-layers.ts';
import { escapeXml, formatElement, XML_DECLARATION } from '../xml.ts';
import { escapeHtml, formatAttachmentLink, formatDescription } from './balloon.ts';
import { formatGeometry } from './geometry-text.ts';

/** Schedules the attachment for the archive and returns its relative URL. */
export type AddAttachment = (attachment: DataAttachment) => string;

/** A white icon takes the layer's colour. Google Earth has this one built in. */
const ICON_URL = 'http://maps.google.com/mapfiles/kml/shapes/placemark_circle.png';

const OPAQUE_ALPHA = 'ff';
const FILL_ALPHA = '4d';

interface KmlColumn {
  name: string;
  type: 'string' | 'double';
  dataStartTag: string;
  /** The start of the column's row in the balloon, or null for the title. */
  rowStartHtml: string | null;
}

interface KmlLayer {
  layer: DataLayer;
  /** Of the layer's style and schema. */
  id: string;
  columns: KmlColumn[];
}

function toKmlLayer(layer: DataLayer, layerIndex: number): KmlLayer {
  const allocateName = createNameAllocator();
  const columns = listColumns(layer).map((column, index): KmlColumn => {
    const name = allocateName(column.name);
    return {
      name,
      type: column.type === 'number' ? 'double' : 'string',
      dataStartTag: `<SimpleData name="${escapeXml(name)}">`,
      rowStartHtml: index === layer.titleFieldIndex ? null : `<tr><td>${escapeHtml(name)}</td><td>`,
    };
  });
  return { layer, id: `layer-${layerIndex + 1}`, columns };
}

/** Converts `#RRGGBB` to KML's `aabbggrr`. */
function formatColor(color: string, alpha: string): string {
  const channels = color.slice(5, 7) + color.slice(3, 5) + color.slice(1, 3);
  return `<color>${alpha}${channels.toLowerCase()}</color>`;
}

function formatStyle({ layer: { color }, id }: KmlLayer): string {
  const colorStyles =
    color === null
      ? ''
      : `<IconStyle>${formatColor(color, OPAQUE_ALPHA)}<Icon><href>${ICON_URL}</href></Icon></IconStyle>` +
        `<LineStyle>${formatColor(color, OPAQUE_ALPHA)}<width>3</width></LineStyle>` +
        `<PolyStyle>${formatColor(color, FILL_ALPHA)}</PolyStyle>`;
  // The default balloon would interpret the name and the ExtendedData as HTML.
  const balloonStyle = '<BalloonStyle><text>$[description]</text></BalloonStyle>';
  return `<Style id="${id}-style">${colorStyles}${balloonStyle}</Style>\n`;
}

function formatSchema({ layer, id, columns }: KmlLayer): string {
  const fields = columns.map(
    ({ name, type }) => `<SimpleField name="${escapeXml(name)}" type="${type}"/>`,
  );
  return `<Schema name="${escapeXml(layer.name)}" id="${id}">${fields.join('')}</Schema>\n`;
}

function formatPlacemark(
  { layer, id, columns }: KmlLayer,
  feature: DataFeature,
  addAttachment: AddAttachment | null,
): string {
  const row = buildRow(layer, feature);
  let data = '';
  let rowsHtml = '';
  columns.forEach(({ dataStartTag, rowStartHtml }, index) => {
    const value = row[index] ?? null;
    if (value === null) return;
    const isText = typeof value === 'string';
    data += `${dataStartTag}${isText ? escapeXml(value) : value}</SimpleData>`;
    if (rowStartHtml) rowsHtml += `${rowStartHtml}${isText ? escapeHtml(value) : value}</td></tr>`;
  });
  const title = getTitle(layer, feature);
  let html =
    (title && `<h3>${escapeHtml(title)}</h3>`) + (rowsHtml && `<table>${rowsHtml}</table>`);
  if (addAttachment) {
    for (const attachment of feature.attachments) {
      html += formatAttachmentLink(attachment, addAttachment(attachment));
    }
  }
  return (
    `<Placemark>${formatElement('name', title)}<Snippet maxLines="0"/>${formatDescription(html)}` +
    `<styleUrl>#${id}-style</styleUrl>` +
    `<ExtendedData><SchemaData schemaUrl="#${id}">${data}</SchemaData></ExtendedData>` +
    `${formatGeometry(feature.geometry)}</Placemark>\n`
  );
}

/** Yields a KML 2.2 document with a Folder for each layer and one for the tracks. */
export async function* formatKml(
  dataset: Dataset,
  addAttachment: AddAttachment | null,
): AsyncGenerator<string> {
  const kmlLayers = [...dataset.layers, ...toTrackLineLayers(dataset.tracks)].map(toKmlLayer);
  yield (
    `${XML_DECLARATION}<kml xmlns="http://www.opengis.net/kml/2.2"><Document>\n` +
    formatElement('name', dataset.name) +
    formatDescription(escapeHtml(dataset.description)) +
    kmlLayers.map(formatStyle).join('') +
    kmlLayers.map(formatSchema).join('')
  );
  for (const kmlLayer of kmlLayers) {
    yield `<Folder>${formatElement('name', kmlLayer.layer.name)}\n`;
    for await (const features of kmlLayer.layer.readFeatures()) {
      yield features.map((feature) => formatPlacemark(kmlLayer, feature, addAttachment)).join('');
    }
    yield '</Folder>\n';
  }
  yield '</Document></kml>\n';
}
