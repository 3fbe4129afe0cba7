import { WGS84_CODE } from '../../geo/crs/crs.ts';
import type { ColumnKind } from '../reading/columns.ts';
import type { RecordSink, SourceRecord, SourceTable } from '../reading/source.ts';
import { findChild, getChildText, type XmlElement, type XmlHandler } from '../reading/xml.ts';
import type { ZipEntry } from '../reading/zip.ts';
import { listLinkedAttachments } from './attachment-reader.ts';
import {
  addTrack,
  findGeometryElement,
  listTrackSegments,
  readGeometry,
} from './geometry-reader.ts';

const OWN_STYLE_URL = /^#layer-\d+-style$/;
const NUMBER_TYPE = /^(xsd:)?(u?int|u?short|float|double)$/;

/** The placemark's own elements that become fields, with the field's name. */
const STANDARD_FIELDS = [
  ['name', 'Name'],
  ['description', 'Description'],
  ['address', 'Address'],
] as const;

/** The placemark's times, as the parent element, the element and the field's name. */
const TIME_FIELDS = [
  ['TimeStamp', 'when', 'Time'],
  ['TimeSpan', 'begin', 'Begin'],
  ['TimeSpan', 'end', 'End'],
] as const;

/** Converts KML's `aabbggrr` to `#RRGGBB`. */
function readLineColor(style: XmlElement): string | null {
  const color = getChildText(findChild(style, 'LineStyle'), 'color') ?? '';
  const [, blue, green, red] =
    /^[\da-f]{2}([\da-f]{2})([\da-f]{2})([\da-f]{2})$/i.exec(color) ?? [];
  return red ? `#${red}${green}${blue}`.toUpperCase() : null;
}

/** Turns the placemarks of each Folder or Document into a table. */
export class KmlDocumentReader implements XmlHandler {
  readonly textElementName = 'description';
  name: string | undefined;

  private readonly sink: RecordSink;
  private readonly defaultName: string;
  private readonly entriesByName: ReadonlyMap<string, ZipEntry>;
  private readonly schemasByUrl = new Map<string, XmlElement>();
  private readonly colorsByStyleUrl = new Map<string, string | null>();
  /** The tables of the open containers, and the schemas that each has declared. */
  private readonly tables = new Map<XmlElement, { table: SourceTable; schemaUrls: Set<string> }>();

  constructor(sink: RecordSink, defaultName: string, entriesByName: ReadonlyMap<string, ZipEntry>) {
    this.sink = sink;
    this.defaultName = defaultName;
    this.entriesByName = entriesByName;
  }

  flush(fraction: number): Promise<void> {
    return this.sink.flush(fraction);
  }

  closeElement(element: XmlElement, parent: XmlElement): boolean {
    switch (element.name) {
      case 'Placemark':
        this.addPlacemark(element, parent);
        return true;
      case 'Schema':
        this.schemasByUrl.set(`#${element.attributes.id}`, element);
        return true;
      case 'Style': {
        const url = `#${element.attributes.id}`;
        if (OWN_STYLE_URL.test(url)) this.colorsByStyleUrl.set(url, readLineColor(element));
        return true;
      }
      // A logo or a legend has no position, so it is not a record.
      case 'ScreenOverlay':
      case 'StyleMap':
        return true;
      case 'Document':
      case 'Folder':
        this.closeContainer(element, parent);
        return true;
      case 'GroundOverlay':
      case 'PhotoOverlay':
        this.sink.skipRecords('imagery');
        return true;
      case 'NetworkLink':
        if (!this.entriesByName.has(getChildText(findChild(element, 'Link'), 'href') ?? '')) {
          this.sink.skipRecords('externalLink');
        }
        return true;
      default:
        return false;
    }
  }

  private closeContainer(container: XmlElement, parent: XmlElement): void {
    const name = getChildText(container, 'name');
    const table = this.tables.get(container)?.table;
    if (table && name) table.name = name;
    if (parent.name === 'kml') this.name = name;
    this.tables.delete(container);
  }

  /** Declares the columns of the placemark's schema, so that empty ones keep their position. */
  private getTable(container: XmlElement, schemaUrl: string | undefined): SourceTable {
    let entry = this.tables.get(container);
    if (entry === undefined) {
      const name = getChildText(container, 'name') ?? this.defaultName;
      const table = this.sink.createTable({ name, crs: WGS84_CODE, hasShortestEdges: true });
      entry = { table, schemaUrls: new Set() };
      this.tables.set(container, entry);
    }
    if (schemaUrl !== undefined && !entry.schemaUrls.has(schemaUrl)) {
      entry.schemaUrls.add(schemaUrl);
      for (const { attributes } of this.schemasByUrl.get(schemaUrl)?.children ?? []) {
        const kind: ColumnKind = NUMBER_TYPE.test(attributes.type ?? '') ? 'number' : 'string';
        if (attributes.name) entry.table.columns.getOrAddIndex(attributes.name, kind);
      }
    }
    return entry.table;
  }

  private addPlacemark(placemark: XmlElement, container: XmlElement): void {
    const geometryElement = findGeometryElement(placemark);
    const segments =
      geometryElement && geometryElement.name !== 'MultiGeometry'
        ? []
        : listTrackSegments(placemark);
    if (segments.length > 0) {
      addTrack(this.sink, getChildText(placemark, 'name') ?? '', segments);
      if (geometryElement === undefined) return;
    }
    const extendedData = findChild(placemark, 'ExtendedData');
    const styleUrl = getChildText(placemark, 'styleUrl') ?? '';
    const isOwnExport = this.colorsByStyleUrl.has(styleUrl);
    // Our KMZ has no SchemaData, but its schema and its style share an id.
    const schemaUrl = isOwnExport
      ? styleUrl.slice(0, -'-style'.length)
      : findChild(extendedData, 'SchemaData')?.attributes.schemaUrl;
    const table = this.getTable(container, schemaUrl);
    // Our name and description only repeat the ExtendedData.
    const values = isOwnExport ? [] : readStandardValues(table, placemark);
    if (extendedData) addExtendedValues(table, values, extendedData);
    if (isOwnExport && table.titleColumnIndex === null) {
      const index = values.indexOf(findChild(placemark, 'name')?.text ?? null);
      if (index >= 0) table.titleColumnIndex = index;
      table.color = this.colorsByStyleUrl.get(styleUrl) ?? null;
    }
    const record: SourceRecord = {
      geometry: geometryElement && (() => readGeometry(geometryElement)),
      values,
    };
    if (this.entriesByName.size > 1) {
      const html = getChildText(placemark, 'description') ?? '';
      record.attachments = listLinkedAttachments(html, this.entriesByName, isOwnExport);
    }
    this.sink.addRecord(table, record);
  }
}

function readStandardValues(
  { columns }: SourceTable,
  placemark: XmlElement,
): SourceRecord['values'] {
  const values: SourceRecord['values'] = [];
  for (const [elementName, fieldName] of STANDARD_FIELDS) {
    const text = getChildText(placemark, elementName);
    if (text) values[columns.getOrAddIndex(fieldName, 'text')] = text;
  }
  for (const [parentName, elementName, fieldName] of TIME_FIELDS) {
    const time = getChildText(findChild(placemark, parentName), elementName);
    if (time) values[columns.getOrAddIndex(fieldName, 'string')] = time;
  }
  return values;
}

function addExtendedValues(
  table: SourceTable,
  values: SourceRecord['values'],
  parent: XmlElement,
): void {
  for (const element of parent.children) {
    if (element.name === 'SchemaData') {
      addExtendedValues(table, values, element);
      continue;
    }
    const name = element.attributes.name ?? element.name;
    const text = element.name === 'Data' ? findChild(element, 'value')?.text : element.text;
    let index = table.columns.getOrAddIndex(name, 'untyped');
    // A field can share its name, but not its value, with one of the placemark's own elements.
    if ((values[index] ?? text) !== text)
      index = table.columns.getOrAddIndex(`${name}_2`, 'untyped');
    values[index] = text;
  }
}
