import { METADATA_COLUMNS, type Column } from '../columns.ts';
import type { DataAttachment, DataField } from '../dataset.ts';
import type { TableBatch, TableLayer } from '../tables.ts';
import { escapeXml } from '../xml.ts';
import { escapeHtml, formatAttachmentLink, formatDescription } from './balloon.ts';
import { formatMarkStyle } from './styles.ts';

/** The KMZ that the document goes into. */
export interface KmlArchive {
  /** Schedules the attachment for the archive and returns its relative URL. */
  addAttachment(attachment: DataAttachment): string;
}

export interface KmlColumn {
  /** Unique within the layer. */
  name: string;
  field: DataField;
}

/** A layer with the names that the document gives it. */
export interface KmlLayer {
  layer: TableLayer;
  schemaId: string;
  styleId: string;
  /** One for each column of a batch. */
  columns: KmlColumn[];
}

type RowFormatter = (columns: readonly Column[], rowIndex: number) => string;

/** The markup around the values of a row. */
interface ListMarkup {
  start: string;
  /** One for each column, or null to leave it out. */
  itemStarts: (string | null)[];
  itemEnd: string;
  end: string;
}

/**
 * Returns a formatter of a row's values that are not null, which gives '' when there are none. The
 * time goes with the number of concatenations, so adjacent markup is joined beforehand.
 */
function createListFormatter({ start, itemStarts, itemEnd, end }: ListMarkup): RowFormatter {
  const indexes = itemStarts.flatMap((itemStart, index) => (itemStart === null ? [] : [index]));
  const firstPrefixes = itemStarts.map((itemStart) => [start, itemStart].join(''));
  const laterPrefixes = itemStarts.map((itemStart) => [itemEnd, itemStart].join(''));
  const suffix = [itemEnd, end].join('');
  return (columns, rowIndex) => {
    let text = '';
    let prefixes = firstPrefixes;
    for (let itemIndex = 0; itemIndex < indexes.length; itemIndex++) {
      const index = indexes[itemIndex] as number;
      const value = (columns[index] as Column)[rowIndex];
      if (value === null) continue;
      text += (prefixes[index] as string) + value;
      prefixes = laterPrefixes;
    }
    return text && text + suffix;
  };
}

function createSchemaDataFormatter({ schemaId, columns }: KmlLayer): RowFormatter {
  return createListFormatter({
    start: `<ExtendedData><SchemaData schemaUrl="#${schemaId}">`,
    itemStarts: columns.map(({ name }) => `<SimpleData name="${escapeXml(name)}">`),
    itemEnd: '</SimpleData>',
    end: '</SchemaData></ExtendedData>',
  });
}

/**
 * Inside a KMZ, GDAL, and so QGIS, drops typed SchemaData but reads plain Data. The types are then
 * only in the Schema that has the Folder's name.
 */
function createPlainDataFormatter({ columns }: KmlLayer): RowFormatter {
  return createListFormatter({
    start: '<ExtendedData>',
    itemStarts: columns.map(({ name }) => `<Data name="${escapeXml(name)}"><value>`),
    itemEnd: '</value></Data>',
    end: '</ExtendedData>',
  });
}

/** The balloon's table has every column but the title and the metadata. */
function createTableFormatter({ layer, columns }: KmlLayer): RowFormatter {
  return createListFormatter({
    start: '<table>',
    itemStarts: columns.map(({ name, field }, index) =>
      index === layer.titleFieldIndex || METADATA_COLUMNS.includes(field)
        ? null
        : `<tr><td>${escapeHtml(name)}</td><td>`,
    ),
    itemEnd: '</td></tr>',
    end: '</table>',
  });
}

function formatAttachmentLinks(
  attachments: readonly DataAttachment[],
  archive: KmlArchive,
): string {
  return attachments
    .map((attachment) => formatAttachmentLink(attachment, archive.addAttachment(attachment)))
    .join('');
}

/**
 * Each placemark has its own balloon, rather than a template in the layer's style: a template would
 * interpret the values as HTML, and viewers without templates would show no values. The
 * batch's text must be escaped.
 */
export function createPlacemarkFormatter(
  kmlLayer: KmlLayer,
  archive: KmlArchive | null,
): (batch: TableBatch, index: number, geometryText: string) => string {
  const { layer, styleId } = kmlLayer;
  const formatData = (archive ? createPlainDataFormatter : createSchemaDataFormatter)(kmlLayer);
  const formatTable = createTableFormatter(kmlLayer);
  const styleUrl = `<styleUrl>#${styleId}</styleUrl>`;
  return ({ columns, attachments, markStyles }, index, geometryText) => {
    const titles = layer.titleFieldIndex === null ? undefined : columns[layer.titleFieldIndex];
    const title = `${titles?.[index] ?? ''}`;
    const links = archive ? formatAttachmentLinks(attachments[index] ?? [], archive) : '';
    const balloon = (title && `<h3>${title}</h3>`) + formatTable(columns, index) + links;
    const markStyle = markStyles[index];
    return (
      `<Placemark>${title && `<name>${title}</name>`}<Snippet maxLines="0"/>` +
      formatDescription(balloon) +
      styleUrl +
      (markStyle ? formatMarkStyle(markStyle) : '') +
      formatData(columns, index) +
      geometryText +
      '</Placemark>\n'
    );
  };
}
