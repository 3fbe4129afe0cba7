import { execFile } from 'node:child_process';
import { existsSync } from 'node:fs';
import { cp, glob, readFile, symlink } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import { getSourcePaths, type SourceMap } from './bundle.ts';

export const REPOSITORY_DIRECTORY = path.resolve(import.meta.dirname, '../..');

const APP_DIRECTORY = path.join(REPOSITORY_DIRECTORY, 'apps/mobile');
const EXPO_CLI_PATH = path.join(REPOSITORY_DIRECTORY, 'node_modules/expo/bin/cli');
const PREBUILD_INPUTS = ['app.config.ts', 'package.json', 'assets', 'plugins'];

export const PLATFORMS = ['android', 'ios'] as const;

/** Rejects with the command's output when it fails. */
async function runExpo(
  projectDirectory: string,
  cliArguments: string[],
  environment: Record<string, string> = {},
): Promise<void> {
  await promisify(execFile)(process.execPath, [EXPO_CLI_PATH, ...cliArguments], {
    cwd: projectDirectory,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...environment },
  });
}

/** Returns the path of the one file in `directory` that matches `pattern`. */
export async function findFile(directory: string, pattern: string): Promise<string> {
  const matches = await Array.fromAsync(glob(pattern, { cwd: directory }));
  if (matches.length !== 1 || matches[0] === undefined) {
    throw new Error(`expected one ${pattern} in ${directory}, found ${matches.length}`);
  }
  return path.join(directory, matches[0]);
}

/** Writes the release bundles of both platforms, with source maps, to `outputDirectory`. */
export async function exportBundles(outputDirectory: string): Promise<void> {
  // Hermes has no compiler for Linux on Arm.
  const hasCompiler = process.platform !== 'linux' || process.arch === 'x64';
  await runExpo(APP_DIRECTORY, [
    'export',
    ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
    ...['--output-dir', outputDirectory, '--source-maps'],
    ...(hasCompiler ? [] : ['--no-bytecode']),
  ]);
}

export async function readBundleSources(
  outputDirectory: string,
  platform: string,
): Promise<string[]> {
  const sourceMapPath = await findFile(outputDirectory, `_expo/static/js/${platform}/*.map`);
  return getSourcePaths(JSON.parse(await readFile(sourceMapPath, 'utf8')) as SourceMap);
}

/**
 * Generates the native projects and returns their parent directory. Prebuild writes into the app
 * and rewrites its package.json, so it runs on a copy in `workspaceDirectory`.
 */
export async function prebuildCopy(workspaceDirectory: string, hasToken: boolean): Promise<string> {
  const copyDirectory = path.join(workspaceDirectory, 'mobile');
  for (const name of PREBUILD_INPUTS) {
    await cp(path.join(APP_DIRECTORY, name), path.join(copyDirectory, name), { recursive: true });
  }
  await linkNodeModules(REPOSITORY_DIRECTORY, workspaceDirectory);
  await linkNodeModules(APP_DIRECTORY, copyDirectory);
  await runExpo(copyDirectory, ['prebuild', '--no-install'], {
    EXPO_PUBLIC_NEW_RELIC_ANDROID_TOKEN: hasToken ? 'example-token' : '',
  });
  return copyDirectory;
}

async function linkNodeModules(sourceDirectory: string, targetDirectory: string): Promise<void> {
  const sourcePath = path.join(sourceDirectory, 'node_modules');
  if (!existsSync(sourcePath)) return;
  await symlink(sourcePath, path.join(targetDirectory, 'node_modules'), 'junction');
}
