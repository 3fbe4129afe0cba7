import { once } from 'node:events';
import { writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { Command } from 'commander';
import open from 'open';
import { withTemporaryDirectory } from '../temporary-directory.ts';
import { startServer } from '../window/server.ts';
import type { CliContext } from './context.ts';

/** Other users can read a process's arguments, so the browser gets a private file that redirects. */
async function openBrowser(url: string, temporaryDirectory: string): Promise<void> {
  const path = join(temporaryDirectory, 'open.html');
  await writeFile(path, `<!doctype html><meta http-equiv="refresh" content="0;url=${url}">`);
  await open(path);
}

async function runWindow(context: CliContext, shouldOpenBrowser: boolean): Promise<void> {
  const { workingDirectory, signal } = context;
  await withTemporaryDirectory(tmpdir(), async (temporaryDirectory) => {
    const server = await startServer({ workingDirectory, temporaryDirectory });
    context.writeOutput(`Map Packager is open at ${server.url}\nPress Ctrl-C to quit.\n`);
    if (shouldOpenBrowser) {
      await openBrowser(server.url, temporaryDirectory).catch(() =>
        context.writeError('No browser could be started. Open the address yourself.\n'),
      );
    }
    if (!signal.aborted) await once(signal, 'abort');
    await server.close();
  });
}

export function addWindowCommand(program: Command, context: CliContext): void {
  program
    .command('window')
    .description('build a map in a browser window (the default, without arguments)')
    .option('--no-open', 'print the address without starting a browser')
    .action((options: { open: boolean }) => runWindow(context, options.open));
}
