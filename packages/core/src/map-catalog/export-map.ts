import { MAP_PACKAGE_EXTENSION } from '../formats/mappack/schema.ts';
import { toFileStem } from '../formats/names.ts';
import {
  buildExportDirectory,
  getExportsDirectory,
  type ExportedFile,
} from '../import-export/export-file.ts';
import { copyFile } from '../io/copy-file.ts';
import { requireFreeSpace } from '../io/free-space.ts';
import type { Platform } from '../io/platform.ts';
import type { TaskOptions } from '../io/task.ts';
import type { BaseMap } from '../model/base-map.ts';
import { requireMapFile } from './map-files.ts';

const FILE_TYPES: Record<BaseMap['format'], { extension: string; mime: string }> = {
  mbtiles: { extension: 'mbtiles', mime: 'application/vnd.mapbox-mbtiles' },
  packaged: { extension: MAP_PACKAGE_EXTENSION, mime: 'application/x-mappack' },
};

/**
 * Copies the map's stored file, under the map's name, to where other apps can read it. A protected
 * map stays encrypted, also while it is unlocked. `removeOldExports` deletes the copy.
 */
export async function exportMap(
  platform: Platform,
  map: BaseMap,
  options: TaskOptions = {},
): Promise<ExportedFile> {
  const { fileSystem } = platform;
  const { sizeBytes } = map;
  const { extension, mime } = FILE_TYPES[map.format];
  const sourcePath = await requireMapFile(platform, map);
  await requireFreeSpace(fileSystem, sizeBytes);
  const directory = `${buildExportDirectory(platform)}-${map.id}`;
  const path = `${directory}/${toFileStem(map.name, 'Map')}.${extension}`;
  await fileSystem.createDirectory(directory);
  await copyFile(fileSystem, sourcePath, path, { ...options, sizeBytes });
  return { path, mime, sizeBytes };
}

/** Deletes the copies that `exportMap` made of one map. */
export async function deleteMapExports(platform: Platform, mapId: string): Promise<void> {
  const { fileSystem } = platform;
  const directory = getExportsDirectory(platform);
  for (const name of await fileSystem.listDirectory(directory)) {
    if (name.endsWith(mapId)) await fileSystem.delete(`${directory}/${name}`);
  }
}
