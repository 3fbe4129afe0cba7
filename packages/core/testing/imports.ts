import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { strToU8, unzipSync, zipSync } from 'fflate';
import { readDataset } from '../src/formats/read-dataset.ts';
import { writeTestFile } from './datasets.ts';
import { createTemporaryDirectory, createTestPlatform } from './platform.ts';

export async function collectItems(batches) {
  const items = [];
  for await (const batch of batches) for (const item of batch) items.push(item);
  return items;
}

/** Writes text or bytes to a file whose name gives no hint of its format. */
export function writeInputFile(content) {
  const path = join(createTemporaryDirectory(), 'input');
  writeFileSync(path, content);
  return path;
}

export function readContent(content, answers = {}, options = {}) {
  const path = writeInputFile(content);
  const request = { path, fileName: 'Wells.dat', spoolPath: `${path}.spool`, answers };
  return readDataset(createTestPlatform(), request, options);
}

export async function readQuestion(content, answers = {}) {
  return (await readContent(content, answers)).question;
}

/** Returns the dataset with each layer's `features`, `records` and `fieldTypes`, and each track's `points`. */
export async function loadContent(content, answers = {}) {
  const { dataset, question } = await readContent(content, answers);
  if (question) throw new Error(`expected a dataset, received a ${question.kind} question`);
  for (const layer of dataset.layers) {
    layer.features = await collectItems(layer.readFeatures());
    layer.geometries = layer.features.map(({ geometry }) => geometry);
    layer.fieldTypes = Object.fromEntries(layer.fields.map(({ name, type }) => [name, type]));
    layer.records = layer.features.map(({ values }) =>
      Object.fromEntries(layer.fields.map(({ name }, index) => [name, values[index]])),
    );
  }
  for (const track of dataset.tracks) track.points = await collectItems(track.readPoints());
  return dataset;
}

export async function loadLayer(content, answers = {}) {
  return (await loadContent(content, answers)).layers[0];
}

/** Writes a dataset with `overrides` in `format`, and reads it back. */
export async function writeAndLoad(format, overrides) {
  return loadContent((await writeTestFile(format, overrides)).bytes);
}

export function createZip(entries, options = {}) {
  const toBytes = (content) => (typeof content === 'string' ? strToU8(content) : content);
  const files = Object.entries(entries).map(([name, content]) => [name, toBytes(content)]);
  return zipSync(Object.fromEntries(files), options);
}

/** Returns the files of a layer's Shapefile by extension, for tests to alter and zip again. */
export async function createShapefileParts(layer) {
  const { path } = await writeTestFile('shapefile', { layers: [layer] });
  const entries = Object.entries(unzipSync(readFileSync(path)));
  return Object.fromEntries(entries.map(([name, bytes]) => [name.slice(-3), bytes]));
}

/** Zips the parts that are defined, as `wells.shp` and so on. */
export function zipShapefile(parts, options = {}) {
  const entries = Object.entries(parts).filter(([, content]) => content !== undefined);
  const files = entries.map(([extension, content]) => [`wells.${extension}`, content]);
  return createZip(Object.fromEntries(files), options);
}

export function createFeatureCollection(features, members = {}) {
  const defaults = { type: 'Feature', geometry: { type: 'Point', coordinates: [4, 51] } };
  return JSON.stringify({
    type: 'FeatureCollection',
    ...members,
    features: features.map((feature) => ({ ...defaults, ...feature })),
  });
}
