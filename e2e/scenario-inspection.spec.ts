import { kml } from '@tmcw/togeojson';
import { DOMParser } from '@xmldom/xmldom';
import { strFromU8, unzipSync, zipSync } from 'fflate';
import { mkdirSync, readFileSync } from 'node:fs';
import { extname, join } from 'node:path';
import sharp from 'sharp';
import { runPackager } from '../apps/packager/testing/packager-process.ts';
import { writeFeatures, writeRaster } from '../apps/packager/testing/survey-files.ts';
import { expect, test, type Phone } from './support/fixtures.ts';

const POLE_COUNT = 400;
const POLES_PER_ROW = 20;
const FIX_INTERVAL_S = 30;

/** Within the orthophoto, 36 m apart along a row and 55 m between rows. Numbers start at 1. */
function getPolePosition(poleNumber: number): [number, number] {
  const index = poleNumber - 1;
  const [column, row] = [index % POLES_PER_ROW, Math.floor(index / POLES_PER_ROW)];
  return [10.0004 + column * 0.0005, 50.0003 + row * 0.0005];
}

async function packageOrthophoto(directory: string): Promise<string> {
  await writeRaster(directory, 'orthophoto');
  await runPackager(['build', 'orthophoto.tif', '--output', 'Line 4.mappack'], { directory });
  return join(directory, 'Line 4.mappack');
}

async function zipPoleShapefile(directory: string) {
  const features = Array.from({ length: POLE_COUNT }, (_, index) => ({
    type: 'Feature',
    properties: { Name: `Pole ${index + 1}` },
    geometry: { type: 'Point', coordinates: getPolePosition(index + 1) },
  }));
  await writeFeatures(directory, 'Poles', { type: 'FeatureCollection', features });
  const names = ['shp', 'shx', 'dbf', 'prj'].map((extension) => `Poles.${extension}`);
  const entries = names.map((name) => [name, readFileSync(join(directory, name))]);
  const buffer = Buffer.from(zipSync(Object.fromEntries(entries)));
  return { name: 'poles.zip', mimeType: 'application/zip', buffer };
}

async function addConditionField({ app, page }: Pick<Phone, 'app' | 'page'>): Promise<void> {
  await app.press('Layers', /^Poles/, 'Add field');
  await app.getTextField('Label').fill('Condition');
  await page.getByRole('radio', { name: 'Choice', exact: true }).click();
  await app.getTextField('Choice 1').fill('Good');
  await app.getTextField('Choice 2').fill('Leaning');
  await page.getByRole('switch', { name: /^Required/ }).click();
  await app.press('Save field');
}

/** Follows "Next nearest" to the expected pole, and chooses its condition in the form. */
async function inspectNextPole(
  { app, device, page }: Pick<Phone, 'app' | 'device' | 'page'>,
  poleNumber: number,
  condition: string,
): Promise<void> {
  await app.press('Next nearest');
  await expect(app.getText(`To Pole ${poleNumber}`)).toBeVisible();
  await device.followRoute([getPolePosition(poleNumber)], FIX_INTERVAL_S);
  await app.press('Fill in form');
  await page.getByRole('radio', { name: condition }).click();
}

function readKmz(bytes: Buffer) {
  const { 'doc.kml': document, ...files } = unzipSync(bytes);
  const { features } = kml(new DOMParser().parseFromString(strFromU8(document), 'text/xml'));
  return { features, files };
}

test('scenario 1: an inspector imports 400 poles, inspects three along a track and exports a KMZ', async ({
  app,
  device,
  page,
  system,
}, testInfo) => {
  test.setTimeout(240_000);
  const phone = { app, device, page };
  const directory = testInfo.outputPath('office');
  mkdirSync(directory, { recursive: true });
  const mapPath = await packageOrthophoto(directory);
  const shapefile = await zipPoleShapefile(directory);

  await device.openApp({ position: [10, 50.0003] });
  await app.press('Import');
  await system.pickFile(mapPath);
  await app.press(/^Line 4/);
  await app.getButton('New project').last().click();
  await app.submitNewProject('Inspection');
  await system.answerPermission('Allow');
  await app.press('Layers', 'Import data');
  await system.pickFile(shapefile);
  await expect(app.getText('400 points · 1 field')).toBeVisible();
  await app.press('Import');
  await expect(app.getButton('Active layer: Poles')).toBeVisible();

  await app.press('Track');
  await expect(app.getButton('Stop')).toBeVisible();
  await addConditionField(phone);
  await expect(app.getText('400 points need a description.')).toBeVisible();

  await inspectNextPole(phone, 1, 'Good');
  await app.press('Photo', 'Take a photo');
  await system.answerPermission('Allow');
  await system.pressShutter();
  await app.press('Save');
  await inspectNextPole(phone, 2, 'Leaning');
  await app.press('Photo', 'Take a photo');
  await system.pressShutter();
  await app.press('Voice');
  await system.answerPermission('Allow');
  await expect(app.getButton('Stop recording')).toBeVisible();
  await device.advanceClock(5000);
  await app.press('Stop recording', 'Save');
  await inspectNextPole(phone, 3, 'Good');
  await app.press('Save');
  await expect(app.getText('Poles · 3 of 400 complete')).toBeVisible();

  await app.press('Close', 'Stop', 'Project menu', 'Export');
  await page.getByRole('radio', { name: /^KMZ/ }).click();
  await app.press('Export and share');

  const { features, files } = readKmz((await system.receiveSharedFile()).bytes);
  const poles = features.filter(({ properties }) => /^Pole \d+$/.test(properties.name));
  const inspectedPoles = poles.filter(({ properties }) => properties.Condition);
  expect(poles).toHaveLength(POLE_COUNT);
  expect(inspectedPoles.map(({ properties }) => [properties.name, properties.Condition])).toEqual([
    ['Pole 1', 'Good'],
    ['Pole 2', 'Leaning'],
    ['Pole 3', 'Good'],
  ]);
  const [longitude, latitude] = getPolePosition(3);
  const lastPosition = [expect.closeTo(longitude, 6), expect.closeTo(latitude, 6)];
  expect(inspectedPoles[2].geometry.coordinates.slice(0, 2)).toEqual(lastPosition);
  const track = features.find(({ properties }) => properties.name.startsWith('Track'));
  expect(track.geometry.coordinates.at(-1).slice(0, 2)).toEqual(lastPosition);

  const fileNames = Object.keys(files);
  expect(fileNames.map(extname)).toEqual(['.jpg', '.jpg', '.wav']);
  expect(await sharp(files[fileNames[0]]).metadata()).toMatchObject({ format: 'jpeg' });
  expect(inspectedPoles[1].properties.description.value).toContain(fileNames[2]);
});
