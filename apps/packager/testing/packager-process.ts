// The packager starts worker threads from TypeScript files, so tests run it as a child process.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { text } from 'node:stream/consumers';

/** Tests run in the repository's root. */
const MAIN_PATH = 'apps/packager/src/cli/main.js';

/** Starts the packager as `npm run` does when it is typed in `directory`. */
export function spawnPackager(args, { directory, temporaryDirectory }) {
  const env = { ...process.env, INIT_CWD: directory };
  if (temporaryDirectory)
    Object.assign(env, { TMPDIR: temporaryDirectory, TEMP: temporaryDirectory });
  return spawn(process.execPath, [MAIN_PATH, ...args], { env });
}

export async function runPackager(args, { input = '', ...directories }) {
  const child = spawnPackager(args, directories);
  child.stdin.end(input);
  const [output, errorText, [exitCode]] = await Promise.all([
    text(child.stdout),
    text(child.stderr),
    once(child, 'exit'),
  ]);
  return { exitCode, output, errorText };
}

/** Starts the window's server. `stop` presses Ctrl-C and waits for the exit. */
export async function startWindow(directories) {
  const child = spawnPackager(['window', '--no-open'], directories);
  const exit = once(child, 'exit');
  const errorText = text(child.stderr);
  const { value: line } = await createInterface(child.stdout)[Symbol.asyncIterator]().next();
  if (line === undefined) throw new Error(`The window did not start: ${await errorText}`);
  return {
    url: line.slice(line.indexOf('http')),
    async stop() {
      child.kill('SIGINT');
      await exit;
    },
  };
}
