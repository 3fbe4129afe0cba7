import { FILE_FORMATS, type FileFormat } from '../formats/file-format.ts';
import { createDbfColumns, MAX_TEXT_BYTES } from '../formats/shapefile/dbf-writer.ts';
import { listShapefileSets } from '../formats/shapefile/sets.ts';
import type { TableDataset } from '../formats/tables.ts';
import type { Storage } from '../storage/context.ts';
import { countAltitudes, countLongValues, sumAttachments } from '../storage/export-queries.ts';
import { listMarks } from '../storage/marks.ts';
import { listTracks } from '../storage/tracks.ts';
import {
  listSelectedLayers,
  listSelectedMarks,
  listSelectedTracks,
  openFeatureSource,
  openProjectDataset,
} from './export-dataset.ts';
import type { ExportSelection } from './export-project.ts';

/** Something in the selection that the format leaves out or cuts. */
export type ExportNotice =
  | { code: 'polygonsSkipped'; count: number }
  | { code: 'attachmentsSkipped'; count: number }
  | { code: 'marksSkipped'; count: number }
  /** The tracks keep their shape, start and end, but not the time and accuracy of each point. */
  | { code: 'trackTimesSkipped'; count: number }
  /** A Shapefile has an altitude for every vertex of one geometry type, or for none. */
  | { code: 'altitudesFilled' }
  | { code: 'fieldsRenamed'; fields: { name: string; exportedName: string }[] }
  /** Beyond the 255 columns of a Shapefile. */
  | { code: 'fieldsSkipped'; fieldNames: string[] }
  /** `count` values are longer than the 254 bytes of a Shapefile's text column. */
  | { code: 'valuesTruncated'; count: number; fieldNames: string[] };

/** The counts are what the file will contain. */
export interface ExportPlan {
  pointCount: number;
  lineCount: number;
  polygonCount: number;
  trackCount: number;
  markCount: number;
  attachmentCount: number;
  notices: ExportNotice[];
}

function listShapefileFieldNotices(dataset: TableDataset): ExportNotice[] {
  const renamedFields = new Map<string, { name: string; exportedName: string }>();
  const skippedNames = new Set<string>();
  for (const { table } of listShapefileSets(dataset)) {
    const dbfColumns = createDbfColumns(table.columns);
    table.columns.forEach((column, index) => {
      const { name } = column;
      const exportedName = dbfColumns[index]?.name;
      if (exportedName === undefined) {
        skippedNames.add(name);
      } else if (exportedName !== name && table.fields.includes(column)) {
        renamedFields.set(`${exportedName} ${name}`, { name, exportedName });
      }
    });
  }
  const notices: ExportNotice[] = [];
  if (renamedFields.size > 0)
    notices.push({ code: 'fieldsRenamed', fields: [...renamedFields.values()] });
  if (skippedNames.size > 0) notices.push({ code: 'fieldsSkipped', fieldNames: [...skippedNames] });
  return notices;
}

async function listShapefileValueNotices(
  storage: Storage,
  selection: ExportSelection,
): Promise<ExportNotice[]> {
  const fieldNames = new Set<string>();
  let totalCount = 0;
  for (const layer of listSelectedLayers(storage, selection)) {
    const counts = await countLongValues(storage, layer.id, MAX_TEXT_BYTES, selection.featureIds);
    for (const { fieldId, count } of counts) {
      const field = layer.fields.find(({ id }) => id === fieldId);
      if (field === undefined) continue;
      fieldNames.add(field.label);
      totalCount += count;
    }
  }
  if (totalCount === 0) return [];
  return [{ code: 'valuesTruncated', count: totalCount, fieldNames: [...fieldNames] }];
}

async function hasMixedAltitudes(storage: Storage, selection: ExportSelection): Promise<boolean> {
  const layers = listSelectedLayers(storage, selection);
  const hasTrackAltitudes = listTracks(storage, selection.projectId).some(
    ({ id, altitudeReference }) => selection.trackIds.includes(id) && altitudeReference !== null,
  );
  for (const type of ['point', 'line', 'polygon']) {
    const layerIds = layers.filter(({ geometryType }) => geometryType === type).map(({ id }) => id);
    const { vertexCount, altitudeCount } = await countAltitudes(
      storage,
      layerIds,
      selection.featureIds,
    );
    const hasAltitudes = altitudeCount > 0 || (type === 'line' && hasTrackAltitudes);
    if (hasAltitudes && altitudeCount < vertexCount) return true;
  }
  return false;
}

/** Describes the file that `exportProject` would write, without loading any feature. */
export async function planExport(
  storage: Storage,
  selection: ExportSelection,
  format: FileFormat,
): Promise<ExportPlan> {
  const { hasPolygons, hasAttachments, hasTrackTimes } = FILE_FORMATS[format];
  const layers = listSelectedLayers(storage, selection);
  const featureCounts = { point: 0, line: 0, polygon: 0 };
  for (const layer of layers) {
    const { featureCount } = await openFeatureSource(storage, layer, selection);
    featureCounts[layer.geometryType] += featureCount;
  }
  const polygonCount = featureCounts.polygon;
  const trackCount = listSelectedTracks(storage, selection).length;
  const attachmentCount = (
    await sumAttachments(
      storage,
      layers.map(({ id }) => id),
      selection.featureIds,
    )
  ).count;

  const projectMarkCount = selection.hasMarks ? listMarks(storage, selection.projectId).length : 0;
  const markCount = listSelectedMarks(storage, selection, format).length;

  const notices: ExportNotice[] = [];
  if (!hasPolygons && polygonCount > 0)
    notices.push({ code: 'polygonsSkipped', count: polygonCount });
  if (!hasAttachments && attachmentCount > 0)
    notices.push({ code: 'attachmentsSkipped', count: attachmentCount });
  if (markCount < projectMarkCount) notices.push({ code: 'marksSkipped', count: projectMarkCount });
  if (!hasTrackTimes && trackCount > 0)
    notices.push({ code: 'trackTimesSkipped', count: trackCount });
  if (format === 'shapefile') {
    notices.push(
      ...listShapefileFieldNotices(await openProjectDataset(storage, selection, format)),
    );
    notices.push(...(await listShapefileValueNotices(storage, selection)));
    if (await hasMixedAltitudes(storage, selection)) notices.push({ code: 'altitudesFilled' });
  }
  return {
    pointCount: featureCounts.point,
    lineCount: featureCounts.line,
    polygonCount: hasPolygons ? polygonCount : 0,
    trackCount,
    markCount,
    attachmentCount: hasAttachments ? attachmentCount : 0,
    notices,
  };
}
