import { createInterface } from 'node:readline';
import { throwIfCancelled } from '@offline-mapper/core/io/task.ts';
import { UsageError } from './context.ts';

/** Reads the first line of standard input. On a terminal it prompts, and echoes nothing. */
export async function readPassword(abortController: AbortController): Promise<string> {
  const { stdin, stderr } = process;
  const { signal } = abortController;
  const lines = createInterface({ input: stdin, terminal: stdin.isTTY, signal });
  // In a terminal's raw mode, Ctrl-C arrives as a key rather than a signal.
  lines.on('SIGINT', () => abortController.abort());
  if (stdin.isTTY) stderr.write('Password: ');
  const { value: line = '' } = await lines[Symbol.asyncIterator]().next();
  // Windows editors and PowerShell start a text file with a byte order mark.
  const password: string = line.replace(/^\uFEFF/, '');
  lines.close();
  if (stdin.isTTY) stderr.write('\n');
  throwIfCancelled(signal);
  if (!password) throw new UsageError('--password-stdin needs a password on standard input.');
  return password;
}
