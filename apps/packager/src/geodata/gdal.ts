import { fork } from 'node:child_process';
import { once } from 'node:events';
import { basename, dirname, join } from 'node:path';
import { text } from 'node:stream/consumers';
import { fileURLToPath } from 'node:url';
import { throwIfCancelled } from '@offline-mapper/core/io/task.ts';
import { InputError } from '../errors.ts';

/**
 * Converts a vector file to a GeoPackage in its own coordinate system, and returns that path. GDAL
 * blocks its thread and never frees its WebAssembly memory, so it runs in a child process.
 */
export async function convertWithGdal(
  path: string,
  outputDirectory: string,
  signal: AbortSignal | undefined,
): Promise<string> {
  throwIfCancelled(signal);
  const outputPath = join(outputDirectory, 'converted.gpkg');
  const child = fork(join(import.meta.dirname, 'gdal-process.ts'), [path, outputPath], {
    // gdal3.js finds its WebAssembly relative to the working directory.
    cwd: dirname(fileURLToPath(import.meta.resolve('gdal3.js'))),
    stdio: ['ignore', 'ignore', 'pipe', 'ipc'],
  });
  const killChild = (): void => void child.kill();
  signal?.addEventListener('abort', killChild);
  const [errorText, [exitCode]] = await Promise.all([
    child.stderr ? text(child.stderr) : '',
    once(child, 'exit'),
  ]);
  signal?.removeEventListener('abort', killChild);
  throwIfCancelled(signal);
  if (exitCode === 0) return outputPath;
  const reason = errorText.split('\n')[0]?.slice(0, 200);
  throw new InputError(
    `${basename(path)} can't be read. It may be damaged, or lack a file that belongs with it${reason ? ` (${reason})` : ''}.`,
  );
}
