// Checks what can be checked of the phone builds without the Android SDK or Xcode.

import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { checkLicenses, LICENSES_PATH, type LicenseEntry } from '../licenses/licenses.ts';
import { checkAndroidProject } from './android.ts';
import { checkBundle } from './bundle.ts';
import {
  exportBundles,
  PLATFORMS,
  prebuildCopy,
  readBundleSources,
  REPOSITORY_DIRECTORY,
} from './expo-cli.ts';
import { checkDocumentTypes, checkIntentFilters } from './file-types.ts';
import { checkInfoPlist } from './ios.ts';
import { checkNativeModules, findNativeModules, type NativeModule } from './native-modules.ts';
import { readAndroidProject, readInfoPlist } from './native-projects.ts';

async function checkBundles(outputDirectory: string): Promise<string[]> {
  await exportBundles(outputDirectory);
  const licensesJson = await readFile(path.join(REPOSITORY_DIRECTORY, LICENSES_PATH), 'utf8');
  const licenses = JSON.parse(licensesJson) as LicenseEntry[];
  const problems: string[] = [];
  for (const platform of PLATFORMS) {
    const sourcePaths = await readBundleSources(outputDirectory, platform);
    console.log(`Exported the ${platform} bundle: ${sourcePaths.length} modules`);
    problems.push(...checkBundle(platform, sourcePaths), ...checkLicenses(sourcePaths, licenses));
  }
  return [...new Set(problems)];
}

async function checkProjects(
  workspaceDirectory: string,
  modules: NativeModule[],
  hasToken: boolean,
): Promise<string[]> {
  const appDirectory = await prebuildCopy(workspaceDirectory, hasToken);
  const variant = `${hasToken ? 'with' : 'without'} a New Relic token`;
  console.log(
    `Generated the Android and iOS projects ${variant}: ${modules.length} native modules`,
  );
  const androidProject = await readAndroidProject(appDirectory, modules, hasToken);
  const infoPlist = await readInfoPlist(appDirectory);
  return [
    ...checkAndroidProject(androidProject),
    ...checkIntentFilters(androidProject.appManifest),
    ...checkInfoPlist(infoPlist),
    ...checkDocumentTypes(infoPlist),
  ].map((problem) => `${problem} (${variant})`);
}

async function collectProblems(temporaryDirectory: string): Promise<string[]> {
  const modules = findNativeModules(REPOSITORY_DIRECTORY);
  // Every command must have exited before their directory is deleted, even when one fails.
  const results = await Promise.allSettled([
    checkBundles(path.join(temporaryDirectory, 'bundles')),
    checkProjects(path.join(temporaryDirectory, 'without-token'), modules, false),
    checkProjects(path.join(temporaryDirectory, 'with-token'), modules, true),
  ]);
  return [
    ...checkNativeModules(modules),
    ...results.flatMap((result) =>
      result.status === 'fulfilled' ? result.value : String(result.reason),
    ),
  ];
}

const temporaryDirectory = await mkdtemp(path.join(tmpdir(), 'check-native-'));
try {
  const problems = await collectProblems(temporaryDirectory);
  for (const problem of problems) console.error(`error: ${problem}`);
  if (problems.length === 0) console.log('All native checks passed');
  else process.exitCode = 1;
} finally {
  await rm(temporaryDirectory, { recursive: true, force: true });
}
