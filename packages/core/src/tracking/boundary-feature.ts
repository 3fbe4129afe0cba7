import type { Boundary } from '../geo/boundary.ts';
import { precomputeGeometryColumns } from '../geo/geometry-columns.ts';
import type { Attributes } from '../model/field.ts';
import { BASIC_FIELDS } from '../model/layer-template.ts';
import { suggestLayerColor, type Layer } from '../model/layer.ts';
import type { Storage } from '../storage/context.ts';
import { createFeature } from '../storage/features.ts';
import { createLayer } from '../storage/layer-edits.ts';
import { listLayers, setLayerVisible } from '../storage/layers.ts';

/** Creates a polygon layer with the basic fields, and returns its id. */
export function createBoundaryLayer(
  storage: Storage,
  projectId: string,
  name: string,
): Promise<string> {
  const color = suggestLayerColor(listLayers(storage, projectId));
  const template = { name, geometryType: 'polygon', color, fields: BASIC_FIELDS } as const;
  return createLayer(storage, projectId, template);
}

/** A title field that numbers or otherwise fills itself is left to the form. */
function createTitleAttributes(layer: Layer, name: string): Attributes {
  const field = layer.fields.find(({ id }) => id === layer.titleFieldId);
  return field?.type === 'text' && field.prefill.kind === 'none' ? { [field.id]: name } : {};
}

/** Stores the polygon under `name`, makes its layer visible, and returns the feature's id. */
export async function createBoundaryFeature(
  storage: Storage,
  layer: Layer,
  { geometry }: Boundary,
  name: string,
): Promise<string> {
  await precomputeGeometryColumns(geometry);
  if (!layer.isVisible) await setLayerVisible(storage, layer.id, true);
  return createFeature(storage, layer.id, {
    geometry,
    attributes: createTitleAttributes(layer, name),
    isFormSaved: true,
    accuracyM: null,
    headingDeg: null,
  });
}
