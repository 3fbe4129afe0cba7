/** What a command needs from the process, so that tests can run it without one. */
export interface CliContext {
  /** Relative paths start here. */
  workingDirectory: string;
  /** Aborted by Ctrl-C, by a closed terminal and by SIGTERM. */
  signal: AbortSignal;
  writeOutput(text: string): void;
  writeError(text: string): void;
  /** The width of the terminal behind `writeError`, or null when that is a file or a pipe. */
  terminalColumnCount: number | null;
  /** Returns the first line of standard input. */
  readPassword(): Promise<string>;
}

export const EXIT_CODES = {
  success: 0,
  failure: 1,
  /** The command line is wrong, or lacks an option that the input needs. */
  usage: 2,
  cancelled: 130,
};

/** Ends a command. Its message is for the user, and says what to change on the command line. */
export class UsageError extends Error {}
