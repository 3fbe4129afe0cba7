import type { BundleFrame, ErrorSummary } from '../model/diagnostic-event.ts';
import { AppError, getFailure } from '../model/errors.ts';

const MAX_FRAME_COUNT = 30;

/** Matched by prototype, because `error.name` is free text. */
const ERROR_CLASSES = Object.entries({
  AppError,
  RangeError,
  ReferenceError,
  SyntaxError,
  TypeError,
  URIError,
  Error,
});

/** A frame of Hermes or V8. Hermes' built-in functions have positions outside the app's bundle. */
const FRAME_PATTERN = /^ {4}at (?!.*InternalBytecode).*:(\d+):(\d+)\)?$/gm;

function getErrorClass(value: unknown): string {
  return ERROR_CLASSES.find(([, errorClass]) => value instanceof errorClass)?.[0] ?? 'NonError';
}

function parseFrames({ name, message, stack }: Error): BundleFrame[] {
  // The stack starts with the message, and a line of users' text in it can look like a frame.
  const header = [`${name}: ${message}`, `Error: ${message}`, name].find((text) =>
    stack?.startsWith(`${text}\n`),
  );
  if (stack === undefined || header === undefined) return [];
  return [...stack.slice(header.length).matchAll(FRAME_PATTERN)]
    .slice(0, MAX_FRAME_COUNT)
    .map(([, line, column]) => ({ line: Number(line), column: Number(column) }));
}

/**
 * Returns what may leave the device. Messages, names, function names and file paths can all hold
 * users' data, so none is copied.
 */
export function summarizeError(error: unknown): ErrorSummary {
  if (!(error instanceof Error)) {
    return { errorClass: getErrorClass(error), causeClass: null, failureCode: null, frames: [] };
  }
  return {
    errorClass: getErrorClass(error),
    causeClass: error.cause === undefined ? null : getErrorClass(error.cause),
    failureCode: getFailure(error)?.code ?? null,
    frames: parseFrames(error),
  };
}
