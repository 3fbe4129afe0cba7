import { readFileSync } from 'node:fs';
import { createFixtureWriter, drawQuarters } from '../../testing/imagery-fixtures.ts';
import { startImageryProcess } from '../../testing/imagery.ts';
import { mutateBytes, mutateNumbers } from '../../testing/mutations.ts';

const engine = startImageryProcess();
const { writeFile, writeImage, writeKmz, writeWithGdal } = createFixtureWriter();

const MUTATIONS = { seed: 1, count: 12 };
const TIFF_DIRECTORY_SIZE_BYTES = 300;
const EXPECTED_OUTCOMES = [
  'rendered',
  'unreadableFile',
  'unsupportedFormat',
  'missingGeoreference',
  'missingCrs',
  'unsupportedCrs',
  'outOfBounds',
  'emptyImagery',
];

/** Renders each file, and returns the errors that have no code for users. */
async function listUntypedErrors(paths) {
  const outcomes = [];
  for (const path of paths) {
    const rendering = engine.render([path], { maxZoom: 10 });
    outcomes.push(await rendering.then(() => ({ code: 'rendered' })).catch((error) => error));
  }
  return outcomes.filter(({ code }) => !EXPECTED_OUTCOMES.includes(code));
}

function writeWorldImage(worldText) {
  return writeImage(drawQuarters(), '.png', { '.pgw': worldText, '.prj': 'EPSG:4326' });
}

/** `edit` receives the bytes, and the offsets of the first directory's first entry and its end. */
async function writeEditedTiff(edit) {
  const bytes = readFileSync(await writeWithGdal(drawQuarters()));
  const directoryOffset = bytes.readUInt32LE(4);
  const entryOffset = directoryOffset + 2;
  edit(bytes, entryOffset, entryOffset + 12 * bytes.readUInt16LE(directoryOffset));
  return writeFile('.tif', bytes);
}

describe('a mutated file renders or fails with a code', () => {
  test.each(['', '-co TILED=YES -co COMPRESS=DEFLATE'])('GeoTIFF %s', async (options) => {
    const bytes = readFileSync(await writeWithGdal(drawQuarters(), { options }));
    const mutants = await mutateBytes(bytes, { ...MUTATIONS, length: TIFF_DIRECTORY_SIZE_BYTES });

    expect(await listUntypedErrors(mutants.map((mutant) => writeFile('.tif', mutant)))).toEqual([]);
  });

  test('world file', async () => {
    const mutants = await mutateNumbers('0.0001\n0\n0\n-0.0001\n10\n50\n', MUTATIONS);

    expect(await listUntypedErrors(await Promise.all(mutants.map(writeWorldImage)))).toEqual([]);
  });

  test('KMZ overlay', async () => {
    const files = { 'photo.png': await drawQuarters().png().toBuffer() };
    const mutants = await mutateNumbers(
      `<GroundOverlay><Icon><href>photo.png</href></Icon><LatLonBox>
        <west>10</west><south>50</south><east>10.01</east><north>50.01</north>
      </LatLonBox></GroundOverlay>`,
      MUTATIONS,
    );

    expect(await listUntypedErrors(mutants.map((mutant) => writeKmz(mutant, files)))).toEqual([]);
  });
});

test('opens a TIFF whose directories form a cycle', async () => {
  const path = await writeEditedTiff((bytes, _, endOffset) => bytes.copy(bytes, endOffset, 4, 8));

  expect((await engine.open([path])).inputs).toMatchObject([{ width: 40 }]);
});

test('rejects a TIFF tag that declares a billion values', async () => {
  const path = await writeEditedTiff((bytes, offset) => bytes.writeUInt32LE(1e9, offset + 4));

  await expect(engine.open([path])).rejects.toMatchObject({ code: 'unreadableFile' });
});

test.each([
  ['is stretched out of shape', '1\n0\n0\n-0.0001\n10\n50\n'],
  ['has pixels of under 0.1 mm', '1e-11\n0\n0\n-1e-11\n10\n50\n'],
])('rejects an image that %s', async (symptom, worldText) => {
  await expect(engine.open([await writeWorldImage(worldText)])).rejects.toMatchObject({
    code: 'outOfBounds',
    message: expect.stringContaining(symptom),
  });
});
