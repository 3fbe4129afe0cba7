import { getFailure } from '@offline-mapper/core/model/errors.ts';
import { Command, CommanderError } from 'commander';
import { AmbiguousInputError } from '../errors.ts';
import { ImageryError, type ImageryErrorCode } from '../imagery/errors.ts';
import { describeError } from '../messages.ts';
import { EXIT_CODES, UsageError, type CliContext } from './context.ts';
import { describeQuestion } from './questions.ts';

export type AddCommand = (program: Command, context: CliContext) => void;

const USAGE_ERROR_CODES: ImageryErrorCode[] = ['missingCrs', 'unsupportedCrs', 'invalidOptions'];

function getExitCode(error: unknown): number {
  const isUsageError =
    error instanceof UsageError ||
    error instanceof AmbiguousInputError ||
    (error instanceof ImageryError && USAGE_ERROR_CODES.includes(error.code));
  if (isUsageError) return EXIT_CODES.usage;
  return getFailure(error)?.code === 'cancelled' ? EXIT_CODES.cancelled : EXIT_CODES.failure;
}

/** Runs the one of `commands` that `args` name, and returns the exit code. */
export async function runCli(
  commands: readonly AddCommand[],
  args: readonly string[],
  context: CliContext,
): Promise<number> {
  const program = new Command('npm run packager --')
    .description('Map Packager prepares files for Offline Mapper.')
    .configureOutput({
      writeOut: context.writeOutput,
      writeErr: context.writeError,
      // Commander quotes an unknown option with its value, and that may be a password.
      outputError: (text, write) => write(text.replace(/('--[\w-]+)=.*'/s, "$1'")),
    })
    .exitOverride();
  for (const addCommand of commands) addCommand(program, context);
  try {
    await program.parseAsync(args, { from: 'user' });
    return EXIT_CODES.success;
  } catch (error) {
    // Commander has printed its help or its message already.
    if (error instanceof CommanderError) {
      return error.exitCode === 0 ? EXIT_CODES.success : EXIT_CODES.usage;
    }
    const message =
      error instanceof AmbiguousInputError
        ? `${error.fileName}: ${describeQuestion(error.question)}`
        : describeError(error);
    context.writeError(`${message}\n`);
    return getExitCode(error);
  }
}
