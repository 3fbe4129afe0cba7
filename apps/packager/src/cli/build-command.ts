import { InvalidArgumentError, Option, type Command } from 'commander';
import { createWorkerPool } from '../imagery/render/pool.ts';
import { TILE_FORMATS } from '../imagery/render/tile.ts';
import { guessFileKind } from '../package/file-kinds.ts';
import type { BuildOptions } from './build.ts';
import type { CliContext } from './context.ts';
import { addReadOptions } from './read-options.ts';

const HELP = `
Imagery: GeoTIFF, PNG or JPEG with a world file, KMZ overlays, GeoPackage tiles, MBTiles.
Layers:  Shapefile, GeoPackage, KML, KMZ, GPX, GeoJSON, CSV, DXF, MapInfo, FileGDB, GML.

Examples:
  npm run packager -- build orthophoto.tif parcels.shp --output farm.mappack
  npm run packager -- build sheets/*.jpg --source-crs EPSG:27700 --output sheets.mappack
  npm run packager -- build site.tif --password-stdin --output site.mappack < password.txt`;

function parseWholeNumber(text: string): number {
  if (!/^\d+$/.test(text)) throw new InvalidArgumentError('It must be a whole number.');
  return Number(text);
}

export function addBuildCommand(program: Command, context: CliContext): void {
  const command = program
    .command('build')
    .description('build a map package from imagery, layers or both')
    .argument('<input...>', 'the files of the map; later images are drawn over earlier ones')
    .requiredOption('-o, --output <file>', 'the .mappack file to write')
    .option('--name <name>', "the map's name in the app (default: the output's name)")
    .option('--min-zoom <zoom>', 'lowest zoom (default: the map fits one tile)', parseWholeNumber)
    .option('--max-zoom <zoom>', 'highest zoom (default: full resolution)', parseWholeNumber)
    .addOption(
      new Option('--tile-format <format>', 'format of the tiles')
        .choices(TILE_FORMATS)
        .default('auto'),
    )
    .option('--quality <1-100>', 'JPEG and WebP quality (default: 80)', parseWholeNumber)
    .option('--password-stdin', 'protect the map with the password on standard input')
    .option('--overwrite', 'replace the output if it exists');
  addReadOptions(command)
    .addHelpText('after', HELP)
    .action(async (inputs: string[], options: BuildOptions) => {
      // The workers load their modules while this thread loads its own and opens the inputs.
      const hasImage = inputs.some((input) => guessFileKind(input) === 'imagery');
      const workerPool = hasImage ? createWorkerPool() : undefined;
      const { runBuild } = await import('./build.ts');
      await runBuild(context, inputs, options, workerPool);
    });
}
