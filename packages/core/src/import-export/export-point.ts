import { createDataFeature, type DataLayer } from '../formats/dataset.ts';
import { toTableDataset } from '../formats/tables.ts';
import type { Position } from '../geo/types.ts';
import type { Platform } from '../io/platform.ts';
import { exportTables, type ExportedFile } from './export-file.ts';

/** Writes a GPX file with one waypoint. */
export function exportPoint(
  platform: Platform,
  name: string,
  position: Position,
): Promise<ExportedFile> {
  const layer: DataLayer = {
    name: '',
    geometryType: 'point',
    hasMultiGeometry: false,
    color: null,
    fields: [{ name: 'name', type: 'text' }],
    titleFieldIndex: 0,
    hasMetadata: false,
    featureCount: 1,
    async *readFeatures() {
      yield [createDataFeature({ type: 'Point', coordinates: position }, [name])];
    },
  };
  const dataset = { name, description: '', layers: [layer], tracks: [], attachmentSizeBytes: 0 };
  return exportTables(platform, toTableDataset(dataset), 'gpx');
}
