// Regenerates apps/mobile/assets/licenses.json from the packages that the phone bundles contain.

import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import {
  exportBundles,
  PLATFORMS,
  readBundleSources,
  REPOSITORY_DIRECTORY,
} from '../check-native/expo-cli.ts';
import { readEntries } from './entries.ts';
import { findBundledPackages, LICENSES_PATH, mergeEntries } from './licenses.ts';

const bundleDirectory = await mkdtemp(path.join(tmpdir(), 'licenses-'));
try {
  await exportBundles(bundleDirectory);
  const sourcePaths = await Promise.all(
    PLATFORMS.map((platform) => readBundleSources(bundleDirectory, platform)),
  );
  const packages = findBundledPackages(sourcePaths.flat());
  const json = JSON.stringify(mergeEntries(readEntries(REPOSITORY_DIRECTORY, packages)));
  await writeFile(path.join(REPOSITORY_DIRECTORY, LICENSES_PATH), json);
  console.log(`${LICENSES_PATH}: ${packages.length} packages, ${Buffer.byteLength(json)} bytes`);
} finally {
  await rm(bundleDirectory, { recursive: true, force: true });
}
