import type { MarkStyle } from '../../model/mark.ts';
import type { Checkpoint } from '../checkpoint.ts';
import { buildRow, listColumns, METADATA_COLUMNS } from '../columns.ts';
import type { DataAttachment, DataFeature, DataLayer, Dataset } from '../dataset.ts';
import { createNameAllocator } from '../names.ts';
import { toTrackLineLayers } from '../track-layers.ts';
import { escapeXml, formatElement, XML_DECLARATION } from '../xml.ts';
import { escapeHtml, formatAttachmentLink, formatDescription } from './balloon.ts';
import { formatGeometry, formatPoint } from './geometry-text.ts';

/** The KMZ that the document goes into. */
export interface KmlArchive {
  /** Schedules the attachment for the archive and returns its relative URL. */
  addAttachment(attachment: DataAttachment): string;
}

/** A white icon takes the layer's colour. Google Earth has this one built in. */
const ICON_URL = 'http://maps.google.com/mapfiles/kml/shapes/placemark_circle.png';

const OPAQUE_ALPHA = 'ff';
const FILL_ALPHA = '4d';

interface KmlColumn {
  name: string;
  type: 'string' | 'double';
  dataStartTag: string;
  dataEndTag: string;
  /** The start of the column's row in the balloon, or null for the title and the metadata. */
  rowStartHtml: string | null;
}

interface KmlLayer {
  layer: DataLayer;
  /** Of the layer's style and schema. */
  id: string;
  columns: KmlColumn[];
}

/**
 * Inside a KMZ, GDAL, and so QGIS, drops typed SchemaData but reads plain Data. The types are then
 * only in the Schema that has the Folder's name.
 */
function toKmlLayer(layer: DataLayer, layerIndex: number, isInArchive: boolean): KmlLayer {
  const allocateName = createNameAllocator();
  const columns = listColumns(layer).map((column, index): KmlColumn => {
    const name = allocateName(column.name);
    const isInBalloon = index !== layer.titleFieldIndex && !METADATA_COLUMNS.includes(column);
    return {
      name,
      type: column.type === 'number' ? 'double' : 'string',
      dataStartTag: isInArchive
        ? `<Data name="${escapeXml(name)}"><value>`
        : `<SimpleData name="${escapeXml(name)}">`,
      dataEndTag: isInArchive ? '</value></Data>' : '</SimpleData>',
      rowStartHtml: isInBalloon ? `<tr><td>${escapeHtml(name)}</td><td>` : null,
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

/** An icon of scale 0 leaves only the label of a text mark. */
function formatMarkStyle({ color, widthPx }: MarkStyle): string {
  const colorElement = formatColor(color, OPAQUE_ALPHA);
  return (
    `<Style><IconStyle><scale>0</scale></IconStyle><LabelStyle>${colorElement}</LabelStyle>` +
    `<LineStyle>${colorElement}<width>${widthPx}</width></LineStyle></Style>`
  );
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
  geometryText: string,
  archive: KmlArchive | null,
): string {
  const row = buildRow(layer, feature);
  const fieldCount = layer.fields.length;
  let title = '';
  let data = '';
  let rowsHtml = '';
  columns.forEach((column, index) => {
    const value = row[index] ?? null;
    if (value === null) return;
    // Only a field can hold markup. What is escaped for the balloon is also XML for the same text.
    const text = typeof value === 'string' && index < fieldCount ? escapeHtml(value) : `${value}`;
    data += column.dataStartTag + text + column.dataEndTag;
    if (column.rowStartHtml) rowsHtml += column.rowStartHtml + text + '</td></tr>';
    else if (index === layer.titleFieldIndex) title = text;
  });
  let html = (title && `<h3>${title}</h3>`) + (rowsHtml && `<table>${rowsHtml}</table>`);
  if (archive) {
    for (const attachment of feature.attachments) {
      html += formatAttachmentLink(attachment, archive.addAttachment(attachment));
    }
  }
  const extendedData = archive ? data : `<SchemaData schemaUrl="#${id}">${data}</SchemaData>`;
  return (
    `<Placemark>${title && `<name>${title}</name>`}<Snippet maxLines="0"/>${formatDescription(html)}` +
    `<styleUrl>#${id}-style</styleUrl>${feature.markStyle ? formatMarkStyle(feature.markStyle) : ''}` +
    `<ExtendedData>${extendedData}</ExtendedData>${geometryText}</Placemark>\n`
  );
}

/** Yields a KML 2.2 document with a Folder for each layer and one for the tracks. */
export async function* formatKml(
  dataset: Dataset,
  archive: KmlArchive | null,
  checkpoint: Checkpoint,
): AsyncGenerator<string> {
  const kmlLayers = [...dataset.layers, ...toTrackLineLayers(dataset.tracks)].map((layer, index) =>
    toKmlLayer(layer, index, archive !== null),
  );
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
      let text = '';
      for (const feature of features) {
        const { geometry } = feature;
        // Awaiting would cost a point more than formatting it.
        const geometryText =
          geometry.type === 'Point'
            ? formatPoint(geometry.coordinates)
            : await formatGeometry(geometry, checkpoint);
        text += formatPlacemark(kmlLayer, feature, geometryText, archive);
      }
      yield text;
    }
    yield '</Folder>\n';
  }
  yield '</Document></kml>\n';
}
