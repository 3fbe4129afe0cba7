import { readEnvelopeHeader } from '../formats/mappack/envelope-header.ts';
import type { Platform } from '../io/platform.ts';
import type { TaskOptions } from '../io/task.ts';
import { LOCKED_STATE, type BaseMap } from '../model/base-map.ts';
import { chooseMapName } from './map-name.ts';
import { prepareMapFile } from './prepare-map.ts';

export type MapDescription = Omit<BaseMap, 'id' | 'filePath' | 'sizeBytes' | 'addedAtMs'>;

/**
 * Validates the app's own copy of a map at the absolute `path`. A protected map is described as
 * locked, from its header alone. `fileName` names a map that declares no meaningful name.
 */
export async function describeMapFile(
  platform: Platform,
  path: string,
  fileName: string,
  options: TaskOptions = {},
): Promise<MapDescription> {
  const header = await readEnvelopeHeader(platform.fileSystem, path);
  if (header) {
    options.onProgress?.(1);
    const name = chooseMapName(header.name, fileName);
    return { ...LOCKED_STATE, name, format: 'packaged', isProtected: true };
  }
  const { format, declaredName, content } = await prepareMapFile(platform, path, options);
  const name = chooseMapName(declaredName, fileName);
  return { ...content, name, format, isProtected: false, isLocked: false, unlockedFile: null };
}
