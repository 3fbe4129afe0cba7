import { summarizeError } from '@offline-mapper/core/diagnostics/error-summary.ts';
import type { ErrorSummary } from '@offline-mapper/core/model/diagnostic-event.ts';
import { Platform } from 'react-native';

interface HermesGlobal {
  HermesInternal?: {
    enablePromiseRejectionTracker(options: {
      allRejections: boolean;
      onUnhandled(id: number, reason: unknown): void;
    }): void;
  };
}

/** Returns an error with nothing but `summary` in it, and a stack in Hermes' format. */
export function createReportableError(
  { errorClass, causeClass, failureCode, frames }: ErrorSummary,
  appVersion: string,
): Error {
  const bundleName = Platform.OS === 'ios' ? 'main.jsbundle' : 'index.android.bundle';
  const error = new Error(
    `failure=${failureCode ?? 'none'} cause=${causeClass ?? 'none'} version=${appVersion}`,
  );
  error.name = errorClass;
  // The Android agent drops a frame's column, so the function's name repeats the position.
  const frameLines = frames.map(
    ({ line, column }) => `    at ${line}:${column} (address at ${bundleName}:${line}:${column})`,
  );
  error.stack = [`${error.name}: ${error.message}`, ...frameLines].join('\n');
  return error;
}

/**
 * Runs `action` and then undoes its changes to the console, the error handler and `Promise`. The
 * agent's start replaces them with versions that upload raw messages, and has no option against it.
 */
export function preserveGlobalHandlers(action: () => void): void {
  const consoleMethods = { ...console };
  const errorHandler = ErrorUtils.getGlobalHandler();
  const promiseDescriptor = { value: Promise, writable: true, configurable: true };
  try {
    action();
  } finally {
    Object.assign(console, consoleMethods);
    ErrorUtils.setGlobalHandler(errorHandler);
    Object.defineProperty(globalThis, 'Promise', promiseDescriptor);
  }
}

/** Passes non-fatal errors to `onError`, and removes users' data from fatal ones. */
export function watchUnhandledErrors(onError: (error: unknown) => void, appVersion: string): void {
  const handleByDefault = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error: unknown, isFatal) => {
    if (!isFatal) onError(error);
    // React Native rethrows a fatal error natively, and the crash report quotes its message.
    handleByDefault(
      isFatal ? createReportableError(summarizeError(error), appVersion) : error,
      isFatal,
    );
  });
  (globalThis as HermesGlobal).HermesInternal?.enablePromiseRejectionTracker({
    allRejections: true,
    onUnhandled: (_id, reason) => onError(reason),
  });
}
