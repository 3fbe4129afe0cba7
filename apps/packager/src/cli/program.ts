import { getFailure } from '@offline-mapper/core/model/errors.ts';
import { Command, CommanderError } from 'commander';
import { EXIT_CODES, UsageError, type CliContext } from './context.ts';
import { addConvertCommand } from './convert.ts';
import { describeError } from './messages.ts';

function createProgram(context: CliContext): Command {
  const program = new Command('npm run packager --')
    .description('Map Packager prepares files for Offline Mapper.')
    .configureOutput({ writeOut: context.writeOutput, writeErr: context.writeError })
    .exitOverride();
  addConvertCommand(program, context);
  return program;
}

/** Runs the command that `args` name, and returns the exit code. */
export async function runCli(args: readonly string[], context: CliContext): Promise<number> {
  try {
    await createProgram(context).parseAsync(args, { from: 'user' });
    return EXIT_CODES.success;
  } catch (error) {
    // Commander has printed its help or its message already.
    if (error instanceof CommanderError) {
      return error.exitCode === 0 ? EXIT_CODES.success : EXIT_CODES.usage;
    }
    context.writeError(`${describeError(error)}\n`);
    if (error instanceof UsageError) return EXIT_CODES.usage;
    return getFailure(error)?.code === 'cancelled' ? EXIT_CODES.cancelled : EXIT_CODES.failure;
  }
}
