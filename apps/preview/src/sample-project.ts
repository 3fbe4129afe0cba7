import type { Geometry } from '@offline-mapper/core/geo/types.ts';
import { importMap } from '@offline-mapper/core/map-catalog/import-map.ts';
import type { AttributeValue, Attributes } from '@offline-mapper/core/model/field.ts';
import type { LayerTemplate } from '@offline-mapper/core/model/layer-template.ts';
import { LAYER_COLORS, type Layer } from '@offline-mapper/core/model/layer.ts';
import type { Storage } from '@offline-mapper/core/storage/context.ts';
import { createFeature } from '@offline-mapper/core/storage/features.ts';
import { listLayers } from '@offline-mapper/core/storage/layers.ts';
import { createProject, saveLastCamera } from '@offline-mapper/core/storage/projects.ts';
import { fetchSampleFile, fetchSampleShapes, type SampleShapes } from './device/samples.ts';
import { registerPickedFile } from './fakes/external-files.ts';
import { addSampleTrack } from './sample-track.ts';

/** The poles after this many are still to be inspected. */
const INSPECTED_POLE_COUNT = 13;

function buildLayerTemplates({ fields }: SampleShapes): LayerTemplate[] {
  return [
    {
      name: 'Poles',
      geometryType: 'point',
      color: LAYER_COLORS[0],
      fields: [
        { label: 'Pole number', type: 'text', isRequired: true, prefill: { kind: 'autoNumber' } },
        {
          label: 'Condition',
          type: 'choice',
          choices: ['Good', 'Leaning', 'Broken'],
          isRequired: true,
        },
        { label: 'Height, m', type: 'number', prefill: { kind: 'lastValue' } },
        { label: 'Inspected', type: 'date', prefill: { kind: 'today' } },
      ],
    },
    {
      name: 'Spans',
      geometryType: 'line',
      color: LAYER_COLORS[0],
      fields: [
        { label: 'Name', type: 'text' },
        { label: 'Voltage, kV', type: 'number' },
      ],
    },
    {
      name: 'Fields',
      geometryType: 'polygon',
      color: LAYER_COLORS[2],
      fields: [
        { label: 'Name', type: 'text', isRequired: true },
        { label: 'Crop', type: 'choice', choices: [...new Set(fields.map(({ crop }) => crop))] },
      ],
    },
  ];
}

/** `values` are keyed by field label, and name a choice by its label. */
function toAttributes(layer: Layer, values: Record<string, AttributeValue>): Attributes {
  const entries = layer.fields.flatMap((field) => {
    const value = values[field.label];
    if (value === undefined) return [];
    return [[field.id, field.choices.find(({ label }) => label === value)?.id ?? value]];
  });
  return Object.fromEntries(entries);
}

function getPoleValues(index: number): Record<string, AttributeValue> {
  const name = { 'Pole number': `Pole ${index + 1}` };
  if (index >= INSPECTED_POLE_COUNT) return name;
  return {
    ...name,
    Condition: index % 5 === 4 ? 'Leaning' : 'Good',
    'Height, m': 11.5,
    Inspected: '2027-01-08',
  };
}

/** Imports the sample map and creates a half-finished line inspection on it. */
export async function loadSampleProject(storage: Storage): Promise<void> {
  const shapes = await fetchSampleShapes();
  const mapFile = registerPickedFile(await fetchSampleFile('sample-map.mbtiles'));
  const map = await importMap(storage, mapFile);
  const projectId = await createProject(storage, {
    name: 'Line 4 inspection',
    description: 'A fictional project on the sample map',
    mapId: map.id,
    layers: buildLayerTemplates(shapes),
  });
  await saveLastCamera(storage, projectId, { center: [10.0004, 47.4994], zoom: 16 });
  const layers = listLayers(storage, projectId);

  async function addFeature(
    layerName: string,
    geometry: Geometry,
    values: Record<string, AttributeValue>,
  ): Promise<void> {
    const layer = layers.find(({ name }) => name === layerName);
    if (layer === undefined) throw new Error(`sample project has no layer named ${layerName}`);
    await createFeature(storage, layer.id, {
      geometry,
      attributes: toAttributes(layer, values),
      isFormSaved: true,
      accuracyM: geometry.type === 'Point' ? 3 : null,
      headingDeg: null,
    });
  }

  for (const { name, crop, ring } of shapes.fields) {
    await addFeature(
      'Fields',
      { type: 'Polygon', coordinates: [ring] },
      { Name: name, Crop: crop },
    );
  }
  await addFeature(
    'Spans',
    { type: 'LineString', coordinates: shapes.poles },
    { 'Voltage, kV': 20 },
  );
  for (const [index, position] of shapes.poles.entries()) {
    await addFeature('Poles', { type: 'Point', coordinates: position }, getPoleValues(index));
  }
  await addSampleTrack(storage, projectId, shapes.walk);
}
