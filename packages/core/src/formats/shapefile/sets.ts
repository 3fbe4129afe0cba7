import type { GeometryType } from '../../geo/types.ts';
import { mergeLayers, type MergedTable } from '../merged-table.ts';
import { toFileStem } from '../names.ts';
import type { TableDataset, TableLayer } from '../tables.ts';
import { toTrackLineLayers } from '../track-layers.ts';
import type { ShapeKind } from './shp-writer.ts';

const GEOMETRY_TYPES: readonly GeometryType[] = ['point', 'line', 'polygon'];

/** The files that hold all features of one geometry type. */
export interface ShapefileSet {
  fileStem: string;
  kind: ShapeKind;
  table: MergedTable;
}

function getShapeKind(geometryType: GeometryType, layers: readonly TableLayer[]): ShapeKind {
  if (geometryType === 'line') return 'polyline';
  if (geometryType === 'polygon') return 'polygon';
  return layers.some((layer) => layer.hasMultiGeometry) ? 'multipoint' : 'point';
}

/** Tracks are lines. Empty layers are left out, unless the archive would then have no files. */
export function listShapefileSets(dataset: TableDataset): ShapefileSet[] {
  const allLayers = [...dataset.layers, ...toTrackLineLayers(dataset.tracks)];
  const filledLayers = allLayers.filter((layer) => layer.featureCount > 0);
  const writtenLayers = filledLayers.length > 0 ? filledLayers : allLayers;
  // ArcGIS rejects spaces and dots in the name of a Shapefile.
  const prefix = toFileStem(dataset.name, 'Export').replace(/[ .]+/g, '_');
  return GEOMETRY_TYPES.flatMap((geometryType) => {
    const layers = writtenLayers.filter((layer) => layer.geometryType === geometryType);
    if (layers.length === 0) return [];
    const kind = getShapeKind(geometryType, layers);
    return [{ fileStem: `${prefix}_${geometryType}s`, kind, table: mergeLayers(layers) }];
  });
}
