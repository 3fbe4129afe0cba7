import { DatabaseSync } from 'node:sqlite';
import { importMap } from '@offline-mapper/core/map-catalog/import-map.ts';
import type { Device } from '../device.ts';
import type { Operation } from '../operation.ts';
import { createSurvey } from './survey.ts';

const FILE_NAME = 'Orthophoto.mbtiles';

/** The signature and header of a 256 px PNG, which is all that an import reads of a tile. */
const TILE_HEX = '89504e470d0a1a0a0000000d49484452000001000000010008020000';

/** The file has no index, so the import also writes to its own copy. */
export function writeMapFile(device: Device): void {
  const database = new DatabaseSync(device.getInputPath(FILE_NAME));
  database.exec(`
    CREATE TABLE metadata (name TEXT, value TEXT);
    CREATE TABLE tiles (zoom_level INTEGER, tile_column INTEGER, tile_row INTEGER, tile_data BLOB);
    INSERT INTO metadata VALUES ('name', 'Orthophoto'), ('format', 'png');
    INSERT INTO tiles VALUES (0, 0, 0, x'${TILE_HEX}'), (1, 0, 0, x'${TILE_HEX}');`);
  database.close();
}

export async function importMapFile(device: Device): Promise<void> {
  await importMap(await device.getStorage(), await device.pickFile(FILE_NAME));
}

export const IMPORTING_MAP: Operation = {
  name: 'importing-map',
  async prepare(device) {
    await createSurvey(device);
    writeMapFile(device);
  },
  createSteps: (device) => [{ name: 'import the map', run: () => importMapFile(device) }],
  expectedCounts: { maps: 1 },
};
