import type { MeasuredFeature } from '../formats/columns.ts';
import type {
  DataAttachment,
  DataField,
  DataLayer,
  Dataset,
  DataTrack,
  DataValue,
} from '../formats/dataset.ts';
import { FILE_FORMATS, type FileFormat } from '../formats/file-format.ts';
import { readChunks } from '../formats/output.ts';
import type { Attachment } from '../model/attachment.ts';
import { AppError } from '../model/errors.ts';
import { getValueText, type Attributes, type Field } from '../model/field.ts';
import type { Layer } from '../model/layer.ts';
import type { Mark } from '../model/mark.ts';
import { listAttachmentsByFeature } from '../storage/attachments.ts';
import { resolveDocumentPath, type Storage } from '../storage/context.ts';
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

function toDataAttachment(
  storage: Storage,
  { name, mime, sizeBytes, filePath }: Attachment,
): DataAttachment {
  const path = resolveDocumentPath(storage, filePath);
  return {
    name,
    mime,
    sizeBytes,
    async *readBytes() {
      if ((await storage.fileSystem.getSizeBytes(path)) === null) {
        throw new AppError({ code: 'attachmentMissing', name }, `no file exists at ${filePath}`);
      }
      yield* readChunks(storage.fileSystem, path);
    },
  };
}

function listValues(fields: readonly Field[], attributes: Attributes = {}): DataValue[] {
  return fields.map((field) => {
    const value = attributes[field.id] ?? null;
    return value !== null && field.type === 'choice' ? getValueText(field, value) : value;
  });
}

function toDataFeatures(
  storage: Storage,
  { fields, hasAuthors }: { fields: readonly Field[]; hasAuthors: boolean },
  batch: ExportBatch,
  attachmentsByFeature: ReadonlyMap<string, Attachment[]> | null,
): MeasuredFeature[] {
  return batch.geometries.map((geometry, index) => {
    const id = batch.ids[index] ?? '';
    const attachments = attachmentsByFeature?.get(id);
    const values = listValues(fields, batch.attributes[index]);
    if (hasAuthors) values.push(batch.creators[index] ?? null, batch.updaters[index] ?? null);
    return {
      id,
      geometry,
      values,
      status: batch.statuses[index] ?? null,
      accuracyM: batch.accuraciesM[index] ?? null,
      headingDeg: batch.headingsDeg[index] ?? null,
      lengthM: batch.lengthsM[index],
      areaM2: batch.areasM2[index],
      createdAtMs: batch.creationTimesMs[index] ?? null,
      updatedAtMs: batch.updateTimesMs[index] ?? null,
      attachments: attachments?.map((attachment) => toDataAttachment(storage, attachment)) ?? [],
    };
  });
}

function toDataLayer(
  storage: Storage,
  layer: Layer,
  source: FeatureSource,
  { hasMultiGeometry, hasAuthors, hasAttachments }: LayerTraits & { hasAttachments: boolean },
): DataLayer {
  const schema = toDataLayerSchema(layer);
  return {
    ...schema,
    fields: hasAuthors ? [...schema.fields, ...AUTHOR_FIELDS] : schema.fields,
    hasMultiGeometry,
    hasMetadata: true,
    featureCount: source.featureCount,
    async *readFeatures() {
      for await (const batch of source.readBatches()) {
        const attachmentsByFeature = hasAttachments
          ? await listAttachmentsByFeature(storage, batch.ids)
          : null;
        yield toDataFeatures(storage, { ...layer, hasAuthors }, batch, attachmentsByFeature);
      }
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
): Promise<Dataset> {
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
      toDataLayer(storage, layer, await openFeatureSource(storage, layer, selection), {
        ...(await getLayerTraits(storage, layer.id)),
        hasAttachments: attachmentTotals.count > 0,
      }),
    ),
  );
  const singleTrack = layers.length === 0 && tracks.length === 1 ? tracks[0] : undefined;
  return {
    name: singleTrack?.name ?? project.name,
    description: project.description,
    layers: [...dataLayers, ...toMarkLayers(listSelectedMarks(storage, selection, format))],
    tracks,
    attachmentSizeBytes: attachmentTotals.sizeBytes,
  };
}
