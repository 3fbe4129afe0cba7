import { cpSync, renameSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import type { DataAttachment, DataLayer } from '@offline-mapper/core/formats/dataset.ts';
import { exportProject } from '@offline-mapper/core/import-export/export-project.ts';
import { importDataset } from '@offline-mapper/core/import-export/import-dataset.ts';
import { sendProject } from '@offline-mapper/core/merge/send-project.ts';
import { listLayers } from '@offline-mapper/core/storage/layers.ts';
import { openStorage } from '@offline-mapper/core/storage/storage.ts';
import { setFeatureValues } from '@offline-mapper/core/testing/bulk-edits.ts';
import { createNodePlatform } from '@offline-mapper/node-adapters/platform.ts';
import sharp from 'sharp';
import { createDataset } from '../../bench/data/features.ts';
import { generateMbtiles } from '../../bench/data/map.ts';
import { openProject } from '../../bench/data/projects.ts';
import { createTrackDataset } from '../../bench/data/track.ts';

const TRACK_POINTS_PER_FEATURE = 2;
const FEATURES_PER_PHOTO = 50;
const MAP_BYTES_PER_FEATURE = 25_000;

export interface Inputs {
  /** The app's document directory, with the project "Survey". */
  documentDirectory: string;
  mapPath: string;
  csvPath: string;
  /** The same project from another phone, where every feature was changed. */
  projectFilePath: string;
}

function createJpeg(width: number, height: number): Promise<Buffer> {
  const noise = { type: 'gaussian', mean: 128, sigma: 10 } as const;
  return sharp({ create: { width, height, channels: 3, background: 'grey', noise } })
    .jpeg()
    .toBuffer();
}

/** The newest features get the photos, so that the first rows of the list have one. */
function attachPhotos(layer: DataLayer, jpeg: Buffer): DataLayer {
  const photo: DataAttachment = {
    name: 'pole.jpg',
    mime: 'image/jpeg',
    sizeBytes: jpeg.length,
    async *readBytes() {
      yield jpeg;
    },
  };
  const firstPhotoIndex = layer.featureCount * (1 - 1 / FEATURES_PER_PHOTO);
  async function* readFeatures() {
    let index = 0;
    for await (const features of layer.readFeatures()) {
      yield features.map((feature) => ({
        ...feature,
        attachments: index++ < firstPhotoIndex ? [] : [photo],
      }));
    }
  }
  return { ...layer, readFeatures };
}

async function generateProject(directory: string, featureCount: number): Promise<string> {
  const dataset = createDataset({ seed: 1, featureCount, geometryType: 'point' });
  const [photo, thumbnail] = [await createJpeg(1024, 768), await createJpeg(256, 192)];
  const layers = dataset.layers.map((layer) => attachPhotos(layer, photo));
  const { tracks } = createTrackDataset(featureCount * TRACK_POINTS_PER_FEATURE);
  const storage = await openStorage(createNodePlatform(directory));
  await importDataset(
    storage,
    { ...dataset, layers, tracks },
    { name: dataset.name, mapId: null },
    { createThumbnail: async ({ outputPath }) => writeFileSync(outputPath, thumbnail) },
  );
  await storage.database.close();
  return storage.fileSystem.documentDirectory;
}

async function generateColleagueFiles(directory: string, inputs: Inputs): Promise<void> {
  const project = await openProject(createNodePlatform(directory));
  const { storage, projectId } = project;
  renameSync((await exportProject(storage, project, 'csv')).path, inputs.csvPath);

  const [layer] = listLayers(storage, projectId);
  const notesField = layer.fields.find(({ label }) => label === 'notes');
  const rows = await storage.database.read((sql) => sql.query('SELECT id FROM features'));
  const selection = { layerId: layer.id, featureIds: rows.map(({ id }) => id) };
  await setFeatureValues(storage, selection, notesField.id, 'checked');
  renameSync((await sendProject(storage, projectId)).path, inputs.projectFilePath);
  await storage.database.close();
}

/** 100,000 features come with a 200,000-point track, 2,000 photos and a 2.5 GB map. */
export async function generateInputs(directory: string, featureCount: number): Promise<Inputs> {
  const [ownDirectory, colleagueDirectory] = [join(directory, 'own'), join(directory, 'colleague')];
  const inputs = {
    documentDirectory: await generateProject(ownDirectory, featureCount),
    mapPath: join(directory, 'map.mbtiles'),
    csvPath: join(directory, 'poles.csv'),
    projectFilePath: join(directory, 'survey.gpkg'),
  };
  generateMbtiles(inputs.mapPath, featureCount * MAP_BYTES_PER_FEATURE);
  cpSync(ownDirectory, colleagueDirectory, { recursive: true });
  await generateColleagueFiles(colleagueDirectory, inputs);
  return inputs;
}
