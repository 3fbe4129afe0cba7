import type { DataField, DataTrack } from '../formats/dataset.ts';
import { FILE_FORMATS, type FileFormat } from '../formats/file-format.ts';
import { toTableLayer, type TableDataset, type TableLayer } from '../formats/tables.ts';
import { AppError } from '../model/errors.ts';
import type { Layer } from '../model/layer.ts';
import type { Mark } from '../model/mark.ts';
import type { Storage } from '../storage/context.ts';
import { getEntity } from '../storage/entity-store.ts';
import { readExportBatches, type ExportBatch } from '../storage/export-batches.ts';
import {
  listLayerKeys,
  getLayerTraits,
  type LayerTraits,
  sumAttachments,
} from '../storage/export-queries.ts';
import { listKeysByIds } from '../storage/feature-keys.ts';
import { listLayers } from '../storage/layers.ts';
import { listMarks } from '../storage/marks.ts';
import { listTracks } from '../storage/tracks.ts';
import {
  listBatchAttachments,
  listFieldColumns,
  toDataFeatures,
  toTableBatch,
  type StoredBatch,
} from './export-features.ts';
import { toDataLayerSchema } from './export-layer-schema.ts';
import { toMarkLayers } from './export-marks.ts';
import { toDataTrack } from './export-tracks.ts';

export interface ExportSelection {
  projectId: string;
  layerIds: readonly string[];
  trackIds: readonly string[];
  /** Limits the layers to these features. */
  featureIds?: readonly string[];
  /** Adds the project's marks, in the formats that hold them. */
  hasMarks?: boolean;
}

const FORMATS_WITH_MARKS: readonly FileFormat[] = ['geopackage', 'kml', 'kmz'];

/** They are the users' own text, so writers treat them as fields. */
const AUTHOR_FIELDS: readonly DataField[] = [
  { name: 'created_by', type: 'text' },
  { name: 'updated_by', type: 'text' },
];

/** The selected features of one layer. */
interface FeatureSource {
  featureCount: number;
  readBatches(): AsyncIterable<ExportBatch>;
}

export async function openFeatureSource(
  storage: Storage,
  layer: Layer,
  { featureIds }: ExportSelection,
): Promise<FeatureSource> {
  if (featureIds === undefined) {
    return {
      featureCount: layer.statistics.featureCount,
      async *readBatches() {
        yield* readExportBatches(storage, layer, await listLayerKeys(storage, layer.id));
      },
    };
  }
  const keys = await listKeysByIds(storage, layer.id, featureIds);
  return { featureCount: keys.length, readBatches: () => readExportBatches(storage, layer, keys) };
}

/** Returns the selected marks if `format` holds marks. */
export function listSelectedMarks(
  storage: Storage,
  selection: ExportSelection,
  format: FileFormat,
): Mark[] {
  const hasMarks = selection.hasMarks && FORMATS_WITH_MARKS.includes(format);
  return hasMarks ? listMarks(storage, selection.projectId) : [];
}

export function listSelectedLayers(storage: Storage, selection: ExportSelection): Layer[] {
  return listLayers(storage, selection.projectId).filter(({ id }) =>
    selection.layerIds.includes(id),
  );
}

function toStoredLayer(
  storage: Storage,
  layer: Layer,
  source: FeatureSource,
  { hasMultiGeometry, hasAuthors, hasAttachments }: LayerTraits & { hasAttachments: boolean },
): TableLayer {
  async function* readStoredBatches(): AsyncGenerator<StoredBatch> {
    for await (const batch of source.readBatches()) {
      const authorColumns = hasAuthors ? [batch.creators, batch.updaters] : [];
      yield {
        ...batch,
        fieldColumns: [...listFieldColumns(layer.fields, batch), ...authorColumns],
        attachments: hasAttachments ? await listBatchAttachments(storage, batch) : [],
      };
    }
  }

  const schema = { ...toDataLayerSchema(layer), hasMetadata: true };
  return {
    ...schema,
    fields: hasAuthors ? [...schema.fields, ...AUTHOR_FIELDS] : schema.fields,
    hasMultiGeometry,
    featureCount: source.featureCount,
    async *readFeatures() {
      for await (const batch of readStoredBatches()) yield toDataFeatures(batch);
    },
    async *readBatches() {
      for await (const batch of readStoredBatches()) yield toTableBatch(schema, batch);
    },
  };
}

/** Returns the selected tracks that have points. */
export function listSelectedTracks(storage: Storage, selection: ExportSelection): DataTrack[] {
  return listTracks(storage, selection.projectId)
    .filter(({ id, pointCount }) => selection.trackIds.includes(id) && pointCount > 0)
    .map((track) => toDataTrack(storage, track));
}

/** Returns the part of the selection that `format` can hold. A single track gives it its name. */
export async function openProjectDataset(
  storage: Storage,
  selection: ExportSelection,
  format: FileFormat,
): Promise<TableDataset> {
  const project = getEntity(storage.store, 'projects', selection.projectId);
  if (project === undefined) {
    throw new AppError({ code: 'notFound' }, `no project with id ${selection.projectId}`);
  }
  const { hasPolygons, hasAttachments } = FILE_FORMATS[format];
  const layers = listSelectedLayers(storage, selection).filter(
    (layer) => hasPolygons || layer.geometryType !== 'polygon',
  );
  const tracks = listSelectedTracks(storage, selection);
  const layerIds = layers.map(({ id }) => id);
  const attachmentTotals = await sumAttachments(
    storage,
    hasAttachments ? layerIds : [],
    selection.featureIds,
  );
  const dataLayers = await Promise.all(
    layers.map(async (layer) =>
      toStoredLayer(storage, layer, await openFeatureSource(storage, layer, selection), {
        ...(await getLayerTraits(storage, layer.id)),
        hasAttachments: attachmentTotals.count > 0,
      }),
    ),
  );
  const markLayers = toMarkLayers(listSelectedMarks(storage, selection, format));
  const singleTrack = layers.length === 0 && tracks.length === 1 ? tracks[0] : undefined;
  return {
    name: singleTrack?.name ?? project.name,
    description: project.description,
    layers: [...dataLayers, ...markLayers.map(toTableLayer)],
    tracks,
    attachmentSizeBytes: attachmentTotals.sizeBytes,
  };
}
