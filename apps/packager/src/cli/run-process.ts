import { readPassword } from './password.ts';
import { runCli, type AddCommand } from './program.ts';

/** Only the command that runs is loaded. The general help loads them all. */
const COMMAND_LOADERS = new Map<string, () => Promise<AddCommand>>([
  ['window', async () => (await import('./window.ts')).addWindowCommand],
  ['build', async () => (await import('./build-command.ts')).addBuildCommand],
  ['inspect', async () => (await import('./inspect.ts')).addInspectCommand],
  ['convert', async () => (await import('./convert.ts')).addConvertCommand],
]);

const abortController = new AbortController();
// The handlers stay: npm forwards Ctrl-C a second time, which must not interrupt the cleanup.
for (const signalName of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
  process.on(signalName, () => abortController.abort());
}
// A closed terminal or pipe must not end the process before the cleanup either.
process.stderr.on('error', () => abortController.abort());

const [commandName = 'window', ...commandArgs] = process.argv.slice(2);
const namedLoader = COMMAND_LOADERS.get(commandName);
const loaders = namedLoader ? [namedLoader] : [...COMMAND_LOADERS.values()];
const commands = await Promise.all(loaders.map((load) => load()));

process.exitCode = await runCli(commands, [commandName, ...commandArgs], {
  // npm runs a script in the repository's root, and names the user's directory in INIT_CWD.
  workingDirectory: process.env.INIT_CWD ?? process.cwd(),
  signal: abortController.signal,
  writeOutput: (text) => process.stdout.write(text),
  writeError: (text) => process.stderr.write(text),
  terminalColumnCount: process.stderr.columns || null,
  readPassword: () => readPassword(abortController),
});
