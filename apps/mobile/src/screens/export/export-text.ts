import type { FileFormat } from '@offline-mapper/core/formats/file-format.ts';
import type { ExportNotice, ExportPlan } from '@offline-mapper/core/import-export/export-plan.ts';
import type { Message } from '../../text/errors.ts';
import { formatCount } from '../../text/numbers.ts';
import { joinPhrases } from '../../text/phrases.ts';
import type { ExportSelectionState } from './use-export-selection.ts';

export const FORMAT_TEXTS: Record<FileFormat, { name: string; purpose: string }> = {
  geopackage: { name: 'GeoPackage', purpose: 'Everything, for colleagues and QGIS' },
  gpx: { name: 'GPX', purpose: 'For GPS devices and hiking apps' },
  kmz: { name: 'KMZ', purpose: 'For Google Earth, with attachments' },
  kml: { name: 'KML', purpose: 'For Google Earth, no attachments' },
  shapefile: { name: 'Shapefile', purpose: 'For older GIS software, as a zip' },
  geojson: { name: 'GeoJSON', purpose: 'For web maps and scripts' },
  csv: { name: 'CSV', purpose: 'For spreadsheets' },
};

export const UNDO_ENDS_TEXT = 'After this, the last merge can’t be undone.';

const MAX_LISTED_NAME_COUNT = 4;

function listNames(names: readonly string[], separator = '; '): string {
  const otherCount = names.length - MAX_LISTED_NAME_COUNT;
  const listedNames = names.slice(0, MAX_LISTED_NAME_COUNT).join(separator);
  return otherCount > 0 ? `${listedNames} and ${formatCount(otherCount, 'other')}` : listedNames;
}

export function describeNotice(notice: ExportNotice, format: FileFormat): Message {
  const { name } = FORMAT_TEXTS[format];
  switch (notice.code) {
    case 'polygonsSkipped':
      return {
        title: `${formatCount(notice.count, 'polygon')} will be skipped`,
        detail: `${name} can’t hold polygons. GeoPackage keeps them.`,
      };
    case 'attachmentsSkipped':
      return {
        title: `${formatCount(notice.count, 'attachment')} will be left out`,
        detail: 'GeoPackage and KMZ keep them.',
      };
    case 'marksSkipped':
      return {
        title: `${formatCount(notice.count, 'mark')} will be left out`,
        detail: 'GeoPackage, KML and KMZ keep them.',
      };
    case 'trackTimesSkipped':
      return {
        title: 'Track point times will be left out',
        detail: 'GPX and GeoPackage keep them.',
      };
    case 'altitudesFilled':
      return {
        title: 'Missing heights will be written as 0',
        detail: `${name} needs a height for every position or none. GeoJSON keeps the gaps.`,
      };
    case 'fieldsRenamed':
      return {
        title: `${formatCount(notice.fields.length, 'field name')} will change`,
        detail: listNames(
          notice.fields.map((field) => `${field.name} → ${field.exportedName}`),
          '\n',
        ),
      };
    case 'fieldsSkipped':
      return {
        title: `${formatCount(notice.fieldNames.length, 'field')} will be left out`,
        detail: `${name} has no room for ${listNames(notice.fieldNames)}.`,
      };
    case 'valuesTruncated':
      return {
        title: `${formatCount(notice.count, 'long text')} will be cut`,
        detail: `In ${listNames(notice.fieldNames)}. GeoPackage keeps them whole.`,
      };
  }
}

export function explainEmptyExport({ scope, selection, ...items }: ExportSelectionState): string {
  const isNothingChecked = selection.layerIds.length + selection.trackIds.length === 0;
  return scope !== 'project' && items[scope].length > 0 && isNothingChecked
    ? `Choose the ${scope} to export.`
    : 'Nothing to export in this format.';
}

/** Returns "400 waypoints · 12 routes · 3 tracks", or null when the file would be empty. */
export function summarizePlan(plan: ExportPlan, format: FileFormat): string | null {
  const counts: [number, string][] = [
    [plan.pointCount, format === 'gpx' ? 'waypoint' : 'point'],
    [plan.lineCount, format === 'gpx' ? 'route' : 'line'],
    [plan.polygonCount, 'polygon'],
    [plan.trackCount, 'track'],
    [plan.markCount, 'mark'],
    [plan.attachmentCount, 'attachment'],
  ];
  const parts = counts
    .filter(([count]) => count > 0)
    .map(([count, noun]) => formatCount(count, noun));
  return parts.length > 0 ? joinPhrases(parts) : null;
}
