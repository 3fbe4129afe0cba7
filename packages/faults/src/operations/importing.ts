import assert from 'node:assert/strict';
import { writeFileSync } from 'node:fs';
import { importDataset } from '@offline-mapper/core/import-export/import-dataset.ts';
import {
  closeImportFile,
  inspectImportFile,
  openImportFile,
} from '@offline-mapper/core/import-export/import-file.ts';
import { zipSync } from 'fflate';
import type { Device } from '../device.ts';
import type { Operation, Step } from '../operation.ts';
import { createAttachmentOptions, createSurvey, memoize, openSurvey } from './survey.ts';

const FILE_NAME = 'Wells.kmz';
const WELL_COUNT = 20;

function buildPlacemark(index: number): string {
  const description = index === 0 ? '<![CDATA[<img src="files/well.jpg">]]>' : '';
  return `<Placemark><name>Well ${index}</name><description>${description}</description>
    <Point><coordinates>10.${index + 10},47.5</coordinates></Point></Placemark>`;
}

/** Has a point layer with a photo, a line layer and a track, each of which takes its own commits. */
const DOCUMENT = `<kml xmlns="http://www.opengis.net/kml/2.2"
  xmlns:gx="http://www.google.com/kml/ext/2.2"><Document>
  ${Array.from({ length: WELL_COUNT }, (_, index) => buildPlacemark(index)).join('')}
  <Placemark><name>Pipe</name>
    <LineString><coordinates>10.1,47.5 10.2,47.6</coordinates></LineString></Placemark>
  <Placemark><name>Walk</name><gx:Track>
    <when>2027-01-09T09:00:00Z</when><when>2027-01-09T09:01:00Z</when>
    <gx:coord>10 47.5 500</gx:coord><gx:coord>10.001 47.5 501</gx:coord>
  </gx:Track></Placemark>
</Document></kml>`;

async function prepare(device: Device): Promise<void> {
  await createSurvey(device);
  const entries = { 'doc.kml': Buffer.from(DOCUMENT), 'files/well.jpg': Buffer.alloc(2000, 'a') };
  writeFileSync(device.getInputPath(FILE_NAME), zipSync(entries));
}

function createSteps(device: Device): Step[] {
  // The original is the user's own, so a retry picks it again.
  const copyFile = memoize(async () =>
    openImportFile(device.platform, await device.pickFile(FILE_NAME)),
  );
  const readFile = memoize(async () => {
    const result = await inspectImportFile(device.platform, await copyFile());
    assert.ok(result.kind === 'dataset');
    return result.dataset;
  });

  return [
    { name: 'copy the file', run: copyFile },
    { name: 'read the file', run: readFile },
    {
      name: 'import into the project',
      async run() {
        const { storage, projectId } = await openSurvey(device);
        const options = createAttachmentOptions(device);
        await importDataset(storage, await readFile(), { projectId }, options);
      },
    },
    {
      name: 'import as a new project',
      async run() {
        const target = { name: 'Wells', mapId: null };
        await importDataset(await device.getStorage(), await readFile(), target);
      },
    },
    { name: 'close the file', run: async () => closeImportFile(device.platform, await copyFile()) },
  ];
}

export const IMPORTING: Operation = {
  name: 'importing',
  prepare,
  createSteps,
  expectedCounts: { projects: 2, features: 2 * (WELL_COUNT + 1), attachments: 2, trackPoints: 4 },
};
