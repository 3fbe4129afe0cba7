import configPlugins from '@expo/config-plugins';
import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import plist from 'plist';
import type { AndroidProject, DataExtractionRules, Manifest } from './android.ts';
import { findFile } from './expo-cli.ts';
import type { InfoPlist } from './ios.ts';
import type { NativeModule } from './native-modules.ts';

async function readRootElement<Element>(xmlPath: string): Promise<Element> {
  const document = await configPlugins.XML.parseXMLAsync(await readFile(xmlPath, 'utf8'));
  return Object.values(document)[0] as Element;
}

export async function readAndroidProject(
  appDirectory: string,
  modules: readonly NativeModule[],
  hasToken: boolean,
): Promise<AndroidProject> {
  const sourceDirectory = path.join(appDirectory, 'android/app/src');
  const appManifest = await readRootElement<Manifest>(
    path.join(sourceDirectory, 'main/AndroidManifest.xml'),
  );

  const mergedManifestPaths = [
    path.join(sourceDirectory, 'release'),
    ...modules.map(({ directory }) => path.join(directory, 'android/src/main')),
  ]
    .map((directory) => path.join(directory, 'AndroidManifest.xml'))
    .filter((manifestPath) => existsSync(manifestPath));

  // A resource reference such as "@xml/rules" names the file res/xml/rules.xml.
  const rulesReference = appManifest.application?.[0]?.$?.['android:dataExtractionRules'];
  const rulesPath =
    rulesReference && path.join(sourceDirectory, `main/res/${rulesReference.slice(1)}.xml`);

  return {
    hasToken,
    buildScript: await readFile(path.join(appDirectory, 'android/app/build.gradle'), 'utf8'),
    appManifest,
    mergedManifests: await Promise.all(mergedManifestPaths.map(readRootElement<Manifest>)),
    dataExtractionRules: rulesPath ? await readRootElement<DataExtractionRules>(rulesPath) : null,
  };
}

export async function readInfoPlist(appDirectory: string): Promise<InfoPlist> {
  const plistPath = await findFile(appDirectory, 'ios/*/Info.plist');
  return plist.parse(await readFile(plistPath, 'utf8')) as InfoPlist;
}
