import { readFileSync } from 'node:fs';
import type { FileFormat } from '@offline-mapper/core/formats/file-format.ts';
import { writeDataset } from '@offline-mapper/core/formats/write-dataset.ts';
import type { Platform } from '@offline-mapper/core/io/platform.ts';
import type { Check } from './checks/check.ts';
import { checkDataset } from './checks/dataset.ts';
import { checkMap } from './checks/map.ts';
import { checkProjectFile } from './checks/project.ts';
import { checkCoordinates, checkCrs, checkNumber } from './checks/text.ts';
import { mutateBytes, type Mutation } from './mutations/bytes.ts';
import { mutateDatabase } from './mutations/database.ts';
import { mutateEnvelopeHeader } from './mutations/envelope.ts';
import { mutateJsonCell, mutateRow } from './mutations/project.ts';
import { mutateText } from './mutations/text.ts';
import { createZip, listEntries, mutateZipEntry } from './mutations/zip.ts';
import { SAMPLE_DATASET } from './samples/dataset.ts';
import {
  createEnvelopeSamples,
  createMbtilesSamples,
  createPackageSamples,
} from './samples/maps.ts';
import { createProjectSamples } from './samples/project.ts';
import * as texts from './samples/texts.ts';
import type { TargetName } from './job.ts';

type CreateSamples = (platform: Platform) => Promise<Buffer[]>;

export interface Target {
  /** Returns valid inputs. */
  createSamples: CreateSamples;
  /** A case applies one of them, one or more times. */
  mutations: Mutation[];
  check: Check;
}

async function exportSample(platform: Platform, format: FileFormat): Promise<Buffer> {
  const path = `${platform.fileSystem.cacheDirectory}/${platform.crypto.createUuid()}`;
  await writeDataset(platform, SAMPLE_DATASET, { format, path });
  const bytes = readFileSync(path);
  // Zipping again removes the time of the export.
  return format === 'kmz' || format === 'shapefile' ? createZip(listEntries(bytes)) : bytes;
}

function createDatasetTarget(
  format: FileFormat,
  mutations: Mutation[],
  sampleTexts: readonly string[] = [],
): Target {
  const createSamples: CreateSamples = async (platform) => [
    await exportSample(platform, format),
    ...sampleTexts.map((text) => Buffer.from(text)),
  ];
  return { createSamples, mutations, check: checkDataset };
}

function createTextTarget(sampleTexts: readonly string[], check: Check): Target {
  const createSamples: CreateSamples = async () => sampleTexts.map((text) => Buffer.from(text));
  return { createSamples, mutations: [mutateText], check };
}

const ZIP_MUTATIONS = [mutateZipEntry, mutateZipEntry, mutateBytes];
const DATABASE_MUTATIONS = [mutateDatabase, mutateDatabase, mutateDatabase, mutateBytes];

export const TARGETS: Record<TargetName, Target> = {
  gpx: createDatasetTarget('gpx', [mutateText], texts.GPX_TEXTS),
  kml: createDatasetTarget('kml', [mutateText], texts.KML_TEXTS),
  kmz: createDatasetTarget('kmz', ZIP_MUTATIONS),
  geojson: createDatasetTarget('geojson', [mutateText], texts.GEOJSON_TEXTS),
  csv: createDatasetTarget('csv', [mutateText], texts.CSV_TEXTS),
  shapefile: createDatasetTarget('shapefile', ZIP_MUTATIONS),
  geopackage: createDatasetTarget('geopackage', DATABASE_MUTATIONS),
  project: {
    createSamples: createProjectSamples,
    mutations: [...DATABASE_MUTATIONS, mutateJsonCell, mutateJsonCell, mutateJsonCell, mutateRow],
    check: checkProjectFile,
  },
  mbtiles: {
    createSamples: async () => createMbtilesSamples(),
    mutations: DATABASE_MUTATIONS,
    check: checkMap,
  },
  mappack: { createSamples: createPackageSamples, mutations: DATABASE_MUTATIONS, check: checkMap },
  envelope: {
    createSamples: createEnvelopeSamples,
    mutations: [mutateEnvelopeHeader, mutateBytes],
    check: checkMap,
  },
  crs: createTextTarget(texts.CRS_TEXTS, checkCrs),
  coordinates: createTextTarget(texts.COORDINATE_TEXTS, checkCoordinates),
  number: createTextTarget(texts.NUMBER_TEXTS, checkNumber),
};
