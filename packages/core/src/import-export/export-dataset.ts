import type { DataFeature, DataLayer, Dataset } from '../formats/dataset.ts';
import type { FileFormat } from '../formats/file-format.ts';
import { AppError } from '../model/errors.ts';
import type { Feature } from '../model/feature.ts';
import { getValueText } from '../model/field.ts';
import type { Layer } from '../model/layer.ts';
import type { Storage } from '../storage/context.ts';
import { getEntity } from '../storage/entity-store.ts';
import { readFeatureBatches } from '../storage/feature-queries.ts';
import { listLayers } from '../storage/layers.ts';

export interface ExportSelection {
  projectId: string;
  layerIds: readonly string[];
  trackIds: readonly string[];
}

export function listSelectedLayers(storage: Storage, selection: ExportSelection): Layer[] {
  return listLayers(storage, selection.projectId).filter(({ id }) =>
    selection.layerIds.includes(id),
  );
}

function toDataFeature(layer: Layer, feature: Feature): DataFeature {
  const values = layer.fields.map((field) => {
    const value = feature.attributes[field.id] ?? null;
    return value !== null && field.type === 'choice' ? getValueText(field, value) : value;
  });
  return { ...feature, values, attachments: [] };
}

function toDataLayer(storage: Storage, layer: Layer): DataLayer {
  const titleFieldIndex = layer.fields.findIndex(({ id }) => id === layer.titleFieldId);
  return {
    name: layer.name,
    geometryType: layer.geometryType,
    color: layer.color,
    fields: layer.fields.map(({ label, type }) => ({
      name: label,
      type: type === 'choice' ? 'text' : type,
    })),
    titleFieldIndex: titleFieldIndex < 0 ? null : titleFieldIndex,
    hasMetadata: true,
    featureCount: layer.statistics.featureCount,
    async *readFeatures() {
      for await (const features of readFeatureBatches(storage, layer.id)) {
        yield features.map((feature) => toDataFeature(layer, feature));
      }
    },
  };
}

/** Returns the part of the selection that `format` can hold. */
export async function openProjectDataset(
  storage: Storage,
  selection: ExportSelection,
  format: FileFormat,
): Promise<Dataset> {
  const project = getEntity(storage.store, 'projects', selection.projectId);
  if (project === undefined) {
    throw new AppError({ code: 'notFound' }, `no project with id ${selection.projectId}`);
  }
  return {
    name: project.name,
    description: project.description,
    layers: listSelectedLayers(storage, selection)
      .filter((layer) => format !== 'gpx' || layer.geometryType !== 'polygon')
      .map((layer) => toDataLayer(storage, layer)),
    tracks: [],
    attachmentSizeBytes: 0,
  };
}
