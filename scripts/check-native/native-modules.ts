import { existsSync, globSync, readFileSync } from 'node:fs';
import path from 'node:path';

export interface NativeModule {
  name: string;
  version: string;
  directory: string;
}

/** Lists the installed packages that contain Android or iOS code. */
export function findNativeModules(repositoryDirectory: string): NativeModule[] {
  const lockFile = readFileSync(path.join(repositoryDirectory, 'package-lock.json'), 'utf8');
  const { packages } = JSON.parse(lockFile) as { packages: Record<string, unknown> };

  return Object.keys(packages)
    .filter((location) => location.includes('node_modules/'))
    .map((location) => path.join(repositoryDirectory, location))
    .filter((directory) => existsSync(directory) && hasNativeCode(directory))
    .map((directory) => {
      const manifest = readFileSync(path.join(directory, 'package.json'), 'utf8');
      const { name, version } = JSON.parse(manifest) as { name: string; version: string };
      return { name, version, directory };
    });
}

function hasNativeCode(directory: string): boolean {
  const markers = ['expo-module.config.json', '*.podspec', 'android/build.gradle*'];
  return globSync(markers, { cwd: directory }).length > 0;
}

function getMajorVersion(version: string): number {
  return Number.parseInt(version, 10);
}

/** Autolinking compiles one copy of a module, while Metro bundles the JavaScript of each. */
function checkDuplicates(modules: readonly NativeModule[]): string[] {
  return [...Map.groupBy(modules, ({ name }) => name)]
    .filter(([, copies]) => copies.length > 1)
    .map(([name, copies]) => {
      const directories = copies.map(({ directory }) => directory).join(', ');
      return `${name} is installed ${copies.length} times: ${directories}`;
    });
}

/** The major version of each of Expo's modules is the number of its SDK. */
function checkSdkVersions(modules: readonly NativeModule[]): string[] {
  const expo = modules.find(({ name }) => name === 'expo');
  if (expo === undefined) return ['expo is not installed'];

  const sdkVersion = getMajorVersion(expo.version);
  return modules
    .filter(({ name }) => /^(expo-|@expo\/)/.test(name))
    .filter(({ version }) => getMajorVersion(version) !== sdkVersion)
    .map(({ name, version }) => `${name}@${version} is not from Expo SDK ${sdkVersion}`);
}

export function checkNativeModules(modules: readonly NativeModule[]): string[] {
  return [...checkDuplicates(modules), ...checkSdkVersions(modules)];
}
