import { tmpdir } from 'node:os';
import { basename, extname, join, resolve } from 'node:path';
import { FILE_FORMATS, type FileFormat } from '@offline-mapper/core/formats/file-format.ts';
import { readDataset, type ReadDataset } from '@offline-mapper/core/formats/read-dataset.ts';
import { writeDataset } from '@offline-mapper/core/formats/write-dataset.ts';
import { createNodePlatform } from '@offline-mapper/node-adapters/platform.ts';
import type { Command } from 'commander';
import { InputError } from '../errors.ts';
import { describeSkipped, formatCount } from '../messages.ts';
import { withTemporaryDirectory } from '../temporary-directory.ts';
import { checkInputFile, checkOutputPath } from './check-paths.ts';
import { UsageError, type CliContext } from './context.ts';
import { listShapefileNotices } from './convert-shapefile-notices.ts';
import { describeQuestion } from './questions.ts';
import { toReadAnswers } from './read-answers.ts';
import { addReadOptions, type ReadOptions } from './read-options.ts';

const FORMATS = Object.keys(FILE_FORMATS) as FileFormat[];
const EXTENSIONS = FORMATS.map((format) => `.${FILE_FORMATS[format].extension}`).join(', ');

const EXAMPLES = `
Examples:
  npm run packager -- convert poles.gpkg poles.kmz
  npm run packager -- convert wells.csv wells.zip --source-crs EPSG:27700`;

interface ConvertOptions extends ReadOptions {
  overwrite?: boolean;
}

function getOutputFormat(path: string): FileFormat {
  const extension = extname(path).slice(1).toLowerCase();
  const format = FORMATS.find((candidate) => FILE_FORMATS[candidate].extension === extension);
  if (format === undefined) throw new UsageError(`The output must end in one of ${EXTENSIONS}.`);
  return format;
}

/** Returns the dataset without what `format` cannot hold, and a notice for all that is left out. */
function selectContent(
  dataset: ReadDataset,
  format: FileFormat,
): { content: ReadDataset; notices: string[] } {
  const { hasPolygons, hasAttachments, hasTrackTimes, extension } = FILE_FORMATS[format];
  const layers = dataset.layers.filter((layer) => hasPolygons || layer.geometryType !== 'polygon');
  const notices = dataset.skipped.map(describeSkipped);
  for (const { name } of dataset.layers.filter((layer) => !layers.includes(layer))) {
    notices.push(`Left out the layer "${name}": .${extension} holds no polygons.`);
  }
  if (!hasAttachments && dataset.attachmentCount > 0) {
    notices.push(
      `Left out ${formatCount(dataset.attachmentCount, 'attachment')}: .${extension} holds none.`,
    );
  }
  if (!hasTrackTimes && dataset.tracks.length > 0) {
    notices.push(`Tracks became lines: .${extension} keeps only their start and end times.`);
  }
  return { content: { ...dataset, layers }, notices };
}

function describeContent({ layers, tracks }: ReadDataset): string {
  const featureCount = layers.reduce((count, layer) => count + layer.featureCount, 0);
  const features = `${formatCount(featureCount, 'feature')} in ${formatCount(layers.length, 'layer')}`;
  return tracks.length > 0 ? `${features} and ${formatCount(tracks.length, 'track')}` : features;
}

async function convertFile(
  context: CliContext,
  input: string,
  output: string,
  options: ConvertOptions,
): Promise<void> {
  const path = resolve(context.workingDirectory, input);
  const outputPath = resolve(context.workingDirectory, output);
  const format = getOutputFormat(outputPath);
  const answers = toReadAnswers(options);
  checkInputFile(path);
  checkOutputPath(outputPath, [path], options.overwrite ?? false);
  await withTemporaryDirectory(tmpdir(), async (temporaryDirectory) => {
    const platform = createNodePlatform(temporaryDirectory);
    const taskOptions = { signal: context.signal };
    const spoolPath = join(temporaryDirectory, 'spool.sqlite');
    const result = await readDataset(
      platform,
      { path, fileName: basename(path), spoolPath, answers },
      taskOptions,
    );
    if (result.kind === 'question') throw new UsageError(describeQuestion(result.question));
    const { content, notices } = selectContent(result.dataset, format);
    if (format === 'shapefile') notices.push(...(await listShapefileNotices(content)));
    for (const notice of notices) context.writeError(`${notice}\n`);
    if (content.layers.length + content.tracks.length === 0)
      throw new InputError('There is nothing to convert.');
    await writeDataset(platform, content, { format, path: outputPath }, taskOptions);
    context.writeOutput(`Wrote ${describeContent(content)} to ${outputPath}.\n`);
  });
}

export function addConvertCommand(program: Command, context: CliContext): void {
  const command = program
    .command('convert')
    .description('convert features and tracks to another format, in WGS84')
    .argument('<input>', 'GeoPackage, GPX, KML, KMZ, zipped Shapefile, GeoJSON or CSV')
    .argument('<output>', `one of ${EXTENSIONS}, where .zip is a Shapefile`);
  addReadOptions(command)
    .option('--overwrite', 'replace the output if it exists')
    .addHelpText('after', EXAMPLES)
    .action((input: string, output: string, options: ConvertOptions) =>
      convertFile(context, input, output, options),
    );
}
