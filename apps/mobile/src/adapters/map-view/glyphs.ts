import { Asset } from 'expo-asset';
import { Directory, File, Paths } from 'expo-file-system';
import { unzipSync } from 'fflate';
import glyphArchiveId from '../../../assets/glyphs.zip';
import { MAP_FONT_STACK } from '../../services/map-view.ts';
import { getDeviceSupport } from '../device-support.ts';
import { toPath } from '../file-uri.ts';

// Not in the cache, from which the system evicts single files. One missing range blanks every label
// in its tile.
function getRootDirectory(): Directory {
  return new Directory(Paths.document, 'glyphs');
}

/** Named after the archive's hash, so a release with other glyphs installs them again. */
function getInstallDirectory(): Directory {
  return new Directory(getRootDirectory(), Asset.fromModule(glyphArchiveId).hash ?? 'bundled');
}

/** Returns the style's `glyphs` URL template, which resolves once `installGlyphs` has. */
export function getGlyphsUrl(): string {
  return `${getInstallDirectory().uri.replace(/\/$/, '')}/{fontstack}/{range}.pbf`;
}

async function extractArchive(): Promise<void> {
  const { localUri } = await Asset.fromModule(glyphArchiveId).downloadAsync();
  if (localUri === null) throw new Error('glyphs.zip has no localUri after downloadAsync');
  const rangeFiles = Object.entries(unzipSync(await new File(localUri).bytes()));

  // Removes other releases' glyphs and what an interrupted extraction left.
  const rootDirectory = getRootDirectory();
  if (rootDirectory.exists) rootDirectory.delete();

  const stagingDirectory = new Directory(rootDirectory, 'staging');
  const fontDirectory = new Directory(stagingDirectory, MAP_FONT_STACK);
  fontDirectory.create({ intermediates: true });
  for (const [name, bytes] of rangeFiles) {
    const file = new File(fontDirectory, name);
    file.create();
    if (bytes.length === 0) continue;
    await file.write(bytes);
    // A range that a power cut has emptied would be valid, and so never be installed again.
    await getDeviceSupport().flushToDisk(toPath(file.uri));
  }
  // The install directory appears in one step, so its existence proves that it is complete.
  stagingDirectory.rename(getInstallDirectory().name);
}

let runningExtraction: Promise<void> | null = null;

/** Extracts the bundled glyph ranges, unless an earlier call or launch has. */
export async function installGlyphs(): Promise<void> {
  if (getInstallDirectory().exists) return;
  runningExtraction ??= extractArchive().finally(() => {
    runningExtraction = null;
  });
  await runningExtraction;
}
