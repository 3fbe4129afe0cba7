import { once } from 'node:events';
import { join } from 'node:path';
import { describeErrorBriefly } from '../messages.ts';
import { buildPackage, type BuildRequest } from '../package/build-package.ts';
import { withTemporaryDirectory } from '../temporary-directory.ts';
import { openBuiltPackage, type BuiltPackage } from './built-package.ts';
import type { BuildState } from './protocol.ts';

export type BuildJobRequest = Omit<BuildRequest, 'outputPath' | 'canOverwrite'>;

export interface BuildJob {
  getState(): BuildState;
  /** Null until the build has succeeded. */
  getResult(): BuiltPackage | null;
  /** Cancels the build if it still runs, and deletes its files. */
  discard(): Promise<void>;
}

/** Builds in the background, into a directory of its own within `parentDirectory`. */
export function startBuildJob(request: BuildJobRequest, parentDirectory: string): BuildJob {
  const { name, password } = request;
  const abortController = new AbortController();
  const { signal } = abortController;
  const startedAtMs = performance.now();
  let progress = { label: 'Opening the files', fraction: 0 };
  let result: BuiltPackage | null = null;
  let failureMessage: string | null = null;

  const completion = withTemporaryDirectory(parentDirectory, async (temporaryDirectory) => {
    const path = join(temporaryDirectory, 'map.mappack');
    const summary = await buildPackage(
      { ...request, outputPath: path, canOverwrite: false },
      { signal, onProgress: (label, fraction) => (progress = { label, fraction }) },
    );
    progress = { label: 'Checking the map', fraction: 1 };
    result = await openBuiltPackage({ path, password, temporaryDirectory }, summary, { signal });
    if (!signal.aborted) await once(signal, 'abort');
    await result.close();
  }).catch((error: unknown) => {
    failureMessage = describeErrorBriefly(error);
  });

  return {
    getState() {
      if (failureMessage !== null) return { status: 'failed', message: failureMessage };
      if (result !== null) return { status: 'built', map: result.map };
      return { status: 'building', name, ...progress, elapsedMs: performance.now() - startedAtMs };
    },
    getResult: () => result,
    discard() {
      abortController.abort();
      return completion;
    },
  };
}
