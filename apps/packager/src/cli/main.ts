import { runCli } from './program.ts';

const abortController = new AbortController();
process.once('SIGINT', () => abortController.abort());

process.exitCode = await runCli(process.argv.slice(2), {
  // npm runs a script in the repository's root, and names the user's directory in INIT_CWD.
  workingDirectory: process.env.INIT_CWD ?? process.cwd(),
  signal: abortController.signal,
  writeOutput: (text) => process.stdout.write(text),
  writeError: (text) => process.stderr.write(text),
});
