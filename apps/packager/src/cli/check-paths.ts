import { existsSync, statSync } from 'node:fs';
import { dirname } from 'node:path';
import { UsageError } from './context.ts';

/** Also true through a link, or through another spelling on a case-insensitive file system. */
function isSameFile(firstPath: string, secondPath: string): boolean {
  const first = statSync(firstPath, { bigint: true });
  const second = statSync(secondPath, { bigint: true });
  return first.dev === second.dev && first.ino === second.ino;
}

export function checkInputFile(path: string): void {
  if (!statSync(path, { throwIfNoEntry: false })?.isFile()) {
    throw new UsageError(`There is no file at ${path}.`);
  }
}

/** Throws unless the output can be written without losing a file. `inputPaths` must exist. */
export function checkOutputPath(
  outputPath: string,
  inputPaths: string[],
  canOverwrite: boolean,
): void {
  if (!existsSync(dirname(outputPath))) {
    throw new UsageError(`The folder ${dirname(outputPath)} does not exist.`);
  }
  if (!existsSync(outputPath)) return;
  if (statSync(outputPath).isDirectory()) {
    throw new UsageError(`${outputPath} is a folder. Choose another output.`);
  }
  if (inputPaths.some((path) => isSameFile(path, outputPath))) {
    throw new UsageError(`${outputPath} is an input. Choose another output.`);
  }
  if (!canOverwrite) throw new UsageError(`${outputPath} exists. Add --overwrite to replace it.`);
}
