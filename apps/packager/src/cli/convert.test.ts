import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { readWithGdal } from '@offline-mapper/core/testing/gdal.ts';
import { createTemporaryDirectory } from '@offline-mapper/core/testing/platform.ts';
import { addConvertCommand } from './convert.ts';
import { runCli } from './program.ts';

const WELLS = 'name,lat,lon\nОпора,51.25,4.5\n';

/** Runs `convert wells.csv ...args` in a directory that holds `files`. */
async function runConvert(files, args, signal = new AbortController().signal) {
  const workingDirectory = createTemporaryDirectory();
  for (const [name, content] of Object.entries(files))
    writeFileSync(join(workingDirectory, name), content);
  let errorText = '';
  const exitCode = await runCli([addConvertCommand], ['convert', 'wells.csv', ...args], {
    workingDirectory,
    signal,
    writeOutput: () => undefined,
    writeError: (text) => (errorText += text),
  });
  const readFile = (name) => readFileSync(join(workingDirectory, name));
  return { exitCode, errorText, readFile, fileNames: readdirSync(workingDirectory) };
}

test.each(['out.zip', 'out.GPKG'])(
  'writes %s, relative to the working directory',
  async (output) => {
    const { readFile } = await runConvert({ 'wells.csv': WELLS }, [output]);

    expect(Object.values(await readWithGdal(output, readFile(output)))).toMatchObject([
      { features: [{ properties: { name: 'Опора' }, geometry: { coordinates: [4.5, 51.25] } }] },
    ]);
  },
);

describe.each([
  ['x,y\n530000,180000\n', ['--source-crs', 'EPSG:27700']],
  [Buffer.from('name,lat,lon\nCafé,51,4\n', 'latin1'), ['--encoding', 'windows-1252']],
  ['seen,lat,lon\n01/02/2024,51,4\n', ['--date-order', 'day-first']],
  ['depth,lat,lon\n1.500,51,4\n', ['--decimal-separator', 'point']],
  ['from_lat,from_lon\n51,4\n', ['--x-column', 'from_lon', '--y-column', 'from_lat']],
])('ambiguous file %#', (content, answer) => {
  test(`exits with 2 and names ${answer[0]}`, async () => {
    expect(await runConvert({ 'wells.csv': content }, ['out.kml'])).toMatchObject({
      exitCode: 2,
      errorText: expect.stringContaining(answer[0]),
      fileNames: ['wells.csv'],
    });
  });

  test(`converts with ${answer[0]}`, async () => {
    expect(await runConvert({ 'wells.csv': content }, ['out.kml', ...answer])).toMatchObject({
      exitCode: 0,
    });
  });
});

test('reports skipped records', async () => {
  const { errorText } = await runConvert({ 'wells.csv': `${WELLS}Elm,,\n` }, ['out.gpx']);

  expect(errorText).toBe('Skipped 1 record: no coordinates.\n');
});

test.each([
  ['Renamed the field "inspection_note" to "inspection".', 'inspection_note,lat,lon\nA,51,4\n'],
  ['Cut 1 value to 254 bytes.', `note,lat,lon\n${'я'.repeat(128)},51,4\n`],
  ['Gave 1 feature the altitude 0', 'lat,lon,z\n51,4,12\n52,4,\n'],
])('reports for a Shapefile: %s', async (expectedNotice, content) => {
  const { errorText } = await runConvert({ 'wells.csv': content }, ['out.zip']);

  expect(errorText).toContain(expectedNotice);
});

test('keeps an existing output', async () => {
  const { exitCode, readFile } = await runConvert({ 'wells.csv': WELLS, 'out.kml': 'old' }, [
    'out.kml',
  ]);

  expect([exitCode, String(readFile('out.kml'))]).toEqual([2, 'old']);
});

test('replaces an existing output on request', async () => {
  const { readFile } = await runConvert({ 'wells.csv': WELLS, 'out.kml': 'old' }, [
    'out.kml',
    '--overwrite',
  ]);

  expect(String(readFile('out.kml'))).toContain('Опора');
});

test('never replaces the input', async () => {
  const { readFile } = await runConvert({ 'wells.csv': WELLS }, ['wells.csv', '--overwrite']);

  expect(String(readFile('wells.csv'))).toBe(WELLS);
});

test("refuses an output whose directory doesn't exist", async () => {
  expect(await runConvert({ 'wells.csv': WELLS }, ['missing/out.kml'])).toMatchObject({
    exitCode: 2,
    fileNames: ['wells.csv'],
  });
});

test('names the extensions that it can write', async () => {
  expect((await runConvert({ 'wells.csv': WELLS }, ['out.dxf'])).errorText).toContain('.gpkg');
});

test('exits with 1 for a corrupt file', async () => {
  expect(await runConvert({ 'wells.csv': '{"type":' }, ['out.kml'])).toMatchObject({
    exitCode: 1,
    errorText: expect.stringContaining("This file can't be opened."),
  });
});

test('writes nothing after Ctrl-C', async () => {
  expect(await runConvert({ 'wells.csv': WELLS }, ['out.kml'], AbortSignal.abort())).toMatchObject({
    exitCode: 130,
    fileNames: ['wells.csv'],
  });
});
