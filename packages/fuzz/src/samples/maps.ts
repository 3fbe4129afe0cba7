import { readFileSync } from 'node:fs';
import { encryptMapPackage } from '@offline-mapper/core/formats/mappack/envelope.ts';
import { createMapPackage } from '@offline-mapper/core/formats/mappack/writer.ts';
import type { Platform } from '@offline-mapper/core/io/platform.ts';
import { editDatabase } from '../mutations/database.ts';
import { SAMPLE_DATASET } from './dataset.ts';

export const PASSWORD = 'correct horse';

const PNG_HEADER = '89504e470d0a1a0a0000000d4948445200000100000001000802000000';

/** The headers of 256 px PNG, JPEG, and lossy, lossless and extended WebP images. */
const TILE_HEADERS = [
  PNG_HEADER,
  'ffd8ffe000040000ffffc00011080100010003',
  '524946461600000057454250565038200a0000000000009d012a00010001',
  '5249464611000000574542505650384c050000002fffc03f00',
  '524946461600000057454250565038580a00000000000000ff0000ff0000',
];

export function createMbtilesSamples(): Buffer[] {
  return TILE_HEADERS.map((header) =>
    editDatabase(Buffer.of(), (database) =>
      database.exec(`
        CREATE TABLE metadata (name TEXT, value TEXT);
        INSERT INTO metadata VALUES
          ('name', 'Orthophoto'), ('bounds', '0,0,90,60'), ('attribution', '<b>A &amp; B</b>');
        CREATE TABLE tiles (zoom_level INTEGER, tile_column INTEGER, tile_row INTEGER, tile_data BLOB);
        INSERT INTO tiles VALUES (1, 1, 1, x'${header}'), (2, 2, 2, x'${header}');`),
    ),
  );
}

/** Returns the path of a new package with a tile and the layers of `SAMPLE_DATASET`. */
async function writePackage(platform: Platform): Promise<string> {
  const path = `${platform.fileSystem.cacheDirectory}/${platform.crypto.createUuid()}.mappack`;
  const writer = await createMapPackage(platform, path);
  await writer.addTiles([{ zoom: 1, x: 1, y: 0, bytes: Buffer.from(PNG_HEADER, 'hex') }]);
  await writer.addDataset(SAMPLE_DATASET);
  await writer.finish({ name: 'Network', bounds: [0, 0, 90, 60], attribution: null });
  return path;
}

export async function createPackageSamples(platform: Platform): Promise<Buffer[]> {
  return [readFileSync(await writePackage(platform))];
}

export async function createEnvelopeSamples(platform: Platform): Promise<Buffer[]> {
  const sourcePath = await writePackage(platform);
  const destinationPath = `${sourcePath}.protected`;
  await encryptMapPackage(platform, {
    sourcePath,
    destinationPath,
    name: 'Network',
    password: PASSWORD,
    scrypt: { N: 16, r: 8, p: 1 },
    chunkSizeBytes: 16 * 1024,
  });
  return [readFileSync(destinationPath)];
}
