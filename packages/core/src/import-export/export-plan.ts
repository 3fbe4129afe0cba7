import type { GeometryType } from '../geo/types.ts';
import { sumStatistics } from '../model/layer.ts';
import type { Storage } from '../storage/context.ts';
import { listSelectedLayers } from './export-dataset.ts';
import type { ExportFormat, ExportSelection } from './export-project.ts';

/** Something in the selection that the format leaves out or cuts. */
export type ExportNotice =
  | { code: 'polygonsSkipped'; count: number }
  | { code: 'attachmentsSkipped'; count: number }
  /** The tracks keep their shape, start and end, but not the time and accuracy of each point. */
  | { code: 'trackTimesSkipped'; count: number }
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
  attachmentCount: number;
  notices: ExportNotice[];
}

export async function planExport(
  storage: Storage,
  selection: ExportSelection,
  format: ExportFormat,
): Promise<ExportPlan> {
  const layers = listSelectedLayers(storage, selection);
  const countFeatures = (geometryType: GeometryType): number =>
    sumStatistics(layers.filter((layer) => layer.geometryType === geometryType)).featureCount;
  const polygonCount = countFeatures('polygon');
  const notices: ExportNotice[] = [];
  if (format === 'gpx' && polygonCount > 0) {
    notices.push({ code: 'polygonsSkipped', count: polygonCount });
  }
  return {
    pointCount: countFeatures('point'),
    lineCount: countFeatures('line'),
    polygonCount: format === 'gpx' ? 0 : polygonCount,
    trackCount: 0,
    attachmentCount: 0,
    notices,
  };
}
