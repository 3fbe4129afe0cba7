import { statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { resolve } from 'node:path';
import type { MapPackageInfo } from '@offline-mapper/core/formats/mappack/info.ts';
import type { Command } from 'commander';
import { formatCount, formatMegabytes } from '../messages.ts';
import { openPackage, readProtectedName } from '../package/open-package.ts';
import { withTemporaryDirectory } from '../temporary-directory.ts';
import { checkInputFile } from './check-paths.ts';
import type { CliContext } from './context.ts';
import { withProgressBar } from './progress-bar.ts';

const EXAMPLES = `
Examples:
  npm run packager -- inspect farm.mappack
  npm run --silent packager -- inspect site.mappack --json --password-stdin < password.txt`;

interface InspectOptions {
  json?: boolean;
  passwordStdin?: boolean;
}

interface Report {
  name: string;
  isProtected: boolean;
  sizeBytes: number;
  /** Null for a protected map without its password. */
  info: MapPackageInfo | null;
}

async function createReport(
  context: CliContext,
  path: string,
  { passwordStdin }: InspectOptions,
): Promise<Report> {
  checkInputFile(path);
  const password = passwordStdin ? await context.readPassword() : null;
  return withTemporaryDirectory(tmpdir(), async (temporaryDirectory) => {
    const protectedName = await readProtectedName(path, temporaryDirectory);
    const file = { isProtected: protectedName !== null, sizeBytes: statSync(path).size };
    if (protectedName !== null && password === null) {
      return { ...file, name: protectedName, info: null };
    }
    const { info, database } = await withProgressBar(context, (reportProgress) =>
      openPackage(
        { path, password: file.isProtected ? password : null, temporaryDirectory },
        { signal: context.signal, onProgress: (fraction) => reportProgress('Unlocking', fraction) },
      ),
    );
    await database.close();
    return { ...file, name: protectedName ?? info.name, info };
  });
}

function formatJson({ name, isProtected, sizeBytes, info }: Report): string {
  const { bounds = null, minZoom = null, maxZoom = null, tileCount = null } = info ?? {};
  const layers =
    info?.layers.map((layer) => ({
      name: layer.name,
      geometryType: layer.geometryType,
      featureCount: layer.featureCount,
      fields: layer.fields.map(({ label, type }) => ({ name: label, type })),
    })) ?? null;
  const json = { name, bounds, minZoom, maxZoom, tileCount, isProtected, layers, sizeBytes };
  return JSON.stringify(json, null, 2);
}

function listContentRows({
  bounds,
  tileCount,
  minZoom,
  maxZoom,
  layers,
}: MapPackageInfo): string[][] {
  const tiles = `${formatCount(tileCount, 'tile')} at zoom ${minZoom}-${maxZoom}`;
  return [
    ['Bounds', `${bounds.map((value) => value.toFixed(6)).join(', ')} (west, south, east, north)`],
    ['Imagery', tileCount > 0 ? tiles : 'none'],
    ...layers.map(({ name, featureCount, geometryType }) => [
      'Layer',
      `${name} (${formatCount(featureCount, geometryType)})`,
    ]),
  ];
}

function formatText({ name, isProtected, sizeBytes, info }: Report): string {
  const rows = [
    ['Name', name],
    ['Size', formatMegabytes(sizeBytes)],
    ['Protected', isProtected ? 'yes' : 'no'],
    ...(info ? listContentRows(info) : [['Content', 'locked; add --password-stdin to see it']]),
  ];
  // Control characters in a name must not reach the terminal.
  return rows
    .map(([label = '', value = '']) => label.padEnd(11) + value.replace(/\p{Cc}/gu, ' '))
    .join('\n');
}

export function addInspectCommand(program: Command, context: CliContext): void {
  program
    .command('inspect')
    .description('show what a map package holds')
    .argument('<file>', 'a .mappack file')
    .option('--json', 'print JSON')
    .option('--password-stdin', 'read the password of a protected map from standard input')
    .addHelpText('after', EXAMPLES)
    .action(async (file: string, options: InspectOptions) => {
      const report = await createReport(context, resolve(context.workingDirectory, file), options);
      context.writeOutput(`${options.json ? formatJson(report) : formatText(report)}\n`);
    });
}
